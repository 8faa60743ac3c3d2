import { existsSync } from 'node:fs';
import { join } from 'node:path';

import {
  type PlanRequest,
  planRequestSchema,
  type PlanResponse,
  planResponseSchema,
} from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import { createTripPlanner, type PlannerData } from '@ochava/engine/planning/trip-planner.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { buildCity } from '@ochava/server/city/build-city.ts';
import { importGtfs } from '@ochava/server/city/gtfs/import-gtfs.ts';
import { loadCity, type LoadedCity } from '@ochava/server/core/city-build/load-city.ts';

function requireDirectory(directory: string | undefined): string {
  if (!directory) throw new Error('Run these tests with "npm run test:feeds -- <data_directory>"');
  return directory;
}

export function getDataPath(relativePath: string): string {
  return join(requireDirectory(process.env.FEEDS_DATA_DIRECTORY), relativePath);
}

export function getBuildDirectory(cityName: string): string {
  return join(requireDirectory(process.env.FEEDS_BUILDS_DIRECTORY), cityName);
}

/** Loads `cities/<cityName>`, which is built once per run. */
export async function loadRealCity(cityName: string): Promise<LoadedCity> {
  const outputDirectory = getBuildDirectory(cityName);
  if (!existsSync(outputDirectory)) {
    await buildCity({ cityDirectory: getDataPath(`cities/${cityName}`), outputDirectory });
  }
  return loadCity(outputDirectory);
}

/** Returns a function that plans a trip without realtime data, alerts or bikes. */
export function createSchedulePlanner(data: PlannerData): (request: PlanRequest) => PlanResponse {
  const planner = createTripPlanner(data);
  const liveData = { nowMs: 0, tripUpdates: [], alerts: [], bikeStations: [] };
  return (request) =>
    planResponseSchema.parse(completeSteps(planner(planRequestSchema.parse(request), liveData)));
}

export async function importRealTimetable(relativePath: string): Promise<Timetable> {
  const { timetableData } = await importGtfs(getDataPath(relativePath));
  return new Timetable(timetableData);
}
