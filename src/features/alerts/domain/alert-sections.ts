import {
  type Alert,
  findNextOccurrence,
  isAlertActive,
  type Notice,
  type ServiceMessage,
} from '@ochava/contract';

export interface AlertSection {
  readonly name: 'favorite' | 'active' | 'otherActive' | 'notices' | 'upcoming';
  readonly alerts: readonly (Alert | Notice)[];
}

/**
 * The sections that have an alert: active ones on the rider's lines, other active ones (cuts
 * first), active notices, then upcoming ones (the rider's lines first, then by start). Ended alerts
 * are left out.
 */
export function groupAlerts(
  alerts: readonly (Alert | Notice)[],
  favoriteLineIds: ReadonlySet<string>,
  now: Date,
): AlertSection[] {
  const isFavorite = ({ lineIds }: ServiceMessage): boolean =>
    lineIds.some((id) => favoriteLineIds.has(id));
  const getStartMs = (alert: ServiceMessage): number =>
    findNextOccurrence(alert, now)?.start.getTime() ?? 0;
  const current = alerts.filter((alert) => findNextOccurrence(alert, now) !== null);

  const notices = current
    .filter((alert) => 'effect' in alert && isAlertActive(alert, now))
    .sort((left, right) => Number(isFavorite(right)) - Number(isFavorite(left)));
  const active = current
    .filter((alert) => 'kind' in alert)
    .filter((alert) => isAlertActive(alert, now))
    .sort((left, right) => Number(right.kind === 'cut') - Number(left.kind === 'cut'));
  const upcoming = current
    .filter((alert) => !isAlertActive(alert, now))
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
    { name: 'notices', alerts: notices },
    { name: 'upcoming', alerts: upcoming },
  ];
  return sections.filter((section) => section.alerts.length > 0);
}
