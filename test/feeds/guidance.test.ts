import assert from 'node:assert/strict';
import { test } from 'node:test';

import { completeSteps } from '@ochava/engine/common/steps.ts';
import { createTripPlanner } from '@ochava/engine/planning/trip-planner.ts';

import { sampleBusItineraries } from '../guidance/sample-itineraries.ts';
import { formatScore, scoreGuidance } from '../guidance/score-guidance.ts';
import { loadRealCity } from './real-data.ts';

const FIRST_DEPARTURE_MS = Date.parse('2027-03-10T07:00:00-03:00');

test('noisy GPS traces of 200 Rosario itineraries give one timely "Next stop is yours" in 99% of bus legs', async (context) => {
  const { timetable, streetGraph, footpaths, city, fares, stops } = await loadRealCity('rosario');
  const planTrip = createTripPlanner({
    timetable: timetable.data,
    streetGraph,
    footpaths,
    tariff: { ...city, fares },
  });
  const liveData = { nowMs: FIRST_DEPARTURE_MS, tripUpdates: [], alerts: [], bikeStations: [] };
  const itineraries = await sampleBusItineraries({
    count: 200,
    seed: 1,
    points: stops,
    firstDepartureMs: FIRST_DEPARTURE_MS,
    planTrip: async (request) => {
      const result = completeSteps(planTrip(request, liveData));
      return 'itineraries' in result ? result.itineraries : [];
    },
  });

  const score = scoreGuidance(itineraries);

  context.diagnostic(formatScore(score));
  assert.ok(score.timelyCount >= 0.99 * score.busLegCount, formatScore(score));
});
