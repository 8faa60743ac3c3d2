import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../api/use-now';
import { useFormatters } from '../i18n/use-formatters';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import type { RefreshableQuery } from './connection-banner';
import { Tag } from './tag';
import { Touchable } from './touchable';

/** Shows when live data was fetched, and fetches it again when pressed. */
export function RefreshButton({ query }: { readonly query: RefreshableQuery }): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const text = t('common.updatedAt', {
    time: formatTimestamp(new Date(query.dataUpdatedAt), useNow(60_000)),
  });
  return (
    <Touchable
      label={`${t('common.refresh')}. ${text}`}
      onPress={() => void query.refetch()}
      style={styles.button}
    >
      <Tag icon={RefreshCw} text={text} />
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
