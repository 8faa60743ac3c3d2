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
  const feederNodes: number[] = [];
  const isListed = new Uint8Array(nodes.nodeCount);
  const isExpanded = new Uint8Array(nodes.nodeCount);

  function addNode(node: number): void {
    if (isListed[node] === 0) feederNodes.push(node);
    isListed[node] = 1;
  }

  for (const route of routes) {
    for (let position = 0; position < route.stopCount; position++) {
      const node = route.getNode(position);
      if (isExpanded[node] === 1) continue;
      isExpanded[node] = 1;

      if (reversedTransfers.isRegular(node)) {
        addNode(node);
        const rowEnd = footpaths.getRowEnd(node);
        for (let row = footpaths.getRowStart(node); row < rowEnd; row++) {
          addNode(footpaths.getTargetStop(row));
        }
      } else {
        for (const { toNode } of reversedTransfers.listTransfers(node)) addNode(toNode);
      }
    }
  }
  return feederNodes;
}
