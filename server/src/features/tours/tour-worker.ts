import { workerData } from 'node:worker_threads';

import type { TourRoute } from '@ochava/contract';
import { findTourRoute, type TourPath } from '@ochava/engine/streets/tour-route.ts';

export default function routeTour(tour: TourPath): TourRoute | undefined {
  return findTourRoute(workerData.streetGraph, tour);
}
