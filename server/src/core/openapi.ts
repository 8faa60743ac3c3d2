import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import serverPackage from '../../package.json' with { type: 'json' };

export const BEARER_SCHEME_NAME = 'accessToken';

/** Serves the interactive API reference at `/docs` and its OpenAPI document at `/docs/json`. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Ochava API',
        version: serverPackage.version,
        description:
          'Coordinates are `[lat, lon]`, times are ISO 8601 instants and every error is ' +
          '`{ code, message }`. To call an `/admin` endpoint, press Authorize and paste a token.',
      },
      components: { securitySchemes: { [BEARER_SCHEME_NAME]: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await server.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Ochava API' },
    uiConfig: { layout: 'BaseLayout', tryItOutEnabled: true },
    staticCSP: true,
    // This directive would break the page on a private network without HTTPS.
    transformStaticCSP: (policy) => policy.replace('upgrade-insecure-requests;', ''),
  });
}
