/** Keeps one of the items that have the same JSON. */
export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}
