import type { StreetProfile } from '@ochava/engine/streets/street-profiles.ts';

import type { OsmTags } from './osm-elements.ts';
import { isStepFreeWay } from './step-free-access.ts';

/** `restricted` is legal for reaching a destination, but not as a through route. */
type WayAccess = 'allowed' | 'restricted' | 'denied';

/** Directions are relative to the order of a way's nodes. */
export interface WayDirections {
  readonly forward: boolean;
  readonly backward: boolean;
}

export const BOTH_DIRECTIONS: WayDirections = { forward: true, backward: true };
export const FORWARD_ONLY: WayDirections = { forward: true, backward: false };
export const BACKWARD_ONLY: WayDirections = { forward: false, backward: true };

export const ROAD_HIGHWAYS: ReadonlySet<string> = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((name) => [name, `${name}_link`]),
  ...['unclassified', 'residential', 'living_street', 'road', 'service'],
]);

const WALK_HIGHWAYS = [
  'pedestrian',
  'footway',
  'path',
  'steps',
  'cycleway',
  'track',
  'bridleway',
  'platform',
  'elevator',
];

/** The `highway` values that each profile may use in addition to roads. */
const DEFAULT_HIGHWAYS: Readonly<Record<StreetProfile, readonly string[]>> = {
  walk: WALK_HIGHWAYS,
  stepFree: WALK_HIGHWAYS,
  bike: ['cycleway', 'path', 'track'],
  bus: ['motorway', 'motorway_link', 'busway', 'bus_guideway'],
};
const ROUTABLE_HIGHWAYS = new Set([...ROAD_HIGHWAYS, ...Object.values(DEFAULT_HIGHWAYS).flat()]);

/** Access keys, most specific first. A profile's own key can allow any highway; a general key can only forbid one. */
const ACCESS_KEYS: Readonly<Record<StreetProfile, { own: string[]; general: string[] }>> = {
  walk: { own: ['foot'], general: ['access'] },
  stepFree: { own: ['foot'], general: ['access'] },
  bike: { own: ['bicycle'], general: ['vehicle', 'access'] },
  bus: { own: ['bus', 'psv'], general: ['motor_vehicle', 'vehicle', 'access'] },
};

const ALLOWED_VALUES = new Set([
  'yes',
  'designated',
  'permissive',
  'official',
  'optional_sidepath',
]);
const RESTRICTED_VALUES = new Set(['destination', 'customers', 'delivery', 'discouraged']);
const DENIED_VALUES = new Set([
  ...['no', 'private', 'permit', 'military', 'agricultural', 'forestry', 'emergency'],
  ...['dismount', 'use_sidepath', 'bus', 'psv'],
]);

const DIRECTIONS_BY_ONEWAY_VALUE = new Map<string | undefined, WayDirections>([
  ['yes', FORWARD_ONLY],
  ['true', FORWARD_ONLY],
  ['1', FORWARD_ONLY],
  ['-1', BACKWARD_ONLY],
  ['reverse', BACKWARD_ONLY],
  ['no', BOTH_DIRECTIONS],
  // The direction depends on the time of day, so neither one is safe to suggest.
  ['reversible', { forward: false, backward: false }],
]);

function readAccess(
  tags: OsmTags,
  keys: readonly string[],
  profile: StreetProfile,
): WayAccess | undefined {
  for (const key of keys) {
    const value = tags[key] ?? '';
    if (ALLOWED_VALUES.has(value) || ACCESS_KEYS[profile].own.includes(value)) return 'allowed';
    // A separately mapped sidewalk often lacks its crossings, so the road stays usable with a penalty.
    if (RESTRICTED_VALUES.has(value) || (key === 'foot' && value === 'use_sidepath')) {
      return 'restricted';
    }
    if (DENIED_VALUES.has(value)) return 'denied';
  }
  return undefined;
}

export function isRoutableHighway(tags: OsmTags): boolean {
  return ROUTABLE_HIGHWAYS.has(tags.highway ?? '');
}

export function isRoad(tags: OsmTags): boolean {
  return ROAD_HIGHWAYS.has(tags.highway ?? '');
}

/** Returns what the profile's own access keys say, and what the general ones say. */
export function getTaggedAccess(
  tags: OsmTags,
  profile: StreetProfile,
): Record<'own' | 'general', WayAccess | undefined> {
  const { own, general } = ACCESS_KEYS[profile];
  return { own: readAccess(tags, own, profile), general: readAccess(tags, general, profile) };
}

export function getWayAccess(tags: OsmTags, profile: StreetProfile): WayAccess {
  if (!isRoutableHighway(tags)) return 'denied';
  if (profile === 'stepFree' && !isStepFreeWay(tags, isRoad(tags))) return 'denied';
  const { own, general } = getTaggedAccess(tags, profile);
  if (own) return own;

  const highway = tags.motorroad === 'yes' ? 'motorway' : (tags.highway ?? '');
  if (!ROAD_HIGHWAYS.has(highway) && !DEFAULT_HIGHWAYS[profile].includes(highway)) return 'denied';
  return general ?? 'allowed';
}

export function parseOnewayValue(value: string | undefined): WayDirections | undefined {
  return DIRECTIONS_BY_ONEWAY_VALUE.get(value);
}

/** The directions of general traffic. */
export function getTrafficDirections(tags: OsmTags): WayDirections {
  const isImpliedOneWay =
    tags.highway === 'motorway' || tags.junction === 'roundabout' || tags.junction === 'circular';
  return parseOnewayValue(tags.oneway) ?? (isImpliedOneWay ? FORWARD_ONLY : BOTH_DIRECTIONS);
}

function hasContraflowLane(tags: OsmTags, laneKey: 'cycleway' | 'busway'): boolean {
  return [laneKey, `${laneKey}:left`, `${laneKey}:right`, `${laneKey}:both`].some((key) => {
    const laneType = tags[key];
    if (laneType === undefined || ['no', 'none', 'separate'].includes(laneType)) return false;
    return laneType.startsWith('opposite') || parseOnewayValue(tags[`${key}:oneway`])?.backward;
  });
}

export function getWayDirections(tags: OsmTags, profile: StreetProfile): WayDirections {
  if (profile === 'walk' || profile === 'stepFree') return BOTH_DIRECTIONS;
  const ownOneway =
    profile === 'bike' ? tags['oneway:bicycle'] : (tags['oneway:bus'] ?? tags['oneway:psv']);
  const ownDirections = parseOnewayValue(ownOneway);
  if (ownDirections) return ownDirections;
  return hasContraflowLane(tags, profile === 'bike' ? 'cycleway' : 'busway')
    ? BOTH_DIRECTIONS
    : getTrafficDirections(tags);
}
