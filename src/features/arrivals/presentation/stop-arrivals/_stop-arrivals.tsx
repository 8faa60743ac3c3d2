import {
  calculateDistanceMeters,
  estimateWalkingMinutes,
  type Stop,
  toCoordinate,
} from '@ochava/contract';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';

import { CityTimeNote } from '@/core/components/city-time-note';
import { DividedRows } from '@/core/components/divider';
import { EmptyState } from '@/core/components/empty-state';
import { LoadingState } from '@/core/components/loading-state';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { QueryContent } from '@/core/components/query-content';
import { RefreshButton } from '@/core/components/refresh-button';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useArrivalGroups } from '../../data/use-arrival-groups';
import { ArrivalItem } from './_arrival-item';
import { FavoriteButton } from './_favorite-button';
import { StopActions } from './_stop-actions';
import { useStopScene } from './use-stop-scene';

const MAX_WALKING_DISTANCE_M = 2000;

/** Maximum distance from the stop at which the camera includes the next vehicle automatically. */
const APPROACH_DISTANCE_M = 900;

function formatProximity(
  { t, formatDuration, formatDistance }: Formatters,
  distanceM: number,
): string {
  if (distanceM > MAX_WALKING_DISTANCE_M) return formatDistance(distanceM);
  return t('common.walkTime', { duration: formatDuration(estimateWalkingMinutes(distanceM)) });
}

export function StopArrivals({ stop }: { readonly stop: Stop }): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { location } = useCurrentLocation();
  const { query, groups, isExpired } = useArrivalGroups(stop.id);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const selectedGroup = groups.find(({ key }) => key === selectedKey);
  const highlightedGroup = selectedGroup ?? groups[0];
  const scene = useStopScene(stop, groups, highlightedGroup);
  const vehicle = highlightedGroup?.running[0]?.arrival.vehiclePosition;
  const isVehicleInFocus =
    vehicle && (selectedGroup || calculateDistanceMeters(vehicle, stop) <= APPROACH_DISTANCE_M);
  const focus = {
    key: `${selectedKey} ${groups.length > 0}`,
    coordinates: (isVehicleInFocus ? [stop, vehicle] : [stop]).map(toCoordinate),
  };

  const subtitleParts = [
    t('transit.stopCode', { code: stop.code }),
    location && formatProximity(formatters, calculateDistanceMeters(location, stop)),
  ];

  return (
    <MapScreen
      map={{ scene, focus, onFeaturePress: ({ id }) => setSelectedKey(id) }}
      sheetKey={stop.id}
      sheetRatio={0.6}
      header={
        <SheetHeader
          title={stop.name}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          actions={<FavoriteButton stop={stop} />}
        />
      }
    >
      <QueryContent isCompact query={query}>
        {() => (
          <>
            {isExpired && !query.isError && <LoadingState />}
            {isExpired && query.isError && (
              <EmptyState
                isCompact
                icon={ClockAlert}
                tone="neutral"
                title={t('arrivals.cacheExpiredTitle')}
                message={t('arrivals.cacheExpiredMessage')}
              />
            )}
            {!isExpired && groups.length === 0 && (
              <EmptyState
                isCompact
                icon={Moon}
                title={t('arrivals.noArrivalsTitle')}
                message={t('arrivals.noArrivalsMessage')}
              />
            )}
            <DividedRows>
              {groups.map((group) => (
                <ArrivalItem
                  key={group.key}
                  stop={stop}
                  group={group}
                  isExpanded={group === selectedGroup}
                  onToggle={() => setSelectedKey(group === selectedGroup ? null : group.key)}
                />
              ))}
            </DividedRows>
            <StopActions stop={stop} />
            <RefreshButton query={query} />
            <CityTimeNote />
          </>
        )}
      </QueryContent>
      {query.isFetched && !query.data && <StopActions stop={stop} />}
    </MapScreen>
  );
}
