import { type Line, normalizeSearchText } from '@ochava/contract';

interface LineDescription {
  readonly title: string;
  /** The long name, if it adds something to the number but names no destination. */
  readonly subtitle: string | undefined;
}

/** Describes where a line goes, also in a feed whose long names only repeat the number or a colour. */
export function describeLine({ shortName, longName, directions }: Line): LineDescription {
  const headsigns = [...new Set(directions.map(({ headsign }) => headsign))].reverse();
  const name = normalizeSearchText(longName);
  if (headsigns.some((headsign) => name.includes(normalizeSearchText(headsign)))) {
    return { title: longName, subtitle: undefined };
  }
  const isNameRedundant = name === '' || name === normalizeSearchText(shortName);
  return { title: headsigns.join(' – '), subtitle: isNameRedundant ? undefined : longName };
}
