import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { groupPlatforms } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';

import { toInstant } from '../../../../engine/test/build-disruption.ts';
import {
  createPoint,
  createTestPlanner,
  formatItineraries,
} from '../../../../engine/test/plan-test-trip.ts';
import { type GtfsFiles, importTestFeed } from '../../../test/gtfs-files.ts';
import { PATHWAYS_HEADER, STATION_FEED } from '../../../test/station-feed.ts';

const WEST = createPoint(200, 0);
const EAST = createPoint(7000, 0);
const MAIN_ENTRANCE = createPoint(3100, 0);
const FROM_STREET = { origin: MAIN_ENTRANCE, destination: EAST };
const ACROSS_STATION = { origin: WEST, destination: EAST, departAt: toInstant('07:45') };

async function planTrip(request, files: GtfsFiles = {}) {
  const { timetable } = await importTestFeed({ ...STATION_FEED, ...files });
  return createTestPlanner({ lines: timetable })(request);
}

async function listPathwayLegs(request, files?: GtfsFiles) {
  const { itineraries } = await planTrip(request, files);
  return itineraries[0].legs
    .filter((leg) => leg.pathway)
    .map(({ from, to, start, end, pathway }) => ({
      from: from.name,
      to: to.name,
      durationS: (Date.parse(end) - Date.parse(start)) / 1000,
      ...pathway,
    }));
}

async function importStops(files: GtfsFiles = {}) {
  const { timetable } = await importTestFeed({ ...STATION_FEED, ...files });
  return completeSteps(listStops(timetable, completeSteps(listLines(timetable))));
}

function replaceInStops(text: string | RegExp, replacement: string): GtfsFiles {
  return { 'stops.txt': String(STATION_FEED['stops.txt']).replace(text, replacement) };
}

describe('stops', () => {
  test('a platform has the name and access of its station, and an internal code', async () => {
    assert.partialDeepStrictEqual((await importStops())[1], {
      name: 'Central',
      platformCode: '2',
      isCodeInternal: true,
      wheelchairAccess: 'accessible',
      station: { id: 'STN' },
    });
  });

  test('groupPlatforms lists a station once, with the lines of all its platforms', async () => {
    const entries = groupPlatforms(await importStops());

    assert.deepEqual(
      entries.map(({ name, lineIds }) => `${name} ${lineIds.join()}`),
      ['Central M,N', 'West N', 'East M'],
    );
  });

  test('marks the stops at which no trip picks riders up', async () => {
    const stops = (await importStops()).filter(({ hasNoBoarding }) => hasNoBoarding);

    assert.deepEqual(
      stops.map(({ id }) => id),
      ['PF_2', 'East'],
    );
  });
});

describe('pathways', () => {
  test('reaches a platform 90 m from the street through its entrance, in the pathway time', async () => {
    assert.deepEqual(await listPathwayLegs(FROM_STREET), [
      {
        from: 'Central, Main entrance',
        to: 'Central',
        durationS: 240,
        kind: 'enter',
        hasStairs: true,
        hasLift: false,
        toPlatformCode: '1',
      },
    ]);
  });

  test('does not offer a train that leaves before the pathway is walked', async () => {
    const response = await planTrip({ ...FROM_STREET, departAt: toInstant('08:01') });

    assert.equal(formatItineraries(response)[0], 'walk, PF_1 08:06 M East');
  });

  test('leaves a platform through an exit', async () => {
    const legs = await listPathwayLegs({ ...ACROSS_STATION, destination: MAIN_ENTRANCE });

    assert.partialDeepStrictEqual(legs, [
      { kind: 'exit', to: 'Central, Main entrance', durationS: 400 },
    ]);
  });

  for (const time of [{}, { departAt: undefined, arriveBy: toInstant('08:17') }]) {
    test(`counts the pathway between two platforms ${time.arriveBy ? 'with arriveBy' : 'with departAt'}`, async () => {
      const response = await planTrip({ ...ACROSS_STATION, ...time });

      assert.equal(formatItineraries(response)[0], 'West 07:50 N PF_2, walk, PF_1 08:06 M East');
    });
  }

  test('does not enter through a one-way exit', async () => {
    const pathways = `${PATHWAYS_HEADER}\nPF_1,STAIRS,7,0,10\nLIFT,PF_1,5,1,300`;

    const legs = await listPathwayLegs(FROM_STREET, { 'pathways.txt': pathways });

    assert.partialDeepStrictEqual(legs, [{ from: 'Central, Lift entrance' }]);
  });

  test('reaches a platform through its boarding area', async () => {
    const legs = await listPathwayLegs(FROM_STREET, {
      ...replaceInStops('HALL,,,,3,STN', 'AREA,,,,4,PF_1'),
      'pathways.txt': `${PATHWAYS_HEADER}\nSTAIRS,AREA,1,1,70`,
    });

    assert.partialDeepStrictEqual(legs, [{ durationS: 70 }]);
  });

  test('estimates the way from an entrance if the station has no pathways', async () => {
    const legs = await listPathwayLegs(FROM_STREET, { 'pathways.txt': null });

    assert.partialDeepStrictEqual(legs, [{ from: 'Central, Main entrance', durationS: 148 }]);
  });

  test('names the field of a pathway whose traversal_time is not a number', async () => {
    const pathways = `${STATION_FEED['pathways.txt']}\nHALL,PF_1,1,1,long`;

    const { warnings } = await importTestFeed({ ...STATION_FEED, 'pathways.txt': pathways });

    assert.match(warnings.join(), /pathways\.txt.*traversal_time.*long/);
  });
});

describe('step-free trips', () => {
  const STEP_FREE = { ...FROM_STREET, stepFree: true };

  test('take the lift instead of the faster stairs', async () => {
    assert.partialDeepStrictEqual(await listPathwayLegs(STEP_FREE), [
      { from: 'Central, Lift entrance', durationS: 340, hasStairs: false, hasLift: true },
    ]);
  });

  const BARRIERS = {
    'an escalator': { 'pathways.txt': `${PATHWAYS_HEADER}\nSTAIRS,PF_1,4,1,60` },
    'a slope of 9%': { 'pathways.txt': `${PATHWAYS_HEADER},max_slope\nLIFT,PF_1,1,1,60,-0.09` },
    'an inaccessible entrance': replaceInStops(/(LIFT,.*)$/m, '$12'),
    'an inaccessible stop': replaceInStops(/(East,East,.*)$/m, '$12'),
    'an inaccessible trip': {
      'trips.txt':
        'route_id,service_id,trip_id,wheelchair_accessible\nM,daily,M1,2\nM,daily,M2,2\nM,daily,M3,2\nN,daily,N1,1',
    },
  };
  for (const [barrier, files] of Object.entries(BARRIERS)) {
    test(`do not use ${barrier}`, async () => {
      assert.deepEqual(formatItineraries(await planTrip(STEP_FREE, files)), []);
    });
  }
});
