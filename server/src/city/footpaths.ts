import path from 'node:path';

import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import { findFootpaths } from '@ochava/engine/transit/find-footpaths.ts';
import type { FootpathData } from '@ochava/engine/transit/footpaths.ts';

import { readArrayFile, writeArrayFile } from './array-file.ts';
import type { BuildContext, BuildStepResult } from './build-step.ts';

const FILE_NAME = 'footpaths.bin';

export async function buildFootpaths(
  { timetable, outputDirectory }: BuildContext,
  streetGraph: StreetGraph,
): Promise<BuildStepResult> {
  const { data } = findFootpaths(new StreetRouter(streetGraph), timetable.stops);
  await writeArrayFile(path.join(outputDirectory, FILE_NAME), data);
  const pairCount = data.targetStops.length / 2;
  return { summary: `${pairCount.toLocaleString('en')} footpaths between stops` };
}

export function loadFootpaths(buildDirectory: string): Promise<FootpathData> {
  return readArrayFile(path.join(buildDirectory, FILE_NAME));
}
