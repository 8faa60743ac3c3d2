import { AlertDraftError } from '@ochava/engine/alerts/alert-draft-error.ts';
import type { AlertRouter } from '@ochava/engine/alerts/alert-router.ts';

import type { WorkerPool } from '../../core/worker-pool.ts';
import type { RoutingResult } from './routing-worker.ts';

const WORKER_FILENAME = new URL('routing-worker.ts', import.meta.url).href;

/** Creates a router whose searches run in `pool`. A thread loads the routing code on first use. */
export function createPooledAlertRouter(pool: WorkerPool): AlertRouter {
  async function runQuery<Value>(name: keyof AlertRouter, query: object): Promise<Value> {
    const result: RoutingResult<Value> = await pool.run(query, { filename: WORKER_FILENAME, name });
    if ('value' in result) return result.value;
    throw new AlertDraftError(result.error.field, result.error.reason, result.error.problem);
  }
  return {
    routeClosure: (query) => runQuery('routeClosure', query),
    routeDetour: (query) => runQuery('routeDetour', query),
  };
}
