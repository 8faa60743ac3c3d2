import { useEffect } from 'react';

import { useAppCore } from '@/core/app-core';
import { useAnnounceText } from '@/core/speech/use-announce-text';

/** Speaks `text` unless it is empty, and stops as soon as it is replaced. */
export function useSpokenText(text: string): void {
  const { voice } = useAppCore();
  const announceText = useAnnounceText();

  useEffect(() => {
    if (text === '') return;
    announceText(text);
    return () => void voice.stopSpeaking('reply');
  }, [voice, announceText, text]);
}
