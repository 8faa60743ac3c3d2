import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';

/**
 * Returns true while a control must ignore presses, because it appeared or changed its
 * `actionTitle` right after a press. The second press of a double press would otherwise run an
 * action that the rider has not seen. A control without `actionTitle` is never guarded.
 */
export function useDoublePressGuard(actionTitle: string | undefined): boolean {
  const { pressStore } = useAppCore();
  const precedingPressId = useMemo(
    () => (actionTitle === undefined ? null : pressStore.getState().recentPressId),
    [pressStore, actionTitle],
  );
  return useStore(
    pressStore,
    ({ recentPressId }) => recentPressId !== null && recentPressId === precedingPressId,
  );
}
