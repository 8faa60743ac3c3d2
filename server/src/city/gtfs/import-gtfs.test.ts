import assert from 'node:assert/strict';
import { appendFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { parseServiceDate } from '@ochava/engine/timetable/timetable-calendar.ts';

import {
  formatTrip,
  importTestFeed,
  MINIMAL_FEED,
  writeGtfsArchive,
} from '../../../test/gtfs-files.ts';
import { importGtfs } from './import-gtfs.ts';

async function importLine(row: string) {
  const header =
    'route_id,route_short_name,route_long_name,route_type,route_color,route_text_color';
  const { timetable } = await importTestFeed({ 'routes.txt': `${header}\n${row}` });
  return timetable.getLine(0).summary;
}

function isRunning(timetable: Timetable, date: string) {
  return timetable.isPatternActive(0, timetable.getServiceDay(parseServiceDate(date)));
}

test('imports an archive with 680 bytes of HTML after its end record', async () => {
  const archivePath = writeGtfsArchive(MINIMAL_FEED);
  appendFileSync(archivePath, '<html>'.padEnd(680));

  assert.equal((await importGtfs(archivePath)).stopTimeCount, 3);
});

describe('trips', () => {
  test('expands frequencies into runs that start before end_time', async () => {
    const { timetable } = await importTestFeed({
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nT,6:00:00,7:00:00,1800',
    });

    assert.deepEqual(timetable.data.tripIds, ['T@06:00:00', 'T@06:30:00']);
    assert.equal(formatTrip(timetable, 1), 'A 06:30:00, B 06:40:00, C 06:50:00');
  });

  test('names headway_secs when frequencies expand to too many trips', async () => {
    const rows = 'T,0:00:00,24:00:00,1\n'.repeat(30);

    const result = importTestFeed({
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs\n${rows}`,
    });

    await assert.rejects(result, /frequencies\.txt.*headway_secs/);
  });

  test('infers the opposite direction without direction_id', async () => {
    const { timetable } = await importTestFeed({
      'trips.txt': `${MINIMAL_FEED['trips.txt']}\nR,daily,U`,
      'stop_times.txt': `${MINIMAL_FEED['stop_times.txt']}\nU,9:00,9:00,C,1\nU,9:20,9:20,A,2`,
    });

    assert.deepEqual([timetable.getPatternDirection(0), timetable.getPatternDirection(1)], [0, 1]);
  });

  test('follows the shape in the order of shape_pt_sequence, without its redundant points', async () => {
    const { timetable } = await importTestFeed({
      'trips.txt': 'route_id,service_id,trip_id,shape_id\nR,daily,T,S',
      'shapes.txt':
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,10.04,20,50\nS,10,20,1\nS,10.005,20.00001,2\nS,10.01,20,3\nS,10.02,20.01,4',
    });

    assert.equal(timetable.getPatternShape(0).join(' '), '10,20 10.01,20 10.02,20.01 10.04,20');
  });

  test('uses straight lines between the stops when the shape is missing', async () => {
    const { timetable } = await importTestFeed();

    assert.equal(timetable.getPatternShape(0).join(' '), '10,20 10.01,20 10.04,20');
  });
});

describe('calendars', () => {
  test('applies added and removed dates', async () => {
    const { timetable } = await importTestFeed({
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20260501,2\ndaily,20270102,1',
    });

    const dates = ['2025-12-31', '2026-04-30', '2026-05-01', '2027-01-01', '2027-01-02'];
    assert.deepEqual(
      dates.filter((date) => isRunning(timetable, date)),
      ['2026-04-30', '2027-01-02'],
    );
  });

  test('accepts calendar_dates.txt alone', async () => {
    const { timetable } = await importTestFeed({
      'calendar.txt': null,
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20260501,1',
    });

    assert.ok(isRunning(timetable, '2026-05-01'));
  });

  test('reports the last date on which a trip runs', async () => {
    const { lastServiceDate } = await importTestFeed({
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20261231,2\nunused,20300101,1',
    });

    assert.equal(lastServiceDate, '2026-12-30');
  });
});

describe('stops', () => {
  const STATION_STOPS = `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
    A,,10,20,0,S
    B,Beta,10.01,20,,
    C,Gamma,10.04,20,1,
    S,Central,10,20,1,
    N,,,,3,S`;

  test('the stop id serves as the number when the feed has no stop_code', async () => {
    const { timetable } = await importTestFeed();

    assert.equal(timetable.getStop(0).code, 'A');
  });

  for (const [description, expectedDescription] of [
    ['North side', 'North side'],
    ['ESQUINA SO', 'Esquina S.O.'],
    ['ALPHA', undefined],
  ]) {
    test(`imports stop_desc "${description}" as ${expectedDescription}`, async () => {
      const { timetable } = await importTestFeed({
        'stops.txt': MINIMAL_FEED['stops.txt']
          .replace('stop_lon', 'stop_lon,stop_desc')
          .replace('10,20', `10,20,${description}`),
      });

      assert.equal(timetable.getStop(0).description, expectedDescription);
    });
  }

  test('lists a station only if a trip calls at it', async () => {
    const { timetable } = await importTestFeed({ 'stops.txt': STATION_STOPS });

    assert.deepEqual(
      timetable.stops.map(({ id }) => id),
      ['A', 'B', 'C'],
    );
  });

  test('names an unnamed platform after its station', async () => {
    const { timetable } = await importTestFeed({ 'stops.txt': STATION_STOPS });

    assert.equal(timetable.getStop(0).name, 'Central');
  });
});

describe('lines', () => {
  test('uses the long name when the short name is missing', async () => {
    assert.equal((await importLine('R,,AIRPORT,3,,')).shortName, 'Airport');
  });

  test('maps an extended route type', async () => {
    assert.equal((await importLine('R,S1,,109,,')).vehicleType, 'train');
  });

  test('keeps legible colours', async () => {
    assert.partialDeepStrictEqual(await importLine('R,1,,3,00205b,ffd100'), {
      color: '#00205B',
      textColor: '#FFD100',
    });
  });

  test('replaces an illegible text colour', async () => {
    assert.equal((await importLine('R,1,,3,FFFF33,FFFFFF')).textColor, '#000000');
  });

  test('gives different colours to lines that have none', async () => {
    assert.notEqual((await importLine('R,1,,3,,')).color, (await importLine('R,2,,3,,')).color);
  });
});
