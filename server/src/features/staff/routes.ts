import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';

import { HttpError } from '../../core/http-error.ts';
import type { HttpServer } from '../../core/http-server.ts';

/** The output directory of `npm run build:staff`. */
const BUILT_PAGE_DIRECTORY = resolve(import.meta.dirname, '../../../../staff/dist');

/** Allows only the server's own files and API. MapLibre's style sheet has `data:` icons. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self' data:",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface StaffConsoleOptions {
  readonly cityBuildDirectory: string;
  readonly pageDirectory?: string;
}

/** Serves the staff console and the city's basemap under `/staff`, if the console has been built. */
export async function registerStaffConsole(
  server: HttpServer,
  { cityBuildDirectory, pageDirectory = BUILT_PAGE_DIRECTORY }: StaffConsoleOptions,
): Promise<void> {
  if (!existsSync(join(pageDirectory, 'index.html'))) {
    server.get('/staff', { schema: { hide: true } }, () => {
      const message = 'The staff console is not built; run `npm run build:staff` and restart';
      throw new HttpError(404, 'route_not_found', message);
    });
    return;
  }

  await server.register(async (scope) => {
    scope.addHook('onRequest', async (_request, reply) => {
      reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
    });
    await scope.register(fastifyStatic, { root: pageDirectory, prefix: '/staff', redirect: true });
    await scope.register(fastifyStatic, {
      root: resolve(cityBuildDirectory, 'basemap'),
      prefix: '/staff/basemap/',
      decorateReply: false,
    });
  });
}
