import type { BikePathKind } from '@ochava/contract';

import type { RoadSide } from './driving-side.ts';
import type { OsmTags } from './osm-elements.ts';
import {
  BACKWARD_ONLY,
  BOTH_DIRECTIONS,
  FORWARD_ONLY,
  getTrafficDirections,
  getWayAccess,
  getWayDirections,
  parseOnewayValue,
  type WayDirections,
} from './way-access.ts';

/** The safest kind of bike path that a way offers in each direction. */
export type BikeFacilities = Readonly<Record<keyof WayDirections, BikePathKind | undefined>>;

interface Facility {
  readonly kind: BikePathKind | undefined;
  readonly directions: WayDirections;
}

const KINDS_SAFEST_FIRST: readonly BikePathKind[] = ['protected', 'lane', 'shared'];

const KINDS_BY_CYCLEWAY_VALUE = new Map<string, BikePathKind>([
  ['track', 'protected'],
  ['lane', 'lane'],
  ['shared_lane', 'shared'],
  ['share_busway', 'shared'],
]);

/** The kind of a way that is a bike path across its whole width. */
function getWholeWayKind(tags: OsmTags): BikePathKind | undefined {
  if (tags.highway === 'cycleway') return 'protected';
  if (tags.bicycle_road === 'yes' || tags.cyclestreet === 'yes') return 'shared';
  if (tags.bicycle !== 'designated') return undefined;
  if (tags.highway === 'path') return 'protected';
  if (tags.highway !== 'footway' && tags.highway !== 'pedestrian') return undefined;
  return tags.segregated === 'yes' ? 'protected' : 'shared';
}

function getRoadsideFacility(tags: OsmTags, side: RoadSide, drivingSide: RoadSide): Facility {
  const value = tags[`cycleway:${side}`] ?? tags['cycleway:both'] ?? tags.cycleway ?? '';
  const kind = KINDS_BY_CYCLEWAY_VALUE.get(value.replace(/^opposite_/, ''));
  const ownDirections = parseOnewayValue(tags[`cycleway:${side}:oneway`]);
  if (ownDirections) return { kind, directions: ownDirections };

  const traffic = getTrafficDirections(tags);
  if (traffic.forward && traffic.backward) {
    return { kind, directions: side === drivingSide ? FORWARD_ONLY : BACKWARD_ONLY };
  }
  if (value.startsWith('opposite_')) {
    return { kind, directions: traffic.forward ? BACKWARD_ONLY : FORWARD_ONLY };
  }
  return { kind, directions: parseOnewayValue(tags['oneway:bicycle']) ?? traffic };
}

export function getBikeFacilities(tags: OsmTags, drivingSide: RoadSide): BikeFacilities {
  const isOpen = getWayAccess(tags, 'bike') !== 'denied';
  const legalDirections = getWayDirections(tags, 'bike');
  const facilities = [
    { kind: getWholeWayKind(tags), directions: BOTH_DIRECTIONS },
    getRoadsideFacility(tags, 'left', drivingSide),
    getRoadsideFacility(tags, 'right', drivingSide),
  ];
  const findSafestKind = (direction: keyof WayDirections): BikePathKind | undefined => {
    if (!isOpen || !legalDirections[direction]) return undefined;
    return KINDS_SAFEST_FIRST.find((kind) =>
      facilities.some((facility) => facility.kind === kind && facility.directions[direction]),
    );
  };
  return { forward: findSafestKind('forward'), backward: findSafestKind('backward') };
}
