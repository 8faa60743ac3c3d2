import { randomInt, randomUUID } from 'node:crypto';

import {
  newsPageSchema,
  taxiRequestSchema,
  toCoordinate,
  toursResponseSchema,
} from '@ochava/contract';
import type { Page } from '@playwright/test';

import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { TEST_TOKENS } from '../../dev/seed/test-tokens.ts';
import { expect, getButton, test, waitForMapIdle } from './support/fixtures.ts';
import {
  CLOSED_CORNERS,
  DESKTOP_VIEWPORT,
  findPlace,
  openConsole,
  pressMap,
  selectSearchResult,
  submitToken,
} from './support/staff-console.ts';

const MARKUP = '<img src=x> & <b>bold</b>';

/** The simulated dispatcher ignores a phone that ends in 99. */
const createIgnoredPhone = () => `312555${randomInt(10, 100)}99`;

async function deleteRecord(page: Page, title: string) {
  await getButton(page, title).click();
  await getButton(page, /^Delete$/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText(title)).toHaveCount(0);
}

test.use({ viewport: DESKTOP_VIEWPORT });

test('an unknown token is refused', async ({ page, apiBaseUrl }) => {
  await page.goto(`${apiBaseUrl}/staff`);

  await submitToken(page, 'not-a-token');

  await expect(page.getByRole('alert')).toHaveText('This token is unknown or has been revoked.');
});

test("a dispatcher who opens an editor's page gets only Dispatch", async ({ page, apiBaseUrl }) => {
  await openConsole(page, apiBaseUrl, 'dispatcher', '/alerts/new');

  await expect(page.getByRole('heading')).toHaveText('Dispatch');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Dispatch']);
});

test('the token is in no URL, cookie or local storage', async ({ page, apiBaseUrl, context }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await openConsole(page, apiBaseUrl, 'editor');

  const traces = [urls, page.url(), await context.storageState()];
  expect(JSON.stringify(traces)).not.toContain(TEST_TOKENS.editor);
});

test('signing out forgets the token', async ({ page, apiBaseUrl }) => {
  await openConsole(page, apiBaseUrl, 'editor');

  await page.getByRole('link', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Access token')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(
    TEST_TOKENS.editor,
  );
});

test('the map loads without violating the content security policy', async ({
  page,
  apiBaseUrl,
}) => {
  await page.addInitScript(() => {
    window.violations = [];
    addEventListener('securitypolicyviolation', (event) => violations.push(event.blockedURI));
  });

  await openConsole(page, apiBaseUrl, 'editor');
  await page.locator('canvas').waitFor();
  await waitForMapIdle(page);

  expect(await page.evaluate(() => window.violations)).toEqual([]);
});

test('a scheduled and translated news item is hidden from riders, and can be deleted', async ({
  page,
  apiBaseUrl,
  admin,
}) => {
  const title = `News ${randomUUID()}`;
  await openConsole(page, apiBaseUrl, 'editor', '/news/new');
  await page.getByLabel('Title · English').fill(title);
  await page.getByLabel('Text · English').fill(MARKUP);
  await page.getByLabel('Title · Español').fill('Noticia');
  await page.getByLabel('Text · Español').fill('Texto');
  await page.getByLabel('Riders see it from').fill('2098-01-01T06:00');
  await getButton(page, 'Publish').dblclick();
  await expect(page.getByRole('button', { name: `Scheduled ${title}` })).toHaveCount(1);

  const findItem = async (path) =>
    (await admin.editor.getResource(path, newsPageSchema)).news.find(
      (item) => item.title === title,
    );
  expect(await findItem('/news')).toBeUndefined();
  expect(await findItem('/admin/news')).toMatchObject({
    publishedAt: '2098-01-01T12:00:00.000Z',
    translations: { es: { title: 'Noticia', body: 'Texto' } },
  });
  await deleteRecord(page, title);
});

test("a tour's points are picked on the map, each with its text", async ({
  page,
  apiBaseUrl,
  admin,
}) => {
  const title = `Tour ${randomUUID()}`;
  await openConsole(page, apiBaseUrl, 'editor', '/tours/new');
  for (const [index, corner] of CLOSED_CORNERS.entries()) {
    await pressMap(page, await findPlace(admin.editor, corner));
    await expect(page.locator('summary')).toHaveCount(index + 1);
  }
  await page.locator('summary').first().click();
  await page.getByLabel('Read on arrival · English').first().fill('The old market.');
  await getButton(page, 'Move point 1 down').click();
  await page.getByRole('radio', { name: 'By bike' }).check();
  await page.getByLabel('Title · English').fill(title);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, title)).toBeVisible();

  const { tours } = await admin.editor.getResource('/tours', toursResponseSchema);
  expect(tours.find((tour) => tour.title === title)).toMatchObject({
    mode: 'bike',
    pointNames: [expect.stringContaining('6th'), expect.stringContaining('8th')],
    pointTexts: ['', 'The old market.'],
  });
  await deleteRecord(page, title);
});

for (const { collection, fields } of [
  { collection: 'news', fields: { body: 'Text' } },
  {
    collection: 'tours',
    fields: { description: 'Text', points: [toCoordinate(DEMO_CITY.center)] },
  },
]) {
  test(`${collection}: a conflict shows the other version, and saving again replaces it`, async ({
    page,
    apiBaseUrl,
    admin,
  }) => {
    const id = randomUUID();
    const path = `/admin/${collection}`;
    await admin.editor.sendRequest('POST', path, { ...fields, newId: id, title: 'First' });
    await openConsole(page, apiBaseUrl, 'editor', `/${collection}/${id}`);
    await page
      .getByLabel(/^Title/)
      .first()
      .fill(`Mine ${id}`);
    await admin.editor.sendRequest('PUT', `${path}/${id}`, { ...fields, title: 'Their title' });

    await getButton(page, 'Save').click();
    await expect(page.getByText('Their title')).toBeVisible();
    await getButton(page, 'Save').click();

    await deleteRecord(page, `Mine ${id}`);
  });

  test(`${collection}: publishing again after a lost response leaves one record`, async ({
    page,
    apiBaseUrl,
  }) => {
    const title = `Retry ${randomUUID()}`;
    await openConsole(page, apiBaseUrl, 'editor', `/${collection}/new`);
    await page.getByLabel('Title · English').fill(title);
    await page.getByLabel(/^(Text|Description) · English/).fill('Text');
    if (collection === 'tours') await selectSearchResult(page, 'Independence Park');
    const loseResponse = (route) => route.fetch().then(() => route.abort());
    await page.route(`**/admin/${collection}`, loseResponse, { times: 1 });
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

    await getButton(page, 'Publish').click();

    await expect(page.getByRole('button', { name: title })).toHaveCount(1);
    await deleteRecord(page, title);
  });
}

test("a dispatcher takes a rider's taxi from request to arrival", async ({
  page: riderPage,
  context,
  apiBaseUrl,
}) => {
  // Two pages draw a map without a GPU.
  test.slow();
  const staffPage = await context.newPage();
  await openConsole(staffPage, apiBaseUrl, 'dispatcher');
  const phone = createIgnoredPhone();
  await riderPage.goto('/taxi');
  await riderPage.getByRole('textbox', { name: 'phone' }).fill(phone);
  await riderPage.getByRole('textbox', { name: /note/i }).fill(MARKUP);
  await getButton(riderPage, 'Request taxi').click();

  const request = getButton(staffPage, phone);
  await expect(request).toContainText(MARKUP);
  await expect(request).toContainText(/Waiting 0 min.*(Ave|St)/);
  await request.click();
  await staffPage.getByLabel('Plate').fill('TX 4821');
  await staffPage.getByLabel('Minutes to pickup').fill('4');
  await getButton(staffPage, /^Assign$/).click();
  await expect(riderPage.getByText('TX 4821', { exact: true })).toBeVisible();

  await getButton(staffPage, /^Arrived$/).click();
  await expect(riderPage.getByRole('heading', { name: 'Your taxi is here' })).toBeVisible();
  await expect(request).toBeHidden();
});

test("correcting a plate keeps the rider's expected arrival time", async ({
  page,
  apiBaseUrl,
  admin,
}) => {
  const id = randomUUID();
  const phone = createIgnoredPhone();
  const { lat: pickupLat, lon: pickupLon } = DEMO_CITY.center;
  const getRequest = () => admin.dispatcher.getResource(`/taxi/${id}`, taxiRequestSchema);
  await admin.dispatcher.sendRequest('POST', '/taxi', { id, phone, pickupLat, pickupLon });
  const assignment = { status: 'assigned', plate: 'TX 4821', etaMin: 4 };
  await admin.dispatcher.sendRequest('PATCH', `/admin/taxi-requests/${id}`, assignment);
  const { expectedArrivalAt } = await getRequest();
  await openConsole(page, apiBaseUrl, 'dispatcher');

  await getButton(page, phone).click();
  await page.getByLabel('Plate').fill('TX 4812');
  await getButton(page, /^Update$/).click();

  await expect(getButton(page, phone)).toContainText(/TX 4812 · due \d+:\d\d/);
  expect(await getRequest()).toMatchObject({ plate: 'TX 4812', expectedArrivalAt });
  await admin.dispatcher.sendRequest('DELETE', `/taxi/${id}`);
});
