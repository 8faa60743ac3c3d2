import type { TaxiRequest } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildTaxiState } from '../support/build-taxi-state.ts';
import { captureState } from './support/capture-state.ts';

const NOTE = 'By the fountain, with a guide dog';

/** Answers every taxi call with one request. */
async function stubTaxiRequest(page: Page, apiBaseUrl: string, fields: Partial<TaxiRequest> = {}) {
  const request: TaxiRequest = {
    id: '3f0c7a52-8d1e-4b6a-9c44-5e2f1a7b9d10',
    pickupLat: DEMO_CITY.center.lat,
    pickupLon: DEMO_CITY.center.lon,
    note: NOTE,
    phone: '+13125550199',
    status: 'searching',
    plate: null,
    etaMin: null,
    createdAt: new Date().toISOString(),
    expectedArrivalAt: new Date(Date.now() + (fields.etaMin ?? 0) * 60_000).toISOString(),
    ...fields,
  };
  await page.route(
    (url) => url.href.startsWith(`${apiBaseUrl}/taxi`),
    (route) => route.fulfill({ json: request }),
  );
}

async function fillForm(page: Page, phone = '312 555 0199') {
  await page.goto('/taxi');
  await page.getByRole('textbox').first().fill(phone);
  await page.getByRole('textbox').last().fill(NOTE);
}

function submitForm(page: Page) {
  return page.getByRole('button', { name: /^(Request|Pedir) taxi$/ }).click();
}

captureState('taxi-form', async ({ page }) => {
  await page.goto('/taxi');
  await expect(page.getByText('Central Avenue')).toBeVisible();
});

captureState('taxi-location-denied', async ({ page, selectText }) => {
  await page.goto('/taxi?permissions=location:denied');
  await expect(page.getByText(selectText('Open settings', 'Abrir ajustes'))).toBeVisible();
});

captureState('taxi-pickup-search', async ({ page, selectText }) => {
  await page.goto('/taxi');
  await page.getByText('Central Avenue').click();
  await expect(page.getByRole('heading', { name: selectText('Popular', 'Lugares') })).toBeVisible();
});

captureState('taxi-invalid-phone', async ({ page }) => {
  await fillForm(page, '555');
  await submitForm(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('taxi-not-sent', async ({ page, devControls }) => {
  await fillForm(page);
  await devControls.setNetworkMode('unreachable');
  await submitForm(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

for (const { title, ...fields } of [
  { status: 'searching', title: /Finding|Buscando/ },
  { status: 'assigned', plate: 'TX 4821', etaMin: 4, title: /on its way|en camino/ },
  { status: 'arrived', plate: 'TX 4821', title: /is here|llegó/ },
  { status: 'cancelled', title: /cancelled|cancelado/ },
  { status: 'failed', title: /No taxi|No encontramos/ },
] as const) {
  captureState(`taxi-${fields.status}`, async ({ page, apiBaseUrl }) => {
    await stubTaxiRequest(page, apiBaseUrl, fields);
    await fillForm(page);
    await submitForm(page);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

captureState('taxi-overdue', async ({ page, apiBaseUrl, selectText }) => {
  await stubTaxiRequest(page, apiBaseUrl, { status: 'assigned', plate: 'AB 123 CD', etaMin: -2 });
  await fillForm(page);
  await submitForm(page);
  const sheet = page.getByTestId('sheet');
  await expect(sheet.getByText(selectText('Past the', 'Pasó la hora'))).toBeInViewport({
    ratio: 1,
  });
  await expect(sheet.getByText('AB 123 CD')).toBeInViewport({ ratio: 1 });
});

captureState('taxi-unconfirmed', async ({ page, seedStore, apiBaseUrl, selectText }) => {
  await page.route(
    (url) => url.href.startsWith(`${apiBaseUrl}/taxi`),
    (route) => route.fulfill({ status: 503 }),
  );
  await seedStore('taxi', buildTaxiState({ status: 'failed' }));
  await page.goto('/taxi');
  await expect(page.getByText(selectText('No taxi confirmed', 'Taxi sin confirmar'))).toBeVisible();
});

captureState('taxi-no-answer', async ({ page, apiBaseUrl }) => {
  await page.route(
    (url) => url.href.startsWith(`${apiBaseUrl}/taxi`),
    (route) => route.fulfill({ status: 503 }),
  );
  await fillForm(page);
  await submitForm(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('taxi-cancel-confirmation', async ({ page, apiBaseUrl, selectText }) => {
  await stubTaxiRequest(page, apiBaseUrl);
  await fillForm(page);
  await submitForm(page);
  await page.getByText(selectText('Cancel request', 'Cancelar pedido')).click();
  await expect(page.getByText(selectText('Keep waiting', 'Seguir esperando'))).toBeVisible();
});

captureState('taxi-status-offline', async ({ page, apiBaseUrl, devControls, selectText }) => {
  await stubTaxiRequest(page, apiBaseUrl, { status: 'assigned', plate: 'TX 4821', etaMin: 0 });
  await fillForm(page);
  await submitForm(page);
  await expect(page.getByText('TX 4821').filter({ visible: true })).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(selectText('Retry', 'Reintentar'))).toBeVisible();
});

captureState('taxi-first-request-stands', async ({ page, apiBaseUrl, selectText }) => {
  await stubTaxiRequest(page, apiBaseUrl);
  await fillForm(page, '312 555 0177');
  await submitForm(page);
  await expect(page.getByText(selectText('Replace request', 'Reemplazarlo'))).toBeVisible();
});
