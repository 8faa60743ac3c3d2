import type { ActivePeriod, Alert } from './alerts.ts';

function isInsidePeriod({ start, end }: ActivePeriod, time: Date): boolean {
  return Date.parse(start) <= time.getTime() && (end === null || time.getTime() < Date.parse(end));
}

export function isAlertActive(
  alert: Pick<Alert, 'start' | 'end' | 'activePeriods'>,
  time: Date,
): boolean {
  if (!isInsidePeriod(alert, time)) return false;
  return (
    alert.activePeriods.length === 0 ||
    alert.activePeriods.some((period) => isInsidePeriod(period, time))
  );
}
