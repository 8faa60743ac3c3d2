import type { AppCore } from '../app-core';
import type { SpeechPriority } from '../device/speech-output';
import { getLanguage } from '../i18n/create-i18n';

/** Speaks `text` in the app's language at `speechRate`. Does nothing while `voiceOn` is false. */
export async function speakText(
  core: AppCore,
  text: string,
  priority: SpeechPriority,
): Promise<void> {
  const { voiceOn, speechRate } = core.settingsStore.getState();
  if (!voiceOn) return;
  await core.voice.speakUtterance({
    text,
    language: getLanguage(core.i18n),
    rate: speechRate,
    priority,
  });
}

/** Sends `text` to the app's voice if `voiceOn` is true, and otherwise to the screen reader. */
export function announceText(core: AppCore, text: string, priority: SpeechPriority): void {
  if (core.settingsStore.getState().voiceOn) void speakText(core, text, priority);
  else core.screenReader.announceText(text);
}
