import { AppState } from 'react-native';

import type { AppCore } from '@/core/app-core';
import { announceText } from '@/core/speech/speak-text';
import { createSpeechFormatters } from '@/features/alarms/data/alarm-messages';

import type { Announcement, GuidanceUpdate } from '../domain/announcement';
import { formatAnnouncements } from './announcement-text';

const NOTIFICATION_ID = 'guidance';
const PROBLEM_KINDS: readonly Announcement['kind'][] = ['disruption', 'offRoute'];

export function formatUpdate(core: AppCore, { state, announcements }: GuidanceUpdate): string {
  return formatAnnouncements(announcements, {
    state,
    now: core.serverClock.getNow(),
    formatters: createSpeechFormatters(core.i18n),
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

  if (await isNotificationNeeded(core, update, isMuted)) {
    await core.notificationService.showNotification({
      id: NOTIFICATION_ID,
      title: update.state.destinationName,
      body: text,
      shouldVibrate: core.settingsStore.getState().vibrate,
    });
  }
}
