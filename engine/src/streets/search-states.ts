import {
  getFirstArcSlot,
  getHeadNode,
  getNodeCount,
  getOutgoingArc,
  getReverseArc,
  type StreetGraph,
} from './street-graph.ts';
import { PROFILE_SETTINGS, type StreetProfile } from './street-profiles.ts';

/** The result of a turn that a restriction forbids. */
export const NO_STATE = -1;

/** `backward` finds the paths that end at the search's origin. */
export type SearchDirection = 'forward' | 'backward';

type ArcSequence = readonly number[];

/**
 * The states that a street search labels. They let a path pass a junction twice, as it does when
 * three right turns replace a forbidden left turn. In order of their numbers, a state is:
 *
 * 1. a node;
 * 2. a node that was reached along a prefix of a forbidden arc sequence;
 * 3. for an arc-based profile, a node that was reached along any other arc.
 */
export class SearchStates {
  readonly stateCount: number;

  readonly #graph: StreetGraph;
  readonly #nodeCount: number;
  readonly #prefixes: ArcSequence[] = [];
  readonly #firstArcState: number;
  /** Maps each prefix to its state, and each complete sequence to `NO_STATE`. */
  readonly #statesBySequence = new Map<string, number>();
  readonly #prefixStatesByNode = new Map<number, number[]>();
  /** The state after each arc, for a path that is not within a forbidden sequence. */
  readonly #statesByArc: Uint32Array;

  constructor(graph: StreetGraph, profile: StreetProfile, direction: SearchDirection) {
    const turns = profile === 'bike' || profile === 'bus' ? graph.forbiddenTurns[profile] : [];
    const sequences =
      direction === 'forward' ? turns : turns.map((arcs) => arcs.map(getReverseArc).reverse());
    this.#graph = graph;
    this.#nodeCount = getNodeCount(graph);
    for (const arcs of sequences) this.#statesBySequence.set(arcs.join(), NO_STATE);
    for (const arcs of sequences) {
      for (let length = 1; length < arcs.length; length++) this.#addPrefix(arcs.slice(0, length));
    }

    const { isArcBased } = PROFILE_SETTINGS[profile];
    this.#firstArcState = this.#nodeCount + this.#prefixes.length;
    this.stateCount = this.#firstArcState + (isArcBased ? graph.arcHeadNodes.length : 0);
    this.#statesByArc = isArcBased
      ? graph.arcHeadNodes.map((_, arc) => this.#firstArcState + arc)
      : graph.arcHeadNodes.slice();
    this.#prefixes.forEach(([arc = 0, ...rest], index) => {
      if (rest.length === 0) this.#statesByArc[arc] = this.#nodeCount + index;
    });
  }

  getNode(state: number): number {
    if (state < this.#nodeCount) return state;
    return getHeadNode(this.#graph, this.#getPrefix(state)?.at(-1) ?? state - this.#firstArcState);
  }

  listStates(node: number): number[] {
    const states = [node, ...(this.#prefixStatesByNode.get(node) ?? [])];
    if (this.stateCount === this.#firstArcState) return states;

    const graph = this.#graph;
    for (let slot = getFirstArcSlot(graph, node); slot < getFirstArcSlot(graph, node + 1); slot++) {
      states.push(this.#firstArcState + getReverseArc(getOutgoingArc(graph, slot)));
    }
    return states;
  }

  /** Returns the state after following `arc` from `state`, or `NO_STATE`. */
  getNextState(state: number, arc: number): number {
    const defaultState = this.#statesByArc[arc] ?? NO_STATE;
    const prefix = state < this.#nodeCount ? undefined : this.#getPrefix(state);
    if (!prefix) return defaultState;

    const matches = prefix.flatMap(
      (_, start) => this.#statesBySequence.get([...prefix.slice(start), arc].join()) ?? [],
    );
    return matches.includes(NO_STATE) ? NO_STATE : (matches[0] ?? defaultState);
  }

  #getPrefix(state: number): ArcSequence | undefined {
    return this.#prefixes[state - this.#nodeCount];
  }

  #addPrefix(prefix: ArcSequence): void {
    if (this.#statesBySequence.has(prefix.join())) return;
    const state = this.#nodeCount + this.#prefixes.length;
    const node = getHeadNode(this.#graph, prefix.at(-1) ?? 0);
    this.#prefixes.push(prefix);
    this.#statesBySequence.set(prefix.join(), state);
    this.#prefixStatesByNode.set(node, [...(this.#prefixStatesByNode.get(node) ?? []), state]);
  }
}
