import { type BikeLeg, type BikeStation, canRentBike, canReturnBike } from '@ochava/contract';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { Tone } from '@/core/theme/colors';
import { describeStaleCounts } from '@/features/bikes/data/bike-messages';
import { getBikeStationsQuery } from '@/features/bikes/data/bike-queries';
import type { StationResource } from '@/features/bikes/domain/station-availability';

import { isStationStatusRelevant } from '../domain/itinerary-facts';

interface StationCount {
  readonly station: BikeStation;
  /** The count and, if it is stale, its time, as in ["7 bikes", "As of 8:05"]. */
  readonly textParts: readonly string[];
  readonly tone: Tone;
}

/**
 * Describes the bikes at the start of `leg` or the free docks at its end. Returns null without a
 * known station.
 */
export function useStationCount(leg: BikeLeg, resource: StationResource): StationCount | null {
  const formatters = useFormatters();
  const { t } = formatters;
  const now = useNow();
  const isPickup = resource === 'bikes';
  const stationId = isPickup ? leg.fromStationId : leg.toStationId;
  const station = useApiQuery(getBikeStationsQuery).data?.find(({ id }) => id === stationId);
  if (!station) return null;

  const isOpen = isPickup ? station.isRenting : station.isReturning;
  const countText = t(`bikes.station.${resource}`, { count: isOpen ? station[resource] : 0 });
  const isUsable = isPickup ? canRentBike(station) : canReturnBike(station);
  const age = describeStaleCounts(station, now, formatters);
  if (age !== null)
    return { station, textParts: [countText, age], tone: isUsable ? 'warning' : 'danger' };
  if (!isStationStatusRelevant(leg, now))
    return { station, textParts: [t('planning.currentCount', { countText })], tone: 'neutral' };
  return { station, textParts: [countText], tone: isUsable ? 'bike' : 'danger' };
}
