import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { citySchema } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';
import { z } from 'zod';

import { OperatorError } from '../operator-error.ts';

export const CITY_FILE_NAME = 'city.bin';
/** The manifest marks a directory as a city build, and says which city and format it holds. */
export const MANIFEST_FILE_NAME = 'ochava-build.json';

const manifestSchema = z.object({ city: citySchema.pick({ name: true }) });
type BuildManifest = Readonly<z.infer<typeof manifestSchema>>;

export async function writeManifest(
  buildDirectory: string,
  manifest: BuildManifest,
): Promise<void> {
  const json = JSON.stringify({ formatVersion: CITY_FORMAT_VERSION, ...manifest }, null, 2);
  await writeFile(join(buildDirectory, MANIFEST_FILE_NAME), json);
}

export async function readManifest(buildDirectory: string): Promise<BuildManifest> {
  const json = await readFile(join(buildDirectory, MANIFEST_FILE_NAME), 'utf8')
    .then(JSON.parse)
    .catch((cause: unknown) => {
      throw new OperatorError(
        `${buildDirectory} has no readable ${MANIFEST_FILE_NAME}; create it with "npm run build:city"`,
        { cause },
      );
    });
  if (json.formatVersion !== CITY_FORMAT_VERSION) {
    throw new OperatorError(
      `${buildDirectory} has format version ${json.formatVersion}, expected ${CITY_FORMAT_VERSION}; run "npm run build:city" again`,
    );
  }
  return manifestSchema.parse(json);
}
