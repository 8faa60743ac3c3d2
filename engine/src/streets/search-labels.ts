import FlatQueue from 'flatqueue';

import { getNodeCount, type StreetGraph } from './street-graph.ts';

export const NO_NODE = -1;

/** Per-node state that successive searches on one thread reuse, so that a search allocates none. */
export class SearchLabels {
  readonly queue = new FlatQueue<number>();
  readonly #costs: Float64Array;
  readonly #distancesM: Float64Array;
  readonly #parentArcs: Uint32Array;
  readonly #parentNodes: Int32Array;
  readonly #settledFlags: Uint8Array;
  #labelledNodes: number[] = [];

  constructor(graph: StreetGraph) {
    const nodeCount = getNodeCount(graph);
    this.#costs = new Float64Array(nodeCount).fill(Infinity);
    this.#distancesM = new Float64Array(nodeCount);
    this.#parentArcs = new Uint32Array(nodeCount);
    this.#parentNodes = new Int32Array(nodeCount);
    this.#settledFlags = new Uint8Array(nodeCount);
  }

  clearLabels(): void {
    for (const node of this.#labelledNodes) {
      this.#costs[node] = Infinity;
      this.#settledFlags[node] = 0;
    }
    this.#labelledNodes = [];
    this.queue.clear();
  }

  setCost(node: number, cost: number, distanceM: number): void {
    if (this.getCost(node) === Infinity) this.#labelledNodes.push(node);
    this.#costs[node] = cost;
    this.#distancesM[node] = distanceM;
  }

  setParent(node: number, parentNode: number, parentArc: number): void {
    this.#parentNodes[node] = parentNode;
    this.#parentArcs[node] = parentArc;
  }

  markSettled(node: number): void {
    this.#settledFlags[node] = 1;
  }

  isSettled(node: number): boolean {
    return this.#settledFlags[node] === 1;
  }

  getCost(node: number): number {
    return this.#costs[node] ?? Infinity;
  }

  getDistanceM(node: number): number {
    return this.#distancesM[node] ?? Infinity;
  }

  getParentArc(node: number): number {
    return this.#parentArcs[node] ?? 0;
  }

  /** Returns `NO_NODE` for a node that was reached directly from the origin. */
  getParentNode(node: number): number {
    return this.#parentNodes[node] ?? NO_NODE;
  }
}
