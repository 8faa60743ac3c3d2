import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getTimetableWarning } from '@ochava/engine/city/timetable-expiry.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';

import { BUILD_FILE_NAMES, writeManifest } from '../core/city-build/build-manifest.ts';
import { writeArrayFile } from './array-file.ts';
import { buildBasemap } from './basemap/build-basemap.ts';
import { type BuildContext, type BuildStepResult, formatCounts } from './build-step.ts';
import { calculateCityBounds } from './city-bounds.ts';
import { CityInputError } from './city-input-error.ts';
import { readCitySettings, SETTINGS_FILE_NAME } from './city-settings.ts';
import { buildFootpaths } from './footpaths.ts';
import { importGtfs } from './gtfs/import-gtfs.ts';
import { importOsm } from './osm/import-osm.ts';
import { buildPoints } from './points/city-points.ts';
import { replaceBuildDirectory } from './replace-directory.ts';
import { getCoverageWarning } from './street-coverage.ts';

export const GTFS_FILE_NAME = 'gtfs.zip';
const OSM_FILE_NAME = 'city.osm.pbf';

type BuildDirectories = Pick<BuildContext, 'cityDirectory' | 'outputDirectory'>;

interface BuildCityOptions extends BuildDirectories {
  /** Receives one line when a step starts, and its summary when it ends. */
  readonly onProgress?: (line: string) => void;
}

async function buildTimetable(
  directories: BuildDirectories,
): Promise<BuildStepResult & { readonly context: BuildContext }> {
  const { cityDirectory, outputDirectory } = directories;
  const { fares, ...settings } = await readCitySettings(cityDirectory);
  const { timetableData, lastServiceDate, ...report } = await importGtfs(
    join(cityDirectory, GTFS_FILE_NAME),
  );
  const timetable = new Timetable(timetableData);
  const { bounds, warnings: stopWarnings } = calculateCityBounds(timetable.stops, settings.center);
  const city = { ...settings, timeZone: timetable.timeZone, bounds };

  await writeArrayFile(join(outputDirectory, BUILD_FILE_NAMES.timetable), timetableData);
  await writeManifest(outputDirectory, { city, fares, lastServiceDate });

  const counts = formatCounts({
    stops: timetable.stops.length,
    lines: timetable.lines.length,
    trips: timetable.tripCount,
    'stop times': report.stopTimeCount,
    'invalid rows skipped': report.skippedRowCount,
  });
  return {
    context: { ...directories, city, timetable },
    summary: `${counts}, service until ${lastServiceDate}`,
    warnings: report.warnings.concat(
      stopWarnings,
      getTimetableWarning({ timetable, lastServiceDate }, new Date()) ?? [],
    ),
  };
}

async function buildStreets({
  cityDirectory,
  outputDirectory,
  city,
  timetable,
}: BuildContext): Promise<BuildStepResult & { readonly streetGraph: StreetGraph }> {
  const { streetGraph, bikePaths, gazetteer } = await importOsm(
    join(cityDirectory, OSM_FILE_NAME),
    city.countryCode,
  );
  await writeArrayFile(join(outputDirectory, BUILD_FILE_NAMES.streetGraph), streetGraph);
  await writeArrayFile(join(outputDirectory, BUILD_FILE_NAMES.places), { bikePaths, gazetteer });
  const coverageWarning = getCoverageWarning(streetGraph, timetable.stops);
  return {
    streetGraph,
    warnings: coverageWarning ? [coverageWarning] : [],
    summary: formatCounts({
      'street edges': streetGraph.edgeLengthsM.length,
      'named streets': gazetteer.streets.length,
      places: gazetteer.places.length,
      'bike paths': bikePaths.length,
    }),
  };
}

async function buildTiles({
  cityDirectory,
  outputDirectory,
  city,
}: BuildContext): Promise<BuildStepResult> {
  const { tileCount, byteCount } = await buildBasemap({
    osmFilePath: join(cityDirectory, OSM_FILE_NAME),
    outputDirectory,
    stopBounds: city.bounds,
  });
  return { summary: formatCounts({ tiles: tileCount, kB: Math.ceil(byteCount / 1000) }) };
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
  async function runStep<Result extends BuildStepResult>(
    name: string,
    buildStep: () => Promise<Result>,
  ): Promise<Result> {
    onProgress?.(`Building ${name}…`);
    const startMs = performance.now();
    const result = await buildStep();
    onProgress?.(`  ${result.summary} (${((performance.now() - startMs) / 1000).toFixed(1)} s)`);
    warnings.push(...(result.warnings ?? []));
    return result;
  }

  await replaceBuildDirectory(outputDirectory, async (stagingDirectory) => {
    const { context } = await runStep('timetable', () =>
      buildTimetable({ cityDirectory, outputDirectory: stagingDirectory }),
    );
    await runStep('recharge points and parking', () => buildPoints(context));
    const { streetGraph } = await runStep('streets and places', () => buildStreets(context));
    await runStep('footpaths', () => buildFootpaths(context, streetGraph));
    await runStep('basemap', () => buildTiles(context));
  });
  return { warnings };
}
