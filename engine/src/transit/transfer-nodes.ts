import { getItem } from '../common/get-item.ts';
import type { TransferRule, TransferSide } from '../timetable/transfer-data.ts';

/**
 * A *node* is a stop as seen by the vehicles to which the same transfer rules apply.
 *
 * RAPTOR keeps one label per node, because an earlier arrival on one line does not dominate a later
 * one on another if only the latter may transfer. Each stop is a node with the stop's index. A line
 * or trip that a rule names at a stop has an additional node, with an index from `stopCount` on.
 */
export class TransferNodes {
  readonly nodeCount: number;

  readonly #stopCount: number;
  readonly #additionalSides: TransferSide[] = [];
  readonly #additionalNodesByStop = new Map<number, number[]>();
  readonly #namedTripIds = new Set<string>();

  constructor(rules: readonly TransferRule[], stopCount: number) {
    this.#stopCount = stopCount;
    for (const side of rules.flatMap(({ from, to }) => [from, to])) {
      if (side.lineIndex === undefined || this.#findAdditionalNode(side) !== undefined) continue;
      const nodes = this.#additionalNodesByStop.get(side.stop) ?? [];
      nodes.push(stopCount + this.#additionalSides.push(side) - 1);
      this.#additionalNodesByStop.set(side.stop, nodes);
      if (side.tripId !== undefined) this.#namedTripIds.add(side.tripId);
    }
    this.nodeCount = stopCount + this.#additionalSides.length;
  }

  getStop(node: number): number {
    return node < this.#stopCount ? node : this.getSide(node).stop;
  }

  mapToStops(nodes: readonly number[]): readonly number[] {
    return this.#additionalSides.length === 0 ? nodes : nodes.map((node) => this.getStop(node));
  }

  getSide(node: number): TransferSide {
    return node < this.#stopCount
      ? { stop: node }
      : getItem(this.#additionalSides, node - this.#stopCount);
  }

  listNodes(stop: number): number[] {
    return [stop, ...(this.#additionalNodesByStop.get(stop) ?? [])];
  }

  hasNamedTrips(): boolean {
    return this.#namedTripIds.size > 0;
  }

  isTripNamed(tripId: string): boolean {
    return this.#namedTripIds.has(tripId);
  }

  /** Returns the most specific node of each of a vehicle's stops. */
  mapStops(stops: Int32Array, { lineIndex, tripId }: Omit<TransferSide, 'stop'>): Int32Array {
    if (this.#additionalSides.length === 0) return stops;
    return stops.map(
      (stop) =>
        this.#findAdditionalNode({ stop, lineIndex, tripId }) ??
        this.#findAdditionalNode({ stop, lineIndex }) ??
        stop,
    );
  }

  /** Returns the entries of `valuesByStop`, repeated for the additional nodes of each stop. */
  expandToNodes<Value>(valuesByStop: ReadonlyMap<number, Value>): ReadonlyMap<number, Value> {
    if (this.#additionalSides.length === 0) return valuesByStop;
    return new Map(
      [...valuesByStop].flatMap(([stop, value]) =>
        this.listNodes(stop).map((node) => [node, value] as const),
      ),
    );
  }

  #findAdditionalNode({ stop, lineIndex, tripId }: TransferSide): number | undefined {
    return this.#additionalNodesByStop.get(stop)?.find((node) => {
      const side = this.getSide(node);
      return side.lineIndex === lineIndex && side.tripId === tripId;
    });
  }
}
