import {
  alertsResponseSchema,
  arrivalsResponseSchema,
  bikePathsResponseSchema,
  bikeStationsResponseSchema,
  newsPageSchema,
  toursResponseSchema,
} from '@ochava/contract';

import { DEMO_LINE_ID, DEMO_STOP_ID } from '../../dev/demo-city/city-profile.ts';
import type { AdminClient } from '../../dev/seed/admin-client.ts';
import { seedCity } from '../../dev/seed/seed-city.ts';
import { expect, test } from './support/fixtures.ts';

async function listPublishedTitles(editor: AdminClient) {
  const { alerts } = await editor.getResource('/alerts', alertsResponseSchema);
  const { news } = await editor.getResource('/news', newsPageSchema);
  const { tours } = await editor.getResource('/tours', toursResponseSchema);
  return [...alerts, ...news, ...tours].map(({ title }) => title).sort();
}

test('a second seed creates no duplicate alert, news item or tour', async ({
  admin,
  apiBaseUrl,
}) => {
  const expectedTitles = await listPublishedTitles(admin.editor);

  await seedCity(apiBaseUrl);

  expect(await listPublishedTitles(admin.editor)).toEqual(expectedTitles);
});

for (const startTime of ['2020-01-01T03:00:00-06:00', '2099-12-31T12:00:00-06:00']) {
  test(`line 120 reaches stop 4512 within 15 min of ${startTime}`, async ({ admin }) => {
    const { arrivals } = await admin.editor.getResource(
      `/arrivals?stopId=${DEMO_STOP_ID}&startTime=${startTime}`,
      arrivalsResponseSchema,
    );

    const waitTimesMs = arrivals
      .filter(({ lineId }) => lineId === DEMO_LINE_ID)
      .map(({ arrivalTime }) => Date.parse(arrivalTime) - Date.parse(startTime));
    expect(Math.min(...waitTimesMs)).toBeLessThan(15 * 60_000);
  });
}

test('the server reads the simulated trip updates', async ({ admin }) => {
  const { arrivals } = await admin.editor.getResource(
    `/arrivals?stopId=${DEMO_STOP_ID}`,
    arrivalsResponseSchema,
  );

  expect(arrivals.map(({ realtime }) => realtime)).toContain(true);
});

test('the server reads at least 40 simulated bike stations', async ({ admin }) => {
  const { stations } = await admin.editor.getResource(
    '/bikes/stations',
    bikeStationsResponseSchema,
  );

  expect(stations.length).toBeGreaterThanOrEqual(40);
});

test('the demo city has bike paths of every kind', async ({ admin }) => {
  const { paths } = await admin.editor.getResource('/bikes/paths', bikePathsResponseSchema);

  expect(new Set(paths.map(({ kind }) => kind))).toEqual(new Set(['protected', 'lane', 'shared']));
});
