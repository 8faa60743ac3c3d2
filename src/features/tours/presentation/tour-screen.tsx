import { useLocalSearchParams, useRouter } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { LoadingState } from '@/core/components/loading-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useTours } from '../data/use-tours';
import { TourDetail } from './_tour-detail';
import { getTourGradient } from './tour-colors';

export function TourScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, tours } = useTours();
  const tour = tours.find((candidate) => candidate.id === id);
  if (tour) return <TourDetail tour={tour} color={getTourGradient(tours.indexOf(tour))[0]} />;

  return (
    <Screen title={t('tours.title')}>
      <QueryContent query={query}>
        {() =>
          query.isFetching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Landmark}
              tone="bike"
              title={t('tours.missing.title')}
              message={t('tours.missing.message')}
              action={{
                title: t('tours.missing.action'),
                onPress: () => router.dismissTo('/tours'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
