import { type Line, normalizeSearchText } from '@ochava/contract';

/** Returns the line's long name, or its headsigns if the long name is empty. */
export function getLineTitle({ longName, directions }: Line): string {
  return longName || [...new Set(directions.map(({ headsign }) => headsign))].join(' – ');
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/**
 * Returns a search over `lines`: the exact number first, then numbers that start with the query,
 * then lines whose names contain every word of it.
 */
export function createLineSearch(lines: readonly Line[]): (query: string) => Line[] {
  const entries = lines.map((line) => {
    const headsigns = line.directions.map(({ headsign }) => headsign);
    return {
      line,
      number: removeSpaces(normalizeSearchText(line.shortName)),
      text: ` ${normalizeSearchText([line.shortName, line.longName, ...headsigns].join(' '))}`,
    };
  });

  return (query) => {
    const words = normalizeSearchText(query).split(' ');
    const queryNumber = words.join('');
    const matches = new Set([
      ...entries.filter(({ number }) => number === queryNumber),
      ...entries.filter(({ number }) => number.startsWith(queryNumber)),
      ...entries.filter(({ text }) => words.every((word) => text.includes(` ${word}`))),
    ]);
    return [...matches].map(({ line }) => line);
  };
}
