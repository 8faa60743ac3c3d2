import { getEdgeArcs, getReverseArc } from '@ochava/engine/streets/street-graph.ts';
import type { VehicleProfile } from '@ochava/engine/streets/street-profiles.ts';

import type { OsmElementType, OsmRelation, OsmTags } from './osm-elements.ts';
import type { WayEdge } from './street-edges.ts';

/** The OSM transport modes that include each profile, most specific first. */
const TRANSPORT_MODES: Readonly<Record<VehicleProfile, readonly string[]>> = {
  bike: ['bicycle', 'vehicle'],
  bus: ['bus', 'psv', 'motor_vehicle', 'vehicle'],
};
const RESTRICTION_VALUE = /^(no|only)_(left_turn|right_turn|straight_on|u_turn|entry|exit)\b/;

interface WayArc {
  readonly arc: number;
  readonly wayId: number;
  readonly tailNodeId: WayEdge['fromNodeId'];
  readonly headNodeId: WayEdge['toNodeId'];
}

interface ArcIndex {
  readonly arcsByWayId: ReadonlyMap<number, readonly WayArc[]>;
  readonly arcsByTailNodeId: ReadonlyMap<WayArc['tailNodeId'], readonly WayArc[]>;
}

export function isTurnRestriction(tags: OsmTags): boolean {
  return tags.type?.split(':')[0] === 'restriction';
}

/** A conditional restriction applies at all hours, because the graph does not depend on time. */
function getRestrictionKind(tags: OsmTags, profile: VehicleProfile): string | undefined {
  const modes = TRANSPORT_MODES[profile];
  const [, typeMode] = tags.type?.split(':') ?? [];
  if (typeMode !== undefined && !modes.includes(typeMode)) return undefined;
  if (tags.except?.split(/\s*;\s*/).some((mode) => modes.includes(mode))) return undefined;

  const value = [...modes.map((mode) => `restriction:${mode}`), 'restriction']
    .map((key) => tags[key] ?? tags[`${key}:conditional`])
    .find((text) => text !== undefined);
  return RESTRICTION_VALUE.exec(value ?? '')?.[1];
}

function indexArcs(edges: readonly WayEdge[]): ArcIndex {
  const arcs = edges.flatMap(({ wayId, fromNodeId, toNodeId }, edge): WayArc[] => {
    const [forwardArc, backwardArc] = getEdgeArcs(edge);
    return [
      { arc: forwardArc, wayId, tailNodeId: fromNodeId, headNodeId: toNodeId },
      { arc: backwardArc, wayId, tailNodeId: toNodeId, headNodeId: fromNodeId },
    ];
  });
  return {
    arcsByWayId: Map.groupBy(arcs, ({ wayId }) => wayId),
    arcsByTailNodeId: Map.groupBy(arcs, ({ tailNodeId }) => tailNodeId),
  };
}

function listMemberIds({ members }: OsmRelation, role: string, type: OsmElementType): number[] {
  return members.filter((item) => item.role === role && item.type === type).map(({ ref }) => ref);
}

/** Returns the paths from the last arc of `fromWayId`, over the via members, into `toWayId`. */
function findRestrictedPaths(
  { arcsByWayId, arcsByTailNodeId }: ArcIndex,
  relation: OsmRelation,
  { fromWayId, toWayId }: { readonly fromWayId: number; readonly toWayId: number },
): WayArc[][] {
  const [viaNodeId] = listMemberIds(relation, 'via', 'node');
  const viaWayIds = listMemberIds(relation, 'via', 'way');
  if (viaNodeId === undefined && viaWayIds.length === 0) return [];

  const extendPath = (path: WayArc[], last: WayArc): WayArc[][] =>
    (arcsByTailNodeId.get(last.headNodeId) ?? []).flatMap((next) => {
      const hasPassedVia = viaWayIds.every((id) => path.some(({ wayId }) => wayId === id));
      if (hasPassedVia && next.wayId === toWayId) return [[...path, next]];
      const isVisited = path.some(({ arc }) => arc === next.arc || arc === getReverseArc(next.arc));
      return viaWayIds.includes(next.wayId) && !isVisited ? extendPath([...path, next], next) : [];
    });
  return (arcsByWayId.get(fromWayId) ?? [])
    .filter(({ headNodeId }) => viaNodeId === undefined || headNodeId === viaNodeId)
    .flatMap((arc) => extendPath([arc], arc));
}

/** Returns each way of leaving `path` after its first arc. */
function listDeviations({ arcsByTailNodeId }: ArcIndex, path: readonly WayArc[]): WayArc[][] {
  return path
    .slice(1)
    .flatMap((mandatory, index) =>
      (arcsByTailNodeId.get(mandatory.tailNodeId) ?? [])
        .filter((other) => other !== mandatory)
        .map((other) => [...path.slice(0, index + 1), other]),
    );
}

/** Returns the arc sequences that the restriction relations forbid, by profile. */
export function listForbiddenTurns(
  relations: readonly OsmRelation[],
  edges: readonly WayEdge[],
): Record<VehicleProfile, number[][]> {
  const arcIndex = indexArcs(edges);
  const listSequences = (relation: OsmRelation, profile: VehicleProfile): WayArc[][] => {
    const kind = getRestrictionKind(relation.tags, profile);
    if (kind === undefined) return [];
    return listMemberIds(relation, 'from', 'way').flatMap((fromWayId) =>
      listMemberIds(relation, 'to', 'way').flatMap((toWayId) => {
        const paths = findRestrictedPaths(arcIndex, relation, { fromWayId, toWayId });
        const [path] = paths;
        // A way that is not split at the via member leaves the turn ambiguous.
        if (!path || paths.length > 1) return [];
        return kind === 'no' ? [path] : listDeviations(arcIndex, path);
      }),
    );
  };
  const restrictions = relations.filter(({ tags }) => isTurnRestriction(tags));
  const listProfileTurns = (profile: VehicleProfile): number[][] =>
    restrictions
      .flatMap((relation) => listSequences(relation, profile))
      .map((path) => path.map(({ arc }) => arc));
  return { bike: listProfileTurns('bike'), bus: listProfileTurns('bus') };
}
