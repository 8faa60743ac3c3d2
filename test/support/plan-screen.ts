import { screen } from '@testing-library/react-native';

import type { TestServices } from './test-services';

export const MUSEUM = { lat: 41.4905, lon: -90.497 };
export const PLAN_PATH = '/plan?toName=Maritime%20Museum&toLat=41.4905&toLon=-90.497';

export const getItineraryCards = () => screen.queryAllByRole('button', { name: /leaving at/ });

export function listPlanRequests({ transitApi }: TestServices) {
  return transitApi.calls
    .filter(({ method }) => method === 'planTrip')
    .map(({ parameters }) => parameters[0]);
}

export const getLastPlanRequest = (services: TestServices) => listPlanRequests(services).at(-1);
