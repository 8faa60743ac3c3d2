import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import {
  CARD_CSV_HEADER,
  createCardCsv,
  createCardTestServer,
  TEST_CARD,
} from '../../../test/card-test-server.ts';
import { createTestDatabase } from '../../../test/test-database.ts';

const { number } = TEST_CARD;
const BLOCKED_CARD = { ...TEST_CARD, status: 'blocked' };
const LATER_CARD = { ...TEST_CARD, balance: 10, balanceAt: '2026-02-21T00:00:00Z' };

const database = await createTestDatabase();
const { uploadCards, uploadCsv, queryBalance } = await createCardTestServer(database);

async function getStoredCard() {
  return (await queryBalance({ number })).json();
}

async function getCsvError(header: string, ...rows: string[]) {
  const response = await uploadCsv([header, ...rows].join('\n'));
  assert.equal(response.statusCode, 400);
  return response.json().message;
}

describe('an upload changes no card silently', () => {
  beforeEach(() => database.deleteFrom('cards').execute());

  for (const [name, upload] of Object.entries({
    'no status column': () => uploadCsv(`${CARD_CSV_HEADER}\n${number},,10,2026-02-21`),
    'a blank status': () => uploadCsv(`${CARD_CSV_HEADER},status\n${number},,10,2026-02-21,`),
    'no status key': () => uploadCards(LATER_CARD),
    'an outdated active row': () =>
      uploadCards(
        { ...TEST_CARD, balanceAt: '2026-01-01T00:00:00Z', status: 'active' },
        LATER_CARD,
      ),
  })) {
    test(`a blocked card stays blocked after an upload with ${name}`, async () => {
      await uploadCards(BLOCKED_CARD);

      await upload();

      assert.partialDeepStrictEqual(await getStoredCard(), { balance: 10, status: 'blocked' });
    });
  }

  test('a row without a status keeps that of an earlier row of the same upload', async () => {
    await uploadCards(BLOCKED_CARD, LATER_CARD);

    assert.partialDeepStrictEqual(await getStoredCard(), { balance: 10, status: 'blocked' });
  });

  test('the status active unblocks a card', async () => {
    await uploadCards(BLOCKED_CARD);

    await uploadCards({ ...LATER_CARD, status: 'active' });

    assert.equal((await getStoredCard()).status, 'active');
  });

  for (const [column, value] of [
    ['estado', 'blocked'],
    ['Situación', 'BLOQUEADA'],
    ['is_blocked', '1'],
  ]) {
    test(`the column ${column} with the value ${value} is refused by name`, async () => {
      const message = await getCsvError(
        `${CARD_CSV_HEADER},${column}`,
        `${number},,1,2026-01-15,${value}`,
      );

      assert.match(message, new RegExp(`^CSV line 2: column "${column}" .* name it status`));
    });
  }

  for (const key of ['Status', 'estado']) {
    test(`the JSON key ${key} is refused by name`, async () => {
      const response = await uploadCards({ ...TEST_CARD, [key]: 'blocked' });

      assert.equal(response.json().field, `cards.0.${key}`);
    });
  }

  test('the response lists the ignored CSV columns', async () => {
    const response = await uploadCsv(`${CARD_CSV_HEADER},Zona\n${number},,1,2026-01-15,north`);

    assert.deepEqual(response.json().ignoredColumns, ['Zona']);
  });

  test('the response lists the ignored JSON keys', async () => {
    const response = await uploadCards({ ...TEST_CARD, zone: 'north' });

    assert.deepEqual(response.json().ignoredColumns, ['zone']);
  });

  for (const header of [CARD_CSV_HEADER, `${CARD_CSV_HEADER},status`]) {
    test(`a file with the columns ${header} that is cut off in a date is refused`, async () => {
      assert.match(await getCsvError(header, `${number},,10,2026-02-2`), /^CSV line 2: .*cut off/);
    });
  }

  test('a UTC time without an offset is refused, naming the time zone', async () => {
    const utcTime = new Date().toISOString().slice(0, 19);

    assert.match(await getCsvError(CARD_CSV_HEADER, `${number},,1,${utcTime}`), /time zone/);
  });

  test('a balanceAt 2 minutes ahead is accepted as clock skew', async () => {
    const balanceAt = new Date(Date.now() + 120_000).toISOString();

    assert.equal((await uploadCards({ ...TEST_CARD, balanceAt })).statusCode, 200);
  });

  test('the UTC offset +16:00 is refused in JSON and in CSV', async () => {
    const balanceAt = '2026-01-15T08:30:00+16:00';

    assert.match((await uploadCards({ ...TEST_CARD, balanceAt })).json().message, /UTC offset/);
    assert.match(await getCsvError(CARD_CSV_HEADER, `${number},,1,${balanceAt}`), /UTC offset/);
  });

  test('a number that ends in 0 and has several ID numbers is refused with its lines', async () => {
    const rows = [1, 2, 3, 4, 5].map((digit) => `6061268012345670,3012345${digit},1,2026-01-15`);

    assert.match(
      await getCsvError(CARD_CSV_HEADER, ...rows),
      /^CSV lines 2, 3, 4, 5, 6: .*spreadsheet/,
    );
  });

  test('such rows are found in different batches too', async () => {
    const response = await uploadCsv(`${createCardCsv(5000)}${1e15},30123456,1,2026-01-15`);

    assert.match(response.json().message, /^CSV lines 2, 5002: /);
  });

  test('an upload whose numbers all end in 0 is refused', async () => {
    const cards = Array.from({ length: 20 }, (_, index) => ({
      ...TEST_CARD,
      number: String(1e15 + index * 10),
    }));

    assert.match((await uploadCards(...cards)).json().message, /^cards: items 0, 1, .*spreadsheet/);
  });

  for (const [column, row] of Object.entries({
    number: `${number}9,,1,2026-01-15`,
    idNumber: `${number},301234567,1,2026-01-15`,
    balanceAt: `${number},,1,${number}`,
  })) {
    test(`an error masks a card or ID number in the column ${column}`, async () => {
      assert.match(await getCsvError(CARD_CSV_HEADER, row), new RegExp(`${column} "\\*+"`));
    });
  }
});
