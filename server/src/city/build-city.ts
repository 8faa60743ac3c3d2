import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Bounds, type FareRules, listOffsetTransitions } from '@ochava/contract';
import type { CityData } from '@ochava/engine/city/city-data.ts';
import { encodeCityFile } from '@ochava/engine/city/city-file.ts';
import { getTimetableWarning } from '@ochava/engine/city/timetable-expiry.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { listWalkPoints } from '@ochava/engine/timetable/timetable-data.ts';
import {
  findStopConnections,
  type StopConnections,
} from '@ochava/engine/transit/find-footpaths.ts';

import { CITY_FILE_NAME, writeManifest } from '../core/city-build/build-manifest.ts';
import { buildBasemap } from './basemap/build-basemap.ts';
import { type BuildStepResult, formatCounts } from './build-step.ts';
import { calculateCityBounds } from './city-bounds.ts';
import { CityInputError } from './city-input-error.ts';
import { type CitySettings, readCitySettings, SETTINGS_FILE_NAME } from './city-settings.ts';
import { importGtfs } from './gtfs/import-gtfs.ts';
import { importOsm } from './osm/import-osm.ts';
import { addLocalPlaces } from './places/read-places-csv.ts';
import { buildPoints } from './points/city-points.ts';
import { replaceBuildDirectory } from './replace-directory.ts';
import { getCoverageWarning } from './street-coverage.ts';

export const GTFS_FILE_NAME = 'gtfs.zip';
const OSM_FILE_NAME = 'city.osm.pbf';

interface BuildCityOptions {
  readonly cityDirectory: string;
  readonly outputDirectory: string;
  /** Receives one line when a step starts, and its summary when it ends. */
  readonly onProgress?: (line: string) => void;
}

function assertFareLinesExist({ lineFareIds = {} }: FareRules, timetable: Timetable): void {
  const lineId = Object.keys(lineFareIds).find((id) => timetable.findLineIndex(id) === undefined);
  if (lineId === undefined) return;
  throw new CityInputError({
    fileName: SETTINGS_FILE_NAME,
    field: 'fareRules.lineFareIds',
    value: lineId,
    problem: `is not the route_id of a line with trips in ${GTFS_FILE_NAME}`,
  });
}

async function buildTimetable(
  cityDirectory: string,
  { fares, ...settings }: Omit<CitySettings, 'holidays'>,
): Promise<BuildStepResult<'city' | 'fares' | 'lastServiceDate' | 'timetable'>> {
  const { timetableData, lastServiceDate, ...report } = await importGtfs(
    join(cityDirectory, GTFS_FILE_NAME),
  );
  const timetable = new Timetable(timetableData);
  assertFareLinesExist(settings.fareRules, timetable);
  const { bounds, warnings: stopWarnings } = calculateCityBounds(timetable.stops, settings.center);
  const { timeZone } = timetable;
  const city = {
    ...settings,
    timeZone,
    offsetTransitions: listOffsetTransitions(timeZone),
    bounds,
  };

  const counts = formatCounts({
    stops: timetable.stops.length,
    lines: timetable.lines.length,
    trips: timetable.tripCount,
    'stop times': report.stopTimeCount,
    'invalid rows skipped': report.skippedRowCount,
  });
  return {
    sections: { city, fares, lastServiceDate, timetable: timetableData },
    summary: `${counts}, service until ${lastServiceDate}`,
    warnings: report.warnings.concat(
      stopWarnings,
      getTimetableWarning({ timetable, lastServiceDate }, new Date()) ?? [],
    ),
  };
}

async function buildStreets(
  cityDirectory: string,
  { city, timetable }: Pick<CityData, 'city' | 'timetable'>,
): Promise<BuildStepResult<'streetGraph' | 'bikePaths' | 'gazetteer'>> {
  const {
    streetGraph,
    bikePaths,
    gazetteer: osmGazetteer,
  } = await importOsm(join(cityDirectory, OSM_FILE_NAME), city.countryCode, timetable.stops);
  const places = await addLocalPlaces(cityDirectory, osmGazetteer.places, city);
  const gazetteer = { ...osmGazetteer, places };
  const coverageWarning = getCoverageWarning(streetGraph, timetable.stops);
  return {
    sections: { streetGraph, bikePaths, gazetteer },
    warnings: coverageWarning ? [coverageWarning] : [],
    summary: formatCounts({
      'street edges': streetGraph.edgeLengthsM.length,
      'named streets': gazetteer.streets.length,
      places: gazetteer.places.length,
      'bike paths': bikePaths.length,
    }),
  };
}

function buildFootpaths(
  streetGraph: StreetGraph,
  timetable: CityData['timetable'],
): BuildStepResult<keyof StopConnections> {
  const sections = findStopConnections(new StreetRouter(streetGraph), listWalkPoints(timetable));
  return {
    sections,
    summary: formatCounts({ 'footpaths between stops': sections.footpaths.targetStops.length / 2 }),
  };
}

async function writeCityFile(directory: string, data: CityData): Promise<BuildStepResult<never>> {
  const bytes = encodeCityFile(data);
  await writeFile(join(directory, CITY_FILE_NAME), bytes);
  await writeManifest(directory, { city: { name: data.city.name } });
  return { sections: {}, summary: formatCounts({ kB: Math.ceil(bytes.length / 1000) }) };
}

async function buildTiles(
  { cityDirectory, outputDirectory }: BuildCityOptions,
  stopBounds: Bounds,
): Promise<BuildStepResult<never>> {
  const { tileCount, byteCount } = await buildBasemap({
    osmFilePath: join(cityDirectory, OSM_FILE_NAME),
    outputDirectory,
    stopBounds,
  });
  return {
    sections: {},
    summary: formatCounts({ tiles: tileCount, kB: Math.ceil(byteCount / 1000) }),
  };
}

/** Compiles a city directory. Throws `CityInputError` for an unusable input, leaving the previous build intact. */
export async function buildCity({
  cityDirectory,
  outputDirectory,
  onProgress,
}: BuildCityOptions): Promise<{ readonly warnings: readonly string[] }> {
  for (const fileName of [SETTINGS_FILE_NAME, GTFS_FILE_NAME, OSM_FILE_NAME]) {
    if (existsSync(join(cityDirectory, fileName))) continue;
    throw new CityInputError({ fileName, problem: `is missing from ${cityDirectory}` });
  }

  const warnings: string[] = [];
  async function runStep<SectionName extends keyof CityData>(
    name: string,
    buildStep: () => BuildStepResult<SectionName> | Promise<BuildStepResult<SectionName>>,
  ): Promise<Pick<CityData, SectionName>> {
    onProgress?.(`Building ${name}…`);
    const startMs = performance.now();
    const result = await buildStep();
    onProgress?.(`  ${result.summary} (${((performance.now() - startMs) / 1000).toFixed(1)} s)`);
    warnings.push(...(result.warnings ?? []));
    return result.sections;
  }

  await replaceBuildDirectory(outputDirectory, async (stagingDirectory) => {
    const { holidays, ...settings } = await readCitySettings(cityDirectory);
    const schedule = await runStep('timetable', () => buildTimetable(cityDirectory, settings));
    const points = await runStep('recharge points and parking', () =>
      buildPoints(cityDirectory, { ...schedule.city, holidays }),
    );
    const streets = await runStep('streets and places', () =>
      buildStreets(cityDirectory, schedule),
    );
    const connections = await runStep('footpaths', () =>
      buildFootpaths(streets.streetGraph, schedule.timetable),
    );
    await runStep('city file', () =>
      writeCityFile(stagingDirectory, { ...schedule, ...points, ...streets, ...connections }),
    );
    await runStep('basemap', () =>
      buildTiles({ cityDirectory, outputDirectory: stagingDirectory }, schedule.city.bounds),
    );
  });
  return { warnings };
}
