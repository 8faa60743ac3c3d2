import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const SCREENS = [
  {
    screenName: 'parking',
    endpoint: '/parking/zones',
    loadedText: 'Civic Center',
    emptyResponse: { zones: [], meters: [] },
  },
  {
    screenName: 'tours',
    endpoint: '/tours',
    loadedText: 'Historic Downtown',
    emptyResponse: { tours: [] },
  },
  {
    screenName: 'news',
    endpoint: '/news',
    loadedText: 'Line 120 now runs',
    emptyResponse: { news: [], nextCursor: null },
  },
];

for (const { screenName, endpoint, loadedText, emptyResponse } of SCREENS) {
  captureState(screenName, async ({ page }) => {
    await page.goto(`/${screenName}`);
    await expect(page.getByText(loadedText)).toBeVisible();
  });

  captureState(`${screenName}-offline`, async ({ page, devControls, selectText }) => {
    await page.goto(`/${screenName}`);
    await expect(page.getByText(loadedText)).toBeVisible();
    await devControls.setNetworkMode('unreachable');
    await expect(page.getByText(selectText('Retry', 'Reintentar'))).toBeVisible();
  });

  captureState(`${screenName}-loading`, async ({ page, apiBaseUrl }) => {
    await page.route(apiBaseUrl + endpoint, () => undefined);
    await page.goto(`/${screenName}`);
    await expect(page.getByRole('heading')).toBeVisible();
  });

  captureState(`${screenName}-empty`, async ({ page, apiBaseUrl, selectText }) => {
    await page.route(apiBaseUrl + endpoint, (route) => route.fulfill({ json: emptyResponse }));
    await page.goto(`/${screenName}`);
    await expect(page.getByText(selectText('has not published', 'no publicó'))).toBeVisible();
  });

  captureState(`${screenName}-error`, async ({ page, apiBaseUrl, selectText }) => {
    await page.route(apiBaseUrl + endpoint, (route) => route.fulfill({ status: 503 }));
    await page.goto(`/${screenName}`);
    await expect(page.getByText(selectText('Retry', 'Reintentar'))).toBeVisible();
  });
}

for (const screenName of ['tours', 'news']) {
  captureState(`${screenName}-unknown`, async ({ page, selectText }) => {
    await page.goto(`/${screenName}/unknown`);
    await expect(page.getByText(selectText('not found', 'no encontrad'))).toBeVisible();
  });
}

captureState('parking-list', async ({ page, selectText }) => {
  await page.goto('/parking');
  await page.getByRole('button', { name: selectText('Show all zones', 'Ver todas') }).click();
  await expect(page.getByRole('button', { name: 'Civic Center' })).toBeVisible();
});

captureState('parking-other-zone', async ({ page }) => {
  await page.goto('/parking?id=B');
  await expect(page.getByRole('heading', { name: 'Theater District' })).toBeVisible();
});

captureState('parking-location-denied', async ({ page, selectText }) => {
  await page.goto('/parking?permissions=location:denied');
  await expect(page.getByText(selectText('Open settings', 'Abrir ajustes'))).toBeVisible();
});

captureState('tours-detail', async ({ page }) => {
  await page.goto('/tours');
  await page.getByRole('button', { name: 'Historic Downtown' }).click();
  await expect(page.getByRole('heading', { name: 'Historic Downtown' })).toBeVisible();
});

captureState('tours-stops', async ({ page }) => {
  await page.goto('/tours');
  await page.getByRole('button', { name: 'Historic Downtown' }).click();
  await page.getByRole('button', { name: 'Expand' }).click();
  await page
    .getByRole('button', { name: /(Stop|Parada) \d+/ })
    .nth(1)
    .scrollIntoViewIfNeeded();
});

captureState('news-detail', async ({ page }) => {
  await page.goto('/news');
  await page.getByRole('button', { name: 'Line 120 now runs' }).click();
  await expect(page.getByRole('heading', { name: 'Line 120 now runs' })).toBeVisible();
});
