import { resolveStopReference, type TripResponse } from '@ochava/contract';

import type { AppCore } from '@/core/app-core';
import { announceAlarmEvent } from '@/features/alarms/data/alarm-output';
import {
  type Alarm,
  endAlarm,
  getAlarmPoint,
  listActiveAlarms,
} from '@/features/alarms/domain/alarm';
import { getLoadedNetwork, reloadNetwork } from '@/features/guidance/data/network-data';
import type { NetworkData } from '@/features/guidance/domain/stop-details';
import {
  followTimetable,
  isVisitMismatched,
  listRideVisits,
} from '@/features/guidance/domain/timetable-change';

import type { TripDependencies } from './trip-dependencies';

/** A mismatch can persist, as with a temporary stop that has ended, so reloads are throttled. */
const RELOAD_INTERVAL_MS = 600_000;

function isAlarmMismatched({ arrival }: Alarm, trips: readonly TripResponse[]): boolean {
  const trip = trips.find(({ tripId }) => tripId === arrival?.tripId);
  return arrival !== null && trip !== undefined && isVisitMismatched(arrival, trip);
}

/** Returns the alarm with today's ids, or null for a vehicle alarm whose arrival is gone. */
async function resolveAlarm(
  core: AppCore,
  alarm: Alarm,
  network: NetworkData,
): Promise<Alarm | null> {
  const { arrival, targetId, targetName: name } = alarm;
  const reference = { id: arrival?.stopId ?? targetId, name, ...getAlarmPoint(alarm) };
  const stop = resolveStopReference(reference, network.stops);
  // A stop alarm rings at its position, whether or not the stop is still there.
  if (!arrival) return stop && alarm.type === 'stop' ? { ...alarm, targetId: stop.id } : alarm;
  if (!stop) return null;

  const response = await core.transitApi.getArrivals(stop.id).unwrapOr(null);
  if (!response) return alarm;
  const match = response.arrivals.find(
    ({ line, headsign, scheduledTime }) =>
      line.shortName === arrival.line.shortName &&
      headsign === arrival.headsign &&
      scheduledTime === arrival.scheduledTime,
  );
  return match ? { ...alarm, targetId: match.tripId, arrival: match } : null;
}

async function followAlarm(
  { core, alarmService: { store } }: TripDependencies,
  alarm: Alarm,
  network: NetworkData,
): Promise<void> {
  const resolvedAlarm = await resolveAlarm(core, alarm, network);
  const { alarms } = store.getState();
  if (!listActiveAlarms(alarms).some(({ id }) => id === alarm.id)) return;
  if (resolvedAlarm) {
    await store.saveState({
      alarms: alarms.map((old) => (old.id === alarm.id ? resolvedAlarm : old)),
    });
    return;
  }
  const now = core.serverClock.getNow();
  await store.saveState({ alarms: endAlarm(alarms, alarm.id, { status: 'cancelled', now }) });
  await announceAlarmEvent(core, { kind: 'timetableChanged', alarm }, null);
}

/**
 * Returns the function that makes the running trip and the alarms follow a new timetable, which
 * shows as a polled trip that contradicts them or as a changed stop list. That function resolves
 * to false while the contradiction is unexplained, in which case the poll's ids mean nothing.
 */
export function createTimetableFollower(
  dependencies: TripDependencies,
): (trips: readonly TripResponse[]) => Promise<boolean> {
  const { core, alarmService, guidanceService } = dependencies;
  let lastReloadMs = -Infinity;
  let followedNetwork: NetworkData | null = null;

  return async (trips) => {
    const rides = guidanceService.store
      .getState()
      .guidance?.legs.filter((leg) => leg.mode === 'bus');
    const alarms = listActiveAlarms(alarmService.store.getState().alarms);
    const hasMismatch =
      alarms.some((alarm) => isAlarmMismatched(alarm, trips)) ||
      rides?.some((ride) =>
        trips.some(
          (trip) =>
            trip.tripId === ride.tripId &&
            listRideVisits(ride).some((visit) => isVisitMismatched(visit, trip)),
        ),
      );
    const shouldReload = hasMismatch && Date.now() - lastReloadMs >= RELOAD_INTERVAL_MS;
    if (shouldReload) {
      if (!(await reloadNetwork(core))) return false;
      lastReloadMs = Date.now();
    }

    const network = getLoadedNetwork(core);
    const isNewNetwork = followedNetwork !== null && network?.stops !== followedNetwork.stops;
    followedNetwork = network;
    if (!network || !(shouldReload || isNewNetwork)) return true;

    const { guidance } = guidanceService.store.getState();
    await Promise.all([
      guidance && guidanceService.applyUpdate(followTimetable(guidance, network, trips)),
      ...alarms
        .filter((alarm) => !alarm.arrival || isAlarmMismatched(alarm, trips))
        .map((alarm) => followAlarm(dependencies, alarm, network)),
    ]);
    return true;
  };
}
