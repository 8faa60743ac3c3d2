import { type Place, PLACE_TYPES, type PlaceType } from '@ochava/contract';

import type { OsmTags } from './osm-elements.ts';

type PlaceCategory = NonNullable<Place['category']>;
/** An element matches if any of these tags does. */
type TagPatterns = Readonly<Record<string, RegExp>>;

/** The first rule with a matching tag decides the category. */
const CATEGORY_RULES: readonly (readonly [PlaceCategory, TagPatterns])[] = [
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

const TYPE_RULES: Readonly<Record<PlaceType, TagPatterns>> = {
  // An airfield without an IATA code has no passenger flights.
  airport: { iata: /./ },
  bus_station: { amenity: /^bus_station$/ },
  train_station: { railway: /^(station|halt)$/ },
  ferry_terminal: { amenity: /^ferry_terminal$/ },
  hospital: { amenity: /^hospital$/ },
  clinic: { amenity: /^clinic$/ },
  pharmacy: { amenity: /^pharmacy$/ },
  bank: { amenity: /^bank$/ },
  atm: { amenity: /^atm$/, atm: /^yes$/ },
  police: { amenity: /^police$/ },
  post_office: { amenity: /^post_office$/ },
  fuel: { amenity: /^fuel$/ },
  toilets: { amenity: /^toilets$/ },
  supermarket: { shop: /^supermarket$/ },
  mall: { shop: /^mall$/ },
  bakery: { shop: /^bakery$/ },
  kiosk: { shop: /^(kiosk|convenience)$/ },
  restaurant: { amenity: /^(restaurant|fast_food)$/ },
  cafe: { amenity: /^cafe$/ },
  bar: { amenity: /^(bar|pub)$/ },
  ice_cream: { amenity: /^ice_cream$/, shop: /^ice_cream$/ },
  hotel: { tourism: /^(hotel|hostel)$/ },
  school: { amenity: /^school$/ },
  university: { amenity: /^university$/ },
  library: { amenity: /^library$/ },
  museum: { tourism: /^museum$/ },
  theatre: { amenity: /^theatre$/ },
  cinema: { amenity: /^cinema$/ },
  church: { building: /^(church|cathedral|chapel)$/, religion: /^christian$/ },
  park: { leisure: /^park$/, place: /^square$/ },
  stadium: { leisure: /^stadium$/ },
  gym: { leisure: /^fitness_centre$/ },
};

/** Riders look for these by type, so they are places even without a name. */
const UNNAMED_AMENITIES = new Set(['atm', 'pharmacy', 'police', 'post_office', 'fuel', 'toilets']);

function hasMatchingTag(tags: OsmTags, patterns: TagPatterns): boolean {
  return Object.entries(patterns).some(([key, pattern]) => pattern.test(tags[key] ?? ''));
}

export function getPlaceCategory(tags: OsmTags): PlaceCategory | null {
  return CATEGORY_RULES.find(([, patterns]) => hasMatchingTag(tags, patterns))?.[0] ?? null;
}

export function listPlaceTypes(tags: OsmTags): PlaceType[] {
  const types = PLACE_TYPES.filter((type) => hasMatchingTag(tags, TYPE_RULES[type]));
  // A parish school or cemetery has a religion too.
  return types.filter((type) => type !== 'church' || tags.amenity === 'place_of_worship');
}

/** Returns true for a destination other than a street, a transit stop or a public bike station. */
export function isPlace(tags: OsmTags): boolean {
  if (tags.type === 'route' || tags.amenity === 'bicycle_rental') return false;
  if (!tags.name) return UNNAMED_AMENITIES.has(tags.amenity ?? '') && tags.access !== 'private';
  if (getPlaceCategory(tags) !== null) return true;
  return (
    !tags.highway && !tags.public_transport && UNCATEGORIZED_PLACE_KEYS.some((key) => tags[key])
  );
}
