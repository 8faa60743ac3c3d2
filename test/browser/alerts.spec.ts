import { editableAlertSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { expect, getButton, test as browserTest } from './support/fixtures.ts';

const TITLE = 'Parade on Central Avenue';
const DETOUR = {
  kind: 'detour',
  title: TITLE,
  lineIds: ['120'],
  directionId: 0,
  waypoints: ['Pine Street & 8th Street', 'Pine Street & 6th Street'],
  temporaryStops: ['Pine St & Market St'],
};

const ALERT_POLL_INTERVAL_MS = 30_000;

async function goBack(page: Page, screenCount: number) {
  for (let count = 0; count < screenCount; count++) await getButton(page, /^Back$/).click();
}

async function openStop(page: Page) {
  await getButton(page, /^Arrivals/).click();
  await getButton(page, /^Central Ave & Market St, Stop 4512/).click();
}

async function planTrip(page: Page) {
  await getButton(page, 'Plan trip').click();
  await getButton(page, /^Destination/).click();
  await page.getByRole('textbox').fill('south terminal');
  await expect(page.getByText('Choose on the map')).toHaveCount(0);
  await getButton(page, /^South Terminal/).click();
  await expect(getButton(page, /take line 120/i)).toBeVisible();
}

async function openAlerts(page: Page) {
  await getButton(page, /active alert/).click();
  await expect(page.getByRole('heading', { name: 'Active now' })).toBeVisible();
}

async function openLines(page: Page) {
  await getButton(page, /^Lines/).click();
}

async function waitForActiveAlertCount(page: Page, expectedCount: number) {
  await page.clock.fastForward(ALERT_POLL_INTERVAL_MS);
  await expect(getButton(page, /active alert/)).toContainText(`${expectedCount} active alerts`);
}

/** `detour` is published while the app shows Home, so the app receives each change by polling. */
const test = browserTest.extend<{ detour: { endAlert(): Promise<void> } }>({
  detour: [
    async ({ page, admin }, provideFixture) => {
      await page.clock.install();
      await page.goto('/');
      const initialCount = parseInt(await getButton(page, /active alert/).innerText());
      const { id } = editableAlertSchema.parse(
        await admin.editor.sendRequest('POST', '/admin/alerts', DETOUR),
      );
      try {
        await waitForActiveAlertCount(page, initialCount + 1);
        await provideFixture({
          async endAlert() {
            await admin.editor.sendRequest('POST', `/admin/alerts/${id}/end`);
            await waitForActiveAlertCount(page, initialCount);
          },
        });
      } finally {
        await admin.editor.sendRequest('DELETE', `/admin/alerts/${id}`);
      }
    },
    { auto: true },
  ],
});

test.describe('while a published detour is active', () => {
  test('Alerts names the closed stop', async ({ page }) => {
    await openAlerts(page);
    await getButton(page, TITLE).click();

    await expect(page.getByText('Stop 4512 is not served')).toBeVisible();
  });

  test("Lines draws the detour on the line's map", async ({ page }) => {
    await openLines(page);
    await getButton(page, /^Line 120.*Detour$/).click();

    await expect(
      page.getByRole('group', { name: 'Map legend: Usual route, Detour' }),
    ).toBeVisible();
  });

  test('Arrivals shows the replacement stop instead of a countdown', async ({ page }) => {
    await openStop(page);

    await expect(getButton(page, /^Line 120.*does not stop here.*Pine St/)).toBeVisible();
  });

  test('Plan trip marks the itinerary that uses the line', async ({ page }) => {
    await planTrip(page);

    await expect(getButton(page, 'Line 120 has a detour')).toBeVisible();
  });
});

// Each test opens its screen before the detour ends, so that the app has cached the detour.
test.describe('after a published detour ends', () => {
  test('Alerts no longer lists it', async ({ page, detour }) => {
    await openAlerts(page);
    await expect(getButton(page, TITLE)).toBeVisible();
    await goBack(page, 1);

    await detour.endAlert();
    await openAlerts(page);

    await expect(getButton(page, TITLE)).toBeHidden();
  });

  test('Lines no longer marks the line', async ({ page, detour }) => {
    await openLines(page);
    await expect(getButton(page, /^Line 120.*Detour$/)).toBeVisible();
    await goBack(page, 1);

    await detour.endAlert();
    await openLines(page);

    await expect(getButton(page, /^Line 120.*South Terminal$/)).toBeVisible();
  });

  test('Arrivals shows times at the reopened stop', async ({ page, detour }) => {
    await openStop(page);
    await expect(getButton(page, /^Line 120.*does not stop here/)).toBeVisible();
    await goBack(page, 2);

    await detour.endAlert();
    await openStop(page);

    await expect(getButton(page, /^Line 120.*(realtime|scheduled)/)).toBeVisible();
  });

  test('Plan trip no longer marks the itinerary', async ({ page, detour }) => {
    await planTrip(page);
    await expect(getButton(page, 'Line 120 has a detour')).toBeVisible();
    await goBack(page, 1);

    await detour.endAlert();
    await planTrip(page);

    await expect(getButton(page, 'Line 120 has a detour')).toBeHidden();
  });
});
