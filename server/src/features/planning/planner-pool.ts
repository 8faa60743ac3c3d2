import type { PlannerData } from '@ochava/engine/planning/trip-planner.ts';
import { Piscina } from 'piscina';

import type { PlanTask, PlanTaskResult } from './planner-worker.ts';

/** About 3 s of work in a large city, well inside the app's 10 s timeout. */
const QUEUE_SIZE_PER_WORKER = 32;
/** On Linux, lowers the workers' priority, so that saturated planning does not delay other requests. */
const WORKER_NICE_INCREMENT = 5;

export type PlannerPool = Piscina<PlanTask, PlanTaskResult>;

/** Worker threads that share the typed arrays of `data`. Piscina replaces a worker that crashes. */
export function createPlannerPool(data: PlannerData, workerCount: number): PlannerPool {
  return new Piscina({
    filename: new URL('planner-worker.ts', import.meta.url).href,
    workerData: data,
    minThreads: workerCount,
    maxThreads: workerCount,
    maxQueue: workerCount * QUEUE_SIZE_PER_WORKER,
    stricterFIFO: true,
    niceIncrement: WORKER_NICE_INCREMENT,
  });
}
