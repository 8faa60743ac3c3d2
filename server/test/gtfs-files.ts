import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { zipSync } from 'fflate';

import { type GtfsImport, importGtfs } from '../src/city/gtfs/import-gtfs.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** File contents by path; null omits a file. */
export type GtfsFiles = Readonly<Record<string, string | Buffer | null>>;

const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** One daily trip of 2026. Stop B is a quarter of the way north from A to C. */
export const MINIMAL_FEED = {
  'agency.txt': 'agency_name,agency_timezone\nTransit,UTC',
  'calendar.txt': `${CALENDAR_HEADER}\ndaily,1,1,1,1,1,1,1,20260101,20261231`,
  'routes.txt': 'route_id,route_short_name,route_type\nR,120,3',
  'stops.txt':
    'stop_id,stop_name,stop_lat,stop_lon\nA,Alpha,10,20\nB,Bogotá,10.01,20\nC,Gamma,10.04,20',
  'trips.txt': 'route_id,service_id,trip_id\nR,daily,T',
  'stop_times.txt': `${STOP_TIMES_HEADER}\nT,08:00:00,08:00:00,A,1\nT,08:10:00,08:10:00,B,2\nT,08:20:00,08:20:00,C,3`,
};

/** Writes `gtfs.zip` and returns its path. */
export function writeGtfsArchive(files: GtfsFiles, directory = createTemporaryDirectory()): string {
  const entries = Object.entries(files).flatMap(([name, content]) =>
    content === null ? [] : [[name, Buffer.from(content)]],
  );
  const archivePath = join(directory, 'gtfs.zip');
  writeFileSync(archivePath, zipSync(Object.fromEntries(entries)));
  return archivePath;
}

/** Imports `MINIMAL_FEED` with some files replaced. */
export async function importTestFeed(
  files: GtfsFiles = {},
): Promise<GtfsImport & { readonly timetable: Timetable }> {
  const result = await importGtfs(writeGtfsArchive({ ...MINIMAL_FEED, ...files }));
  return { ...result, timetable: new Timetable(result.timetableData) };
}

/** Formats the stops and arrival times of a trip, such as `A 08:00:00, B 08:10:00`. */
export function formatTrip(timetable: Timetable, tripIndex = 0): string {
  return timetable
    .listPatternStops(timetable.getTripPattern(tripIndex))
    .map(
      ({ id }, position) =>
        `${id} ${formatGtfsTime(timetable.getArrivalTime(tripIndex, position))}`,
    )
    .join(', ');
}
