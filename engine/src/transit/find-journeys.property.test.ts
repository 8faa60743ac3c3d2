import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { buildDisruption, TEST_DATE, toInstant } from '../../test/build-disruption.ts';
import { buildTimetable, buildTripUpdate } from '../../test/build-timetable.ts';
import {
  canTransfer,
  listAllowedRides,
  listReferenceJourneys,
} from '../../test/reference-search.ts';
import { searchTransit } from '../../test/search-transit.ts';
import { Timetable } from '../timetable/timetable.ts';

const RUN_PARAMETERS = { seed: 4512, numRuns: 500 };
const STOP_IDS = [...'ABCDEFGHIJKL'];
const LINE_COUNT = 6;
const VISIT_COUNT = 4;
/** Generated times are minutes after this midnight, so trips of two service days interleave. */
const SATURDAY_START_MINUTE = 24 * 60;

const generateInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const generateArray = (item, length) => fc.array(item, { minLength: length, maxLength: length });
const rareFlag = generateInteger(0, 11).map((value) => value === 11);
const stopId = fc.noBias(fc.constantFrom(...STOP_IDS));
const walks = fc.dictionary(stopId, generateInteger(0, 300), { minKeys: 1, maxKeys: 2 });

const visit = fc.record({
  hopMinutes: generateInteger(0, 9),
  dwellMinutes: generateInteger(0, 1),
  addedDelayMinutes: generateInteger(0, 4),
  isSkipped: rareFlag,
});
const trip = fc.record({
  weekday: fc.constantFrom('friday', 'saturday'),
  startMinute: generateInteger(0, 90),
  realtime: fc.constantFrom('none', 'none', 'none', 'delayed', 'delayed', 'cancelled'),
  visits: generateArray(visit, VISIT_COUNT),
});
const line = fc.record({
  stops: generateArray(
    fc.record({ stopId, hasNoPickup: rareFlag, hasNoDropOff: rareFlag }),
    VISIT_COUNT,
  ),
  trips: generateArray(trip, 5),
});
const disruption = fc.record({
  lineIndex: generateInteger(0, LINE_COUNT - 1),
  position: generateInteger(0, VISIT_COUNT - 2),
  startMinute: generateInteger(0, 60),
  endMinute: generateInteger(61, 120),
});
const ruleLineId = fc.option(
  generateInteger(0, LINE_COUNT - 1).map((index) => `L${index}`),
  { nil: undefined, freq: 2 },
);
const rule = fc.record({
  /** Selects a stop, or one direction of a footpath. */
  pairIndex: generateInteger(0, 999),
  fromLineId: ruleLineId,
  toLineId: ruleLineId,
  minTimeS: fc.noBias(fc.constantFrom(0, 360, 900, Infinity)),
});
const scenarios = fc.record({
  rules: fc.array(rule, { maxLength: 16, size: 'max' }),
  lines: generateArray(line, LINE_COUNT),
  closure: disruption,
  cut: disruption,
  footpaths: fc.uniqueArray(
    fc.tuple(stopId, stopId, generateInteger(0, 300)).filter(([from, to]) => from < to),
    { selector: ([from, to]) => from + to, maxLength: 8 },
  ),
  from: walks,
  to: walks,
  minute: generateInteger(0, 50),
  maxRideCount: generateInteger(2, 4),
  avoidsCuts: fc.boolean(),
  isArriveBy: fc.boolean(),
});

const toClockText = (minute) => `00:${SATURDAY_START_MINUTE + minute}`;
const toSeconds = (minute) => (SATURDAY_START_MINUTE + minute) * 60;
const getRequestedMinute = ({ minute, isArriveBy }) => (isArriveBy ? 120 - minute : minute);

function listTrips({ lines }) {
  return lines.flatMap(({ stops, trips }, lineIndex) =>
    trips.map((item, tripIndex) => {
      let minute = item.startMinute;
      let delayMinutes = 0;
      const visits = item.visits.map((timing, position) => ({
        ...stops[position],
        arrivalMinute: (minute += timing.hopMinutes),
        departureMinute: (minute += timing.dwellMinutes),
        delayMinutes: item.realtime === 'delayed' ? (delayMinutes += timing.addedDelayMinutes) : 0,
        isSkipped: item.realtime === 'delayed' && timing.isSkipped,
      }));
      return { ...item, lineId: `L${lineIndex}`, tripId: `L${lineIndex}-${tripIndex + 1}`, visits };
    }),
  );
}

function describeDisruption({ lines }, { lineIndex, position, startMinute, endMinute }) {
  const stopIds = lines[lineIndex].stops.slice(position, position + 2).map((stop) => stop.stopId);
  return {
    lineId: `L${lineIndex}`,
    stopId: stopIds[0],
    stopIds,
    start: toSeconds(startMinute),
    end: toSeconds(endMinute),
    period: { start: toInstant(toClockText(startMinute)), end: toInstant(toClockText(endMinute)) },
  };
}

function describeStopTimes({ weekday, visits }) {
  const formatMinute = (minute) => (weekday === 'friday' ? toClockText(minute) : `00:${minute}`);
  const texts = visits.map(
    (item) =>
      `${item.stopId} ${formatMinute(item.arrivalMinute)}-${formatMinute(item.departureMinute)}` +
      (item.hasNoPickup ? ' no-pickup' : '') +
      (item.hasNoDropOff ? ' no-drop-off' : ''),
  );
  return { stopTimes: texts.join(', '), weekdays: [weekday] };
}

function describeUpdate({ tripId, weekday, realtime, visits }) {
  const delays = visits.map(({ delayMinutes }) => delayMinutes * 60);
  return {
    tripId,
    serviceDate: weekday === 'friday' ? TEST_DATE : toInstant('24:00').slice(0, 10),
    isCancelled: realtime === 'cancelled',
    arrivalDelays: delays,
    departureDelays: delays,
    skippedPositions: [...visits.keys()].filter((position) => visits[position].isSkipped),
  };
}

function listRules({ rules, footpaths }) {
  const pairs = [
    ...STOP_IDS.map((id) => [id, id]),
    ...footpaths.flatMap(([from, to]) => [
      [from, to],
      [to, from],
    ]),
  ];
  return rules.map((item) => {
    const [fromStopId, toStopId] = pairs[item.pairIndex % pairs.length];
    return { ...item, fromStopId, toStopId };
  });
}

function addTransferRules(timetable, scenario) {
  const toSide = (id, lineId) => ({
    stop: timetable.findStopIndex(id),
    lineIndex: timetable.findLineIndex(lineId),
  });
  const transferRules = listRules(scenario).map((item) => ({
    from: toSide(item.fromStopId, item.fromLineId),
    to: toSide(item.toStopId, item.toLineId),
    kind: item.minTimeS === Infinity ? 'forbidden' : 'minimumTime',
    minTimeS: item.minTimeS,
  }));
  return new Timetable({ ...timetable.data, transferRules });
}

function runRouter(scenario, { isRefined }) {
  const trips = listTrips(scenario);
  const lines = [...Map.groupBy(trips, ({ lineId }) => lineId)].map(([lineId, lineTrips]) => [
    lineId,
    lineTrips.map(describeStopTimes),
  ]);
  const mondayTrip = STOP_IDS.map((id) => `${id} 12:00`).join(', ');
  const timetable = buildTimetable({ ...Object.fromEntries(lines), allStops: mondayTrip }, [
    'monday',
  ]);

  const time = toClockText(getRequestedMinute(scenario));
  const observedAtMs = Date.parse(toInstant(time));
  const tripUpdates = trips
    .filter(({ realtime }) => realtime !== 'none')
    .map((item) => buildTripUpdate(timetable, { ...describeUpdate(item), observedAtMs }));
  const closure = describeDisruption(scenario, scenario.closure);
  const cut = describeDisruption(scenario, scenario.cut);
  const alerts = [
    buildDisruption(
      'detour',
      { lineId: closure.lineId, closedStopIds: [closure.stopId] },
      closure.period,
    ),
    buildDisruption('cut', { lineId: cut.lineId, stopIds: cut.stopIds }, cut.period),
  ];
  return searchTransit(addTransferRules(timetable, scenario), {
    ...scenario,
    time,
    tripUpdates,
    alerts,
    isRefined,
  });
}

function toReferenceScenario(scenario) {
  const cut = describeDisruption(scenario, scenario.cut);
  const isCutValid = cut.stopIds[0] !== cut.stopIds[1];
  const trips = listTrips(scenario)
    .filter(({ realtime }) => realtime !== 'cancelled')
    .map(({ tripId, lineId, visits }) => ({
      tripId,
      lineId,
      visits: visits.map((item) => ({
        stopId: item.stopId,
        arrivalTime: toSeconds(item.arrivalMinute + item.delayMinutes),
        departureTime: toSeconds(item.departureMinute + item.delayMinutes),
        canBoard: !item.hasNoPickup && !item.isSkipped,
        canAlight: !item.hasNoDropOff && !item.isSkipped,
      })),
    }));
  return {
    ...scenario,
    trips,
    rules: listRules(scenario),
    closure: describeDisruption(scenario, scenario.closure),
    avoidedCut: scenario.avoidsCuts && isCutValid ? cut : undefined,
  };
}

/**
 * Returns the seconds from the requested time to the arrival (or departure, for arrive-by), or
 * Infinity if the journey violates the requested time.
 */
function measureSpanS(scenario, { startTime, endTime }) {
  const time = toSeconds(getRequestedMinute(scenario));
  if (scenario.isArriveBy) return endTime <= time ? time - startTime : Infinity;
  return startTime >= time ? endTime - time : Infinity;
}

function measureRidesSpanS(scenario, rides) {
  return measureSpanS(scenario, {
    startTime: rides.at(0).departureTime - scenario.from[rides.at(0).from],
    endTime: rides.at(-1).arrivalTime + scenario.to[rides.at(-1).to],
  });
}

function findReferenceParetoSet(scenario) {
  const spansByRideCount = new Map();
  for (const journey of listReferenceJourneys(toReferenceScenario(scenario))) {
    const spanS = measureSpanS(scenario, journey);
    if (spanS < Math.min(...spansByRideCount.values()))
      spansByRideCount.set(journey.rideCount, spanS);
  }
  return [...spansByRideCount];
}

test('finds the same best time for each ride count as an exhaustive reference search', async () => {
  const rideCounts = new Set();

  const property = fc.property(scenarios, (scenario) => {
    const journeys = runRouter(scenario, { isRefined: false });
    for (const rides of journeys) rideCounts.add(rides.length);

    const paretoSet = journeys.map((rides) => [rides.length, measureRidesSpanS(scenario, rides)]);
    assert.deepEqual(paretoSet, findReferenceParetoSet(scenario));
  });

  await fc.assert(property, RUN_PARAMETERS);
  assert.ok(rideCounts.has(3), 'no scenario needs 2 transfers');
});

test('a refined journey has only rides and transfers that the reference allows', async () => {
  const property = fc.property(scenarios, (scenario) => {
    const reference = toReferenceScenario(scenario);
    const allowedRides = listAllowedRides(reference);

    for (const rides of runRouter(scenario, { isRefined: true })) {
      assert.ok(measureRidesSpanS(scenario, rides) < Infinity);
      assert.ok(rides.every((ride) => allowedRides.some((item) => isDeepStrictEqual(item, ride))));
      assert.ok(rides.slice(1).every((ride, index) => canTransfer(reference, rides[index], ride)));
    }
  });

  await fc.assert(property, RUN_PARAMETERS);
});
