import type { VehicleType } from '@ochava/contract';
import type { TimetableLine } from '@ochava/engine/timetable/timetable-data.ts';

import { chooseLineColors } from './line-colors.ts';
import { formatName } from './name-case.ts';
import { type GtfsFeed, readTable } from './read-table.ts';

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  requiredColumns: ['route_id'],
  optionalColumns: [
    'agency_id',
    'route_short_name',
    'route_long_name',
    'route_type',
    'route_color',
    'route_text_color',
  ],
} as const;

const BUS_ROUTE_TYPE = 3;

/** Maps basic `route_type` values, and extended ones by their hundred. Other values are buses. */
const VEHICLE_TYPES: Readonly<Record<number, VehicleType>> = {
  0: 'tram',
  1: 'subway',
  2: 'train',
  4: 'ferry',
  5: 'tram',
  6: 'cableCar',
  7: 'cableCar',
  11: 'trolleybus',
  12: 'train',
  100: 'train',
  300: 'train',
  400: 'subway',
  500: 'subway',
  600: 'subway',
  800: 'trolleybus',
  900: 'tram',
  1000: 'ferry',
  1200: 'ferry',
  1300: 'cableCar',
  1400: 'cableCar',
};

function getVehicleType(routeType: number): VehicleType {
  return VEHICLE_TYPES[routeType < 100 ? routeType : routeType - (routeType % 100)] ?? 'bus';
}

/** The lines by `route_id`. */
export async function readLines(
  feed: GtfsFeed,
  defaultAgencyId: string,
): Promise<ReadonlyMap<string, TimetableLine>> {
  const lines = new Map<string, TimetableLine>();
  await readTable(feed, ROUTES_TABLE, (row, columns) => {
    const id = row.getUniqueId(columns.route_id, lines);
    const longName = formatName(row.getName(columns.route_long_name));
    const shortName = row.getName(columns.route_short_name) || longName || id;
    const colors = chooseLineColors({
      shortName,
      color: row.getText(columns.route_color),
      textColor: row.getText(columns.route_text_color),
    });
    const statedRouteType = Number.parseInt(row.getText(columns.route_type), 10);
    const routeType = Number.isNaN(statedRouteType) ? BUS_ROUTE_TYPE : statedRouteType;
    const vehicleType = getVehicleType(routeType);
    const agencyId = row.getText(columns.agency_id) || defaultAgencyId;
    lines.set(id, {
      summary: { id, shortName, ...colors, vehicleType },
      longName,
      agencyId,
      routeType,
    });
  });
  return lines;
}
