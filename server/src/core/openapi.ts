import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { errorResponseSchema } from '@ochava/contract';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import serverPackage from '../../package.json' with { type: 'json' };

export const BEARER_SCHEME_NAME = 'accessToken';

const ERROR_RESPONSES = { default: errorResponseSchema.describe('Any 4xx or 5xx status') };

/** Converts a route's zod schemas to JSON Schema, adding the error body that all routes share. */
export const transformRouteSchema: SwaggerTransform = (route) => {
  const response = Object.assign({}, route.schema?.response, ERROR_RESPONSES);
  return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
};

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
    transform: transformRouteSchema,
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
