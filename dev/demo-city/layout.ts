import { createSmoothPath, createSmoothRing, offsetPath } from './curves.ts';
import type { Vector } from './geometry.ts';
import type { OsmFeature } from './osm-pbf.ts';
import { type Polygon, toClosedPath } from './polygons.ts';

export interface Street extends OsmFeature {
  readonly tags: { readonly name: string; readonly highway: string } & OsmFeature['tags'];
}

export interface District {
  readonly name: string;
  /** The origin of the district's grid, where two of its main streets cross. */
  readonly origin: Vector;
  readonly boundary: Polygon;
  readonly gridAngleDegrees: number;
  readonly blockWidthM: number;
  readonly blockHeightM: number;
  readonly hasOneWayStreets: boolean;
}

export interface Park {
  readonly name: string;
  readonly position: Vector;
  /** Grid streets end this far from `position`; 0 for a square that fills one block. */
  readonly halfWidthM: number;
  readonly lakeName?: string;
}

/** Distances of the riverside trails and streets from the river's centre line. */
export const TRAIL_OFFSET_M = 180;
export const DRIVE_OFFSET_M = 245;

// The river and three avenues divide the city into nine districts. These are their vertices.
const RIVER_SOURCE: Vector = [200, 5200];
const RIVER_AT_NORTHGATE: Vector = [1270, 1440];
const RIVER_AT_MARKET: Vector = [900, 300];
const RIVER_AT_HARBOR: Vector = [1040, -680];
const RIVER_MOUTH: Vector = [1900, -5200];
// prettier-ignore
const UPPER_RIVER: Vector[] = [RIVER_SOURCE, [650, 3600], [1350, 2500], RIVER_AT_NORTHGATE];
const MIDDLE_RIVER = [RIVER_AT_NORTHGATE, RIVER_AT_MARKET, RIVER_AT_HARBOR];
// prettier-ignore
const LOWER_RIVER: Vector[] = [RIVER_AT_HARBOR, [1750, -1600], [2150, -2700], [1800, -3900], RIVER_MOUTH];

const WESTERN_NORTH_END: Vector = [-1150, 5200];
const WESTERN_AT_NORTHGATE: Vector = [-1500, 850];
const WESTERN_AT_HARBOR: Vector = [-1080, -1130];
const WESTERN_SOUTH_END: Vector = [-1650, -5200];
const NORTHGATE_WEST_END: Vector = [-5600, 1280];
const NORTHGATE_EAST_END: Vector = [5600, 1100];
const HARBOR_WEST_END: Vector = [-5600, -660];
const HARBOR_EAST_END: Vector = [5600, -1000];

/** The river's centre line, ordered from north to south. */
export const RIVER_CENTER_LINE = createSmoothPath([
  ...UPPER_RIVER,
  RIVER_AT_MARKET,
  ...LOWER_RIVER,
]);

// prettier-ignore
export const RAILWAY = createSmoothPath([
  [-5600, 2600], [-3300, 1750], [-2100, 500], [-1750, -700], [-900, -1900], [300, -2950], [1100, -5200],
]);

// prettier-ignore
export const URBAN_OUTLINE = createSmoothRing([
  [-3700, 200], [-3250, -1300], [-2900, -2500], [-1400, -2750], [0, -3150], [1600, -2800], [3100, -2150],
  [3350, -700], [3650, 700], [3000, 2300], [1500, 2850], [0, 3100], [-1500, 2800], [-2900, 2650], [-3250, 1400],
]);

// prettier-ignore
export const WOODS: readonly Polygon[] = [
  createSmoothRing([[-4900, -1200], [-3800, -1250], [-3450, -2000], [-3700, -2750], [-4600, -2900], [-5200, -2100]]),
  createSmoothRing([[1500, 3300], [2500, 3000], [3400, 3300], [3200, 4200], [2200, 4500], [1200, 4100]]),
  createSmoothRing([[-2700, 3200], [-1700, 3150], [-1450, 3900], [-2100, 4500], [-2900, 4100]]),
  createSmoothRing([[2700, -2900], [3600, -2300], [4500, -2600], [4200, -3600], [2900, -3900]]),
];

// prettier-ignore
export const AVENUES: readonly Street[] = [
  {
    tags: { name: 'Central Avenue', highway: 'primary' },
    path: [[-520, 5200], [-238, 1119], [0, 0], [183, -862], [-430, -5200]],
  },
  {
    tags: { name: 'Market Street', highway: 'secondary', cycleway: 'track' },
    path: [[-5600, 190], [-1263, -268], [0, 0], [1400, 298], [3900, 80]],
  },
  {
    tags: { name: 'Western Avenue', highway: 'secondary', cycleway: 'track' },
    path: [WESTERN_NORTH_END, WESTERN_AT_NORTHGATE, WESTERN_AT_HARBOR, WESTERN_SOUTH_END],
  },
  {
    tags: { name: 'Northgate Avenue', highway: 'primary', cycleway: 'lane' },
    path: [NORTHGATE_WEST_END, WESTERN_AT_NORTHGATE, RIVER_AT_NORTHGATE, NORTHGATE_EAST_END],
  },
  {
    tags: { name: 'Harbor Avenue', highway: 'primary', cycleway: 'lane' },
    path: [HARBOR_WEST_END, WESTERN_AT_HARBOR, RIVER_AT_HARBOR, HARBOR_EAST_END],
  },
  {
    tags: { name: 'Broadway', highway: 'secondary' },
    path: [[-4700, 5200], WESTERN_AT_NORTHGATE, [-489, -124]],
  },
  {
    tags: { name: 'Lincoln Avenue', highway: 'secondary' },
    path: [[-5600, -4660], WESTERN_AT_HARBOR, [-495, -95]],
  },
  {
    tags: { name: 'Foundry Avenue', highway: 'secondary', cycleway: 'lane' },
    path: createSmoothPath([[4300, 4300], [2350, 2000], [1800, 300], [2250, -1100], [3300, -1900], [5600, -2200]]),
  },
  {
    tags: { name: 'Crescent Boulevard', highway: 'primary', cycleway: 'lane' },
    path: toClosedPath(createSmoothRing([
      [-2900, 100], [-2350, -1750], [-300, -2350], [1900, -2000], [2850, -500], [2700, 1500], [1300, 2250], [-700, 2350], [-2350, 1800],
    ])),
  },
  {
    tags: { name: 'Riverside Drive', highway: 'secondary' },
    path: offsetPath(RIVER_CENTER_LINE, () => -DRIVE_OFFSET_M),
  },
  {
    tags: { name: 'Wharf Road', highway: 'tertiary' },
    path: offsetPath(RIVER_CENTER_LINE, () => DRIVE_OFFSET_M),
  },
  {
    tags: { name: 'Riverwalk', highway: 'cycleway', foot: 'designated' },
    path: offsetPath(RIVER_CENTER_LINE, () => -TRAIL_OFFSET_M),
  },
  {
    tags: { name: 'Towpath Trail', highway: 'cycleway', foot: 'designated' },
    path: offsetPath(RIVER_CENTER_LINE, () => TRAIL_OFFSET_M),
  },
];

// prettier-ignore
export const DISTRICTS: readonly District[] = [
  {
    name: 'Downtown', origin: [0, 0], gridAngleDegrees: 12,
    blockWidthM: 128, blockHeightM: 126, hasOneWayStreets: true,
    boundary: [WESTERN_AT_NORTHGATE, ...MIDDLE_RIVER, WESTERN_AT_HARBOR],
  },
  {
    name: 'College Hill', origin: [-290, 1870], gridAngleDegrees: 4,
    blockWidthM: 150, blockHeightM: 120, hasOneWayStreets: true,
    boundary: [WESTERN_NORTH_END, ...UPPER_RIVER, WESTERN_AT_NORTHGATE],
  },
  {
    name: 'Southside', origin: [65, -1700], gridAngleDegrees: -8,
    blockWidthM: 135, blockHeightM: 135, hasOneWayStreets: true,
    boundary: [WESTERN_AT_HARBOR, ...LOWER_RIVER, WESTERN_SOUTH_END],
  },
  {
    name: 'Westfield', origin: [-2450, -143], gridAngleDegrees: -6,
    blockWidthM: 165, blockHeightM: 120, hasOneWayStreets: false,
    boundary: [NORTHGATE_WEST_END, WESTERN_AT_NORTHGATE, WESTERN_AT_HARBOR, HARBOR_WEST_END],
  },
  {
    name: 'North Hills', origin: [-2420, 2100], gridAngleDegrees: 36,
    blockWidthM: 130, blockHeightM: 160, hasOneWayStreets: false,
    boundary: [NORTHGATE_WEST_END, [-5600, 5200], WESTERN_NORTH_END, WESTERN_AT_NORTHGATE],
  },
  {
    name: 'Oakwood', origin: [-1950, -1810], gridAngleDegrees: 38,
    blockWidthM: 170, blockHeightM: 120, hasOneWayStreets: false,
    boundary: [HARBOR_WEST_END, WESTERN_AT_HARBOR, WESTERN_SOUTH_END, [-5600, -5200]],
  },
  {
    name: 'Old Mill', origin: [2300, 220], gridAngleDegrees: -5,
    blockWidthM: 125, blockHeightM: 140, hasOneWayStreets: true,
    boundary: [NORTHGATE_EAST_END, ...MIDDLE_RIVER, HARBOR_EAST_END],
  },
  {
    name: 'Eastbank', origin: [2250, 2200], gridAngleDegrees: -32,
    blockWidthM: 130, blockHeightM: 150, hasOneWayStreets: false,
    boundary: [[5600, 5200], ...UPPER_RIVER, NORTHGATE_EAST_END],
  },
  {
    name: 'Docklands', origin: [2550, -1450], gridAngleDegrees: 30,
    blockWidthM: 150, blockHeightM: 170, hasOneWayStreets: false,
    boundary: [HARBOR_EAST_END, ...LOWER_RIVER, [5600, -5200]],
  },
];

export const PARKS: readonly Park[] = [
  { name: 'Liberty Park', position: [-570, 560], halfWidthM: 170, lakeName: 'Swan Lake' },
  { name: 'Independence Park', position: [620, -1560], halfWidthM: 270, lakeName: 'Mirror Lake' },
  { name: 'Botanical Garden', position: [480, 1750], halfWidthM: 190, lakeName: 'Lily Pond' },
  { name: 'Highland Park', position: [-1740, 1850], halfWidthM: 130 },
  { name: 'Westfield Common', position: [-2520, 420], halfWidthM: 150 },
  { name: 'Oakwood Green', position: [-2130, -1380], halfWidthM: 130 },
  { name: 'Millrace Park', position: [2400, 780], halfWidthM: 170, lakeName: 'Mill Pond' },
  { name: 'Founders Square', position: [50, 75], halfWidthM: 0 },
  { name: 'Cathedral Square', position: [-220, -500], halfWidthM: 0 },
  { name: 'Union Square', position: [-890, -380], halfWidthM: 0 },
  { name: 'Poets Square', position: [290, 770], halfWidthM: 0 },
  { name: 'Scholars Square', position: [-800, 1650], halfWidthM: 0 },
  { name: 'Weavers Square', position: [1580, -200], halfWidthM: 0 },
  { name: 'Garden Square', position: [2330, 2180], halfWidthM: 0 },
  { name: 'Sailors Square', position: [2560, -1350], halfWidthM: 0 },
  { name: 'Carver Square', position: [-380, -1430], halfWidthM: 0 },
];
