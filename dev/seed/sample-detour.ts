import {
  type AffectedSegment,
  type AlertDraft,
  type Coordinate,
  createPolyline,
  editableAlertSchema,
  getPointAlong,
  type LineDirectionReference,
  reversePlaceResponseSchema,
  type Stop,
} from '@ochava/contract';
import { createParallelWaypoints } from '@ochava/server/features/alerts/example-drafts.ts';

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

/** One block to either side, then two: in a one-way grid, every second street runs the same way. */
const SIDE_OFFSETS_M = [120, -120, 250, -250];
/** Off the line, along the next street and back, with one bend. */
const MAX_COORDINATE_COUNT = 5;
const MIDPOINT_OFFSETS_M = [0, -20, 20, -40, 40, -60, 60, -80, 80];
const previewSchema = editableAlertSchema.pick({ affectedSegments: true });

/** Undefined if the server refuses the waypoints, as it does where the block has no street. */
export async function previewSegment(
  editor: AdminClient,
  scope: SampleDetour['scope'],
): Promise<AffectedSegment | undefined> {
  const preview = await editor
    .sendRequest('POST', '/admin/alerts/preview', { ...scope, title: 'Preview' })
    .catch(() => undefined);
  return previewSchema.safeParse(preview).data?.affectedSegments.at(0);
}

/** At the intersection nearest to the middle of the detour; none if no intersection is near. */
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

/** Waypoints beside `stop`, halfway to the stop before it and to the one after it. */
function listWaypointOptions(previous: Stop, stop: Stop, next: Stop): AlertDraft['waypoints'][] {
  const from = { lat: (previous.lat + stop.lat) / 2, lon: (previous.lon + stop.lon) / 2 };
  const to = { lat: (next.lat + stop.lat) / 2, lon: (next.lon + stop.lon) / 2 };
  return SIDE_OFFSETS_M.map((offsetM) => createParallelWaypoints(from, to, offsetM));
}

/** The first simple detour around one of the sequence's inner stops, with a temporary stop. */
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
