import { QueryObserver } from '@tanstack/react-query';

import { getCityQuery } from '@/core/api/city-queries';
import type { AppCore } from '@/core/app-core';
import type { PermissionStatus } from '@/core/device/permission-status';

import { FakeHapticsService } from '../fakes/fake-haptics-service';
import { FakeLocationService } from '../fakes/fake-location-service';
import { FakeNetwork } from '../fakes/fake-network';
import { FakeNotificationService } from '../fakes/fake-notification-service';
import { FakeScreenReader } from '../fakes/fake-screen-reader';
import { FakeVoice } from '../fakes/fake-voice';

const LOCATION_FIX_INTERVAL_MS = 5000;

/** The stand-ins for a phone's hardware. */
export interface PreviewDevices {
  readonly voice: FakeVoice;
  readonly locationService: FakeLocationService;
  readonly notificationService: FakeNotificationService;
  readonly hapticsService: FakeHapticsService;
  readonly networkMonitor: FakeNetwork;
  readonly screenReader: FakeScreenReader;
  readonly camera: { permission: PermissionStatus };
}

export function createPreviewDevices(): PreviewDevices {
  const locationService = new FakeLocationService();
  setInterval(() => locationService.emitFix(), LOCATION_FIX_INTERVAL_MS);
  return {
    voice: new FakeVoice(),
    locationService,
    notificationService: new FakeNotificationService(),
    hapticsService: new FakeHapticsService(),
    networkMonitor: new FakeNetwork(),
    screenReader: new FakeScreenReader(),
    camera: { permission: 'granted' },
  };
}

/**
 * Sets the location once, as soon as the app has the city from its cache or the server.
 *
 * @returns A function that cancels it.
 */
export function setLocationToCityCenter(
  { locationService }: PreviewDevices,
  { queryClient, transitApi }: AppCore,
): () => void {
  const unsubscribeFromCity = new QueryObserver(queryClient, getCityQuery(transitApi)).subscribe(
    ({ data: city }) => {
      if (!city) return;
      locationService.setLocation(city.center);
      unsubscribeFromCity();
    },
  );
  return unsubscribeFromCity;
}
