import { indexEdgeBounds } from '../streets/edge-spatial-index.ts';
import type { StreetGraph } from '../streets/street-graph.ts';
import type { CityData } from './city-data.ts';
import { encodeSections, openSections, type SectionReader } from './section-file.ts';

/** Increment this when a release changes a type in `CityData` or the encoding. */
export const CITY_FORMAT_VERSION = 2;

/** The spatial index is derived on load, because it would add a quarter to the compressed file. */
type StoredStreetGraph = Omit<StreetGraph, 'edgeSpatialIndex'>;

interface StoredCityData extends Omit<CityData, 'streetGraph'> {
  readonly streetGraph: StoredStreetGraph;
}

/** Each call decodes its section again, so a caller loads only what it needs and keeps the result. */
export interface CityFile {
  readonly readSection: SectionReader<Omit<CityData, 'streetGraph'>>;
  readonly readStreetGraph: () => StreetGraph;
}

function addSpatialIndex(graph: StoredStreetGraph): StreetGraph {
  return { ...graph, edgeSpatialIndex: indexEdgeBounds(graph) };
}

export function encodeCityFile(data: CityData): Uint8Array {
  const { edgeSpatialIndex, ...streetGraph } = data.streetGraph;
  const sections: StoredCityData = { ...data, streetGraph };
  return encodeSections(sections, CITY_FORMAT_VERSION);
}

/** Throws `CityFileError` if `bytes` is truncated, or is not a city file of this format version. */
export function openCityFile(bytes: Uint8Array): CityFile {
  const readSection = openSections<StoredCityData>(bytes, CITY_FORMAT_VERSION);
  return { readSection, readStreetGraph: () => addSpatialIndex(readSection('streetGraph')) };
}
