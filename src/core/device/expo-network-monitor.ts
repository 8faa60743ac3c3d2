import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    watchConnection: (listener) => {
      // An unknown state counts as online, because a failed request still reports its own error.
      const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
      const readState = (): void => void getNetworkStateAsync().then(reportState, console.warn);
      readState();
      const subscriptions = [
        addNetworkStateListener(reportState),
        // A suspended app receives no network events.
        AppState.addEventListener('change', (state) => state === 'active' && readState()),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    isOnWifi: () =>
      getNetworkStateAsync().then(
        ({ type }) => type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
        () => false,
      ),
  };
}
