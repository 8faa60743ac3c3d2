import {
  type Departure,
  type DirectionId,
  type LineSummary,
  type StopTimetable,
  toWallClock,
} from '@ochava/contract';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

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

/**
 * Returns the headways of the coming hour while the line runs, and otherwise the middle half of the
 * day's. Returns null for fewer than 3 distinct times, which have no regular headway.
 */
export function calculateHeadway(departures: readonly Departure[], now: Date): Headway | null {
  const minutes = [
    ...new Set(
      departures.map(({ departureTime }) =>
        Math.floor(Date.parse(departureTime) / millisecondsInMinute),
      ),
    ),
  ];
  const gaps = minutes.slice(1).map((end, index) => ({ start: minutes[index] ?? end, end }));
  if (gaps.length < 2) return null;

  const nowMinute = now.getTime() / millisecondsInMinute;
  const isCurrent = gaps.some(({ start, end }) => start <= nowMinute && nowMinute < end);
  const lengths = gaps
    .filter(({ start, end }) => !isCurrent || (end > nowMinute && start < nowMinute + 60))
    .map(({ start, end }) => end - start)
    .sort((left, right) => left - right);
  const trimCount = isCurrent ? 0 : Math.floor(lengths.length / 4);
  const keptLengths = lengths.slice(trimCount, lengths.length - trimCount);
  return { minMinutes: Math.min(...keptLengths), maxMinutes: Math.max(...keptLengths), isCurrent };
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
