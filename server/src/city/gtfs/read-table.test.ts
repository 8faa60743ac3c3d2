import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import * as fc from 'fast-check';

import {
  type GtfsFiles,
  importTestFeed,
  MINIMAL_FEED,
  STOP_TIMES_HEADER,
  writeGtfsArchive,
} from '../../../test/gtfs-files.ts';
import { CityInputError } from '../city-input-error.ts';
import { importGtfs } from './import-gtfs.ts';

function rewriteFiles(rewriteText: (text: string) => string, prefix = ''): GtfsFiles {
  return Object.fromEntries(
    Object.entries(MINIMAL_FEED).map(([name, text]) => [prefix + name, rewriteText(text)]),
  );
}

function appendRows(fileName: keyof typeof MINIMAL_FEED, ...rows: string[]): GtfsFiles {
  return { [fileName]: [MINIMAL_FEED[fileName], ...rows].join('\n') };
}

describe('gives the same timetable for', () => {
  const feeds: Record<string, GtfsFiles> = {
    'a BOM before quoted cells': rewriteFiles(
      (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"')}`,
    ),
    'CRLF line endings': rewriteFiles((text) => text.replaceAll('\n', '\r\n')),
    'CR line endings': rewriteFiles((text) => text.replaceAll('\n', '\r')),
    'mixed line endings': rewriteFiles((text) => text.replace('\n', '\r\n')),
    'semicolons and decimal commas': rewriteFiles(
      (text) => `${text.replaceAll(',', ';').replaceAll('.', ',')}\n`,
    ),
    'spaces around cells': rewriteFiles((text) => text.replaceAll(',', ' , ')),
    'an upper-case header': rewriteFiles((text) =>
      text.replace(/.*/, (header) => header.toUpperCase()),
    ),
    'a title row and empty rows': rewriteFiles((text) => `Export\n\n${text}\n,,\n\n`),
    'a subdirectory': {
      ...rewriteFiles(String, 'feed/2026/'),
      '__MACOSX/feed/._stop_times.txt': 'x',
    },
  };
  for (const [name, files] of Object.entries(feeds)) {
    test(name, async () => {
      assert.deepEqual(
        await importGtfs(writeGtfsArchive(files)),
        await importGtfs(writeGtfsArchive(MINIMAL_FEED)),
      );
    });
  }
});

test('reads enum values that a data tool wrote as floats', async () => {
  const importWithValue = (value: string) =>
    importTestFeed({
      'stops.txt': `stop_id,stop_lat,stop_lon,location_type\nA,10,20,\nB,10.01,20,\nS,10,20,${value}`,
      'trips.txt': `route_id,service_id,trip_id,direction_id\nR,daily,T,${value}`,
      'stop_times.txt': `${STOP_TIMES_HEADER},pickup_type\nT,8:00,8:00,A,1,${value}\nT,8:10,8:10,B,2,`,
    });

  assert.deepEqual(await importWithValue('1.0'), await importWithValue('1'));
});

test('a frequency whose end_time is written as 00:30 runs past midnight', async () => {
  const { timetableData } = await importTestFeed({
    'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT,23:30:00,00:30:00,1800',
  });

  assert.deepEqual(timetableData.tripIds, ['T@23:30:00', 'T@24:00:00']);
});

describe('skips and reports', () => {
  const cases: [string, GtfsFiles][] = [
    [
      'stop_times.txt line 5: arrival_time "8.30" is not HH:MM:SS',
      appendRows('stop_times.txt', 'T,8.30,8.30,A,4'),
    ],
    [
      'stop_times.txt line 5: stop_id "Z" has no valid row in stops.txt',
      appendRows('stop_times.txt', 'T,8:30,8:30,Z,4'),
    ],
    [
      'stop_times.txt line 5: stop_sequence 3 is a duplicate',
      appendRows('stop_times.txt', 'T,8:30,8:30,A,3'),
    ],
    [
      'stop_times.txt: trip_id "U" has fewer than 2 valid rows',
      appendRows('trips.txt', 'R,daily,U'),
    ],
    [
      'trips.txt line 3: route_id "X" has no valid row in routes.txt',
      appendRows('trips.txt', 'X,daily,U'),
    ],
    [
      'shapes.txt line 3: shape_pt_lat "x" is not a number from -90 to 90',
      { 'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,10,20,1\nS,x,20,2' },
    ],
    ['stops.txt line 5: stop_id "A" is a duplicate', appendRows('stops.txt', 'A,Again,11,21')],
    [
      'stops.txt line 5: stop_lat "0" and stop_lon are both 0',
      appendRows('stops.txt', 'D,Delta,0,0'),
    ],
    [
      'stops.txt line 5: stop_lon "" is not a number from -180 to 180',
      appendRows('stops.txt', 'D,Delta,10'),
    ],
    [
      'stops.txt line 7: stop_lat "91" is not a number from -90 to 90',
      appendRows('stops.txt', 'D,"Two\nlines",10,20', 'E,Epsilon,91,20'),
    ],
  ];
  for (const [expectedWarning, files] of cases) {
    test(expectedWarning, async () => {
      const { warnings, skippedRowCount, timetable } = await importTestFeed(files);

      assert.deepEqual([warnings, skippedRowCount, timetable.tripCount], [[expectedWarning], 1, 1]);
    });
  }

  test('a trip that goes back in time', async () => {
    const { warnings, timetable } = await importTestFeed({
      ...appendRows('trips.txt', 'R,daily,U'),
      ...appendRows('stop_times.txt', 'U,18:00,18:00,A,1', 'U,9:10,9:10,B,2'),
    });

    assert.deepEqual(timetable.data.tripIds, ['T']);
    assert.match(warnings.join(), /line 6: arrival_time "09:10:00" is before the previous/);
  });
});

test('keeps and reports a name that is not UTF-8', async () => {
  const { warnings, skippedRowCount } = await importTestFeed({
    'stops.txt': Buffer.from(MINIMAL_FEED['stops.txt'], 'latin1'),
  });

  assert.deepEqual(warnings, ['stops.txt line 3: stop_name "Bogot\uFFFD" is not valid UTF-8']);
  assert.equal(skippedRowCount, 0);
});

test('reports a name whose last byte, at the end of the file, is not UTF-8', async () => {
  const text = 'stop_id,stop_lat,stop_lon,stop_name\nA,10,20,A\nB,10.01,20,B\nC,10.02,20,Bogotá';

  const { warnings } = await importTestFeed({ 'stops.txt': Buffer.from(text, 'latin1') });

  assert.deepEqual(warnings, ['stops.txt line 4: stop_name "Bogot\uFFFD" is not valid UTF-8']);
});

describe('refuses', () => {
  const cases: [string, GtfsFiles, RegExp][] = [
    ['a missing file', { 'stops.txt': null }, /gtfs.zip: has no stops.txt/],
    ['a feed without a calendar', { 'calendar.txt': null }, /calendar.txt: is missing or empty/],
    [
      'a missing column',
      { 'trips.txt': 'route_id,trip_id\nR,T' },
      /trips.txt line 1: the header lacks service_id/,
    ],
    [
      'unusable shapes',
      { 'shapes.txt': 'shape_id,shape_pt_lat\nS,10' },
      /shapes.txt line 1: the header lacks/,
    ],
    ['an oversized row', appendRows('stops.txt', 'x'.repeat(2_000_000)), /line 5: the row exceeds/],
    [
      'a UTF-16 file',
      { 'trips.txt': Buffer.from(`\uFEFF${MINIMAL_FEED['trips.txt']}`, 'utf16le') },
      /trips.txt: is UTF-16/,
    ],
    ['a missing header', { 'trips.txt': 'R,daily,T' }, /trips.txt: has no header/],
    ['a file without rows', { 'stop_times.txt': STOP_TIMES_HEADER }, /stop_times.txt: has no rows/],
    [
      'an unknown time zone',
      { 'agency.txt': 'agency_name,agency_timezone\nTransit,Mars/Olympus' },
      /line 2: agency_timezone "Mars\/Olympus"/,
    ],
    [
      'an unbalanced quote',
      appendRows('stops.txt', 'D,"Delta,10,20', 'E,Epsilon,10,20'),
      /stops.txt line 5: .* unbalanced quote/,
    ],
    [
      'many invalid rows',
      appendRows('stop_times.txt', ...Array(11).fill('T,8.30,8.30,A,4')),
      /line 5: arrival_time "8.30" .*11 of 14 rows/,
    ],
    [
      'a feed without a usable trip',
      { 'stop_times.txt': `${STOP_TIMES_HEADER}\nT,8:00,8:00,A,1` },
      /has no trip with 2 or more/,
    ],
    [
      'frequencies with too many runs',
      {
        'frequencies.txt': `trip_id,start_time,end_time,headway_secs${'\nT,0:00,99:00,1'.repeat(6)}`,
      },
      /expands to 2138400 trips/,
    ],
    [
      'an archive with too many entries',
      Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`${index}.txt`, ''])),
      /1006 entries exceed/,
    ],
  ];
  for (const [name, files, message] of cases) {
    test(name, () => assert.rejects(importTestFeed(files), { name: 'CityInputError', message }));
  }

  test('an archive with two feeds', async () => {
    const archivePath = writeGtfsArchive({
      ...rewriteFiles(String, 'bus/'),
      ...rewriteFiles(String, 'rail/'),
    });

    await assert.rejects(importGtfs(archivePath), /more than one feed \(bus, rail\)/);
  });

  test('a truncated archive', async () => {
    const archivePath = writeGtfsArchive(MINIMAL_FEED);
    writeFileSync(archivePath, readFileSync(archivePath).subarray(0, 300));

    await assert.rejects(importGtfs(archivePath), /gtfs.zip: cannot be read/);
  });

  for (const [name, declaredSize, message] of [
    ['an archive that expands beyond the size limit', 3_000_000_000, /uncompressed bytes exceed/],
    ['an entry that is larger than it declares', 5, /agency.txt: cannot be read/],
  ] as const) {
    test(name, async () => {
      const archivePath = writeGtfsArchive(MINIMAL_FEED);
      const bytes = readFileSync(archivePath);
      const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
      bytes.writeUInt32LE(declaredSize, uncompressedSizeOffset);
      writeFileSync(archivePath, bytes);

      await assert.rejects(importGtfs(archivePath), message);
    });
  }
});

test('a corrupted feed is either imported or refused with a CityInputError', async () => {
  const corruption = fc.record({
    file: fc.constantFrom(...Object.entries(MINIMAL_FEED)),
    offset: fc.nat(),
    deleteCount: fc.nat(8),
    insertion: fc.string({ unit: fc.constantFrom(...'",;:\n\r-.09 Aé'), maxLength: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(corruption, ({ file: [name, text], offset, deleteCount, insertion }) =>
      importTestFeed({
        [name]: [...text].toSpliced(offset % text.length, deleteCount, insertion).join(''),
      }).then(
        ({ timetable }) => timetable.getArrivalTime(0, 1) >= timetable.getDepartureTime(0, 0),
        (error) => error instanceof CityInputError,
      ),
    ),
    { seed: 1, numRuns: 150 },
  );
});
