import {
  idParamsSchema,
  type Line,
  linesResponseSchema,
  vehiclesResponseSchema,
} from '@ochava/contract';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { RealtimeSnapshot } from '@ochava/engine/timetable/timetable-realtime.ts';
import { findLineVehicles } from '@ochava/engine/timetable/vehicles.ts';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';
import { registerReferenceRoute } from '../../core/reference-route.ts';

interface LineDependencies {
  readonly lines: readonly Line[];
  readonly timetable: Timetable;
  readonly getRealtime: () => RealtimeSnapshot;
}

export function registerLineRoutes(
  server: HttpServer,
  { lines, timetable, getRealtime }: LineDependencies,
): void {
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
      const nowMs = Date.now();
      const vehicles = findLineVehicles({ timetable, realtime: getRealtime(), nowMs }, params.id);
      if (!vehicles) throw new HttpError(404, 'line_not_found', `No line has id "${params.id}"`);
      return { vehicles, serverTime: new Date(nowMs).toISOString() };
    },
  );
}
