import { type ParkingZone, toPoint } from '@ochava/contract';

import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const NEWS_TITLE = /Line 120 now runs|La línea 120 pasa/;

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
    loadedText: NEWS_TITLE,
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

captureState('parking-zone-edge', async ({ page, apiBaseUrl, devControls, selectText }) => {
  const { zones } = await (await page.request.get(`${apiBaseUrl}/parking/zones`)).json();
  const corner = toPoint(zones.find(({ id }: ParkingZone) => id === 'B').polygon[0]);
  await page.goto('/parking');
  await devControls.setLocation({ lat: corner.lat - 0.0001, lon: corner.lon });
  await expect(page.getByText(selectText('may be paid', 'Puede que aquí'))).toBeVisible();
});

captureState('parking-car', async ({ page, selectText }) => {
  await page.goto('/parking');
  await page.getByRole('button', { name: selectText('I parked here', 'Estacioné aquí') }).click();
  await expect(page.getByText(selectText('Walk to my car', 'Ir a mi auto'))).toBeVisible();
});

captureState('parking-car-paid', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/parking/zones`, async (route) => {
    const parking = await (await route.fetch()).json();
    const weeklyIntervals = [{ startMinute: 0, endMinute: 7 * 24 * 60 }];
    for (const zone of parking.zones) Object.assign(zone, { weeklyIntervals, exceptions: [] });
    await route.fulfill({ json: parking });
  });
  await page.goto('/parking');
  await page.getByRole('button', { name: selectText('I parked here', 'Estacioné aquí') }).click();
  await page.getByRole('button', { name: selectText('I paid for 1 hour', 'Pagué 1 hora') }).click();
  await expect(page.getByText(selectText('Reminder:', 'Aviso:'))).toBeVisible();
});

captureState('parking-address', async ({ page, selectText }) => {
  await page.goto('/parking');
  await page.getByRole('button', { name: selectText('By address', 'Por dirección') }).click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('Grand Opera House');
  await page
    .getByRole('button', { name: /^Grand Opera House/ })
    .first()
    .click();
  await expect(page.getByText(selectText('The address is', 'La dirección está'))).toBeVisible();
});

captureState('tours-guidance', async ({ page, apiBaseUrl, devControls, selectText }) => {
  const [{ points }] = (await (await page.request.get(`${apiBaseUrl}/tours`)).json()).tours;
  await page.goto('/tours');
  await page.getByRole('button', { name: 'Historic Downtown' }).click();
  await devControls.setLocation(toPoint(points[0]));
  await page.getByRole('button', { name: selectText('Start tour', 'Iniciar paseo') }).click();
  await expect(page.getByText(selectText('Place 1 of 6', 'Lugar 1 de 6'))).toBeAttached();
});

captureState('tours-finished', async ({ page, apiBaseUrl, devControls, selectText }) => {
  const [tour] = (await (await page.request.get(`${apiBaseUrl}/tours`)).json()).tours;
  const route = { ...tour.route, legs: [] };
  const tours = [{ ...tour, points: tour.points.slice(0, 1), route }];
  await page.route(`${apiBaseUrl}/tours`, (request) => request.fulfill({ json: { tours } }));
  await page.goto(`/tours/${tour.id}`);
  await devControls.setLocation(toPoint(tour.points[0]));
  await page.getByRole('button', { name: selectText('Start tour', 'Iniciar paseo') }).click();
  await expect(page.getByText(selectText('You visited', 'Visitaste'))).toBeAttached();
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
  await page.getByRole('button', { name: NEWS_TITLE }).click();
  await expect(page.getByRole('heading', { name: NEWS_TITLE })).toBeVisible();
});
