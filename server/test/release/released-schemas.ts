import { z } from 'zod';

import { readReleaseFixture } from './release-fixtures.ts';

type JsonSchema = Parameters<typeof z.fromJSONSchema>[0];
type Responses = Record<string, { content: Record<string, { schema: JsonSchema }> }>;

/** Drops `additionalProperties: false`, because an installed app ignores unknown fields. */
function allowExtraFields(key: string, value: unknown): unknown {
  return key === 'additionalProperties' && value === false ? undefined : value;
}

const { paths } = JSON.parse(readReleaseFixture('openapi.json'), allowExtraFields) as {
  paths: Record<string, Record<string, { responses: Responses }>>;
};

const responsesByOperation = new Map<string, Responses>(
  Object.entries(paths)
    .filter(([path]) => !path.startsWith('/admin'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(
        ([method, { responses }]) => [`${method.toUpperCase()} ${path}`, responses] as const,
      ),
    ),
);

/** The rider operations of release 1.0.0, such as `GET /taxi/{id}`. */
export const RELEASED_RIDER_OPERATIONS = [...responsesByOperation.keys()];

export function getReleasedResponseSchema(operation: string, statusCode: number): z.ZodType {
  const responses = responsesByOperation.get(operation);
  const schema = (responses?.[statusCode] ?? responses?.default)?.content['application/json']
    ?.schema;
  if (!schema) throw new Error(`Release 1.0.0 has no ${statusCode} response for ${operation}`);
  return z.fromJSONSchema(schema);
}
