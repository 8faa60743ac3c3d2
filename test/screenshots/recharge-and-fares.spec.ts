import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

captureState('recharge-list', async ({ page }) => {
  await page.goto('/recharge');
  await expect(page.getByRole('checkbox')).toBeVisible();
});

captureState('recharge-detail', async ({ page }) => {
  await page.goto('/recharge?id=1');
  await expect(page.getByText(/^[\d.,]+\sk?m · /)).toBeVisible();
});

captureState('recharge-detail-by-address', async ({ page, selectText }) => {
  await page.goto('/recharge');
  await page.getByText(selectText('By address', 'Por dirección')).click();
  await page.getByRole('button', { name: /^Grand Opera House/ }).click();
  await page
    .getByRole('button', { name: /(meters|metros), / })
    .first()
    .click();
  await expect(page.getByText(/walk from your location|a pie desde tu ubicación/)).toBeVisible();
});

captureState('recharge-detail-no-walk', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/plan`, (route) =>
    route.fulfill({ json: { itineraries: [], nextDepartureAt: null } }),
  );
  await page.goto('/recharge?id=1');
  await expect(page.getByText(selectText('no way to walk', 'un camino a pie'))).toBeVisible();
});

captureState('recharge-detail-holiday', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/recharge-points`, async (route) => {
    const [point] = (await (await route.fetch()).json()).rechargePoints;
    const today = await page.evaluate(() => new Date().toISOString().slice(0, 10));
    const holiday = {
      exceptions: [{ dates: [today], intervals: [] }],
      lastKnownDate: '2099-12-31',
    };
    await route.fulfill({ json: { rechargePoints: [{ ...point, ...holiday }] } });
  });
  await page.goto('/recharge?id=1');
  await expect(page.getByText(selectText('holiday or seasonal', 'de feriado'))).toBeVisible();
});

captureState('recharge-open-now-offline', async ({ page, devControls, selectText }) => {
  await page.goto('/recharge');
  await page.getByRole('checkbox').click();
  await devControls.setNetworkMode('unreachable');
  await expect(
    page.getByRole('button', { name: selectText('No connection', 'Sin conexión') }),
  ).toBeVisible();
});

captureState('recharge-location-denied', async ({ page, selectText }) => {
  await page.goto('/recharge?permissions=location:denied');
  await expect(page.getByText(selectText('Move the map', 'Mueve el mapa'))).toBeVisible();
});

captureState('recharge-none-open', async ({ page, apiBaseUrl, selectText }) => {
  const closedPoint = {
    id: '1',
    name: 'Kiosk',
    ...DEMO_CITY.center,
    hours: 'off',
    weeklyIntervals: [],
    openNow: false,
  };
  await page.route(`${apiBaseUrl}/recharge-points`, (route) =>
    route.fulfill({ json: { rechargePoints: [closedPoint] } }),
  );
  await page.goto('/recharge');
  await page.getByRole('checkbox').click();
  await expect(page.getByText(selectText('Show all', 'Ver todos'))).toBeVisible();
});

captureState('fares-table', async ({ page }) => {
  await page.goto('/fares');
  await expect(page.getByText(/Standard fare|Tarifa general/)).toBeVisible();
});

captureState('fares-offline', async ({ page, devControls, selectText }) => {
  await page.goto('/fares');
  await expect(page.getByText(/Standard fare|Tarifa general/)).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(
    page.getByRole('button', { name: selectText('No connection', 'Sin conexión') }),
  ).toBeVisible();
});

for (const { screenName, endpoint, emptyResponse } of [
  { screenName: 'recharge', endpoint: '/recharge-points', emptyResponse: { rechargePoints: [] } },
  { screenName: 'fares', endpoint: '/fares', emptyResponse: { fares: [] } },
]) {
  captureState(`${screenName}-loading`, async ({ page, apiBaseUrl }) => {
    await page.route(apiBaseUrl + endpoint, () => undefined);
    await page.goto(`/${screenName}`);
    await expect(page.getByRole('heading')).toBeVisible();
  });

  captureState(`${screenName}-error`, async ({ page, apiBaseUrl, selectText }) => {
    await page.route(apiBaseUrl + endpoint, (route) => route.fulfill({ status: 503 }));
    await page.goto(`/${screenName}`);
    await expect(page.getByText(selectText('Retry', 'Reintentar'))).toBeVisible();
  });

  captureState(`${screenName}-empty`, async ({ page, apiBaseUrl, selectText }) => {
    await page.route(apiBaseUrl + endpoint, (route) => route.fulfill({ json: emptyResponse }));
    await page.goto(`/${screenName}`);
    await expect(page.getByText(selectText('has not published', 'no publicó'))).toBeVisible();
  });
}
