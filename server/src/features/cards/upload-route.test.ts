import assert from 'node:assert/strict';
import { PassThrough, Readable } from 'node:stream';
import { beforeEach, describe, test } from 'node:test';

import {
  CARD_CSV_HEADER,
  createCardCsv,
  createCardTestServer,
  TEST_CARD,
  waitForUncommittedCards,
} from '../../../test/card-test-server.ts';
import { createTestDatabase } from '../../../test/test-database.ts';

const { number, idNumber } = TEST_CARD;

const database = await createTestDatabase();
const { server, headers, uploadCards, uploadCsv, queryBalance, lookUpCards } =
  await createCardTestServer(database);

async function getStoredCard() {
  return (await queryBalance({ number })).json();
}

function listStoredCards() {
  return database.selectFrom('cards').select('lastFourDigits').execute();
}

describe('PUT /admin/cards', () => {
  beforeEach(() => database.deleteFrom('cards').execute());

  test('stores a CSV file of several batches', async () => {
    const response = await uploadCsv(createCardCsv(5000));

    assert.deepEqual(response.json(), {
      rowCount: 5000,
      appliedRowCount: 5000,
      ignoredColumns: [],
    });
    assert.equal((await listStoredCards()).length, 5000);
  });

  test('a spreadsheet export gives the same card as JSON', async () => {
    await uploadCards(TEST_CARD);

    const response = await uploadCsv(
      [
        '\uFEFFSaldos de enero;;;;',
        'NUMBER;ID Number;Balance;Balance At;Status',
        ';;;;',
        '6061 2680 1234 5678;30.123.456;1.250,50;15/01/2026 05:30;Active',
      ].join('\r\n'),
    );

    assert.deepEqual(response.json(), { rowCount: 1, appliedRowCount: 0, ignoredColumns: [] });
  });

  test('an ID that a data tool wrote as a float keeps its digits', async () => {
    await uploadCsv(`${CARD_CSV_HEADER}\n${number},7123456.0,1,2026-01-15`);

    assert.equal((await lookUpCards('7123456')).json().cards.length, 1);
  });

  for (const cell of [`="${number}"`, `'${number}`]) {
    test(`reads the card number ${cell}, which an export marked as text`, async () => {
      await uploadCsv(`${CARD_CSV_HEADER}\n${cell},,1,2026-01-15`);

      assert.equal((await getStoredCard()).balance, 1);
    });
  }

  for (const cell of ['NULL', '\\N']) {
    test(`reads the ID ${cell} of an SQL export as an unregistered card`, async () => {
      await uploadCsv(`${CARD_CSV_HEADER}\n${number},${cell},1,2026-01-15`);

      const rows = await database.selectFrom('cards').select('idNumberHash').execute();
      assert.deepEqual(rows, [{ idNumberHash: null }]);
    });
  }

  test('an older row never replaces a newer one', async () => {
    await uploadCards(TEST_CARD);

    await uploadCards({ ...TEST_CARD, balance: 1, balanceAt: '2026-01-14T08:30:00Z' });

    assert.equal((await getStoredCard()).balance, TEST_CARD.balance);
  });

  test('an upload with two rows for a card stores the one with the later balanceAt', async () => {
    await uploadCards(TEST_CARD, { ...TEST_CARD, balance: 1, balanceAt: '2026-01-14T08:30:00Z' });

    assert.equal((await getStoredCard()).balance, TEST_CARD.balance);
  });

  test('a card uploaded with a new ID number is no longer found by the previous one', async () => {
    await uploadCards(TEST_CARD);

    await uploadCards({ ...TEST_CARD, idNumber: '7123456' });

    assert.deepEqual((await lookUpCards(idNumber)).json(), { cards: [] });
  });

  test('an upload whose last row is invalid stores no card', async () => {
    const response = await uploadCsv(`${createCardCsv(5000)}123,,1,2026-01-15`);

    assert.equal(
      response.json().message,
      'CSV line 5002: number "***" must have exactly 16 digits',
    );
    assert.deepEqual(await listStoredCards(), []);
  });

  const EXPECTED_ERRORS = {
    '1.23457E+15,,1,2026-01-15':
      /^CSV line 2: number "[*.]+E\+\*\*" is in scientific notation: a spreadsheet/,
    [`${number},,1.250,2026-01-15`]: /^CSV line 2: balance "1.250" is ambiguous/,
    [`${number},,1,01/02/2026`]: /^CSV line 2: balanceAt "01\/02\/2026" is ambiguous/,
    [`${number},,,2026-01-15`]: /^CSV line 2: balance "" is not a number/,
    [`${number},,1,2926-01-15`]:
      /^CSV line 2: balanceAt "2926-01-15" is more than 5 minutes in the future/,
  };

  for (const [row, expectedMessage] of Object.entries(EXPECTED_ERRORS)) {
    test(`refuses the row ${row} with its line and cause`, async () => {
      const response = await uploadCsv(`${CARD_CSV_HEADER}\n${row}`);

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, expectedMessage);
    });
  }

  test('query parameters resolve ambiguous dates and amounts', async () => {
    const query = { dateOrder: 'day-first', decimalMark: 'comma' };

    await uploadCsv(`${CARD_CSV_HEADER}\n${number},,1.250,01/02/2026`, query);

    assert.partialDeepStrictEqual(await getStoredCard(), {
      balance: 1250,
      balanceAt: '2026-02-01T03:00:00.000Z',
    });
  });

  test('a JSON error names the card and its field', async () => {
    const response = await uploadCards(TEST_CARD, { ...TEST_CARD, idNumber: '12' });

    assert.equal(response.json().message, 'cards.1.idNumber: must have 7 or 8 digits');
  });

  test('a client that is still sending receives the error', async () => {
    const url = await server.listen({ host: '127.0.0.1', port: 0 });

    const response = await fetch(`${url}/admin/cards`, {
      method: 'PUT',
      headers: { ...headers, 'content-type': 'text/csv' },
      body: `${CARD_CSV_HEADER}\n${'123,,1,2026-01-15\n'.repeat(1_000_000)}`,
    });

    assert.match(await response.text(), /CSV line 2: number/);
  });

  test('concurrent uploads of the same cards both succeed', async () => {
    const responses = await Promise.all([
      uploadCsv(createCardCsv(100)),
      uploadCsv(createCardCsv(100)),
    ]);

    const appliedRowCounts = responses.map((response) => response.json().appliedRowCount);
    assert.deepEqual(appliedRowCounts.toSorted(), [0, 100]);
  });

  test('an upload returns 409 if another one holds the lock past the timeout', async () => {
    const otherReplica = await createCardTestServer(database, { lockTimeoutMs: 1 });
    const openBody = new PassThrough();
    openBody.write(createCardCsv(5000));
    const firstUpload = uploadCsv(openBody);
    await waitForUncommittedCards(database);

    const response = await otherReplica.uploadCards(TEST_CARD);
    openBody.end();
    await firstUpload;

    assert.deepEqual([response.statusCode, response.json().code], [409, 'upload_in_progress']);
  });

  test('an upload over the row limit is refused', async () => {
    const limitedServer = await createCardTestServer(database, { maxRowCount: 2 });

    const response = await limitedServer.uploadCsv(createCardCsv(3));

    assert.equal(response.statusCode, 413);
    assert.equal(response.json().message, 'body: exceeds the limit of 2 rows');
  });

  test('a chunked CSV body over the size limit is refused', async () => {
    const limitedServer = await createCardTestServer(database, { maxCsvByteCount: 1000 });

    const response = await limitedServer.uploadCsv(Readable.from([createCardCsv(100)]));

    assert.equal(response.statusCode, 413);
    assert.equal(response.json().message, 'body: exceeds the limit of 1000 bytes');
  });

  test('a Content-Length over 1 GiB is refused at the first chunk', async () => {
    const response = await server
      .inject()
      .put('/admin/cards')
      .headers({ ...headers, 'content-type': 'text/csv', 'content-length': 1024 ** 3 + 1 })
      .body(createCardCsv(1));

    assert.equal(response.statusCode, 413);
  });
});
