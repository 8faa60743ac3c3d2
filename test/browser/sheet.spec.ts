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

test('the last row of a resting sheet scrolls into view', async ({ page }) => {
  await page.goto('/stops/4512');
  const lastRow = page.getByText(/^Updated \d/);
  await page
    .getByRole('button', { name: /^Line \w+ to/ })
    .first()
    .hover();
  await expect(lastRow).not.toBeInViewport();

  await page.mouse.wheel(0, 5000);

  await expect(lastRow).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Expand panel' })).toBeVisible();
});

test('a drag moves the sheet without resizing it', async ({ page }) => {
  await page.goto('/arrivals');
  const sheet = page.getByTestId('sheet');
  const getBounds = () => sheet.evaluate((element) => element.getBoundingClientRect());
  await page.getByRole('heading', { name: 'Nearby stops' }).hover();
  const { top: restingTop } = await getBounds();
  await page.mouse.down();
  await page.mouse.move(100, restingTop, { steps: 10 });
  await expect.poll(async () => (await getBounds()).top).toBeLessThan(restingTop);
  const { top, height } = await getBounds();

  await page.mouse.move(100, restingTop - 60, { steps: 10 });

  await expect.poll(async () => (await getBounds()).top).toBeLessThan(top - 30);
  expect((await getBounds()).height).toBeCloseTo(height);
});

test('the main button needs no scrolling at 320 points with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 693 });

  await page.goto('/taxi?fontScale=2');

  await expect(page.getByRole('button', { name: 'Request taxi' })).toBeInViewport({ ratio: 1 });
});
