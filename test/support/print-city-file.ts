// Writes a small city file to standard output. It runs in plain Node, because the importers need
// built-ins that Jest removes to resemble Hermes. Its argument is the last service date.
import { encodeCityFile } from '@ochava/engine/city/city-file.ts';

import { FAKE_CITY, FAKE_STOPS } from '../../dev/fakes/fake-city.ts';
import { buildPlannerData, createPoint } from '../../engine/test/plan-test-trip.ts';
import { createTestElement, importTestElements } from '../../server/test/osm-fixtures.ts';

// Every day in the fake city's zone, N1 leaves the fake stop 4512 at 9:50 and 12:50, and N2 leaves
// stop A of the test grid at 9:50.
const { tariff, ...plannerSections } = buildPlannerData({
  lines: { N1: ['4512 15:50, E 16:00', '4512 18:50, E 19:00'], N2: ['A 15:50, E 16:00'] },
  stops: { 4512: FAKE_STOPS.market },
});

const { code, name } = FAKE_STOPS.market;
Object.assign(
  plannerSections.timetable.stops.find(({ id }) => id === '4512'),
  { code, name },
);

const { gazetteer } = importTestElements([
  createTestElement('0,0 1000,0', { highway: 'residential', name: 'Linden Street' }),
]);

process.stdout.write(
  encodeCityFile({
    ...plannerSections,
    city: { ...FAKE_CITY, center: createPoint(0, 0), fareRules: tariff.fareRules },
    fares: tariff.fares,
    gazetteer,
    lastServiceDate: process.argv[2],
  }),
);
