import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import type { NewsDraft, NewsPage } from '@ochava/contract';

import { createAuthorizationHeaders, createTestDatabase } from '../../../test/test-database.ts';
import { createTestHttpServer } from '../../../test/test-http-server.ts';
import { NEWS_PAGE_SIZE } from './news-queries.ts';
import { registerNewsRoutes } from './routes.ts';

const database = await createTestDatabase();
const headers = await createAuthorizationHeaders(database, 'editor');
const server = await createTestHttpServer({ database });
registerNewsRoutes(server, database, 'America/Chicago');

async function publishNews(overrides: Partial<NewsDraft> = {}) {
  const body = { title: 'Title', body: 'Body', ...overrides };
  return (await server.inject({ method: 'POST', url: '/admin/news', headers, body })).json();
}

async function getPage(url = '/news'): Promise<NewsPage> {
  return (await server.inject({ url, headers })).json();
}

describe('news routes', () => {
  beforeEach(() => database.deleteFrom('news').execute());

  test('lists the newest item first', async () => {
    const newer = await publishNews();
    const older = await publishNews({ publishedAt: '2020-01-01T00:00:00-03:00' });

    assert.deepEqual(await getPage(), { news: [newer, older], nextCursor: null });
  });

  test('lists an item with its translations', async () => {
    const translations = { es: { title: 'Título', body: 'Texto' } };

    await publishNews({ translations });

    assert.deepEqual((await getPage()).news[0]?.translations, translations);
  });

  test('pagination lists each item once, despite equal dates and a concurrent publication', async () => {
    const itemCount = NEWS_PAGE_SIZE + 3;
    const items = await Array.fromAsync({ length: itemCount }, () =>
      publishNews({ publishedAt: '2020-01-01T00:00:00Z' }),
    );

    const firstPage = await getPage();
    await publishNews();
    const lastPage = await getPage(`/news?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.news, ...lastPage.news].map(({ id }) => id);
    assert.deepEqual(listedIds.toSorted(), items.map(({ id }) => id).toSorted());
    assert.equal(lastPage.nextCursor, null);
  });

  test('a future item stays hidden until its publishedAt', async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: new Date('2026-01-15T11:59:59Z') });
    const item = await publishNews({ publishedAt: '2026-01-15T12:00:00Z' });

    assert.deepEqual((await getPage()).news, []);
    context.mock.timers.tick(1000);
    assert.deepEqual((await getPage()).news, [item]);
  });

  test('returns a published item by its id', async () => {
    const item = await publishNews();

    assert.deepEqual((await server.inject(`/news/${item.id}`)).json(), item);
  });

  test('a future item is not found by its id', async () => {
    const { id } = await publishNews({ publishedAt: '2999-01-01T00:00:00Z' });

    assert.equal((await server.inject(`/news/${id}`)).json().code, 'news_item_not_found');
  });

  test('GET /admin/news lists a future item', async () => {
    const item = await publishNews({ publishedAt: '2999-01-01T00:00:00Z' });

    assert.deepEqual((await getPage('/admin/news')).news, [item]);
  });

  test('a misspelled publishedAt is refused instead of publishing now', async () => {
    const body = { title: 'Title', body: 'Body', publishAt: '2999-01-01T00:00:00Z' };

    const response = await server.inject({ method: 'POST', url: '/admin/news', headers, body });

    assert.equal(response.json().message, 'body: Unrecognized key: "publishAt"');
  });

  test('a listed item is a valid body for its edit', async () => {
    const body = { ...(await publishNews()), title: 'Corrected' };

    await server.inject({ method: 'PUT', url: `/admin/news/${body.id}`, headers, body });

    assert.deepEqual((await getPage()).news, [body]);
  });

  test('a repeated POST with the same newId returns news_item_exists', async () => {
    const newId = randomUUID();
    await publishNews({ newId });

    assert.equal((await publishNews({ newId })).code, 'news_item_exists');
  });

  test('an edit of an outdated version is refused and changes nothing', async () => {
    const url = `/admin/news/${(await publishNews()).id}`;
    const item = (await server.inject({ url, headers })).json();
    await server.inject({ method: 'PUT', url, headers, body: { ...item, title: 'First' } });

    const body = { ...item, title: 'Second' };
    const response = await server.inject({ method: 'PUT', url, headers, body });

    assert.equal(response.json().code, 'version_conflict');
    assert.equal((await getPage()).news[0]?.title, 'First');
  });

  test('markup in a body is returned unchanged', async () => {
    const body = '<b>Fares</b> & **passes**\n<script>alert(1)</script>';
    await publishNews({ body });

    assert.equal((await getPage()).news[0]?.body, body);
  });

  test('text with a NUL character returns 400', async () => {
    assert.equal((await publishNews({ body: 'a\0b' })).code, 'invalid_request');
  });

  test('an edit without publishedAt keeps the date', async () => {
    const item = await publishNews({ publishedAt: '2020-01-01T00:00:00Z' });
    const body = { title: 'Corrected', body: 'Corrected body' };

    await server.inject({ method: 'PUT', url: `/admin/news/${item.id}`, headers, body });

    assert.deepEqual((await getPage()).news, [{ ...item, ...body }]);
  });

  test('GET /news omits a deleted item', async () => {
    const { id } = await publishNews();

    const response = await server.inject({ method: 'DELETE', url: `/admin/news/${id}`, headers });

    assert.equal(response.statusCode, 204);
    assert.deepEqual((await getPage()).news, []);
  });

  test('deleting an unknown item returns 404', async () => {
    const response = await server.inject().delete(`/admin/news/${randomUUID()}`).headers(headers);

    assert.equal(response.json().code, 'news_item_not_found');
  });

  test('an invalid cursor returns a 400 that names it', async () => {
    assert.match((await server.inject('/news?cursor=abc')).json().message, /^cursor: /);
  });
});

test("a publishedAt without an offset is in the city's time zone", async () => {
  const body = { title: 'Fares', body: 'Unchanged', publishedAt: '2027-01-11 06:00' };

  const response = await server.inject({ method: 'POST', url: '/admin/news', headers, body });

  assert.equal(response.json().publishedAt, '2027-01-11T12:00:00.000Z');
});
