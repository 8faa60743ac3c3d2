import { type BundleManifest, bundleManifestSchema } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';
import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '../storage/persisted-store';
import { BundleEngine } from './bundle-engine';
import type { BundleFiles } from './bundle-files';

const savedBundleSchema = bundleManifestSchema.extend({
  /** When the server last confirmed that this bundle is current, by the server's clock. */
  confirmedAtMs: z.number(),
});
export type SavedBundle = z.infer<typeof savedBundleSchema>;

interface BundleState {
  readonly bundle: SavedBundle | null;
}

/** Names the bundle in use. Its file is named by its hash, so a download never overwrites it. */
export type BundleStore = PersistedStore<BundleState>;

export function createBundleStore({
  keyValueStorage,
  cacheStorage,
}: StoreDependencies): BundleStore {
  return createPersistedStore<BundleState>(
    { keyValueStorage, cacheStorage },
    {
      name: 'city-bundle',
      schema: z.object({ bundle: savedBundleSchema.nullable() }),
      initialState: { bundle: null },
    },
  );
}

/** Returns null if there is no bundle, or if an earlier release saved it in another format. */
export function selectUsableBundle({ bundle }: BundleState): SavedBundle | null {
  return bundle?.formatVersion === CITY_FORMAT_VERSION ? bundle : null;
}

/** Rejects if the file is missing, differs from `manifest`, or is not a readable city file. */
export async function openBundleFile(
  bundleFiles: BundleFiles,
  { sha256 }: BundleManifest,
): Promise<BundleEngine> {
  const fileHash = await bundleFiles.hashFile(sha256);
  if (fileHash !== sha256) throw new Error(`The bundle has hash ${fileHash}, expected ${sha256}`);
  return new BundleEngine(await bundleFiles.readFile(sha256));
}
