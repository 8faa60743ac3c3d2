import type { FastifyBaseLogger } from 'fastify';

import type { Queryable } from '../../core/database/database.ts';
import { type PeriodicTask, startPeriodicTask } from '../../core/periodic-task.ts';
import { erasePersonalData, failTimedOutRequests } from './taxi-queries.ts';

const CLEANUP_INTERVAL_MS = 60_000;

export function startTaxiCleanup(database: Queryable, log: FastifyBaseLogger): PeriodicTask {
  return startPeriodicTask({
    async run() {
      await failTimedOutRequests(database);
      await erasePersonalData(database);
    },
    getIntervalMs: () => CLEANUP_INTERVAL_MS,
    onError: (error) => log.warn({ reason: String(error) }, 'taxi request cleanup failed'),
  });
}
