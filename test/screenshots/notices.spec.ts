import { alertsResponseSchema, type ArrivalsResponse, getAlertText } from '@ochava/contract';

import { DEMO_STOP_ID } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

captureState('notices-list', async ({ page, admin, selectText }) => {
  const [notice] = (await admin.editor.getResource('/alerts', alertsResponseSchema)).notices;
  await page.goto(`/alerts?lineId=${notice.lineIds[0]}`);
  await expect(page.getByText(selectText('Notices', 'Avisos'), { exact: true })).toBeVisible();
});

captureState('notices-detail', async ({ page, admin, language }) => {
  const [notice] = (await admin.editor.getResource('/alerts', alertsResponseSchema)).notices;
  await page.goto(`/alerts/${notice.id}`);
  await expect(
    page.getByRole('heading', { name: getAlertText(notice, language).title }),
  ).toBeVisible();
});

captureState('notices-line', async ({ page, admin, language }) => {
  const [notice] = (await admin.editor.getResource('/alerts', alertsResponseSchema)).notices;
  await page.goto(`/lines/${notice.lineIds[0]}`);
  await expect(page.getByText(getAlertText(notice, language).title)).toBeVisible();
});

captureState('notices-stop-with-changes', async ({ page, admin, apiBaseUrl, selectText }) => {
  const [notice] = (await admin.editor.getResource('/alerts', alertsResponseSchema)).notices;
  const notices = [{ ...notice, selectors: [{ stopId: DEMO_STOP_ID }] }];
  await page.route(`${apiBaseUrl}/alerts`, (route) =>
    route.fulfill({ json: { alerts: [], notices } }),
  );
  await page.route(`${apiBaseUrl}/arrivals?*`, async (route) => {
    const response: ArrivalsResponse = await (await route.fetch()).json();
    const platformChange = {
      from: { stopId: 'other', name: '', platformCode: '1' },
      to: { stopId: DEMO_STOP_ID, name: '', platformCode: '2' },
    };
    const arrivals = response.arrivals.map((arrival) =>
      arrival.realtime ? { ...arrival, platformChange } : { ...arrival, isAdded: true },
    );
    await route.fulfill({ json: { ...response, arrivals } });
  });
  await page.goto(`/stops/${DEMO_STOP_ID}`);
  await expect(
    page.getByText(selectText('Platform change', 'Cambio de andén')).first(),
  ).toBeVisible();
});
