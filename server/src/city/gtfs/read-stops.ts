import { isSignNumber, normalizeSearchText, type Point, type Station } from '@ochava/contract';
import type { TimetableStop } from '@ochava/engine/timetable/timetable-data.ts';

import type { GtfsRow } from './gtfs-row.ts';
import { formatDescription, formatName } from './name-case.ts';
import { type Columns, type GtfsFeed, readTable } from './read-table.ts';

const STOPS_TABLE = {
  fileName: 'stops.txt',
  requiredColumns: ['stop_id', 'stop_lat', 'stop_lon'],
  optionalColumns: [
    'stop_name',
    'stop_code',
    'stop_desc',
    'location_type',
    'parent_station',
    'platform_code',
    'wheelchair_boarding',
    'stop_access',
  ],
} as const;
type StopColumns = Columns<typeof STOPS_TABLE>;

const LOCATION_TYPES = { stop: 0, station: 1, entrance: 2, node: 3, boardingArea: 4 } as const;
const STOP_ACCESS_FROM_STREET = 1;

/** A generic node or a boarding area, which only pathways refer to. */
export interface PathwayNode {
  readonly point: Point | undefined;
  /** Set for a boarding area. */
  readonly platformId: string | undefined;
}

export interface GtfsStops {
  readonly stops: readonly TimetableStop[];
  /** Parent stations by id. One becomes a stop only if a trip calls at it directly. */
  readonly stations: ReadonlyMap<string, Station>;
  readonly entrances: readonly TimetableStop[];
  readonly pathwayNodes: ReadonlyMap<string, PathwayNode>;
  /** The ids of the platforms with `stop_access` 1, which need no entrance. */
  readonly streetPlatformIds: ReadonlySet<string>;
}

function readPoint(row: GtfsRow, columns: StopColumns): Point {
  const lat = row.getDegrees(columns.stop_lat, 90);
  const lon = row.getDegrees(columns.stop_lon, 180);
  if (lat === 0 && lon === 0) row.rejectValue(columns.stop_lat, 'and stop_lon are both 0');
  return { lat, lon };
}

function readLocation(row: GtfsRow, columns: StopColumns, id: string): TimetableStop {
  const code = row.getText(columns.stop_code);
  const name = formatName(row.getName(columns.stop_name));
  const description = row.getName(columns.stop_desc);
  const hasDescription = !['', normalizeSearchText(name)].includes(
    normalizeSearchText(description),
  );
  const platformCode = row.getName(columns.platform_code);
  const wheelchairAccess = row.getWheelchairAccess(columns.wheelchair_boarding);
  return {
    id,
    code: code || id,
    name,
    ...readPoint(row, columns),
    parentStationId: row.getText(columns.parent_station) || null,
    ...(!code && !isSignNumber(id) && { isCodeInternal: true }),
    ...(hasDescription && { description: formatDescription(description) }),
    ...(platformCode && { platformCode }),
    ...(wheelchairAccess && { wheelchairAccess }),
  };
}

function toStation({
  parentStationId: _parent,
  platformCode: _code,
  ...station
}: TimetableStop): Station {
  return station;
}

/** Returns a name that identifies the station without further context, and is never an id. */
function getChildName({ id, name, platformCode }: TimetableStop, station: Station): string {
  if (!name || platformCode || name.toLowerCase() === id.toLowerCase()) return station.name;
  const hasStationName = normalizeSearchText(name).includes(normalizeSearchText(station.name));
  return hasStationName ? name : `${station.name}, ${name}`;
}

function inheritFromStation(child: TimetableStop, station: Station | undefined): TimetableStop {
  if (!station) return { ...child, name: child.name || child.code };
  const wheelchairAccess = child.wheelchairAccess ?? station.wheelchairAccess;
  return {
    ...child,
    name: getChildName(child, station),
    ...(wheelchairAccess && { wheelchairAccess }),
  };
}

export async function readStops(feed: GtfsFeed): Promise<GtfsStops> {
  const stops = new Map<string, TimetableStop>();
  const stations = new Map<string, TimetableStop>();
  const entrances = new Map<string, TimetableStop>();
  const pathwayNodes = new Map<string, PathwayNode>();
  const streetPlatformIds = new Set<string>();
  const locationsByType = new Map<number, Map<string, TimetableStop>>([
    [LOCATION_TYPES.station, stations],
    [LOCATION_TYPES.entrance, entrances],
  ]);

  await readTable(feed, STOPS_TABLE, (row, columns) => {
    const type = row.getEnumValue(columns.location_type) ?? LOCATION_TYPES.stop;
    if (type === LOCATION_TYPES.node || type === LOCATION_TYPES.boardingArea) {
      const hasPoint = Boolean(Number(row.getText(columns.stop_lat)));
      pathwayNodes.set(row.getUniqueId(columns.stop_id, pathwayNodes), {
        point: hasPoint ? readPoint(row, columns) : undefined,
        platformId: type === LOCATION_TYPES.node ? undefined : row.getText(columns.parent_station),
      });
      return;
    }

    const locations = locationsByType.get(type) ?? stops;
    const id = row.getUniqueId(columns.stop_id, locations);
    locations.set(id, readLocation(row, columns, id));
    if (row.getEnumValue(columns.stop_access) === STOP_ACCESS_FROM_STREET) {
      streetPlatformIds.add(id);
    }
  });

  const applyStationDefaults = (child: TimetableStop): TimetableStop =>
    inheritFromStation(child, stations.get(child.parentStationId ?? ''));
  return {
    stops: [...stops.values()].map(applyStationDefaults),
    stations: new Map([...stations].map(([id, station]) => [id, toStation(station)])),
    entrances: [...entrances.values()].map(applyStationDefaults),
    pathwayNodes,
    streetPlatformIds,
  };
}
