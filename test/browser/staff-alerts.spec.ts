import { TEST_TOKENS } from '../../dev/seed/test-tokens.ts';
import {
  draftClosure,
  getTitleField,
  publishDraft,
  SUGGESTED_TITLE,
  test,
} from './support/alert-form.ts';
import { expect, getButton } from './support/fixtures.ts';
import { DESKTOP_VIEWPORT, openConsole, submitToken } from './support/staff-console.ts';

test.use({ viewport: DESKTOP_VIEWPORT });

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

test("the server's error for an end time shows at that field", async ({ page, apiBaseUrl }) => {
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

test('leaving a changed form requires a confirmation', async ({ page, apiBaseUrl }) => {
  await draftClosure(page, apiBaseUrl);

  await page.getByRole('link', { name: 'News' }).click();
  await getButton(page, 'Go back').click();

  await expect(getTitleField(page)).toHaveValue(SUGGESTED_TITLE);
});

test('"Copy" publishes a second alert', async ({ page, apiBaseUrl, notice, listNewAlerts }) => {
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
