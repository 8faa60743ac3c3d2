import type { FastifyRequest } from 'fastify';

import { type AccessToken, findActiveAccessToken } from './access-tokens.ts';
import type { Database } from './database/database.ts';
import type { Role } from './database/tables.ts';
import { HttpError } from './http-error.ts';
import type { HttpServer } from './http-server.ts';
import { BEARER_SCHEME_NAME } from './openapi.ts';
import { createSharedRateLimiter, getClientKey } from './rate-limits.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The role that a route's bearer token must have. Required under `/admin`. */
    role?: Role | 'any';
  }
  interface FastifyRequest {
    accessToken: AccessToken | null;
  }
}

export const FAILED_LOGIN_LIMIT = { name: 'failed-login', maxCount: 30, windowSeconds: 900 };

/** Guards every route registered after it that has `config.role`, before its body is read. */
export function registerAuthentication(server: HttpServer, database: Database): void {
  const failedLoginLimiter = createSharedRateLimiter(database, FAILED_LOGIN_LIMIT);

  async function authorizeRequest(request: FastifyRequest, role: Role | 'any'): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const accessToken = token && (await findActiveAccessToken(database, token));
    if (!accessToken) {
      await failedLoginLimiter.consumeAttempt(getClientKey(request));
      throw new HttpError(401, 'unauthorized', 'The bearer token is missing, unknown or revoked', {
        'www-authenticate': 'Bearer',
      });
    }
    if (role !== 'any' && accessToken.role !== role) {
      throw new HttpError(
        403,
        'forbidden',
        `The token has the role ${accessToken.role}; this route requires the role ${role}`,
      );
    }
    request.accessToken = accessToken;
  }

  server.decorateRequest('accessToken', null);
  server.addHook('onRoute', (route) => {
    const role = route.config?.role;
    if (!role) {
      if (route.url.startsWith('/admin')) throw new Error(`${route.url} has no config.role`);
      return;
    }
    route.schema = { ...route.schema, security: [{ [BEARER_SCHEME_NAME]: [] }] };
    route.onRequest = [
      (request) => authorizeRequest(request, role),
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
