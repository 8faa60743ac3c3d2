import type { Language } from './primitives.ts';

interface Translatable<Text> {
  readonly translations?: Partial<Record<Language, Text>>;
}

/** Returns `item` with the fields of its translation for `language`, if it has one. */
export function applyTranslation<Item extends Translatable<Partial<Item>>>(
  item: Item,
  language: Language,
): Item {
  return { ...item, ...item.translations?.[language] };
}
