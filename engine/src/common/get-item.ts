/** Returns `items[index]`, and throws a `RangeError` if `index` is out of range. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside [0, ${items.length})`);
  return item;
}
