import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from './network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    watchConnection: (listener) => {
      // An unknown state counts as online: a failed request reports the truth.
      const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
      getNetworkStateAsync().then(reportState, console.warn);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
