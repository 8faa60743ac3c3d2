import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

function getRows(page: Page) {
  return page.getByRole('button', { name: /meters, (Open|Closed|Hours)/ });
}

async function scrollToRow(page: Page, rowIndex: number) {
  await page.goto('/recharge');
  await getRows(page).nth(rowIndex).scrollIntoViewIfNeeded();
  await expect(getRows(page).first()).not.toBeInViewport();
}

test('"Open now" returns the recharge list to the nearest point', async ({ page }) => {
  await scrollToRow(page, 12);
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(getRows(page).first()).toBeInViewport();
});

test("closing a recharge point's detail restores the scroll offset", async ({ page }) => {
  await scrollToRow(page, 12);
  await getRows(page).nth(12).click();
  await page.getByRole('button', { name: 'Back to the list' }).click();
  await expect(getRows(page).nth(12)).toBeInViewport();
});

test('at 200% text the header scrolls away with the rows', async ({ page }) => {
  await page.goto('/recharge?fontScale=2');
  await getRows(page).nth(4).scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading', { name: 'Recharge points' })).not.toBeInViewport();
});
