import {
  type AffectedSegment,
  type AlertDraft,
  calculateBearingDegrees,
  type Coordinate,
  createPolyline,
  editableAlertSchema,
  getPointAlong,
  type LineDirectionReference,
  offsetPoint,
  type Point,
  RADIANS_PER_DEGREE,
  reversePlaceResponseSchema,
  type Stop,
} from '@ochava/contract';

import type { AdminClient } from './admin-client.ts';

/** Consecutive stops of one direction. */
export interface StopSequence extends LineDirectionReference {
  readonly stops: readonly Stop[];
}

interface SampleDetour {
  readonly closedStop: Stop;
  /** Every field of a draft except its texts. */
  readonly scope: Omit<AlertDraft, 'title'>;
}

/**
 * The offsets reach one and two blocks to either side, because one-way streets alternate in
 * direction.
 */
const SIDE_OFFSETS_M = [120, -120, 250, -250];
/** A simple detour leaves the line, follows the next street with at most one bend, and returns. */
const MAX_COORDINATE_COUNT = 5;
const MIDPOINT_OFFSETS_M = [0, -20, 20, -40, 40, -60, 60, -80, 80];
const previewSchema = editableAlertSchema.pick({ affectedSegments: true });

/** Returns the affected segment, or undefined if the server rejects the waypoints of `scope`. */
export async function previewSegment(
  editor: AdminClient,
  scope: SampleDetour['scope'],
): Promise<AffectedSegment | undefined> {
  const preview = await editor
    .sendRequest('POST', '/admin/alerts/preview', { ...scope, title: 'Preview' })
    .catch(() => undefined);
  return previewSchema.safeParse(preview).data?.affectedSegments.at(0);
}

/**
 * Returns one stop at the intersection nearest to the middle of `shape`, or none if it has none.
 */
async function findTemporaryStops(
  editor: AdminClient,
  shape: readonly Coordinate[],
): Promise<AlertDraft['temporaryStops']> {
  const path = createPolyline(shape);
  for (const offsetM of MIDPOINT_OFFSETS_M) {
    const { lat, lon } = getPointAlong(path, path.lengthM / 2 + offsetM);
    const reversePath = `/places/reverse?lat=${lat}&lon=${lon}`;
    const { place } = await editor.getResource(reversePath, reversePlaceResponseSchema);
    if (place?.kind === 'intersection') return [{ lat, lon, name: place.name }];
  }
  return [];
}

/** Returns two waypoints `offsetM` to the right of `from` and `to`, or to the left if it is negative. */
function createParallelWaypoints(from: Point, to: Point, offsetM: number): Coordinate[] {
  const radians = (calculateBearingDegrees(from, to) + 90) * RADIANS_PER_DEGREE;
  const offset = { northM: offsetM * Math.cos(radians), eastM: offsetM * Math.sin(radians) };
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(5));
  return [from, to]
    .map((point) => offsetPoint(point, offset))
    .map(({ lat, lon }) => [roundDegrees(lat), roundDegrees(lon)]);
}

/** Returns candidate waypoint pairs beside `stop`, halfway to `previous` and halfway to `next`. */
function listWaypointOptions(previous: Stop, stop: Stop, next: Stop): AlertDraft['waypoints'][] {
  const from = { lat: (previous.lat + stop.lat) / 2, lon: (previous.lon + stop.lon) / 2 };
  const to = { lat: (next.lat + stop.lat) / 2, lon: (next.lon + stop.lon) / 2 };
  return SIDE_OFFSETS_M.map((offsetM) => createParallelWaypoints(from, to, offsetM));
}

/**
 * Returns the first simple detour around one of the sequence's inner stops, with a temporary stop.
 */
export async function findSampleDetour(
  editor: AdminClient,
  { lineId, directionId, stops }: StopSequence,
): Promise<SampleDetour | undefined> {
  for (const [index, closedStop] of stops.entries()) {
    const [previous, next] = [stops[index - 1], stops[index + 1]];
    for (const waypoints of previous && next
      ? listWaypointOptions(previous, closedStop, next)
      : []) {
      const scope = { kind: 'detour' as const, lineIds: [lineId], directionId, waypoints };
      const { shape, closedStopIds } = (await previewSegment(editor, scope)) ?? {};
      if (
        shape &&
        shape.length <= MAX_COORDINATE_COUNT &&
        String(closedStopIds) === closedStop.id
      ) {
        const temporaryStops = await findTemporaryStops(editor, shape);
        return { closedStop, scope: { ...scope, temporaryStops } };
      }
    }
  }
  return undefined;
}
