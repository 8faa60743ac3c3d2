import type { Page } from '@playwright/test';

import { TEST_CARDS, TEST_ID_NUMBERS, UNKNOWN_CARD_NUMBER } from '../../dev/seed/test-cards.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildCard, buildUnrelatedCards } from '../support/build-card.ts';
import { captureState } from './support/capture-state.ts';

const SCAN_TIMEOUT_MS = 45_000;

async function submitFirstField(page: Page, path: string, text: string) {
  await page.goto(path);
  await page.getByRole('textbox').first().fill(text);
  await page.getByRole('button', { name: /^(Save|Guardar|Find|Buscar)/ }).click();
}

/** Replaces the recognition page with one that always gives `response`, or none if it is null. */
async function stubRecognitionPage(page: Page, response: object | null) {
  const script = `onmessage = ({ data }) => ReactNativeWebView.postMessage(
    JSON.stringify({ requestId: JSON.parse(data).requestId, ...${JSON.stringify(response)} }))`;
  const body = response ? `<script>${script}</script>` : '';
  await page.route('/card-ocr.html', (route) => route.fulfill({ contentType: 'text/html', body }));
}

captureState('add-card-methods', async ({ page, selectText }) => {
  await page.goto('/cards/add');
  await expect(page.getByText(selectText('Choose how', 'Elige cómo'))).toBeVisible();
});

captureState('add-card-invalid', async ({ page }) => {
  await submitFirstField(page, '/cards/number', '1234567890');
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('add-card-not-found', async ({ page }) => {
  await submitFirstField(page, '/cards/number', UNKNOWN_CARD_NUMBER);
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('add-card-scanning', async ({ page }) => {
  await stubRecognitionPage(page, null);
  await page.goto('/cards/scan');
  await expect(page.getByRole('switch')).toBeVisible();
});

captureState('add-card-scanned', async ({ page }) => {
  await stubRecognitionPage(page, {
    reading: { status: 'recognized', number: TEST_CARDS.healthy.number },
  });
  await page.goto('/cards/scan');
  await page.getByRole('textbox', { name: 'Alias' }).fill('Work');
});

captureState('add-card-scan-failed', async ({ page, selectText }) => {
  await stubRecognitionPage(page, { reading: { status: 'no-number' } });
  await page.goto('/cards/scan');
  await expect(page.getByText(selectText('Could not read', 'No se pudo leer'))).toBeVisible({
    timeout: SCAN_TIMEOUT_MS,
  });
});

captureState('add-card-scan-error', async ({ page, selectText }) => {
  await stubRecognitionPage(page, { errorMessage: 'CompileError' });
  await page.goto('/cards/scan');
  await expect(page.getByText(selectText('scanner stopped', 'se detuvo'))).toBeVisible();
});

captureState('add-card-camera-denied', async ({ page, selectText }) => {
  await page.goto('/cards/scan?permissions=camera:denied');
  await expect(page.getByText(selectText('Camera access is off', 'Sin acceso'))).toBeVisible();
});

captureState('add-card-find', async ({ page }) => {
  await page.goto('/cards/find');
  await expect(page.getByRole('textbox')).toBeVisible();
});

captureState('add-card-found', async ({ page, seedStore, request, apiBaseUrl }) => {
  const response = await request.post(`${apiBaseUrl}/cards/balance`, {
    data: { number: TEST_CARDS.healthy.number },
  });
  const { cardToken } = await response.json();
  await seedStore('cards', { cards: [buildCard(TEST_CARDS.healthy, { cardToken })] });
  await submitFirstField(page, '/cards/find', TEST_ID_NUMBERS.withTwoCards);
  await expect(page.getByRole('checkbox')).toBeVisible();
});

captureState('add-card-found-at-limit', async ({ page, seedStore, apiBaseUrl, selectText }) => {
  await seedStore('cards', { cards: buildUnrelatedCards(10) });
  await page.route(`${apiBaseUrl}/cards/balance`, () => undefined);
  await page.route(`${apiBaseUrl}/cards/lookup`, (route) =>
    route.fulfill({ json: { cards: [{ cardToken: 'token', lastFourDigits: '7731' }] } }),
  );
  await submitFirstField(page, '/cards/find', TEST_ID_NUMBERS.withOneCard);
  await expect(page.getByText(selectText('up to 10 cards', 'hasta 10 tarjetas'))).toBeVisible();
});

captureState('add-card-none-found', async ({ page }) => {
  await submitFirstField(page, '/cards/find', TEST_ID_NUMBERS.withoutCards);
  await expect(page.getByRole('alert')).toBeVisible();
});
