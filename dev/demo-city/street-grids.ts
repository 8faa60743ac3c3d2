import { isInsidePolygon, RADIANS_PER_DEGREE } from '@ochava/contract';

import {
  findIntersectionFraction,
  getCyclicItem,
  interpolateSegment,
  type Segment,
  translatePosition,
  type Vector,
} from './geometry.ts';
import { type District, DISTRICTS, type Street, URBAN_OUTLINE } from './layout.ts';
import { getSides, type Polygon } from './polygons.ts';
import { getEastWestStreetName, getNorthSouthStreetName } from './street-names.ts';

interface GridLine extends Segment {
  readonly district: District;
  /** The signed number of blocks between this line and the district's origin. */
  readonly gridIndex: number;
}

const MAX_GRID_INDEX = 25;
const GRID_LINE_HALF_LENGTH_M = 10_000;
/** Extends a line 2 m past its district, so that it crosses the avenue on the boundary. */
const OVERSHOOT_FRACTION = 1 / GRID_LINE_HALF_LENGTH_M;

/** Consecutive streets of a grid take their tags from this cycle. */
const STREET_TAG_CYCLE: readonly ({ highway: string } & Record<string, string>)[] = [
  { highway: 'tertiary' },
  { highway: 'residential' },
  { highway: 'residential', cycleway: 'lane' },
  { highway: 'residential' },
  { highway: 'tertiary' },
  { highway: 'residential' },
  { highway: 'residential' },
  { highway: 'residential' },
  { highway: 'tertiary' },
  { highway: 'residential', cycleway: 'shared_lane' },
  { highway: 'residential' },
  { highway: 'residential' },
];

/** Creates the straight streets of every district, before obstructed segments are removed. */
export function createGridStreets(): Street[] {
  const northboundLines = DISTRICTS.flatMap((district) =>
    createGridLines(district, district.gridAngleDegrees + 90, district.blockWidthM),
  );
  const eastboundLines = DISTRICTS.flatMap((district) =>
    createGridLines(district, district.gridAngleDegrees, district.blockHeightM),
  );
  return [
    ...northboundLines.map((line, index) => toStreet(line, getNorthSouthStreetName(index))),
    ...eastboundLines.map((line, index) => toStreet(line, getEastWestStreetName(index))),
  ];
}

function createGridLines(district: District, angleDegrees: number, spacingM: number): GridLine[] {
  const angle = angleDegrees * RADIANS_PER_DEGREE;
  const direction: Vector = [Math.cos(angle), Math.sin(angle)];
  const normal: Vector = [-Math.sin(angle), Math.cos(angle)];

  const lines: GridLine[] = [];
  for (let gridIndex = -MAX_GRID_INDEX; gridIndex <= MAX_GRID_INDEX; gridIndex++) {
    const midpoint = translatePosition(district.origin, normal, gridIndex * spacingM);
    const from = translatePosition(midpoint, direction, -GRID_LINE_HALF_LENGTH_M);
    const to = translatePosition(midpoint, direction, GRID_LINE_HALF_LENGTH_M);
    const parts = clipLine({ from, to }, district.boundary).filter(isPartlyUrban);
    lines.push(...parts.map((part) => ({ ...part, district, gridIndex })));
  }
  return lines;
}

/** Returns the parts of `line` inside `boundary`. Both ends of `line` must be outside. */
function clipLine(line: Segment, boundary: Polygon): Segment[] {
  const fractions = getSides(boundary)
    .flatMap((side) => findIntersectionFraction(line, side) ?? [])
    .sort((left, right) => left - right);
  return Array.from({ length: fractions.length / 2 }, (_, index) => ({
    from: interpolateSegment(line, getCyclicItem(fractions, 2 * index) - OVERSHOOT_FRACTION),
    to: interpolateSegment(line, getCyclicItem(fractions, 2 * index + 1) + OVERSHOOT_FRACTION),
  }));
}

function isPartlyUrban(line: Segment): boolean {
  return (
    isInsidePolygon(line.from, URBAN_OUTLINE) ||
    getSides(URBAN_OUTLINE).some((side) => findIntersectionFraction(line, side) !== null)
  );
}

function toStreet({ from, to, district, gridIndex }: GridLine, name: string): Street {
  const tags = { ...getCyclicItem(STREET_TAG_CYCLE, gridIndex), name };
  if (!district.hasOneWayStreets || tags.highway !== 'residential') {
    return { tags, path: [from, to] };
  }
  return { tags: { ...tags, oneway: 'yes' }, path: gridIndex % 2 === 0 ? [from, to] : [to, from] };
}
