import { listNumberSynonymGroups } from './number-words.ts';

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
  'y and con at esq esquina',
].map((group) => group.split(' '));

/** Riders translate the words that distinguish the branches of a line, and change their gender. */
const LINE_SYNONYM_GROUPS = [
  'negro negra black',
  'rojo roja red',
  'verde green',
  'azul blue',
  'amarillo amarilla yellow',
  'blanco blanca white',
  'naranja orange',
  'gris gray grey',
  'violeta morado morada purple',
  'marron brown',
  'aeropuerto airport',
  'norte north',
  'sur south',
  'este east',
  'oeste west',
  'expreso express',
].map((group) => group.split(' '));

/** Words that join the two streets of an intersection. */
const CONNECTOR_WORDS = new Set(['y', 'e', 'con', 'esq', 'esquina', 'and', 'at']);

const STREET_TYPE_WORDS = new Set([
  ...['calle', 'avenida', 'av', 'avda', 'bulevar', 'bv', 'bvar', 'bvard', 'pasaje', 'pje'],
  ...['street', 'st', 'avenue', 'ave', 'boulevard', 'blvd', 'road', 'rd'],
]);

/** Words that introduce a part of a building, after its address. */
const UNIT_WORDS = new Set([
  ...['piso', 'dpto', 'depto', 'dto', 'departamento', 'oficina', 'local', 'pb', 'planta', 'timbre'],
  ...['floor', 'apt', 'apartment', 'suite', 'ste', 'unit', 'room'],
]);

/** The words around a type of place in "the closest bank to me" and "un banco cerca de acá". */
const NEAREST_WORDS = new Set([
  ...['nearest', 'closest', 'near', 'nearby', 'close', 'to', 'me', 'here', 'an', 'any'],
  ...['mas', 'cercano', 'cercana', 'cercanos', 'cercanas', 'proximo', 'proxima', 'cerca'],
  ...['mi', 'aca', 'aqui', 'un', 'una', 'algun', 'alguna'],
]);

/** Words that people add or omit freely, so a name matches without them. */
const MINOR_WORDS = new Set([
  ...CONNECTOR_WORDS,
  ...['a', 'al', 'de', 'del', 'el', 'la', 'las', 'los', 'of', 'the'],
  ...STREET_TYPE_WORDS,
  ...['parada', 'nro', 'numero', 'stop', 'corner'],
]);

/** Words that introduce a stop's code or name. */
const STOP_LABEL_WORDS = new Set(
  'stop bus parada number numero no nro n code codigo the la de'.split(' '),
);

/** Words that introduce a line's name. */
const LINE_LABEL_WORDS = new Set([
  ...['line', 'route', 'bus', 'number', 'the'],
  ...['linea', 'ruta', 'colectivo', 'bondi', 'omnibus', 'autobus', 'micro', 'numero', 'nro'],
  ...['bandera', 'ramal', 'el', 'la', 'de', 'del', 'al', 'and'],
]);

function indexSynonyms(groups: readonly (readonly string[])[]): Map<string, readonly string[]> {
  const synonymsByWord = new Map<string, readonly string[]>();
  for (const group of groups) {
    for (const word of group) {
      synonymsByWord.set(word, [...(synonymsByWord.get(word) ?? []), ...group]);
    }
  }
  return synonymsByWord;
}

const SYNONYMS_BY_WORD = indexSynonyms([...SYNONYM_GROUPS, ...listNumberSynonymGroups()]);
const LINE_SYNONYMS_BY_WORD = indexSynonyms(LINE_SYNONYM_GROUPS);

export function listSynonyms(word: string): readonly string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [];
}

export function listLineSynonyms(word: string): readonly string[] {
  return LINE_SYNONYMS_BY_WORD.get(word) ?? [];
}

export function isStopLabelWord(word: string): boolean {
  return STOP_LABEL_WORDS.has(word);
}

export function isLineLabelWord(word: string): boolean {
  return LINE_LABEL_WORDS.has(word);
}

export function isMinorWordPrefix(prefix: string): boolean {
  return [...MINOR_WORDS].some((word) => word.startsWith(prefix));
}

export function isConnectorWord(word: string): boolean {
  return CONNECTOR_WORDS.has(word);
}

export function isBetweenWord(word: string): boolean {
  return word === 'entre' || word === 'between';
}

export function isStreetTypeWord(word: string): boolean {
  return STREET_TYPE_WORDS.has(word);
}

export function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(word);
}

export function isNearestWord(word: string): boolean {
  return NEAREST_WORDS.has(word);
}

export function isMinorWord(word: string): boolean {
  return MINOR_WORDS.has(word);
}
