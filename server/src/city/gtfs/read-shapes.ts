import type { Point } from '@ochava/contract';

import { SHAPE_UNITS_PER_DEGREE } from '../../routing/timetable-data.ts';
import { IntegerList } from './integer-list.ts';
import { type GtfsFeed, readTable } from './read-table.ts';
import { simplifyShape } from './shape-geometry.ts';

const SHAPES_TABLE = {
  fileName: 'shapes.txt',
  isOptional: true,
  requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
} as const;

/** The simplified shapes by `shape_id`. */
export async function readShapes(feed: GtfsFeed): Promise<ReadonlyMap<string, readonly Point[]>> {
  const rowIndexesByShape = new Map<string, number[]>();
  const latitudes = new IntegerList();
  const longitudes = new IntegerList();
  const sequences = new IntegerList();

  await readTable(feed, SHAPES_TABLE, (row, columns) => {
    const id = row.getId(columns.shape_id);
    const lat = row.getDegrees(columns.shape_pt_lat, 90);
    const lon = row.getDegrees(columns.shape_pt_lon, 180);
    const sequence = row.getInteger(columns.shape_pt_sequence);

    const rowIndexes = rowIndexesByShape.get(id);
    if (rowIndexes) rowIndexes.push(sequences.length);
    else rowIndexesByShape.set(id, [sequences.length]);
    latitudes.push(Math.round(lat * SHAPE_UNITS_PER_DEGREE));
    longitudes.push(Math.round(lon * SHAPE_UNITS_PER_DEGREE));
    sequences.push(sequence);
  });

  function buildShape(rowIndexes: number[]): Point[] {
    rowIndexes.sort((left, right) => sequences.get(left) - sequences.get(right));
    return simplifyShape(
      rowIndexes.map((rowIndex) => ({
        lat: latitudes.get(rowIndex) / SHAPE_UNITS_PER_DEGREE,
        lon: longitudes.get(rowIndex) / SHAPE_UNITS_PER_DEGREE,
      })),
    );
  }
  return new Map([...rowIndexesByShape].map(([id, rowIndexes]) => [id, buildShape(rowIndexes)]));
}
