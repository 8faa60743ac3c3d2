import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planRequestSchema } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { createTripPlanner } from '@ochava/engine/planning/trip-planner.ts';

import { RIDER_KINDS } from '../../dev/riders/rider-kinds.ts';
import { sampleBusItineraries } from '../guidance/sample-itineraries.ts';
import {
  formatApproachScore,
  formatTruthScore,
  scoreGuidance,
} from '../guidance/score-guidance.ts';
import { loadRealCity } from './real-data.ts';

const FIRST_DEPARTURE_MS = Date.parse('2027-03-10T07:00:00-03:00');

const TRIP_COUNT = 200;

async function sampleRosario() {
  const { plannerData, stops, lines } = await loadRealCity('rosario');
  const planTrip = createTripPlanner(plannerData);
  const liveData = { nowMs: FIRST_DEPARTURE_MS, tripUpdates: [], alerts: [], bikeStations: [] };
  const itineraries = await sampleBusItineraries({
    // Some trips do not allow a kind of rider; for example, nobody stays on board at a terminus.
    count: 1.2 * TRIP_COUNT,
    seed: 1,
    points: stops,
    firstDepartureMs: FIRST_DEPARTURE_MS,
    planTrip: async (request) => {
      const result = completeSteps(planTrip(planRequestSchema.parse(request), liveData));
      return 'itineraries' in result ? result.itineraries : [];
    },
  });
  return { itineraries, network: { stops, lines } };
}

const sample = sampleRosario();

for (const kind of RIDER_KINDS) {
  test(`on 200 Rosario itineraries, a rider of kind ${kind} is told the truth`, async (context) => {
    const { itineraries, network } = await sample;

    const score = scoreGuidance(kind, itineraries, network, { maxCount: TRIP_COUNT });

    context.diagnostic(formatTruthScore(score));
    assert.equal(score.tripCount, TRIP_COUNT);
    assert.ok(score.falseTopics.length <= 0.01 * TRIP_COUNT, formatTruthScore(score));
    assert.ok(score.toldCount >= 0.95 * TRIP_COUNT, formatTruthScore(score));
  });
}

test('200 Rosario itineraries give one timely "Next stop is yours" in 99% of bus legs', async (context) => {
  const { itineraries, network } = await sample;

  const score = scoreGuidance('followsPlan', itineraries, network, { maxCount: TRIP_COUNT });

  context.diagnostic(formatApproachScore(score));
  assert.ok(score.timelyCount >= 0.99 * score.busLegCount, formatApproachScore(score));
});
