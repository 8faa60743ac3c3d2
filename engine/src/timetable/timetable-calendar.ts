import { fromWallClock, type Weekday, WEEKDAYS } from '@ochava/contract';

export const SECONDS_PER_DAY = 86_400;
export const MILLISECONDS_PER_DAY = SECONDS_PER_DAY * 1000;

/** The days on which a set of trips runs. A day number counts days since 1970-01-01. */
export interface Service {
  readonly weekdays: readonly Weekday[];
  readonly firstDayNumber: number;
  readonly lastDayNumber: number;
  readonly addedDayNumbers: ReadonlySet<number>;
  readonly removedDayNumbers: ReadonlySet<number>;
}

export interface ServiceDay {
  readonly dayNumber: number;
  /** The date in the format `YYYY-MM-DD`. */
  readonly date: string;
  /** The instant of timetable time 0: noon minus 12 hours, which is not midnight on a DST change. */
  readonly startMs: number;
  /** The value at a service's index is 1 if the service runs on this day, and otherwise 0. */
  readonly activeServices: Uint8Array;
}

/** Converts a `YYYY-MM-DD` date to its day number. */
export function parseServiceDate(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function formatServiceDate(dayNumber: number): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isServiceActive(service: Service, dayNumber: number): boolean {
  if (service.addedDayNumbers.has(dayNumber)) return true;
  if (service.removedDayNumbers.has(dayNumber)) return false;
  if (dayNumber < service.firstDayNumber || dayNumber > service.lastDayNumber) return false;
  const weekday = WEEKDAYS[new Date(dayNumber * MILLISECONDS_PER_DAY).getUTCDay()];
  return weekday !== undefined && service.weekdays.includes(weekday);
}

/** Returns true if the feed has service both on or before and on or after `dayNumber`. */
export function isDayPublished(services: readonly Service[], dayNumber: number): boolean {
  const boundaries = services.flatMap((service) => [
    ...(service.weekdays.length > 0 ? [service.firstDayNumber, service.lastDayNumber] : []),
    ...service.addedDayNumbers,
  ]);
  return boundaries.some((day) => day <= dayNumber) && boundaries.some((day) => day >= dayNumber);
}

export function createServiceDay(
  dayNumber: number,
  { timeZone, services }: { readonly timeZone: string; readonly services: readonly Service[] },
): ServiceDay {
  const noon = fromWallClock(new Date(Date.UTC(1970, 0, 1 + dayNumber, 12)), timeZone);
  return {
    dayNumber,
    date: formatServiceDate(dayNumber),
    startMs: noon.getTime() - MILLISECONDS_PER_DAY / 2,
    activeServices: Uint8Array.from(services, (service) =>
      Number(isServiceActive(service, dayNumber)),
    ),
  };
}
