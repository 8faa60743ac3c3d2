import { offsetPoint } from '@ochava/contract';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { getButton } from './render-app';
import { createTestServices, seedStore, type TestServices } from './test-services';

export const STAR_107 = { id: '107', shortName: '107' };

export const getLineRow = (lineName: string) => getButton(new RegExp(`^Line ${lineName} to`));

/** Creates services whose `favorite-stops` store holds `state`. */
export function createServicesWithFavorites(state: {
  favorites?: object[];
  starredLines?: object[];
}) {
  const services = createTestServices();
  seedStore(services, 'favorite-stops', { favorites: [], ...state });
  return services;
}

export function countArrivalRequests({ transitApi }: TestServices) {
  return transitApi.calls.filter(({ method }) => method.startsWith('getArrivals')).length;
}

/** Line 120 runs in one direction only, so South Terminal is a drop-off stop. */
export function buildDropOffRecords() {
  const { southTerminal, park } = FAKE_STOPS;
  return {
    stops: [
      park,
      { ...southTerminal, ...offsetPoint(park, { northM: -100 }), hasNoBoarding: true },
    ],
    lines: [{ ...FAKE_LINES[120], directions: FAKE_LINES[120].directions.slice(0, 1) }],
    arrivals: [buildArrival(FAKE_LINES[120], 4, { stopId: park.id })],
  };
}
