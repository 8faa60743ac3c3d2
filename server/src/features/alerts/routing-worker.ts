import { workerData } from 'node:worker_threads';

import { AlertDraftError } from '@ochava/engine/alerts/alert-draft-error.ts';
import { createAlertRouter, type RoutedDetour } from '@ochava/engine/alerts/alert-router.ts';
import type { ClosureQuery, ClosureRouting } from '@ochava/engine/alerts/closure-routing.ts';
import type { DetourQuery } from '@ochava/engine/alerts/detour-segments.ts';
import { iterateLinePaths } from '@ochava/engine/alerts/line-paths.ts';
import { Timetable } from '@ochava/engine/timetable/timetable.ts';

/** A thrown error would lose its class and fields between threads. */
export type RoutingResult<Value> =
  | { readonly value: Value }
  | { readonly error: Pick<AlertDraftError, 'field' | 'reason' | 'problem'> };

const router = createAlertRouter(workerData.streetGraph, (bounds) =>
  iterateLinePaths(new Timetable(workerData.timetable), bounds),
);

async function captureDraftError<Value>(routing: Promise<Value>): Promise<RoutingResult<Value>> {
  try {
    return { value: await routing };
  } catch (error) {
    if (!(error instanceof AlertDraftError)) throw error;
    return { error: { field: error.field, reason: error.reason, problem: error.problem } };
  }
}

/** @public Piscina calls this function by name. */
export function routeClosure(query: ClosureQuery): Promise<RoutingResult<ClosureRouting>> {
  return captureDraftError(router.routeClosure(query));
}

/** @public Piscina calls this function by name. */
export function routeDetour(query: DetourQuery): Promise<RoutingResult<RoutedDetour[]>> {
  return captureDraftError(router.routeDetour(query));
}
