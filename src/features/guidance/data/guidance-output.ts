import { AppState } from 'react-native';

import type { AppCore } from '@/core/app-core';
import { createFormatters } from '@/core/i18n/formatters';
import { announceText } from '@/core/speech/speak-text';
import { createSpeechFormatters } from '@/features/alarms/data/alarm-messages';

import type { Announcement, GuidanceUpdate } from '../domain/announcement';
import { formatAnnouncements } from './announcement-text';
import { getLoadedCity } from './network-data';

const NOTIFICATION_ID = 'guidance';
const PROBLEM_KINDS: readonly Announcement['kind'][] = [
  'disruption',
  'deviation',
  'replanning',
  'bikeTimeEnding',
];

export function formatUpdate(core: AppCore, { state, announcements }: GuidanceUpdate): string {
  const city = getLoadedCity(core);
  return formatAnnouncements(announcements, {
    state,
    now: core.serverClock.getNow(),
    formatters: city ? createFormatters(core.i18n, city) : createSpeechFormatters(core.i18n),
  });
}

async function isNotificationNeeded(
  core: AppCore,
  { announcements }: GuidanceUpdate,
  isMuted: boolean,
): Promise<boolean> {
  if (AppState.currentState !== 'background') return false;
  if (announcements.some(({ kind }) => PROBLEM_KINDS.includes(kind))) return true;
  // A screen reader may ignore the announcement of a background app, but it reads a notification.
  return !isMuted && !core.settingsStore.getState().voiceOn && core.screenReader.isEnabled();
}

/**
 * Speaks the update unless `isMuted`, and shows a notification if speech may not reach the rider.
 */
export async function announceUpdate(
  core: AppCore,
  update: GuidanceUpdate,
  isMuted: boolean,
): Promise<void> {
  const text = formatUpdate(core, update);
  if (!isMuted) announceText(core, text, 'guidance');
  const isStopPassed =
    update.state.deviation === 'passedStop' &&
    update.announcements.some(({ kind }) => kind === 'deviation');
  if (isStopPassed && core.settingsStore.getState().vibrate) core.hapticsService.playAlarm();

  if (await isNotificationNeeded(core, update, isMuted)) {
    await core.notificationService.showNotification({
      id: NOTIFICATION_ID,
      title: update.state.destinationName,
      body: text,
      shouldVibrate: core.settingsStore.getState().vibrate,
    });
  }
}
