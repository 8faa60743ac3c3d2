import {
  type Coordinate,
  type Line,
  type Place,
  type Point,
  type Stop,
  type TemporaryStop,
  toPoint,
} from '@ochava/contract';

import type { AlertGeography, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import type { ClosureQuery } from './closure-routing.ts';
import { MAX_WAYPOINT_STREET_OFFSET_M } from './detour-routing.ts';
import type { DetourInput } from './detour-segments.ts';
import type { LineNetwork } from './line-network.ts';
import type { Waypoint } from './waypoint-checks.ts';

/** The lines, stops and points to which the names, ids and coordinates of a draft resolve. */
export interface DraftReferences {
  /** The named lines, or else those that serve the named stops. */
  readonly lines: readonly Line[];
  readonly excludedLines: readonly Line[];
  readonly cutLines: readonly Line[];
  readonly closure: ClosureQuery | null;
  readonly noticeStops: readonly Stop[];
  readonly from: Stop | null;
  readonly to: Stop | null;
  readonly closedStops: readonly Stop[];
  readonly detour: DetourInput | null;
  readonly temporaryStops: TemporaryStop[];
}

function requireOneMatch<Match extends Line | Stop>(
  matches: readonly Match[],
  fieldPath: string,
  kind: 'line' | 'stop',
  reference: string,
): Match {
  const description = `${kind} "${reference}"`;
  const [match] = matches;
  if (!match)
    throw new AlertDraftError(
      fieldPath,
      kind === 'line' ? 'unknownLine' : 'unknownStop',
      `unknown ${description}`,
    );
  if (matches.length === 1) return match;
  const ids = matches.map(({ id }) => `"${id}"`).join(', ');
  throw new AlertDraftError(
    fieldPath,
    'ambiguousReference',
    `${description} is ambiguous; use one of the ids ${ids}`,
  );
}

/** A number selects each of its branches, as "103" does "103 N" and "103 R". */
function resolveLines(network: LineNetwork, reference: string, fieldPath: string): Line[] {
  const lines = network.findLines(reference);
  const shortNames = new Set(lines.map(({ shortName }) => shortName));
  const areBranches = lines.length > 1 && shortNames.size === lines.length && /\d/.test(reference);
  return areBranches ? lines : [requireOneMatch(lines, fieldPath, 'line', reference)];
}

function resolveStop(network: LineNetwork, reference: string, fieldPath: string): Stop {
  return requireOneMatch(network.findStops(reference), fieldPath, 'stop', reference);
}

function resolveIntersection(
  { placeIndex }: AlertGeography,
  text: string,
  fieldPath: string,
): Place {
  const intersection = placeIndex.findIntersection(text);
  if (!intersection)
    throw new AlertDraftError(fieldPath, 'unknownIntersection', `unknown intersection "${text}"`);
  return intersection;
}

function resolveStreetPoint(
  location: Coordinate | string,
  fieldPath: string,
  geography: AlertGeography,
): Point {
  const { lat, lon } =
    typeof location === 'string'
      ? resolveIntersection(geography, location, fieldPath)
      : toPoint(location);
  if (geography.streetRouter.snapPoint({ lat, lon }, 'bus', MAX_WAYPOINT_STREET_OFFSET_M))
    return { lat, lon };
  throw new AlertDraftError(
    fieldPath,
    'noStreetNearby',
    `no street that a bus may drive is within ${MAX_WAYPOINT_STREET_OFFSET_M} m of latitude ${lat}, longitude ${lon}`,
  );
}

function resolveWaypoints(
  waypoints: StoredDraft['waypoints'],
  field: string,
  geography: AlertGeography,
): Waypoint[] {
  return waypoints.map((waypoint, index) => ({
    ...resolveStreetPoint(waypoint, `${field}.${index}`, geography),
    isCorner: typeof waypoint === 'string',
  }));
}

function resolveClosure(
  { closedStreet, detourOverrides }: StoredDraft,
  geography: AlertGeography,
): ClosureQuery | null {
  if (!closedStreet) return null;
  return {
    from: resolveStreetPoint(closedStreet[0], 'closedStreet.0', geography),
    to: resolveStreetPoint(closedStreet[1], 'closedStreet.1', geography),
    movedDetours: detourOverrides.flatMap(({ lineId, directionId, waypoints }, index) => {
      const field = `detourOverrides.${index}.waypoints`;
      const points = resolveWaypoints(waypoints, field, geography);
      const lines = resolveLines(geography.network, lineId, `detourOverrides.${index}.lineId`);
      return lines.map(({ id }) => ({ lineId: id, directionId, field, waypoints: points }));
    }),
  };
}

function resolveDetour(draft: StoredDraft, geography: AlertGeography): DetourInput | null {
  if (draft.detourShape) return { field: 'detourShape', points: draft.detourShape.map(toPoint) };
  if (draft.waypoints.length === 0) return null;
  return { field: 'waypoints', points: resolveWaypoints(draft.waypoints, 'waypoints', geography) };
}

function resolveTemporaryStops(draft: StoredDraft, geography: AlertGeography): TemporaryStop[] {
  return draft.temporaryStops.map((stop, index) => {
    const { name, lat, lon } =
      typeof stop === 'string'
        ? { ...resolveIntersection(geography, stop, `temporaryStops.${index}`), name: stop }
        : stop;
    return { id: `temporary:${lat.toFixed(5)},${lon.toFixed(5)}`, name, lat, lon };
  });
}

/** @throws {AlertDraftError} For the first reference of `draft` that is unknown or ambiguous. */
export function resolveReferences(draft: StoredDraft, geography: AlertGeography): DraftReferences {
  const { network } = geography;
  const { fromStopId, toStopId } = draft;
  const resolveStopList = (field: 'closedStopIds' | 'noticeStopIds'): Stop[] => [
    ...new Set(
      draft[field].map((reference, index) => resolveStop(network, reference, `${field}.${index}`)),
    ),
  ];
  const resolveLineList = (field: 'lineIds' | 'excludedLineIds' | 'cutLineIds'): Line[] =>
    draft[field].flatMap((reference, index) =>
      resolveLines(network, reference, `${field}.${index}`),
    );

  const closedStops = resolveStopList('closedStopIds');
  const noticeStops = resolveStopList('noticeStopIds');
  const excludedLines = resolveLineList('excludedLineIds');
  const namedLines = draft.allLines ? network.lines : resolveLineList('lineIds');
  const servingLines = [...closedStops, ...noticeStops].flatMap(({ lineIds }) =>
    lineIds.flatMap((id) => network.getLine(id) ?? []),
  );
  const lines = namedLines.length > 0 ? namedLines : servingLines;
  return {
    lines: [...new Set(lines)].filter((line) => !excludedLines.includes(line)),
    excludedLines,
    cutLines: resolveLineList('cutLineIds'),
    from: fromStopId === null ? null : resolveStop(network, fromStopId, 'fromStopId'),
    to: toStopId === null ? null : resolveStop(network, toStopId, 'toStopId'),
    closedStops,
    noticeStops,
    closure: resolveClosure(draft, geography),
    detour: resolveDetour(draft, geography),
    temporaryStops: resolveTemporaryStops(draft, geography),
  };
}
