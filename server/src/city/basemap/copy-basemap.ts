import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

export function getBasemapDirectory(cityBuildDirectory: string): string {
  return join(cityBuildDirectory, 'basemap');
}

/** Replaces `targetDirectory` with the tiles and glyphs of a built city. */
export async function copyBasemap(
  cityBuildDirectory: string,
  targetDirectory: string,
): Promise<void> {
  await rm(targetDirectory, { recursive: true, force: true });
  await cp(getBasemapDirectory(cityBuildDirectory), targetDirectory, { recursive: true });
}
