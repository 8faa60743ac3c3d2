import { millisecondsInDay } from 'date-fns/constants';

import { expect } from '../browser/support/fixtures.ts';
import { visitHomeOnce } from '../browser/support/saved-bundle.ts';
import { captureState } from './support/capture-state.ts';

const PLAN_PATH = '/plan?toName=Alder%20Stadium&toLat=41.4973&toLon=-90.4631&mode=bus';

async function restartOffline(page, path, dayCount = 1) {
  await visitHomeOnce(page);
  await page.clock.setSystemTime(
    new Date(Date.now() + dayCount * millisecondsInDay).setUTCHours(18),
  );
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}network=unreachable`);
}

async function showSettingsText(page, text) {
  await page.goto('/settings');
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

captureState('offline-arrivals', async ({ page, selectText }) => {
  await restartOffline(page, '/stops/4512');
  await expect(
    page.getByText(selectText(/^Timetable saved/, /^Horarios guardados/)).last(),
  ).toBeVisible();
});

captureState('offline-plan', async ({ page, selectText }) => {
  await restartOffline(page, PLAN_PATH);
  await expect(
    page.getByText(selectText(/^Timetable saved/, /^Horarios guardados/)).last(),
  ).toBeVisible();
});

captureState('offline-expired', async ({ page, selectText }) => {
  await restartOffline(page, '/stops/4512', 100 * 365);
  await expect(page.getByText(selectText(/has expired$/, /vencieron$/)).last()).toBeVisible();
});

captureState('settings-bundle-saved', async ({ page, selectText }) => {
  await showSettingsText(page, selectText(/^Valid until/, /^Válidos hasta/));
});

captureState('settings-bundle-downloading', async ({ page, selectText }) => {
  await page.route('**/city/bundle', () => undefined);
  await showSettingsText(page, selectText(/^Downloading/, /^Descargando/));
});

captureState('settings-bundle-failed', async ({ page, selectText }) => {
  await page.route('**/city/bundle', (route) => route.abort());
  await showSettingsText(page, selectText(/^The download did not/, /^La descarga no/));
});
