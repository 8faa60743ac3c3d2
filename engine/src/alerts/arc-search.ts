import FlatQueue from 'flatqueue';

/** The end of a path of arcs, linked to its start. */
export interface ArcLabel {
  readonly arc: number;
  readonly cost: number;
  readonly parent: this | null;
}

interface ArcSearch<Label extends ArcLabel> {
  readonly sources: readonly Label[];
  /** Of the labels with one key, only the cheapest is expanded. */
  readonly getKey: (label: Label) => number;
  readonly listSuccessors: (label: Label) => Label[];
  /** Returns the cost of ending the path at `label`, which is at least `label.cost`, or Infinity. */
  readonly getFinalCost: (label: Label) => number;
  readonly maxCost: number;
}

/**
 * Dijkstra's algorithm from several sources to several targets. Its memory is proportional to the
 * visited area and not to the city. Returns the arcs of the cheapest path.
 */
export function findCheapestArcs<Label extends ArcLabel>(
  search: ArcSearch<Label>,
): number[] | undefined {
  const queue = new FlatQueue<Label>();
  const settledKeys = new Set<number>();
  let bestLabel: Label | null = null;
  let bestCost = search.maxCost;

  for (const source of search.sources) queue.push(source, source.cost);
  for (let label = queue.pop(); label && label.cost < bestCost; label = queue.pop()) {
    const key = search.getKey(label);
    if (settledKeys.has(key)) continue;
    settledKeys.add(key);

    const finalCost = search.getFinalCost(label);
    if (finalCost < bestCost) [bestLabel, bestCost] = [label, finalCost];
    for (const successor of search.listSuccessors(label)) queue.push(successor, successor.cost);
  }

  const arcs: number[] = [];
  for (let label = bestLabel; label; label = label.parent) arcs.push(label.arc);
  return bestLabel ? arcs.reverse() : undefined;
}
