/** Groups of normalized words that match each other. */
const SYNONYM_GROUPS = [
  'avenida av avda',
  'avenue ave av',
  'bulevar boulevard bv bvar bvard blvd',
  'street st',
  'road rd',
  'drive dr',
  'lane ln',
  'place pl',
  'square sq',
  'court ct',
  'circle cir',
  'terrace ter',
  'parkway pkwy',
  'highway hwy',
  'pasaje pje',
  'plaza pza',
  'saint st',
  'santa sta',
  'nuestra ntra',
  'senora sra',
  'mount mt',
  'fort ft',
  'general gral',
  'presidente pte',
  'provincias pcias',
  'doctor dr',
  'north n',
  'south s',
  'east e',
  'west w',
  'northwest nw',
  'northeast ne',
  'southwest sw',
  'southeast se',
  ...['first 1st', 'second 2nd', 'third 3rd', 'fourth 4th', 'fifth 5th'],
  ...['sixth 6th', 'seventh 7th', 'eighth 8th', 'ninth 9th', 'tenth 10th'],
].map((group) => group.split(' '));

/** Words that join the two streets of an intersection. */
const CONNECTOR_WORDS = new Set(['y', 'e', 'con', 'esq', 'esquina', 'and', 'at']);

/** Words that people add or omit freely, so a name matches without them. */
const MINOR_WORDS = new Set([
  ...CONNECTOR_WORDS,
  ...['a', 'al', 'de', 'del', 'el', 'la', 'las', 'los', 'of', 'the'],
  ...['calle', 'avenida', 'av', 'avda', 'bulevar', 'bv', 'pasaje', 'pje', 'parada', 'nro'],
  ...['street', 'st', 'avenue', 'ave', 'boulevard', 'blvd', 'road', 'rd', 'stop', 'corner'],
]);

export function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
}

export function isConnectorWord(word: string): boolean {
  return CONNECTOR_WORDS.has(word);
}

export function isMinorWord(word: string): boolean {
  return MINOR_WORDS.has(word);
}
