import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { CardListScreen } from '@/core/components/card-list-screen';
import { EmptyState } from '@/core/components/empty-state';
import { FormError } from '@/core/components/form-error';
import { SkeletonBlock } from '@/core/components/loading-state';
import { useFormatters } from '@/core/i18n/use-formatters';
import { RADII, SPACING } from '@/core/theme/tokens';

import { useNewsList } from '../data/use-news-list';
import { NewsCard } from './_news-card';

const SKELETON_HEIGHTS = [190, 130, 130, 130];

export function NewsScreen(): ReactNode {
  const { t } = useFormatters();
  const { items, hasOlderItems, latestQuery, olderQuery } = useNewsList();

  const footer = (
    <View style={styles.footer}>
      {olderQuery.error && <FormError message={t(olderQuery.error.messageKey)} />}
      <Button
        variant="tinted"
        title={t('news.showOlder')}
        isBusy={olderQuery.isFetching}
        onPress={() => void olderQuery.fetchNextPage()}
      />
    </View>
  );

  return (
    <CardListScreen
      title={t('news.title')}
      query={latestQuery}
      items={items}
      renderItem={({ item, index }) => <NewsCard item={item} isFeatured={index === 0} />}
      ListFooterComponent={hasOlderItems ? footer : null}
      skeleton={SKELETON_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={RADII.card} />
      ))}
      emptyState={
        <EmptyState
          icon={Newspaper}
          tone="accent"
          title={t('news.empty.title')}
          message={t('news.empty.message')}
          action={{ title: t('news.empty.action'), onPress: () => void latestQuery.refetch() }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, marginTop: SPACING.md },
});
