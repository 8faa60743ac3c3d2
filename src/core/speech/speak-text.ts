import type { AppCore } from '../app-core';
import type { SpeechPriority } from '../device/speech-output';
import { getLanguage } from '../i18n/create-i18n';

/** Android rejects an utterance of over 4000 characters, so a longer text is split at whitespace. */
const UTTERANCE_PATTERN = /[\s\S]{1,3900}(?:\s|$)|\S{3900}/g;

/** Speaks `text` in the app's language at `speechRate`. Does nothing while `voiceOn` is false. */
export async function speakText(
  core: AppCore,
  text: string,
  priority: SpeechPriority,
): Promise<void> {
  const { voiceOn, speechRate } = core.settingsStore.getState();
  if (!voiceOn) return;
  const options = { language: getLanguage(core.i18n), rate: speechRate, priority };
  const parts = text.match(UTTERANCE_PATTERN) ?? [];
  await Promise.all(parts.map((part) => core.voice.speakUtterance({ ...options, text: part })));
}

/** Sends `text` to the app's voice if `voiceOn` is true, and otherwise to the screen reader. */
export function announceText(core: AppCore, text: string, priority: SpeechPriority): void {
  if (core.settingsStore.getState().voiceOn) void speakText(core, text, priority);
  else core.screenReader.announceText(text);
}
