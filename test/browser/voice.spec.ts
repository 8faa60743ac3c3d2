import type { Page } from '@playwright/test';

import type { DevControlsClient } from './support/dev-controls-client.ts';
import { expect, test } from './support/fixtures.ts';

const ARRIVALS_QUESTION = 'when does the one twenty get to stop forty-five twelve';

async function askByVoice(page: Page, devControls: DevControlsClient, transcript: string) {
  await page.getByRole('button', { name: 'Ask by voice' }).click();
  await devControls.submitTranscript(transcript);
}

test.beforeEach(({ page }) => page.goto('/'));

test('a spoken arrivals question is answered and opens the stop', async ({ page, devControls }) => {
  await askByVoice(page, devControls, ARRIVALS_QUESTION);

  await expect(page).toHaveURL(/\/stops\/4512/);
  const [reply] = await devControls.getSpokenUtterances();
  expect(reply).toContain('Line 120 to South Terminal');
});

test('a spoken destination after another question is answered with an itinerary', async ({
  page,
  devControls,
}) => {
  await askByVoice(page, devControls, ARRIVALS_QUESTION);
  await expect(page).toHaveURL(/\/stops\/4512/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await askByVoice(page, devControls, 'take me to South Terminal');

  await expect(page).toHaveURL(/\/plan\/itinerary/);
  const [, reply] = await devControls.getSpokenUtterances();
  expect(reply).toMatch(/^To South Terminal\..* arriving at \d/);
});

test('"start guidance" opens guidance for the itinerary planned by voice', async ({
  page,
  devControls,
}) => {
  await askByVoice(page, devControls, 'take me to South Terminal');
  await expect(page).toHaveURL(/\/plan\/itinerary/);

  await askByVoice(page, devControls, 'start guidance');

  await expect(page).toHaveURL(/\/guidance/);
});
