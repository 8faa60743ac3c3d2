import type { Page } from '@playwright/test';

import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';
import { expandTripForm } from './support/trip-form.ts';

const HOME = { id: 'home', kind: 'home', label: '', name: '7 Oaks Road', lat: 41.478, lon: -90.51 };
const WORK = {
  ...HOME,
  id: 'work',
  kind: 'work',
  name: '12 Harbor Avenue',
  lat: 41.52,
  lon: -90.5,
};
const GYM = { ...WORK, id: 'gym', kind: 'other', label: 'Club Atlético', lon: -90.49 };
const SAVED_PLACES = { places: [HOME, WORK, GYM] };
const PLAN_PATH = `/plan?toName=Harbor&toLat=${WORK.lat}&toLon=${WORK.lon}`;
const BUS_ITINERARY = { name: /take line|toma la línea/ };

async function planTomorrowAtEight(page: Page) {
  await page.goto(PLAN_PATH);
  await expandTripForm(page);
  await page.getByRole('button', { name: /^(Leave now|Salir ahora)/ }).click();
  await page.getByRole('radio', { name: /Tomorrow|Mañana/ }).click();
  await page.getByRole('radio', { name: /^(8 o’clock|Hora 8)$/ }).click();
  await page.getByRole('button', { name: /^(Depart|Salida:) / }).click();
}

captureState('home-saved-places', async ({ page, seedStore }) => {
  await seedStore('saved-places', SAVED_PLACES);
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^(Work|Trabajo), (?!12 H)/ })).toBeVisible();
});

captureState('saved-places', async ({ page, seedStore }) => {
  await seedStore('saved-places', { places: [WORK, GYM] });
  await page.goto('/places');
  await expect(page.getByRole('button', { name: /^Club/ })).toBeVisible();
});

captureState('saved-place-edit', async ({ page, seedStore }) => {
  await seedStore('saved-places', SAVED_PLACES);
  await page.goto('/places/edit?id=gym');
  await expect(page.getByRole('textbox')).toHaveValue(GYM.label);
});

captureState('plan-saved-places', async ({ page, seedStore }) => {
  await seedStore('saved-places', SAVED_PLACES);
  await page.goto('/plan');
  await expect(page.getByRole('button', { name: /^Club/ })).toBeVisible();
});

captureState('plan-options', async ({ page, seedStore }) => {
  await seedStore('trip-options', { stepFree: true });
  await page.goto(PLAN_PATH);
  await expandTripForm(page);
  await page.getByRole('button', { name: /^(Options|Opciones)/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('plan-step-free', async ({ page, seedStore }) => {
  await seedStore('trip-options', { stepFree: true, walkSpeed: 'slow', modes: ['bus', 'ownBike'] });
  await page.goto(PLAN_PATH);
  await page.getByRole('button', BUS_ITINERARY).first().scrollIntoViewIfNeeded();
});

captureState('plan-no-step-free', async ({ page, apiBaseUrl, seedStore, selectText }) => {
  await seedStore('trip-options', { stepFree: true });
  await page.route(`${apiBaseUrl}/plan`, (route) =>
    route.fulfill({ json: { itineraries: [], nextDepartureAt: null, requiresSteps: true } }),
  );
  await page.goto(PLAN_PATH);
  await page.getByText(selectText('No step-free trip', 'No hay un viaje')).scrollIntoViewIfNeeded();
});

captureState('plan-missed-arrival', async ({ page, selectText }) => {
  await page.goto(PLAN_PATH);
  await expandTripForm(page);
  await page.getByRole('button', { name: /^(Leave now|Salir ahora)/ }).click();
  await page.getByRole('radio', { name: /^(Arrive by|Llegar)/ }).click();
  await page.getByRole('button', { name: /^(Arrive by|Llegada:) / }).click();
  await page.getByText(selectText('You cannot arrive', 'No llegas')).scrollIntoViewIfNeeded();
});

captureState('plan-tomorrow', async ({ page, selectText }) => {
  await planTomorrowAtEight(page);
  await page.getByText(selectText('Later', 'Después'), { exact: true }).scrollIntoViewIfNeeded();
});

captureState('alarms-reminder', async ({ page, selectText }) => {
  await planTomorrowAtEight(page);
  await page.getByRole('button', BUS_ITINERARY).first().click();
  await page.getByText(selectText('Remind me to leave', 'Avisarme cuándo salir')).click();
  await expect(page.getByText(selectText('Remove reminder', 'Quitar el aviso'))).toBeVisible();
  await page.goto('/alarms');
  await expect(page.getByText(selectText('Reminders to leave', 'Avisos para'))).toBeVisible();
});
