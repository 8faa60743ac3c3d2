import { z } from 'zod';

import { serviceDateSchema } from './primitives.ts';

export const CITY_BUNDLE_PATH = '/city/bundle';

/** Describes the file that `GET /city/bundle` serves. */
export const bundleManifestSchema = z.object({
  formatVersion: z.int().positive().describe('An app reads only its own format version'),
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('The hash of the uncompressed file'),
  byteCount: z.int().positive().describe('The size of the uncompressed file'),
  downloadByteCount: z.int().positive().describe('The size of the file with gzip'),
  lastServiceDate: serviceDateSchema,
});
export type BundleManifest = z.infer<typeof bundleManifestSchema>;
