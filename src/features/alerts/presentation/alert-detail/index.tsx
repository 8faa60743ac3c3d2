import { findNextOccurrence } from '@ochava/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServiceMessagesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { EmptyState } from '@/core/components/empty-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';

import { AlertDetail } from './_alert-detail';
import { NoticeDetail } from './_notice-detail';

export function AlertDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const [openedAtMs] = useState(Date.now);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getServiceMessagesQuery);
  const { refetch } = query;
  const messages = query.data ? [...query.data.alerts, ...query.data.notices] : [];
  const alert = messages.find((candidate) => candidate.id === id);

  // An alert that is absent from the cached list may be newer than the cache, so it counts as ended
  // only after a refetch.
  const isUndecided = query.data !== undefined && !alert && query.dataUpdatedAt < openedAtMs;
  useEffect(() => {
    if (isUndecided) void refetch();
  }, [isUndecided, refetch]);

  if (alert && findNextOccurrence(alert, now)) {
    return 'kind' in alert ? (
      <AlertDetail alert={alert} query={query} />
    ) : (
      <NoticeDetail notice={alert} query={query} />
    );
  }
  return (
    <Screen title={t('alerts.title')}>
      <QueryContent query={{ ...query, data: isUndecided ? undefined : query.data }}>
        {() => (
          <EmptyState
            icon={CircleCheck}
            title={t('alerts.ended.title')}
            message={t('alerts.ended.message')}
            action={{ title: t('alerts.ended.action'), onPress: () => router.dismissTo('/alerts') }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
