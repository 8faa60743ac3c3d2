import { useEffect, useEffectEvent } from 'react';

import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useSettingsStore } from '@/features/settings/data/settings-store';

/** A hint replaces the one before it. A running screen reader says it instead of the app's voice. */
export function useSpeakHint(): (text: string) => Promise<void> {
  const { voice, screenReader } = useAppCore();
  const { language } = useFormatters();
  const settingsStore = useSettingsStore();

  return async (text) => {
    const { voiceOn, speechRate } = settingsStore.getState();
    if (await screenReader.isEnabled()) return screenReader.announceText(text);
    if (!voiceOn) return;
    await voice.stopSpeaking('reply');
    await voice.speakUtterance({ text, language, rate: speechRate, priority: 'reply' });
  };
}

/** Speaks `text` whenever it changes, unless it is empty. */
export function useSpokenText(text: string): void {
  const speakHint = useEffectEvent(useSpeakHint());
  useEffect(() => {
    if (text !== '') void speakHint(text);
  }, [text]);
}
