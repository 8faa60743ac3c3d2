import type { ColorName, Tone } from '@/core/theme/colors';

import type { RateTier } from '../domain/rate-tiers';

interface RateStyle {
  readonly tone: Tone;
  readonly mapColor: ColorName;
}

/** The style of each rate tier, cheapest first. */
export const RATE_STYLES = [
  { tone: 'accent', mapColor: 'accent' },
  { tone: 'bike', mapColor: 'bike' },
  { tone: 'warning', mapColor: 'favorite' },
  { tone: 'danger', mapColor: 'danger' },
] as const satisfies readonly RateStyle[];

export function getRateStyle(tiers: readonly RateTier[], ratePerHour: number): RateStyle {
  return RATE_STYLES[tiers.findIndex(({ maxRate }) => ratePerHour <= maxRate)] ?? RATE_STYLES[0];
}
