// Writes the generated assets that the phone app bundles: the city's basemap and the OCR page.
import path from 'node:path';

import { copyBasemap } from '@ochava/server/city/basemap/copy-basemap.ts';
import { readManifest } from '@ochava/server/core/city-build/build-manifest.ts';
import { runCommand } from '@ochava/server/core/operator-error.ts';

import { buildOcrPage } from './build-ocr-page.ts';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../assets');

/** Imports dev/ on demand, so that a release builds without it. */
async function buildDevelopmentCity(): Promise<string> {
  const { getDevelopmentCity } = await import('../dev/cli/development-city.ts');
  const { prepareCity } = await import('../dev/cli/prepare-city.ts');
  const city = getDevelopmentCity(process.env.CITY_DIRECTORY);
  await prepareCity(city);
  return city.buildDirectory;
}

await runCommand(async () => {
  const cityBuildDirectory = process.env.CITY_BUILD_DIRECTORY || (await buildDevelopmentCity());
  const { city } = await readManifest(cityBuildDirectory);
  await copyBasemap(cityBuildDirectory, path.join(ASSETS_DIRECTORY, 'city'));
  await buildOcrPage(path.join(ASSETS_DIRECTORY, 'ocr'));
  console.log(`Bundling the basemap of ${city.name}`);
});
