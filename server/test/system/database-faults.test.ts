import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { sql } from 'kysely';

import { createAuthorizationHeaders } from '../test-database.ts';
import { waitUntil } from '../wait-until.ts';
import { createTaxiOrder, createTestDeployment } from './test-deployment.ts';

const { database, startReplica } = await createTestDeployment();
const headers = await createAuthorizationHeaders(database, 'dispatcher');
const server = await startReplica();

/** Leaves a request locked, as a replica does that loses its network inside a transaction. */
async function createLockedRequest(context: TestContext, phone: string, createdAt = new Date()) {
  const { id } = (await server.inject().post('/taxi').body(createTaxiOrder(phone))).json();
  await database.updateTable('taxiRequests').set({ createdAt }).where('id', '=', id).execute();
  const transaction = await database.startTransaction().execute();
  context.after(() => transaction.rollback().execute());
  await transaction
    .selectFrom('taxiRequests')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .execute();
  return id;
}

test('the dispatch list omits a timed-out request that is locked', async (context) => {
  await createLockedRequest(context, '+12025550101', new Date(Date.now() - 3_600_000));

  const response = await server.inject().get('/admin/taxi-requests').headers(headers);

  assert.deepEqual(response.json(), { taxiRequests: [] });
});

test('a write to a locked row returns 503 at the lock timeout', async (context) => {
  const id = await createLockedRequest(context, '+12025550102');

  const response = await server.inject().delete(`/taxi/${id}`);

  assert.deepEqual([response.statusCode, response.json().code], [503, 'database_unavailable']);
});

test('PostgreSQL itself ends long statements and abandoned transactions', async () => {
  const { rows } = await sql`
    SELECT current_setting('statement_timeout') AS statement,
      current_setting('idle_in_transaction_session_timeout') AS transaction
  `.execute(database);

  assert.deepEqual(rows, [{ statement: '7s', transaction: '10s' }]);
});

test('a read-only database gives 503 for a write and a degraded /health', async () => {
  const name = new URL(String(database.pool.options.connectionString)).pathname.slice(1);
  // The setting applies to new connections, so the existing ones are ended.
  await sql`
    ALTER DATABASE ${sql.id(name)} SET default_transaction_read_only = on;
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
  `.execute(database);
  await waitUntil(async () => (await server.inject('/health')).json().database === 'read-only');

  const response = await server.inject().post('/taxi').body(createTaxiOrder());

  assert.deepEqual([response.statusCode, response.json().code], [503, 'database_unavailable']);
  assert.equal((await server.inject('/health')).json().status, 'degraded');
});
