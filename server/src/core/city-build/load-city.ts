import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Line, Stop } from '@ochava/contract';
import type { CityData } from '@ochava/engine/city/city-data.ts';
import { type CityFile, openCityFile } from '@ochava/engine/city/city-file.ts';
import { listLines } from '@ochava/engine/timetable/line-catalog.ts';
import { listStops } from '@ochava/engine/timetable/stop-catalog.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';

import { OperatorError } from '../operator-error.ts';
import { CITY_FILE_NAME, readManifest } from './build-manifest.ts';
import { shareArrays } from './share-arrays.ts';

export interface LoadedCity extends Omit<CityData, 'timetable'> {
  readonly timetable: Timetable;
  /** In the order of the timetable's stop indexes. */
  readonly stops: readonly Stop[];
  readonly lines: readonly Line[];
}

function readCityFile(filePath: string): Promise<CityFile> {
  return readFile(filePath)
    .then(openCityFile)
    .catch((cause: Error) => {
      throw new OperatorError(`${filePath}: ${cause.message}; run "npm run build:city" again`, {
        cause,
      });
    });
}

/** Reads the output of `buildCity` into memory. */
export async function loadCity(buildDirectory: string): Promise<LoadedCity> {
  // This refuses a build of an earlier format version, which may have no city file.
  await readManifest(buildDirectory);
  const { readSection, readStreetGraph } = await readCityFile(join(buildDirectory, CITY_FILE_NAME));
  const timetable = new Timetable(shareArrays(readSection('timetable')));
  const lines = listLines(timetable);
  return {
    city: readSection('city'),
    fares: readSection('fares'),
    lastServiceDate: readSection('lastServiceDate'),
    timetable,
    lines,
    stops: listStops(timetable, lines),
    streetGraph: shareArrays(readStreetGraph()),
    footpaths: shareArrays(readSection('footpaths')),
    gazetteer: readSection('gazetteer'),
    bikePaths: readSection('bikePaths'),
    rechargePoints: readSection('rechargePoints'),
    parking: readSection('parking'),
  };
}
