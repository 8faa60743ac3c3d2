import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { test } from 'node:test';

import { linesResponseSchema, stopsResponseSchema } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { parseServiceDate } from '@ochava/engine/timetable/timetable-calendar.ts';
import { importGtfs } from '@ochava/server/city/gtfs/import-gtfs.ts';

import { createRandom } from '../../benchmark/random.ts';
import { createArrivalsClient } from '../../server/test/arrivals-client.ts';
import { listNaiveArrivals, type NaiveRun, readNaiveRuns } from './naive-schedule.ts';
import { getDataPath } from './real-data.ts';

const STOP_COUNT = 30;
const QUERIES_PER_STOP = 4;

/** Any other archive in the data directory is queried on its last service date. */
const SERVICE_DATES: Record<string, string> = {
  'cities/rosario/gtfs.zip': '2027-01-08',
  'cities/washington-dc/gtfs.zip': '2018-04-25',
  'gtfs/amazon-shuttle.zip': '2017-08-02',
  'gtfs/berlin-subset.zip': '2020-12-02',
  'gtfs/caltrain-2017.zip': '2017-08-02',
  'gtfs/google-sample-feed.zip': '2007-06-05',
  'gtfs/mexico-city.zip': '2018-06-06',
  'gtfs/nested-directory-fictional.zip': '2007-06-05',
  'gtfs/porto-alegre-subset.zip': '2019-02-06',
  'gtfs/usf-bull-runner.zip': '2017-02-08',
  'gtfs-realtime/bart/gtfs.zip': '2019-08-07',
  'gtfs-realtime/halifax/gtfs.zip': '2025-11-06',
};

/**
 * Returns the stops at which some run has no usable time, so that the importer must estimate one.
 */
function findEstimatedStops(runs: readonly NaiveRun[]): Set<string> {
  const estimatedVisits = runs.flatMap(({ visits }) =>
    visits.filter(
      ({ arrivalMs }, index) =>
        Number.isNaN(arrivalMs) || arrivalMs < visits[index - 1]?.departureMs,
    ),
  );
  return new Set(estimatedVisits.filter(({ canBoard }) => canBoard).map(({ stopId }) => stopId));
}

function getTimepointRange({ visits }: NaiveRun, stopSequence: number) {
  const timepoints = visits.filter(({ arrivalMs }) => !Number.isNaN(arrivalMs));
  const fromMs =
    timepoints.findLast((visit) => visit.stopSequence <= stopSequence)?.arrivalMs ?? NaN;
  const next = timepoints.find(
    (visit) => visit.stopSequence > stopSequence && visit.arrivalMs >= fromMs,
  );
  return { fromMs, toMs: next?.arrivalMs ?? fromMs + 3 * 3_600_000 };
}

for (const relativePath of globSync('**/*.zip', { cwd: getDataPath('.') }).sort()) {
  test(`the import of ${relativePath}`, async (context) => {
    const { timetableData, lastServiceDate, skippedRowCount, stopTimeCount } = await importGtfs(
      getDataPath(relativePath),
    );
    const timetable = new Timetable(timetableData);
    const { getArrivals } = await createArrivalsClient(timetable);

    const serviceDate = SERVICE_DATES[relativePath] ?? lastServiceDate;
    const dayStartMs = timetable.getServiceDay(parseServiceDate(serviceDate)).startMs;
    const random = createRandom(1);
    const lines = completeSteps(listLines(timetable));
    const stopIds = new Set([
      ...Array.from({ length: STOP_COUNT }, () => random.pickItem(timetable.stops).id),
      ...lines.slice(0, 3).map((line) => line.stopIds[0]),
    ]);
    const queries = [...stopIds].flatMap((stopId) =>
      Array.from({ length: QUERIES_PER_STOP }, () => ({
        stopId,
        start: new Date(dayStartMs + random.generateInteger(0, 1439) * 60_000),
      })),
    );
    const runs = readNaiveRuns(getDataPath(relativePath), serviceDate, stopIds);
    const estimatedStops = findEstimatedStops(runs);

    await context.test('skips less than 1% of the rows', () => {
      assert.ok(skippedRowCount < stopTimeCount / 100, `${skippedRowCount} rows were skipped`);
    });

    await context.test('yields stops and lines that satisfy the contract', () => {
      assert.ifError(linesResponseSchema.safeParse({ lines }).error);
      assert.ifError(
        stopsResponseSchema.safeParse({ stops: completeSteps(listStops(timetable, lines)) }).error,
      );
    });

    await context.test('lists the same arrivals as a naive reading', async () => {
      let arrivalCount = 0;
      for (const { stopId, start } of queries.filter(
        (query) => !estimatedStops.has(query.stopId),
      )) {
        const arrivals = await getArrivals(stopId, start.toISOString());
        arrivalCount += arrivals.length;
        assert.deepEqual(
          {
            stopId,
            start,
            arrivals: arrivals.map(({ arrivalTime, lineId }) => `${arrivalTime} ${lineId}`).sort(),
          },
          { stopId, start, arrivals: listNaiveArrivals(runs, stopId, start.getTime()) },
        );
      }
      assert.ok(arrivalCount > 0);
    });

    if (estimatedStops.isDisjointFrom(stopIds)) return;
    await context.test('estimates blank times between their timepoints', async () => {
      for (const { stopId, start } of queries.filter((query) => estimatedStops.has(query.stopId))) {
        for (const arrival of await getArrivals(stopId, start.toISOString())) {
          const run = runs.find(
            ({ tripId, serviceDate }) =>
              tripId === arrival.tripId && serviceDate === arrival.serviceDate,
          );
          assert.ok(run, `${arrival.tripId} does not run on ${arrival.serviceDate}`);
          const { fromMs, toMs } = getTimepointRange(run, arrival.stopSequence);
          const timeMs = Date.parse(arrival.arrivalTime);
          assert.ok(
            fromMs <= timeMs && timeMs <= toMs,
            `${arrival.tripId} at ${stopId}: ${arrival.arrivalTime}`,
          );
        }
      }
    });
  });
}
