import { toCoordinate } from '@ochava/contract';

import type { StationPath } from '../timetable/transfer-data.ts';
import type { WalkSegment } from '../transit/station-walks.ts';
import type { TransferTable } from '../transit/transfer-table.ts';
import { getModeWeight, type StreetStage } from './candidate.ts';
import type { PlanContext } from './plan-context.ts';
import { type Access, type StopAccesses, toStopWaypoint } from './stop-access.ts';

function getPathwayKind(
  transfers: TransferTable,
  { from, to }: WalkSegment,
): 'enter' | 'exit' | 'transfer' {
  if (transfers.isEntrance(from)) return 'enter';
  return transfers.isEntrance(to) ? 'exit' : 'transfer';
}

export function createSegmentStage(transfers: TransferTable, segment: WalkSegment): StreetStage {
  const from = transfers.getPoint(segment.from);
  const to = transfers.getPoint(segment.to);
  const { durationS } = segment;
  const stage = {
    mode: 'walk',
    from: toStopWaypoint(from),
    to: toStopWaypoint(to),
    durationS,
  } as const;
  if (!('hasStairs' in segment)) return stage;

  const { distanceM, hasStairs, hasLift } = segment;
  const geometry = [toCoordinate(from), toCoordinate(to)];
  return {
    ...stage,
    route: { distanceM, durationS, geometry, steps: [], bikePathRatio: 0 },
    pathway: {
      kind: getPathwayKind(transfers, segment),
      hasStairs,
      hasLift,
      toPlatformCode: to.platformCode,
    },
  };
}

/**
 * Turns accesses to any point of the stop graph into accesses to the stops that the rider can use:
 * one that ends at an entrance continues to each of its platforms.
 */
export function extendToPlatforms(
  { transfers, walker }: PlanContext,
  accesses: StopAccesses,
  side: 'origin' | 'destination',
): StopAccesses {
  const platformAccesses = new Map<number, Access>();
  function addAccess(stop: number, access: Access): void {
    const isFaster = access.durationS < (platformAccesses.get(stop)?.durationS ?? Infinity);
    if (isFaster && transfers.canUseStop(stop)) platformAccesses.set(stop, access);
  }

  function listPlatformPaths(entrance: number): readonly StationPath[] {
    if (side === 'origin') return transfers.listPathsFrom(entrance);
    const reversedPaths = transfers.getMirror().listPathsFrom(entrance);
    return reversedPaths.map((path) => ({ ...path, from: path.to, to: entrance }));
  }

  for (const [point, access] of accesses) {
    if (!transfers.isEntrance(point)) {
      if (!transfers.isEnclosed(point)) addAccess(point, access);
      continue;
    }
    for (const stationPath of listPlatformPaths(point)) {
      addAccess(side === 'origin' ? stationPath.to : stationPath.from, {
        ...access,
        stationPath,
        durationS: access.durationS + stationPath.durationS,
        costS: access.costS + stationPath.durationS * getModeWeight('walk', walker),
      });
    }
  }
  return platformAccesses;
}
