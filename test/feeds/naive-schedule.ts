// A direct reading of GTFS files that shares no code with the importer.
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

const DAY_MS = 86_400_000;

type Row = Record<string, string>;

interface NaiveVisit {
  readonly stopId: string;
  readonly stopSequence: number;
  /** The line id and the headsign, by which arrivals are grouped. */
  readonly group: string;
  readonly canBoard: boolean;
  /** The arrival time, or NaN if it is blank in the feed. */
  readonly arrivalMs: number;
  readonly departureMs: number;
}

/** One trip on one service day. */
export interface NaiveRun {
  readonly tripId: string;
  readonly lineId: string;
  readonly serviceDate: string;
  readonly visits: readonly NaiveVisit[];
}

function splitLine(line: string): string[] {
  const cells = line.includes('"') ? line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/) : line.split(',');
  return cells.map((cell) => cell.trim().replaceAll('"', ''));
}

function* readRows(archive: Uint8Array, fileName: string): Generator<Row> {
  const files = unzipSync(archive, { filter: ({ name }) => name.split('/').at(-1) === fileName });
  const [bytes = new Uint8Array()] = Object.values(files);
  const lines = strFromU8(bytes).trim().split('\n');
  const header = splitLine(lines[0]);
  for (const line of lines.slice(1)) {
    const cells = splitLine(line);
    const row: Row = {};
    header.forEach((name, index) => (row[name] = cells[index] ?? ''));
    yield row;
  }
}

function parseTimeMs(text: string): number {
  const [hours, minutes, seconds] = text.split(':').map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

function getDayStartMs(date: string, timeZone: string): number {
  const text = new Date(`${date}T12:00Z`).toLocaleString('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return Date.parse(`${date}T12:00${text.split('GMT')[1] || 'Z'}`) - DAY_MS / 2;
}

function listServiceIds(archive: Uint8Array, date: string): Set<string> {
  const digits = date.replaceAll('-', '');
  const weekday = new Date(date)
    .toLocaleString('en', { weekday: 'long', timeZone: 'UTC' })
    .toLowerCase();
  const serviceIds = new Set<string>();
  for (const row of readRows(archive, 'calendar.txt')) {
    if (row[weekday] === '1' && row.start_date <= digits && digits <= row.end_date) {
      serviceIds.add(row.service_id);
    }
  }
  for (const row of readRows(archive, 'calendar_dates.txt')) {
    if (row.date === digits && row.exception_type === '1') serviceIds.add(row.service_id);
    if (row.date === digits && row.exception_type === '2') serviceIds.delete(row.service_id);
  }
  return serviceIds;
}

/** Returns the offset to add to a trip's stop times for each of its runs. */
function listShiftsMs(frequencies: readonly Row[] | undefined, firstStopTime: Row): Set<number> {
  const shifts = new Set(frequencies ? [] : [0]);
  for (const { start_time, end_time, headway_secs } of frequencies ?? []) {
    for (
      let ms = parseTimeMs(start_time);
      ms < parseTimeMs(end_time);
      ms += Number(headway_secs) * 1000
    ) {
      shifts.add(ms - parseTimeMs(firstStopTime.departure_time));
    }
  }
  return shifts;
}

/**
 * Returns the runs that serve one of `stopIds`, from the day before `serviceDate` to two days
 * after.
 */
export function readNaiveRuns(
  archivePath: string,
  serviceDate: string,
  stopIds: ReadonlySet<string>,
): NaiveRun[] {
  const archive = readFileSync(archivePath);
  const [agency] = readRows(archive, 'agency.txt');
  const days = [-1, 0, 1, 2].map((offset) => {
    const date = new Date(Date.parse(serviceDate) + offset * DAY_MS).toISOString().slice(0, 10);
    return {
      date,
      startMs: getDayStartMs(date, agency.agency_timezone),
      serviceIds: listServiceIds(archive, date),
    };
  });
  const listDays = (trip: Row) => days.filter(({ serviceIds }) => serviceIds.has(trip.service_id));
  const trips = [...readRows(archive, 'trips.txt')].filter((trip) => listDays(trip).length > 0);
  const tripIds = new Set(trips.map((trip) => trip.trip_id));
  const stopNames = new Map(
    readRows(archive, 'stops.txt').map((row) => [row.stop_id, row.stop_name]),
  );
  const frequencies = Map.groupBy(readRows(archive, 'frequencies.txt'), (row) => row.trip_id);
  const stopTimes = Map.groupBy(
    readRows(archive, 'stop_times.txt').filter((row) => tripIds.has(row.trip_id)),
    (row) => row.trip_id,
  );

  function listVisits(trip: Row, rows: readonly Row[], originMs: number): NaiveVisit[] {
    const lastRow = rows[rows.length - 1];
    return rows.map((row, index) => ({
      stopId: row.stop_id,
      stopSequence: Number(row.stop_sequence),
      group: `${trip.route_id} ${row.stop_headsign || trip.trip_headsign || stopNames.get(lastRow.stop_id)}`,
      canBoard: row !== lastRow && row.pickup_type !== '1',
      arrivalMs: originMs + parseTimeMs(index === 0 ? row.departure_time : row.arrival_time),
      departureMs: originMs + parseTimeMs(row.departure_time),
    }));
  }

  return trips.flatMap((trip) => {
    const rows = (stopTimes.get(trip.trip_id) ?? []).sort(
      (a, b) => Number(a.stop_sequence) - Number(b.stop_sequence),
    );
    if (!rows.some((row) => stopIds.has(row.stop_id))) return [];
    return listDays(trip).flatMap(({ date, startMs }) =>
      [...listShiftsMs(frequencies.get(trip.trip_id), rows[0])].map((shiftMs) => ({
        tripId: trip.trip_id,
        lineId: trip.route_id,
        serviceDate: date,
        visits: listVisits(trip, rows, startMs + shiftMs),
      })),
    );
  });
}

/**
 * Returns sorted `<time> <lineId>` entries for the next 3 arrivals per line and headsign in 24
 * hours.
 */
export function listNaiveArrivals(
  runs: readonly NaiveRun[],
  stopId: string,
  startMs: number,
): string[] {
  const arrivals = runs
    .flatMap(({ lineId, visits }) =>
      visits
        .filter((visit) => visit.stopId === stopId && visit.canBoard)
        .map(({ group, arrivalMs, departureMs }) => ({
          lineId,
          group,
          timeMs: arrivalMs >= startMs ? arrivalMs : departureMs,
        })),
    )
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= startMs + DAY_MS)
    .sort((left, right) => left.timeMs - right.timeMs);
  return [...Map.groupBy(arrivals, ({ group }) => group).values()]
    .flatMap((group) => group.slice(0, 3))
    .map(({ timeMs, lineId }) => `${new Date(timeMs).toISOString()} ${lineId}`)
    .sort();
}
