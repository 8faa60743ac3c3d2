// Writes a small city file to standard output. It runs in plain Node, because the importers need
// built-ins that Jest removes to resemble Hermes. Its argument is the last service date.
import { encodeCityFile } from '@ochava/engine/city/city-file.ts';

import { FAKE_CITY } from '../../dev/fakes/fake-city.ts';
import { buildPlannerData, createPoint } from '../../engine/test/plan-test-trip.ts';
import { createTestElement, importTestElements } from '../../server/test/osm-fixtures.ts';

// In the fake city's zone, line N1 leaves stop 4512 at 9:50 and 12:50 every day.
const { tariff, ...plannerSections } = buildPlannerData({
  lines: { N1: ['4512 15:50, E 16:00', '4512 18:50, E 19:00'] },
  stops: { 4512: createPoint(0, 0) },
});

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
