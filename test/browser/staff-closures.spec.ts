import { alertsResponseSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import {
  draftClosure,
  getTitleField,
  publishDraft,
  SUGGESTED_TITLE,
  test,
} from './support/alert-form.ts';
import { expect, getButton, waitForMapIdle } from './support/fixtures.ts';
import {
  CLOSED_CORNERS,
  DESKTOP_VIEWPORT,
  findPlace,
  openConsole,
  pressMap,
  selectSearchResult,
  TERMINUS_CORNERS,
} from './support/staff-console.ts';

test.use({ viewport: DESKTOP_VIEWPORT });

async function draftTerminusClosure(page: Page, apiBaseUrl: string) {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of TERMINUS_CORNERS) await selectSearchResult(page, corner);
  await expect(getTitleField(page)).toHaveValue('Closure on Tanner Street');
}

async function cutTerminatingLine(page: Page) {
  await page.getByRole('checkbox', { name: 'Cut line 102' }).check();
  await expect(page.getByLabel('Message · English')).toHaveValue(/Line 102 does not run through/);
}

test('two presses on the map close a street, and the app shows the detour and the closed stop', async ({
  page,
  apiBaseUrl,
  admin,
  listNewAlerts,
}) => {
  await openConsole(page, apiBaseUrl, 'editor');
  await page.getByRole('link', { name: 'New alert' }).click();
  await expect(page.getByText('Press the corner where the closure starts')).toBeVisible();
  for (const corner of CLOSED_CORNERS) await pressMap(page, await findPlace(admin.editor, corner));
  await expect(getTitleField(page)).toHaveValue(SUGGESTED_TITLE);
  await publishDraft(page);

  const [{ id }] = await listNewAlerts();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`/alerts/${id}`);
  await waitForMapIdle(page);

  await expect(page.getByText('Stop 4512 is not served')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Map legend:.*Detour/ })).toBeVisible();
});

test('the suggested message is published in both languages', async ({
  page,
  apiBaseUrl,
  listNewAlerts,
}) => {
  await draftClosure(page, apiBaseUrl);
  await publishDraft(page);

  const [{ body, translations }] = await listNewAlerts();
  expect(body).toMatch(/^Central Avenue is closed from 8th Street to 6th Street\. Line/);
  expect(translations.es.body).toMatch(/^Hay un corte en Central Avenue, desde 8th Street/);
});

test('dropping a line removes it from the alert and keeps a typed title', async ({
  page,
  apiBaseUrl,
  listNewAlerts,
}) => {
  await draftClosure(page, apiBaseUrl);
  await getTitleField(page).fill('Parade');
  await getButton(page, /^120$/).click();
  await expect(page.getByLabel('Message · English')).not.toHaveValue(/120/);
  await publishDraft(page);

  const [{ title, affectedLineIds }] = await listNewAlerts();
  expect(title).toBe('Parade');
  expect(affectedLineIds).not.toContain('120');
});

test('a line with no way round blocks publishing', async ({ page, apiBaseUrl, listNewAlerts }) => {
  await draftTerminusClosure(page, apiBaseUrl);

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('group', { name: '2 lines pass here' })).toHaveAccessibleDescription(
    'Cut or leave out each line that has no way round.',
  );
  expect(await listNewAlerts()).toEqual([]);
});

test('"Cut line" previews that line as cut and the other as detoured', async ({
  page,
  apiBaseUrl,
}) => {
  await draftTerminusClosure(page, apiBaseUrl);

  await cutTerminatingLine(page);

  await expect(page.getByRole('region', { name: 'Riders will see' })).toContainText(
    /Detour\s*112\s*Cut\s*102/,
  );
});

test('"Cut line" gives riders a cut beside the detour', async ({ page, apiBaseUrl, admin }) => {
  await draftTerminusClosure(page, apiBaseUrl);
  await cutTerminatingLine(page);

  await publishDraft(page);

  const { alerts } = await admin.editor.getResource('/alerts', alertsResponseSchema);
  expect(alerts.filter(({ title }) => title === 'Closure on Tanner Street')).toMatchObject([
    { kind: 'detour', lineIds: ['112'] },
    { kind: 'cut', lineIds: ['102'] },
  ]);
});

test('a stop is closed from a later date, and listed as upcoming', async ({
  page,
  apiBaseUrl,
  listNewAlerts,
}) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  await page.getByRole('radio', { name: 'Stop', exact: true }).check();
  await selectSearchResult(page, '4512');
  await expect(getTitleField(page)).toHaveValue(/^Stop closed/);
  await page.getByLabel('Starts').fill('2098-01-01T06:00');
  await publishDraft(page);

  await expect(page.getByRole('radio', { name: /^Upcoming/ })).toBeChecked();
  expect(await listNewAlerts()).toMatchObject([{ kind: 'cut', closedStopIds: ['4512'] }]);
});

test("a line's detour takes its corners and a temporary stop from the search", async ({
  page,
  apiBaseUrl,
  listNewAlerts,
}) => {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  await page.getByRole('radio', { name: 'Detour' }).check();
  await selectSearchResult(page, '120');
  await page.getByLabel('Direction').selectOption({ index: 1 });
  const cornerSearch = page.getByRole('combobox', { name: 'Search a corner' });
  await selectSearchResult(page, 'Pine Street & 8th Street', cornerSearch);
  await selectSearchResult(page, 'Pine Street & 6th Street', cornerSearch);
  await getButton(page, 'Temporary stop').click();
  await selectSearchResult(page, 'Pine Street & Market Street', cornerSearch);
  await expect(page.getByLabel('Message · English')).toHaveValue(/board at .*Pine.*Market/);
  await publishDraft(page);

  const [{ affectedSegments }] = await listNewAlerts();
  expect(affectedSegments).toMatchObject([
    { closedStopIds: ['4512'], replacementStops: [{ code: null }] },
  ]);
});
