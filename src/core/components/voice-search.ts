import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { RecognitionRequest } from '../device/voice';
import { createRequiredContext } from '../required-context';

/** Listens once. Resolves to the spoken query, or to null after it has reported any problem. */
export type VoiceSearch = (
  options: Pick<RecognitionRequest, 'signal' | 'onPartialTranscript'>,
) => Promise<string | null>;

const [VoiceSearchContext, useListenForQuery] =
  createRequiredContext<VoiceSearch>('VoiceSearchContext');
export { VoiceSearchContext };

interface VoiceSearchControl {
  /** What has been heard so far; null while the microphone is off. */
  readonly partialTranscript: string | null;
  readonly toggleListening: () => void;
}

/** Leaving the screen turns the microphone off. */
export function useVoiceSearch(onQuery: (query: string) => void): VoiceSearchControl {
  const listenForQuery = useListenForQuery();
  const [partialTranscript, setPartialTranscript] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  async function startListening(): Promise<void> {
    abortControllerRef.current = new AbortController();
    Keyboard.dismiss();
    setPartialTranscript('');
    const query = await listenForQuery({
      signal: abortControllerRef.current.signal,
      onPartialTranscript: setPartialTranscript,
    });
    setPartialTranscript(null);
    if (query !== null) onQuery(query);
  }

  return {
    partialTranscript,
    toggleListening: () =>
      partialTranscript === null ? void startListening() : abortControllerRef.current?.abort(),
  };
}
