import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import {
  CLOSED_CORNERS,
  DESKTOP_VIEWPORT,
  openConsole,
  selectSearchResult,
  submitToken,
  TERMINUS_CORNERS,
} from '../browser/support/staff-console.ts';
import { captureState } from './support/capture-state.ts';

/** Declares a state of the staff console twice: at the variant's width, and on a desktop. */
function captureConsoleState(
  stateName: string,
  reachState: (page: Page, apiBaseUrl: string) => Promise<void>,
) {
  captureState(`staff-${stateName}`, async ({ page, apiBaseUrl }) => {
    await reachState(page, apiBaseUrl);
    // The console follows the browser's font size instead of the preview's `fontScale` parameter.
    await page.evaluate(() => {
      const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
      document.documentElement.style.fontSize = `${fontScale * 100}%`;
    });
    const overflowPx = await page.evaluate(() => document.body.scrollWidth - innerWidth);
    expect(overflowPx).toBe(0);
  });
  captureState(`staff-desktop-${stateName}`, async ({ page, apiBaseUrl }) => {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await reachState(page, apiBaseUrl);
  });
}

async function selectFirstCard(page: Page) {
  await page.getByRole('listitem').getByRole('button').first().click();
}

async function openQueue(page: Page, apiBaseUrl: string, taxiRequests: object[]) {
  await page.route('**/admin/taxi-requests', (route) => route.fulfill({ json: { taxiRequests } }));
  await openConsole(page, apiBaseUrl, 'dispatcher');
  await page.locator('canvas').waitFor();
}

function buildTaxiRequest(waitingMin: number, fields: object) {
  return {
    id: randomUUID(),
    pickupLat: DEMO_CITY.center.lat + waitingMin / 2000,
    pickupLon: DEMO_CITY.center.lon - waitingMin / 1500,
    note: '',
    phone: `+1312555014${waitingMin}`,
    status: 'searching',
    plate: null,
    etaMin: null,
    createdAt: new Date(Date.now() - waitingMin * 60_000).toISOString(),
    ...fields,
  };
}

captureConsoleState('sign-in-refused', async (page, apiBaseUrl) => {
  await page.goto(`${apiBaseUrl}/staff/`);
  await submitToken(page, 'not-a-token');
  await page.getByRole('alert').waitFor();
});

captureConsoleState('alerts', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor');
  await selectFirstCard(page);
});

captureConsoleState('alerts-offline', async (page, apiBaseUrl) => {
  await page.route('**/admin/alerts', (route) => route.abort());
  await openConsole(page, apiBaseUrl, 'editor');
  await page.getByRole('button', { name: /Try again|Reintentar/ }).waitFor();
});

captureConsoleState('alert-street', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of CLOSED_CORNERS) await selectSearchResult(page, corner);
  await page.getByRole('region', { name: /Riders will see|pasajeros verán/ }).waitFor();
});

captureConsoleState('alert-cut-line', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of TERMINUS_CORNERS) await selectSearchResult(page, corner);
  await page.getByRole('checkbox', { name: /102/ }).check();
  await expect(page.getByRole('region', { name: /Riders will see|pasajeros verán/ })).toContainText(
    '102',
  );
});

captureConsoleState('alert-weekly-cut', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  await page.getByRole('radio', { name: /^(Cut|Corte)$/ }).check();
  await selectSearchResult(page, '120');
  await page.getByRole('region', { name: /Riders will see|pasajeros verán/ }).waitFor();
  await page.getByRole('checkbox', { name: /Repeat|Repetir/ }).check();
  await page.getByRole('checkbox', { name: /Sunday|domingo/ }).check();
});

captureConsoleState('alert-incomplete', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  await page.getByRole('button', { name: /Publish|Publicar/ }).click();
  await page.getByRole('alert').first().waitFor();
});

for (const collection of ['news', 'tours']) {
  captureConsoleState(collection, async (page, apiBaseUrl) => {
    await openConsole(page, apiBaseUrl, 'editor', `/${collection}`);
    await selectFirstCard(page);
  });

  captureConsoleState(`${collection}-edit`, async (page, apiBaseUrl) => {
    await openConsole(page, apiBaseUrl, 'editor', `/${collection}`);
    await page.getByRole('link', { name: /^Edit/ }).click();
    await page.getByRole('button', { name: /Save|Guardar/ }).waitFor();
  });
}

captureConsoleState('news-schedule', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/news/new');
  await page.locator('[name="publishedAt"]').fill('2098-12-28T22:48');
});

captureConsoleState('delete-question', async (page, apiBaseUrl) => {
  await openConsole(page, apiBaseUrl, 'editor', '/news');
  await page.getByRole('button', { name: /^(Delete|Eliminar)$/ }).click();
  await page.getByRole('dialog').waitFor();
});

captureConsoleState('dispatch', async (page, apiBaseUrl) => {
  const expectedArrivalAt = new Date(Date.now() + 3 * 60_000).toISOString();
  await openQueue(page, apiBaseUrl, [
    buildTaxiRequest(6, { status: 'assigned', plate: 'TX 4821', etaMin: 3, expectedArrivalAt }),
    buildTaxiRequest(2, { note: 'I have a guide dog. I am at the side door.' }),
    buildTaxiRequest(0, {}),
  ]);
  await selectFirstCard(page);
});

captureConsoleState('dispatch-empty', (page, apiBaseUrl) => openQueue(page, apiBaseUrl, []));
