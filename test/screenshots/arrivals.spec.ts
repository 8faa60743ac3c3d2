import { type ArrivalsResponse, createWholeDirectionSegment } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { buildAlert, getInstantIn } from '../../dev/fakes/fake-builders.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildFavorite } from '../support/build-favorite.ts';
import { captureState } from './support/capture-state.ts';

const LINE_120_ROW = { name: /^(Line|Línea) 120 / };
const STOP_4512_ROW = { name: /^Central Ave & Market St, \w+ 4512.*120/ };
const FAVORITES = {
  favorites: [buildFavorite('4512', 'Office'), buildFavorite('1', 'Old school')],
};

captureState('arrivals-nearby', async ({ page }) => {
  await page.goto('/arrivals');
  await expect(page.getByRole('button', STOP_4512_ROW)).toBeAttached();
});

captureState('arrivals-favorites', async ({ page, seedStore }) => {
  await seedStore('favorite-stops', FAVORITES);
  await page.goto('/arrivals');
  await expect(page.getByText('Old school')).toBeAttached();
});

captureState('arrivals-edit-favorite', async ({ page, seedStore }) => {
  await seedStore('favorite-stops', FAVORITES);
  await page.goto('/arrivals');
  await page.getByRole('button', { name: /^Edit\w* Office/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('arrivals-search', async ({ page }) => {
  await page.goto('/arrivals');
  await page.getByRole('textbox').fill('market');
  await expect(page.getByRole('button', STOP_4512_ROW)).toBeVisible();
});

captureState('arrivals-search-place', async ({ page, selectText }) => {
  await page.goto('/arrivals');
  await page.getByRole('textbox').fill('maritime museum');
  await expect(page.getByText(selectText('Stops near', 'Paradas cerca de'))).toBeVisible();
});

captureState('arrivals-search-empty', async ({ page, selectText }) => {
  await page.goto('/arrivals');
  await page.getByRole('textbox').fill('atlantis');
  await expect(page.getByText(selectText('No stops found', 'No encontramos'))).toBeVisible();
});

captureState('arrivals-location-denied', async ({ page, selectText }) => {
  await page.goto('/arrivals?permissions=location:denied');
  await expect(page.getByText(selectText('No favorites yet', 'Aún no tienes'))).toBeVisible();
});

captureState('stop', async ({ page, seedStore }) => {
  await seedStore('favorite-stops', FAVORITES);
  await page.goto('/stops/4512');
  await expect(page.getByRole('button', LINE_120_ROW)).toBeVisible();
});

captureState('stop-line-selected', async ({ page, selectText }) => {
  await page.goto('/stops/4512');
  await page
    .getByRole('button', { name: /^(Line|Línea) \w+ / })
    .first()
    .click();
  await expect(page.getByText(selectText('Route', 'Recorrido'))).toBeVisible();
});

captureState('stop-disruptions', async ({ page, apiBaseUrl, selectText }) => {
  const replacement = {
    lat: 41.5,
    lon: -90.5,
    closedStopId: '4512',
    stopId: '4498',
    code: '4498',
    name: 'Oak St',
    distanceM: 180,
  };
  const segment = {
    ...createWholeDirectionSegment({ lineId: '107', directionId: 0 }),
    closedStopIds: ['4512'],
    replacementStops: [replacement],
  };
  const alerts = [
    buildAlert({ end: getInstantIn(15) }),
    buildAlert({ id: 'detour', kind: 'detour', lineIds: ['107'], affectedSegments: [segment] }),
  ];
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts } }));
  await page.route(`${apiBaseUrl}/arrivals?*`, async (route) => {
    const response: ArrivalsResponse = await (await route.fetch()).json();
    const arrivals = response.arrivals.filter(({ lineId }) =>
      ['120', '107', '101'].includes(lineId),
    );
    Object.assign(arrivals.find(({ lineId }) => lineId === '101') ?? {}, { status: 'cancelled' });
    await route.fulfill({ json: { ...response, arrivals } });
  });
  await page.goto('/stops/4512');
  await expect(page.getByText(selectText('use stop 4498', 'usa la parada 4498'))).toBeVisible();
});

captureState('stop-offline', async ({ page, devControls, selectText }) => {
  await page.goto('/stops/4512');
  await expect(page.getByRole('button', LINE_120_ROW)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(selectText('No connection', 'Sin conexión'))).toBeVisible();
});

captureState('stop-loading', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/arrivals?*`, () => undefined);
  await page.goto('/stops/4512');
  await expect(page.getByText('Central Ave & Market St')).toBeVisible();
});

captureState('stop-error', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/arrivals?*`, (route) => route.fulfill({ status: 503 }));
  await page.goto('/stops/4512');
  await expect(page.getByText(selectText('Retry', 'Reintentar'))).toBeVisible();
});

/** Serves the real response without its arrivals, and with `overrides`. */
async function routeEmptyArrivals(
  page: Page,
  apiBaseUrl: string,
  overrides: Partial<ArrivalsResponse> = {},
): Promise<void> {
  await page.route(`${apiBaseUrl}/arrivals?*`, async (route) => {
    const response: ArrivalsResponse = await (await route.fetch()).json();
    await route.fulfill({ json: { ...response, arrivals: [], ...overrides } });
  });
}

captureState('stop-no-arrivals', async ({ page, apiBaseUrl, selectText }) => {
  await routeEmptyArrivals(page, apiBaseUrl);
  await page.goto('/stops/4512');
  await expect(page.getByText(selectText('No arrivals', 'Sin llegadas'))).toBeVisible();
});

captureState('stop-unpublished', async ({ page, apiBaseUrl, selectText }) => {
  await routeEmptyArrivals(page, apiBaseUrl, { isUnpublished: true });
  await page.goto('/stops/4512');
  await expect(page.getByText(selectText('has not published', 'no publicó'))).toBeVisible();
});

captureState('stop-drop-off', async ({ page, apiBaseUrl, selectText }) => {
  const boardingStop = { id: '4498', code: '4498', name: 'Oak St', lat: 41.5, lon: -90.5 };
  await routeEmptyArrivals(page, apiBaseUrl, { isDropOffOnly: true, boardingStop });
  await page.goto('/stops/4512');
  await expect(page.getByText(selectText('Drop-off only', 'Solo descenso'))).toBeVisible();
});

captureState('stop-cache-expired', async ({ page, apiBaseUrl, devControls, selectText }) => {
  await page.route(`${apiBaseUrl}/city/bundle`, (route) => route.abort());
  await page.goto('/stops/4512');
  await expect(page.getByRole('button', LINE_120_ROW)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await page.clock.setSystemTime(Date.now() + 6 * 3_600_000);
  await page.getByText(selectText('Retry', 'Reintentar')).click();
  await expect(
    page.getByText(selectText('No current times', 'Sin horarios actuales')),
  ).toBeVisible();
});

captureState('stop-unknown', async ({ page, selectText }) => {
  await page.goto('/stops/99999');
  await expect(page.getByText(selectText('Stop not found', 'Parada no encontrada'))).toBeVisible();
});
