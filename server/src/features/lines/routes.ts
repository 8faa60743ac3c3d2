import {
  idParamsSchema,
  type Line,
  linesResponseSchema,
  type Vehicle,
  vehiclesResponseSchema,
} from '@ochava/contract';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { isFresh, type RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';
import { toVehiclePosition } from '../realtime/vehicle-positions.ts';

interface LineDependencies {
  readonly lines: readonly Line[];
  readonly timetable: Timetable;
  readonly getRealtime: () => RealtimeSnapshot;
}

export function registerLineRoutes(
  server: HttpServer,
  { lines, timetable, getRealtime }: LineDependencies,
): void {
  function listVehicles(lineIndex: number, nowMs: number): Vehicle[] {
    return getRealtime().vehicles.flatMap((vehicle) => {
      const pattern = timetable.getTripPattern(vehicle.tripIndex);
      if (timetable.getPatternLineIndex(pattern) !== lineIndex || !isFresh(vehicle, nowMs)) {
        return [];
      }
      return {
        vehicleId: vehicle.vehicleId,
        tripId: timetable.getTripId(vehicle.tripIndex),
        directionId: timetable.getPatternDirection(pattern),
        position: toVehiclePosition(vehicle),
      };
    });
  }

  const body = { lines: [...lines] };
  registerReferenceRoute(server, {
    url: '/lines',
    tag: 'Lines',
    summary: 'List all lines with their paths and stops',
    schema: linesResponseSchema,
    getBody: () => body,
  });

  server.get(
    '/lines/:id/vehicles',
    {
      schema: {
        tags: ['Lines'],
        summary: "List the current positions of a line's vehicles",
        params: idParamsSchema,
        response: { 200: vehiclesResponseSchema },
      },
    },
    ({ params }) => {
      const lineIndex = timetable.findLineIndex(params.id);
      if (lineIndex === undefined) {
        throw new HttpError(404, 'line_not_found', `No line has id "${params.id}"`);
      }
      const now = new Date();
      return { vehicles: listVehicles(lineIndex, now.getTime()), serverTime: now.toISOString() };
    },
  );
}
