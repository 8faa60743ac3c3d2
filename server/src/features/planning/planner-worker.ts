import { workerData } from 'node:worker_threads';

import type { ParsedPlanRequest, PlanResult } from './plan-trip.ts';
import { createValueDecoder, type SharedValue } from './shared-value.ts';
import { createTripPlanner, type LiveData } from './trip-planner.ts';

export interface PlanTask {
  readonly request: ParsedPlanRequest;
  readonly nowMs: number;
  readonly tripUpdates: SharedValue;
  readonly alerts: SharedValue;
  readonly bikeStations: SharedValue;
}

function createTaskHandler(): (task: PlanTask) => PlanResult {
  const planTrip = createTripPlanner(workerData);
  const decodeTripUpdates = createValueDecoder<LiveData['tripUpdates']>();
  const decodeAlerts = createValueDecoder<LiveData['alerts']>();
  const decodeBikeStations = createValueDecoder<LiveData['bikeStations']>();
  return (task) =>
    planTrip(task.request, {
      nowMs: task.nowMs,
      tripUpdates: decodeTripUpdates(task.tripUpdates),
      alerts: decodeAlerts(task.alerts),
      bikeStations: decodeBikeStations(task.bikeStations),
    });
}

export default createTaskHandler();
