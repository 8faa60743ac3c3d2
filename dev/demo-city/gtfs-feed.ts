import { WEEKDAYS } from '@ochava/contract';
import { formatGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';
import { zipSync } from 'fflate';
import Papa from 'papaparse';

import type { BusNetwork, BusPattern } from './bus-network.ts';
import { DEMO_CITY, DEMO_TIME_ZONE } from './city-profile.ts';
import { getCurbPoint } from './curbside.ts';
import {
  calculateLength,
  getCyclicItem,
  getDirection,
  translatePosition,
  type Vector,
} from './geometry.ts';
import { createMetroTables, type GtfsRow } from './metro-tables.ts';
import { toGeographicPoint } from './projection.ts';
import { createRandomGenerator } from './random.ts';
import type { Edge } from './street-network.ts';

interface Trip {
  readonly id: string;
  readonly pattern: BusPattern;
  readonly startSeconds: number;
}

const SERVICE_ID = 'daily';
/** A service day runs from 05:00 to 29:00, so night trips have times past 24:00. */
const SERVICE_START_MIN = 5 * 60;
const NIGHT_START_MIN = 23 * 60;
const SERVICE_END_MIN = 29 * 60;
const NIGHT_HEADWAY_FACTOR = 1.5;
const BUS_SPEED_METERS_PER_SECOND = 5.5;
/** A fixed modification time keeps the archive identical between runs. */
const ARCHIVE_TIME = '2020-01-01T12:00:00';

export function encodeGtfsFeed(busNetwork: BusNetwork): Uint8Array {
  const busTables = createTables(busNetwork);
  const metroTables = createMetroTables(SERVICE_ID);
  const files = Object.keys({ ...busTables, ...metroTables }).map((name) => {
    const rows = [busTables[name] ?? [], metroTables[name] ?? []].flat();
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    return [`${name}.txt`, Buffer.from(Papa.unparse(rows, { columns }))] as const;
  });
  return zipSync(Object.fromEntries(files), { level: 1, mtime: ARCHIVE_TIME });
}

function createTables(busNetwork: BusNetwork): Record<string, GtfsRow[]> {
  const { patterns, stopsByEdge } = busNetwork;
  const trips = createTrips(patterns);
  return {
    agency: [
      {
        agency_name: `${DEMO_CITY.name} Transit`,
        agency_url: 'https://transit.example',
        agency_timezone: DEMO_TIME_ZONE,
        agency_lang: 'en',
      },
    ],
    calendar: [
      {
        service_id: SERVICE_ID,
        ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
        start_date: '20191231',
        end_date: '20991231',
      },
    ],
    routes: patterns.filter(({ directionId }) => directionId === 0).map(toRouteRow),
    stops: Array.from(stopsByEdge, ([edge, { id, name, alongM }]) => {
      const { lat, lon } = getCurbPoint(edge, alongM);
      return { stop_id: id, stop_code: id, stop_name: name, stop_lat: lat, stop_lon: lon };
    }),
    shapes: patterns.flatMap((pattern) => createShapeRows(pattern, busNetwork)),
    trips: trips.map(toTripRow),
    stop_times: trips.flatMap((trip) => createStopTimeRows(trip, busNetwork)),
  };
}

function createTrips(patterns: readonly BusPattern[]): Trip[] {
  const drawNumber = createRandomGenerator();
  return patterns.flatMap((pattern) => {
    const { dayHeadwayMin } = pattern.line;
    const trips: Trip[] = [];
    let startMin = SERVICE_START_MIN + drawNumber(0, dayHeadwayMin);
    while (startMin < SERVICE_END_MIN) {
      trips.push({
        id: `${getShapeId(pattern)}-${trips.length + 1}`,
        pattern,
        startSeconds: Math.floor(startMin) * 60,
      });
      startMin += dayHeadwayMin * (startMin < NIGHT_START_MIN ? 1 : NIGHT_HEADWAY_FACTOR);
    }
    return trips;
  });
}

function getShapeId({ line, directionId }: BusPattern): string {
  return `${line.id}-${directionId}`;
}

function toRouteRow({ line, originName, headsign }: BusPattern): GtfsRow {
  return {
    route_id: line.id,
    route_short_name: line.shortName ?? line.id,
    route_long_name: `${originName} – ${headsign}`,
    route_type: 3,
    route_color: line.color,
  };
}

function toTripRow({ id, pattern }: Trip): GtfsRow {
  return {
    route_id: pattern.line.id,
    service_id: SERVICE_ID,
    trip_id: id,
    trip_headsign: pattern.headsign,
    direction_id: pattern.directionId,
    shape_id: getShapeId(pattern),
  };
}

/** The shape runs from the first stop to the last. */
function createShapeRows(pattern: BusPattern, { stopsByEdge }: BusNetwork): GtfsRow[] {
  const getStopPosition = (edge: Edge): Vector =>
    translatePosition(edge.from, getDirection(edge), stopsByEdge.get(edge)?.alongM ?? 0);
  const path = [
    getStopPosition(getCyclicItem(pattern.edges, 0)),
    ...pattern.edges.slice(1).map(({ from }) => from),
    getStopPosition(getCyclicItem(pattern.edges, -1)),
  ];
  return path.map(toGeographicPoint).map(({ lat, lon }, index) => ({
    shape_id: getShapeId(pattern),
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index + 1,
  }));
}

function createStopTimeRows(
  { id, pattern, startSeconds }: Trip,
  { stopsByEdge }: BusNetwork,
): GtfsRow[] {
  const rows: GtfsRow[] = [];
  let edgeStartM = 0;
  for (const edge of pattern.edges) {
    const stop = stopsByEdge.get(edge);
    if (stop) {
      const time = formatGtfsTime(
        startSeconds + Math.floor((edgeStartM + stop.alongM) / BUS_SPEED_METERS_PER_SECOND),
      );
      rows.push({
        trip_id: id,
        arrival_time: time,
        departure_time: time,
        stop_id: stop.id,
        stop_sequence: rows.length + 1,
      });
    }
    edgeStartM += calculateLength(edge);
  }
  return rows;
}
