import {
  calculateDistanceMeters,
  STREET_DETOUR_FACTOR,
  WALKING_SPEED_METERS_PER_SECOND,
} from '@ochava/contract';
import type { TimetableStop } from '@ochava/engine/timetable/timetable-data.ts';
import type { StationLayout, StationPath } from '@ochava/engine/timetable/transfer-data.ts';

import type { Pathway } from './read-pathways.ts';
import type { GtfsStops } from './read-stops.ts';

/** The time that an estimated path adds for gates and changes of level. */
const ESTIMATED_LEVEL_CHANGE_S = 60;

type PathTotals = Omit<StationPath, 'from' | 'to'>;

/** Returns the fastest path from `startId` to each location that `pathwaysByFromId` connects. */
function findFastestPaths(
  pathwaysByFromId: ReadonlyMap<string, readonly Pathway[]>,
  startId: string,
): Map<string, PathTotals> {
  const start = { durationS: 0, distanceM: 0, hasStairs: false, hasLift: false };
  const paths = new Map<string, PathTotals>([[startId, start]]);
  // Bellman-Ford with a queue: iterating over a map also visits the entries added meanwhile.
  const queue = new Map(paths);
  for (const [id, path] of queue) {
    queue.delete(id);
    for (const pathway of pathwaysByFromId.get(id) ?? []) {
      const durationS = path.durationS + pathway.durationS;
      if (durationS >= (paths.get(pathway.toId)?.durationS ?? Infinity)) continue;
      const extendedPath = {
        durationS,
        distanceM: path.distanceM + pathway.distanceM,
        hasStairs: path.hasStairs || pathway.hasStairs,
        hasLift: path.hasLift || pathway.hasLift,
      };
      paths.set(pathway.toId, extendedPath);
      queue.set(pathway.toId, extendedPath);
    }
  }
  return paths;
}

/** Lists the fastest paths between `points`, except for those between two entrances. */
function listPaths(
  points: readonly TimetableStop[],
  stopCount: number,
  pathways: readonly Pathway[],
): StationPath[] {
  const pathwaysByFromId = Map.groupBy(pathways, ({ fromId }) => fromId);
  const indexesById = new Map(points.map(({ id }, index) => [id, index]));
  return points.flatMap(({ id }, from) =>
    [...findFastestPaths(pathwaysByFromId, id)].flatMap(([toId, totals]) => {
      const to = indexesById.get(toId) ?? from;
      return to === from || Math.min(from, to) >= stopCount ? [] : { from, to, ...totals };
    }),
  );
}

function estimatePathway(from: TimetableStop, to: TimetableStop): Pathway {
  const distanceM = Math.round(calculateDistanceMeters(from, to) * STREET_DETOUR_FACTOR);
  return {
    fromId: from.id,
    toId: to.id,
    durationS: Math.ceil(distanceM / WALKING_SPEED_METERS_PER_SECOND) + ESTIMATED_LEVEL_CHANGE_S,
    distanceM,
    hasStairs: false,
    hasLift: false,
    isStepFree: true,
  };
}

/** Connects the platforms and entrances of each station that has entrances but no pathways. */
function estimateMissingPathways(locations: GtfsStops, pathways: readonly Pathway[]): Pathway[] {
  const connectedIds = new Set(pathways.flatMap(({ fromId, toId }) => [fromId, toId]));
  const platformsByStationId = Map.groupBy(
    locations.stops.filter(({ id }) => !locations.streetPlatformIds.has(id)),
    ({ parentStationId }) => parentStationId,
  );
  const entrancesByStationId = Map.groupBy(locations.entrances, (item) => item.parentStationId);
  return [...entrancesByStationId].flatMap(([stationId, entrances]) => {
    const points = [...entrances, ...(platformsByStationId.get(stationId) ?? [])];
    if (stationId === null || points.some(({ id }) => connectedIds.has(id))) return [];
    return points.flatMap((from) => points.map((to) => estimatePathway(from, to)));
  });
}

/** @param stops - The timetable's stops, whose indexes the paths refer to. */
export function buildStationLayout(
  stops: readonly TimetableStop[],
  locations: GtfsStops,
  feedPathways: readonly Pathway[],
): StationLayout {
  const { entrances } = locations;
  const points = [...stops, ...entrances];
  const pathways = [...feedPathways, ...estimateMissingPathways(locations, feedPathways)];
  const inaccessibleEntranceIds = new Set(
    entrances.filter((item) => item.wheelchairAccess === 'inaccessible').map(({ id }) => id),
  );
  const stepFreePathways = pathways.filter(
    ({ fromId, toId, isStepFree }) =>
      isStepFree && !inaccessibleEntranceIds.has(fromId) && !inaccessibleEntranceIds.has(toId),
  );

  const paths = listPaths(points, stops.length, pathways);
  const entrancePaths = paths.filter(({ from, to }) => Math.max(from, to) >= stops.length);
  return {
    entrances,
    enclosedStops: new Set(entrancePaths.map(({ from, to }) => Math.min(from, to))),
    paths,
    stepFreePaths: listPaths(points, stops.length, stepFreePathways),
  };
}
