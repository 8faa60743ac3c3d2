import type { Steps } from '../common/steps.ts';
import { type EdgeSpatialIndex, indexEdgeBounds } from '../streets/edge-spatial-index.ts';
import type { StreetGraph } from '../streets/street-graph.ts';
import type { CityData } from './city-data.ts';
import { encodeSections, openSections, type SectionReader } from './section-file.ts';

/** Increment this when a release changes a type in `CityData` or the encoding. */
export const CITY_FORMAT_VERSION = 4;

/** The spatial index is derived on load, because it would add a quarter to the compressed file. */
type StoredStreetGraph = Omit<StreetGraph, keyof EdgeSpatialIndex>;

interface StoredCityData extends Omit<CityData, 'streetGraph'> {
  readonly streetGraph: StoredStreetGraph;
}

export interface CityFile {
  /** Each call decodes the section again; `CityModel` keeps the results. */
  readonly readSection: SectionReader<CityData>;
}

export function encodeCityFile(data: CityData): Uint8Array {
  const { edgeChainStarts, edgeSpatialIndexes, ...streetGraph } = data.streetGraph;
  const sections: StoredCityData = { ...data, streetGraph };
  return encodeSections(sections, CITY_FORMAT_VERSION);
}

/** Throws `CityFileError` if `bytes` is truncated, or is not a city file of this format version. */
export function openCityFile(bytes: Uint8Array): CityFile {
  const readStoredSection = openSections<StoredCityData>(bytes, CITY_FORMAT_VERSION);

  function* readStreetGraph(): Steps<StreetGraph> {
    const graph = yield* readStoredSection('streetGraph');
    return { ...graph, ...(yield* indexEdgeBounds(graph)) };
  }

  function readSection<Name extends keyof CityData>(name: Name): Steps<CityData[Name]> {
    const steps = name === 'streetGraph' ? readStreetGraph() : readStoredSection(name);
    return steps as Steps<CityData[Name]>;
  }

  return { readSection };
}
