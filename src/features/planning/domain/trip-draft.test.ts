import { DEFAULT_TRIP_OPTIONS } from '@/core/settings/trip-options';

import { buildTripParams, parseTripDraft } from './trip-draft';

const MUSEUM = { name: 'Maritime Museum', lat: 41.4905, lon: -90.497 };

test.each([
  { origin: 'currentLocation', destination: MUSEUM, time: { kind: 'now' } },
  {
    origin: MUSEUM,
    destination: 'currentLocation',
    time: { kind: 'arriveBy', instant: '2026-03-05T14:00:00.000Z' },
  },
] as const)('the route parameters of a trip restore it: %j', (trip) => {
  const params = buildTripParams({ ...trip, options: DEFAULT_TRIP_OPTIONS });

  expect(parseTripDraft(params)).toEqual({ ...trip, linkedModes: null });
});
