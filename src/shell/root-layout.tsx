import type { ReactNode } from 'react';

import { useConnectivityEvents } from '@/core/api/connectivity';
import { useAppCore } from '@/core/app-core';
import { ConfirmationHost } from '@/core/components/confirmation-host';
import { ToastHost } from '@/core/components/toast-host';
import { useLocationUpdates } from '@/core/device/use-current-location';
import { useSystemLanguage } from '@/core/i18n/use-system-language';
import { TaxiMonitor } from '@/features/taxi/presentation/taxi-monitor';

import { CityGate } from './city-gate';
import { NotificationLinks } from './notification-links';
import { PinnedPlacesProvider } from './pinned-places-provider';
import { ScreenStack } from './screen-stack';
import { SystemChrome } from './system-chrome';
import { useDataRefresh } from './use-data-refresh';

export function RootLayout(): ReactNode {
  const { DisplayMetricsProvider, networkMonitor } = useAppCore();
  useConnectivityEvents(networkMonitor);
  useLocationUpdates();
  useSystemLanguage();
  useDataRefresh();

  return (
    <DisplayMetricsProvider>
      <SystemChrome />
      <CityGate>
        <PinnedPlacesProvider>
          <ScreenStack />
        </PinnedPlacesProvider>
        <NotificationLinks />
        <TaxiMonitor />
        <ToastHost />
        <ConfirmationHost />
      </CityGate>
    </DisplayMetricsProvider>
  );
}
