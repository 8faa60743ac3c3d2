import { alertsResponseSchema, getAlertText } from '@ochava/contract';

import { DEMO_LINE_ID } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { findSeededAlert } from '../browser/support/seeded-alerts.ts';
import { captureState } from './support/capture-state.ts';

const HOUR_MS = 3_600_000;

captureState('alerts-list', async ({ page, admin, seedStore, selectText }) => {
  const detour = await findSeededAlert(admin.editor, 'detour');
  const stopId = detour.affectedSegments[0]?.toStopId;
  const favorite = { id: '1', stopId, stopCode: stopId, label: 'Home', createdAt: detour.start };
  await seedStore('favorite-stops', { favorites: [favorite] });
  await page.goto('/alerts');
  await expect(
    page.getByText(selectText('On your lines', 'En tus líneas'), { exact: true }),
  ).toBeVisible();
});

captureState('alerts-line-without-alerts', async ({ page, selectText }) => {
  await page.goto(`/alerts?lineId=${DEMO_LINE_ID}`);
  await expect(
    page.getByText(selectText('Show all alerts', 'Ver todas las alertas')),
  ).toBeVisible();
});

captureState('alerts-only-upcoming', async ({ page, admin, apiBaseUrl, selectText }) => {
  const response = await admin.editor.getResource('/alerts', alertsResponseSchema);
  const alerts = response.alerts.filter(({ start }) => Date.parse(start) > Date.now());
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts } }));
  await page.goto('/alerts');
  await expect(page.getByText(selectText('Upcoming', 'Próximas'))).toBeVisible();
});

captureState('alerts-empty', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts: [] } }));
  await page.goto('/alerts');
  await expect(page.getByText(selectText('Browse lines', 'Ver líneas'))).toBeVisible();
});

captureState('alerts-empty-offline', async ({ page, apiBaseUrl, devControls, selectText }) => {
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts: [] } }));
  await page.goto('/alerts');
  await expect(page.getByText(selectText('Browse lines', 'Ver líneas'))).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(page.getByText(selectText('may be new ones', 'puede haber nuevas'))).toBeVisible();
});

captureState('alerts-loading', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/alerts`, () => undefined);
  await page.goto('/alerts');
  await expect(page.getByRole('heading', { name: selectText('Alerts', 'Alertas') })).toBeVisible();
});

captureState('alerts-error', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/alerts');
  await expect(page.getByRole('button', { name: selectText('Retry', 'Reintentar') })).toBeVisible();
});

captureState('alerts-offline', async ({ page, devControls, selectText }) => {
  await page.goto('/alerts');
  await expect(page.getByText(selectText('Active now', 'Activas ahora'))).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(
    page.getByRole('button', { name: selectText('No connection', 'Sin conexión') }),
  ).toBeVisible();
});

for (const kind of ['detour', 'cut'] as const) {
  captureState(`alerts-${kind}`, async ({ page, admin, language }) => {
    const alert = await findSeededAlert(admin.editor, kind);
    await page.goto(`/alerts/${alert.id}`);
    await expect(
      page.getByRole('heading', { name: getAlertText(alert, language).title }),
    ).toBeVisible();
  });
}

captureState('alerts-recurring-stop-closure', async ({ page, admin, apiBaseUrl, selectText }) => {
  const response = await admin.editor.getResource('/alerts', alertsResponseSchema);
  const feedAlert = response.alerts.find(({ id }) => id.startsWith('feed-'));
  const getInstantInHours = (hourCount: number) =>
    new Date(Date.parse(feedAlert?.start ?? '') + hourCount * HOUR_MS).toISOString();
  const activePeriods = [0, 24, 48].map((hour) => ({
    start: getInstantInHours(hour),
    end: getInstantInHours(hour + 2),
  }));
  const alerts = [{ ...feedAlert, id: 'recurring', end: null, activePeriods }];
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts } }));
  await page.goto('/alerts/recurring');
  await expect(
    page.getByText(selectText('Stop closed', 'Parada cerrada'), { exact: true }),
  ).toBeVisible();
});

captureState('alerts-link-failed', async ({ page, admin, apiBaseUrl, selectText }) => {
  const alert = { ...(await findSeededAlert(admin.editor, 'cut')), url: 'https://example.com' };
  await page.route(`${apiBaseUrl}/alerts`, (route) => route.fulfill({ json: { alerts: [alert] } }));
  await page.addInitScript(() => {
    window.open = () => {
      throw new Error('window.open is unavailable');
    };
  });
  await page.goto(`/alerts/${alert.id}`);
  await page.getByRole('button', { name: /^(More information|Más información)/ }).click();
  await expect(page.getByText(selectText('didn’t open', 'No se pudo abrir'))).toBeVisible();
});

captureState('alerts-ended', async ({ page, selectText }) => {
  await page.goto('/alerts/unknown');
  await expect(
    page.getByText(selectText('This alert has ended', 'Esta alerta terminó')),
  ).toBeVisible();
});
