import type { FastifyInstance } from 'fastify';

/** An empty parameter counts as absent. Number coercion would otherwise read `lat=` as 0. */
export function parseQueryString(queryString: string): Record<string, string> {
  const parameters = [...new URLSearchParams(queryString)];
  return Object.fromEntries(parameters.filter(([, value]) => value !== ''));
}

/** Accepts only JSON. An empty body is valid, as many clients set `Content-Type` on every request. */
export function registerBodyParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}
