import type { PlanResponse } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { buildAlert, getInstantIn } from '../../dev/fakes/fake-builders.ts';
import { TEST_CARDS } from '../../dev/seed/test-cards.ts';
import { expect } from '../browser/support/fixtures.ts';
import { buildCard } from '../support/build-card.ts';
import { captureState } from './support/capture-state.ts';
import { expandTripForm } from './support/trip-form.ts';

const BUS_ITINERARY = { name: /take line|toma la línea/ };
const BIKE_ITINERARY = { name: /public bike for|bici pública desde/ };

async function openDestinationSearch(page: Page, path = '/plan') {
  await page.goto(path);
  await page.getByRole('button', { name: /^Destin/ }).click();
}

async function planTrip(page: Page, path = '/plan') {
  await openDestinationSearch(page, path);
  await page.getByRole('textbox').fill('independence park');
  await expect(page.getByRole('button', { name: /map/ })).toHaveCount(0);
  await page
    .getByRole('button', { name: /^Independence Park/ })
    .first()
    .click();
}

captureState('plan-start', async ({ page, selectText }) => {
  await page.goto('/plan');
  await expect(page.getByText(selectText('Popular places', 'Lugares destacados'))).toBeVisible();
});

captureState('plan-recent-places', async ({ page, selectText }) => {
  await planTrip(page);
  await expandTripForm(page);
  await page.getByRole('button', { name: /^Orig/ }).click();
  await expect(page.getByText(selectText('Choose on the map', 'Elegir en el mapa'))).toBeVisible();
});

captureState('plan-search', async ({ page }) => {
  await openDestinationSearch(page);
  await page.getByRole('textbox').fill('market');
  await expect(page.getByRole('button', { name: /^Market Street/ }).first()).toBeVisible();
});

captureState('plan-search-approximate', async ({ page }) => {
  await openDestinationSearch(page);
  await page.getByRole('textbox').fill('900 harbor');
  await expect(page.getByRole('button', { name: /approximate|aproximada/ }).first()).toBeVisible();
});

captureState('plan-search-type', async ({ page }) => {
  await openDestinationSearch(page);
  await page.getByRole('textbox').fill('nearest bus station');
  await expect(page.getByRole('button', { name: /^South Terminal/ }).first()).toBeVisible();
});

captureState('plan-search-empty', async ({ page, selectText }) => {
  await openDestinationSearch(page);
  await page.getByRole('textbox').fill('zzyzx');
  await expect(page.getByText(selectText('No places found', 'No encontramos'))).toBeVisible();
});

captureState('plan-map-point', async ({ page, selectText }) => {
  await openDestinationSearch(page);
  await page.getByText(selectText('Choose on the map', 'Elegir en el mapa')).click();
  await expect(page.getByText(selectText('Use this point', 'Usar este punto'))).toBeVisible();
});

captureState('plan-time', async ({ page, selectText }) => {
  await page.goto('/plan');
  await page.getByText(selectText('Leave now', 'Ahora')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('plan-results', async ({ page, seedStore, selectText }) => {
  await seedStore('cards', {
    cards: [buildCard(TEST_CARDS.healthy, { alias: selectText('Work', 'Trabajo') })],
  });
  await planTrip(page);
  await expect(page.getByRole('button', BUS_ITINERARY).first()).toBeVisible();
});

captureState('plan-results-form', async ({ page }) => {
  await planTrip(page);
  await expandTripForm(page);
  await expect(page.getByRole('button', BUS_ITINERARY).first()).toBeAttached();
});

captureState('plan-results-cut', async ({ page, apiBaseUrl }) => {
  const alert = buildAlert({ end: getInstantIn(180) });
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts: [alert] } }));
  await page.route(`${apiBaseUrl}/plan`, async (route) => {
    const plan: PlanResponse = await (await route.fetch()).json();
    const lastItinerary = plan.itineraries[plan.itineraries.length - 1];
    lastItinerary.hasCut = true;
    lastItinerary.legs.filter(({ mode }) => mode === 'bus')[0].alertIds = [alert.id];
    await route.fulfill({ json: plan });
  });
  await planTrip(page, '/plan?mode=bus');
  await page
    .getByRole('button', { name: /^(Line|La línea) \w+ (is cut|está cortada)/ })
    .scrollIntoViewIfNeeded();
});

captureState('plan-results-departed', async ({ page, apiBaseUrl }) => {
  await page.clock.install();
  await page.route('**/city/bundle', (route) => route.abort());
  await planTrip(page, '/plan?mode=bus');
  await expect(page.getByRole('button', BUS_ITINERARY).first()).toBeAttached();
  await page.route(`${apiBaseUrl}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await page
    .getByText(/was due at|debía pasar/)
    .first()
    .scrollIntoViewIfNeeded();
});

captureState('plan-loading', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/plan`, () => undefined);
  await planTrip(page);
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
});

captureState('plan-offline', async ({ page, apiBaseUrl, selectText }) => {
  await page.route('**/city/bundle', (route) => route.abort());
  await page.route(`${apiBaseUrl}/plan`, (route) => route.abort());
  await planTrip(page);
  await page.getByText(selectText('No connection', 'Sin conexión')).scrollIntoViewIfNeeded();
});

captureState('plan-no-service', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/plan`, (route) =>
    route.fulfill({ json: { itineraries: [], nextDepartureAt: getInstantIn(200) } }),
  );
  await planTrip(page);
  await page.getByText(selectText('No service', 'No hay servicio')).scrollIntoViewIfNeeded();
});

captureState('plan-no-route', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/plan`, (route) =>
    route.fulfill({ json: { itineraries: [], nextDepartureAt: null } }),
  );
  await planTrip(page, '/plan?mode=bike');
  await page.getByText(selectText('No way to get there', 'No hay cómo')).scrollIntoViewIfNeeded();
});

captureState('plan-outside-city', async ({ page, selectText }) => {
  await page.goto('/plan?toName=Lakeside&toLat=43&toLon=-90');
  await page
    .getByText(selectText('outside the city', 'fuera de la ciudad'))
    .scrollIntoViewIfNeeded();
});

captureState('plan-equal-endpoints', async ({ page, selectText }) => {
  await page.goto(
    '/plan?fromName=Market&fromLat=41.5&fromLon=-90.5&toName=Market&toLat=41.5&toLon=-90.5',
  );
  await page.getByText(selectText('are the same', 'son el mismo')).scrollIntoViewIfNeeded();
});

captureState('plan-location-denied', async ({ page, selectText }) => {
  await planTrip(page, '/plan?permissions=location:denied');
  await page.getByText(selectText('Where are you?', '¿Dónde estás?')).scrollIntoViewIfNeeded();
});

captureState('itinerary-bus', async ({ page, selectText }) => {
  await planTrip(page);
  await page.getByRole('button', BUS_ITINERARY).first().click();
  await expect(page.getByText(selectText('Start guidance', 'Iniciar guía'))).toBeVisible();
});

captureState('itinerary-bike', async ({ page, selectText }) => {
  await planTrip(page, '/plan?mode=bike');
  await page.getByRole('button', BIKE_ITINERARY).first().click();
  await expect(page.getByText(selectText('Start guidance', 'Iniciar guía'))).toBeVisible();
});

captureState('itinerary-expanded', async ({ page, selectText }) => {
  await planTrip(page);
  await page.getByRole('button', BUS_ITINERARY).first().click();
  await page.getByRole('button', { name: /^Expand/ }).click();
  await page
    .getByRole('button', { ...BUS_ITINERARY, expanded: false })
    .first()
    .click();
  await expect(page.getByText(selectText('Start guidance', 'Iniciar guía'))).toBeVisible();
});

captureState('home-running-trip', async ({ page, selectText }) => {
  await planTrip(page);
  await page.getByRole('button', BUS_ITINERARY).first().click();
  await page.getByText(selectText('Start guidance', 'Iniciar guía')).click();
  await expect(page).toHaveURL(/\/guidance/);
  await page.goto('/');
  await expect(page.getByText(selectText('On your way to', 'En camino a'))).toBeVisible();
});
