import type { PlannerData } from '@ochava/engine/planning/trip-planner.ts';
import { Piscina } from 'piscina';

/**
 * On Linux, this lowers the workers' priority, so that saturated planning does not delay other
 * requests.
 */
const WORKER_NICE_INCREMENT = 5;

/** A task names its module as `filename`, and that module reads the city from `workerData`. */
export type WorkerPool = Piscina;

/**
 * Creates the threads that run all long computations, and share the typed arrays of `data`. There
 * is one pool, because each further thread has its own heap. Piscina replaces a worker that crashes.
 *
 * @param preloadedFilename - A module that each thread loads before its first task.
 */
export function createWorkerPool(
  data: PlannerData,
  workerCount: number,
  preloadedFilename?: string,
): WorkerPool {
  return new Piscina({
    filename: preloadedFilename,
    workerData: data,
    minThreads: workerCount,
    maxThreads: workerCount,
    niceIncrement: WORKER_NICE_INCREMENT,
  });
}
