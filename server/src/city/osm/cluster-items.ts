/** Single-linkage clusters: a chain of linked items is one cluster. */
export function clusterItems<Item>(
  items: readonly Item[],
  areLinked: (left: Item, right: Item) => boolean,
): Item[][] {
  let clusters: Item[][] = [];
  for (const item of items) {
    const linked = clusters.filter((cluster) => cluster.some((other) => areLinked(item, other)));
    clusters = [
      ...clusters.filter((cluster) => !linked.includes(cluster)),
      [...linked.flat(), item],
    ];
  }
  return clusters;
}
