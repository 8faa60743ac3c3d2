import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { readCsvBatches } from './read-csv.ts';

const COLUMNS = { required: ['stopId', 'name'], optional: ['note'] } as const;

async function readRows(content: string | Buffer, chunkSize = 65_536) {
  const bytes = Buffer.from(content);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
  return (await Array.fromAsync(readCsvBatches(chunks, COLUMNS))).flatMap(({ rows }) => rows);
}

async function readCells(content: string, chunkSize?: number) {
  const rows = await readRows(content, chunkSize);
  return rows.map((row) => [row.getText('stopId'), row.getText('name')]);
}

const EQUIVALENT_FILES = {
  commas: 'stopId,name\n1,Córdoba\n2,Oroño\n',
  semicolons: 'stopId;name\n1;Córdoba\n2;Oroño\n',
  tabs: 'stopId\tname\n1\tCórdoba\n2\tOroño\n',
  'a BOM': '\uFEFFstopId,name\n1,Córdoba\n2,Oroño\n',
  CRLF: 'stopId,name\r\n1,Córdoba\r\n2,Oroño\r\n',
  'mixed line ends': 'stopId,name\r1,Córdoba\r\n2,Oroño',
  'another header case': 'STOP_ID, Name \n1,Córdoba\n2,Oroño\n',
  'empty rows': 'stopId,name\n\n1,Córdoba\n , \n2,Oroño\n,\n',
  'a title row': 'Export, January\n\nstopId;name\n1;Córdoba\n2;Oroño\n',
  'quoted values': '"stopId","name"\n"1","Córdoba"\n"2","Oroño"\n',
  'reordered and unknown columns': 'name,zone,stopId\nCórdoba,A,1\nOroño,B,2\n',
};

for (const [variant, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${variant}`, async () => {
    assert.deepEqual(await readCells(content), [
      ['1', 'Córdoba'],
      ['2', 'Oroño'],
    ]);
  });
}

test('line numbers count title rows, empty rows and line breaks inside quotes', async () => {
  const rows = await readRows('Title\nstopId,name\n1,"two\nlines"\n\n2,last\n');

  assert.deepEqual(
    rows.map(({ lineNumber }) => lineNumber),
    [3, 6],
  );
});

test('line numbers stay right when a chunk ends inside a CRLF', async () => {
  const rows = await readRows(`stopId,name\r\n${'1,a\r\n'.repeat(30_000)}`, 1001);

  assert.equal(rows.at(-1)?.lineNumber, 30_001);
});

test('names a missing column', async () => {
  await assert.rejects(readRows('stopId;title\n1;a\n'), /no header row with the columns: name$/);
});

test('refuses an empty file', async () => {
  await assert.rejects(readRows(''), /no header row with the columns: stopId, name$/);
});

test('refuses a column that appears twice', async () => {
  await assert.rejects(readRows('stopId,name,Name\n1,a,b\n'), /more than one column/);
});

test('refuses a row with more fields than the header', async () => {
  await assert.rejects(readRows('stopId,name\n1,12,50\n'), /has 3 fields and the header 2/);
});

test('refuses a row with fewer fields than the header', async () => {
  await assert.rejects(readRows('stopId,name,note\n1,Cór'), /has 2 fields and the header 3/);
});

test('names the line of an unclosed quote', async () => {
  await assert.rejects(readRows('stopId,name\n1,a\n2,"b\n3,c\n'), {
    fault: { lineNumber: 3, problem: 'has a misplaced or unclosed quote' },
  });
});

test('refuses a row over the length limit', async () => {
  await assert.rejects(readRows(`stopId,name\n1,${'a'.repeat(200_000)}`), /exceeds 65536/);
});

test('refuses a file that is not UTF-8', async () => {
  await assert.rejects(readRows(Buffer.from('stopId,name\n1,Córdoba\n', 'latin1')), /not UTF-8/);
});

for (const [variant, content] of Object.entries({
  'Windows-1252 whose only accent is the last byte': Buffer.from('stopId,name\n1,José', 'latin1'),
  'UTF-16 with a BOM': Buffer.from('\uFEFFstopId\tname\r\n1\tCentro\r\n', 'utf16le'),
  'UTF-16 without a BOM': Buffer.from('stopId,name\r\n1,Centro\r\n', 'utf16le'),
})) {
  test(`refuses ${variant}`, () => assert.rejects(readRows(content), /save it as "CSV UTF-8"/));
}

test('reads back any cells, wherever the chunks end', async () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom('a', 'ñ', '🚌', ',', ';', '"', '\n', ' '), maxLength: 30 })
    .map((text) => `<${text}>`);
  const rowsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary), { minLength: 1 });
  // Fills the reader's initial buffer, so that the rows after it are parsed chunk by chunk.
  const paddingRows = Array.from({ length: 66 }, () => ['0', 'x'.repeat(1000)]);

  await fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.integer({ min: 20, max: 90 }), async (rows, chunkSize) => {
      const content = Papa.unparse([['stopId', 'name'], ...paddingRows, ...rows]);
      assert.deepEqual((await readCells(content, chunkSize)).slice(paddingRows.length), rows);
    }),
    { seed: 1, numRuns: 40 },
  );
});
