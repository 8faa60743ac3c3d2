import assert from 'node:assert/strict';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { listenOnLoopback } from '../../../test/feed-server.ts';
import { createEmptyTestDatabase } from '../../../test/test-database.ts';
import { openDatabase } from './database.ts';

const databaseUrl = await createEmptyTestDatabase();

test('replicas can migrate an empty database at the same time', async () => {
  const databases = await Promise.all([1, 2, 3, 4].map(() => openDatabase(databaseUrl)));

  for (await using database of databases) {
    assert.deepEqual(await database.selectFrom('tours').selectAll().execute(), []);
  }
});

test('an unreachable server is reported in one line with the fix', async () => {
  await using closingServer = createServer((socket) => socket.destroy());
  const port = await listenOnLoopback(closingServer);

  await assert.rejects(openDatabase(`postgres://user:password@127.0.0.1:${port}/ochava`), {
    message: `PostgreSQL accepts no connection at 127.0.0.1:${port}; start it, or set DATABASE_URL to a running server`,
  });
});

test('a failed login is reported in one line with the fix', async () => {
  const url = Object.assign(new URL(databaseUrl), { username: 'ochava_missing_role' });

  await assert.rejects(
    openDatabase(url.href),
    /refused the login of "ochava_missing_role"; create/,
  );
});

test('a missing database is reported in one line with the fix', async () => {
  const url = Object.assign(new URL(databaseUrl), { pathname: 'ochava_missing_database' });

  await assert.rejects(openDatabase(url.href), /createdb ochava_missing_database/);
});
