import type { Place } from '@ochava/contract';

import type { OsmTags } from './osm-elements.ts';

type PlaceCategory = NonNullable<Place['category']>;

/** The first rule with a matching tag decides the category. */
const CATEGORY_RULES: readonly (readonly [PlaceCategory, Readonly<Record<string, RegExp>>])[] = [
  ['district', { place: /^(city|town|village|borough|suburb|quarter|neighbourhood)$/ }],
  [
    'transport',
    {
      amenity: /^(bus_station|ferry_terminal)$/,
      railway: /^(station|halt)$/,
      aeroway: /^(aerodrome|terminal)$/,
      public_transport: /^station$/,
    },
  ],
  ['health', { amenity: /^(hospital|clinic|doctors|dentist|pharmacy)$/, healthcare: /./ }],
  [
    'education',
    { amenity: /^(university|college|school|kindergarten)$/, building: /^university$/ },
  ],
  [
    'culture',
    {
      amenity:
        /^(theatre|cinema|library|arts_centre|community_centre|conference_centre|planetarium)$/,
      tourism: /^(museum|gallery|zoo|aquarium)$/,
    },
  ],
  [
    'park',
    {
      leisure: /^(park|garden|nature_reserve|playground)$/,
      landuse: /^recreation_ground$/,
      natural: /^beach$/,
      place: /^square$/,
    },
  ],
  [
    'sport',
    { leisure: /^(stadium|sports_centre|pitch|fitness_centre|swimming_pool|golf_course)$/ },
  ],
  ['food', { amenity: /^(restaurant|cafe|bar|pub|fast_food|ice_cream|food_court)$/ }],
  ['shopping', { shop: /./, amenity: /^marketplace$/ }],
  ['lodging', { tourism: /^(hotel|hostel|motel|guest_house)$/ }],
  [
    'government',
    {
      amenity: /^(townhall|courthouse|police|post_office|fire_station|embassy)$/,
      office: /^(government|diplomatic)$/,
    },
  ],
  [
    'landmark',
    { historic: /./, tourism: /^(attraction|viewpoint|artwork)$/, amenity: /^place_of_worship$/ },
  ],
];

const UNCATEGORIZED_PLACE_KEYS = [
  'amenity',
  'building',
  'club',
  'craft',
  'landuse',
  'leisure',
  'man_made',
  'office',
  'place',
  'tourism',
];

export function getPlaceCategory(tags: OsmTags): PlaceCategory | null {
  const rule = CATEGORY_RULES.find(([, patternsByKey]) =>
    Object.entries(patternsByKey).some(([key, pattern]) => pattern.test(tags[key] ?? '')),
  );
  return rule?.[0] ?? null;
}

/** Returns true for a named destination other than a street or a transit stop. */
export function isPlace(tags: OsmTags): boolean {
  if (!tags.name || tags.type === 'route') return false;
  if (getPlaceCategory(tags) !== null) return true;
  return (
    !tags.highway && !tags.public_transport && UNCATEGORIZED_PLACE_KEYS.some((key) => tags[key])
  );
}
