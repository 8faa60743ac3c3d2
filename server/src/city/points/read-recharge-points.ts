import { type City, pointSchema } from '@ochava/contract';
import type { StoredRechargePoint } from '@ochava/engine/city/city-data.ts';
import {
  IMPLAUSIBLE_POSITION_PROBLEM,
  isPlausiblePosition,
} from '@ochava/engine/city/city-distance.ts';

import { CsvError, type CsvRow } from '../../core/csv/csv-row.ts';
import { parseDecimal } from '../../core/csv/parse-number.ts';
import { readCsvBatches } from '../../core/csv/read-csv.ts';
import { CityInputError } from '../city-input-error.ts';
import { createHoursParser, type HolidayCalendar } from './parse-hours.ts';

export const RECHARGE_POINTS_FILE_NAME = 'recharge-points.csv';

const COLUMNS = { required: ['id', 'name', 'lat', 'lon', 'hours'], optional: [] } as const;

type RechargePointRow = CsvRow<'id' | 'name' | 'lat' | 'lon' | 'hours'>;

function getRequiredText(row: RechargePointRow, column: 'id' | 'name'): string {
  const text = row.getText(column);
  if (text === '') throw row.createError(column, 'is empty');
  return text.normalize();
}

function parseRows(
  rows: readonly RechargePointRow[],
  city: City & HolidayCalendar,
): StoredRechargePoint[] {
  const pointsById = new Map<string, StoredRechargePoint>();
  const parseHours = createHoursParser(city);

  for (const row of rows) {
    const id = getRequiredText(row, 'id');
    if (pointsById.has(id)) throw row.createError('id', 'is a duplicate');
    const name = getRequiredText(row, 'name');
    const point = {
      lat: row.parseCell('lat', parseDecimal),
      lon: row.parseCell('lon', parseDecimal),
    };
    if (!pointSchema.safeParse(point).success || !isPlausiblePosition(point, city)) {
      throw row.createError('lat', `with lon "${point.lon}" ${IMPLAUSIBLE_POSITION_PROBLEM}`);
    }
    pointsById.set(id, { id, name, ...point, ...row.parseCell('hours', parseHours) });
  }
  return [...pointsById.values()];
}

export async function readRechargePoints(
  content: Uint8Array,
  city: City & HolidayCalendar,
): Promise<StoredRechargePoint[]> {
  try {
    const batches = await Array.fromAsync(readCsvBatches([content], COLUMNS));
    return parseRows(
      batches.flatMap(({ rows }) => rows),
      city,
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CityInputError({ fileName: RECHARGE_POINTS_FILE_NAME, ...error.fault });
  }
}
