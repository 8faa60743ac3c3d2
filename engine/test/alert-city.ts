import { calculateBounds, type Line, type Stop, toPoint } from '@ochava/contract';

import {
  createTestElement,
  importTestElements,
  offsetCoordinate,
} from '../../server/test/osm-fixtures.ts';
import { createAlertRouter } from '../src/alerts/alert-router.ts';
import { LineNetwork, measurePath } from '../src/alerts/line-network.ts';
import { PlaceIndex } from '../src/search/place-index.ts';
import { StreetRouter } from '../src/streets/street-router.ts';

/** The avenues are listed from west to east and are 100 m apart, starting at longitude 0. */
const AVENUE_NAMES = [
  'Ash',
  'Birch',
  'Cedar',
  'Dogwood',
  'Elm',
  'Fir',
  'Ginkgo',
  'Hazel',
  'Ivy',
  'Juniper',
];
const STREETS = [
  { northM: 100, tags: { name: 'Hill Street' } },
  { northM: 0, tags: { name: 'Main Street' } },
  // Mill Street is one-way toward the west.
  { northM: -100, tags: { name: 'Mill Street', oneway: '-1' } },
  { northM: -200, tags: { name: 'Canal Street' } },
];

const { streetGraph, gazetteer } = importTestElements([
  ...STREETS.map(({ northM, tags }) => {
    const positions = AVENUE_NAMES.map((_, index) => `${index * 100},${northM}`);
    return createTestElement(positions.join(' '), {
      highway: 'residential',
      name: tags.name,
      oneway: tags.oneway ?? 'no',
    });
  }),
  ...AVENUE_NAMES.map((name, index) => {
    const positions = STREETS.map(({ northM }) => `${index * 100},${northM}`);
    return createTestElement(positions.join(' '), {
      highway: 'residential',
      name: `${name} Avenue`,
    });
  }),
]);

function createStops(prefix: string, eastOffsetsM: readonly number[], northM: number): Stop[] {
  return eastOffsetsM.map((eastM) => ({
    id: `${prefix}${eastM}`,
    code: `${northM < 0 ? 1 : 2}${eastM}`,
    name: `Stop ${prefix}${eastM}`,
    ...toPoint(offsetCoordinate(eastM, northM)),
    lineIds: ['route-120', 'route-L'],
  }));
}

function createLine(shortName: string, routes: readonly [path: string, stops: Stop[]][]): Line {
  const directions = routes.map(([path, stops], index) => ({
    directionId: index === 0 ? (0 as const) : (1 as const),
    headsign: `Terminus ${index}`,
    shape: [...createTestElement(path, {}).coordinates],
    stopIds: stops.map(({ id }) => id),
  }));
  const colors = { color: '#00767F', textColor: '#FFFFFF' };
  return {
    id: `route-${shortName}`,
    shortName,
    longName: '',
    ...colors,
    vehicleType: 'bus',
    shape: [],
    stopIds: [],
    directions,
  };
}

const eastboundStops = createStops('E', [50, 250, 450, 650, 850], -5);
const westboundStops = createStops('W', [850, 650, 450, 250, 50], 5);
const stops = [...eastboundStops, ...westboundStops];
const lines = [
  createLine('120', [
    ['50,0 850,0', eastboundStops],
    ['850,0 50,0', westboundStops],
  ]),
  createLine('L', [['50,0 900,0 50,0', stops]]),
];
const city = {
  name: 'Grid',
  countryCode: 'US',
  timeZone: 'America/Chicago',
  center: { lat: 0, lon: 0 },
  bounds: calculateBounds(stops),
};
const placeIndex = new PlaceIndex({ gazetteer, stops, city });

const network = new LineNetwork({ lines, stops });

/** Returns a router for the grid's streets and the main paths of `lineNetwork`. */
export function createGridRouter(lineNetwork = network, graph = streetGraph) {
  return createAlertRouter(graph, () =>
    lineNetwork.lines.flatMap(({ id, vehicleType }) =>
      lineNetwork
        .listDirections(id, null)
        .map((direction) => ({ ...direction, vehicleType, stops: measurePath(direction).stops })),
    ),
  );
}

/** In this street grid, line 120 runs both ways on Main Street, and line L loops out and back on it. */
export const ALERT_CITY = {
  city,
  lines,
  stops,
  streetGraph,
  placeIndex,
  router: createGridRouter(),
};

export const ALERT_GEOGRAPHY = {
  network,
  streetRouter: new StreetRouter(streetGraph),
  router: ALERT_CITY.router,
  placeIndex,
  timeZone: city.timeZone,
  timetableHash: 'grid',
};
