import {
  calculateBounds,
  type City,
  type Line,
  type LineDirection,
  type Stop,
  toCoordinate,
} from '@ochava/contract';

function createStop(
  code: string,
  name: string,
  [lat, lon]: [number, number],
  lineIds: string[],
): Stop {
  return { id: code, code, name, lat, lon, lineIds };
}

/**
 * The stops of line 120 toward South Terminal, about 550 m apart, followed by the terminus of line
 * 107.
 */
export const FAKE_STOPS = {
  northHills: createStop('4510', 'North Hills', [41.5055, -90.5], ['120']),
  market: createStop('4512', 'Central Ave & Market St', [41.5005, -90.5], ['120', '107']),
  harbor: createStop('4514', 'Central Ave & Harbor Ave', [41.4955, -90.5], ['120', '107']),
  park: createStop('4516', 'Independence Park', [41.4905, -90.5], ['120', '107']),
  southTerminal: createStop('4518', 'South Terminal', [41.4855, -90.5], ['120']),
  oakwood: createStop('7020', 'Oakwood', [41.4905, -90.51], ['107']),
};

function createDirection(directionId: 0 | 1, stops: readonly Stop[]): LineDirection {
  return {
    directionId,
    headsign: stops.at(-1)?.name ?? '',
    shape: stops.map(toCoordinate),
    stopIds: stops.map(({ id }) => id),
  };
}

function createLine(id: string, longName: string, color: string): Line {
  const stops = Object.values(FAKE_STOPS).filter(({ lineIds }) => lineIds.includes(id));
  const outbound = createDirection(0, stops);
  return {
    id,
    shortName: id,
    longName,
    color,
    textColor: '#FFFFFF',
    vehicleType: 'bus',
    shape: outbound.shape,
    stopIds: outbound.stopIds,
    directions: [outbound, createDirection(1, [...stops].reverse())],
  };
}

export const FAKE_LINES = {
  120: createLine('120', 'North Hills – South Terminal', '#00767F'),
  107: createLine('107', 'Market Street – Oakwood', '#C62828'),
};

export const FAKE_CITY: City = {
  name: 'Port Alder',
  countryCode: 'US',
  currency: 'USD',
  timeZone: 'America/Regina',
  center: { lat: 41.5, lon: -90.5 },
  bounds: calculateBounds(Object.values(FAKE_STOPS)),
  fareRules: {
    busFareId: 'standard',
    bikeFareId: 'bike',
    transferWindowMin: 60,
    freeTransferCount: 1,
  },
};
