import type { City } from '@ochava/contract';
import type { StoredRechargePoint } from '@ochava/engine/city/city-data.ts';

import type { CsvRow } from '../../core/csv/csv-row.ts';
import { parsePosition, readCityCsv } from '../city-csv.ts';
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
    const point = parsePosition(row, city);
    pointsById.set(id, { id, name, ...point, ...row.parseCell('hours', parseHours) });
  }
  return [...pointsById.values()];
}

export function readRechargePoints(
  content: Uint8Array,
  city: City & HolidayCalendar,
): Promise<StoredRechargePoint[]> {
  const file = { fileName: RECHARGE_POINTS_FILE_NAME, content, columns: COLUMNS };
  return readCityCsv(file, (rows) => parseRows(rows, city));
}
