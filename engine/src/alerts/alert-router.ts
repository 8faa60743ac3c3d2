import type { AffectedSegment, PreviewDetour } from '@ochava/contract';

import type { StreetGraph } from '../streets/street-graph.ts';
import { StreetRouter } from '../streets/street-router.ts';
import { BusStreets } from './bus-streets.ts';
import { type ClosureQuery, type ClosureRouting, routeClosure } from './closure-routing.ts';
import { describeDetour } from './describe-detour.ts';
import { deriveDetourSegments, type DetourQuery } from './detour-segments.ts';
import type { LinePathSource } from './line-paths.ts';

export interface RoutedDetour {
  readonly segment: AffectedSegment;
  readonly preview: PreviewDetour;
}

/**
 * The street searches that a draft needs. Queries and results are plain data, so that an
 * implementation can run them on another thread. Each rejects with an `AlertDraftError` if the
 * streets contradict the query.
 */
export interface AlertRouter {
  readonly routeClosure: (query: ClosureQuery) => Promise<ClosureRouting>;
  readonly routeDetour: (query: DetourQuery) => Promise<RoutedDetour[]>;
}

/** Creates a router for the calling thread. It keeps no memory between queries. */
export function createAlertRouter(graph: StreetGraph, listLinePaths: LinePathSource): AlertRouter {
  return {
    routeClosure: async (query) => routeClosure(new BusStreets(graph), listLinePaths, query),
    routeDetour: async (query) => {
      const streets = new BusStreets(graph);
      return deriveDetourSegments(query, new StreetRouter(graph)).map((segment) => {
        const shape = segment.shape ?? [];
        const isDrawn = query.input.field === 'detourShape';
        return {
          segment,
          preview: isDrawn
            ? { shape, turnPoints: [], streetNames: [] }
            : describeDetour(streets, shape),
        };
      });
    },
  };
}
