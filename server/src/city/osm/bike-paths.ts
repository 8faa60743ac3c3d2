import { type BikePath, calculateBearingDegrees, type Coordinate, toPoint } from '@ochava/contract';
import { calculateTurnDegrees } from '@ochava/engine/streets/street-graph.ts';

import type { ResolveStreetName, StreetWay } from './street-ways.ts';

/** A sharper turn is the other carriageway of the same avenue, not its continuation. */
const MAX_JOIN_DEGREES = 120;

function reversePath(path: BikePath): BikePath {
  return { ...path, geometry: path.geometry.toReversed() };
}

/** Returns one section, or two one-way sections if the kind differs by direction. */
function listWaySections(way: StreetWay, resolveStreetName: ResolveStreetName): BikePath[] {
  const { tags, bikeFacilities } = way;
  const { forward, backward } = bikeFacilities;
  if (!forward && !backward) return [];

  const id = `${way.id}-${way.nodeIds[0]}`;
  const geometry = [...way.coordinates];
  const name =
    tags['cycleway:name'] ??
    tags['cycleway:left:name'] ??
    tags['cycleway:right:name'] ??
    resolveStreetName(tags, geometry);
  const sections: BikePath[] = [];
  if (forward) sections.push({ id, name, kind: forward, isOneWay: forward !== backward, geometry });
  if (backward && backward !== forward) {
    sections.push(
      reversePath({ id: `${id}-backward`, name, kind: backward, isOneWay: true, geometry }),
    );
  }
  return sections;
}

function getStartKey({ geometry }: BikePath): string {
  return String(geometry[0]);
}

function getSegmentBearing([from, to]: readonly Coordinate[]): number {
  return from && to ? calculateBearingDegrees(toPoint(from), toPoint(to)) : 0;
}

/** Appends the straightest unused section that starts at the path's end, until there is none. */
function extendPath(
  path: BikePath,
  sectionsByStart: ReadonlyMap<string, readonly BikePath[]>,
  usedIds: Set<string>,
): BikePath {
  const geometry = [...path.geometry];
  const findStraightestSuccessor = (): BikePath | undefined => {
    const endBearing = getSegmentBearing(geometry.slice(-2));
    const getTurnDegrees = (section: BikePath): number =>
      Math.abs(calculateTurnDegrees(endBearing, getSegmentBearing(section.geometry)));
    return (sectionsByStart.get(String(geometry.at(-1))) ?? [])
      .filter((section) => !usedIds.has(section.id) && getTurnDegrees(section) <= MAX_JOIN_DEGREES)
      .sort((left, right) => getTurnDegrees(left) - getTurnDegrees(right))[0];
  };

  for (let section = findStraightestSuccessor(); section; section = findStraightestSuccessor()) {
    usedIds.add(section.id);
    geometry.push(...section.geometry.slice(1));
  }
  return { ...path, geometry };
}

/** `sections` share one name, kind and value of `isOneWay`. */
function joinSections(sections: readonly BikePath[]): BikePath[] {
  const orientedSections = sections.flatMap((section) =>
    section.isOneWay ? [section] : [section, reversePath(section)],
  );
  const successorsByStart = Map.groupBy(orientedSections, getStartKey);
  const predecessorsByEnd = Map.groupBy(orientedSections.map(reversePath), getStartKey);
  const usedIds = new Set<string>();
  const paths: BikePath[] = [];

  for (const section of sections) {
    if (usedIds.has(section.id)) continue;
    usedIds.add(section.id);
    const extendedPath = extendPath(section, successorsByStart, usedIds);
    paths.push(reversePath(extendPath(reversePath(extendedPath), predecessorsByEnd, usedIds)));
  }
  return paths;
}

/** OSM splits a path at every change of tags; this joins the sections that a rider sees as one. */
export function buildBikePaths(
  ways: readonly StreetWay[],
  resolveStreetName: ResolveStreetName,
): BikePath[] {
  const sections = ways
    .filter(({ tags }) => tags.area !== 'yes')
    .flatMap((way) => listWaySections(way, resolveStreetName));
  const groups = Map.groupBy(sections, ({ name, kind, isOneWay }) => `${kind} ${isOneWay} ${name}`);
  return [...groups.values()].flatMap(joinSections);
}
