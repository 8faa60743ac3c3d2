import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getServiceMessagesQuery } from '@/core/api/city-queries';
import { useIsOnline } from '@/core/api/connectivity';
import { useApiQuery } from '@/core/api/use-api-query';
import { SkeletonBlock } from '@/core/components/loading-state';
import { QueryContent } from '@/core/components/query-content';
import { RefreshButton } from '@/core/components/refresh-button';
import { Screen } from '@/core/components/screen';
import { RADII } from '@/core/theme/tokens';

import { AlertSections } from './_alert-sections';

const SKELETON = (
  <>
    <SkeletonBlock width="70%" height={44} radius={RADII.round} />
    <SkeletonBlock height={170} radius={RADII.card} />
    <SkeletonBlock height={170} radius={RADII.card} />
    <SkeletonBlock height={170} radius={RADII.card} />
  </>
);

export function AlertListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(getServiceMessagesQuery);
  const isOutdated = !useIsOnline() || query.isError;
  return (
    <Screen title={t('alerts.title')} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {({ alerts, notices }) => (
          <>
            <AlertSections alerts={[...alerts, ...notices]} isOutdated={isOutdated} />
            <RefreshButton query={query} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
