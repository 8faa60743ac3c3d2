import { listLineSynonyms } from '@ochava/engine/search/search-vocabulary.ts';

import { CORNER_TOKEN, LINE_TOKEN, spellLineLetters } from './mask-names';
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

/** Extracts a number after "stop", or a number of four or more digits that follows no name. */
function extractStopCode({ text, values, isKnownWord }: Sentence): Extraction {
  const { stopWord, numberWord, unit, month, streetWord } = values;
  const match = findFirstMatch(text, [
    `${stopWord.source} (?:${numberWord.source} )?(\\d{4,}|\\d+(?: \\d+)*)\\b(?! ${unit.source}| ${month.source})`,
    `(?<!${streetWord.source} )\\b(\\d{4,})\\b(?! ${unit.source})`,
  ]);
  const previousWord = /([a-z]{3,}) $/.exec(text.slice(0, match?.index))?.[1];
  const isHouseNumber = /^\d/.test(match?.[0] ?? '') && previousWord && !isKnownWord(previousWord);
  if (isHouseNumber) return { value: null, remainingText: text };
  return {
    value: match?.[1]?.replaceAll(' ', '') ?? null,
    remainingText: match ? text.replace(match[0], SEPARATOR) : text,
  };
}

/** Returns the colour or other branch word at the start of `text`, as in "green at stop 4512". */
function findBranchWord(text: string, { values }: Sentence): string | undefined {
  const [word = ''] = text.trim().split(' ');
  return listLineSynonyms(word).length > 0 && !values.functionWord.isEqualTo(word)
    ? word
    : undefined;
}

function extractLine(text: string, sentence: Sentence): Extraction {
  const { values, restoreSpelling } = sentence;
  if (text.includes(LINE_TOKEN)) {
    const value = spellLineLetters(restoreSpelling(LINE_TOKEN), sentence);
    return { value, remainingText: text.replace(LINE_TOKEN, SEPARATOR) };
  }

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
    `${values.article.source} ${name}`,
    // A number inside a stop's name, as in "at Main and 9", is no line.
    `(?<!${stopPreposition.source} [^${SEPARATOR}]*|${values.streetWord.source} |${values.conjunction.source} )${name}(?! ${values.streetWord.source})`,
    `${lineWord.source} ()${letter}`,
    `${values.article.source} ()(${plainLetter})(?:${phraseEnd}| ${marker})`,
  ]);
  if (!match) return { value: null, remainingText: text };

  const [matchedText, number = '', letterWord = ''] = match;
  const line = `${number.replace(' ', '')} ${lineLetters.get(letterWord) ?? letterWord}`;
  const branchWord = findBranchWord(text.slice(match.index + matchedText.length), sentence);
  const appendBranch = (part: string): string => (branchWord ? `${part} ${branchWord}` : part);
  return {
    value: appendBranch(line.trim().toUpperCase()),
    remainingText: text.replace(appendBranch(matchedText), SEPARATOR),
  };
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
    intents.serviceStart,
    intents.serviceEnd,
    intents.frequency,
    intents.passage,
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
  const { here, favorite, alightingStop, tripDestination } = sentence.values;
  const name = extractStopName(
    tripDestination.removeFrom(alightingStop.removeFrom(text)),
    sentence,
  );
  if (text.includes(CORNER_TOKEN) && !name?.includes(CORNER_TOKEN))
    return createStopReference(CORNER_TOKEN, sentence);
  if (name) return createStopReference(name, sentence);
  if (alightingStop.isFoundIn(text)) return { kind: 'trip', role: 'alighting' };
  if (tripDestination.isFoundIn(sentence.text)) return { kind: 'trip', role: 'destination' };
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
