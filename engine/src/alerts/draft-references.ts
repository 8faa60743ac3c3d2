import {
  type Line,
  type Place,
  type Point,
  type Stop,
  type TemporaryStop,
  toPoint,
} from '@ochava/contract';

import type { AlertGeography, StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { MAX_WAYPOINT_STREET_OFFSET_M } from './detour-routing.ts';
import type { DetourInput } from './detour-segments.ts';
import type { LineNetwork } from './line-network.ts';

/** The lines, stops and points to which the names, ids and coordinates of a draft resolve. */
export interface DraftReferences {
  readonly lines: readonly Line[];
  readonly from: Stop | null;
  readonly to: Stop | null;
  readonly closedStops: readonly Stop[];
  readonly detour: DetourInput | null;
  readonly temporaryStops: TemporaryStop[];
}

function requireOneMatch<Match extends Line | Stop>(
  matches: readonly Match[],
  fieldPath: string,
  description: string,
): Match {
  const [match] = matches;
  if (!match) throw new AlertDraftError(fieldPath, `unknown ${description}`);
  if (matches.length === 1) return match;
  const ids = matches.map(({ id }) => `"${id}"`).join(', ');
  throw new AlertDraftError(fieldPath, `${description} is ambiguous; use one of the ids ${ids}`);
}

/** A number selects each of its branches, as "103" does "103 N" and "103 R". */
function resolveLines(network: LineNetwork, reference: string, fieldPath: string): Line[] {
  const lines = network.findLines(reference);
  const shortNames = new Set(lines.map(({ shortName }) => shortName));
  const areBranches = lines.length > 1 && shortNames.size === lines.length && /\d/.test(reference);
  return areBranches ? lines : [requireOneMatch(lines, fieldPath, `line "${reference}"`)];
}

function resolveStop(network: LineNetwork, reference: string, fieldPath: string): Stop {
  return requireOneMatch(network.findStops(reference), fieldPath, `stop "${reference}"`);
}

function resolveIntersection(
  { placeIndex }: AlertGeography,
  text: string,
  fieldPath: string,
): Place {
  const intersection = placeIndex.findIntersection(text);
  if (!intersection) throw new AlertDraftError(fieldPath, `unknown intersection "${text}"`);
  return intersection;
}

function resolveWaypoints({ waypoints }: StoredDraft, geography: AlertGeography): Point[] {
  return waypoints.map((waypoint, index) => {
    const fieldPath = `waypoints.${index}`;
    const point =
      typeof waypoint === 'string'
        ? resolveIntersection(geography, waypoint, fieldPath)
        : toPoint(waypoint);
    if (geography.streetRouter.snapPoint(point, 'bus', MAX_WAYPOINT_STREET_OFFSET_M)) return point;
    throw new AlertDraftError(
      fieldPath,
      `no street that a bus may drive is within ${MAX_WAYPOINT_STREET_OFFSET_M} m of latitude ${point.lat}, longitude ${point.lon}`,
    );
  });
}

function resolveDetour(draft: StoredDraft, geography: AlertGeography): DetourInput | null {
  if (draft.detourShape) return { field: 'detourShape', points: draft.detourShape.map(toPoint) };
  if (draft.waypoints.length === 0) return null;
  return { field: 'waypoints', points: resolveWaypoints(draft, geography) };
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
  const closedStops = draft.closedStopIds.map((reference, index) =>
    resolveStop(network, reference, `closedStopIds.${index}`),
  );
  const lineReferences =
    draft.lineIds.length > 0 ? draft.lineIds : closedStops.flatMap(({ lineIds }) => lineIds);
  const lines = lineReferences.flatMap((reference, index) =>
    resolveLines(network, reference, `lineIds.${index}`),
  );
  return {
    lines: [...new Set(lines)],
    from: fromStopId === null ? null : resolveStop(network, fromStopId, 'fromStopId'),
    to: toStopId === null ? null : resolveStop(network, toStopId, 'toStopId'),
    closedStops: [...new Set(closedStops)],
    detour: resolveDetour(draft, geography),
    temporaryStops: resolveTemporaryStops(draft, geography),
  };
}
