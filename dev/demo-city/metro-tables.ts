import { formatGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';

import { calculateDistance, getCyclicItem, type Vector } from './geometry.ts';
import { toGeographicPoint } from './projection.ts';

export type GtfsRow = Readonly<Record<string, string | number>>;

interface MetroStation {
  readonly id: string;
  readonly name: string;
  readonly position: Vector;
  readonly hasLift: boolean;
}

interface MetroLine {
  readonly id: string;
  readonly color: string;
  /** The stations in direction 0. */
  readonly stations: readonly MetroStation[];
}

const STATIONS: readonly MetroStation[] = [
  { id: 'N01', name: 'Larchmont', position: [2350, 2000], hasLift: true },
  { id: 'N02', name: 'Tannery', position: [2050, 1100], hasLift: false },
  { id: 'N03', name: 'Gasworks', position: [1950, 50], hasLift: true },
  { id: 'N04', name: 'Slipway', position: [2250, -1100], hasLift: true },
  { id: 'N05', name: 'Breakwater', position: [2750, -1900], hasLift: true },
];

/** Each train runs as both lines, and its riders stay on board at the station between them. */
const METRO_LINES: readonly MetroLine[] = [
  { id: 'M1', color: '00695F', stations: STATIONS.slice(0, 3) },
  { id: 'M2', color: '6A1B9A', stations: STATIONS.slice(2) },
];

const FIRST_START_S = 5 * 3600;
const LAST_START_S = 29 * 3600;
const HEADWAY_S = 600;
const LAYOVER_S = 60;
const SPEED_METERS_PER_SECOND = 10;
const ENTRANCE_OFFSET_M = 60;
const STAIRS = { suffix: 'North', northM: ENTRANCE_OFFSET_M, pathwayMode: 2, durationS: 90 };
const LIFT = { suffix: 'South', northM: -ENTRANCE_OFFSET_M, pathwayMode: 5, durationS: 240 };
const DIRECTION_IDS = [0, 1];

function getPlatformId({ id }: MetroStation, directionId: number): string {
  return `PF_${id}_${directionId + 1}`;
}

function listEntrances({ id, hasLift }: MetroStation): (typeof STAIRS & { id: string })[] {
  return (hasLift ? [STAIRS, LIFT] : [STAIRS]).map((item) => ({
    ...item,
    id: `ENT_${id}_${item.suffix}`,
  }));
}

function createStopRows(station: MetroStation): GtfsRow[] {
  const { id, name, position, hasLift } = station;
  const createPositionColumns = (northM: number): GtfsRow => {
    const { lat, lon } = toGeographicPoint([position[0], position[1] + northM]);
    return { stop_lat: lat, stop_lon: lon };
  };
  return [
    {
      stop_id: `STN_${id}`,
      stop_name: name,
      location_type: 1,
      wheelchair_boarding: hasLift ? 1 : 2,
      ...createPositionColumns(0),
    },
    ...DIRECTION_IDS.map((directionId) => ({
      stop_id: getPlatformId(station, directionId),
      parent_station: `STN_${id}`,
      platform_code: directionId + 1,
      ...createPositionColumns(0),
    })),
    ...listEntrances(station).map((entrance) => ({
      stop_id: entrance.id,
      stop_name: `${entrance.suffix} entrance`,
      location_type: 2,
      parent_station: `STN_${id}`,
      ...createPositionColumns(entrance.northM),
    })),
  ];
}

function createPathwayRows(station: MetroStation): GtfsRow[] {
  return listEntrances(station).flatMap((entrance) =>
    DIRECTION_IDS.map((directionId) => ({
      pathway_id: `${entrance.id}_${directionId}`,
      from_stop_id: entrance.id,
      to_stop_id: getPlatformId(station, directionId),
      pathway_mode: entrance.pathwayMode,
      is_bidirectional: 1,
      traversal_time: entrance.durationS,
    })),
  );
}

/** Creates the trips of one train from terminal to terminal, which form a block. */
function createBlock(
  serviceId: string,
  directionId: number,
  startS: number,
): { trip: GtfsRow; stopTimes: GtfsRow[] }[] {
  const orient = <Item>(items: readonly Item[]): readonly Item[] =>
    directionId === 0 ? items : items.toReversed();
  const blockId = `${directionId}-${startS / 60}`;
  let timeS = startS - LAYOVER_S;
  return orient(METRO_LINES).map((line) => {
    const tripId = `${line.id}-${blockId}`;
    const stations = orient(line.stations);
    timeS += LAYOVER_S;
    const stopTimes = stations.map((station, index) => {
      const previous = stations[index - 1] ?? station;
      timeS += Math.round(
        calculateDistance(previous.position, station.position) / SPEED_METERS_PER_SECOND,
      );
      return {
        trip_id: tripId,
        arrival_time: formatGtfsTime(timeS),
        departure_time: formatGtfsTime(timeS),
        stop_id: getPlatformId(station, directionId),
        stop_sequence: index + 1,
      };
    });
    const trip = {
      route_id: line.id,
      service_id: serviceId,
      trip_id: tripId,
      direction_id: directionId,
      block_id: blockId,
      wheelchair_accessible: 1,
    };
    return { trip, stopTimes };
  });
}

/** Returns the metro's rows of each GTFS table. */
export function createMetroTables(serviceId: string): Record<string, GtfsRow[]> {
  const length = (LAST_START_S - FIRST_START_S) / HEADWAY_S;
  const trips = DIRECTION_IDS.flatMap((directionId) =>
    Array.from({ length }, (_, index) =>
      createBlock(serviceId, directionId, FIRST_START_S + index * HEADWAY_S),
    ).flat(),
  );
  return {
    routes: METRO_LINES.map(({ id, color, stations }) => ({
      route_id: id,
      route_short_name: id,
      route_long_name: `${getCyclicItem(stations, 0).name} – ${getCyclicItem(stations, -1).name}`,
      route_type: 1,
      route_color: color,
    })),
    stops: STATIONS.flatMap(createStopRows),
    pathways: STATIONS.flatMap(createPathwayRows),
    trips: trips.map(({ trip }) => trip),
    stop_times: trips.flatMap(({ stopTimes }) => stopTimes),
  };
}
