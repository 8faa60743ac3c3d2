import { useLocalSearchParams, useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';

import { useLinkedStop } from '../../data/use-linked-stop';
import { StopArrivals } from './_stop-arrivals';

export function StopArrivalsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { code } = useLocalSearchParams<{ code: string }>();
  const stopsQuery = useApiQuery(getStopsQuery);
  const stop = useLinkedStop(stopsQuery.data);
  if (stop) return <StopArrivals key={stop.id} stop={stop} />;

  return (
    <Screen title={t('transit.stopCode', { code })}>
      <QueryContent query={stopsQuery}>
        {() => (
          <EmptyState
            icon={Signpost}
            title={t('arrivals.unknownStopTitle')}
            message={t('arrivals.unknownStopMessage', { code })}
            action={{
              title: t('arrivals.searchStops'),
              icon: Search,
              onPress: () => router.dismissTo('/arrivals'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
