/** Phrases with one meaning. They match whole words of normalized text. */
export interface PhraseSet {
  /** A non-capturing regular expression group, for use inside a larger pattern. */
  readonly source: string;
  /** The patterns of the single words that the phrases consist of. */
  readonly wordPatterns: readonly string[];
  /** Returns the index of the first phrase in `text`, or Infinity. */
  readonly findIndex: (text: string) => number;
  readonly isFoundIn: (text: string) => boolean;
  readonly isEqualTo: (text: string) => boolean;
  /** The parts of `text` between the phrases. */
  readonly splitText: (text: string) => string[];
  /** Returns the text after a matching phrase, or null if `text` has none. */
  readonly getTextAfter: (text: string) => string | null;
  readonly removeFrom: (text: string) => string;
  readonly trimStart: (text: string) => string;
  readonly trimEnd: (text: string) => string;
}

function convertToPattern(phrase: string): string {
  return phrase
    .replace(/ \((.+)\)/, '(?= (?:$1)\\b)')
    .replaceAll('*', '[a-z]*')
    .replaceAll(' … ', ' (?:\\S+ ){0,4}?');
}

/**
 * @param list - Comma-separated phrases, in lower case and without accents or apostrophes. `*` stands
 * for any word ending, `…` for up to four words, and `^` and `$` for the ends of the text. Words in parentheses,
 * with `|` between alternatives, must follow the phrase but are no part of it.
 */
export function definePhrases(list: string): PhraseSet {
  const patterns = list
    .split(',')
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .sort((left, right) => right.length - left.length)
    .map(convertToPattern);
  const source = `(?:\\b(?:${patterns.join('|')})\\b)`;
  const anywherePattern = new RegExp(source);
  const wholePattern = new RegExp(`^${source}$`);
  const splitText = (text: string): string[] =>
    text.split(anywherePattern).map((part) => part.trim());

  return {
    source,
    wordPatterns: (list.match(/[a-z]+\*?/g) ?? []).map(convertToPattern),
    findIndex: (text) => anywherePattern.exec(text)?.index ?? Infinity,
    isFoundIn: (text) => anywherePattern.test(text),
    isEqualTo: (text) => wholePattern.test(text),
    splitText,
    getTextAfter: (text) => {
      const match = anywherePattern.exec(text);
      return match && text.slice(match.index + match[0].length).trim();
    },
    removeFrom: (text) => splitText(text).filter(Boolean).join(' '),
    trimStart: (text) => text.replace(new RegExp(`^(?:${source} ?)+`), ''),
    trimEnd: (text) => {
      const endPattern = new RegExp(` ?${source}$`);
      let trimmedText = text;
      while (endPattern.test(trimmedText)) trimmedText = trimmedText.replace(endPattern, '');
      return trimmedText;
    },
  };
}
