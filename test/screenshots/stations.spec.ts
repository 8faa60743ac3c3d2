import { toGeographicPoint } from '../../dev/demo-city/projection.ts';
import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const METRO_ITINERARY = { name: /stay on board|sigue a bordo/ };
const ORIGIN = toGeographicPoint([2350, 2200]);
const DESTINATION = toGeographicPoint([2750, -1750]);
const METRO_PLAN_PATH = `/plan?mode=bus&fromName=Home&fromLat=${ORIGIN.lat}&fromLon=${ORIGIN.lon}&toName=Office&toLat=${DESTINATION.lat}&toLon=${DESTINATION.lon}`;

captureState('plan-results-metro', async ({ page }) => {
  await page.goto(METRO_PLAN_PATH);
  await page.getByRole('button', METRO_ITINERARY).first().scrollIntoViewIfNeeded();
});

captureState('itinerary-metro', async ({ page, selectText }) => {
  await page.goto(METRO_PLAN_PATH);
  await page.getByRole('button', METRO_ITINERARY).first().click();
  await page.getByRole('button', { name: /^Expand/ }).click();
  await expect(page.getByText(selectText('Stay on board', 'Sigue a bordo'))).toBeAttached();
});

for (const [name, stationId] of [
  ['station', 'STN_N03'],
  ['station-without-lift', 'STN_N02'],
]) {
  captureState(name, async ({ page }) => {
    await page.goto(`/stops/${stationId}`);
    await expect(page.getByRole('button', { name: /(Platform|Andén) 2/ })).toBeAttached();
  });
}

captureState('arrivals-search-station', async ({ page }) => {
  await page.goto('/arrivals');
  await page.getByRole('textbox').fill('gasworks');
  await expect(page.getByRole('button', { name: /^Gasworks/ })).toHaveCount(1);
});
