import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../api/connectivity';
import { type DatedData, describeDataAge } from '../api/data-age';
import { getLocalAnswer } from '../api/local-answer';
import { useNow } from '../api/use-now';
import { useQueryRetry } from '../api/use-query-retry';
import { useAppCore } from '../app-core';
import type { ApiError } from '../errors/api-error';
import { useFormatters } from '../i18n/use-formatters';
import { Banner } from './banner';

/** The part of a react-query result that reports a failed refresh. */
export interface RefreshableQuery extends DatedData {
  readonly error: ApiError | null;
  readonly refetch: () => unknown;
}

/** Offers a retry above data that is cached or computed on the device, and says why and how old. */
export function ConnectionBanner({ query }: { readonly query: RefreshableQuery }): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { serverClock } = useAppCore();
  const { isRetrying, retryQuery } = useQueryRetry(query);
  // The message names the day of the update once that day has ended.
  useNow(60_000);
  const error = query.error ?? getLocalAnswer(query.data)?.serverError;
  const messageKey =
    useIsOnline() || error?.kind === 'timetableExpired' ? error?.messageKey : 'errors.offline';
  if (!messageKey) return null;

  return (
    <Banner
      tone="neutral"
      icon={messageKey === 'errors.offline' ? WifiOff : CloudOff}
      title={t(messageKey)}
      message={
        query.dataUpdatedAt > 0 ? describeDataAge(formatters, serverClock, query) : undefined
      }
      actionTitle={t('common.retry')}
      isBusy={isRetrying}
      onPress={retryQuery}
    />
  );
}
