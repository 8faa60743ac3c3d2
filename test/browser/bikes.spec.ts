import { expect, test } from './support/fixtures.ts';

test('"Ride from here" on a station leads to a bike itinerary', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Bikes', exact: true }).click();
  await page
    .getByRole('button', { name: /, [1-9]\d* bikes?, \d+ free dock/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Ride from here' }).click();

  await page.getByRole('button', { name: 'Destination: Where to?' }).click();
  await page.getByRole('textbox').fill('Alder University');
  await page
    .getByRole('button', { name: /^Alder University/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /Ride a public bike/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Start guidance' })).toBeVisible();
  await expect(page.getByText(/\d+% on bike paths/).filter({ visible: true })).toBeVisible();
});
