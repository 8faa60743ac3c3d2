import type { BikeStation, PlatformUrls } from '@ochava/contract';

import {
  type DockCounts,
  pickByLanguage,
  type StationInformation,
  type StationStatus,
  type SystemInformation,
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
  readonly system: SystemInformation;
  /** When the feed published the statuses. No station is newer than this. */
  readonly publishedAtMs: number;
  readonly language: string;
}

type Availability = Pick<BikeStation, 'bikes' | 'docks' | 'capacity' | 'isRenting' | 'isReturning'>;

/** Returns Infinity if the feed does not count docks by vehicle type. */
function countBikeDocks(dockCounts: DockCounts, nonBikeTypeIds: ReadonlySet<string>): number {
  if (dockCounts.length === 0) return Infinity;
  return dockCounts
    .filter(({ vehicle_type_ids }) => vehicle_type_ids.some((id) => !nonBikeTypeIds.has(id)))
    .reduce((total, { count }) => total + count, 0);
}

/** Returns undefined if the feed does not count electric bikes. */
function countElectricBikes(
  status: StationStatus | undefined,
  electricBikeTypeIds: ReadonlySet<string>,
): number | undefined {
  const typeCounts = status?.vehicle_types_available ?? [];
  if (electricBikeTypeIds.size === 0 || typeCounts.length === 0)
    return status?.num_ebikes_available;
  return typeCounts
    .filter(({ vehicle_type_id }) => electricBikeTypeIds.has(vehicle_type_id))
    .reduce((total, { count }) => total + count, 0);
}

function hasAnyUrl({ android, ios, web }: PlatformUrls): boolean {
  return (android ?? ios ?? web) !== undefined;
}

function isBike({ form_factor }: VehicleType): boolean {
  return form_factor.endsWith('bicycle');
}

function getAvailability(
  { capacity, vehicle_docks_capacity, is_valet_station }: StationInformation,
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
  const bikeDocks = Math.min(
    docks,
    countBikeDocks(status.vehicle_docks_available, nonBikeTypeIds),
    countBikeDocks(vehicle_docks_capacity, nonBikeTypeIds),
  );
  // Some feeds count scooters in the total and some do not, so the bikes are counted by type.
  const typeCounts = status.vehicle_types_available;
  const bikeTypeCounts = typeCounts.filter((type) => !nonBikeTypeIds.has(type.vehicle_type_id));
  const bikes =
    bikeTypeCounts.length === typeCounts.length
      ? vehicleCount
      : bikeTypeCounts.reduce((total, { count }) => total + count, 0);

  return {
    bikes: Math.min(bikes, vehicleCount),
    docks: is_valet_station ? UNLIMITED_DOCK_COUNT : bikeDocks,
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
  const selectTypeIds = (isMatch: (type: VehicleType) => boolean): Set<string> =>
    new Set(vehicleTypes.filter(isMatch).map(({ vehicle_type_id }) => vehicle_type_id));
  const nonBikeTypeIds = selectTypeIds((type) => !isBike(type));
  const electricBikeTypeIds = selectTypeIds(
    (type) => isBike(type) && type.propulsion_type.startsWith('electric'),
  );
  const { rental_apps: apps, purchase_url: web } = sources.system;
  const signUpUrls = { android: apps?.android.store_uri, ios: apps?.ios.store_uri, web };

  return [...informationById].map(([id, information]) => {
    const status = statusesById.get(id);
    const updatedAtMs = Math.min(status?.last_reported ?? publishedAtMs, publishedAtMs);
    const availability = getAvailability(information, status, nonBikeTypeIds);
    const electricCount = countElectricBikes(status, electricBikeTypeIds);
    return {
      id,
      name: pickByLanguage(information.name, language)?.text.trim() || id,
      lat: information.lat,
      lon: information.lon,
      ...availability,
      ...(electricCount !== undefined && {
        electricBikes: Math.min(electricCount, availability.bikes),
      }),
      updatedAt: new Date(updatedAtMs).toISOString(),
      ...(hasAnyUrl(information.rental_uris) && { unlockUrls: information.rental_uris }),
      ...(hasAnyUrl(signUpUrls) && { signUpUrls }),
    };
  });
}
