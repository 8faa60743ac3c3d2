import { calculateDistanceMeters, type Stop, toCoordinate } from '@ochava/contract';
import { type ReactNode, useState } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { BoardingTags } from '@/core/components/boarding-tags';
import { CityTimeNote } from '@/core/components/city-time-note';
import { DividedRows } from '@/core/components/divider';
import { LoadingState } from '@/core/components/loading-state';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { NoticeBanners } from '@/core/components/notice-banners';
import { QueryContent } from '@/core/components/query-content';
import { RefreshButton } from '@/core/components/refresh-button';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { listBoardingFacts } from '@/core/transit/boarding-messages';
import { getStopSubject } from '@/core/transit/notice-subjects';
import { formatProximity, listStopDetails } from '@/core/transit/stop-messages';

import { getArrivalsQuery } from '../../data/arrivals-queries';
import { useArrivalGrouping } from '../../data/use-arrival-grouping';
import { ArrivalItem } from './_arrival-item';
import { FavoriteButton } from './_favorite-button';
import { NoArrivals } from './_no-arrivals';
import { StopActions } from './_stop-actions';
import { useStopScene } from './use-stop-scene';

/** Maximum distance from the stop at which the camera includes the next vehicle automatically. */
const APPROACH_DISTANCE_M = 900;

export function StopArrivals({ stop }: { readonly stop: Stop }): ReactNode {
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const { walkSpeed } = useTripOptions();
  const { preciseLocation: location } = useCurrentLocation();
  const query = useApiQuery((transitApi) => getArrivalsQuery(transitApi, stop));
  const groupStopArrivals = useArrivalGrouping();
  const departures = query.data && groupStopArrivals(query.data);
  const groups = departures?.groups ?? [];
  const isAwaitingRefresh = Boolean(query.data?.arrivals.length) && !query.isError;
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
    ...listStopDetails(formatters, stop),
    location && formatProximity(formatters, calculateDistanceMeters(location, stop), walkSpeed),
  ];

  return (
    <MapScreen
      map={{ scene, focus, onFeaturePress: ({ id }) => setSelectedKey(id) }}
      sheetKey={stop.id}
      sheetRatio={0.6}
      // With large text, a resting sheet has no room for one whole arrival.
      isExpanded={isLargeText}
      header={
        <SheetHeader
          title={stop.name}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          actions={<FavoriteButton stop={stop} />}
        />
      }
    >
      <BoardingTags
        facts={listBoardingFacts(formatters.t, { stopAccess: stop.wheelchairAccess })}
      />
      <NoticeBanners subject={getStopSubject(stop)} />
      <QueryContent isCompact query={query}>
        {(response) => (
          <>
            {groups.length === 0 &&
              (isAwaitingRefresh ? <LoadingState /> : <NoArrivals response={response} />)}
            <DividedRows>
              {groups.map((group) => (
                <ArrivalItem
                  key={group.key}
                  stop={stop}
                  group={group}
                  isStarred={departures?.isLineStarred(group.line) ?? false}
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
