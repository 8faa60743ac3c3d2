/** Assigns consecutive indexes to distinct items. */
export class IndexedSet<Item> {
  readonly items: Item[] = [];
  readonly #indexes = new Map<Item, number>();

  /** Returns the index of `item` in `items`, appending it if it is new. */
  add(item: Item): number {
    let index = this.#indexes.get(item);
    if (index === undefined) {
      index = this.items.push(item) - 1;
      this.#indexes.set(item, index);
    }
    return index;
  }
}
