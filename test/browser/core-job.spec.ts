import { expect, test, waitForMapIdle } from './support/fixtures.ts';

test('searching for stop 4512 opens its arrivals with the next time of line 120', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Arrivals/ }).click();
  await page.getByRole('textbox', { name: 'Stop, address or place' }).fill('4512');
  await page.getByRole('button', { name: /^Central Ave & Market St, Stop 4512/ }).click();

  await expect(page).toHaveURL(/\/stops\/4512/);
  await expect(
    page.getByRole('button', {
      name: /^Line 120 to South Terminal, (in \d+ minutes?|arriving now|at \d+:\d+), (realtime|scheduled)/,
    }),
  ).toBeVisible();
});

test('a rider plans a trip to a searched place and opens its bus itinerary', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Plan trip' }).click();
  await page.getByRole('button', { name: /^Destination/ }).click();
  await page.getByRole('textbox').fill('south terminal');
  await expect(page.getByText('Choose on the map')).toHaveCount(0);
  await page
    .getByRole('button', { name: /^South Terminal/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /take line .* The fare is/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: /^\d+:\d+, Current location$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start guidance' })).toBeVisible();
});

test('dragging the sheet up expands it', async ({ page }) => {
  await page.goto('/stops/4512');
  await expect(page.getByRole('button', { name: /^Line 120/ })).toBeVisible();
  await waitForMapIdle(page);

  await page.getByRole('heading', { name: 'Central Ave & Market St' }).hover();
  await page.mouse.down();
  await page.mouse.move(180, 120, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Collapse panel' })).toBeVisible();
});
