import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../device/network-monitor';

/** Reports network and foreground changes to react-query, so that stale queries refresh. */
export function useConnectivityEvents(networkMonitor: NetworkMonitor): void {
  useEffect(
    () => networkMonitor.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );

  useEffect(() => {
    // iOS can start the app in the background, and Android can mount it again in the same process.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
