import { expect, test } from './support/fixtures.ts';

for (const [query, expectedName] of [
  ['the bowl', 'Alder Stadium'],
  ['lantern fair', 'Lantern Fair'],
]) {
  test(`"${query}" finds ${expectedName} through the city's places.csv`, async ({ page }) => {
    await page.goto('/plan');
    await page.getByRole('button', { name: /^Destination/ }).click();

    await page.getByRole('textbox').fill(query);

    await expect(page.getByRole('button', { name: /Choose on the map/ })).toHaveCount(0);
    await expect(
      page.getByRole('button', { name: new RegExp(`^${expectedName}`) }).first(),
    ).toBeVisible();
  });
}
