import { type Alert, isAlertActive } from '@ochava/contract';
import { useShallow } from 'zustand/react/shallow';

import { getAlertsQuery } from './city-queries';
import { useApiQuery } from './use-api-query';
import { useNow } from './use-now';

/** The alerts that apply now, also from the cache: the same array until one changes, starts or ends. */
export function useActiveAlerts(): readonly Alert[] {
  const now = useNow();
  const selectActiveAlerts = useShallow((alerts: readonly Alert[]) =>
    alerts.filter((alert) => isAlertActive(alert, now)),
  );
  return selectActiveAlerts(useApiQuery(getAlertsQuery).data ?? []);
}
