import { getCityQuery } from '@/core/api/city-queries';
import { ApiError } from '@/core/errors/api-error';
import { createFormatters } from '@/core/i18n/formatters';

import type { VoiceDependencies } from '../voice-dependencies';
import { loadCachedData } from './load-data';
import type { ReplyAction, VoiceReply } from './voice-reply';

/** Runs a reply action and converts any error into a spoken reply. Never rejects. */
export async function runReplyAction(
  dependencies: VoiceDependencies,
  action: ReplyAction,
): Promise<VoiceReply> {
  const { i18n, serverClock } = dependencies.core;
  try {
    const city = await loadCachedData(dependencies, getCityQuery);
    const formatters = createFormatters(i18n, city);
    const { getNow } = serverClock;
    return await action({ ...dependencies, city, formatters, t: formatters.t, getNow });
  } catch (error) {
    const apiError = error instanceof ApiError ? error : null;
    if (!apiError) console.error('Voice command failed', error);
    const adviceKey = apiError?.adviceKey ?? 'errors.tryAgainSoon';
    return {
      speech: `${i18n.t(apiError?.messageKey ?? 'errors.crashTitle')}. ${i18n.t(adviceKey)}`,
    };
  }
}
