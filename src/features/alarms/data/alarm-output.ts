import type { AppCore } from '@/core/app-core';
import type { LocationFix } from '@/core/device/location-service';
import { playAlarm } from '@/core/speech/play-alarm';

import { type Alarm, getVehicleAlarmTimeMs } from '../domain/alarm';
import type { AlarmEvent } from '../domain/alarm-triggers';
import { createSpeechFormatters, formatAlarmMessage } from './alarm-messages';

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
