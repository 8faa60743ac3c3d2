import { AppState } from 'react-native';

import type { AppCore } from '../app-core';
import type { LocalNotification } from '../device/notification-service';
import { speakText } from './speak-text';

/** Speaks, vibrates and, unless `notificationId` is null, notifies. It does not await the speech. */
export async function playAlarm(
  core: AppCore,
  message: Pick<LocalNotification, 'title' | 'body' | 'url'>,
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
