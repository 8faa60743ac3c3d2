import { expect, test } from './support/fixtures.ts';

test('a rider hears arrivals, plans a trip and starts guidance by voice', async ({
  page,
  devControls,
}) => {
  async function askByVoice(transcript: string) {
    await page.getByRole('button', { name: 'Ask by voice' }).click();
    await devControls.submitTranscript(transcript);
  }

  await page.goto('/');
  await askByVoice('when does the one twenty get to stop forty-five twelve');
  await expect(page).toHaveURL(/\/stops\/4512/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await askByVoice('take me to South Terminal');
  await expect(page).toHaveURL(/\/plan\/itinerary/);
  await askByVoice('start guidance');
  await expect(page).toHaveURL(/\/guidance/);

  const [arrivalsReply, tripReply] = await devControls.getSpokenUtterances();
  expect(arrivalsReply).toContain('Line 120 to South Terminal');
  expect(tripReply).toMatch(/^To South Terminal\..* arriving at \d/);
});
