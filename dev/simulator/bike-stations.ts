import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '@ochava/server/core/operator-error.ts';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

import { getStableFraction } from './stable-fraction.ts';

const DEFAULT_CAPACITY = 20;
const OCCUPANCY_PERIOD_MS = 25 * 60_000;
/** In each run of this many stations, one is always empty, one full and one closed. */
const CONDITION_CYCLE_LENGTH = 18;
const CONDITION_OFFSETS = { empty: 3, full: 6, closed: 11 };

const stationSchema = z.looseObject({
  station_id: z.union([z.string(), z.number()]),
  capacity: z.coerce.number().int().positive().catch(DEFAULT_CAPACITY),
});
export type StationInformation = z.infer<typeof stationSchema>;

const stationFileSchema = z.object({ data: z.object({ stations: z.array(stationSchema) }) });

interface StationStatus {
  readonly station_id: string | number;
  readonly num_bikes_available: number;
  readonly num_ebikes_available: number;
  readonly num_docks_available: number;
  readonly is_installed: boolean;
  readonly is_renting: boolean;
  readonly is_returning: boolean;
  readonly last_reported: number;
}

/** Returns the stations in gbfs/station_information.json, or none if the city has no such file. */
export async function readStations(cityDirectory: string): Promise<StationInformation[]> {
  const filePath = path.join(cityDirectory, 'gbfs', 'station_information.json');
  if (!existsSync(filePath)) return [];
  const text = new TextDecoder().decode(await readFile(filePath));
  try {
    return stationFileSchema.parse(JSON.parse(text)).data.stations;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new OperatorError(`${filePath} is not GBFS station information: ${reason}`);
  }
}

export function simulateStationStatuses(
  stations: readonly StationInformation[],
  nowMs: number,
): StationStatus[] {
  return stations.map(({ station_id, capacity }, index) => {
    const cycleOffset = index % CONDITION_CYCLE_LENGTH;
    const bikeCount = Math.round(capacity * getOccupancyRatio(index, nowMs));
    const isOpen = cycleOffset !== CONDITION_OFFSETS.closed;
    return {
      station_id,
      num_bikes_available: bikeCount,
      num_ebikes_available: index % 2 === 0 ? Math.floor(bikeCount / 3) : 0,
      num_docks_available: capacity - bikeCount,
      is_installed: true,
      is_renting: isOpen,
      is_returning: isOpen,
      last_reported: getUnixTime(nowMs),
    };
  });
}

/** An ordinary station oscillates between 10% and 90% of its capacity. */
function getOccupancyRatio(stationIndex: number, nowMs: number): number {
  const cycleOffset = stationIndex % CONDITION_CYCLE_LENGTH;
  if (cycleOffset === CONDITION_OFFSETS.empty) return 0;
  if (cycleOffset === CONDITION_OFFSETS.full) return 1;
  const phase = nowMs / OCCUPANCY_PERIOD_MS + getStableFraction(`station ${stationIndex}`);
  return 0.5 + 0.4 * Math.sin(2 * Math.PI * phase);
}
