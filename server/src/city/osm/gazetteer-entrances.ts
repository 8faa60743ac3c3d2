import {
  calculateDistanceMeters,
  type Coordinate,
  createPolyline,
  getPointAlong,
  type Point,
  toCoordinate,
  toPoint,
} from '@ochava/contract';
import { isEnclosed } from '@ochava/engine/search/towns.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';
import { StreetRouter } from '@ochava/engine/streets/street-router.ts';

import { calculateCenter, getElementCenter, getElementOutline } from './element-center.ts';
import type { OsmElement, OsmExtract, OsmTags } from './osm-elements.ts';
import { getPlaceCategory } from './place-categories.ts';

/** The center of a place with a shorter outline is as good as its door. */
const MIN_OUTLINE_LENGTH_M = 200;
const OUTLINE_SAMPLE_COUNT = 16;
const MAX_STREET_OFFSET_M = 100;
const MAX_STOP_WALK_M = 800;
/** A meter between the point and a street costs this many meters of walking, since no path is mapped. */
const OFFSET_COST = 3;
/** Prefers the middle of a long side to a far corner. */
const CENTER_DISTANCE_COST = 0.5;
/** The door of a building on these grounds is the door of the place. That of a park's café is not. */
const CAMPUS_CATEGORIES = new Set(['health', 'shopping', 'transport']);

export function isPublicEntrance(tags: OsmTags): boolean {
  return (
    ['main', 'yes'].includes(tags.entrance ?? '') && !['private', 'no'].includes(tags.access ?? '')
  );
}

function sampleOutline(outline: readonly Coordinate[][]): Point[] {
  const polylines = outline.filter(({ length }) => length > 1).map((line) => createPolyline(line));
  const lengthM = polylines.reduce((totalM, polyline) => totalM + polyline.lengthM, 0);
  if (lengthM < MIN_OUTLINE_LENGTH_M) return [];
  const stepM = lengthM / OUTLINE_SAMPLE_COUNT;
  return polylines.flatMap((polyline) =>
    Array.from({ length: Math.ceil(polyline.lengthM / stepM) }, (_, index) =>
      getPointAlong(polyline, index * stepM),
    ),
  );
}

/**
 * Returns a function that finds where a rider enters an area: its main entrance, another entrance,
 * or else a point of its outline. Among several it takes the one with the shortest walk from a stop.
 * The function returns undefined for a node, a small area without an entrance, or one far from streets.
 */
export function createEntranceFinder(
  extract: OsmExtract,
  streetGraph: StreetGraph,
  stops: readonly Point[],
): (element: OsmElement) => Point | undefined {
  const router = new StreetRouter(streetGraph);
  const targets = router.indexTargets(stops, 'walk', MAX_STREET_OFFSET_M);
  const entrances = extract.nodes.filter(({ tags }) => isPublicEntrance(tags));
  const entrancesByPosition = new Map(entrances.map((node) => [String(toCoordinate(node)), node]));
  const terminals = [...extract.nodes, ...extract.ways, ...extract.relations].filter(
    ({ tags }) => tags.aeroway === 'terminal' && tags.building !== 'construction',
  );

  function calculateAccessCostM(point: Point): number {
    const origin = router.snapPoint(point, 'walk', MAX_STREET_OFFSET_M);
    if (!origin) return Infinity;
    const [stop] = router.findReachableTargets({ origin, targets, maxDistanceM: MAX_STOP_WALK_M });
    return (stop?.distanceM ?? MAX_STOP_WALK_M + origin.offsetM) + OFFSET_COST * origin.offsetM;
  }

  function selectBestPoint(points: readonly Point[], center: Point): Point | undefined {
    return points
      .map(({ lat, lon }) => ({
        point: { lat, lon },
        costM:
          calculateAccessCostM({ lat, lon }) +
          CENTER_DISTANCE_COST * calculateDistanceMeters({ lat, lon }, center),
      }))
      .filter(({ costM }) => Number.isFinite(costM))
      .toSorted((left, right) => left.costM - right.costM)[0]?.point;
  }

  function listTerminalEntrances(outline: readonly Coordinate[][]): Point[] {
    return terminals.flatMap((terminal) => {
      const center = getElementCenter(extract, terminal);
      return center && isEnclosed(center, outline) ? (findEntrance(terminal) ?? center) : [];
    });
  }

  function findEntrance(element: OsmElement): Point | undefined {
    const outline = getElementOutline(extract, element);
    if (outline.flat().length === 0) return undefined;
    const ownEntrances = outline
      .flat()
      .flatMap((vertex) => entrancesByPosition.get(String(vertex)) ?? []);
    const isMain = ({ tags }: OsmElement): boolean => tags.entrance === 'main';
    const isCampus = CAMPUS_CATEGORIES.has(getPlaceCategory(element.tags) ?? '');
    const tiers = [
      element.tags.aeroway === 'aerodrome' ? listTerminalEntrances(outline) : [],
      ownEntrances.filter(isMain),
      ownEntrances,
      isCampus ? entrances.filter((node) => isMain(node) && isEnclosed(node, outline)) : [],
      sampleOutline(outline),
    ];
    const center = calculateCenter(outline.flat().map(toPoint));
    return tiers
      .values()
      .map((points) => selectBestPoint(points, center))
      .find(Boolean);
  }

  return findEntrance;
}
