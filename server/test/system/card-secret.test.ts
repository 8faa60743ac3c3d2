import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { beforeEach, describe, test } from 'node:test';
import { promisify } from 'node:util';

import { sql } from 'kysely';

import { loadCardHasher } from '../../src/features/cards/card-secret.ts';
import { TEST_CARD } from '../card-test-server.ts';
import { TEST_HASH_SECRET } from '../test-city.ts';
import { createAuthorizationHeaders } from '../test-database.ts';
import { createTestDeployment } from './test-deployment.ts';

const NEW_SECRET = 'another-secret-with-at-least-32-characters';
const COMMAND_PATH = path.join(import.meta.dirname, '../../src/cli/rotate-card-secret.ts');
const WRONG_SECRET_ERROR = /CARD_HASH_SECRET: is not the secret of this database's cards/;
const { number, idNumber } = TEST_CARD;

const { database, databaseUrl, startReplica } = await createTestDeployment();
const headers = await createAuthorizationHeaders(database, 'fare-system');
const server = await startReplica();

function uploadCards(cards: object[]) {
  return server.inject().put('/admin/cards').headers(headers).body({ cards });
}

function runRotation(currentSecret: string, newSecret: string, ...parameters: string[]) {
  const env = {
    DATABASE_URL: databaseUrl,
    CARD_HASH_SECRET: currentSecret,
    NEW_CARD_HASH_SECRET: newSecret,
  };
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...parameters], {
    env: { ...process.env, ...env },
  });
}

/** Leaves the database as release 1.0.0 did: with cards and no record of their secret. */
async function storeUnrecordedCards(count: number) {
  await uploadCards(
    Array.from({ length: count }, (_, index) => ({
      ...TEST_CARD,
      number: String(1e15 + index),
      idNumber: String(30_000_000 + index * 7),
    })),
  );
  await sql`DELETE FROM card_secret`.execute(database);
}

describe('CARD_HASH_SECRET', () => {
  beforeEach(async () => {
    await sql`DELETE FROM cards; DELETE FROM card_secret`.execute(database);
    await loadCardHasher(database, TEST_HASH_SECRET, console);
    await uploadCards([TEST_CARD]);
  });

  test('a replica with another secret refuses to start', async () => {
    await assert.rejects(startReplica({ CARD_HASH_SECRET: NEW_SECRET }), WRONG_SECRET_ERROR);
  });

  test('a database without a record refuses a wrong secret, and adopts the right one', async () => {
    await storeUnrecordedCards(10_000);

    await assert.rejects(loadCardHasher(database, NEW_SECRET, console), WRONG_SECRET_ERROR);
    await loadCardHasher(database, TEST_HASH_SECRET, { warn: assert.fail });
  });

  test('a database with too few cards to verify the secret adopts it with a warning', async () => {
    await storeUnrecordedCards(5);
    const warnings: string[] = [];

    await loadCardHasher(database, TEST_HASH_SECRET, { warn: (text) => warnings.push(text) });

    assert.match(warnings.join(), /recorded unverified/);
  });

  test('two rotations keep the number, ID number and token of a card', async () => {
    const balance = (await server.inject().post('/cards/balance').body({ number })).json();

    await runRotation(TEST_HASH_SECRET, `first ${NEW_SECRET}`);
    await runRotation(`first ${NEW_SECRET}`, NEW_SECRET);

    const replica = await startReplica({ CARD_HASH_SECRET: NEW_SECRET });
    const { cards } = (await replica.inject().post('/cards/lookup').body({ idNumber })).json();
    assert.deepEqual(
      (await replica.inject().post('/cards/balance').body({ number })).json(),
      balance,
    );
    assert.equal(cards[0].cardToken, balance.cardToken);
  });

  test('a replica that outlives a rotation answers 503 and is degraded', async () => {
    await runRotation(TEST_HASH_SECRET, NEW_SECRET);

    const responses = await Promise.all([
      server.inject().post('/cards/balance').body({ number }),
      server.inject().post('/cards/lookup').body({ idNumber }),
      uploadCards([TEST_CARD]),
    ]);

    for (const response of responses) assert.equal(response.json().code, 'card_secret_outdated');
    assert.equal((await server.inject('/health')).json().status, 'degraded');
  });

  test('a rotation with a wrong current secret is refused', async () => {
    await assert.rejects(runRotation(NEW_SECRET, NEW_SECRET), WRONG_SECRET_ERROR);
  });

  test('--delete-cards replaces a lost secret', async () => {
    await runRotation('', NEW_SECRET, '--delete-cards');

    await loadCardHasher(database, NEW_SECRET, console);
    assert.deepEqual(await database.selectFrom('cards').selectAll().execute(), []);
  });
});
