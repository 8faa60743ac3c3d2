import type { BikeStation } from '@ochava/contract';

import { expect } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

captureState('bikes-overlapping-stations', async ({ page, apiBaseUrl }) => {
  await page.route(`${apiBaseUrl}/bikes/stations`, async (route) => {
    const { stations }: { stations: BikeStation[] } = await (await route.fetch()).json();
    const neighbours = stations.map((station) => ({
      ...station,
      id: `${station.id}-annex`,
      name: `${station.name} Annex`,
      lon: station.lon + 0.0009,
    }));
    await route.fulfill({ json: { stations: [...stations, ...neighbours] } });
  });
  await page.goto('/bikes');
  await expect(page.getByRole('button', { name: /Annex/ }).first()).toBeAttached();
});
