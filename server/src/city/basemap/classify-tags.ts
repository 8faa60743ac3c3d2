import type { OsmTags } from '../osm/osm-elements.ts';
import type { BasemapClass } from './basemap-feature.ts';

/** Matches if any listed key has one of its listed values. */
type TagPattern = Readonly<Record<string, readonly string[]>>;
type Rule = readonly [BasemapClass, TagPattern];

const BUILDING: BasemapClass = { layer: 'building', kind: 'building', minZoom: 14 };

const AREA_RULES: readonly Rule[] = [
  [
    { layer: 'water', kind: 'water', minZoom: 0 },
    { natural: ['water'], waterway: ['riverbank', 'dock'], landuse: ['reservoir', 'basin'] },
  ],
  [
    { layer: 'landuse', kind: 'park', minZoom: 10 },
    {
      leisure: ['park', 'garden', 'golf_course', 'common'],
      landuse: ['grass', 'recreation_ground', 'village_green', 'cemetery'],
    },
  ],
  [
    { layer: 'landuse', kind: 'wood', minZoom: 0 },
    { natural: ['wood'], landuse: ['forest'] },
  ],
  [{ layer: 'landuse', kind: 'sport', minZoom: 13 }, { leisure: ['pitch', 'stadium'] }],
  [{ layer: 'landuse', kind: 'sand', minZoom: 11 }, { natural: ['beach', 'sand'] }],
  [
    { layer: 'landuse', kind: 'civic', minZoom: 12 },
    { amenity: ['hospital', 'university', 'college', 'school'] },
  ],
  [
    { layer: 'landuse', kind: 'industrial', minZoom: 10 },
    { landuse: ['industrial', 'railway', 'port'], aeroway: ['aerodrome'] },
  ],
  [
    { layer: 'pavement', kind: 'pavement', minZoom: 13 },
    { man_made: ['pier'], highway: ['pedestrian'] },
  ],
];

const LINE_RULES: readonly Rule[] = [
  [{ layer: 'road', kind: 'motorway', minZoom: 0 }, { highway: ['motorway', 'trunk'] }],
  [
    { layer: 'road', kind: 'primary', minZoom: 0 },
    { highway: ['primary'], aeroway: ['runway'] },
  ],
  [{ layer: 'road', kind: 'secondary', minZoom: 9 }, { highway: ['secondary'] }],
  [{ layer: 'road', kind: 'street', minZoom: 10 }, { highway: ['tertiary'] }],
  [
    { layer: 'road', kind: 'street', minZoom: 11 },
    { highway: ['residential', 'unclassified', 'living_street', 'pedestrian', 'busway'] },
  ],
  [
    { layer: 'road', kind: 'street', minZoom: 11 },
    { highway: ['motorway_link', 'trunk_link', 'primary_link', 'secondary_link', 'tertiary_link'] },
  ],
  [
    { layer: 'road', kind: 'service', minZoom: 14 },
    { highway: ['service', 'track'], aeroway: ['taxiway'], man_made: ['pier'] },
  ],
  [
    { layer: 'road', kind: 'path', minZoom: 14 },
    { highway: ['footway', 'path', 'cycleway', 'steps'] },
  ],
  [{ layer: 'road', kind: 'rail', minZoom: 11 }, { railway: ['rail', 'light_rail', 'subway'] }],
  [{ layer: 'waterway', kind: 'river', minZoom: 0 }, { waterway: ['river'] }],
  [{ layer: 'waterway', kind: 'stream', minZoom: 11 }, { waterway: ['stream', 'canal'] }],
];

const LABEL_RULES: readonly Rule[] = [
  [{ layer: 'label', kind: 'city', minZoom: 0 }, { place: ['city'] }],
  [{ layer: 'label', kind: 'city', minZoom: 9 }, { place: ['town'] }],
  [{ layer: 'label', kind: 'district', minZoom: 11 }, { place: ['borough', 'suburb', 'village'] }],
  [{ layer: 'label', kind: 'district', minZoom: 12 }, { place: ['quarter', 'neighbourhood'] }],
  [{ layer: 'label', kind: 'water', minZoom: 10 }, { natural: ['water', 'bay'] }],
  [{ layer: 'label', kind: 'park', minZoom: 12 }, { leisure: ['park'] }],
  [
    { layer: 'label', kind: 'landmark', minZoom: 13 },
    {
      amenity: ['hospital', 'university', 'townhall', 'bus_station'],
      aeroway: ['aerodrome'],
      building: ['train_station', 'cathedral'],
      leisure: ['stadium'],
      tourism: ['museum'],
    },
  ],
];

/** These ways are not drawn: those underground, beside a street, or inside a car park or yard. */
const HIDDEN_LINE_PATTERN: TagPattern = {
  tunnel: ['yes', 'culvert'],
  indoor: ['yes'],
  footway: ['sidewalk', 'crossing', 'traffic_island'],
  service: ['driveway', 'parking_aisle', 'yard', 'siding', 'spur', 'crossover'],
};

function matchesPattern(tags: OsmTags, pattern: TagPattern): boolean {
  return Object.entries(pattern).some(([key, values]) => values.includes(tags[key] ?? ''));
}

function applyRules(rules: readonly Rule[], tags: OsmTags): BasemapClass | undefined {
  return rules.find(([, pattern]) => matchesPattern(tags, pattern))?.[0];
}

/** The class of a closed way or a multipolygon. */
export function classifyArea(tags: OsmTags): BasemapClass | undefined {
  if (tags.location === 'underground') return undefined;
  if (tags.building && tags.building !== 'no') return BUILDING;

  const isStreetLoop = tags.highway && tags.area !== 'yes' && tags.type !== 'multipolygon';
  return isStreetLoop ? undefined : applyRules(AREA_RULES, tags);
}

export function classifyLine(tags: OsmTags): BasemapClass | undefined {
  return matchesPattern(tags, HIDDEN_LINE_PATTERN) ? undefined : applyRules(LINE_RULES, tags);
}

/** The class of a named node or area. A river is labelled along its centre line instead. */
export function classifyLabel(tags: OsmTags): BasemapClass | undefined {
  const isRiverArea = tags.water === 'river' || tags.water === 'canal';
  return tags.name && !isRiverArea ? applyRules(LABEL_RULES, tags) : undefined;
}

export function isCoastline(tags: OsmTags): boolean {
  return tags.natural === 'coastline';
}
