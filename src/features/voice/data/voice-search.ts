import type { VoiceSearch } from '@/core/components/voice-search';
import { getLanguage } from '@/core/i18n/create-i18n';

import { parseSearchQuery } from '../domain/parse-answer';
import { listenForSpeech } from './listen-for-speech';
import type { VoiceDependencies } from './voice-dependencies';

async function confirmOnlineRecognition({ core, voiceStore }: VoiceDependencies): Promise<boolean> {
  if (voiceStore.getState().onlineRecognition === 'allowed') return true;
  const isAllowed = await core.requestConfirmation({
    title: core.i18n.t('voice.choice.title'),
    message: core.i18n.t('voice.choice.message'),
    confirmTitle: core.i18n.t('voice.choice.online.title'),
    cancelTitle: core.i18n.t('voice.choice.keyboard.title'),
  });
  if (isAllowed) await voiceStore.saveState({ onlineRecognition: 'allowed' });
  return isAllowed;
}

export function createVoiceSearch(dependencies: VoiceDependencies): VoiceSearch {
  const { voice, i18n, showToast, screenReader } = dependencies.core;

  return async (options) => {
    const language = getLanguage(i18n);
    const support = await voice.getRecognitionSupport(language);
    const isOnlineAllowed = support === 'onlineOnly' || support === 'downloadable';
    if (isOnlineAllowed && !(await confirmOnlineRecognition(dependencies))) return null;

    const result =
      support === 'none'
        ? ({ kind: 'failed' } as const)
        : await listenForSpeech(dependencies, { ...options, isOnlineAllowed });
    if (result.kind === 'aborted') return null;
    if (result.kind !== 'recognized') {
      showToast({ kind: 'error', message: i18n.t(`voice.problems.${result.kind}.title`) });
      return null;
    }

    const query = parseSearchQuery(result.transcripts[0] ?? '', language);
    screenReader.announceText(i18n.t('voice.search.result', { query }));
    return query;
  };
}
