import type { Point } from '@ochava/contract';
import { simplifyShape } from '@ochava/engine/timetable/shape-geometry.ts';
import { SHAPE_UNITS_PER_DEGREE } from '@ochava/engine/timetable/timetable-data.ts';

import { hashRows, IntegerList } from './integer-list.ts';
import { type GtfsFeed, readTable } from './read-table.ts';

const SHAPES_TABLE = {
  fileName: 'shapes.txt',
  isOptional: true,
  requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
} as const;

/** The simplified shapes by `shape_id`. Ids with equal points share one array. */
export async function readShapes(feed: GtfsFeed): Promise<ReadonlyMap<string, readonly Point[]>> {
  const rowIndexesByShape = new Map<string, number[]>();
  const latitudes = new IntegerList();
  const longitudes = new IntegerList();
  const sequences = new IntegerList();

  let shape = { id: '', rowIndexes: Array<number>() };
  await readTable(feed, SHAPES_TABLE, (row, columns) => {
    const id = row.getId(columns.shape_id);
    const lat = row.getDegrees(columns.shape_pt_lat, 90);
    const lon = row.getDegrees(columns.shape_pt_lon, 180);
    const sequence = row.getInteger(columns.shape_pt_sequence);

    if (id !== shape.id) {
      shape = { id, rowIndexes: rowIndexesByShape.get(id) ?? [] };
      rowIndexesByShape.set(id, shape.rowIndexes);
    }
    shape.rowIndexes.push(sequences.length);
    latitudes.push(Math.round(lat * SHAPE_UNITS_PER_DEGREE));
    longitudes.push(Math.round(lon * SHAPE_UNITS_PER_DEGREE));
    sequences.push(sequence);
  });

  function getPoint(rowIndex: number): Point {
    return {
      lat: latitudes.get(rowIndex) / SHAPE_UNITS_PER_DEGREE,
      lon: longitudes.get(rowIndex) / SHAPE_UNITS_PER_DEGREE,
    };
  }

  const shapesByContent = new Map<string, readonly Point[]>();
  function buildShape(rowIndexes: readonly number[]): readonly Point[] {
    const rows = sequences.sortIndexes(rowIndexes);
    const key = hashRows([latitudes, longitudes], rows);
    const points = shapesByContent.get(key) ?? simplifyShape(rows.map(getPoint));
    shapesByContent.set(key, points);
    return points;
  }
  return new Map([...rowIndexesByShape].map(([id, rowIndexes]) => [id, buildShape(rowIndexes)]));
}
