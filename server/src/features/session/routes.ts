import { staffSessionSchema } from '@ochava/contract';

import type { HttpServer } from '../../core/http-server.ts';

export function registerSessionRoute(server: HttpServer): void {
  server.get(
    '/admin/session',
    {
      config: { role: 'any' },
      schema: {
        tags: ['Operations'],
        summary: "Get the name and role of the request's token",
        response: { 200: staffSessionSchema },
      },
    },
    ({ accessToken }) => staffSessionSchema.parse(accessToken),
  );
}
