import type { BikePathKind } from '@ochava/contract';
import type { DirectedPenalties } from '@ochava/engine/streets/build-street-graph.ts';
import { FORBIDDEN } from '@ochava/engine/streets/street-graph.ts';
import type { StreetProfile } from '@ochava/engine/streets/street-profiles.ts';

import type { BikeFacilities } from './bike-facilities.ts';
import type { OsmTags } from './osm-elements.ts';
import { getWayAccess, getWayDirections, type WayDirections } from './way-access.ts';

interface HighwayPenalties {
  readonly [highway: string]: number;
  readonly default: number;
}

const WALK_PENALTIES = { default: 0, cycleway: 10, service: 10, track: 20, steps: 50, trunk: 50 };

/** Percent added to a way's length. A `_link` counts as its parent class. */
const HIGHWAY_PENALTIES: Readonly<Record<StreetProfile, HighwayPenalties>> = {
  walk: WALK_PENALTIES,
  stepFree: WALK_PENALTIES,
  bike: {
    default: 60,
    tertiary: 75,
    service: 85,
    track: 85,
    secondary: 90,
    footway: 90,
    pedestrian: 90,
    primary: 115,
    trunk: 180,
    motorway: 180,
    steps: 250,
  },
  bus: {
    default: 0,
    tertiary: 5,
    unclassified: 10,
    residential: 10,
    living_street: 100,
    service: 100,
  },
};

const BIKE_PATH_PENALTIES: Readonly<Record<BikePathKind, number>> = {
  protected: 0,
  lane: 12,
  shared: 40,
};
const RESTRICTED_ACCESS_PENALTY = 50;
const UNPAVED_PENALTY = 40;
const UNPAVED_SURFACES = new Set([
  'unpaved',
  'dirt',
  'earth',
  'ground',
  'grass',
  'gravel',
  'mud',
  'sand',
]);

export function getWayPenalties(
  tags: OsmTags,
  profile: StreetProfile,
  bikeFacilities: BikeFacilities,
): DirectedPenalties {
  const access = getWayAccess(tags, profile);
  if (access === 'denied') return [FORBIDDEN, FORBIDDEN];

  const directions = getWayDirections(tags, profile);
  const highway = (tags.highway ?? '').replace(/_link$/, '');
  const highwayPenalty = HIGHWAY_PENALTIES[profile][highway] ?? HIGHWAY_PENALTIES[profile].default;
  const accessPenalty = access === 'restricted' ? RESTRICTED_ACCESS_PENALTY : 0;
  const surfacePenalty =
    profile !== 'walk' && UNPAVED_SURFACES.has(tags.surface ?? '') ? UNPAVED_PENALTY : 0;

  const getPenalty = (direction: keyof WayDirections): number => {
    if (!directions[direction]) return FORBIDDEN;
    const bikePathKind = profile === 'bike' ? bikeFacilities[direction] : undefined;
    const basePenalty = bikePathKind ? BIKE_PATH_PENALTIES[bikePathKind] : highwayPenalty;
    return Math.min(FORBIDDEN - 1, basePenalty + accessPenalty + surfacePenalty);
  };
  return [getPenalty('forward'), getPenalty('backward')];
}
