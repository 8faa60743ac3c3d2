import { type City, type Point, pointSchema } from '@ochava/contract';
import {
  IMPLAUSIBLE_POSITION_PROBLEM,
  isPlausiblePosition,
} from '@ochava/engine/city/city-distance.ts';

import { CsvError, type CsvRow } from '../core/csv/csv-row.ts';
import { parseDecimal } from '../core/csv/parse-number.ts';
import { readCsvBatches } from '../core/csv/read-csv.ts';
import { CityInputError } from './city-input-error.ts';

interface CityCsvFile<Column extends string> {
  readonly fileName: string;
  readonly content: Uint8Array;
  readonly columns: Parameters<typeof readCsvBatches<Column>>[1];
}

export function parsePosition<Column extends string>(
  row: CsvRow<Column | 'lat' | 'lon'>,
  city: City,
): Point {
  const point = {
    lat: row.parseCell('lat', parseDecimal),
    lon: row.parseCell('lon', parseDecimal),
  };
  if (!pointSchema.safeParse(point).success || !isPlausiblePosition(point, city)) {
    throw row.createError('lat', `with lon "${point.lon}" ${IMPLAUSIBLE_POSITION_PROBLEM}`);
  }
  return point;
}

/** Reads a CSV file of the city directory. A `CsvError` becomes a `CityInputError` that names the file. */
export async function readCityCsv<Column extends string, Value>(
  { fileName, content, columns }: CityCsvFile<Column>,
  parseRows: (rows: readonly CsvRow<Column>[]) => Value,
): Promise<Value> {
  try {
    const batches = await Array.fromAsync(readCsvBatches([content], columns));
    return parseRows(batches.flatMap(({ rows }) => rows));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CityInputError({ fileName, ...error.fault });
  }
}
