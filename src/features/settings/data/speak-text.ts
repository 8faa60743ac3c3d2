import type { AppCore } from '@/core/app-core';
import type { SpeechPriority } from '@/core/device/speech-output';
import { getLanguage } from '@/core/i18n/create-i18n';

import type { SettingsStore } from './settings-store';

export interface SpeechDependencies {
  readonly core: AppCore;
  readonly settingsStore: SettingsStore;
}

/** Speaks in the app's language at the rider's rate. Does nothing while the voice is off. */
export async function speakText(
  { core, settingsStore }: SpeechDependencies,
  text: string,
  priority: SpeechPriority,
): Promise<void> {
  const { voiceOn, speechRate } = settingsStore.getState();
  if (!voiceOn) return;
  await core.voice.speakUtterance({
    text,
    language: getLanguage(core.i18n),
    rate: speechRate,
    priority,
  });
}

/** Uses the app's voice or, while that is off, the screen reader; never both. */
export function announceText(
  dependencies: SpeechDependencies,
  text: string,
  priority: SpeechPriority,
): void {
  if (dependencies.settingsStore.getState().voiceOn) void speakText(dependencies, text, priority);
  else dependencies.core.screenReader.announceText(text);
}
