import type { FastifyInstance } from 'fastify';

/** An empty parameter counts as absent. Number coercion would otherwise read `lat=` as 0. */
export function parseQueryString(queryString: string): Record<string, string> {
  const parameters: Record<string, string> = {};
  for (const [name, value] of new URLSearchParams(queryString)) {
    if (value !== '') parameters[name] = value;
  }
  return parameters;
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
