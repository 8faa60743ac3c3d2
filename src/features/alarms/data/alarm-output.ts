import { AppState } from 'react-native';

import type { AppCore } from '@/core/app-core';
import type { LocationFix } from '@/core/device/location-service';
import { speakText } from '@/core/speech/speak-text';

import { type Alarm, getVehicleAlarmTimeMs } from '../domain/alarm';
import type { AlarmEvent } from '../domain/alarm-triggers';
import { type AlarmMessage, createSpeechFormatters, formatAlarmMessage } from './alarm-messages';

/** Speaks, vibrates and, unless `notificationId` is null, notifies. It does not await the speech. */
export async function playAlarm(
  core: AppCore,
  message: AlarmMessage,
  notificationId: string | null,
): Promise<void> {
  const { vibrate, voiceOn } = core.settingsStore.getState();
  const text = `${message.title}. ${message.body}`;

  if (vibrate) core.hapticsService.playAlarm();
  void speakText(core, text, 'alarm');
  if (notificationId !== null) {
    await core.notificationService.showNotification({
      ...message,
      id: notificationId,
      shouldVibrate: vibrate,
    });
  }

  // A screen reader reads a toast aloud, which would overlap the app's own voice.
  const wouldOverlapSpeech = voiceOn && (await core.screenReader.isEnabled());
  if (AppState.currentState !== 'background' && !wouldOverlapSpeech)
    core.showToast({ kind: 'alarm', message: text });
}

export async function announceAlarmEvent(
  core: AppCore,
  event: AlarmEvent,
  fix: LocationFix | null,
): Promise<void> {
  const { i18n, notificationService, serverClock } = core;
  const { id, hasFallbackNotification } = event.alarm;
  const isFallbackDelivered =
    hasFallbackNotification && !(await notificationService.cancelScheduledNotification(id));
  const shouldNotify = !isFallbackDelivered || !['fired', 'departed'].includes(event.kind);
  if (event.kind === 'departed' && !shouldNotify) return;

  const message = formatAlarmMessage(event, {
    fix,
    now: serverClock.getNow(),
    formatters: createSpeechFormatters(i18n),
  });
  await playAlarm(core, message, shouldNotify ? id : null);
}

/** Schedules or moves the notification that replaces a vehicle alarm while the app is suspended. */
export async function scheduleFallbackNotification(core: AppCore, alarm: Alarm): Promise<void> {
  if (!alarm.arrival) return;
  const alarmTime = new Date(getVehicleAlarmTimeMs(alarm.arrival));
  const delayMs = alarmTime.getTime() - core.serverClock.getNow().getTime();
  if (delayMs <= 0) return;

  const message = formatAlarmMessage(
    { kind: 'fired', alarm },
    { fix: null, now: alarmTime, formatters: createSpeechFormatters(core.i18n) },
  );
  await core.notificationService.scheduleNotification(
    { ...message, id: alarm.id, shouldVibrate: core.settingsStore.getState().vibrate },
    new Date(Date.now() + delayMs),
  );
}
