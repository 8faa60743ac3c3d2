import type { Alert, Line, Notice } from '@ochava/contract';
import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinesQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { CityTimeNote } from '@/core/components/city-time-note';
import { EmptyState } from '@/core/components/empty-state';
import { SectionHeading } from '@/core/components/section-heading';
import { useFavoriteLineIds } from '@/features/arrivals/data/use-favorite-line-ids';

import { groupAlerts } from '../../domain/alert-sections';
import { AlertCard } from './_alert-card';
import { LineFilter } from './_line-filter';

interface NoAlertsProps {
  readonly line: Line | undefined;
  readonly isOutdated: boolean;
  readonly onClearFilter: () => void;
}

function NoAlerts({ line, isOutdated, onClearFilter }: NoAlertsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const action = line
    ? { title: t('alerts.emptyLine.action'), onPress: onClearFilter }
    : { title: t('alerts.empty.action'), onPress: () => router.navigate('/lines') };
  if (isOutdated) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('alerts.outdated.title')}
        message={
          line
            ? t('alerts.outdated.lineMessage', { line: line.shortName })
            : t('alerts.outdated.message')
        }
        action={action}
      />
    );
  }
  if (line) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('alerts.emptyLine.title', { line: line.shortName })}
        message={t('alerts.emptyLine.message')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={t('alerts.empty.title')}
      message={t('alerts.empty.message')}
      action={action}
    />
  );
}

interface AlertSectionsProps {
  readonly alerts: readonly (Alert | Notice)[];
  /** True if `alerts` could not be refreshed, so an absent alert does not imply normal service. */
  readonly isOutdated: boolean;
}

/** The route parameter `lineId` preselects the filter. */
export function AlertSections({ alerts, isOutdated }: AlertSectionsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const initialLineId = useLocalSearchParams<{ lineId?: string }>().lineId;
  const [lineId, setLineId] = useState(initialLineId);
  const lines = useApiQuery(getLinesQuery).data ?? [];
  const favoriteLineIds = useFavoriteLineIds();

  const selectedLine = lines.find(({ id }) => id === lineId);
  const affectedLineIds = new Set(alerts.flatMap(({ lineIds }) => lineIds));
  const getFilterPriority = ({ id }: Line): number =>
    id === initialLineId ? 2 : Number(favoriteLineIds.has(id));
  const filterLines = lines
    .filter(({ id }) => affectedLineIds.has(id) || id === lineId)
    .sort((left, right) => getFilterPriority(right) - getFilterPriority(left));
  const shownAlerts = alerts.filter(
    ({ lineIds }) => !selectedLine || lineIds.includes(selectedLine.id),
  );
  const sections = groupAlerts(shownAlerts, favoriteLineIds, now);

  return (
    <>
      {filterLines.length > 0 && (
        <LineFilter lines={filterLines} selectedLineId={selectedLine?.id} onSelect={setLineId} />
      )}
      {sections[0]?.name === 'upcoming' && !isOutdated && (
        <Banner
          tone="primary"
          icon={CircleCheck}
          title={
            selectedLine
              ? t('alerts.noneActiveOnLine', { line: selectedLine.shortName })
              : t('alerts.noneActive')
          }
        />
      )}
      {sections.map((section) => (
        <Fragment key={section.name}>
          <SectionHeading title={t(`alerts.sections.${section.name}`)} />
          {section.alerts.map((alert) => (
            <AlertCard key={alert.id} alert={alert} cityLines={lines} now={now} />
          ))}
        </Fragment>
      ))}
      {sections.length > 0 ? (
        <CityTimeNote />
      ) : (
        <NoAlerts
          line={selectedLine}
          isOutdated={isOutdated}
          onClearFilter={() => setLineId(undefined)}
        />
      )}
    </>
  );
}
