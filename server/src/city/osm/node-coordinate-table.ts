import type { Coordinate } from '@ochava/contract';

/** Coordinates of a fixed set of nodes, in a fifth of the memory that a `Map` of tuples takes. */
export class NodeCoordinateTable {
  readonly #sortedIds: Float64Array;
  readonly #latitudes: Float64Array;
  readonly #longitudes: Float64Array;

  constructor(nodeIds: readonly number[]) {
    this.#sortedIds = Float64Array.from(nodeIds).sort();
    this.#latitudes = new Float64Array(nodeIds.length).fill(NaN);
    this.#longitudes = new Float64Array(nodeIds.length);
  }

  /** Ignores a node that is not in the table. */
  setCoordinate(nodeId: number, lat: number, lon: number): void {
    const index = this.#findIndex(nodeId);
    if (index === undefined) return;
    this.#latitudes[index] = lat;
    this.#longitudes[index] = lon;
  }

  getCoordinate(nodeId: number): Coordinate | undefined {
    const index = this.#findIndex(nodeId);
    if (index === undefined) return undefined;
    const lat = this.#latitudes[index] ?? NaN;
    const lon = this.#longitudes[index] ?? NaN;
    return Number.isNaN(lat) ? undefined : [lat, lon];
  }

  #findIndex(nodeId: number): number | undefined {
    let low = 0;
    let high = this.#sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.#sortedIds[middle] ?? Infinity) < nodeId) low = middle + 1;
      else high = middle;
    }
    return this.#sortedIds[low] === nodeId ? low : undefined;
  }
}
