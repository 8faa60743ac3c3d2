import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { registerBodyLimits } from './body-limits.ts';
import type { Configuration } from './configuration.ts';
import { handleError } from './error-handler.ts';
import { HttpError } from './http-error.ts';
import { registerOpenApi } from './openapi.ts';
import { createGeneralRateLimitHook } from './rate-limits.ts';
import { parseQueryString, registerBodyParser } from './request-parsers.ts';
import { RouteLogController } from './route-log-controller.ts';
import { registerSecurityHeaders } from './security-headers.ts';

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
/** Fits the largest balance upload. `registerBodyLimits` gives other routes a shorter timeout. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** The limit fits a percent-encoded id of 255 characters. */
const MAX_PARAMETER_LENGTH = 255 * 9;

export type HttpServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface HttpServerOptions extends Pick<
  Configuration,
  'trustedProxies' | 'corsOrigins' | 'rateLimitPerMinute' | 'logLevel'
> {
  /** Receives the log's JSON lines; standard output by default. */
  readonly logStream?: { write(line: string): void };
}

/** Validates a response and strips undeclared fields, with a parser that zod compiles once. */
function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
}

/** Creates a Fastify instance with the plugins and hooks that all routes share. */
export async function createHttpServer(options: HttpServerOptions): Promise<HttpServer> {
  const server = Fastify({
    logger: { level: options.logLevel, stream: options.logStream },
    logController: new RouteLogController(),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH, querystringParser: parseQueryString },
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  registerBodyParser(server);
  registerBodyLimits(server);
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request) => {
    throw new HttpError(
      404,
      'route_not_found',
      `No ${request.method} route matches this path; see /docs`,
    );
  });

  registerSecurityHeaders(server);
  if (options.corsOrigins.length > 0) {
    await server.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after'],
      maxAge: 7200,
    });
  }
  server.addHook('onRequest', createGeneralRateLimitHook(options.rateLimitPerMinute));
  await registerOpenApi(server);
  return server;
}
