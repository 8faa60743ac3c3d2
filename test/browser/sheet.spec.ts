import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

async function dragVertically(locator: Locator, distance: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await mouse.up();
}

test('a drag on the rows of a sheet expands it and lowers it again', async ({ page }) => {
  await page.goto('/stops/4512');
  const firstRow = page.getByRole('button', { name: /^Line \w+ to/ }).first();

  await dragVertically(firstRow, -200);
  await expect(page.getByRole('button', { name: 'Collapse panel' })).toBeVisible();
  await dragVertically(firstRow, 200);

  await expect(page.getByRole('button', { name: 'Expand panel' })).toBeVisible();
});

test('a drag on a virtualized list expands its sheet', async ({ page }) => {
  await page.goto('/arrivals');

  await dragVertically(page.getByRole('heading', { name: 'Nearby stops' }), -200);

  await expect(page.getByRole('button', { name: 'Collapse panel' })).toBeVisible();
});
