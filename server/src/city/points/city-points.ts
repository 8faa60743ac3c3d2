import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ParkingResponse } from '@ochava/contract';

import { readArrayFile, writeArrayFile } from '../array-file.ts';
import { type BuildContext, type BuildStepResult, formatCounts } from '../build-step.ts';
import { PARKING_FILE_NAME, readParking } from './read-parking.ts';
import {
  readRechargePoints,
  RECHARGE_POINTS_FILE_NAME,
  type StoredRechargePoint,
} from './read-recharge-points.ts';

const OUTPUT_FILE_NAME = 'points.bin';

export interface CityPoints {
  readonly rechargePoints: readonly StoredRechargePoint[];
  readonly parking: ParkingResponse;
}

/** The build step for the two optional inputs, recharge points and parking. */
export async function buildPoints({
  cityDirectory,
  outputDirectory,
  city,
}: BuildContext): Promise<BuildStepResult> {
  const rechargePointsPath = path.join(cityDirectory, RECHARGE_POINTS_FILE_NAME);
  const parkingPath = path.join(cityDirectory, PARKING_FILE_NAME);
  const rechargePoints = existsSync(rechargePointsPath)
    ? await readRechargePoints(await readFile(rechargePointsPath), city)
    : [];
  const parking = existsSync(parkingPath)
    ? readParking(await readFile(parkingPath), city)
    : { zones: [], meters: [] };

  const points: CityPoints = { rechargePoints, parking };
  await writeArrayFile(path.join(outputDirectory, OUTPUT_FILE_NAME), points);
  return {
    summary: formatCounts({
      'recharge points': rechargePoints.length,
      'parking zones': parking.zones.length,
      meters: parking.meters.length,
    }),
  };
}

export function loadPoints(buildDirectory: string): Promise<CityPoints> {
  return readArrayFile(path.join(buildDirectory, OUTPUT_FILE_NAME));
}
