import {
  type AffectedSegment,
  type Alert,
  createPolyline,
  findAlertEffects,
  findNearest,
  isStopSegment,
  type Point,
  projectOntoPolyline,
  type ReplacementStop,
  type TemporaryStop,
} from '@ochava/contract';

import type { LineNetwork, NetworkDirection } from './line-network.ts';

/** A bus serves a temporary stop that is within this distance of its path. */
export const MAX_TEMPORARY_STOP_OFFSET_M = 60;
const MAX_REPLACEMENT_DISTANCE_M = 2000;

interface ReplacementSources {
  readonly network: LineNetwork;
  readonly temporaryStops: readonly TemporaryStop[];
  /** The segments that are active at the same time. A stop that they close cannot be a replacement. */
  readonly concurrentSegments: readonly AffectedSegment[];
}

interface Candidate extends Point {
  readonly id: string;
  readonly name: string;
  readonly code: string | null;
}

/** A vehicle that is boarded before the end of a cut does not get past the closed stops. */
function findFirstBoardingIndex({ stops }: NetworkDirection, segment: AffectedSegment): number {
  if (segment.shape || isStopSegment(segment)) return 0;
  const endIndex = stops.findLastIndex(({ id }) => id === segment.toStopId);
  return endIndex === -1 ? stops.length : endIndex;
}

function listOpenStops(
  direction: NetworkDirection,
  segment: AffectedSegment,
  sources: ReplacementSources,
): Candidate[] {
  const closedStopIds = sources.concurrentSegments
    .filter(({ lineId }) => lineId === direction.lineId)
    .filter(({ directionId }) => directionId === direction.directionId)
    .flatMap((other) => other.closedStopIds);
  // The last stop is excluded, because it does not allow boarding.
  return direction.stops
    .slice(findFirstBoardingIndex(direction, segment), -1)
    .filter(({ id }) => !closedStopIds.includes(id));
}

/**
 * Gives each closed stop of `segment` the nearest stop that the same line and direction still
 * serves. A temporary stop always replaces the closed stop that is nearest to it.
 */
export function addReplacementStops(
  segment: AffectedSegment,
  sources: ReplacementSources,
): AffectedSegment {
  const { network } = sources;
  const closedStops = segment.closedStopIds.flatMap((stopId) => network.getStop(stopId) ?? []);
  const [direction] = network.listDirections(segment.lineId, segment.directionId);
  if (!direction || closedStops.length === 0) return segment;

  const path = createPolyline(segment.shape ?? direction.shape);
  const temporaryStops = sources.temporaryStops
    .filter((stop) => projectOntoPolyline(path, stop).offsetM <= MAX_TEMPORARY_STOP_OFFSET_M)
    .map((stop): Candidate => ({ ...stop, code: null }));
  const candidates = [...temporaryStops, ...listOpenStops(direction, segment, sources)];

  const replacementStops = closedStops.flatMap((closedStop): ReplacementStop[] => {
    const assignedTemporaryStops = temporaryStops.filter(
      (stop) => findNearest(closedStops, stop).at(0)?.id === closedStop.id,
    );
    return findNearest(
      assignedTemporaryStops.length > 0 ? assignedTemporaryStops : candidates,
      closedStop,
      {
        maxCount: 1,
        radiusM: MAX_REPLACEMENT_DISTANCE_M,
      },
    ).map(({ id, code, name, lat, lon, distanceM }) => {
      return { closedStopId: closedStop.id, stopId: id, code, name, lat, lon, distanceM };
    });
  });
  return { ...segment, replacementStops };
}

function startsBeforeEnd({ start }: Alert, { end }: Alert): boolean {
  return end === null || Date.parse(start) < Date.parse(end);
}

/** Chooses the replacement stops of all alerts so that none is closed by another at the same time. */
export function assignReplacementStops(alerts: readonly Alert[], network: LineNetwork): Alert[] {
  return alerts.map((alert) => {
    const concurrentAlerts = alerts.filter(
      (other) => startsBeforeEnd(alert, other) && startsBeforeEnd(other, alert),
    );
    const affectedSegments = alert.affectedSegments.map((segment) =>
      addReplacementStops(segment, {
        network,
        temporaryStops: alert.temporaryStops,
        concurrentSegments: findAlertEffects(concurrentAlerts, segment).map(
          (effect) => effect.segment,
        ),
      }),
    );
    return { ...alert, affectedSegments };
  });
}
