import type { AppCore } from '@/core/app-core';
import { type AlarmService, createAlarmService } from '@/features/alarms/data/alarm-service';
import {
  createGuidanceService,
  type GuidanceService,
} from '@/features/guidance/data/guidance-service';
import {
  createReminderService,
  type ReminderService,
} from '@/features/reminders/data/reminder-service';

import { createTripMonitor, type TripMonitor } from './trip-monitor';

/**
 * The alarm, guidance and reminder services and their monitor, shared by the screens and the background task.
 */
export interface TripRuntime {
  readonly alarmService: AlarmService;
  readonly guidanceService: GuidanceService;
  readonly reminderService: ReminderService;
  readonly tripMonitor: TripMonitor;
  readonly hydration: Promise<unknown>;
}

export function createTripRuntime(core: AppCore): TripRuntime {
  const alarmService = createAlarmService(core);
  const guidanceService = createGuidanceService({ core, alarmService });
  const reminderService = createReminderService(
    core,
    alarmService.permissions.requestNotificationPermissions,
  );
  const stores = [
    core.serverClock,
    core.settingsStore,
    alarmService.store,
    guidanceService.store,
    reminderService.store,
  ];
  const hydration = Promise.all(stores.map((store) => store.hydration));
  const tripMonitor = createTripMonitor({
    core,
    alarmService,
    guidanceService,
    reminderService,
    hydration,
  });
  return { alarmService, guidanceService, reminderService, tripMonitor, hydration };
}
