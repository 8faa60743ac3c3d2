import { expect, test } from './support/fixtures.ts';

test('a rider hears arrivals, plans a trip and starts guidance by voice', async ({
  page,
  devControls,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Ask by voice' }).click();

  await devControls.submitTranscript('when does the one twenty get to stop forty-five twelve');
  await expect(page).toHaveURL(/\/stops\/4512/);
  await devControls.submitTranscript('take me to South Terminal');
  await expect(page).toHaveURL(/\/plan\/itinerary/);
  await devControls.submitTranscript('start guidance');
  await expect(page).toHaveURL(/\/guidance/);

  const [arrivalsReply, tripReply] = await devControls.getSpokenUtterances();
  expect(arrivalsReply).toContain('Line 120 to South Terminal');
  expect(tripReply).toMatch(/^To South Terminal\..* arriving at \d/);
});
