import type { Language } from '@ochava/contract';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createExpoSpeechOutput, deactivateAudioSession } from '../expo-speech-output';
import type { Utterance } from '../speech-output';
import type { RecognitionRequest, RecognitionResult, Voice } from '../voice';
import { createTonePlayer } from './listening-tones';
import { findRecognitionLocale } from './recognition-locale';
import { recordSentence } from './record-sentence';

interface Recording {
  readonly abortController: AbortController;
  readonly result: Promise<RecognitionResult>;
}

/**
 * On iOS only the online recognizer needs the speech recognition permission. On Android a
 * request pauses the app even if the permission is granted, so the status is read first.
 */
async function requestPermission(isOnlineAllowed: boolean): Promise<boolean> {
  const status = await (isOnlineAllowed
    ? ExpoSpeechRecognitionModule.getPermissionsAsync()
    : ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync());
  if (status.granted) return true;

  const decision = await (isOnlineAllowed
    ? ExpoSpeechRecognitionModule.requestPermissionsAsync()
    : ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync());
  return decision.granted;
}

async function downloadRecognitionModel(language: Language): Promise<boolean> {
  const { locale } = await findRecognitionLocale(language);
  return ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale }).then(
    () => true,
    () => false,
  );
}

/**
 * Speech and recording never overlap: the microphone would capture the speech, and on iOS both set the
 * audio category. An alarm aborts a recording; any other utterance waits for its end.
 */
export function createExpoVoice(): Voice {
  const speechOutput = createExpoSpeechOutput();
  const playTone = createTonePlayer();
  const pendingUtterances = new Set<Promise<void>>();
  let recording: Recording | null = null;

  async function speakUtterance(utterance: Utterance): Promise<void> {
    if (utterance.priority === 'alarm') recording?.abortController.abort();
    if (recording) await recording.result;
    const completion = speechOutput.speakUtterance(utterance);
    pendingUtterances.add(completion);
    await completion;
    pendingUtterances.delete(completion);
  }

  async function recordBetweenTones(request: RecognitionRequest): Promise<RecognitionResult> {
    const { locale } = await findRecognitionLocale(request.language);
    request.onStart();
    await playTone('start');
    const result = await recordSentence(locale, request);
    await playTone('end');
    deactivateAudioSession();
    return result;
  }

  async function recognizeSpeech(request: RecognitionRequest): Promise<RecognitionResult> {
    if (!(await requestPermission(request.isOnlineAllowed).catch(() => false)))
      return { kind: 'denied' };
    while (recording || pendingUtterances.size > 0)
      await Promise.all([recording?.result, ...pendingUtterances]);
    if (request.signal.aborted) return { kind: 'aborted' };

    const abortController = new AbortController();
    request.signal.addEventListener('abort', () => abortController.abort());
    const result = recordBetweenTones({ ...request, signal: abortController.signal })
      .catch((error: unknown): RecognitionResult => {
        console.warn('Speech recognition failed', error);
        return { kind: 'failed' };
      })
      .finally(() => {
        recording = null;
      });
    recording = { abortController, result };
    return result;
  }

  return {
    speakUtterance,
    stopSpeaking: speechOutput.stopSpeaking,
    waitUntilIdle: () => speechOutput.waitUntilIdle(),
    getRecognitionSupport: async (language) => (await findRecognitionLocale(language)).support,
    downloadRecognitionModel,
    recognizeSpeech,
  };
}
