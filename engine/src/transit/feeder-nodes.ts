import type { Route } from './route.ts';
import type { TransferTable } from './transfer-table.ts';

/**
 * Lists the nodes from which one transfer reaches any of `routes`.
 *
 * With one ride left, only a ride to such a node can lead to the destination. Scanning the other
 * routes too makes the slowest plans of a large city take half as long again, which misses the
 * speed target.
 */
export function listFeederNodes(transfers: TransferTable, routes: Iterable<Route>): number[] {
  const reversedTransfers = transfers.getMirror();
  const { footpaths, nodes } = reversedTransfers;
  const { starts, targetStops } = footpaths.data;
  const feederNodes: number[] = [];
  const isListed = new Uint8Array(nodes.nodeCount);
  const isExpanded = new Uint8Array(nodes.nodeCount);

  function addNode(node: number): void {
    if (isListed[node] === 0) feederNodes.push(node);
    isListed[node] = 1;
  }

  for (const route of routes) {
    for (const node of route.nodeIndexes) {
      if (isExpanded[node] === 1) continue;
      isExpanded[node] = 1;

      if (reversedTransfers.isRegular(node)) {
        addNode(node);
        for (let row = starts[node] ?? 0, end = starts[node + 1] ?? 0; row < end; row++) {
          const neighbor = targetStops[row] ?? 0;
          if (isListed[neighbor] === 0) addNode(neighbor);
        }
      } else {
        for (const { toNode } of reversedTransfers.listTransfers(node)) addNode(toNode);
      }
    }
  }
  return feederNodes;
}
