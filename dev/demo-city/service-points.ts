import { isInsidePolygon, RADIANS_PER_DEGREE } from '@ochava/contract';
import type { Feature, FeatureCollection } from 'geojson';
import Papa from 'papaparse';

import { selectCornerSites } from './curbside.ts';
import { getCyclicItem, type Vector } from './geometry.ts';
import { DISTRICTS } from './layout.ts';
import { type Polygon, toClosedPath } from './polygons.ts';
import { toGeographicPoint } from './projection.ts';
import type { StreetNetwork } from './street-network.ts';

const BIKE_STATION_COUNT = 64;
const BIKE_STATION_SPACING_M = 300;
const BIKE_STATION_CAPACITIES = [24, 16, 20, 18, 12];

const RECHARGE_POINT_SPACING_M = 260;
const RECHARGE_POINT_KINDS = [
  { name: 'Newsstand', hours: 'Mo-Sa 06:00-20:00; Su 07:00-13:00' },
  { name: 'Pharmacy', hours: '24/7' },
  { name: 'Grocery', hours: 'Mo-Su 08:00-22:00' },
  { name: 'Post Office', hours: 'Mo-Fr 09:00-17:00; PH off' },
  { name: 'Kiosk', hours: 'Mo-Sa 08:00-13:00,16:00-20:30' },
  { name: 'Ticket Machine', hours: '24/7' },
  { name: 'Deli', hours: 'Mo-Su 11:00-02:00' },
  { name: 'Corner Store', hours: '' },
];

const PARKING_METER_SPACING_M = 150;
/** The `sides` of each zone are measured in Downtown blocks from the central intersection. */
const PARKING_ZONES = [
  {
    id: 'A',
    name: 'Civic Center',
    ratePerHour: 3,
    hours: 'Mo-Sa 08:00-20:00',
    sides: { west: -3, east: 4, south: -3, north: 3 },
  },
  {
    id: 'B',
    name: 'Theater District',
    ratePerHour: 2,
    hours: 'Mo-Fr 09:00-20:00; Sa 09:00-13:00',
    sides: { west: -9, east: -3, south: -3, north: 3 },
  },
  {
    id: 'C',
    name: 'Cathedral Quarter',
    ratePerHour: 2,
    hours: 'Mo-Fr 09:00-20:00; Sa 09:00-13:00',
    sides: { west: -6, east: 4, south: -7, north: -3 },
  },
  {
    id: 'D',
    name: 'Uptown',
    ratePerHour: 1.25,
    hours: 'Mo-Fr 09:00-18:00; PH off',
    sides: { west: -2, east: 5, south: 3, north: 9 },
  },
];

/** Returns the content of gbfs/station_information.json. */
export function createStationInformation(network: StreetNetwork): object {
  const bikeEdges = network.forwardEdges.filter(
    ({ street }) => 'cycleway' in street.tags || street.tags.highway === 'tertiary',
  );
  const stations = selectCornerSites(network, bikeEdges, BIKE_STATION_SPACING_M)
    .slice(0, BIKE_STATION_COUNT)
    .map(({ cornerName, lat, lon }, index) => ({
      station_id: String(index + 1),
      rental_uris: { web: `https://example.com/bikes/stations/${index + 1}` },
      name: cornerName,
      lat,
      lon,
      capacity: getCyclicItem(BIKE_STATION_CAPACITIES, index),
    }));
  return { last_updated: Date.UTC(2020, 0) / 1000, ttl: 60, version: '2.3', data: { stations } };
}

export function createRechargePointsCsv(network: StreetNetwork): string {
  const sideStreetEdges = network.forwardEdges.filter(
    ({ street }) => street.tags.highway === 'residential',
  );
  const sites = selectCornerSites(network, sideStreetEdges, RECHARGE_POINT_SPACING_M);
  return Papa.unparse(
    sites.map(({ streetName, lat, lon }, index) => {
      const { name, hours } = getCyclicItem(RECHARGE_POINT_KINDS, index);
      return { id: index + 1, name: `${streetName} ${name}`, lat, lon, hours };
    }),
  );
}

export function createParkingGeoJson(network: StreetNetwork): FeatureCollection {
  const zones = PARKING_ZONES.map(({ sides, ...properties }) => ({
    properties,
    polygon: toZonePolygon(sides),
  }));
  const meteredEdges = network.forwardEdges.filter(
    ({ street, from, to }) =>
      street.tags.highway === 'residential' &&
      zones.some(({ polygon }) => isInsidePolygon(from, polygon) && isInsidePolygon(to, polygon)),
  );

  const zoneFeatures = zones.map(({ properties, polygon }): Feature => {
    const ring = toClosedPath(polygon)
      .map(toGeographicPoint)
      .map(({ lat, lon }) => [lon, lat]);
    return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
  });
  const meterFeatures = selectCornerSites(network, meteredEdges, PARKING_METER_SPACING_M).map(
    ({ lat, lon }, index): Feature => ({
      type: 'Feature',
      properties: { id: `M${index + 1}` },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    }),
  );
  return { type: 'FeatureCollection', features: [...zoneFeatures, ...meterFeatures] };
}

function toZonePolygon({
  west,
  east,
  south,
  north,
}: (typeof PARKING_ZONES)[number]['sides']): Polygon {
  return [
    getDowntownCorner(west, south),
    getDowntownCorner(east, south),
    getDowntownCorner(east, north),
    getDowntownCorner(west, north),
  ];
}

function getDowntownCorner(columnIndex: number, rowIndex: number): Vector {
  const { gridAngleDegrees, blockWidthM, blockHeightM } = getCyclicItem(DISTRICTS, 0);
  const angle = gridAngleDegrees * RADIANS_PER_DEGREE;
  const [x, y] = [columnIndex * blockWidthM, rowIndex * blockHeightM];
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}
