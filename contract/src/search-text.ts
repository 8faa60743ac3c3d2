/** Converts `text` to lower case, removes diacritics and punctuation, and collapses whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’´`]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~¡¿·–—“”«»]+/g, ' ')
    .trim();
}
