/** docs/city-data.md explains each reason. */
export type DiscardReason =
  | 'unknown_trip'
  | 'not_running'
  | 'unknown_line'
  | 'too_few_stops'
  | 'stale'
  | 'no_prediction'
  | 'duplicate'
  | 'modified_trip'
  | 'invalid_position';

export interface ResolvedFeed<Item> {
  readonly items: readonly Item[];
  readonly discardCounts: Readonly<Partial<Record<DiscardReason, number>>>;
}

/** Separates the resolved entities of a feed from the discarded ones, which it counts by reason. */
export function collectResults<Item extends object>(
  results: readonly (Item | DiscardReason)[],
): ResolvedFeed<Item> {
  const items: Item[] = [];
  const discardCounts: Partial<Record<DiscardReason, number>> = {};
  for (const result of results) {
    if (typeof result === 'string') discardCounts[result] = (discardCounts[result] ?? 0) + 1;
    else items.push(result);
  }
  return { items, discardCounts };
}
