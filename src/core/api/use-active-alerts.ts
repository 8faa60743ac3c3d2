import { type Alert, isAlertActive } from '@ochava/contract';
import { useShallow } from 'zustand/react/shallow';

import { getAlertsQuery } from './city-queries';
import { useApiQuery } from './use-api-query';
import { useNow } from './use-now';

/**
 * Returns the alerts that are active now, including cached ones while offline. The array keeps its
 * identity until an alert changes, starts or ends.
 */
export function useActiveAlerts(): readonly Alert[] {
  const now = useNow();
  const selectActiveAlerts = useShallow((alerts: readonly Alert[]) =>
    alerts.filter((alert) => isAlertActive(alert, now)),
  );
  return selectActiveAlerts(useApiQuery(getAlertsQuery).data ?? []);
}
