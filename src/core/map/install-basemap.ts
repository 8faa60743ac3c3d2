import { BASEMAP_GLYPHS_DIRECTORY_NAME, BASEMAP_TILES_FILE_NAME } from '@ochava/contract';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { listBasemapAssetModules } from './basemap-asset-modules';
import type { BasemapLocation } from './basemap-style';

async function resolveFileUri(path: string, moduleId: number | undefined): Promise<string> {
  const asset = moduleId === undefined ? null : await Asset.fromModule(moduleId).downloadAsync();
  if (!asset?.localUri) throw new Error(`assets/city/${path} is not in the app bundle`);
  return asset.localUri;
}

async function copyToCache(path: string, moduleId: number): Promise<void> {
  const destination = new File(Paths.cache, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(await resolveFileUri(path, moduleId)).copy(destination, { overwrite: true });
}

/**
 * Makes the bundled basemap available as files: Android cannot read byte ranges of an asset, and
 * a glyph URL needs the original file names. Runs once per launch, as the system may empty the cache.
 */
export async function installBasemap(): Promise<BasemapLocation> {
  const moduleIds = listBasemapAssetModules();
  const glyphEntries = [...moduleIds].filter(([path]) => path !== BASEMAP_TILES_FILE_NAME);
  const [tilesUri] = await Promise.all([
    resolveFileUri(BASEMAP_TILES_FILE_NAME, moduleIds.get(BASEMAP_TILES_FILE_NAME)),
    ...glyphEntries.map(([path, moduleId]) => copyToCache(path, moduleId)),
  ]);
  const glyphsDirectory = new Directory(Paths.cache, BASEMAP_GLYPHS_DIRECTORY_NAME);
  return { tilesUri, glyphsDirectoryUri: glyphsDirectory.uri };
}
