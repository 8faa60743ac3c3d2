import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_CITY } from '../../../test/test-city.ts';
import { readRechargePoints } from './read-recharge-points.ts';

const HEADER = 'id,name,lat,lon,hours';
const EXPECTED_POINT = {
  id: '007',
  name: 'Kiosco Oroño',
  lat: -32.943,
  lon: -60.65625,
  hours: 'Mo 09:00-10:00; Tu off',
  weeklyIntervals: [{ startMinute: 540, endMinute: 600 }],
};

function readLines(...lines: string[]) {
  return readRechargePoints(Buffer.from(lines.join('\n')), TEST_CITY);
}

test('reads a point with its weekly intervals', async () => {
  const points = await readLines(
    HEADER,
    '007,Kiosco Oroño,-32.943,-60.65625,Mo 09:00-10:00; Tu off',
  );

  assert.deepEqual(points, [EXPECTED_POINT]);
});

test('a spreadsheet export gives the same point', async () => {
  const points = await readLines(
    '\uFEFFPuntos de carga;;;;\r',
    'ID;Name;LAT;LON;Hours\r',
    ';;;;\r',
    '007;Kiosco Oroño;-32,943;-60,65625;"Mo 09:00-10:00; Tu off"\r',
  );

  assert.deepEqual(points, [EXPECTED_POINT]);
});

test('an invalid value is named with its file and line', async () => {
  await assert.rejects(readLines(HEADER, '1,Kiosk,south,-60.65,'), {
    message: 'recharge-points.csv line 2: lat "south" is not a number',
  });
});

test('refuses invalid hours', async () => {
  await assert.rejects(
    readLines(HEADER, '1,Kiosk,-32.95,-60.65,whenever'),
    /line 2: hours "whenever" is not in OSM opening_hours syntax/,
  );
});

test('refuses swapped coordinates', async () => {
  await assert.rejects(
    readLines(HEADER, '1,Kiosk,-60.65,-32.95,'),
    /order of latitude and longitude/,
  );
});

test('refuses a duplicate id', async () => {
  const line = '1,Kiosk,-32.95,-60.65,';

  await assert.rejects(readLines(HEADER, line, line), /line 3: id "1" is a duplicate/);
});
