import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAlarmService } from './alarm-service';

/** Returns whether notifications are allowed; false until the permission has been read. */
export function useCanNotify(): boolean {
  const { store, refreshStatuses } = useAlarmService().permissions;
  useEffect(() => {
    void refreshStatuses();
    // The rider may return from the system settings with another permission.
    return focusManager.subscribe(() => void refreshStatuses());
  }, [refreshStatuses]);
  return useStore(store, ({ statuses }) => statuses?.notifications === 'granted');
}
