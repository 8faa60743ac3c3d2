import { normalizeSearchText } from '@ochava/contract';

function compactName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

export function isSameName(left: string, right: string): boolean {
  return compactName(left) === compactName(right);
}

export function containsAllWords(name: string, query: string): boolean {
  const nameWords = normalizeSearchText(name).split(' ');
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => nameWords.includes(word));
}
