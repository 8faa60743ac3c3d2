import { applyTranslation } from '@ochava/contract';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { getFaresQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { SkeletonBlock } from '@/core/components/loading-state';
import { QueryContent } from '@/core/components/query-content';
import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';
import { RADII } from '@/core/theme/tokens';

import { FareTable } from './_fare-table';

const SKELETON = [150, 66, 264].map((height) => (
  <SkeletonBlock key={height} height={height} radius={RADII.card} />
));

export function FaresScreen(): ReactNode {
  const { t, language } = useFormatters();
  const query = useApiQuery(getFaresQuery);
  return (
    <Screen title={t('fares.title')}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(fares) =>
          fares.length > 0 ? (
            <FareTable fares={fares.map((fare) => applyTranslation(fare, language))} />
          ) : (
            <EmptyState
              icon={Ticket}
              title={t('fares.empty.title')}
              message={t('fares.empty.message')}
              action={{ title: t('common.refresh'), onPress: () => void query.refetch() }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
