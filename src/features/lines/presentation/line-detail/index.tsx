import { useLocalSearchParams, useRouter } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';

import { LineDetail } from './_line-detail';

export function LineDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ id: string; direction?: string }>();
  const linesQuery = useApiQuery(getLinesQuery);
  const stopsQuery = useApiQuery(getStopsQuery);
  const cityLines = linesQuery.data ?? [];
  const line = cityLines.find(({ id }) => id === params.id);
  const direction =
    line?.directions.find(({ directionId }) => directionId === Number(params.direction)) ??
    line?.directions[0];

  if (line && direction && stopsQuery.data) {
    return <LineDetail line={line} direction={direction} cityLines={cityLines} />;
  }
  return (
    <Screen title={t('lines.title')}>
      <QueryContent<unknown> query={stopsQuery.data ? linesQuery : stopsQuery}>
        {() => (
          <EmptyState
            icon={RouteOff}
            tone="neutral"
            title={t('lines.notFound.title')}
            message={t('lines.notFound.message')}
            action={{
              title: t('lines.notFound.action'),
              onPress: () => router.dismissTo('/lines'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
