import type { ParkingZone } from '@ochava/contract';

export interface RateTier {
  readonly minRate: number;
  readonly maxRate: number;
}

/** Groups the zones' distinct rates into at most `maxCount` ranges, cheapest first. */
export function buildRateTiers(zones: readonly ParkingZone[], maxCount: number): RateTier[] {
  const rates = [...new Set(zones.map((zone) => zone.ratePerHour))].sort(
    (left, right) => left - right,
  );
  const tierCount = Math.min(maxCount, rates.length);
  const getStartIndex = (tierIndex: number): number =>
    Math.floor((tierIndex * rates.length) / tierCount);

  return Array.from({ length: tierCount }, (_, tierIndex) => {
    const tierRates = rates.slice(getStartIndex(tierIndex), getStartIndex(tierIndex + 1));
    return { minRate: Math.min(...tierRates), maxRate: Math.max(...tierRates) };
  });
}
