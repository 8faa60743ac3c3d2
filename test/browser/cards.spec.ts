import type { Page } from '@playwright/test';

import { TEST_CARDS, TEST_ID_NUMBERS } from '../../dev/seed/test-cards.ts';
import { expect, test } from './support/fixtures.ts';

const SCAN_TIMEOUT_MS = 45_000;

async function addTypedCard(page: Page) {
  await page.goto('/cards');
  await page.getByRole('button', { name: 'Type the number' }).click();
  await page
    .getByRole('textbox', { name: 'Card number' })
    .pressSequentially(TEST_CARDS.healthy.number);
  await page.getByRole('textbox', { name: 'Alias' }).fill('Work');
  await page.getByRole('button', { name: 'Save card' }).click();
}

test('a typed card shows the balance from the server', async ({ page }) => {
  await addTypedCard(page);

  await expect(
    page.getByRole('button', { name: 'Work: 24.50 US dollars. About 10 rides. Updated' }),
  ).toBeVisible();
});

test('a card shows its last balance after an offline restart', async ({ page }) => {
  await addTypedCard(page);
  await expect(page.getByRole('button', { name: 'Work: 24.50 US dollars' })).toBeVisible();

  await page.goto('/cards?network=unreachable');

  await expect(page.getByRole('button', { name: 'Work: 24.50 US dollars as of' })).toBeVisible();
});

test('cards found by ID number show their balances', async ({ page }) => {
  await page.goto('/cards/find');
  await page.getByRole('textbox', { name: 'ID number' }).fill(TEST_ID_NUMBERS.withTwoCards);
  await page.getByRole('button', { name: 'Find cards' }).click();

  await page.getByRole('button', { name: 'Link 2 cards' }).click();

  await expect(page.getByRole('button', { name: '24.50 US dollars' })).toBeVisible();
  await expect(page.getByRole('button', { name: '3.10 US dollars' })).toBeVisible();
});

test('the real recognizer reads the sample photo into the form', async ({ page }) => {
  await page.goto('/cards/scan');

  await expect(page.getByRole('textbox', { name: 'Card number' })).toHaveValue(
    '1234 5678 9012 3456',
    { timeout: SCAN_TIMEOUT_MS },
  );
});
