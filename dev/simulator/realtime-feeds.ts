import { calculateBearingDegrees, createPolyline, getPointAlong } from '@ochava/contract';
import { parseRunId } from '@ochava/engine/timetable/gtfs-values.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { MILLISECONDS_PER_DAY } from '@ochava/engine/timetable/timetable-calendar.ts';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';

import { type SimulatedTrip, simulateTrips } from './simulated-trips.ts';

const { Alert, FeedMessage, TripDescriptor } = bindings.transit_realtime;

const FIRST_VEHICLE_NUMBER = 1000;
const BEARING_SAMPLE_DISTANCE_M = 5;

export function encodeTripUpdates(timetable: Timetable, nowMs: number): Uint8Array {
  const entities = simulateTrips(timetable, nowMs).map((trip) => ({
    id: getEntityId(trip),
    tripUpdate: {
      trip: createTripDescriptor(timetable, trip),
      timestamp: getUnixTime(nowMs),
      ...(!trip.isCancelled && {
        vehicle: createVehicleDescriptor(trip),
        stopTimeUpdate: [createStopTimeUpdate(timetable, trip)],
      }),
    },
  }));
  return encodeFeed(entities, nowMs);
}

export function encodeVehiclePositions(timetable: Timetable, nowMs: number): Uint8Array {
  const entities = simulateTrips(timetable, nowMs)
    .filter(({ isCancelled, departedPosition }) => !isCancelled && departedPosition >= 0)
    .map((trip) => ({
      id: getEntityId(trip),
      vehicle: {
        trip: createTripDescriptor(timetable, trip),
        vehicle: createVehicleDescriptor(trip),
        position: locateVehicle(timetable, trip),
        timestamp: getUnixTime(nowMs),
      },
    }));
  return encodeFeed(entities, nowMs);
}

/**
 * Encodes a notice about the last line, and a stop closure that starts three days after `nowMs`.
 * Neither changes a current arrival.
 */
export function encodeAlerts(timetable: Timetable, nowMs: number): Uint8Array {
  const stop = timetable.getStop(Math.floor(timetable.stops.length / 2));
  const { startMs } = timetable.getServiceDay(Math.floor(nowMs / MILLISECONDS_PER_DAY) + 3);
  const alert = {
    cause: Alert.Cause.MAINTENANCE,
    effect: Alert.Effect.NO_SERVICE,
    informedEntity: [{ stopId: stop.id }],
    activePeriod: [
      { start: getUnixTime(addHours(startMs, 9)), end: getUnixTime(addHours(startMs, 15)) },
    ],
    headerText: toTranslatedString({
      en: `Stop ${stop.code} closes for a new shelter`,
      es: `La parada ${stop.code} cierra por cambio de refugio`,
    }),
    descriptionText: toTranslatedString({
      en: `Buses will not stop at ${stop.name} while its shelter is replaced.`,
      es: `Los autobuses no pararán en ${stop.name} mientras se cambia el refugio.`,
    }),
  };
  const line = timetable.getLine(timetable.lines.length - 1).summary;
  const notice = {
    effect: Alert.Effect.MODIFIED_SERVICE,
    informedEntity: [{ routeId: line.id }],
    url: toTranslatedString({ en: 'https://transit.example/notices/boarding' }),
    headerText: toTranslatedString({
      en: `Board line ${line.shortName} through the front door`,
      es: `Sube a la línea ${line.shortName} por la puerta delantera`,
    }),
    descriptionText: toTranslatedString({
      en: 'The card readers at the other doors are being replaced. Times do not change.',
      es: 'Se están cambiando los lectores de tarjetas de las otras puertas. Los horarios no cambian.',
    }),
  };
  return encodeFeed(
    [
      { id: 'shelter-replacement', alert },
      { id: 'front-door-boarding', alert: notice },
    ],
    nowMs,
  );
}

function encodeFeed(entities: Realtime.IFeedEntity[], nowMs: number): Uint8Array {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: getUnixTime(nowMs) };
  return FeedMessage.encode({ header, entity: entities }).finish();
}

function toTranslatedString(textByLanguage: Record<string, string>): Realtime.ITranslatedString {
  return {
    translation: Object.entries(textByLanguage).map(([language, text]) => ({ language, text })),
  };
}

function getEntityId({ serviceDay, tripIndex }: SimulatedTrip): string {
  return `${serviceDay.date}/${tripIndex}`;
}

function createTripDescriptor(timetable: Timetable, trip: SimulatedTrip): Realtime.ITripDescriptor {
  const { CANCELED, SCHEDULED } = TripDescriptor.ScheduleRelationship;
  const tripId = timetable.getTripId(trip.tripIndex);
  return {
    ...(parseRunId(tripId) ?? { tripId }),
    startDate: trip.serviceDay.date.replaceAll('-', ''),
    scheduleRelationship: trip.isCancelled ? CANCELED : SCHEDULED,
  };
}

function createVehicleDescriptor({ tripIndex }: SimulatedTrip): Realtime.IVehicleDescriptor {
  return { id: String(FIRST_VEHICLE_NUMBER + tripIndex) };
}

/**
 * Returns the delay at the last stop that the vehicle left. Consumers apply it to all later stops.
 */
function createStopTimeUpdate(
  timetable: Timetable,
  trip: SimulatedTrip,
): Realtime.TripUpdate.IStopTimeUpdate {
  const position = Math.max(0, trip.departedPosition);
  return {
    stopSequence: timetable.getStopSequence(trip.patternIndex, position),
    stopId: timetable.getStop(timetable.getPatternStop(trip.patternIndex, position)).id,
    arrival: { delay: trip.delaySeconds },
    departure: { delay: trip.delaySeconds },
  };
}

/** The vehicle moves along the shape at a constant speed between two stops. */
function locateVehicle(timetable: Timetable, trip: SimulatedTrip): Realtime.IPosition {
  const { tripIndex, patternIndex, departedPosition, progressTime } = trip;
  const departureTime = timetable.getDepartureTime(tripIndex, departedPosition);
  const arrivalTime = timetable.getArrivalTime(tripIndex, departedPosition + 1);
  const fraction =
    progressTime >= arrivalTime
      ? 1
      : (progressTime - departureTime) / (arrivalTime - departureTime);

  const fromM = timetable.getStopDistanceM(patternIndex, departedPosition);
  const toM = timetable.getStopDistanceM(patternIndex, departedPosition + 1);
  const alongM = fromM + fraction * (toM - fromM);
  const shape = createPolyline(timetable.getPatternShape(patternIndex));
  const { lat, lon } = getPointAlong(shape, alongM);
  const bearing = calculateBearingDegrees(
    getPointAlong(shape, alongM - BEARING_SAMPLE_DISTANCE_M),
    getPointAlong(shape, alongM + BEARING_SAMPLE_DISTANCE_M),
  );
  return { latitude: lat, longitude: lon, bearing };
}
