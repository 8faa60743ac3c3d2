import { FlashList, type FlashListProps } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { useDisplayMetrics } from '../device/display-metrics';
import { SPACING } from '../theme/tokens';
import { ConnectionBanner } from './connection-banner';
import { IconButton } from './icon-button';
import { type LoadableQuery, QueryContent } from './query-content';
import { Screen } from './screen';

interface CardListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListFooterComponent'
> {
  readonly title: string;
  readonly query: LoadableQuery<unknown>;
  readonly items: readonly Item[];
  readonly skeleton: ReactNode;
  readonly emptyState: ReactNode;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A screen of cards from one query, with its loading, error, empty and offline states. */
export function CardListScreen<Item extends { readonly id: string }>({
  title,
  query,
  items,
  skeleton,
  emptyState,
  ...listProps
}: CardListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { insets } = useDisplayMetrics();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasBanner = !useIsOnline() || query.error !== null;

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen
      title={title}
      isScrollable={items.length === 0}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('common.refresh')}
          onPress={() => void refreshItems()}
        />
      }
    >
      {items.length === 0 ? (
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      ) : (
        <FlashList
          {...listProps}
          data={items}
          keyExtractor={({ id }) => id}
          refreshing={isRefreshing}
          onRefresh={() => void refreshItems()}
          ItemSeparatorComponent={CardGap}
          ListHeaderComponent={<ConnectionBanner query={query} />}
          ListHeaderComponentStyle={hasBanner && styles.gap}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: Math.max(insets.bottom, SPACING.lg),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: SPACING.md },
});
