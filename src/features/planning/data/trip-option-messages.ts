import type { PlanMode } from '@ochava/contract';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/core/i18n/formatters';
import { capitalizeText } from '@/core/i18n/time-formatters';
import type { TripOptions } from '@/core/settings/trip-options';
import type { TripTime } from '@/core/transit/trip-request';

export const PLAN_MODES = ['bus', 'bike', 'ownBike'] as const satisfies readonly PlanMode[];

/** Returns the message key of `mode`. In a city with other vehicles, `bus` reads "Transit". */
export function getModeKey(mode: PlanMode, hasOtherVehicles: boolean): PlanMode | 'transit' {
  return mode === 'bus' && hasOtherVehicles ? 'transit' : mode;
}

/** Returns a list such as "Bus, bike", or "Walk" without any mode. */
export function formatModes(
  t: TFunction,
  modes: readonly PlanMode[],
  hasOtherVehicles: boolean,
): string {
  const names = PLAN_MODES.filter((mode) => modes.includes(mode)).map((mode) =>
    t(`planning.shortModes.${getModeKey(mode, hasOtherVehicles)}`),
  );
  return capitalizeText(names.join(', ') || t('planning.shortModes.walk'));
}

/** Lists the walking options that differ from the default, as in "Step-free, slow walk". */
export function formatWalkingOptions(
  t: TFunction,
  { stepFree, walkSpeed, lessWalking }: TripOptions,
): string {
  const names = [
    stepFree && t('planning.options.chips.stepFree'),
    walkSpeed !== 'normal' && t(`planning.options.chips.${walkSpeed}`),
    lessWalking && t('planning.options.chips.lessWalking'),
  ];
  return capitalizeText(names.filter(Boolean).join(', '));
}

/** Returns a phrase such as "Arrive by 9:00", or null if the trip leaves now. */
export function formatChosenTime(
  { t, formatTimestamp }: Formatters,
  time: TripTime,
  now: Date,
): string | null {
  if (time.kind === 'now' || (time.kind === 'departAt' && new Date(time.instant) <= now))
    return null;
  return t(`planning.time.${time.kind}`, { time: formatTimestamp(time.instant, now) });
}
