import {
  type AffectedSegment,
  type ClosedStreet,
  createPolyline,
  getPointAlong,
  type LineDirectionReference,
  type Point,
  type Polyline,
  type PolylineRange,
  type PreviewDetour,
  projectOntoPolyline,
  toCoordinate,
  toPoint,
  type VehicleType,
} from '@ochava/contract';

import { getBearingAlong } from '../streets/line-locator.ts';
import { SearchStates } from '../streets/search-states.ts';
import { simplifyShape } from '../timetable/shape-geometry.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { type BusStreets, isSameHeading } from './bus-streets.ts';
import { type Bypass, type BypassContext, findBypass } from './bypass-search.ts';
import { findClosedStretch, joinArcCoordinates } from './closed-stretch.ts';
import { describeDetour } from './describe-detour.ts';
import type { LinePath, LinePathSource, PathStop } from './line-paths.ts';
import { createEnclosingSegment } from './stop-segments.ts';
import { findStretchPasses, getStretchBounds } from './stretch-passes.ts';

const STREET_VEHICLE_TYPES: readonly VehicleType[] = ['bus', 'trolleybus', 'tram'];
/** A stop this near to the junction where the bus turns off or rejoins is served. */
const JUNCTION_RADIUS_M = 5;
const MAX_SHARED_PATH_OFFSET_M = 15;
/** A pass that ends this near to an end of its path reaches the terminus. */
const TERMINUS_RADIUS_M = 10;

export interface MovedDetour extends LineDirectionReference {
  /** The path of the draft's field, for errors. */
  readonly field: string;
  readonly waypoints: readonly Point[];
}

export interface ClosureQuery {
  readonly from: Point;
  readonly to: Point;
  readonly movedDetours: readonly MovedDetour[];
}

/** One pass of one variant of a line's direction along the closed stretch. */
export interface StretchPass extends LineDirectionReference {
  /** The segment to cut if the bus takes no detour. */
  readonly cutSegment: AffectedSegment;
  /** Null if there is no way round. */
  readonly detour: { readonly segment: AffectedSegment; readonly preview: PreviewDetour } | null;
}

export interface ClosureRouting {
  readonly street: ClosedStreet;
  readonly passes: readonly StretchPass[];
}

function listStopsInside({ stops }: LinePath, { fromM, toM }: PolylineRange): PathStop[] {
  return stops.filter(
    ({ alongM }) => alongM > fromM + JUNCTION_RADIUS_M && alongM < toM - JUNCTION_RADIUS_M,
  );
}

/** Extends `pass` beyond a terminus inside the stretch, where the bus turns at no junction. */
function includeTermini(pass: PolylineRange, path: Polyline, stretchPath: Polyline): PolylineRange {
  const isTerminusClosed = (terminusM: number, passEndM: number): boolean => {
    const { alongM } = projectOntoPolyline(stretchPath, getPointAlong(path, terminusM));
    const junctionDistanceM = Math.min(alongM, stretchPath.lengthM - alongM);
    return (
      Math.abs(terminusM - passEndM) <= TERMINUS_RADIUS_M && junctionDistanceM > JUNCTION_RADIUS_M
    );
  };
  return {
    fromM: isTerminusClosed(0, pass.fromM) ? -Infinity : pass.fromM,
    toM: isTerminusClosed(path.lengthM, pass.toM) ? Infinity : pass.toM,
  };
}

function createDetour(
  streets: BusStreets,
  line: LinePath,
  path: Polyline,
  bypass: Bypass,
): StretchPass['detour'] {
  const shape = simplifyShape(joinArcCoordinates(streets, bypass.arcs).map(toPoint)).map(
    toCoordinate,
  );
  const detourPath = createPolyline(shape);
  // A stop is served only if the detour drives past it on its own street and in its direction.
  const isSkipped = (stop: PathStop): boolean => {
    const { alongM, offsetM } = projectOntoPolyline(detourPath, getPointAlong(path, stop.alongM));
    return (
      offsetM > MAX_SHARED_PATH_OFFSET_M ||
      !isSameHeading(getBearingAlong(detourPath, alongM), getBearingAlong(path, stop.alongM))
    );
  };
  const closedStopIds = listStopsInside(line, bypass)
    .filter(isSkipped)
    .map(({ id }) => id);
  return {
    segment: { ...createEnclosingSegment(line, bypass), shape, closedStopIds },
    preview: describeDetour(streets, shape),
  };
}

function routePasses(
  context: BypassContext & { readonly stretchPath: Polyline },
  { line, path, passes }: { line: LinePath; path: Polyline; passes: readonly PolylineRange[] },
  movedDetour: MovedDetour | undefined,
): StretchPass[] {
  const { lineId, directionId } = line;
  let openFromM = 0;
  return passes.map((pass, index) => {
    const limits = { fromM: openFromM, toM: passes[index + 1]?.fromM ?? path.lengthM };
    const bypass =
      line.vehicleType === 'tram'
        ? undefined
        : findBypass(context, { path, pass, limits, waypoints: movedDetour?.waypoints ?? [] });
    if (movedDetour && bypass && new Set(bypass.arcs).size < bypass.arcs.length) {
      throw new AlertDraftError(
        movedDetour.field,
        'invalidDetour',
        'one-way streets make the bus drive a loop to pass these points in order',
      );
    }
    openFromM = (bypass ?? pass).toM;
    const closedRange = includeTermini(pass, path, context.stretchPath);
    const closedStopIds = listStopsInside(line, closedRange).map(({ id }) => id);
    return {
      lineId,
      directionId,
      cutSegment: { ...createEnclosingSegment(line, pass), closedStopIds },
      detour: bypass ? createDetour(context.streets, line, path, bypass) : null,
    };
  });
}

/**
 * Finds each pass of a line along the street between `query.from` and `query.to`, and routes
 * it round that stretch.
 */
export function routeClosure(
  streets: BusStreets,
  listLinePaths: LinePathSource,
  query: ClosureQuery,
): ClosureRouting {
  const stretch = findClosedStretch(streets, query.from, query.to);
  const states = new SearchStates(streets.graph, 'bus', 'forward');
  const stretchPath = createPolyline(stretch.street.shape);
  const context = { streets, states, stretchPath, closedEdges: stretch.edges };

  const allPasses: StretchPass[] = [];
  for (const line of listLinePaths(getStretchBounds(stretch))) {
    const { shape, lineId, directionId, vehicleType } = line;
    if (!STREET_VEHICLE_TYPES.includes(vehicleType)) continue;

    const path = createPolyline(shape);
    const passes = findStretchPasses(streets, stretch, path);
    const movedDetour = query.movedDetours.find(
      (moved) => moved.lineId === lineId && moved.directionId === directionId,
    );
    allPasses.push(...routePasses(context, { line, path, passes }, movedDetour));
  }
  return { street: stretch.street, passes: allPasses };
}
