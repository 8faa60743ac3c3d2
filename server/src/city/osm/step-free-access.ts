import type { OsmTags } from './osm-elements.ts';

const MAX_INCLINE_PERCENT = 8;
/** A wheelchair crosses a kerb up to this height, which is OSM's limit for `kerb=lowered`. */
const MAX_KERB_HEIGHT_M = 0.03;
const RAISED_KERB_VALUES = new Set(['raised', 'regular', 'normal', 'rolled']);
const METERS_BY_UNIT: Readonly<Record<string, number>> = { mm: 0.001, cm: 0.01, '"': 0.0254 };

/** Returns NaN for a value without a number, such as `up`. */
function parseNumber(value = ''): number {
  return Number.parseFloat(value.replace(',', '.'));
}

function isSteep({ incline = '' }: OsmTags): boolean {
  const value = Math.abs(parseNumber(incline));
  const percent = incline.includes('°') ? Math.tan((value * Math.PI) / 180) * 100 : value;
  return percent > MAX_INCLINE_PERCENT || incline.includes('steep');
}

function hasRaisedKerb({ kerb = '', 'kerb:height': height = '' }: OsmTags): boolean {
  const unit = height.replace(/^[\d., ]+/, '');
  const heightM = parseNumber(height) * (METERS_BY_UNIT[unit] ?? 1);
  return RAISED_KERB_VALUES.has(kerb) || heightM > MAX_KERB_HEIGHT_M;
}

/** An escalator is `highway=steps` with a `conveying` tag. */
export function hasStairs(tags: OsmTags): boolean {
  return tags.highway === 'steps' || tags.barrier === 'step' || parseNumber(tags.step_count) > 0;
}

/** On a road, a kerb tag describes the road's edge, which a walk along it does not cross. */
export function isStepFreeWay(tags: OsmTags, isRoad: boolean): boolean {
  if (hasStairs(tags) || tags.wheelchair === 'no' || isSteep(tags)) return false;
  return isRoad || !hasRaisedKerb(tags);
}

/** Returns whether a node stops a wheelchair on the footways that pass it. */
export function isStepObstacleNode(tags: OsmTags): boolean {
  // On a shop or a door beside the way, `wheelchair=no` says nothing about the way itself.
  const isOnPath = 'barrier' in tags || 'kerb' in tags || 'highway' in tags || 'entrance' in tags;
  const isBlocked = isOnPath && tags.highway !== 'bus_stop' && tags.wheelchair === 'no';
  return isBlocked || hasStairs(tags) || hasRaisedKerb(tags);
}
