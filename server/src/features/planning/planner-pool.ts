import type { PlannerData } from '@ochava/engine/planning/trip-planner.ts';
import { Piscina } from 'piscina';

import type { PlanTask, PlanTaskResult } from './planner-worker.ts';

/**
 * On Linux, this lowers the workers' priority, so that saturated planning does not delay other
 * requests.
 */
const WORKER_NICE_INCREMENT = 5;

/**
 * The heap limit of each worker. By default a worker may use as much as the main thread, and two
 * saturated workers then take the server above 1 GB in a city of 3,600 stops.
 */
const WORKER_HEAP_LIMIT_MB = 512;

export type PlannerPool = Piscina<PlanTask, PlanTaskResult>;

/**
 * Creates worker threads that share the typed arrays of `data`. Piscina replaces a worker that
 * crashes.
 */
export function createPlannerPool(data: PlannerData, workerCount: number): PlannerPool {
  return new Piscina({
    filename: new URL('planner-worker.ts', import.meta.url).href,
    workerData: data,
    minThreads: workerCount,
    maxThreads: workerCount,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
    niceIncrement: WORKER_NICE_INCREMENT,
  });
}
