import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import { AppState } from 'react-native';

import type { RecognitionRequest, RecognitionResult } from '../voice';

const MAX_ALTERNATIVE_COUNT = 5;
/** In a noisy vehicle the recognizer may never detect the end of speech. */
const MAX_RECORDING_DURATION_MS = 15_000;
const END_EVENT_TIMEOUT_MS = 3000;

const RESULT_KINDS: Readonly<
  Record<ExpoSpeechRecognitionErrorCode, Exclude<RecognitionResult['kind'], 'recognized'>>
> = {
  aborted: 'aborted',
  'not-allowed': 'denied',
  'audio-capture': 'failed',
  'language-not-supported': 'failed',
  network: 'failed',
  'service-not-allowed': 'failed',
  'bad-grammar': 'noSpeech',
  busy: 'noSpeech',
  client: 'noSpeech',
  interrupted: 'noSpeech',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'too-many-requests': 'noSpeech',
  unknown: 'noSpeech',
};

/**
 * Resolves on the module's `end` event, or after a timeout without it. Only a final result counts,
 * because half a sentence can be another command.
 */
export function recordSentence(
  locale: string,
  { isOnlineAllowed, expectedPhrases, signal, onPartialTranscript }: RecognitionRequest,
): Promise<RecognitionResult> {
  return new Promise((resolve) => {
    if (signal.aborted || AppState.currentState === 'background')
      return resolve({ kind: 'aborted' });
    let result: RecognitionResult | null = null;
    let timeoutId = setTimeout(() => requestEnd('stop'), MAX_RECORDING_DURATION_MS);

    function startEndTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(finishRecording, END_EVENT_TIMEOUT_MS);
    }

    function requestEnd(methodName: 'stop' | 'abort'): void {
      startEndTimeout();
      ExpoSpeechRecognitionModule[methodName]();
    }

    function abortRecording(): void {
      result = { kind: 'aborted' };
      requestEnd('abort');
    }

    function finishRecording(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRecording);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result ?? { kind: 'noSpeech' });
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results }) => {
        const transcripts = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
        if (transcripts[0] === undefined) return;
        if (isFinal) result ??= { kind: 'recognized', transcripts };
        else onPartialTranscript(transcripts[0]);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        result ??= { kind: RESULT_KINDS[error] };
        // On iOS, no `end` event follows the error of a recognizer that could not be created.
        startEndTimeout();
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishRecording),
      // The app's background audio mode would otherwise keep the microphone on.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') abortRecording();
      }),
    ];
    signal.addEventListener('abort', abortRecording);

    ExpoSpeechRecognitionModule.start({
      lang: locale,
      interimResults: true,
      maxAlternatives: MAX_ALTERNATIVE_COUNT,
      requiresOnDeviceRecognition: !isOnlineAllowed,
      // The rider's own labels never go to an online recognizer.
      contextualStrings: isOnlineAllowed ? [] : [...expectedPhrases],
    });
  });
}
