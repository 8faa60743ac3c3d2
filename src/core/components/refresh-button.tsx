import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatUpdateTime } from '../api/data-age';
import { getLocalAnswer } from '../api/local-answer';
import { useNow } from '../api/use-now';
import { useQueryRetry } from '../api/use-query-retry';
import { useAppCore } from '../app-core';
import { useFormatters } from '../i18n/use-formatters';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import type { RefreshableQuery } from './connection-banner';
import { Tag } from './tag';
import { Touchable } from './touchable';

/** Shows when live data was fetched, and fetches it again when pressed. */
export function RefreshButton({ query }: { readonly query: RefreshableQuery }): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { serverClock } = useAppCore();
  const { isRetrying, retryQuery } = useQueryRetry(query);
  // The text names the day of the update once that day has ended.
  useNow(60_000);
  // A local answer was not fetched, and the connection banner gives its age and the retry.
  if (getLocalAnswer(query.data)) return null;

  const text = t('common.updatedAt', { time: formatUpdateTime(formatters, serverClock, query) });
  return (
    <Touchable
      label={`${t('common.refresh')}. ${text}`}
      aria-busy={isRetrying}
      onPress={retryQuery}
      style={styles.button}
    >
      <Tag icon={RefreshCw} text={isRetrying ? t('common.loading') : text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
});
