import type { Sentence } from './sentence';
import type { LineAndStop, StopReference } from './voice-command';

/** Replaces a value that was extracted, so that a name cannot span it. */
const SEPARATOR = '|';

interface Extraction {
  readonly value: string | null;
  readonly remainingText: string;
}

function findFirstMatch(text: string, patterns: readonly string[]): RegExpExecArray | undefined {
  return patterns.map((pattern) => new RegExp(pattern).exec(text)).find((match) => match !== null);
}

/** Extracts a number after "stop", or any number of four or more digits. */
function extractStopCode({ text, values }: Sentence): Extraction {
  const { stopWord, numberWord, unit, month } = values;
  const match = findFirstMatch(text, [
    `${stopWord.source} (?:${numberWord.source} )?(\\d{4,}|\\d+(?: \\d+)*)\\b(?! ${unit.source}| ${month.source})`,
    `\\b(\\d{4,})\\b(?! ${unit.source})`,
  ]);
  return {
    value: match?.[1]?.replaceAll(' ', '') ?? null,
    remainingText: match ? text.replace(match[0], SEPARATOR) : text,
  };
}

function extractLine(text: string, { values }: Sentence): Extraction {
  const { lineWord, vehicle, unit, month, lineLetters, ambiguousLetter, stopPreposition, to } =
    values;
  const phraseEnd = `(?=$| \\${SEPARATOR}| ${stopPreposition.source}| ${to.source})`;
  const anyLetter = `(?:${[...lineLetters.keys()].join('|')}|[a-z])\\b`;
  const plainLetter = `(?!${ambiguousLetter.source})${anyLetter}`;
  const letter = `(${plainLetter}|(?!${to.source} \\${SEPARATOR})${anyLetter}${phraseEnd})`;
  const name = `\\b((?:(?!${ambiguousLetter.source})[a-z] ?)?\\d{1,3})(?: ?${letter}|\\b)(?! ${unit.source}| ${month.source})`;
  const marker = `(?:${lineWord.source}|${vehicle.source})`;

  const match = findFirstMatch(text, [
    `${marker} ${name}`,
    `(?<!${stopPreposition.source} )${name}`,
    `${lineWord.source} ()${letter}`,
    `${values.article.source} ()(${plainLetter})(?:${phraseEnd}| ${marker})`,
  ]);
  if (!match) return { value: null, remainingText: text };

  const [matchedText, number = '', letterWord = ''] = match;
  const line = `${number.replace(' ', '')} ${lineLetters.get(letterWord) ?? letterWord}`;
  return { value: line.trim().toUpperCase(), remainingText: text.replace(matchedText, SEPARATOR) };
}

/** Splits `text` at the values and the phrases of a command. */
function splitIntoClauses(text: string, { intents, values }: Sentence): string[] {
  const { arrival, alarm, notify, tellWhen, cancel, implicitCancel } = intents;
  return [
    tellWhen,
    notify,
    implicitCancel,
    cancel,
    alarm,
    arrival,
    values.vehicle,
    values.here,
  ].reduce(
    (clauses, phrases) => clauses.flatMap(phrases.splitText),
    text.replace(new RegExp(`\\S+ ${values.unit.source}`), SEPARATOR).split(SEPARATOR),
  );
}

export function trimName(text: string, { values: { functionWord, closer } }: Sentence): string {
  return functionWord.trimEnd(functionWord.trimStart(closer.trimEnd(text)));
}

/**
 * Extracts the words after a preposition or, in a request such as "Market Street arrivals", beside
 * the noun.
 */
function extractStopName(text: string, sentence: Sentence): string | undefined {
  const { stopPreposition, ambiguousStopPreposition, namedNoun, opener } = sentence.values;
  const clauses = splitIntoClauses(opener.trimStart(text), sentence).reverse();
  return [
    ...clauses.map(stopPreposition.getTextAfter),
    ...clauses.map(ambiguousStopPreposition.getTextAfter),
    ...(namedNoun.isFoundIn(text) ? clauses : []),
  ]
    .map((candidate) => trimName(candidate ?? '', sentence))
    .find(Boolean);
}

export function createStopReference(name: string, sentence: Sentence): StopReference {
  return /^\d+$/.test(name)
    ? { kind: 'code', code: name }
    : { kind: 'name', name: sentence.restoreSpelling(name) };
}

function extractUnnumberedStop(text: string, sentence: Sentence): StopReference | null {
  const { here, favorite } = sentence.values;
  const name = extractStopName(text, sentence);
  if (name) return createStopReference(name, sentence);
  if (favorite.isFoundIn(text)) return { kind: 'favorite' };
  return here.isFoundIn(text) ? { kind: 'here' } : null;
}

export function extractLineAndStop(sentence: Sentence): LineAndStop {
  const code = extractStopCode(sentence);
  const line = extractLine(code.remainingText, sentence);
  return {
    line: line.value,
    stop: code.value
      ? { kind: 'code', code: code.value }
      : extractUnnumberedStop(line.remainingText, sentence),
  };
}
