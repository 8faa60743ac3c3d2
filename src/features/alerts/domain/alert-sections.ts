import { type Alert, findNextOccurrence, isAlertActive } from '@ochava/contract';

export interface AlertSection {
  readonly name: 'favorite' | 'active' | 'otherActive' | 'upcoming';
  readonly alerts: readonly Alert[];
}

/**
 * The sections that have an alert: active ones on the rider's lines, other active ones (cuts
 * first), then upcoming ones (the rider's lines first, then by start). Ended alerts are left out.
 */
export function groupAlerts(
  alerts: readonly Alert[],
  favoriteLineIds: ReadonlySet<string>,
  now: Date,
): AlertSection[] {
  const isFavorite = ({ lineIds }: Alert): boolean => lineIds.some((id) => favoriteLineIds.has(id));
  const getStartMs = (alert: Alert): number => findNextOccurrence(alert, now)?.start.getTime() ?? 0;
  const current = alerts.filter((alert) => findNextOccurrence(alert, now) !== null);

  const active = current
    .filter((alert) => isAlertActive(alert, now))
    .sort((left, right) => Number(right.kind === 'cut') - Number(left.kind === 'cut'));
  const upcoming = current
    .filter((alert) => !active.includes(alert))
    .sort(
      (left, right) =>
        Number(isFavorite(right)) - Number(isFavorite(left)) ||
        getStartMs(left) - getStartMs(right),
    );

  const sections: AlertSection[] = [
    { name: 'favorite', alerts: active.filter(isFavorite) },
    {
      name: active.some(isFavorite) ? 'otherActive' : 'active',
      alerts: active.filter((alert) => !isFavorite(alert)),
    },
    { name: 'upcoming', alerts: upcoming },
  ];
  return sections.filter((section) => section.alerts.length > 0);
}
