import { getItem } from '../common/get-item.ts';
import type { Timetable } from './timetable.ts';
import type { TripDeviation, TripUpdate } from './timetable-realtime.ts';

/**
 * Adds the expected arrival and departure times to `deviation`. Arrivals and the trip planner both
 * read these times, which never decrease along the trip.
 *
 * A stop without a prediction keeps its scheduled time, unless that precedes the time at an earlier
 * stop or follows the time at a later one. A passed stop has a time before the observation.
 */
export function createTripUpdate(timetable: Timetable, deviation: TripDeviation): TripUpdate {
  const { tripIndex, dayNumber, arrivalDelays, departureDelays, passedStopCount } = deviation;
  const dayStartMs = timetable.getServiceDay(dayNumber).startMs;
  const latestPassedTime = Math.floor((deviation.observedAtMs - dayStartMs) / 1000) - 1;

  // The array alternates between the arrival and the departure at each stop.
  const times: number[] = [];
  function addTime(scheduledTime: number, delay: number | null, position: number): void {
    const time =
      delay === null ? Math.max(scheduledTime, times.at(-1) ?? 0) : scheduledTime + delay;
    times.push(position < passedStopCount ? Math.min(time, latestPassedTime) : time);
  }
  arrivalDelays.forEach((arrivalDelay, position) => {
    const departureDelay = departureDelays[position] ?? null;
    addTime(timetable.getArrivalTime(tripIndex, position), arrivalDelay, position);
    addTime(timetable.getDepartureTime(tripIndex, position), departureDelay, position);
  });

  // A vehicle that is predicted early at one stop reaches the preceding stops no later than that.
  for (let index = times.length - 2; index >= 0; index--) {
    times[index] = Math.min(getItem(times, index), getItem(times, index + 1));
  }
  return {
    ...deviation,
    arrivalTimes: new Int32Array(times.filter((_, index) => index % 2 === 0)),
    departureTimes: new Int32Array(times.filter((_, index) => index % 2 === 1)),
  };
}
