import { DEMO_LINE_ID } from '../../dev/demo-city/city-profile.ts';
import { expect } from '../browser/support/fixtures.ts';
import { findSeededAlert } from '../browser/support/seeded-alerts.ts';
import { captureState } from './support/capture-state.ts';

captureState('lines-list', async ({ page, selectText }) => {
  await page.goto('/lines');
  await expect(
    page.getByRole('button', { name: selectText('Line 101', 'Línea 101') }),
  ).toBeVisible();
});

captureState('lines-no-match', async ({ page, selectText }) => {
  await page.goto('/lines');
  await page.getByRole('textbox').fill('999');
  await expect(page.getByText(selectText('Show all lines', 'Ver todas las líneas'))).toBeVisible();
});

captureState('lines-loading', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/lines`, () => undefined);
  await page.goto('/lines');
  await expect(page.getByRole('textbox')).toBeVisible();
});

captureState('lines-error', async ({ page, apiBaseUrl, selectText }) => {
  await page.route(`${apiBaseUrl}/lines`, (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto('/lines');
  await expect(page.getByRole('button', { name: selectText('Retry', 'Reintentar') })).toBeVisible();
});

captureState('lines-detail', async ({ page, selectText }) => {
  await page.goto(`/lines/${DEMO_LINE_ID}`);
  await expect(
    page.getByRole('radio', { name: selectText('To South Terminal', 'A South Terminal') }),
  ).toBeChecked();
});

for (const kind of ['detour', 'cut'] as const) {
  captureState(`lines-${kind}`, async ({ page, admin }) => {
    const { lineIds } = await findSeededAlert(admin.editor, kind);
    await page.goto(`/lines/${lineIds[0]}`);
    await expect(page.getByRole('radiogroup')).toBeVisible();
  });

  captureState(`lines-${kind}-stops`, async ({ page, admin, selectText }) => {
    const { lineIds } = await findSeededAlert(admin.editor, kind);
    await page.goto(`/lines/${lineIds[0]}`);
    await page
      .getByRole('button', { name: selectText('Expand panel', 'Expandir el panel') })
      .click();
    const name = selectText(/, (Not served|No service)/, /, (No para aquí|Sin servicio)/);
    const affectedStop = page.getByRole('button', { name }).first();
    await expect(async () => {
      await page.mouse.move(100, 500);
      await page.mouse.wheel(0, 200);
      await affectedStop.evaluate((row) => row.scrollIntoView({ block: 'center' }), null, {
        timeout: 300,
      });
    }).toPass({ intervals: [100] });
  });
}

captureState('lines-offline', async ({ page, devControls, selectText }) => {
  await page.goto(`/lines/${DEMO_LINE_ID}`);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await devControls.setNetworkMode('unreachable');
  await expect(
    page.getByRole('button', { name: selectText('No connection', 'Sin conexión') }),
  ).toBeVisible();
});

captureState('lines-unknown', async ({ page, selectText }) => {
  await page.goto('/lines/unknown');
  await expect(page.getByText(selectText('Browse lines', 'Ver líneas'))).toBeVisible();
});
