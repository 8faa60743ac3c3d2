import { workerData } from 'node:worker_threads';
import { gzipSync } from 'node:zlib';

import { type PlanErrorCode, planResponseSchema } from '@ochava/contract';
import { completeSteps } from '@ochava/engine/common/steps.ts';
import type { ParsedPlanRequest } from '@ochava/engine/planning/plan-trip.ts';
import { createTripPlanner, type LiveData } from '@ochava/engine/planning/trip-planner.ts';
import { z } from 'zod';

import { createValueDecoder, type SharedValue } from './shared-value.ts';

export interface PlanTask {
  readonly request: ParsedPlanRequest;
  readonly nowMs: number;
  readonly tripUpdates: SharedValue;
  readonly alerts: SharedValue;
  readonly bikeStations: SharedValue;
}

/**
 * The worker validates, serializes and compresses the response, which would otherwise block the main thread.
 */
export type PlanTaskResult =
  { readonly gzippedJson: Uint8Array } | { readonly errorCode: PlanErrorCode };

function createTaskHandler(): (task: PlanTask) => PlanTaskResult {
  const responseSchema = z.compile(planResponseSchema);
  const planTrip = createTripPlanner(workerData);
  const decodeTripUpdates = createValueDecoder<LiveData['tripUpdates']>();
  const decodeAlerts = createValueDecoder<LiveData['alerts']>();
  const decodeBikeStations = createValueDecoder<LiveData['bikeStations']>();
  return (task) => {
    const steps = planTrip(task.request, {
      nowMs: task.nowMs,
      tripUpdates: decodeTripUpdates(task.tripUpdates),
      alerts: decodeAlerts(task.alerts),
      bikeStations: decodeBikeStations(task.bikeStations),
    });
    const result = completeSteps(steps);
    if ('errorCode' in result) return result;
    // `gzipSync` returns a view of a larger buffer, all of which a message would copy.
    return { gzippedJson: new Uint8Array(gzipSync(JSON.stringify(responseSchema.parse(result)))) };
  };
}

export default createTaskHandler();
