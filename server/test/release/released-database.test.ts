import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, mock, test } from 'node:test';

import pg from 'pg';

import { getDevelopmentCity } from '../../../dev/cli/development-city.ts';
import { prepareCity } from '../../../dev/cli/prepare-city.ts';
import { DEMO_CITY } from '../../../dev/demo-city/city-profile.ts';
import { createApplication } from '../../src/application.ts';
import { readConfiguration } from '../../src/core/configuration.ts';
import type { HttpServer } from '../../src/core/http-server.ts';
import { createEmptyTestDatabase } from '../test-database.ts';
import { readReleaseFixture } from './release-fixtures.ts';

const dump = readReleaseFixture('database.sql');
const recording = JSON.parse(readReleaseFixture('database-responses.json'));
const databaseUrl = await createEmptyTestDatabase();

async function executeSql(statements: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}

function readAuditLog() {
  return executeSql(`
    SELECT name, action, target_id, audit_log.created_at
    FROM audit_log JOIN access_tokens ON access_tokens.id = access_token_id
    ORDER BY audit_log.id`).then(({ rows }) => rows);
}

await executeSql(dump);
const releasedAuditLog = await readAuditLog();

describe('a server that starts on a database of release 1.0.0', () => {
  let server: HttpServer;

  before(async () => {
    const city = getDevelopmentCity();
    await prepareCity(city);
    // Taxi requests, alerts and rate limits expire, so the clock stays at the time of the dump.
    mock.timers.enable({ apis: ['Date'], now: new Date(recording.recordedAt) });
    server = await createApplication(
      readConfiguration({
        DATABASE_URL: databaseUrl,
        CITY_BUILD_DIRECTORY: city.buildDirectory,
        CARD_HASH_SECRET: recording.cardHashSecret,
        PLANNER_WORKER_COUNT: '1',
        LOG_LEVEL: 'silent',
      }),
    );
  });

  after(async () => {
    mock.timers.reset();
    await server.close();
  });

  for (const { request, response } of recording.exchanges) {
    const requestName = [request.method, request.url, ...Object.values(request.body ?? {})];

    test(`${requestName.join(' ')} returns the records that the release returned`, async () => {
      assert.partialDeepStrictEqual((await server.inject(request)).json(), response);
    });
  }

  test('the audit log keeps every entry and its author', async () => {
    assert.notEqual(releasedAuditLog.length, 0);
    assert.deepEqual(await readAuditLog(), releasedAuditLog);
  });

  test('a revoked token is still refused with 401', async () => {
    const headers = { authorization: `Bearer ${recording.revokedToken}` };

    assert.equal((await server.inject({ url: '/admin/news', headers })).statusCode, 401);
  });

  test('a phone that reached its taxi order limit is still refused with 429', async () => {
    const { lat, lon } = DEMO_CITY.center;
    const phone = recording.rateLimitedPhone;
    const order = { id: randomUUID(), pickupLat: lat, pickupLon: lon, phone };

    assert.equal((await server.inject().post('/taxi').body(order)).statusCode, 429);
  });

  test("the fare system's token still uploads a balance", async () => {
    const headers = { authorization: 'Bearer dev-fare-system-token' };
    const cards = [{ number: '6061268400000001', balance: 5, balanceAt: recording.recordedAt }];

    const response = await server.inject().put('/admin/cards').headers(headers).body({ cards });

    assert.partialDeepStrictEqual(response.json(), { appliedRowCount: 1 });
  });
});
