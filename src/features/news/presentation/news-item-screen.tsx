import { applyTranslation, type NewsItem } from '@ochava/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '@/core/api/use-api-query';
import { AppText } from '@/core/components/app-text';
import { Divider } from '@/core/components/divider';
import { EmptyState } from '@/core/components/empty-state';
import { ErrorState } from '@/core/components/error-state';
import { LoadingState, SkeletonBlock } from '@/core/components/loading-state';
import { Panel } from '@/core/components/panel';
import { Paragraphs } from '@/core/components/paragraphs';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { Tag } from '@/core/components/tag';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { RADII, SPACING } from '@/core/theme/tokens';

import { getNewsItemQuery } from '../data/news-queries';
import { useNewsList } from '../data/use-news-list';
import { NewsCard } from './_news-card';

const OTHER_ITEM_COUNT = 2;
/** HTTP statuses for a malformed id (400) and an unknown id (404). */
const MISSING_ITEM_STATUSES = [400, 404];

function Article({ item }: { readonly item: NewsItem }): ReactNode {
  const { language, formatDate } = useFormatters();
  const { title, body } = applyTranslation(item, language);
  const isLargeText = useIsLargeText();
  return (
    <Panel style={styles.article}>
      <View style={styles.heading}>
        <Tag icon={Newspaper} tone="accent" text={formatDate(item.publishedAt)} />
        <AppText role="heading" variant={isLargeText ? 'headline' : 'title'} weight="bold">
          {title}
        </AppText>
      </View>
      <Divider />
      <Paragraphs text={body} />
    </Panel>
  );
}

function NewsItemContent({ id }: { readonly id: string }): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { items } = useNewsList();
  const { data, error, refetch } = useApiQuery((transitApi) => getNewsItemQuery(transitApi, id));
  const item = data ?? items.find((candidate) => candidate.id === id);
  const otherItems = items.filter((candidate) => candidate.id !== id).slice(0, OTHER_ITEM_COUNT);

  if (error?.status !== undefined && MISSING_ITEM_STATUSES.includes(error.status)) {
    return (
      <EmptyState
        icon={Newspaper}
        tone="accent"
        title={t('news.missing.title')}
        message={t('news.missing.message')}
        action={{ title: t('news.missing.action'), onPress: () => router.dismissTo('/news') }}
      />
    );
  }
  if (!item) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <LoadingState>
        <SkeletonBlock height={420} radius={RADII.card} />
      </LoadingState>
    );
  }
  return (
    <>
      <Article item={item} />
      {otherItems.length > 0 && <SectionHeading title={t('news.more')} />}
      {otherItems.map((otherItem) => (
        <NewsCard key={otherItem.id} item={otherItem} />
      ))}
    </>
  );
}

export function NewsItemScreen(): ReactNode {
  const { t } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('news.title')}>
      <NewsItemContent id={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg },
  heading: { gap: SPACING.sm },
});
