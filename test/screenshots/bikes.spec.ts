import { type BikeStation, bikeStationsResponseSchema } from '@ochava/contract';
import type { Locator, Page } from '@playwright/test';

import { expect, waitForMapIdle } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const STATIONS_URL = '**/bikes/stations';
const PATHS_URL = '**/bikes/paths';
const STALE_AGE_MS = 1_500_000;

/** The simulator keeps these stations in one state. */
const STATION_IDS = { usable: '1', empty: '4', full: '7', closed: '12' };

function getStationRow(page: Page): Locator {
  return page.getByRole('button', { name: /free dock|anclajes? libre/ }).first();
}

async function overrideStationFields(page: Page, change: Partial<BikeStation>) {
  await page.route(STATIONS_URL, async (route) => {
    const { stations } = bikeStationsResponseSchema.parse(await (await route.fetch()).json());
    await route.fulfill({
      json: { stations: stations.map((station) => ({ ...station, ...change })) },
    });
  });
}

async function makeStationsStale(page: Page) {
  await overrideStationFields(page, {
    updatedAt: new Date(Date.now() - STALE_AGE_MS).toISOString(),
  });
}

/** Replaces the stations by a jittered grid of 400 around the first one, 400 m apart. */
async function stubLargeSystem(page: Page) {
  await page.route(STATIONS_URL, async (route) => {
    const { stations } = bikeStationsResponseSchema.parse(await (await route.fetch()).json());
    const [{ lat, lon }] = stations;
    const gridStations = Array.from({ length: 400 }, (_, index) => ({
      ...stations[index % stations.length],
      id: String(index),
      lat: lat + (Math.floor(index / 20) - 10 + Math.sin(index) / 2) * 0.0036,
      lon: lon + ((index % 20) - 10 + Math.cos(index * 2) / 2) * 0.0048,
    }));
    await route.fulfill({ json: { stations: gridStations } });
  });
}

const ZOOM_DURATION_MS = 1000;

/** MapLibre limits one wheel event to one zoom level. */
async function zoomMapOut(page: Page) {
  await waitForMapIdle(page);
  await page.mouse.move(160, 130);
  await page.mouse.wheel(0, 2000);
  await page.waitForTimeout(ZOOM_DURATION_MS);
}

async function openPathList(page: Page) {
  await page.goto('/bikes');
  await page.getByRole('radio', { name: /Paths|Ciclovías/ }).click();
}

captureState('bikes-list', async ({ page }) => {
  await page.goto('/bikes');
  await expect(getStationRow(page)).toBeVisible();
});

captureState('bikes-large-system-clustered', async ({ page }) => {
  await stubLargeSystem(page);
  await page.goto('/bikes');
  await expect(getStationRow(page)).toBeVisible();
  await zoomMapOut(page);
  await zoomMapOut(page);
});

captureState('bikes-large-system', async ({ page }) => {
  await stubLargeSystem(page);
  await page.goto('/bikes');
  await expect(getStationRow(page)).toBeVisible();
});

captureState('bikes-docks-with-favorite-and-no-path-layer', async ({ page, seedStore }) => {
  await seedStore('bikes', { favoriteStationIds: [STATION_IDS.full], isPathLayerVisible: false });
  await page.goto('/bikes?resource=docks');
  await expect(getStationRow(page)).toBeVisible();
});

for (const [state, stationId] of Object.entries(STATION_IDS)) {
  captureState(`bikes-station-${state}`, async ({ page }) => {
    await page.goto(`/bikes?stationId=${stationId}`);
    await expect(page.getByRole('switch', { name: /Favorite|favorita/ })).toBeVisible();
  });
}

captureState('bikes-station-ride-here', async ({ page }) => {
  await page.goto(`/bikes?resource=docks&stationId=${STATION_IDS.usable}`);
  await expect(page.getByRole('button', { name: /Ride here|Ir en bici/ })).toBeVisible();
});

captureState('bikes-station-not-renting', async ({ page }) => {
  await overrideStationFields(page, { isRenting: false });
  await page.goto(`/bikes?stationId=${STATION_IDS.usable}`);
  await expect(page.getByText(/Not renting bikes|No entrega bicis/)).toBeVisible();
});

captureState('bikes-station-stale', async ({ page }) => {
  await makeStationsStale(page);
  await page.goto(`/bikes?stationId=${STATION_IDS.usable}`);
  await expect(page.getByText(/may have changed|pueden haber cambiado/)).toBeVisible();
});

captureState('bikes-station-stale-alternative', async ({ page }) => {
  await makeStationsStale(page);
  await page.goto(`/bikes?stationId=${STATION_IDS.empty}`);
  await page.getByText(/Nearest:|más cercana:/i).scrollIntoViewIfNeeded();
});

captureState('bikes-station-link-failed', async ({ page }) => {
  await overrideStationFields(page, { unlockUrls: { web: 'https://' } });
  await page.goto(`/bikes?stationId=${STATION_IDS.usable}`);
  await page.getByRole('link', { name: /Unlock a bike|Desbloquear/ }).click();
  await page.getByText(/didn’t open|No se pudo abrir/).scrollIntoViewIfNeeded();
});

captureState('bikes-stale', async ({ page }) => {
  await makeStationsStale(page);
  await page.goto('/bikes');
  await expect(getStationRow(page)).toBeVisible();
});

captureState('bikes-paths', async ({ page }) => {
  await openPathList(page);
  await expect(page.getByRole('button', { name: / long| de largo/ }).first()).toBeVisible();
});

captureState('bikes-path-detail', async ({ page }) => {
  await openPathList(page);
  await page
    .getByRole('button', { name: /One-way|Un sentido/ })
    .first()
    .click();
  await expect(page.getByText(/Ride only|Circula solo/)).toBeVisible();
});

captureState('bikes-search', async ({ page }) => {
  await page.goto('/bikes');
  await page.getByRole('textbox').fill('river');
  await expect(page.getByRole('button', { name: /River/ }).first()).toBeVisible();
});

captureState('bikes-search-no-match', async ({ page }) => {
  await page.goto('/bikes');
  await page.getByRole('textbox').fill('velodrome');
  await expect(page.getByRole('heading', { name: /velodrome/ })).toBeVisible();
});

captureState('bikes-loading', async ({ page }) => {
  await page.route(STATIONS_URL, () => undefined);
  await page.goto('/bikes');
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('bikes-error', async ({ page }) => {
  await page.route(STATIONS_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'bike_feed_unavailable', message: '' } }),
  );
  await page.goto('/bikes');
  await expect(page.getByRole('button', { name: /Retry|Reintentar/ })).toBeVisible();
});

captureState('bikes-offline', async ({ page, devControls }) => {
  await page.goto('/bikes');
  await expect(getStationRow(page)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(/No connection|Sin conexión/)).toBeVisible();
});

captureState('bikes-location-denied', async ({ page }) => {
  await page.goto('/bikes?permissions=location:denied');
  await expect(page.getByText(/center of the map|centro del mapa/)).toBeVisible();
});

captureState('bikes-no-stations', async ({ page }) => {
  await page.route(STATIONS_URL, (route) => route.fulfill({ json: { stations: [] } }));
  await page.goto('/bikes');
  await expect(page.getByText(/Bring your own bike|Trae tu bici/)).toBeVisible();
});

captureState('bikes-no-paths', async ({ page }) => {
  await page.route(PATHS_URL, (route) => route.fulfill({ json: { paths: [] } }));
  await openPathList(page);
  await expect(page.getByText(/No bike paths yet|Aún no hay ciclovías/)).toBeVisible();
});
