import type { BikeStation } from '@ochava/contract';

import {
  pickByLanguage,
  type StationInformation,
  type StationStatus,
  type VehicleType,
} from './gbfs-files.ts';

/**
 * The free dock count reported for a virtual or valet station, which accepts any number of bikes.
 */
const UNLIMITED_DOCK_COUNT = 99;

interface StationSources {
  readonly stationInformation: readonly StationInformation[];
  readonly stationStatuses: readonly StationStatus[];
  readonly vehicleTypes: readonly VehicleType[];
  /** When the feed published the statuses. No station is newer than this. */
  readonly publishedAtMs: number;
  readonly language: string;
}

type Availability = Pick<BikeStation, 'bikes' | 'docks' | 'capacity' | 'isRenting' | 'isReturning'>;

function getAvailability(
  { capacity }: StationInformation,
  status: StationStatus | undefined,
  nonBikeTypeIds: ReadonlySet<string>,
): Availability {
  if (!status?.is_installed) {
    return { bikes: 0, docks: 0, capacity: capacity ?? 0, isRenting: false, isReturning: false };
  }
  // The available counts of GBFS already exclude disabled vehicles and docks.
  const vehicleCount = status.num_vehicles_available ?? status.num_bikes_available ?? 0;
  const occupiedCount =
    vehicleCount + (status.num_vehicles_disabled ?? status.num_bikes_disabled ?? 0);
  const docks =
    status.num_docks_available ??
    (capacity ? Math.max(0, capacity - occupiedCount) : UNLIMITED_DOCK_COUNT);
  // Some feeds count scooters in the total and some do not, so the bikes are counted by type.
  const typeCounts = status.vehicle_types_available;
  const bikeTypeCounts = typeCounts.filter((type) => !nonBikeTypeIds.has(type.vehicle_type_id));
  const bikes =
    bikeTypeCounts.length === typeCounts.length
      ? vehicleCount
      : bikeTypeCounts.reduce((total, { count }) => total + count, 0);

  return {
    bikes: Math.min(bikes, vehicleCount),
    docks,
    capacity: Math.max(capacity ?? 0, occupiedCount + docks + (status.num_docks_disabled ?? 0)),
    isRenting: status.is_renting,
    isReturning: status.is_returning,
  };
}

/** A station that has no status is closed. A status with no station has no position, and is dropped. */
export function mergeStations(sources: StationSources): BikeStation[] {
  const { stationInformation, stationStatuses, vehicleTypes, publishedAtMs, language } = sources;
  const informationById = new Map(stationInformation.map((entry) => [entry.station_id, entry]));
  const statusesById = new Map(stationStatuses.map((status) => [status.station_id, status]));
  if (!stationStatuses.some(({ station_id }) => informationById.has(station_id))) {
    throw new Error('no valid station is in both station_information and station_status');
  }
  const nonBikeTypeIds = new Set(
    vehicleTypes
      .filter(({ form_factor }) => !form_factor.endsWith('bicycle'))
      .map(({ vehicle_type_id }) => vehicle_type_id),
  );

  return [...informationById].map(([id, information]) => {
    const status = statusesById.get(id);
    const updatedAtMs = Math.min(status?.last_reported ?? publishedAtMs, publishedAtMs);
    return {
      id,
      name: pickByLanguage(information.name, language)?.text.trim() || id,
      lat: information.lat,
      lon: information.lon,
      ...getAvailability(information, status, nonBikeTypeIds),
      updatedAt: new Date(updatedAtMs).toISOString(),
    };
  });
}
