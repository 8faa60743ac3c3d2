import { planResponseSchema, stopsResponseSchema } from '@ochava/contract';

import { createProximityAlarm } from '@/features/alarms/domain/alarm';

import { sampleBusItineraries } from '../guidance/sample-itineraries.ts';
import { formatScore, scoreGuidance } from '../guidance/score-guidance.ts';
import { expect, test } from './support/fixtures.ts';

/**
 * Returns 07:00 on next week's Wednesday in the demo city, which is beyond any realtime prediction.
 */
function getScheduledMorningMs() {
  const now = new Date();
  return Date.UTC(
    now.getUTCFullYear(),
    now.getUTCMonth(),
    now.getUTCDate() - now.getUTCDay() + 10,
    13,
  );
}

test('replays a planned trip from "Start guidance" to the arrival', async ({
  page,
  devControls,
}) => {
  await page.goto('/plan?toName=Alder%20Stadium&toLat=41.4973&toLon=-90.4631&mode=bus');
  await page
    .getByRole('button', { name: /line \w+/i })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByRole('button', { name: 'Repeat' })).toBeVisible();

  await devControls.replayItinerary(1000);

  await expect(page.getByText('You have arrived', { exact: true })).toBeVisible();
  expect((await devControls.getSpokenUtterances()).join(' ')).toMatch(
    /take line .*Next stop is yours.*Get off here.*You have arrived at Alder Stadium\.$/,
  );
});

test('a swipe deletes an alarm', async ({ page, seedStore }) => {
  const stop = { id: 'remote', name: 'Remote stop', lat: 41.52, lon: -90.5 };
  const alarm = createProximityAlarm('stop', stop, { radiusM: 300, now: new Date() });
  await seedStore('alarms', { alarms: [alarm], hasRequestedPermissions: true });
  await page.goto('/alarms');
  const row = page.getByRole('button', { name: /^Remote stop/ });

  await row.dragTo(row, {
    sourcePosition: { x: 260, y: 20 },
    targetPosition: { x: 1, y: 20 },
    steps: 10,
  });

  await expect(page.getByText('No alarms set')).toBeVisible();
});

test('noisy GPS traces in the demo city give one timely "Next stop is yours" per bus leg', async ({
  request,
  apiBaseUrl,
}) => {
  const { stops } = stopsResponseSchema.parse(
    await (await request.get(`${apiBaseUrl}/stops`)).json(),
  );
  const itineraries = await sampleBusItineraries({
    count: 30,
    seed: 1,
    points: stops,
    firstDepartureMs: getScheduledMorningMs(),
    planTrip: async (data) => {
      const response = await request.post(`${apiBaseUrl}/plan`, { data });
      return planResponseSchema.parse(await response.json()).itineraries;
    },
  });

  const score = scoreGuidance(itineraries);

  // One miss is more than 1% of so small a sample; test/feeds asserts the 99% figure.
  expect(score.timelyCount / score.busLegCount, formatScore(score)).toBeGreaterThanOrEqual(0.95);
});
