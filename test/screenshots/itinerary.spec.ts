import type { BusLeg, Itinerary, PlanResponse } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { toGeographicPoint } from '../../dev/demo-city/projection.ts';
import { getInstantIn } from '../../dev/fakes/fake-builders.ts';
import { buildNotice } from '../../dev/fakes/fake-notices.ts';
import { DEFAULT_TRIP_OPTIONS } from '../../src/core/settings/trip-options.ts';
import { expect } from '../browser/support/fixtures.ts';
import { visitHomeOnce } from '../browser/support/saved-bundle.ts';
import { captureState } from './support/capture-state.ts';

const PARK = toGeographicPoint([620, -1300]);
const PLAN_PATH = `/plan?toName=Independence%20Park&toLat=${PARK.lat}&toLon=${PARK.lon}`;
const ITINERARY = { name: /leaving at|con salida a la/ };
const EXPAND_BUTTON = { name: /^Expand/ };

const findRide = ({ legs }: Itinerary) => legs.find(({ mode }) => mode === 'bus') as BusLeg;

function shiftItinerary(itinerary: Itinerary, minutes: number) {
  for (const leg of itinerary.legs) {
    leg.start = new Date(Date.parse(leg.start) + minutes * 60_000).toISOString();
    leg.end = new Date(Date.parse(leg.end) + minutes * 60_000).toISOString();
  }
  itinerary.laterDepartures = [];
}

/** Opens the first itinerary of a plan after `editPlan` has modified it. */
async function openItinerary(
  page: Page,
  mode: string,
  editPlan: (first: Itinerary, plan: PlanResponse) => void = () => undefined,
) {
  await page.route('**/plan', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const plan: PlanResponse = await (await route.fetch()).json();
    editPlan(plan.itineraries[0], plan);
    await route.fulfill({ json: plan });
  });
  await page.goto(`${PLAN_PATH}&mode=${mode}`);
  await page.getByRole('button', ITINERARY).first().click();
  await expect(page).toHaveURL(/itinerary/);
}

captureState('itinerary-departed', async ({ page, selectText }) => {
  await openItinerary(page, 'bus', (first, plan) => {
    plan.itineraries = [first, { ...structuredClone(first), id: 'replacement' }];
    shiftItinerary(first, -40);
  });
  await expect(page.getByText(selectText('Use the new trip', 'Usar el viaje nuevo'))).toBeVisible();
});

captureState('itinerary-stop-closed', async ({ page, selectText }) => {
  await openItinerary(page, 'bus', (first, plan) => {
    findRide(first).fromStopId = 'temporary-stop-of-an-ended-detour';
    plan.itineraries = [first];
  });
  await expect(page.getByText(selectText('See other options', 'Ver otras opciones'))).toBeVisible();
});

captureState('itinerary-too-early', async ({ page, selectText }) => {
  await openItinerary(page, 'bus', (first) => shiftItinerary(first, 24 * 60));
  await expect(page.getByText(selectText('too early', 'Es temprano'))).toBeAttached();
});

captureState('itinerary-replace-trip', async ({ page, selectText }) => {
  const startButton = page.getByText(selectText('Start guidance', 'Iniciar guía'));
  await openItinerary(page, 'bus');
  await startButton.click();
  await expect(page).toHaveURL(/\/guidance/);
  await openItinerary(page, 'walk');
  await startButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('itinerary-leg-facts', async ({ page, apiBaseUrl, seedStore, selectText }) => {
  await seedStore('trip-options', { ...DEFAULT_TRIP_OPTIONS, stepFree: true });
  await page.route(`${apiBaseUrl}/alerts`, (route) =>
    route.fulfill({ json: { alerts: [], notices: [buildNotice({ selectors: [{}] })] } }),
  );
  await openItinerary(page, 'bus', (first) => {
    Object.assign(findRide(first), { isAdded: true, wheelchairAccess: undefined });
  });
  await page.getByRole('button', EXPAND_BUTTON).click();
  await expect(page.getByText(selectText('not confirmed', 'sin confirmar')).last()).toBeAttached();
});

captureState('itinerary-transfer', async ({ page, selectText }) => {
  await openItinerary(page, 'bus', (first) => {
    const ride = findRide(first);
    const nextRide = { ...first, legs: [{ ...ride, from: ride.to, fromStopId: ride.toStopId }] };
    shiftItinerary(nextRide, (Date.parse(ride.end) - Date.parse(ride.start)) / 60_000 + 6);
    first.legs = [...first.legs.slice(0, first.legs.indexOf(ride) + 1), ...nextRide.legs];
  });
  await page.getByRole('button', EXPAND_BUTTON).click();
  await expect(page.getByText(selectText('wait 6 min', 'espera de 6 min'))).toBeAttached();
});

captureState('itinerary-stairs', async ({ page, selectText }) => {
  await openItinerary(page, 'walk', (first) => {
    first.legs[0].steps[1].hasStairs = true;
  });
  await page.getByRole('button', EXPAND_BUTTON).click();
  await page.getByRole('button', { name: /stairs|escaleras/, expanded: false }).click();
  await expect(page.getByText(selectText('Stairs', 'Escaleras'), { exact: true })).toBeAttached();
});

captureState('itinerary-own-bike', async ({ page, selectText }) => {
  await openItinerary(page, 'ownBike');
  await expect(page.getByText(selectText('Ride your bike', 'En tu bici')).last()).toBeAttached();
});

captureState('itinerary-stale-bikes', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/bikes/stations`, async (route) => {
    const { stations }: { stations: object[] } = await (await route.fetch()).json();
    const updatedAt = getInstantIn(-180);
    await route.fulfill({
      json: { stations: stations.map((station) => ({ ...station, updatedAt })) },
    });
  });
  await openItinerary(page, 'bike');
  await page.getByRole('button', EXPAND_BUTTON).click();
  await expect(
    page.getByRole('button', { name: /(bikes?|bicis?), .*\d:\d\d/ }).first(),
  ).toBeAttached();
});

captureState('itinerary-offline', async ({ page, selectText }) => {
  await visitHomeOnce(page);
  await page.goto(`${PLAN_PATH}&mode=bus&network=unreachable`);
  await page.getByRole('button', ITINERARY).first().click();
  await expect(page).toHaveURL(/itinerary/);
  await expect(
    page.getByText(selectText(/^Timetable saved/, /^Horarios guardados/)).last(),
  ).toBeVisible();
});
