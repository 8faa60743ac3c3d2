import {
  calculateDistance,
  calculateDotProduct,
  calculateLength,
  findMinimum,
  getDirection,
  getLeftNormal,
  interpolateSegment,
  projectOntoSegment,
  subtractVectors,
  type Vector,
} from './geometry.ts';
import { DRIVE_OFFSET_M, RAILWAY, RIVER_CENTER_LINE } from './layout.ts';
import type { OsmFeature, OsmTags } from './osm-pbf.ts';
import { PLACES } from './places.ts';
import {
  calculateSignedArea,
  calculateVertexMean,
  clipToHalfPlane,
  getSides,
  insetPolygon,
  type Polygon,
  toClosedPath,
} from './polygons.ts';
import { createRandomGenerator, type DrawNumber } from './random.ts';
import { createProximityPredicate, createSegmentIndex } from './segment-index.ts';
import type { Edge, StreetNetwork } from './street-network.ts';

const STREET_SETBACK_M = 9;
const MAX_LOT_AREA_M2 = 1700;
const MIN_FOOTPRINT_AREA_M2 = 150;
const RAILWAY_CLEARANCE_M = 40;
/** The share of lots that have a building falls linearly to zero at this distance from the centre. */
const ZERO_DENSITY_DISTANCE_M = 6500;
const HOUSE_NUMBERS_PER_METER = 0.8;

/**
 * Creates building footprints with addresses, and a node in the nearest one for each named place.
 */
export function createBuildingFeatures(
  network: StreetNetwork,
  blocks: readonly Polygon[],
): OsmFeature[] {
  const drawNumber = createRandomGenerator();
  const isNearRiver = createProximityPredicate(RIVER_CENTER_LINE, DRIVE_OFFSET_M);
  const isNearRailway = createProximityPredicate(RAILWAY, RAILWAY_CLEARANCE_M);
  const findAddress = createAddressLookup(network);

  const buildings = blocks
    .flatMap((block) => splitIntoLots(insetPolygon(block, STREET_SETBACK_M), drawNumber))
    .flatMap((lot) => {
      const position = calculateVertexMean(lot);
      const vacancyRatio = calculateDistance(position, [0, 0]) / ZERO_DENSITY_DISTANCE_M;
      if (drawNumber(0, 1) < vacancyRatio || isNearRiver(position) || isNearRailway(position)) {
        return [];
      }
      return { position, footprint: insetPolygon(lot, drawNumber(1, 4) + 10 * vacancyRatio) };
    })
    .filter(({ footprint }) => calculateSignedArea(footprint) > MIN_FOOTPRINT_AREA_M2);

  return [
    ...buildings.map(({ position, footprint }) => ({
      path: toClosedPath(footprint),
      tags: { building: 'yes', ...findAddress(position) },
    })),
    ...PLACES.map((place) => {
      const { position } = findMinimum(buildings, (building) =>
        calculateDistance(building.position, place.position),
      );
      return {
        path: [position],
        tags: { name: place.name, ...place.tags, ...findAddress(position) },
      };
    }),
  ];
}

/** Splits `polygon` across its longest side until every part is under `MAX_LOT_AREA_M2`. */
function splitIntoLots(polygon: Polygon, drawNumber: DrawNumber): Polygon[] {
  const areaM2 = calculateSignedArea(polygon);
  if (areaM2 < MIN_FOOTPRINT_AREA_M2) return [];
  if (areaM2 < MAX_LOT_AREA_M2) return [polygon];

  const longestSide = findMinimum(getSides(polygon), (side) => -calculateLength(side));
  const cutPosition = interpolateSegment(longestSide, drawNumber(0.38, 0.62));
  const [x, y] = getDirection(longestSide);
  return [
    ...splitIntoLots(clipToHalfPlane(polygon, cutPosition, [x, y]), drawNumber),
    ...splitIntoLots(clipToHalfPlane(polygon, cutPosition, [-x, -y]), drawNumber),
  ];
}

/** House numbers grow along the nearest street, with odd ones on its left. */
function createAddressLookup({ forwardEdges }: StreetNetwork): (position: Vector) => OsmTags {
  const measuredEdges: (Edge & { startM: number })[] = [];
  for (const edge of forwardEdges) {
    const previous = measuredEdges.at(-1);
    const startM =
      previous?.street === edge.street ? previous.startM + calculateLength(previous) : 0;
    measuredEdges.push({ ...edge, startM });
  }
  const edgeIndex = createSegmentIndex(measuredEdges);

  return (position) => {
    const edge = edgeIndex.findNearest(position);
    const alongM = edge.startM + calculateDistance(edge.from, projectOntoSegment(position, edge));
    const isOnLeft =
      calculateDotProduct(subtractVectors(position, edge.from), getLeftNormal(edge)) > 0;
    const houseNumber = 2 * Math.round((alongM * HOUSE_NUMBERS_PER_METER) / 2) + (isOnLeft ? 1 : 2);
    return { 'addr:street': edge.street.tags.name, 'addr:housenumber': String(houseNumber) };
  };
}
