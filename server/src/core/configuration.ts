import { z } from 'zod';

import { OperatorError } from './operator-error.ts';

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 6000;

const requiredTextSchema = z.string({ error: 'is required' });
const feedUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an HTTP(S) URL' }).optional();

const headerSchema = z
  .string()
  .regex(/^[\w-]+:[ -~]+$/, 'must have the form "Name: value"')
  .transform((text) => {
    const colonIndex = text.indexOf(':');
    return { [text.slice(0, colonIndex)]: text.slice(colonIndex + 1).trim() };
  });

const databaseUrlSchema = requiredTextSchema.regex(
  /^postgres(ql)?:\/\//,
  'must have the form postgres://user:password@host:5432/database',
);

const secretSchema = requiredTextSchema.min(
  32,
  'must have at least 32 characters; generate one with `openssl rand -hex 32`',
);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://example.org' })
  .transform((url) => new URL(url).origin);

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const configurationSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    CITY_BUILD_DIRECTORY: requiredTextSchema,
    CARD_HASH_SECRET: secretSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
    CORS_ORIGINS: createListSchema(originSchema),
    RATE_LIMIT_PER_MINUTE: z.coerce
      .number()
      .int()
      .positive()
      .default(DEFAULT_RATE_LIMIT_PER_MINUTE),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    PLANNER_WORKER_COUNT: z.coerce.number().int().min(1).max(64).default(2),
    GTFS_RT_TRIP_UPDATES_URL: feedUrlSchema,
    GTFS_RT_VEHICLE_POSITIONS_URL: feedUrlSchema,
    GTFS_RT_ALERTS_URL: feedUrlSchema,
    GTFS_RT_HEADER: headerSchema.optional(),
    GBFS_URL: feedUrlSchema,
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    cityBuildDirectory: environment.CITY_BUILD_DIRECTORY,
    cardHashSecret: environment.CARD_HASH_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    trustedProxies: environment.TRUSTED_PROXIES,
    corsOrigins: environment.CORS_ORIGINS,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logLevel: environment.LOG_LEVEL,
    plannerWorkerCount: environment.PLANNER_WORKER_COUNT,
    tripUpdatesUrl: environment.GTFS_RT_TRIP_UPDATES_URL,
    vehiclePositionsUrl: environment.GTFS_RT_VEHICLE_POSITIONS_URL,
    alertsUrl: environment.GTFS_RT_ALERTS_URL,
    realtimeHeaders: environment.GTFS_RT_HEADER,
    gbfsUrl: environment.GBFS_URL,
  }));

export type Configuration = Readonly<z.output<typeof configurationSchema>>;

/** An empty variable counts as unset. The error names variables but no values, which may be secret. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.Dict<string>,
): Output {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new OperatorError(problems.join('\n'));
}

export function readConfiguration(environment: NodeJS.Dict<string>): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

export function readSecret(environment: NodeJS.Dict<string>, name: string): string {
  return String(parseEnvironment(z.object({ [name]: secretSchema }), environment)[name]);
}
