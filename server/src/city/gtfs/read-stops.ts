import type { Point } from '@ochava/contract';
import type { TimetableStop } from '@ochava/engine/timetable/timetable-data.ts';

import type { GtfsRow } from './gtfs-row.ts';
import { formatName } from './name-case.ts';
import { type Columns, type GtfsFeed, readTable } from './read-table.ts';

const STOPS_TABLE = {
  fileName: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_lat', 'stop_lon'],
  optionalColumns: ['stop_name', 'stop_code', 'location_type', 'parent_station'],
} as const;

const STOP_TYPE = 0;
const STATION_TYPE = 1;
/** The `location_type` values of entrances, generic nodes and boarding areas. */
const IGNORED_LOCATION_TYPES = new Set([2, 3, 4]);

export interface GtfsStops {
  readonly stops: readonly TimetableStop[];
  /** Parent stations by id. One becomes a stop only if a trip calls at it directly. */
  readonly stations: ReadonlyMap<string, TimetableStop>;
}

function readPoint(row: GtfsRow, columns: Columns<typeof STOPS_TABLE>): Point {
  const lat = row.getDegrees(columns.stop_lat, 90);
  const lon = row.getDegrees(columns.stop_lon, 180);
  if (lat === 0 && lon === 0) row.rejectValue(columns.stop_lat, 'and stop_lon are both 0');
  return { lat, lon };
}

export async function readStops(feed: GtfsFeed): Promise<GtfsStops> {
  const stops = new Map<string, TimetableStop>();
  const stations = new Map<string, TimetableStop>();
  await readTable(feed, STOPS_TABLE, (row, columns) => {
    const locationType = row.getEnumValue(columns.location_type) ?? STOP_TYPE;
    if (IGNORED_LOCATION_TYPES.has(locationType)) return;

    const locations = locationType === STATION_TYPE ? stations : stops;
    const id = row.getUniqueId(columns.stop_id, locations);
    locations.set(id, {
      id,
      code: row.getText(columns.stop_code) || id,
      name: formatName(row.getName(columns.stop_name)),
      ...readPoint(row, columns),
      parentStationId: row.getText(columns.parent_station) || null,
    });
  });

  const fillName = (stop: TimetableStop): TimetableStop => ({
    ...stop,
    name: stop.name || stations.get(stop.parentStationId ?? '')?.name || stop.code,
  });
  return { stops: [...stops.values()].map(fillName), stations };
}
