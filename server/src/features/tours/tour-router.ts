import type { Tour, TourRoute } from '@ochava/contract';

import type { WorkerPool } from '../../core/worker-pool.ts';
import type routeTour from './tour-worker.ts';

const WORKER_FILENAME = new URL('tour-worker.ts', import.meta.url).href;

type TourRouter = <Item extends Tour>(tours: readonly Item[]) => Promise<Item[]>;

/**
 * Returns a function that adds the street route to each tour. Routes depend on the city build, so
 * they are not stored: each is computed once in `pool`, and cached for as long as its tour exists.
 */
export function createTourRouter(pool: WorkerPool): TourRouter {
  let cachedRoutes = new Map<string, Promise<TourRoute | undefined>>();

  return (tours) => {
    const previousRoutes = cachedRoutes;
    cachedRoutes = new Map();
    return Promise.all(
      tours.map(async (tour) => {
        const { points, pointNames, pointTexts, mode } = tour;
        const task: Parameters<typeof routeTour>[0] = { points, pointNames, pointTexts, mode };
        const key = JSON.stringify(task);
        const pendingRoute =
          previousRoutes.get(key) ?? pool.run(task, { filename: WORKER_FILENAME });
        cachedRoutes.set(key, pendingRoute);
        try {
          return { ...tour, route: await pendingRoute };
        } catch (error) {
          cachedRoutes.delete(key);
          throw error;
        }
      }),
    );
  };
}
