import { existsSync } from 'node:fs';
import path from 'node:path';

import { OperatorError } from '@ochava/server/core/operator-error.ts';

import { writeDemoCity } from '../demo-city/write-demo-city.ts';
import { rebuildIfChanged } from './build-cache.ts';
import type { DevelopmentCity } from './development-city.ts';
import { resolveRepositoryPath } from './paths.ts';
import { runScript } from './run-script.ts';

const GENERATOR_SOURCE_PATHS = ['dev/demo-city', 'dev/seed/test-cards.ts'];
const IMPORTER_SOURCE_PATHS = [
  'server/src/city',
  'server/src/core',
  'engine/src',
  'contract/src',
  'package-lock.json',
];

/** Brings the city's build up to date with its input files and with the importers' code. */
export async function prepareCity({
  isDemo,
  cityDirectory,
  buildDirectory,
}: DevelopmentCity): Promise<void> {
  if (isDemo) {
    await rebuildIfChanged({
      inputPaths: GENERATOR_SOURCE_PATHS.map(resolveRepositoryPath),
      outputDirectory: cityDirectory,
      writeOutput: () => {
        console.log('Generating the demo city');
        return writeDemoCity(cityDirectory);
      },
    });
  } else if (!existsSync(path.join(cityDirectory, 'city.json'))) {
    throw new OperatorError(`CITY_DIRECTORY: ${cityDirectory} has no city.json`);
  }

  await rebuildIfChanged({
    inputPaths: [cityDirectory, ...IMPORTER_SOURCE_PATHS.map(resolveRepositoryPath)],
    outputDirectory: buildDirectory,
    writeOutput: () => runScript('server/src/cli/build-city.ts', [cityDirectory, buildDirectory]),
  });
}
