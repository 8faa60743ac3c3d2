import type { Arrival, Platform } from '@ochava/contract';
import type { TFunction } from 'i18next';

import type { Formatters } from '../i18n/formatters';
import type { ArrivalGroup } from './arrival-groups';

export function getPlatformName(t: TFunction, { name, platformCode }: Platform): string {
  return platformCode ? t('transit.platform', { code: platformCode }) : name;
}

/** Describes the first platform change among a group's vehicles, or returns null if there is none. */
export function describePlatformChange(
  formatters: Formatters,
  { running, reassigned }: ArrivalGroup,
): string | null {
  const { t, formatClockTime } = formatters;
  const arrival: Arrival | undefined =
    reassigned ?? running.find((item) => item.arrival.platformChange)?.arrival;
  if (!arrival?.platformChange) return null;

  const from = getPlatformName(t, arrival.platformChange.from);
  const to = getPlatformName(t, arrival.platformChange.to);
  const time = formatClockTime(new Date(arrival.arrivalTime));
  // Platforms without codes often share their station's name, which would not tell them apart.
  if (from === to) return t('alerts.platformChange.unnamed', { time });
  return arrival === running[0]?.arrival
    ? t('alerts.platformChange.here', { from, to })
    : t('alerts.platformChange.elsewhere', { time, to });
}

/** Returns "Extra trip" if the group's next vehicle is not in the timetable. */
export function describeAddedTrip({ t }: Formatters, { running }: ArrivalGroup): string | null {
  return running[0]?.arrival.isAdded ? t('alerts.addedTrip') : null;
}
