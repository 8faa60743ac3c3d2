import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { City } from '@ochava/contract';

import { type BuildStepResult, formatCounts } from '../build-step.ts';
import type { HolidayCalendar } from './parse-hours.ts';
import { PARKING_FILE_NAME, readParking } from './read-parking.ts';
import { readRechargePoints, RECHARGE_POINTS_FILE_NAME } from './read-recharge-points.ts';

/** The build step for the two optional inputs, recharge points and parking. */
export async function buildPoints(
  cityDirectory: string,
  city: City & HolidayCalendar,
): Promise<BuildStepResult<'rechargePoints' | 'parking'>> {
  const rechargePointsPath = path.join(cityDirectory, RECHARGE_POINTS_FILE_NAME);
  const parkingPath = path.join(cityDirectory, PARKING_FILE_NAME);
  const rechargePoints = existsSync(rechargePointsPath)
    ? await readRechargePoints(await readFile(rechargePointsPath), city)
    : [];
  const parking = existsSync(parkingPath)
    ? readParking(await readFile(parkingPath), city)
    : { zones: [], meters: [] };

  return {
    sections: { rechargePoints, parking },
    summary: formatCounts({
      'recharge points': rechargePoints.length,
      'parking zones': parking.zones.length,
      meters: parking.meters.length,
    }),
  };
}
