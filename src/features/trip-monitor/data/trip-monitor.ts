import { focusManager } from '@tanstack/react-query';

import type { LocationFix } from '@/core/device/location-service';
import { listActiveAlarms } from '@/features/alarms/domain/alarm';
import { hasArrived } from '@/features/guidance/domain/guidance-state';
import type { ReminderService } from '@/features/reminders/data/reminder-service';

import { createTrackingSwitch } from './background-tracking';
import type { TripDependencies } from './trip-dependencies';
import { createTripEvaluator } from './trip-evaluator';

const EVALUATION_INTERVAL_MS = 5000;

/** Runs guidance and alarms, and keeps location updates on only while one of them is active. */
export interface TripMonitor {
  /** The handler of the background task. It depends only on the persisted stores. */
  readonly handleBackgroundFixes: (fixes: readonly LocationFix[]) => Promise<void>;
  /** Starts monitoring for the mounted app, and returns the function that stops it. */
  readonly startForegroundMonitoring: () => () => void;
}

/** Returns a function that keeps a subscription open while its argument is true. */
function createSubscriptionSwitch(
  openSubscription: () => () => void,
): (isEnabled: boolean) => void {
  let closeSubscription: (() => void) | null = null;
  return (isEnabled) => {
    if (isEnabled) {
      closeSubscription ??= openSubscription();
    } else {
      closeSubscription?.();
      closeSubscription = null;
    }
  };
}

export function createTripMonitor(
  dependencies: TripDependencies & {
    readonly reminderService: ReminderService;
    readonly hydration: Promise<unknown>;
  },
): TripMonitor {
  const { core, hydration, alarmService, guidanceService, reminderService } = dependencies;
  const { permissions } = alarmService;
  const evaluateFixes = createTripEvaluator(dependencies);
  const setBackgroundTracking = createTrackingSwitch(core);

  async function handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    await hydration;
    await evaluateFixes(fixes);
  }

  const setLocationWatch = createSubscriptionSwitch(() =>
    core.locationService.watchLocation((fix) => void handleFixes([fix])),
  );
  const setEvaluationTimer = createSubscriptionSwitch(() => {
    const intervalId = setInterval(() => {
      void handleFixes([]);
      // The system reports no event when its location switch is turned on in the quick settings.
      if (permissions.store.getState().statuses?.locationSwitch !== 'granted')
        void permissions.refreshStatuses();
    }, EVALUATION_INTERVAL_MS);
    return () => clearInterval(intervalId);
  });

  function isMonitoringNeeded(): boolean {
    const { guidance } = guidanceService.store.getState();
    const isGuiding = guidance !== null && !hasArrived(guidance);
    return isGuiding || listActiveAlarms(alarmService.store.getState().alarms).length > 0;
  }

  function synchronizeMonitoring(): void {
    const { statuses } = permissions.store.getState();
    if (!statuses) return;
    const isNeeded = isMonitoringNeeded();
    setEvaluationTimer(isNeeded);
    setLocationWatch(isNeeded && statuses.location === 'granted');
    void setBackgroundTracking(isNeeded && statuses.backgroundLocation === 'granted');
  }

  async function handleBackgroundFixes(fixes: readonly LocationFix[]): Promise<void> {
    await handleFixes(fixes);
    await reminderService.updateReminders();
    // Android destroys a headless runtime 2 s after its task resolves, which would cut speech off.
    await core.voice.waitUntilIdle();
    if (!isMonitoringNeeded()) await setBackgroundTracking(false);
  }

  function startForegroundMonitoring(): () => void {
    const reminderIntervalId = setInterval(
      () => void reminderService.updateReminders(),
      EVALUATION_INTERVAL_MS,
    );
    const unsubscribeFunctions = [
      alarmService.store.subscribe(synchronizeMonitoring),
      guidanceService.store.subscribe(synchronizeMonitoring),
      permissions.store.subscribe(synchronizeMonitoring),
      // The rider may return from the system settings with other permissions.
      focusManager.subscribe(() => void permissions.refreshStatuses()),
    ];
    void permissions.refreshStatuses();

    // Background tracking continues: Android unmounts the app when the rider swipes it away.
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearInterval(reminderIntervalId);
      setEvaluationTimer(false);
      setLocationWatch(false);
    };
  }

  return { handleBackgroundFixes, startForegroundMonitoring };
}
