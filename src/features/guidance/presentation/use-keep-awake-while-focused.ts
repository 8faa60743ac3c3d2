import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const WAKE_LOCK_TAG = 'guidance';

/** `useKeepAwake` would also hold the lock while another screen covers this one. */
export function useKeepAwakeWhileFocused(isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      // Both calls reject without an Android activity, when there is no screen to keep on.
      const activation = activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
      return () =>
        void activation.then(() => deactivateKeepAwake(WAKE_LOCK_TAG)).catch(() => undefined);
    }, [isEnabled]),
  );
}
