import type { BusLeg, StopTime } from '@ochava/contract';

import { buildArrival, buildBusItinerary } from '../../../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../../../dev/fakes/fake-city';
import { listItineraryChanges } from './itinerary-change';
import { retimeItinerary } from './retime-itinerary';

const LINE = FAKE_LINES[120];

function listChangeKinds(stopTimes: StopTime[] | null, itinerary = buildBusItinerary(LINE, 5)) {
  const now = new Date();
  const { tripId, serviceDate } = itinerary.legs[1] as BusLeg;
  const trips = [{ tripId, serviceDate, stopTimes }];
  const status = { now, trips, alerts: [], stops: undefined, stations: undefined };
  return listItineraryChanges(retimeItinerary(itinerary, trips, now), status).map(
    ({ kind }) => kind,
  );
}

test('a delay alone is no change', () => {
  expect(listChangeKinds([buildArrival(LINE, 12)])).toEqual([]);
});

test('a late vehicle has not departed at its planned time', () => {
  expect(listChangeKinds([buildArrival(LINE, 4)], buildBusItinerary(LINE, -3))).toEqual([]);
});

test('a delay beyond the wait of a transfer misses the connection', () => {
  const itinerary = buildBusItinerary(LINE, 5);
  const legs = [...itinerary.legs.slice(0, 2), buildBusItinerary(FAKE_LINES[107], 13).legs[1]];

  expect(listChangeKinds([buildArrival(LINE, 12)], { ...itinerary, legs })).toEqual([
    'missedConnection',
  ]);
});

test('a vehicle whose next visit follows the boarding stop has passed it', () => {
  expect(listChangeKinds([buildArrival(LINE, 2, { stopSequence: 99 })])).toEqual(['vehiclePassed']);
});

test('a trip that the server no longer has is unlisted', () => {
  expect(listChangeKinds(null)).toEqual(['unlisted']);
});

test('a skipped visit closes the stop', () => {
  expect(listChangeKinds([buildArrival(LINE, 5, { status: 'skipped' })])).toEqual(['stopClosed']);
});

test('a visit at another platform is a platform change', () => {
  const visit = buildArrival(LINE, 5);
  const platformChange = {
    from: { stopId: visit.stopId, name: 'Bay 1' },
    to: { stopId: 'bay-2', name: 'Bay 2' },
  };

  expect(listChangeKinds([{ ...visit, stopId: 'bay-2', platformChange }])).toEqual([
    'platformChanged',
  ]);
});
