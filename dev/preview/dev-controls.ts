import type { AppRuntime } from '@/app-runtime';

import type { DevControls } from './dev-controls-type';
import { type PreviewDevices, setLocationToCityCenter } from './preview-devices';
import { createItineraryReplay } from './replay-itinerary';

export function createDevControls(devices: PreviewDevices, runtime: AppRuntime): DevControls {
  const { voice, locationService, notificationService, networkMonitor, camera } = devices;
  const cancelInitialLocation = setLocationToCityCenter(devices, runtime.core);
  return {
    setLocation: (location) => {
      cancelInitialLocation();
      locationService.setLocation(location);
    },
    setNetworkMode: (mode) => networkMonitor.setMode(mode),
    setPermission: (name, status) => {
      if (name === 'camera') camera.permission = status;
      else if (name === 'notifications') notificationService.setPermission(status);
      else if (name !== 'microphone') locationService.setPermission(name, status);
      void runtime.core.locationStore.getState().refreshPermission();
      void runtime.trips.alarmService.permissions.refreshStatuses();
    },
    getSpokenUtterances: () => voice.getSpokenTexts(),
    replayItinerary: createItineraryReplay(locationService, runtime.trips.guidanceService.store),
  };
}
