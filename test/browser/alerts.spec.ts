import { editableAlertSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

const TITLE = 'Parade on Central Avenue';
const DETOUR = {
  kind: 'detour',
  title: TITLE,
  lineIds: ['120'],
  directionId: 0,
  waypoints: ['Pine Street & 8th Street', 'Pine Street & 6th Street'],
  temporaryStops: ['Pine St & Market St'],
};

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();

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

test('a published detour appears on every screen that it affects, until it ends', async ({
  page,
  admin,
}) => {
  test.slow();
  await page.clock.install();
  await page.goto('/');
  const banner = getButton(page, /active alert/);
  const initialCount = parseInt(await banner.innerText());
  const waitForActiveCount = async (count: number) => {
    await page.clock.fastForward(30_000);
    await expect(banner).toContainText(`${count} active alerts`);
  };

  const { id } = editableAlertSchema.parse(
    await admin.editor.sendRequest('POST', '/admin/alerts', DETOUR),
  );
  try {
    await test.step('Home counts it', () => waitForActiveCount(initialCount + 1));

    await test.step('Alerts names the closed stop', async () => {
      await banner.click();
      await getButton(page, TITLE).click();
      await expect(page.getByText('Stop 4512 is not served')).toBeVisible();
      await goBack(page, 2);
    });

    await test.step('Lines marks and draws it', async () => {
      await getButton(page, /^Lines/).click();
      await getButton(page, /^Line 120.*Detour$/).click();
      await expect(
        page.getByRole('group', { name: 'Map legend: Usual route, Detour' }),
      ).toBeVisible();
      await goBack(page, 2);
    });

    await test.step('Arrivals shows no countdown at the skipped stop', async () => {
      await openStop(page);
      await expect(getButton(page, /^Line 120.*does not stop here.*Pine St/)).toBeVisible();
      await goBack(page, 2);
    });

    await test.step('Plan trip marks the itinerary', async () => {
      await planTrip(page);
      await expect(getButton(page, 'Line 120 has a detour')).toBeVisible();
      await goBack(page, 1);
    });

    await test.step('after it ends, no screen shows it', async () => {
      await admin.editor.sendRequest('POST', `/admin/alerts/${id}/end`);
      await waitForActiveCount(initialCount);

      await banner.click();
      await expect(page.getByRole('heading', { name: 'Active now' })).toBeVisible();
      await expect(getButton(page, TITLE)).toBeHidden();
      await goBack(page, 1);

      await getButton(page, /^Lines/).click();
      await expect(getButton(page, /^Line 120.*stops$/)).toBeVisible();
      await goBack(page, 1);

      await openStop(page);
      await expect(getButton(page, /^Line 120.*(realtime|scheduled)/)).toBeVisible();
      await goBack(page, 2);

      await planTrip(page);
      await expect(getButton(page, 'Line 120 has a detour')).toBeHidden();
    });
  } finally {
    await admin.editor.sendRequest('DELETE', `/admin/alerts/${id}`);
  }
});
