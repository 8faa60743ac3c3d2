import {
  calculateDistanceMeters,
  type Point,
  WALKING_SPEED_METERS_PER_SECOND,
} from '@ochava/contract';

import type { GtfsStops } from './read-stops.ts';
import { type GtfsFeed, readTable } from './read-table.ts';

const PATHWAYS_TABLE = {
  fileName: 'pathways.txt',
  isOptional: true,
  requiredColumns: ['from_stop_id', 'to_stop_id', 'pathway_mode', 'is_bidirectional'],
  optionalColumns: ['length', 'traversal_time', 'stair_count', 'max_slope'],
} as const;

const PATHWAY_MODES = { stairs: 2, escalator: 4, lift: 5, last: 7 } as const;
const MAX_STEP_FREE_SLOPE = 0.08;
/** These values estimate a pathway that has no `traversal_time`. */
const SECONDS_PER_STAIR = 1;
const DEFAULT_STAIR_COUNT = 30;
const LIFT_DURATION_S = 90;

/** One direction of a row of `pathways.txt`. A boarding area has the id of its platform. */
export interface Pathway {
  readonly fromId: string;
  readonly toId: string;
  readonly durationS: number;
  readonly distanceM: number;
  /** Stairs or an escalator. */
  readonly hasStairs: boolean;
  readonly hasLift: boolean;
  readonly isStepFree: boolean;
}

interface PathwayEnd {
  readonly id: string;
  readonly point: Point | undefined;
}

function mapPathwayEnds({ stops, entrances, pathwayNodes }: GtfsStops): Map<string, PathwayEnd> {
  const ends = new Map<string, PathwayEnd>();
  for (const point of [...stops, ...entrances]) ends.set(point.id, { id: point.id, point });
  for (const [id, { point, platformId }] of pathwayNodes)
    ends.set(id, { id: platformId || id, point });
  return ends;
}

function measureDistanceM(from: PathwayEnd, to: PathwayEnd): number {
  return from.point && to.point ? calculateDistanceMeters(from.point, to.point) : 0;
}

export async function readPathways(feed: GtfsFeed, locations: GtfsStops): Promise<Pathway[]> {
  const ends = mapPathwayEnds(locations);
  const pathways: Pathway[] = [];
  await readTable(feed, PATHWAYS_TABLE, (row, columns) => {
    const from = row.getReference(columns.from_stop_id, ends, 'stops.txt');
    const to = row.getReference(columns.to_stop_id, ends, 'stops.txt');
    const mode = row.getInteger(columns.pathway_mode, 1, PATHWAY_MODES.last);
    const isBidirectional = row.getInteger(columns.is_bidirectional, 0, 1) === 1;
    const stairCount = row.getMagnitude(columns.stair_count);
    const hasLift = mode === PATHWAY_MODES.lift;
    const hasStairs =
      mode === PATHWAY_MODES.stairs ||
      mode === PATHWAY_MODES.escalator ||
      (stairCount > 0 && !hasLift);
    const distanceM = row.getMagnitude(columns.length) || measureDistanceM(from, to);
    const estimatedS =
      distanceM / WALKING_SPEED_METERS_PER_SECOND +
      (hasStairs ? (stairCount || DEFAULT_STAIR_COUNT) * SECONDS_PER_STAIR : 0) +
      (hasLift ? LIFT_DURATION_S : 0);

    const properties = {
      durationS: Math.ceil(row.getMagnitude(columns.traversal_time) || estimatedS),
      distanceM: Math.round(distanceM),
      hasStairs,
      hasLift,
      isStepFree: !hasStairs && row.getMagnitude(columns.max_slope) <= MAX_STEP_FREE_SLOPE,
    };
    pathways.push({ fromId: from.id, toId: to.id, ...properties });
    if (isBidirectional) pathways.push({ fromId: to.id, toId: from.id, ...properties });
  });
  return pathways;
}
