import type { BikeStation } from '@ochava/contract';
import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTripOptions } from '@/core/settings/use-trip-options';

import { describeCount, describeProximity, describeStaleCounts } from '../data/bike-messages';
import {
  findNearestUsableStation,
  getStationProblem,
  type StationResource,
} from '../domain/station-availability';

interface StationProblemBannerProps {
  readonly station: BikeStation;
  readonly stations: readonly BikeStation[];
  readonly resource: StationResource;
  readonly now: Date;
  readonly onSelectStation: (stationId: string) => void;
}

/**
 * A banner that states why `resource` is unavailable and links to the nearest station that has it.
 */
export function StationProblemBanner({
  station,
  stations,
  resource,
  now,
  onSelectStation,
}: StationProblemBannerProps): ReactNode {
  const formatters = useFormatters();
  const { walkSpeed } = useTripOptions();
  const { t, formatDistance } = formatters;
  const problem = getStationProblem(station, resource);
  if (!problem) return null;

  const isTemporary = problem === 'empty' || problem === 'full';
  const bannerProps = {
    tone: isTemporary ? 'warning' : 'danger',
    icon: isTemporary ? TriangleAlert : Ban,
    title: t(`bikes.station.problems.${problem}`),
  } as const;
  const alternative = findNearestUsableStation(stations, station, resource);
  if (!alternative) {
    return <Banner {...bannerProps} message={t(`bikes.station.noAlternative.${resource}`)} />;
  }

  // A rider who needs a dock is on a bike, so a walking time would mislead.
  const distance =
    resource === 'bikes'
      ? describeProximity(alternative.distanceM, formatters, walkSpeed)
      : t('bikes.distanceAway', { distance: formatDistance(alternative.distanceM) });
  const availability = describeCount(alternative, resource, formatters);
  const summary = t('bikes.station.alternative', {
    name: alternative.name,
    availability,
    distance,
  });
  const age = describeStaleCounts(alternative, now, formatters);
  return (
    <Banner
      {...bannerProps}
      message={age === null ? summary : `${summary} · ${age}`}
      onPress={() => onSelectStation(alternative.id)}
    />
  );
}
