import { type AlarmService, createAlarmService } from '@/features/alarms/data/alarm-service';
import type { SpeechDependencies } from '@/features/settings/data/speak-text';

import { createGuidanceService, type GuidanceService } from './guidance-service';
import { createTripMonitor, type TripMonitor } from './trip-monitor';

/** Alarms and guidance without React, for both the screens and the background task. */
export interface TripRuntime {
  readonly alarmService: AlarmService;
  readonly guidanceService: GuidanceService;
  readonly tripMonitor: TripMonitor;
  readonly hydration: Promise<unknown>;
}

export function createTripRuntime(dependencies: SpeechDependencies): TripRuntime {
  const alarmService = createAlarmService(dependencies);
  const guidanceService = createGuidanceService({ ...dependencies, alarmService });
  const stores = [
    dependencies.core.serverClock,
    dependencies.settingsStore,
    alarmService.store,
    guidanceService.store,
  ];
  const hydration = Promise.all(stores.map((store) => store.hydration));
  const tripMonitor = createTripMonitor({
    ...dependencies,
    alarmService,
    guidanceService,
    hydration,
  });
  return { alarmService, guidanceService, tripMonitor, hydration };
}
