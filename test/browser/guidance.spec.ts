import { linesResponseSchema, planResponseSchema, stopsResponseSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { createProximityAlarm } from '@/features/alarms/domain/alarm';

import { RIDER_KINDS } from '../../dev/riders/rider-kinds.ts';
import { sampleBusItineraries } from '../guidance/sample-itineraries.ts';
import {
  formatApproachScore,
  formatTruthScore,
  scoreGuidance,
} from '../guidance/score-guidance.ts';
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

async function startGuidance(page: Page, destinationQuery: string) {
  await page.goto(`/plan?${destinationQuery}&mode=bus`);
  await page
    .getByRole('button', { name: /line \w+/i })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start guidance' }).click();
  await expect(page.getByRole('button', { name: 'Repeat' })).toBeVisible();
}

test('replays a planned trip from "Start guidance" to the arrival', async ({
  page,
  devControls,
}) => {
  await startGuidance(page, 'toName=Alder%20Stadium&toLat=41.4973&toLon=-90.4631');

  test.slow(true, 'Each fix of the replay redraws the map without a GPU');
  await devControls.replayItinerary(1000);

  await expect(page.getByText('You have arrived', { exact: true })).toBeVisible();
  expect((await devControls.getSpokenUtterances()).join(' ')).toMatch(
    /take line .*(Next stop is yours|Your stop is close).*Get off here.*You have arrived at Alder Stadium\.$/i,
  );
});

test('replays a rider who stays on board, and continues on the offered route', async ({
  page,
  devControls,
}) => {
  await startGuidance(page, 'toName=Harbor%20Avenue&toLat=41.4925&toLon=-90.4975');

  test.slow(true, 'Each fix of the replay redraws the map without a GPU');
  await devControls.replayItinerary(200, 'staysOnBoard');
  await page.getByRole('button', { name: 'Use this route' }).click();

  expect((await devControls.getSpokenUtterances()).join(' ')).toMatch(
    /You passed your stop\. Get off at the next stop: .*You would arrive at .*Route updated/,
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

test('guidance meets the accuracy targets on noisy GPS traces of each rider kind', async ({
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

  const { lines } = linesResponseSchema.parse(
    await (await request.get(`${apiBaseUrl}/lines`)).json(),
  );

  // One miss is more than 1% of so small a sample; test/feeds asserts the exact targets.
  for (const kind of RIDER_KINDS) {
    const score = scoreGuidance(kind, itineraries, { stops, lines });
    const { falseTopics, toldCount, tripCount, timelyCount, busLegCount } = score;
    expect.soft(falseTopics.length, formatTruthScore(score)).toBeLessThanOrEqual(2);
    expect.soft(toldCount / tripCount, formatTruthScore(score)).toBeGreaterThanOrEqual(0.8);
    if (kind === 'followsPlan')
      expect
        .soft(timelyCount / busLegCount, formatApproachScore(score))
        .toBeGreaterThanOrEqual(0.95);
  }
});
