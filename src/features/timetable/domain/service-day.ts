import {
  type Departure,
  type DirectionId,
  type LineSummary,
  type StopTimetable,
  toWallClock,
} from '@ochava/contract';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInHour,
} from 'date-fns/constants';

/** A longer gap between two departures is a break in service. */
const MAX_HEADWAY_MINUTES = 120;
/** The fraction of a day's hours that must be outside breaks for the day to have a headway. */
const MIN_REGULAR_SERVICE_RATIO = 0.7;

/** The departures of one line toward one destination. */
export interface LineDepartures {
  readonly line: LineSummary;
  readonly directionId: DirectionId;
  readonly headsign: string;
  readonly departures: readonly Departure[];
}

/** The range of minutes between consecutive departures. */
export interface Headway {
  readonly minMinutes: number;
  readonly maxMinutes: number;
  /** True if it describes the coming hour, and false if it describes the whole day. */
  readonly isCurrent: boolean;
}

/** The interval between two consecutive departures, in minutes since the epoch. */
interface Gap {
  readonly start: number;
  readonly end: number;
  readonly length: number;
}

export interface DepartureHour {
  readonly hour: number;
  readonly isAfterMidnight: boolean;
  readonly departures: readonly Departure[];
}

/** Returns the city's date at `instant` as `YYYY-MM-DD`. */
export function getCityDate(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Groups a stop's day by line and destination, the one with the most departures first. */
export function groupDepartures({ departures, lines }: StopTimetable): LineDepartures[] {
  return [...Map.groupBy(departures, ({ lineId, headsign }) => `${lineId} ${headsign}`).values()]
    .flatMap((group) => {
      const [first] = group;
      const line = lines.find(({ id }) => id === first?.lineId);
      return first && line
        ? { line, directionId: first.directionId, headsign: first.headsign, departures: group }
        : [];
    })
    .sort((left, right) => right.departures.length - left.departures.length);
}

/** A departure counts as upcoming until the end of its minute. */
export function findNextDeparture(
  departures: readonly Departure[],
  now: Date,
): Departure | undefined {
  const minuteStartMs = now.getTime() - (now.getTime() % millisecondsInMinute);
  return departures.find(({ departureTime }) => Date.parse(departureTime) >= minuteStartMs);
}

function listGaps(departures: readonly Departure[]): Gap[] {
  const minutes = [
    ...new Set(
      departures.map(({ departureTime }) =>
        Math.floor(Date.parse(departureTime) / millisecondsInMinute),
      ),
    ),
  ];
  return minutes.slice(1).map((end, index) => {
    const start = minutes[index] ?? end;
    return { start, end, length: end - start };
  });
}

function isServiceBreak({ length }: Gap): boolean {
  return length > MAX_HEADWAY_MINUTES;
}

function sumLengths(gaps: readonly Gap[]): number {
  return gaps.reduce((sum, { length }) => sum + length, 0);
}

function calculateCurrentHeadway(upcomingGaps: readonly Gap[], nowMinute: number): Headway | null {
  // A rider must not expect another vehicle after the last one before a break or the end of service.
  const breakIndex = upcomingGaps.findIndex(isServiceBreak);
  const regularGaps = breakIndex === -1 ? upcomingGaps : upcomingGaps.slice(0, breakIndex);
  if (regularGaps.length < 2) return null;

  const lengths = regularGaps
    .filter(({ start }) => start < nowMinute + minutesInHour)
    .map(({ length }) => length);
  return { minMinutes: Math.min(...lengths), maxMinutes: Math.max(...lengths), isCurrent: true };
}

function calculateUsualHeadway(gaps: readonly Gap[]): Headway | null {
  const regularGaps = gaps.filter((gap) => !isServiceBreak(gap));
  const isIntermittent = sumLengths(regularGaps) < sumLengths(gaps) * MIN_REGULAR_SERVICE_RATIO;
  if (regularGaps.length < 2 || isIntermittent) return null;

  const lengths = regularGaps.map(({ length }) => length).sort((left, right) => left - right);
  const trimCount = Math.floor(lengths.length / 4);
  const middle = lengths.slice(trimCount, lengths.length - trimCount);
  return { minMinutes: Math.min(...middle), maxMinutes: Math.max(...middle), isCurrent: false };
}

/**
 * Returns the headways of the coming hour while the line runs, and otherwise the middle half of the
 * day's. Returns null if the period has too few departures or too long a break.
 */
export function calculateHeadway(departures: readonly Departure[], now: Date): Headway | null {
  const gaps = listGaps(departures);
  const nowMinute = now.getTime() / millisecondsInMinute;
  const currentIndex = gaps.findIndex(({ start, end }) => start <= nowMinute && nowMinute < end);
  return currentIndex === -1
    ? calculateUsualHeadway(gaps)
    : calculateCurrentHeadway(gaps.slice(currentIndex), nowMinute);
}

/** Groups departures by clock hour. The hours after midnight follow the evening of `serviceDate`. */
export function groupByHour(
  departures: readonly Departure[],
  serviceDate: string,
  timeZone: string,
): DepartureHour[] {
  const hours = Map.groupBy(departures, ({ departureTime }) =>
    Math.floor(
      (toWallClock(new Date(departureTime), timeZone).getTime() - Date.parse(serviceDate)) /
        millisecondsInHour,
    ),
  );
  return [...hours].map(([hour, group]) => ({
    hour: (hour + 24) % 24,
    isAfterMidnight: hour >= 24,
    departures: group,
  }));
}
