/** Lower case without diacritics or punctuation, with one space between words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~¡¿·–—“”«»]+/g, ' ')
    .trim();
}
