import { getHeadNode, getNodeCount, getReverseArc, type StreetGraph } from './street-graph.ts';

/** The result of a turn that a restriction forbids. */
export const NO_STATE = -1;

type ArcSequence = readonly number[];

/** Returns an upper bound on the number of states of any `SearchStates` of `graph`. */
export function getMaxStateCount(graph: StreetGraph): number {
  const sequences = Object.values(graph.forbiddenTurns).flat();
  return sequences.reduce((count, arcs) => count + arcs.length - 1, getNodeCount(graph));
}

export function reverseArcSequence(arcs: ArcSequence): ArcSequence {
  return arcs.map(getReverseArc).reverse();
}

/**
 * The states that a street search labels. State `n` below the node count is node `n`. Each further
 * state is a node that was reached along a prefix of a forbidden arc sequence. A path can thus
 * pass a junction twice, as it does when three right turns replace a forbidden left turn.
 */
export class SearchStates {
  readonly #graph: StreetGraph;
  readonly #nodeCount: number;
  readonly #prefixes: ArcSequence[] = [];
  /** Maps each prefix to its state, and each complete sequence to `NO_STATE`. */
  readonly #statesBySequence = new Map<string, number>();
  readonly #prefixStatesByNode = new Map<number, number[]>();
  /** The state after each arc, for a path that is in no prefix state. */
  readonly #statesByArc: Uint32Array;

  constructor(graph: StreetGraph, forbiddenSequences: readonly ArcSequence[]) {
    this.#graph = graph;
    this.#nodeCount = getNodeCount(graph);
    this.#statesByArc =
      forbiddenSequences.length > 0 ? graph.arcHeadNodes.slice() : graph.arcHeadNodes;
    for (const arcs of forbiddenSequences) this.#statesBySequence.set(arcs.join(), NO_STATE);
    for (const arcs of forbiddenSequences) {
      arcs.slice(0, -1).forEach((arc, index) => this.#addPrefix(arcs.slice(0, index + 1), arc));
    }
  }

  getNode(state: number): number {
    if (state < this.#nodeCount) return state;
    return getHeadNode(this.#graph, this.#getPrefix(state).at(-1) ?? 0);
  }

  listStates(node: number): number[] {
    return [node, ...(this.#prefixStatesByNode.get(node) ?? [])];
  }

  /** Returns the state after following `arc` from `state`, or `NO_STATE`. */
  getNextState(state: number, arc: number): number {
    const defaultState = this.#statesByArc[arc] ?? NO_STATE;
    if (state < this.#nodeCount) return defaultState;

    const prefix = this.#getPrefix(state);
    const matches = prefix.flatMap(
      (_, start) => this.#statesBySequence.get([...prefix.slice(start), arc].join()) ?? [],
    );
    return matches.includes(NO_STATE) ? NO_STATE : (matches[0] ?? defaultState);
  }

  #getPrefix(state: number): ArcSequence {
    return this.#prefixes[state - this.#nodeCount] ?? [];
  }

  #addPrefix(prefix: ArcSequence, lastArc: number): void {
    if (this.#statesBySequence.has(prefix.join())) return;
    const state = this.#nodeCount + this.#prefixes.length;
    const node = getHeadNode(this.#graph, lastArc);
    this.#prefixes.push(prefix);
    this.#statesBySequence.set(prefix.join(), state);
    this.#prefixStatesByNode.set(node, [...(this.#prefixStatesByNode.get(node) ?? []), state]);
    if (prefix.length === 1) this.#statesByArc[lastArc] = state;
  }
}
