import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  calculateDistanceMeters,
  type PlanRequest,
  planRequestSchema,
  type Point,
} from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { createTripPlanner } from '@ochava/engine/planning/trip-planner.ts';
import { okAsync } from 'neverthrow';

import { planOffer } from '@/features/guidance/data/plan-offer';
import {
  getDestination,
  type GuidanceState,
  type RouteOffer,
} from '@/features/guidance/domain/guidance-state';
import { getProblemKey } from '@/features/guidance/domain/replanning';
import { getNextOnwardStop } from '@/features/guidance/domain/vehicle-deviations';

import { RIDER_KINDS } from '../../dev/riders/rider-kinds.ts';
import { sampleBusItineraries } from '../guidance/sample-itineraries.ts';
import {
  formatApproachScore,
  formatTruthScore,
  replayRider,
  scoreGuidance,
} from '../guidance/score-guidance.ts';
import { loadRealCity } from './real-data.ts';

const FIRST_DEPARTURE_MS = Date.parse('2027-03-10T07:00:00-03:00');

const TRIP_COUNT = 200;
const REPLANNING_TRIP_COUNT = 50;

async function sampleRosario() {
  const { plannerData, stops, lines } = await loadRealCity('rosario');
  const planTrip = createTripPlanner(plannerData);
  const liveData = { nowMs: FIRST_DEPARTURE_MS, tripUpdates: [], alerts: [], bikeStations: [] };
  const planItineraries = (request: PlanRequest) => {
    const result = completeSteps(planTrip(planRequestSchema.parse(request), liveData));
    return 'itineraries' in result ? result.itineraries : [];
  };
  const itineraries = await sampleBusItineraries({
    // Some trips do not allow a kind of rider; for example, nobody stays on board at a terminus.
    count: 1.2 * TRIP_COUNT,
    seed: 1,
    points: stops,
    firstDepartureMs: FIRST_DEPARTURE_MS,
    planTrip: async (request) => planItineraries(request),
  });
  return { itineraries, network: { stops, lines }, planItineraries };
}

const sample = sampleRosario();

for (const kind of RIDER_KINDS) {
  test(`on 200 Rosario itineraries, guidance for a rider of kind ${kind} meets the accuracy targets`, async (context) => {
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

/** Asserts that the new legs lead from the rider to the destination, in order and in the future. */
function assertOfferIsUsable(offer: RouteOffer, state: GuidanceState, nowMs: number) {
  const origin = state.deviation === 'passedStop' ? getNextOnwardStop(state) : state.track.at(-1);
  assert.ok(origin);
  // The planner rounds times to seconds.
  let previous: { point: Point; timeMs: number } = { point: origin, timeMs: nowMs - 1000 };

  for (const { from, to, start, end } of offer.legs.slice(offer.firstNewLegIndex)) {
    assert.ok(calculateDistanceMeters(previous.point, from) <= 50, `gap before ${from.name}`);
    assert.ok(Date.parse(start) >= previous.timeMs, `the leg at ${start} starts too early`);
    previous = { point: to, timeMs: Date.parse(end) };
  }
  assert.ok(calculateDistanceMeters(previous.point, getDestination(state)) <= 50);
}

for (const kind of ['staysOnBoard', 'getsOffEarly', 'missesBus', 'walksAlongLine'] as const) {
  test(`in Rosario, a rider of kind ${kind} is offered a usable route`, async (context) => {
    const { itineraries, network, planItineraries } = await sample;
    const transitApi = {
      getAlerts: () => okAsync({ alerts: [], notices: [] }),
      getBikeStations: () => okAsync([]),
      planTrip: (request: PlanRequest) =>
        okAsync({ itineraries: planItineraries(request), nextDepartureAt: null }),
    };
    const replays = itineraries
      .slice(0, REPLANNING_TRIP_COUNT)
      .flatMap((itinerary, index) => replayRider(kind, itinerary, network, index + 1) ?? [])
      .filter(({ finalState }) => getProblemKey(finalState) !== null);

    let offerCount = 0;
    for (const { finalState: state, samples } of replays) {
      const now = new Date(samples.at(-1)?.timeMs ?? 0);
      const offer = await planOffer({ transitApi, state, now, cachedAlerts: [] }).unwrapOr(null);
      if (!offer) continue;
      assertOfferIsUsable(offer, state, now.getTime());
      offerCount++;
    }

    const summary = `${offerCount} offers for ${replays.length} problems`;
    context.diagnostic(summary);
    assert.ok(replays.length >= REPLANNING_TRIP_COUNT / 2, summary);
    assert.ok(offerCount >= 0.95 * replays.length, summary);
  });
}
