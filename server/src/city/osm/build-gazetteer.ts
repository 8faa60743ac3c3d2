import type { Point } from '@ochava/contract';
import type { Gazetteer } from '@ochava/engine/search/gazetteer.ts';
import type { StreetGraph } from '@ochava/engine/streets/street-graph.ts';

import { isAddress, listAddresses } from './addresses.ts';
import { createEntranceFinder, isPublicEntrance } from './gazetteer-entrances.ts';
import { detectMirroredBis, measureNumberSpacingM } from './gazetteer-numbering.ts';
import { buildGazetteerPlaces } from './gazetteer-places.ts';
import { buildGazetteerStreets } from './gazetteer-streets.ts';
import { buildGazetteerTowns, isAdministrativeBoundary } from './gazetteer-towns.ts';
import type { OsmElementType, OsmExtract, OsmTags } from './osm-elements.ts';
import { isPlace } from './place-categories.ts';
import type { StreetWay } from './street-ways.ts';

interface GazetteerSources {
  readonly extract: OsmExtract;
  readonly streetWays: readonly StreetWay[];
  readonly streetGraph: StreetGraph;
  readonly stops: readonly Point[];
  readonly countryCode: string;
}

export function isGazetteerElement(tags: OsmTags, type: OsmElementType): boolean {
  if (type === 'relation' && isAdministrativeBoundary(tags)) return true;
  return isAddress(tags) || isPlace(tags) || isPublicEntrance(tags) || tags.aeroway === 'terminal';
}

export function buildGazetteer({
  extract,
  streetWays,
  streetGraph,
  stops,
  countryCode,
}: GazetteerSources): Gazetteer {
  const addresses = listAddresses(extract);
  const isBisMirrored = detectMirroredBis(addresses);
  const signedAddresses = addresses.map((address) =>
    address.isBis && isBisMirrored ? { ...address, number: -address.number } : address,
  );
  const streets = buildGazetteerStreets(streetWays, signedAddresses, countryCode);
  const findEntrance = createEntranceFinder(extract, streetGraph, stops);
  return {
    places: buildGazetteerPlaces(extract, { countryCode, findEntrance }),
    streets,
    towns: buildGazetteerTowns(extract),
    numbering: { isBisMirrored, spacingM: measureNumberSpacingM(streets) },
  };
}
