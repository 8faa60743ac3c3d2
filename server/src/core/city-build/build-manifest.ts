import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { citySchema, fareSchema, serviceDateSchema } from '@ochava/contract';
import { z } from 'zod';

import { OperatorError } from '../operator-error.ts';

/** Increment this whenever the content of any file of a build changes its format. */
const BUILD_FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'ochava-build.json';

/** The files of a build that `buildCity` writes with `writeArrayFile`. */
export const BUILD_FILE_NAMES = {
  timetable: 'timetable.bin',
  streetGraph: 'street-graph.bin',
  places: 'places.bin',
};

const manifestSchema = z.object({
  city: citySchema,
  fares: z.array(fareSchema),
  lastServiceDate: serviceDateSchema,
});
export type BuildManifest = Readonly<z.infer<typeof manifestSchema>>;

export async function writeManifest(
  buildDirectory: string,
  manifest: BuildManifest,
): Promise<void> {
  const json = JSON.stringify({ formatVersion: BUILD_FORMAT_VERSION, ...manifest }, null, 2);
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
  if (json.formatVersion !== BUILD_FORMAT_VERSION) {
    throw new OperatorError(
      `${buildDirectory} has format version ${json.formatVersion}, expected ${BUILD_FORMAT_VERSION}; run "npm run build:city" again`,
    );
  }
  return manifestSchema.parse(json);
}
