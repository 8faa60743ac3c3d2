import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { sql } from 'kysely';

import { createCardTestServer, TEST_CARD } from '../../../test/card-test-server.ts';
import { createTestDatabase } from '../../../test/test-database.ts';
import { ID_LOOKUP_LIMIT, UNKNOWN_CARD_LIMIT } from './routes.ts';

const { number, idNumber } = TEST_CARD;
const UNKNOWN_NUMBER = '9999888877776666';

const database = await createTestDatabase();
const { logLines, uploadCards, uploadCsv, queryBalance, lookUpCards } =
  await createCardTestServer(database);

async function exhaustUnknownCardLimit() {
  for (let count = 0; count < UNKNOWN_CARD_LIMIT.maxCount; count++) {
    assert.equal((await queryBalance({ number: String(1e15 + count) })).statusCode, 404);
  }
}

/** Returns every row of every table, with binary values in hexadecimal as `pg_dump` writes them. */
function dumpDatabase() {
  return database.transaction().execute(async (transaction) => {
    await sql`SET LOCAL xmlbinary = hex`.execute(transaction);
    const { rows } = await sql`SELECT schema_to_xml('public', true, false, '')`.execute(
      transaction,
    );
    return JSON.stringify(rows);
  });
}

describe('card routes', () => {
  beforeEach(async () => {
    await sql`DELETE FROM cards; DELETE FROM rate_limits`.execute(database);
    await uploadCards(TEST_CARD);
  });

  test("returns a balance with the fare system's timestamp", async () => {
    const { cardToken, ...balance } = (
      await queryBalance({ number: '6061-2680 1234 5678' })
    ).json();

    assert.deepEqual(balance, {
      lastFourDigits: '5678',
      balance: 1250.5,
      balanceAt: TEST_CARD.balanceAt,
      status: 'active',
    });
  });

  test('returns a blocked card with a negative balance', async () => {
    await uploadCards({ ...TEST_CARD, balance: -1.5, status: 'blocked' });

    const response = await queryBalance({ number });

    assert.partialDeepStrictEqual(response.json(), { balance: -1.5, status: 'blocked' });
  });

  test('an unknown number returns 404', async () => {
    const response = await queryBalance({ number: UNKNOWN_NUMBER });

    assert.deepEqual([response.statusCode, response.json().code], [404, 'card_not_found']);
  });

  test('an unknown token returns 404', async () => {
    assert.equal((await queryBalance({ cardToken: 'unknown' })).statusCode, 404);
  });

  test('a number of 15 digits returns a 400 that names the field', async () => {
    const response = await queryBalance({ number: number.slice(1) });

    assert.equal(response.json().message, 'number: must have exactly 16 digits');
  });

  test('an ID lookup reveals only a token and the last four digits', async () => {
    const { cardToken } = (await queryBalance({ number })).json();

    const response = await lookUpCards('30.123.456');

    assert.deepEqual(response.json(), { cards: [{ cardToken, lastFourDigits: '5678' }] });
  });

  test('a token from an ID lookup reads the balance of later uploads', async () => {
    const [{ cardToken }] = (await lookUpCards(idNumber)).json().cards;
    await uploadCards({ ...TEST_CARD, balance: 80, balanceAt: '2026-01-16T08:30:00Z' });

    assert.equal((await queryBalance({ cardToken })).json().balance, 80);
  });

  test('an ID with no cards gets an empty list', async () => {
    assert.deepEqual((await lookUpCards('1234567')).json(), { cards: [] });
  });

  test('a 7-digit ID matches its zero-padded form', async () => {
    await uploadCards({ ...TEST_CARD, idNumber: '07123456' });

    assert.equal((await lookUpCards('7123456')).json().cards.length, 1);
  });

  test('ID lookups are limited per address', async () => {
    for (let count = 0; count < ID_LOOKUP_LIMIT.maxCount; count++) await lookUpCards(idNumber);

    assert.equal((await lookUpCards(idNumber)).statusCode, 429);
  });

  test('queries for a known card do not count against the unknown-card limit', async () => {
    for (let count = 0; count < UNKNOWN_CARD_LIMIT.maxCount; count++) {
      await queryBalance({ number });
    }

    assert.equal((await queryBalance({ number })).statusCode, 200);
  });

  test('a repeated unknown number counts once against the unknown-card limit', async () => {
    for (let count = 0; count <= UNKNOWN_CARD_LIMIT.maxCount; count++) {
      await queryBalance({ number: UNKNOWN_NUMBER });
    }

    assert.equal((await queryBalance({ number })).statusCode, 200);
  });

  test('unknown tokens do not count against the unknown-card limit', async () => {
    for (let count = 0; count <= UNKNOWN_CARD_LIMIT.maxCount; count++) {
      await queryBalance({ cardToken: crypto.randomUUID() });
    }

    assert.equal((await queryBalance({ number })).statusCode, 200);
  });

  test('past the unknown-card limit, known and unknown numbers get the same status', async () => {
    await exhaustUnknownCardLimit();

    assert.equal((await queryBalance({ number })).statusCode, 429);
    assert.equal((await queryBalance({ number: UNKNOWN_NUMBER })).statusCode, 429);
  });

  test('past the unknown-card limit, a linked card still refreshes by its token', async () => {
    const { cardToken } = (await queryBalance({ number })).json();
    await exhaustUnknownCardLimit();

    assert.equal((await queryBalance({ cardToken })).statusCode, 200);
  });

  test('no card or ID number reaches the log or the database', async () => {
    const csvHeader = 'number,idNumber,balance,balanceAt';
    await uploadCards({ ...TEST_CARD, balance: 'invalid' });
    await uploadCsv(`${csvHeader}\n${number},${idNumber},1,2026-01-16`);
    await uploadCsv(`${csvHeader}\n${number}0,${idNumber},1,2026-01-16`);
    const { cardToken } = (await queryBalance({ number })).json();
    await queryBalance({ cardToken });
    await queryBalance({ number: UNKNOWN_NUMBER });
    await queryBalance({ number: `${number}0` });
    await lookUpCards(idNumber);
    await lookUpCards(`${idNumber}0`);

    const storedText = logLines.join('') + (await dumpDatabase());

    assert.ok(storedText.includes(cardToken) && storedText.includes('/cards/lookup'));
    for (const digits of [number, UNKNOWN_NUMBER, idNumber]) {
      const encodings = [digits, Buffer.from(digits).toString('hex'), hash('sha256', digits)];
      assert.doesNotMatch(storedText, new RegExp(encodings.join('|'), 'i'));
    }
  });
});
