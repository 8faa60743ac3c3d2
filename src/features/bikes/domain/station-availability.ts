import {
  type BikeStation,
  canRentBike,
  canReturnBike,
  findNearest,
  type Point,
  STALE_COUNT_AGE_MS,
  type WithDistance,
} from '@ochava/contract';

const MAX_LOW_COUNT = 2;

/** What the rider needs from a station: a bike to take, or a free dock to return one. */
export type StationResource = 'bikes' | 'docks';

export interface StationAvailability {
  readonly level: 'good' | 'low' | 'none' | 'closed';
  readonly count: number;
  readonly isStale: boolean;
}

type StationProblem = 'closed' | 'notRenting' | 'notReturning' | 'empty' | 'full';

export function isStationStale(station: BikeStation, now: Date): boolean {
  return now.getTime() - Date.parse(station.updatedAt) > STALE_COUNT_AGE_MS;
}

export function getStationAvailability(
  station: BikeStation,
  resource: StationResource,
  now: Date,
): StationAvailability {
  const count = station[resource];
  const isStale = isStationStale(station, now);
  const isOpen = resource === 'bikes' ? station.isRenting : station.isReturning;
  if (!isOpen) return { level: 'closed', count, isStale };
  if (count === 0) return { level: 'none', count, isStale };
  return { level: count <= MAX_LOW_COUNT ? 'low' : 'good', count, isStale };
}

/** Returns the reason why `resource` is unavailable at `station`, or null if it is available. */
export function getStationProblem(
  station: BikeStation,
  resource: StationResource,
): StationProblem | null {
  if (!station.isRenting && !station.isReturning) return 'closed';
  if (resource === 'bikes') {
    if (canRentBike(station)) return null;
    return station.isRenting ? 'empty' : 'notRenting';
  }
  if (canReturnBike(station)) return null;
  return station.isReturning ? 'full' : 'notReturning';
}

export function getOtherResource(resource: StationResource): StationResource {
  return resource === 'bikes' ? 'docks' : 'bikes';
}

function isStationUsable(station: BikeStation, resource: StationResource): boolean {
  return getStationProblem(station, resource) === null;
}

/** Moves the stations that have `resource` to the front, and otherwise keeps the order. */
export function sortUsableFirst(
  stations: readonly BikeStation[],
  resource: StationResource,
): BikeStation[] {
  return [
    ...stations.filter((station) => isStationUsable(station, resource)),
    ...stations.filter((station) => !isStationUsable(station, resource)),
  ];
}

export function findNearestUsableStation(
  stations: readonly BikeStation[],
  origin: Point,
  resource: StationResource,
): WithDistance<BikeStation> | undefined {
  const usableStations = stations.filter((station) => isStationUsable(station, resource));
  return findNearest(usableStations, origin, { maxCount: 1 })[0];
}
