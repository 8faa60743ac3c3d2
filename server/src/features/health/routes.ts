import { type AdminTour, serviceDateSchema } from '@ochava/contract';
import { getTimetableWarning } from '@ochava/engine/city/timetable-expiry.ts';
import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Queryable } from '../../core/database/database.ts';
import { type FeedPoller, feedStatusSchema } from '../../core/feed-poller.ts';
import type { HttpServer } from '../../core/http-server.ts';
import type { KeyedHasher } from '../../core/keyed-hash.ts';
import { isSecretOutdated } from '../cards/card-secret.ts';

const DATABASE_CHECK_TIMEOUT_MS = 2000;

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['up', 'read-only', 'secret-rotated', 'down']),
  feeds: z.array(feedStatusSchema),
  timetable: z.object({
    lastServiceDate: serviceDateSchema,
    warning: z
      .string()
      .nullable()
      .describe('Set if the timetable ends within 14 days or has no trip in the next 7'),
  }),
  unresolved: z
    .object({ alertIds: z.array(z.string()), tourIds: z.array(z.string()) })
    .describe('The alerts and tours that name a line or stop that the timetable lacks'),
});
type Health = z.infer<typeof healthSchema>;

interface HealthDependencies {
  readonly database: Queryable;
  readonly hashValue: KeyedHasher;
  readonly timetable: Timetable;
  readonly lastServiceDate: string;
  readonly pollers: readonly Pick<FeedPoller<unknown>, 'getStatus'>[];
  readonly listUnresolvedAlertIds: () => string[];
  readonly listTours: () => Promise<AdminTour[]>;
}

async function checkDatabase({
  database,
  hashValue,
}: HealthDependencies): Promise<Health['database']> {
  try {
    const { rows } = await sql<{ isReadOnly: boolean }>`
      SELECT current_setting('transaction_read_only')::boolean AS is_read_only
    `.execute(database, {
      signal: AbortSignal.timeout(DATABASE_CHECK_TIMEOUT_MS),
    });
    if (rows[0]?.isReadOnly) return 'read-only';
    return (await isSecretOutdated(database, hashValue)) ? 'secret-rotated' : 'up';
  } catch {
    return 'down';
  }
}

/** Lists no tours if they cannot be read, which the `database` field reports. */
async function listUnresolvedIds(
  dependencies: HealthDependencies,
  database: Health['database'],
): Promise<Health['unresolved']> {
  const tours = database === 'down' ? [] : await dependencies.listTours().catch(() => []);
  return {
    alertIds: dependencies.listUnresolvedAlertIds(),
    tourIds: tours.filter(({ unresolvedStops }) => unresolvedStops.length > 0).map(({ id }) => id),
  };
}

async function checkHealth(dependencies: HealthDependencies): Promise<Health> {
  const { lastServiceDate, pollers } = dependencies;
  const database = await checkDatabase(dependencies);
  const feeds = pollers.map((poller) => poller.getStatus());
  const warning = getTimetableWarning(dependencies, new Date());
  const unresolved = await listUnresolvedIds(dependencies, database);
  const isResolved = unresolved.alertIds.length + unresolved.tourIds.length === 0;
  const isHealthy =
    database === 'up' && isResolved && !warning && feeds.every(({ error }) => error === null);
  return {
    status: isHealthy ? 'ok' : 'degraded',
    database,
    feeds,
    timetable: { lastServiceDate, warning },
    unresolved,
  };
}

export function registerHealthRoutes(server: HttpServer, dependencies: HealthDependencies): void {
  server.get(
    '/health',
    {
      schema: {
        tags: ['Operations'],
        summary: 'Get the state of the database, the feeds and the timetable',
        description: 'Answers 200 when degraded too, because arrivals and plans are still served.',
        response: { 200: healthSchema },
      },
    },
    () => checkHealth(dependencies),
  );
}
