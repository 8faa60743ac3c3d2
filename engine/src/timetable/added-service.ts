import { getItem } from '../common/get-item.ts';
import type { AddedTrip } from './added-trips.ts';
import { Timetable } from './timetable.ts';
import type { Service } from './timetable-calendar.ts';
import { compileTimetable } from './timetable-compiler.ts';
import { isFresh, RealtimeSnapshot, type VehicleObservation } from './timetable-realtime.ts';
import { resolveTripReport } from './trip-report.ts';
import { listUnknownLines } from './unknown-lines.ts';

/**
 * The added trips of a snapshot as a second, small timetable, so that arrivals and the planner treat
 * them like scheduled trips. It shares the city's stop and line indexes, and no other index.
 */
export interface AddedService {
  readonly timetable: Timetable;
  readonly realtime: RealtimeSnapshot;
  /** The trips at their indexes in `timetable`. */
  readonly trips: readonly AddedTrip[];
}

interface LiveTimetable {
  readonly timetable: Timetable;
  readonly realtime: RealtimeSnapshot;
  readonly nowMs: number;
}

const servicesBySnapshot = new WeakMap<RealtimeSnapshot, AddedService>();

function createOneDayService({ dayNumber }: AddedTrip): Service {
  return {
    weekdays: [],
    firstDayNumber: dayNumber,
    lastDayNumber: dayNumber,
    addedDayNumbers: new Set([dayNumber]),
    removedDayNumbers: new Set(),
  };
}

function listTripVehicles(
  realtime: RealtimeSnapshot,
  trip: AddedTrip,
  tripIndex: number,
): VehicleObservation[] {
  const { tripId, dayNumber, replacedTripIndex, report } = trip;
  return realtime.vehicleReports
    .filter(
      (vehicle) =>
        vehicle.tripId === tripId ||
        (replacedTripIndex !== null &&
          vehicle.vehicleId !== null &&
          vehicle.vehicleId === report.vehicleId),
    )
    .map((vehicle) => ({ ...vehicle, tripIndex, dayNumber }));
}

function compileAddedService({ timetable: city, realtime }: LiveTimetable): AddedService {
  const trips = realtime.addedTrips;
  const { timeZone, stops, stations } = city.data;
  const lines = [...city.lines, ...listUnknownLines(city)];
  // Each variant has one trip, so the compiler keeps the order of `trips`.
  const variants = trips.map(({ tripId, path, times }, serviceIndex) => ({
    ...path,
    trips: [{ id: tripId, serviceIndex, ...times }],
  }));
  const services = trips.map(createOneDayService);
  const timetable = new Timetable(
    compileTimetable({ timeZone, stops, stations, lines, services, variants }),
  );
  const updates = trips.map(({ dayNumber, report }, tripIndex) =>
    resolveTripReport(
      timetable,
      { tripIndex, serviceDay: timetable.getServiceDay(dayNumber) },
      report,
    ),
  );
  const vehicles = trips.flatMap((trip, tripIndex) => listTripVehicles(realtime, trip, tripIndex));
  return { timetable, trips, realtime: new RealtimeSnapshot(updates, vehicles) };
}

/** Returns undefined if the snapshot has no added trips, or if their feed message is stale. */
export function findAddedService(source: LiveTimetable): AddedService | undefined {
  const { realtime, nowMs } = source;
  if (realtime.addedTrips.length === 0 || !isFresh(getItem(realtime.addedTrips, 0), nowMs))
    return undefined;

  const service = servicesBySnapshot.get(realtime) ?? compileAddedService(source);
  servicesBySnapshot.set(realtime, service);
  return service;
}
