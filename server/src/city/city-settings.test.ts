import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { readCitySettings } from './city-settings.ts';

const FARE = { id: 'bus', name: 'Standard', amount: 2, validity: 'One ride' };
const SETTINGS = {
  name: 'Test City',
  countryCode: 'US',
  currency: 'USD',
  center: { lat: 41.5, lon: -90.5 },
  fares: [FARE],
  fareRules: { busFareId: 'bus', transferWindowMin: 60, freeTransferCount: 1 },
};

for (const [field, overrides] of Object.entries({
  bikeFareId: { bikeFareId: 'bus' },
  'fareRules.bikeFareID': { fareRules: { ...SETTINGS.fareRules, bikeFareID: 'bus' } },
  'fares.0.price': { fares: [{ ...FARE, price: 3 }] },
  'center.lng': { center: { lat: 41.5, lng: -90.5 } },
})) {
  test(`refuses the unknown key ${field}`, async () => {
    const directory = createTemporaryDirectory();
    await writeFile(
      path.join(directory, 'city.json'),
      JSON.stringify({ ...SETTINGS, ...overrides }),
    );

    await assert.rejects(readCitySettings(directory), {
      message: `city.json: ${field} is an unknown key; check its spelling and case, or remove it`,
    });
  });
}
