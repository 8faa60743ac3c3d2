import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, mock, test } from 'node:test';

import {
  createDelay,
  createFridayClient,
  FRIDAY_08_00_MS,
  listTimes,
} from '../../../test/arrivals-client.ts';

const CANCELED = 3;
const SKIPPED = 1;
const NO_DATA = 2;

describe('GET /arrivals with realtime', () => {
  beforeEach(() => mock.timers.enable({ apis: ['Date'], now: FRIDAY_08_00_MS }));
  afterEach(() => mock.timers.reset());

  for (const [description, stopId, expectedTime] of [
    ['does not apply to an earlier stop', 'B', '08:10'],
    ['applies to a later stop', 'D', '08:24 realtime'],
  ]) {
    test(`a delay at stop sequence 3 ${description}`, async () => {
      const { getArrivals } = await createFridayClient(
        { 120: 'A 08:05, B 08:10, C 08:15, D 08:20, E 08:25' },
        [createDelay('120-1', 3, 4)],
      );

      assert.deepEqual(listTimes(await getArrivals(stopId)), [expectedTime]);
    });
  }

  test('a NO_DATA stop after a 15-minute delay has the time of the delayed stop', async () => {
    const stopTimeUpdate = [
      { stopId: 'B', arrival: { delay: 900 } },
      { stopId: 'C', scheduleRelationship: NO_DATA },
    ];
    const { getArrivals } = await createFridayClient(
      { 120: 'A 08:00, B 08:05, C 08:10, D 08:30' },
      [{ tripUpdate: { trip: { tripId: '120-1' }, stopTimeUpdate } }],
    );

    assert.deepEqual(listTimes(await getArrivals('C')), ['08:20']);
  });

  test('a delay for sequence 18 of a loop leaves sequence 3 at the same stop unchanged', async () => {
    const stopTimes = Array.from(
      { length: 19 },
      (_, index) => `${index === 2 || index === 17 ? 'X' : `S${index}`} 08:${11 + index}`,
    );
    const { getArrivals } = await createFridayClient({ L: stopTimes.join() }, [
      createDelay('L-1', 18, 5),
    ]);

    assert.deepEqual(listTimes(await getArrivals('X')), ['08:13', '08:33 realtime']);
  });

  test('a prediction observed 121 s ago is replaced by the scheduled time', async () => {
    const { getArrivals } = await createFridayClient({ 120: 'A 08:10, B 08:20' }, [
      createDelay('120-1', 1, 4),
    ]);

    mock.timers.tick(121_000);

    assert.deepEqual(listTimes(await getArrivals('A')), ['08:10']);
  });

  test('lists a late vehicle after its scheduled time, in predicted order', async () => {
    const { getArrivals } = await createFridayClient(
      { 120: ['A 07:40, B 08:20', 'A 08:05, B 08:45'] },
      [createDelay('120-1', 1, 30)],
    );

    assert.deepEqual(listTimes(await getArrivals('A')), ['08:05', '08:10 realtime']);
  });

  test('lists an early fourth vehicle among the next 3', async () => {
    const trips = ['05', '10', '15', '20'].map((minutes) => `A 08:${minutes}, B 09:${minutes}`);
    const { getArrivals } = await createFridayClient({ 120: trips }, [createDelay('120-4', 1, -8)]);

    assert.deepEqual(listTimes(await getArrivals('A')), ['08:05', '08:10', '08:12 realtime']);
  });

  test('omits an early vehicle that has passed the stop', async () => {
    const { getArrivals } = await createFridayClient({ 120: 'A 08:02, B 08:06, C 08:10' }, [
      createDelay('120-1', 2, -4),
    ]);

    assert.deepEqual(await getArrivals('A'), []);
  });

  test('a CANCELED trip has the status cancelled', async () => {
    const { getArrivals } = await createFridayClient({ 120: 'A 08:10, B 08:20' }, [
      { tripUpdate: { trip: { tripId: '120-1', scheduleRelationship: CANCELED } } },
    ]);

    assert.partialDeepStrictEqual(await getArrivals('A'), [{ status: 'cancelled' }]);
  });

  test('a SKIPPED stop has the status skipped', async () => {
    const { getArrivals } = await createFridayClient({ 120: 'A 08:10, B 08:20, C 08:30' }, [
      {
        tripUpdate: {
          trip: { tripId: '120-1' },
          stopTimeUpdate: [{ stopId: 'B', scheduleRelationship: SKIPPED }],
        },
      },
    ]);

    assert.partialDeepStrictEqual(await getArrivals('B'), [{ status: 'skipped' }]);
  });

  test("attaches the vehicle's position", async () => {
    const { getArrivals } = await createFridayClient({ 120: 'A 08:10, B 08:20' }, [
      {
        vehicle: {
          trip: { tripId: '120-1' },
          vehicle: { id: '7' },
          position: { latitude: 1.5, longitude: 2.5 },
        },
      },
    ]);

    assert.partialDeepStrictEqual(await getArrivals('A'), [
      {
        vehicleId: '7',
        vehiclePosition: {
          lat: 1.5,
          lon: 2.5,
          bearing: null,
          observedAt: '2026-06-05T08:00:00.000Z',
        },
      },
    ]);
  });
});
