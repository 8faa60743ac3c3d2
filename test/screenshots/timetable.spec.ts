import type { ArrivalsResponse } from '@ochava/contract';

import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const TIMETABLE_PATH = '/timetable?code=4512&lineId=120';
const HOUR_ROW = { name: /(Departures at|Salidas a las) 10:/ };

captureState('timetable', async ({ page }) => {
  await page.goto(TIMETABLE_PATH);
  await expect(page.getByRole('group', HOUR_ROW)).toBeAttached();
});

captureState('timetable-cancelled', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/arrivals?*`, async (route) => {
    const response: ArrivalsResponse = await (await route.fetch()).json();
    const arrivals = response.arrivals.map((arrival) => ({ ...arrival, status: 'cancelled' }));
    await route.fulfill({ json: { ...response, arrivals } });
  });
  await page.goto(TIMETABLE_PATH);
  await expect(page.getByRole('group', { name: /cancelled|cancelada/ }).first()).toBeAttached();
});

captureState('timetable-lines', async ({ page, selectText }) => {
  await page.goto(TIMETABLE_PATH);
  await page.getByRole('button', { name: selectText('Choose a line', 'Elegir una línea') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('timetable-calendar', async ({ page, selectText }) => {
  await page.goto(TIMETABLE_PATH);
  await expect(page.getByRole('group', HOUR_ROW)).toBeAttached();
  await page.getByRole('button', { name: selectText('Choose a date', 'Elegir una fecha') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('timetable-no-service', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/stops/*/timetable?*`, async (route) => {
    const timetable: object = await (await route.fetch()).json();
    await route.fulfill({ json: { ...timetable, departures: [] } });
  });
  await page.goto(TIMETABLE_PATH);
  await expect(page.getByText(selectText('No departures on', 'No hay salidas'))).toBeAttached();
});

captureState('timetable-offline', async ({ page, devControls, selectText }) => {
  await page.goto(TIMETABLE_PATH);
  await expect(page.getByRole('group', HOUR_ROW)).toBeAttached();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(selectText('No connection', 'Sin conexión'))).toBeAttached();
});
