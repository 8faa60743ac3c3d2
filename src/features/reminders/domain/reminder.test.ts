import type { Arrival, Itinerary } from '@ochava/contract';

import { DEFAULT_TRIP_OPTIONS } from '@/core/settings/trip-options';
import type { TripRequest } from '@/core/transit/trip-request';

import {
  buildArrival,
  buildBusItinerary,
  buildWalkLeg,
  FAKE_DESTINATION,
  getInstantIn,
} from '../../../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../../../dev/fakes/fake-city';
import { applyPrediction, createTripReminder } from './reminder';

const LINE = FAKE_LINES[120];
const TRIP: TripRequest = {
  origin: 'currentLocation',
  destination: FAKE_DESTINATION,
  time: { kind: 'arriveBy', instant: getInstantIn(60) },
  options: DEFAULT_TRIP_OPTIONS,
};

describe('the id of the reminder of a walk', () => {
  function buildWalk(startMinute: number): Itinerary {
    const legs = [buildWalkLeg(FAKE_CITY.center, FAKE_DESTINATION, [startMinute, 60])];
    return buildBusItinerary(LINE, 0, { id: 'walk', legs });
  }

  test('stays the same if a new location changes the time to leave', () => {
    expect(createTripReminder(TRIP, buildWalk(41)).id).toBe(
      createTripReminder(TRIP, buildWalk(40)).id,
    );
  });

  test('differs for another destination', () => {
    const walk = buildWalk(40);
    const otherTrip = { ...TRIP, destination: { ...FAKE_DESTINATION, lat: 41.4 } };

    expect(createTripReminder(otherTrip, walk).id).not.toBe(createTripReminder(TRIP, walk).id);
  });
});

describe('a reminder to board at a temporary stop', () => {
  function applyVisit(visit: Arrival) {
    const itinerary = buildBusItinerary(LINE, 20);
    itinerary.legs[1].fromStopId = 'temporary-1';
    const trip = { ...visit, stopTimes: [visit], serverTime: getInstantIn(0) };
    return applyPrediction(createTripReminder(TRIP, itinerary), trip);
  }

  test('follows the delay at the skipped stop that it replaces', () => {
    const visit = buildArrival(LINE, 25, { status: 'skipped' });

    expect(applyVisit(visit)).toMatchObject({
      status: 'pending',
      boarding: { time: visit.arrivalTime },
    });
  });

  test('is cancelled with its trip', () => {
    expect(applyVisit(buildArrival(LINE, 20, { status: 'cancelled' })).status).toBe('cancelled');
  });
});
