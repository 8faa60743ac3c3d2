import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';
import { useLinkedStop } from '@/features/arrivals/data/use-linked-stop';

import { StopTimetable } from './_stop-timetable';

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const stopsQuery = useApiQuery(getStopsQuery);
  const stop = useLinkedStop(stopsQuery.data);
  if (stop) return <StopTimetable stop={stop} />;

  const action = { title: t('arrivals.searchStops'), onPress: () => router.dismissTo('/arrivals') };
  return (
    <Screen title={t('timetable.title')}>
      <QueryContent query={stopsQuery}>
        {() => (
          <EmptyState
            icon={Signpost}
            title={t('arrivals.unknownStopTitle')}
            message={t('arrivals.noMatchMessage')}
            action={action}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
