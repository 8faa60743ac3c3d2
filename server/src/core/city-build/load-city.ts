import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Line, Stop } from '@ochava/contract';
import type { CityData } from '@ochava/engine/city/city-data.ts';
import { openCityFile } from '@ochava/engine/city/city-file.ts';
import { type CityModel, createCityModel } from '@ochava/engine/city/city-model.ts';
import { completeSteps, type Steps } from '@ochava/engine/common/steps.ts';
import type { PlannerData } from '@ochava/engine/planning/trip-planner.ts';
import type { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';

import { OperatorError } from '../operator-error.ts';
import { CITY_FILE_NAME, readManifest } from './build-manifest.ts';
import { shareArrays } from './share-arrays.ts';

export interface LoadedCity extends Omit<CityData, 'timetable'> {
  readonly timetable: Timetable;
  /** In the order of the timetable's stop indexes. */
  readonly stops: readonly Stop[];
  readonly lines: readonly Line[];
  readonly placeIndex: PlaceIndex;
  readonly plannerData: PlannerData;
  /** The content of `city.bin`, which the app downloads as its city bundle. */
  readonly cityFileBytes: Buffer;
}

function createSharedModel(cityFileBytes: Buffer): CityModel {
  const { readSection } = openCityFile(cityFileBytes);
  return createCityModel({
    *readSection(name) {
      return shareArrays(yield* readSection(name));
    },
  });
}

function* decodeCity(cityFileBytes: Buffer): Steps<LoadedCity> {
  const model = createSharedModel(cityFileBytes);
  return {
    cityFileBytes,
    timetable: yield* model.loadTimetable(),
    lines: yield* model.loadLines(),
    stops: yield* model.loadStops(),
    placeIndex: yield* model.loadPlaceIndex(),
    plannerData: yield* model.loadPlannerData(),
    city: yield* model.loadSection('city'),
    fares: yield* model.loadSection('fares'),
    lastServiceDate: yield* model.loadSection('lastServiceDate'),
    streetGraph: yield* model.loadSection('streetGraph'),
    stopEdges: yield* model.loadSection('stopEdges'),
    footpaths: yield* model.loadSection('footpaths'),
    gazetteer: yield* model.loadSection('gazetteer'),
    bikePaths: yield* model.loadSection('bikePaths'),
    rechargePoints: yield* model.loadSection('rechargePoints'),
    parking: yield* model.loadSection('parking'),
  };
}

/** Reads the output of `buildCity` into memory. */
export async function loadCity(buildDirectory: string): Promise<LoadedCity> {
  // This refuses a build of an earlier format version, which may have no city file.
  await readManifest(buildDirectory);
  const filePath = join(buildDirectory, CITY_FILE_NAME);
  return readFile(filePath)
    .then((bytes) => completeSteps(decodeCity(bytes)))
    .catch((cause: Error) => {
      throw new OperatorError(`${filePath}: ${cause.message}; run "npm run build:city" again`, {
        cause,
      });
    });
}
