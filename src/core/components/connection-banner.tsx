import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOnline } from '../api/connectivity';
import { useNow } from '../api/use-now';
import type { ApiError } from '../errors/api-error';
import { useFormatters } from '../i18n/use-formatters';
import { Banner } from './banner';

/** The part of a react-query result that reports a failed refresh. */
export interface RefreshableQuery {
  readonly error: ApiError | null;
  /** Time of the last successful fetch in epoch milliseconds, or 0 if the data has never loaded. */
  readonly dataUpdatedAt: number;
  readonly refetch: () => unknown;
}

/** Offers a retry above cached data while the device is offline or the last refresh failed. */
export function ConnectionBanner({ query }: { readonly query: RefreshableQuery }): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const now = useNow(60_000);
  const messageKey = useIsOnline() ? query.error?.messageKey : 'errors.offline';
  if (!messageKey) return null;

  const time = formatTimestamp(new Date(query.dataUpdatedAt), now);
  return (
    <Banner
      tone="neutral"
      icon={messageKey === 'errors.offline' ? WifiOff : CloudOff}
      title={t(messageKey)}
      message={query.dataUpdatedAt > 0 ? t('errors.lastUpdated', { time }) : undefined}
      actionTitle={t('common.retry')}
      onPress={() => void query.refetch()}
    />
  );
}
