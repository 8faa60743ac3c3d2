import {
  findNearest,
  fromWallClock,
  type Line,
  type LineDirection,
  type Stop,
  type StopArrivals,
  type StopTimetable,
  toStopReference,
} from '@ochava/contract';

import type { FakeRecords } from './fake-records';

const FIRST_DEPARTURE_MINUTE = 5 * 60 + 12;
const HEADWAY_MINUTES = 20;
const DEPARTURE_COUNT = 59;
const LAST_SERVICE_DATE = '2099-12-31';

function listBoardingDirections(lines: readonly Line[], stop: Stop): [Line, LineDirection][] {
  return lines.flatMap((line) =>
    line.directions
      .filter(({ stopIds }) => stopIds.slice(0, -1).includes(stop.id))
      .map((direction): [Line, LineDirection] => [line, direction]),
  );
}

/** A stop is drop-off only if it ends a direction and starts none. */
export function getStopArrivals({ arrivals, lines, stops }: FakeRecords, stop: Stop): StopArrivals {
  const canBoard = (candidate: Stop): boolean =>
    listBoardingDirections(lines, candidate).length > 0;
  const isDropOffOnly =
    !canBoard(stop) &&
    lines.some(({ directions }) => directions.some(({ stopIds }) => stopIds.at(-1) === stop.id));
  const boardingStop = isDropOffOnly ? findNearest(stops, stop).find(canBoard) : undefined;
  return {
    stop: toStopReference(stop),
    arrivals: arrivals.filter(({ stopId }) => stopId === stop.id),
    arrivalsAfterClosure: [],
    isDropOffOnly,
    boardingStop: boardingStop ? toStopReference(boardingStop) : null,
  };
}

/** Every line leaves every stop each 20 minutes from 5:12 to 0:32, except on Sundays. */
export function getStopTimetable(
  { city, lines }: FakeRecords,
  stop: Stop,
  serviceDate: string,
): StopTimetable {
  const isPublished = serviceDate <= LAST_SERVICE_DATE;
  const length = isPublished && new Date(serviceDate).getUTCDay() !== 0 ? DEPARTURE_COUNT : 0;
  const departures = Array.from({ length }, (_, index) => {
    const minute = FIRST_DEPARTURE_MINUTE + index * HEADWAY_MINUTES;
    const time = fromWallClock(new Date(Date.parse(serviceDate) + minute * 60_000), city.timeZone);
    return listBoardingDirections(lines, stop).map(([line, { directionId, headsign }]) => ({
      lineId: line.id,
      directionId,
      headsign,
      tripId: `${line.id}-${directionId}-${index}`,
      departureTime: time.toISOString(),
    }));
  }).flat();
  const stopLines = lines.filter(({ id }) => stop.lineIds.includes(id));
  return { stop: toStopReference(stop), serviceDate, isPublished, lines: stopLines, departures };
}
