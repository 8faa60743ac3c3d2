import { randomUUID } from 'node:crypto';

import { createHttpTransitApi } from '@/core/api/http-transit-api';
import { unwrapResult } from '@/core/api/query-client';
import type { TransitApi } from '@/core/api/transit-api';

import { createFakeTransitApi } from '../../dev/fakes/fake-transit-api.ts';
import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards.ts';
import { expect, test as browserTest } from './support/fixtures.ts';

const IMPLEMENTATIONS = {
  FakeTransitApi: () => createFakeTransitApi(),
  'the server': (baseUrl: string) => createHttpTransitApi({ baseUrl, fetchResponse: fetch }),
};

for (const [implementationName, createApi] of Object.entries(IMPLEMENTATIONS)) {
  const test = browserTest.extend<{ api: TransitApi }>({
    api: ({ apiBaseUrl }, provideFixture) => provideFixture(createApi(apiBaseUrl)),
  });

  test.describe(`the TransitApi contract of ${implementationName}`, () => {
    test("the fares include the city's bus fare", async ({ api }) => {
      const { fareRules } = await unwrapResult(api.getCity());

      expect((await unwrapResult(api.getFares())).map(({ id }) => id)).toContain(
        fareRules.busFareId,
      );
    });

    test('line 120 and stop 4512 reference each other by id', async ({ api }) => {
      const stop = (await unwrapResult(api.getStops())).find(({ code }) => code === '4512');
      const line = (await unwrapResult(api.getLines())).find(
        ({ shortName }) => shortName === '120',
      );

      expect(stop?.lineIds).toContain(line?.id);
      expect(line?.directions.flatMap(({ stopIds }) => stopIds)).toContain(stop?.id);
    });

    test('the nearest stop to the centre is 4512', async ({ api }) => {
      const { center } = await unwrapResult(api.getCity());

      expect((await unwrapResult(api.getNearbyStops(center)))[0].code).toBe('4512');
    });

    test('arrivals are in time order', async ({ api }) => {
      const times = (await unwrapResult(api.getArrivals('4512'))).arrivals.map(({ arrivalTime }) =>
        Date.parse(arrivalTime),
      );

      expect(times.length).toBeGreaterThan(2);
      expect(times).toEqual(times.toSorted((left, right) => left - right));
    });

    test("the remaining stop times of an arrival's trip include the arrival's stop", async ({
      api,
    }) => {
      const [{ tripId, serviceDate, stopId, stopSequence }] = (
        await unwrapResult(api.getArrivals('4512'))
      ).arrivals.slice(-1);

      const { stopTimes } = await unwrapResult(api.getTrip(tripId, serviceDate));

      expect(stopTimes).toContainEqual(expect.objectContaining({ stopId, stopSequence }));
    });

    test('a plan to a found place ends at that place', async ({ api }) => {
      const { center } = await unwrapResult(api.getCity());
      const [{ lat, lon }] = await unwrapResult(api.searchPlaces('maritime museum', center));

      const { itineraries } = await unwrapResult(
        api.planTrip({ origin: center, destination: { lat, lon } }),
      );

      expect(itineraries[0].legs.at(-1)?.to).toMatchObject({ lat, lon });
    });

    for (const method of [
      'getRechargePoints',
      'getTours',
      'getBikePaths',
      'getBikeStations',
    ] as const) {
      test(`${method} returns records`, async ({ api }) => {
        expect(await unwrapResult<unknown[]>(api[method]())).not.toHaveLength(0);
      });
    }

    test('a listed news item can be fetched by its id', async ({ api }) => {
      const [item] = (await unwrapResult(api.getNews(null))).news.slice(-1);

      expect(await unwrapResult(api.getNewsItem(item.id))).toEqual(item);
    });

    test('a token found by ID reads the same balance as the card number', async ({ api }) => {
      const [{ cardToken }] = await unwrapResult(
        api.findCardsByIdNumber(TEST_ID_NUMBERS.withOneCard),
      );

      expect(await unwrapResult(api.getCardBalance({ cardToken }))).toEqual(
        await unwrapResult(api.getCardBalance({ number: TEST_CARDS.zero.number })),
      );
    });

    test('each unknown record is refused with 404 and its own code', async ({ api }) => {
      const results = await Promise.all([
        api.getArrivals('unknown'),
        api.getCardBalance({ number: UNKNOWN_CARD_NUMBER }),
        api.getTaxiRequest(randomUUID()),
        api.getNewsItem(randomUUID()),
      ]);

      expect(
        results.map((result) => result.isErr() && `${result.error.status} ${result.error.code}`),
      ).toEqual([
        '404 stop_not_found',
        '404 card_not_found',
        '404 taxi_request_not_found',
        '404 news_item_not_found',
      ]);
    });

    test('repeating a cancelled taxi order returns the cancelled request', async ({ api }) => {
      const order = {
        id: randomUUID(),
        pickupLat: 41.5,
        pickupLon: -90.5,
        note: '',
        phone: '+13125550799',
      };
      await unwrapResult(api.orderTaxi(order));
      await unwrapResult(api.cancelTaxiRequest(order.id));

      expect(await unwrapResult(api.orderTaxi(order))).toMatchObject({
        ...order,
        status: 'cancelled',
      });
    });
  });
}
