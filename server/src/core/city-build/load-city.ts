import { join } from 'node:path';

import type { Line, Stop } from '@ochava/contract';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { FootpathData } from '@ochava/engine/transit/footpaths.ts';

import { readArrayFile } from '../../city/array-file.ts';
import { loadFootpaths } from '../../city/footpaths.ts';
import type { OsmImport } from '../../city/osm/import-osm.ts';
import { type CityPoints, loadPoints } from '../../city/points/city-points.ts';
import { BUILD_FILE_NAMES, type BuildManifest, readManifest } from './build-manifest.ts';

export interface LoadedCity extends BuildManifest, OsmImport, CityPoints {
  readonly timetable: Timetable;
  /** In the order of the timetable's stop indexes. */
  readonly stops: readonly Stop[];
  readonly lines: readonly Line[];
  readonly footpaths: FootpathData;
}

/** Reads the output of `buildCity` into memory. */
export async function loadCity(buildDirectory: string): Promise<LoadedCity> {
  const manifest = await readManifest(buildDirectory);
  const timetable = new Timetable(
    await readArrayFile(join(buildDirectory, BUILD_FILE_NAMES.timetable)),
  );
  const lines = listLines(timetable);
  return {
    ...manifest,
    timetable,
    lines,
    stops: listStops(timetable, lines),
    footpaths: await loadFootpaths(buildDirectory),
    streetGraph: await readArrayFile(join(buildDirectory, BUILD_FILE_NAMES.streetGraph)),
    ...(await readArrayFile<Omit<OsmImport, 'streetGraph'>>(
      join(buildDirectory, BUILD_FILE_NAMES.places),
    )),
    ...(await loadPoints(buildDirectory)),
  };
}
