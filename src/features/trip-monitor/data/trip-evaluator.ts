import { LIVE_REFRESH_INTERVAL_MS } from '@/core/api/query-client';
import type { AppCore } from '@/core/app-core';
import type { LocationFix } from '@/core/device/location-service';
import {
  announceAlarmEvent,
  scheduleFallbackNotification,
} from '@/features/alarms/data/alarm-output';
import type { AlarmService } from '@/features/alarms/data/alarm-service';
import { listActiveAlarms } from '@/features/alarms/domain/alarm';
import { applyTripsToAlarm } from '@/features/alarms/domain/alarm-triggers';
import type { GuidanceService } from '@/features/guidance/data/guidance-service';
import { applyServiceData } from '@/features/guidance/domain/disruptions';
import { evaluateGuidance } from '@/features/guidance/domain/evaluate-guidance';
import { isGuidanceExpired } from '@/features/guidance/domain/trip-estimate';

import { evaluateAlarms } from '../domain/evaluate-alarms';
import { fetchServiceData } from './fetch-service-data';

export interface TripDependencies {
  readonly core: AppCore;
  readonly alarmService: AlarmService;
  readonly guidanceService: GuidanceService;
}

/**
 * Reads and replaces both stores before its first `await`, so concurrent calls cannot fire an
 * alarm twice. An alarm is announced only after it is stored as fired.
 */
async function evaluateTrip(
  dependencies: TripDependencies,
  fix: LocationFix | null,
): Promise<void> {
  const { core, alarmService, guidanceService } = dependencies;
  const observation = {
    fix,
    now: core.serverClock.getNow(),
    deviceNowMs: fix?.timestampMs ?? Date.now(),
  };
  const { guidance } = guidanceService.store.getState();
  if (guidance && isGuidanceExpired(guidance, observation.now))
    return guidanceService.endGuidance();

  const update = guidance && evaluateGuidance(guidance, observation);
  const previousAlarms = alarmService.store.getState().alarms;
  const { alarms, events } = evaluateAlarms(previousAlarms, update?.state ?? null, observation);

  await Promise.all([
    alarms !== previousAlarms && alarmService.store.saveState({ alarms }),
    update && guidanceService.applyUpdate(update),
  ]);
  await Promise.all(events.map((event) => announceAlarmEvent(core, event, fix)));
}

async function pollServiceData(dependencies: TripDependencies): Promise<void> {
  const { core, alarmService, guidanceService } = dependencies;
  const data = await fetchServiceData(
    core.transitApi,
    guidanceService.store.getState().guidance,
    alarmService.store.getState().alarms,
  );

  // Both stores may have changed during the requests.
  const { guidance } = guidanceService.store.getState();
  const alarms = alarmService.store
    .getState()
    .alarms.map((alarm) => applyTripsToAlarm(alarm, data.trips));
  const vehicleAlarms = listActiveAlarms(alarms).filter(({ arrival }) => arrival !== null);
  await Promise.all([
    guidance &&
      guidanceService.applyUpdate(applyServiceData(guidance, data, core.serverClock.getNow())),
    vehicleAlarms.length > 0 && alarmService.store.saveState({ alarms }),
    ...vehicleAlarms.map((alarm) => scheduleFallbackNotification(core, alarm)),
  ]);
}

function isSameFix(first: LocationFix, second: LocationFix | undefined): boolean {
  return (
    first.timestampMs === second?.timestampMs &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    first.accuracyM === second.accuracyM
  );
}

/** Returns the function that applies a batch of fixes, which is empty when only time has passed. */
export function createTripEvaluator(
  dependencies: TripDependencies,
): (fixes: readonly LocationFix[]) => Promise<void> {
  let lastFix: LocationFix | undefined;
  let lastPollMs = -Infinity;

  return async (fixes) => {
    // While the app is open, its watcher and the background task report the same measurement.
    const newFixes = fixes.filter((fix) => !isSameFix(fix, lastFix));
    lastFix = fixes.at(-1) ?? lastFix;
    // A fix's timestamp can be GPS time, which differs from an incorrectly set device clock.
    const clockOffsetMs = Date.now() - (lastFix?.timestampMs ?? 0);

    for (const fix of newFixes) {
      await evaluateTrip(dependencies, { ...fix, timestampMs: fix.timestampMs + clockOffsetMs });
    }
    if (newFixes.length === 0) await evaluateTrip(dependencies, null);

    // Timers stop in the background on Android, so a timestamp throttles the poll.
    if (Math.abs(Date.now() - lastPollMs) < LIVE_REFRESH_INTERVAL_MS) return;
    lastPollMs = Date.now();
    await pollServiceData(dependencies);
    await evaluateTrip(dependencies, null);
  };
}
