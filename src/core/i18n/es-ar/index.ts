import { DESCRIPTIVE_CLAUSES, IMPERATIVE_REPLACEMENTS, WORD_REPLACEMENTS } from './word-forms';

/** Matches a placeholder as a whole, so that its name is never replaced. */
const TOKEN_PATTERN = /\{\{.*?\}\}|[a-záéíóúñü]+/gi;
const CLAUSE_START_PATTERN = /(^|[.,:;?!] |[“«¡]|(^| )([yeou]|luego|así que) )$/i;
/** An accessibility hint describes a control in the third person: "Abre el viaje". */
const HINT_KEY_PATTERN = /hint$|^\.common\.hints\./i;

function isImperative(key: string, precedingText: string, clause: string): boolean {
  return (
    !HINT_KEY_PATTERN.test(key) &&
    CLAUSE_START_PATTERN.test(precedingText) &&
    !DESCRIPTIVE_CLAUSES.some((start) => clause.toLowerCase().startsWith(start))
  );
}

function convertMessage(message: string, key: string): string {
  return message.replace(TOKEN_PATTERN, (token, offset: number) => {
    const word = token.toLowerCase();
    const imperative = IMPERATIVE_REPLACEMENTS[word];
    const replacement =
      imperative && isImperative(key, message.slice(0, offset), message.slice(offset))
        ? imperative
        : WORD_REPLACEMENTS[word];
    if (!replacement) return token;
    return token === word
      ? replacement
      : replacement.charAt(0).toUpperCase() + replacement.slice(1);
  });
}

function convertValue(value: unknown, key: string): unknown {
  if (typeof value === 'string') return convertMessage(value, key);
  if (Array.isArray(value)) return value.map((item) => convertValue(item, key));
  return convertToArgentineSpanish(value as object, key);
}

/**
 * Rewrites Spanish messages with voseo and Argentine words. It runs before interpolation, so the
 * names of stops and places never change.
 */
export function convertToArgentineSpanish(messages: object, keyPrefix = ''): object {
  return Object.fromEntries(
    Object.entries(messages).map(([name, value]) => [
      name,
      convertValue(value, `${keyPrefix}.${name}`),
    ]),
  );
}
