import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { beforeEach, describe, test } from 'node:test';

import { createCardCsv, waitForUncommittedCards } from '../card-test-server.ts';
import { createAuthorizationHeaders } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { createTestDeployment } from './test-deployment.ts';

const { database, startServerProcess } = await createTestDeployment();
const editorHeaders = await createAuthorizationHeaders(database, 'editor');
const fareSystemHeaders = await createAuthorizationHeaders(database, 'fare-system');

/** Resolves while the server is in the middle of an upload, which lasts until `body` ends. */
async function startUpload(url: string) {
  const body = new PassThrough();
  body.write(createCardCsv(5000));
  const headers = { ...fareSystemHeaders, 'content-type': 'text/csv' };
  const outcome = fetch(`${url}/admin/cards`, {
    method: 'PUT',
    headers,
    body,
    duplex: 'half',
  }).then(
    (response) => response.json(),
    () => 'disconnected',
  );
  await waitForUncommittedCards(database);
  return { body, outcome };
}

async function publishUntilDisconnected(url: string, acknowledgedIds: string[]) {
  const headers = { ...editorHeaders, 'content-type': 'application/json' };
  const body = JSON.stringify({ title: 'Title', body: 'Body' });
  while (true) {
    const response = await fetch(`${url}/admin/news`, { method: 'POST', headers, body });
    acknowledgedIds.push((await response.json()).id);
  }
}

describe('process signals', () => {
  beforeEach(() => database.deleteFrom('cards').execute());

  test('SIGKILL loses no acknowledged write', async () => {
    const { child, url } = await startServerProcess();
    const acknowledgedIds: string[] = [];
    const writers = Promise.allSettled(
      [1, 2, 3, 4].map(() => publishUntilDisconnected(url, acknowledgedIds)),
    );
    await waitUntil(() => acknowledgedIds.length >= 20);

    child.kill('SIGKILL');
    await writers;

    const storedRows = await database
      .selectFrom('news')
      .select('id')
      .where('id', 'in', acknowledgedIds)
      .execute();
    assert.equal(storedRows.length, acknowledgedIds.length);
  });

  test('SIGKILL during an upload stores no part of it', async () => {
    const { child, url } = await startServerProcess();
    const { outcome } = await startUpload(url);

    child.kill('SIGKILL');

    assert.equal(await outcome, 'disconnected');
    assert.deepEqual(await database.selectFrom('cards').selectAll().execute(), []);
  });

  test('SIGTERM lets a request in progress finish, then exits with 0', async () => {
    const { child, exit, url, getLog } = await startServerProcess();
    const { body, outcome } = await startUpload(url);

    child.kill('SIGTERM');
    await waitUntil(() => getLog().includes('draining requests'));
    body.end();

    assert.deepEqual(await outcome, { rowCount: 5000, appliedRowCount: 5000, ignoredColumns: [] });
    assert.deepEqual(await exit, [0, null]);
  });
});
