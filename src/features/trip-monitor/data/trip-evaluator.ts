import { LIVE_REFRESH_INTERVAL_MS } from '@/core/api/query-client';
import type { LocationFix } from '@/core/device/location-service';
import {
  announceAlarmEvent,
  scheduleFallbackNotification,
} from '@/features/alarms/data/alarm-output';
import { listActiveAlarms } from '@/features/alarms/domain/alarm';
import { applyTripsToAlarm } from '@/features/alarms/domain/alarm-triggers';
import { getLoadedNetwork, loadCityData } from '@/features/guidance/data/network-data';
import { applyServiceData } from '@/features/guidance/domain/disruptions';
import { evaluateGuidance } from '@/features/guidance/domain/evaluate-guidance';
import { addStopDetails } from '@/features/guidance/domain/stop-details';
import { isGuidanceExpired } from '@/features/guidance/domain/trip-estimate';

import { evaluateAlarms } from '../domain/evaluate-alarms';
import { fetchServiceData } from './fetch-service-data';
import { createTimetableFollower } from './timetable-follower';
import type { TripDependencies } from './trip-dependencies';

/**
 * Reads and replaces both stores before its first `await`, so concurrent calls cannot fire an
 * alarm twice. An alarm is announced only after it is stored as fired.
 */
async function evaluateTrip(
  dependencies: TripDependencies,
  fix: LocationFix | null,
  deviceNowMs = Date.now(),
): Promise<void> {
  const { core, alarmService, guidanceService } = dependencies;
  const observation = {
    fix,
    now: core.serverClock.getNow(),
    deviceNowMs,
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

async function pollServiceData(
  dependencies: TripDependencies,
  followTimetable: ReturnType<typeof createTimetableFollower>,
): Promise<void> {
  const { core, alarmService, guidanceService } = dependencies;
  const [data] = await Promise.all([
    fetchServiceData(
      core,
      guidanceService.store.getState().guidance,
      alarmService.store.getState().alarms,
    ),
    loadCityData(core),
  ]);
  if (!(await followTimetable(data.trips))) return;

  // Both stores may have changed during the requests.
  const state = guidanceService.store.getState().guidance;
  const network = getLoadedNetwork(core);
  const allTrips = [...data.trips, ...data.localTrips];
  const guidance =
    state && network ? { ...state, legs: addStopDetails(state.legs, network, allTrips) } : state;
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
  let lastPoll = { timeMs: -Infinity, itineraryId: '' };
  const followTimetable = createTimetableFollower(dependencies);

  return async (fixes) => {
    // While the app is open, its watcher and the background task report the same measurement.
    const newFixes = fixes.filter((fix) => !isSameFix(fix, lastFix));
    lastFix = fixes.at(-1) ?? lastFix;
    // A fix's timestamp can be GPS time, which differs from an incorrectly set device clock.
    const clockOffsetMs = Date.now() - (lastFix?.timestampMs ?? 0);

    for (const fix of newFixes) {
      await evaluateTrip(dependencies, fix, fix.timestampMs + clockOffsetMs);
    }
    if (newFixes.length === 0) await evaluateTrip(dependencies, null);

    // Timers stop in the background on Android, so a timestamp throttles the poll.
    const { store, replanIfNeeded } = dependencies.guidanceService;
    const itineraryId = store.getState().guidance?.itineraryId ?? '';
    const isPollDue = Math.abs(Date.now() - lastPoll.timeMs) >= LIVE_REFRESH_INTERVAL_MS;
    if (isPollDue || itineraryId !== lastPoll.itineraryId) {
      lastPoll = { timeMs: Date.now(), itineraryId };
      await pollServiceData(dependencies, followTimetable);
      await evaluateTrip(dependencies, null);
    }
    await replanIfNeeded();
  };
}
