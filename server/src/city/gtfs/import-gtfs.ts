import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { formatServiceDate } from '@ochava/engine/timetable/timetable-calendar.ts';
import { compileTimetable } from '@ochava/engine/timetable/timetable-compiler.ts';
import type { TimetableData } from '@ochava/engine/timetable/timetable-data.ts';

import { CityInputError } from '../city-input-error.ts';
import { buildStationLayout } from './build-station-layout.ts';
import { buildVariants } from './build-variants.ts';
import { FaultLog } from './fault-log.ts';
import { openGtfsArchive } from './gtfs-archive.ts';
import { readAgencies } from './read-agencies.ts';
import { findLastActiveDay, readServices } from './read-calendar.ts';
import { readLines } from './read-lines.ts';
import { readPathways } from './read-pathways.ts';
import { readShapes } from './read-shapes.ts';
import { readStopTimes, STOP_TIMES_FILE_NAME } from './read-stop-times.ts';
import { readStops } from './read-stops.ts';
import { readTransfers } from './read-transfers.ts';
import { readTrips } from './read-trips.ts';

export interface GtfsImport {
  readonly timetableData: TimetableData;
  /** `YYYY-MM-DD`. */
  readonly lastServiceDate: string;
  readonly stopTimeCount: number;
  readonly skippedRowCount: number;
  /** The first invalid rows of each file. */
  readonly warnings: readonly string[];
}

/** Imports all service days of a GTFS Schedule archive. Throws `CityInputError` if it is unusable. */
export async function importGtfs(archivePath: string): Promise<GtfsImport> {
  using archive = await openGtfsArchive(archivePath);
  const faultLog = new FaultLog();
  const feed = { archive, faultLog };

  const { timeZone, defaultAgencyId } = await readAgencies(feed);
  const trips = await readTrips(feed, {
    lines: await readLines(feed, defaultAgencyId),
    services: await readServices(feed),
  });
  const locations = await readStops(feed);
  const table = await readStopTimes(feed, trips, locations);
  const shapes = await readShapes(feed);

  const { variants, lines, services } = buildVariants({
    trips,
    table,
    shapes,
    faultLog,
  });
  if (variants.length === 0) {
    throw new CityInputError({
      fileName: STOP_TIMES_FILE_NAME,
      problem: 'has no trip with 2 or more valid rows',
    });
  }
  const lastDayNumber = services
    .map(findLastActiveDay)
    .reduce((latest, day) => Math.max(latest, day));
  if (lastDayNumber === -Infinity) {
    throw new CityInputError({
      fileName: 'calendar.txt',
      problem: 'has no day on which a trip runs',
    });
  }

  const stations = [...locations.stations.values()];
  const schedule = compileTimetable({
    timeZone,
    stops: table.stops,
    stations,
    lines,
    services,
    variants,
  });
  const transfers = await readTransfers(feed, new Timetable(schedule));
  const stationLayout = buildStationLayout(
    table.stops,
    locations,
    await readPathways(feed, locations),
  );

  return {
    timetableData: { ...schedule, ...transfers, stationLayout },
    lastServiceDate: formatServiceDate(lastDayNumber),
    stopTimeCount: table.stopIndexes.length,
    skippedRowCount: faultLog.skippedRowCount,
    warnings: faultLog.listWarnings(),
  };
}
