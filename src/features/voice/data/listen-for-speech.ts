import type { RecognitionRequest, RecognitionResult } from '@/core/device/voice';
import { getLanguage } from '@/core/i18n/create-i18n';

import type { VoiceDependencies } from './voice-dependencies';

type ListeningOptions = Pick<
  RecognitionRequest,
  'isOnlineAllowed' | 'signal' | 'onPartialTranscript'
>;

/** Records one sentence in the app's language, with a vibration at its start and at its end. */
export async function listenForSpeech(
  { core, favoriteStopStore, planningStore }: VoiceDependencies,
  options: ListeningOptions,
): Promise<RecognitionResult> {
  const { voice, hapticsService, i18n } = core;
  const { vibrate } = core.settingsStore.getState();

  await voice.stopSpeaking('reply');
  const result = await voice.recognizeSpeech({
    ...options,
    language: getLanguage(i18n),
    expectedPhrases: [
      ...favoriteStopStore.getState().favorites.map(({ label }) => label),
      ...planningStore.getState().recentPlaces.map(({ name }) => name),
    ],
    onStart: () => {
      if (vibrate) hapticsService.playSuccess();
    },
  });

  if (vibrate && result.kind === 'recognized') hapticsService.playSuccess();
  else if (vibrate && result.kind !== 'aborted') hapticsService.playError();
  return result;
}
