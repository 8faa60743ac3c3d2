import { SPEECH_RATES } from '@/core/settings/settings';

import type { ReplyContext, VoiceReply } from './voice-reply';

/** Moves the speech rate by `offset` steps of `SPEECH_RATES`. The reply is spoken at the new rate. */
export async function changeSpeechRate(
  { t, core }: ReplyContext,
  offset: -1 | 1,
): Promise<VoiceReply> {
  const { speechRate: currentRate, voiceOn } = core.settingsStore.getState();
  if (!voiceOn) return { speech: t('voice.speechRate.voiceOff'), href: '/settings' };
  const speechRate =
    offset > 0
      ? SPEECH_RATES.find((rate) => rate > currentRate)
      : SPEECH_RATES.findLast((rate) => rate < currentRate);
  if (speechRate === undefined)
    return { speech: t(offset > 0 ? 'voice.speechRate.fastest' : 'voice.speechRate.slowest') };

  const isSaved = await core.settingsStore.saveState({ speechRate });
  return { speech: t(isSaved ? 'voice.speechRate.changed' : 'errors.saveFailed') };
}
