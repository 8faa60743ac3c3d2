import { alertsResponseSchema, editableAlertSchema } from '@ochava/contract';
import type { Page } from '@playwright/test';

import { TEST_TOKENS } from '../../dev/seed/test-tokens.ts';
import { expect, test as browserTest, waitForMapIdle } from './support/fixtures.ts';
import {
  CLOSED_CORNERS,
  DESKTOP_VIEWPORT,
  findPlace,
  listEditorAlerts,
  openConsole,
  pressMap,
  selectSearchResult,
  submitToken,
  TERMINUS_CORNERS,
} from './support/staff-console.ts';

const SUGGESTED_TITLE = 'Closure on Central Avenue';
const NOTICE = { kind: 'notice', title: 'Fair on Sunday', lineIds: ['120'] };

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();
const getTitleField = (page: Page) => page.getByLabel(/^Title/).first();

/** `listNewAlerts` returns the alerts that the test has created. They are deleted afterwards. */
const test = browserTest.extend({
  listNewAlerts: [
    async ({ admin }, provideFixture) => {
      const seededIds = (await listEditorAlerts(admin.editor)).map(({ id }) => id);
      const listNewAlerts = async () =>
        (await listEditorAlerts(admin.editor)).filter(({ id }) => !seededIds.includes(id));
      await provideFixture(listNewAlerts);
      for (const { id } of await listNewAlerts()) {
        await admin.editor.sendRequest('DELETE', `/admin/alerts/${id}`);
      }
    },
    { auto: true },
  ],
  notice: async ({ admin }, provideFixture) => {
    const response = await admin.editor.sendRequest('POST', '/admin/alerts', NOTICE);
    await provideFixture(editableAlertSchema.parse(response));
  },
});

test.use({ viewport: DESKTOP_VIEWPORT });

async function draftClosure(page: Page, apiBaseUrl: string) {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of CLOSED_CORNERS) await selectSearchResult(page, corner);
  await expect(getTitleField(page)).toHaveValue(SUGGESTED_TITLE);
}

async function draftTerminusClosure(page: Page, apiBaseUrl: string) {
  await openConsole(page, apiBaseUrl, 'editor', '/alerts/new');
  for (const corner of TERMINUS_CORNERS) await selectSearchResult(page, corner);
  await expect(getTitleField(page)).toHaveValue('Closure on Tanner Street');
}

async function cutTerminatingLine(page: Page) {
  await page.getByRole('checkbox', { name: 'Cut line 102' }).check();
  await expect(page.getByLabel('Message · English')).toHaveValue(/Line 102 does not run through/);
}

async function publishDraft(page: Page) {
  await getButton(page, /^(Publish|Save)$/).click();
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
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

test('a double press publishes once', async ({ page, apiBaseUrl, listNewAlerts }) => {
  await draftClosure(page, apiBaseUrl);

  await getButton(page, 'Publish').dblclick();

  await expect(page.getByText('Saved.', { exact: true })).toBeVisible();
  expect(await listNewAlerts()).toHaveLength(1);
});

test('publishing again after a lost response leaves one alert, with the latest text', async ({
  page,
  apiBaseUrl,
  listNewAlerts,
}) => {
  await draftClosure(page, apiBaseUrl);
  const loseResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/admin/alerts', loseResponse, { times: 1 });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await getTitleField(page).fill('Parade');
  await publishDraft(page);

  expect((await listNewAlerts()).map(({ title }) => title)).toEqual(['Parade']);
});

test("the server's objection to an end time shows at that field", async ({ page, apiBaseUrl }) => {
  await draftClosure(page, apiBaseUrl);
  await page.getByLabel('Ends').fill('2020-01-01T06:00');

  await getButton(page, 'Publish').click();

  await expect(page.getByLabel('Ends')).toHaveAccessibleDescription('The end is before the start.');
});

test("a conflict keeps the typed text and shows the other editor's version", async ({
  page,
  apiBaseUrl,
  admin,
  notice,
  listNewAlerts,
}) => {
  await openConsole(page, apiBaseUrl, 'editor', `/alerts/${notice.id}`);
  await getTitleField(page).fill('My title');
  const otherEdit = { ...notice, title: 'Their title' };
  await admin.editor.sendRequest('PUT', `/admin/alerts/${notice.id}`, otherEdit);

  await getButton(page, 'Save').click();
  await expect(page.getByText('Their title')).toBeVisible();
  await publishDraft(page);

  expect((await listNewAlerts())[0].title).toBe('My title');
});

test('a form keeps its text across a new sign-in', async ({ page, apiBaseUrl, notice }) => {
  await openConsole(page, apiBaseUrl, 'editor', `/alerts/${notice.id}`);
  await getTitleField(page).fill('My title');
  const json = { code: 'unauthorized', message: 'revoked' };
  await page.route('**/admin/alerts/*-*', (route) => route.fulfill({ status: 401, json }), {
    times: 1,
  });

  await getButton(page, 'Save').click();
  await submitToken(page, TEST_TOKENS.editor);

  await expect(getTitleField(page)).toBeVisible();
  await expect(getTitleField(page)).toHaveValue('My title');
});

test('leaving a changed form asks first', async ({ page, apiBaseUrl }) => {
  await draftClosure(page, apiBaseUrl);

  await page.getByRole('link', { name: 'News' }).click();
  await getButton(page, 'Go back').click();

  await expect(getTitleField(page)).toHaveValue(SUGGESTED_TITLE);
});

test('a copy is a second alert', async ({ page, apiBaseUrl, notice, listNewAlerts }) => {
  await openConsole(page, apiBaseUrl, 'editor');
  await getButton(page, notice.title).click();
  await page.getByRole('link', { name: 'Copy' }).click();
  await publishDraft(page);

  expect((await listNewAlerts()).map(({ title }) => title)).toEqual([notice.title, notice.title]);
});

test('an ended alert moves to Ended', async ({ page, apiBaseUrl, notice }) => {
  await openConsole(page, apiBaseUrl, 'editor');
  await getButton(page, notice.title).click();
  await getButton(page, 'End now').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End now' }).click();

  await expect(getButton(page, notice.title)).toBeHidden();
  await page.getByRole('radio', { name: /^Ended/ }).check();
  await expect(getButton(page, notice.title)).toBeVisible();
});

test('discarding a changed form leaves it', async ({ page, apiBaseUrl }) => {
  await draftClosure(page, apiBaseUrl);

  await page.getByRole('link', { name: 'Sign out' }).click();
  await getButton(page, 'Discard').click();

  await expect(page.getByLabel('Access token')).toBeVisible();
});

test('a changed message warns about its unchanged translation', async ({ page, apiBaseUrl }) => {
  await draftClosure(page, apiBaseUrl);

  await page.getByLabel('Message · English').fill('Closed until noon.');

  await expect(page.getByText('You changed the text but not its translation')).toBeVisible();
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
