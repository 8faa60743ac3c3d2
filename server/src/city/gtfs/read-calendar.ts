import { WEEKDAYS } from '@ochava/contract';
import { isServiceActive, type Service } from '@ochava/engine/timetable/timetable-calendar.ts';

import { CityInputError } from '../city-input-error.ts';
import { type GtfsFeed, readTable } from './read-table.ts';

const CALENDAR_TABLE = {
  fileName: 'calendar.txt',
  isOptional: true,
  requiredColumns: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
} as const;
const CALENDAR_DATES_TABLE = {
  fileName: 'calendar_dates.txt',
  isOptional: true,
  requiredColumns: ['service_id', 'date', 'exception_type'],
} as const;

const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;

interface MutableService extends Service {
  readonly addedDayNumbers: Set<number>;
  readonly removedDayNumbers: Set<number>;
}

function createEmptyService(): MutableService {
  return {
    weekdays: [],
    firstDayNumber: 0,
    lastDayNumber: 0,
    addedDayNumbers: new Set(),
    removedDayNumbers: new Set(),
  };
}

/** The services of `calendar.txt` and `calendar_dates.txt`, by `service_id`. */
export async function readServices(feed: GtfsFeed): Promise<ReadonlyMap<string, Service>> {
  const services = new Map<string, MutableService>();
  await readTable(feed, CALENDAR_TABLE, (row, columns) => {
    services.set(row.getUniqueId(columns.service_id, services), {
      ...createEmptyService(),
      weekdays: WEEKDAYS.filter((weekday) => row.getInteger(columns[weekday], 0, 1) === 1),
      firstDayNumber: row.getDayNumber(columns.start_date),
      lastDayNumber: row.getDayNumber(columns.end_date),
    });
  });
  await readTable(feed, CALENDAR_DATES_TABLE, (row, columns) => {
    const id = row.getId(columns.service_id);
    const dayNumber = row.getDayNumber(columns.date);
    const exceptionType = row.getInteger(columns.exception_type, SERVICE_ADDED, SERVICE_REMOVED);
    const service = services.get(id) ?? createEmptyService();
    services.set(id, service);
    if (exceptionType === SERVICE_ADDED) service.addedDayNumbers.add(dayNumber);
    else service.removedDayNumbers.add(dayNumber);
  });
  if (services.size === 0) {
    const problem = 'is missing or empty, and so is calendar_dates.txt';
    throw new CityInputError({ fileName: CALENDAR_TABLE.fileName, problem });
  }
  return services;
}

/** The last day on which `service` runs, or `-Infinity` if it never does. */
export function findLastActiveDay(service: Service): number {
  const lastAddedDay = service.addedDayNumbers.values().reduce((a, b) => Math.max(a, b), -Infinity);
  if (service.weekdays.length === 0) return lastAddedDay;
  for (let day = service.lastDayNumber; day >= service.firstDayNumber; day--) {
    if (isServiceActive(service, day)) return Math.max(day, lastAddedDay);
  }
  return lastAddedDay;
}
