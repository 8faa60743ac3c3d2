import { getCityQuery } from '@/core/api/city-queries';
import { ApiError } from '@/core/errors/api-error';
import { createFormatters } from '@/core/i18n/formatters';

import type { VoiceDependencies } from '../voice-dependencies';
import { loadCachedData } from './load-data';
import { joinSentences } from './questions';
import { getReplyCaption, type ReplyAction, type VoiceReply } from './voice-reply';

function addWarning(reply: VoiceReply, warning: string): VoiceReply {
  const caption = joinSentences(warning, getReplyCaption(reply));
  return { ...reply, caption, speech: joinSentences(warning, reply.speech) };
}

/** Runs a reply action and converts any error into a spoken reply. Never rejects. */
export async function runReplyAction(
  dependencies: VoiceDependencies,
  action: ReplyAction,
): Promise<VoiceReply> {
  const { i18n, serverClock } = dependencies.core;
  try {
    const city = await loadCachedData(dependencies, getCityQuery);
    const formatters = createFormatters(i18n, city);
    const { t } = formatters;
    let warning: string | undefined;
    const reply = await action({
      ...dependencies,
      city,
      formatters,
      t,
      getNow: serverClock.getNow,
      reportApproximateLocation: () => {
        warning = `${t('common.location.approximateTitle')}.`;
      },
    });
    return warning ? addWarning(reply, warning) : reply;
  } catch (error) {
    const apiError = error instanceof ApiError ? error : null;
    if (!apiError) console.error('Voice command failed', error);
    const adviceKey = apiError?.adviceKey ?? 'errors.tryAgainSoon';
    return {
      speech: `${i18n.t(apiError?.messageKey ?? 'errors.crashTitle')}. ${i18n.t(adviceKey)}`,
    };
  }
}
