import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { RecognitionRequest } from '../device/voice';
import { createRequiredContext } from '../required-context';

/**
 * Records one utterance. Resolves to the recognized query, or to null after reporting the failure
 * to the rider.
 */
export type VoiceSearch = (
  options: Pick<RecognitionRequest, 'signal' | 'onPartialTranscript'>,
) => Promise<string | null>;

const [VoiceSearchContext, useListenForQuery] =
  createRequiredContext<VoiceSearch>('VoiceSearchContext');
export { VoiceSearchContext };

interface VoiceSearchControl {
  /** The interim recognition result, or null while the microphone is off. */
  readonly partialTranscript: string | null;
  readonly toggleListening: () => void;
}

/** Controls voice input for a search field. Recognition stops when the rider leaves the screen. */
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
