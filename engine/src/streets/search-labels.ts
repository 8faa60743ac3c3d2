import FlatQueue from 'flatqueue';

/** The parent of the states that a search reaches along its origin's edge. */
export const ORIGIN_STATE = -2;

/** Per-state labels that successive searches on one thread reuse, so that a search allocates none. */
export class SearchLabels {
  readonly stateCount: number;
  readonly queue = new FlatQueue<number>();
  readonly #costs: Float64Array;
  readonly #distancesM: Float64Array;
  readonly #parentArcs: Uint32Array;
  readonly #parentStates: Int32Array;
  readonly #settledFlags: Uint8Array;
  #labelledStates: number[] = [];

  constructor(stateCount: number) {
    this.stateCount = stateCount;
    this.#costs = new Float64Array(stateCount).fill(Infinity);
    this.#distancesM = new Float64Array(stateCount);
    this.#parentArcs = new Uint32Array(stateCount);
    this.#parentStates = new Int32Array(stateCount);
    this.#settledFlags = new Uint8Array(stateCount);
  }

  clearLabels(): void {
    for (const state of this.#labelledStates) {
      this.#costs[state] = Infinity;
      this.#settledFlags[state] = 0;
    }
    this.#labelledStates = [];
    this.queue.clear();
  }

  setCost(state: number, cost: number, distanceM: number): void {
    if (this.getCost(state) === Infinity) this.#labelledStates.push(state);
    this.#costs[state] = cost;
    this.#distancesM[state] = distanceM;
  }

  setParent(state: number, parentState: number, parentArc: number): void {
    this.#parentStates[state] = parentState;
    this.#parentArcs[state] = parentArc;
  }

  markSettled(state: number): void {
    this.#settledFlags[state] = 1;
  }

  isSettled(state: number): boolean {
    return this.#settledFlags[state] === 1;
  }

  getCost(state: number): number {
    return this.#costs[state] ?? Infinity;
  }

  getDistanceM(state: number): number {
    return this.#distancesM[state] ?? Infinity;
  }

  getParentArc(state: number): number {
    return this.#parentArcs[state] ?? 0;
  }

  getParentState(state: number): number {
    return this.#parentStates[state] ?? ORIGIN_STATE;
  }
}
