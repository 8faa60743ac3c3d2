import { createI18n } from '../create-i18n';
import * as englishMessages from '../en';
import * as spanishMessages from '../es';
import { convertToArgentineSpanish } from '.';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listWords(message: string) {
  return (
    message
      .replace(/\{\{.*?\}\}/g, '')
      .toLowerCase()
      .match(/[a-záéíóúñü]+/g) ?? []
  );
}

const english = new Map(flattenMessages(englishMessages));
const spanish = new Map(flattenMessages(spanishMessages));
const argentine = flattenMessages(convertToArgentineSpanish(spanishMessages));
const argentineWords = [...new Set(argentine.flatMap(([, message]) => listWords(message)))];

/** Every verb that a message uses in the infinitive, and common ones that none does. */
const INFINITIVES = [
  ...[...spanish.values()].flatMap(listWords).filter((word) => /^.{2,}[aei]r$/.test(word)),
  ...'aceptar apagar apuntar comprar deber dejar esperar girar llevar mirar necesitar revisar vivir'.split(
    ' ',
  ),
];
const IRREGULAR_THIRD_PERSONS =
  'cierra devuelve dice elige empieza enciende encuentra mueve pide prefiere prueba puede quiere recuerda repite sigue tiene viene vuelve'.split(
    ' ',
  );
/** The third person is also the tuteo imperative and, with an "s", the tuteo present. */
const THIRD_PERSONS = new Set([
  ...INFINITIVES.map((verb) => verb.slice(0, -2) + (verb.endsWith('ar') ? 'a' : 'e')),
  ...IRREGULAR_THIRD_PERSONS,
]);
const IRREGULAR_IMPERATIVES = ['di', 'haz', 'pon', 'sal', 'sostén', 'ten', 've', 'ven'];
/** Nouns and adjectives that equal a verb form. */
const PLURAL_HOMOGRAPHS = ['activas', 'ayudas', 'demoras', 'estas', 'preguntas', 'recargas'];
const ENGLISH_IMPERATIVE_PATTERN =
  /^(Add|Allow|Ask|Board|Call|Check|Choose|Connect|Continue|Enter|Find|Get|Go|Hold|Install|Keep|Leave|Move|Open|Pick|Plan|Press|Recharge|Return|Ride|Say|Scan|Search|See|Select|Stay|Take|Tap|Try|Turn|Type|Unlink|Update|Use|Wait|Walk)\b/;

function listSentences(message = '') {
  return message.split(/[.?!] /);
}

test.each([
  ['taxi.status.arrived.message', 'Revisá la patente antes de subir.'],
  ['taxi.cancel.message', 'Podés pedir otro cuando quieras.'],
  ['taxi.changePickupHint', 'Busca otro punto de partida'],
  ['guidance.spoken.estimated', 'Es una estimación, así que confirmá el nombre de la parada.'],
  ['transit.vehicles.bus', 'colectivo'],
] as const)('%s reads "%s" in Argentina', (key, expected) => {
  expect(createI18n('es', 'AR').t(key)).toBe(expected);
});

test('Spanish of another region is unchanged', () => {
  expect(createI18n('es', 'MX').t('transit.vehicles.bus')).toBe('autobús');
});

test('an interpolated name is unchanged', () => {
  const text = createI18n('es', 'AR').t('guidance.legTitle.walk', { target: 'Baja y Placa' });
  expect(text).toBe('Caminá a Baja y Placa');
});

test('no message keeps a word that Argentina replaces', () => {
  const pattern = /^(autob[uú]s(es)?|bus(es)?|placas?|matrículas?|tú|ti|contigo|eres)$/;
  expect(argentineWords.filter((word) => pattern.test(word))).toEqual([]);
});

test('no message keeps a tuteo present', () => {
  const presentForms = argentineWords.filter(
    (word) =>
      word.endsWith('s') &&
      THIRD_PERSONS.has(word.slice(0, -1)) &&
      !PLURAL_HOMOGRAPHS.includes(word),
  );
  expect(presentForms).toEqual([]);
});

test('no message keeps a tuteo imperative with a pronoun', () => {
  const pattern = /[áéíóú].*[ae](me|te|nos|l[aeo]s?)$/;
  expect(argentineWords.filter((word) => pattern.test(word))).toEqual([]);
});

test('no sentence that is an imperative in English starts with a tuteo imperative', () => {
  const sentences = argentine.flatMap(([key, message]) =>
    listSentences(message).filter((sentence, index) => {
      const [firstWord = ''] = listWords(sentence);
      return (
        ENGLISH_IMPERATIVE_PATTERN.test(listSentences(english.get(key))[index] ?? '') &&
        (THIRD_PERSONS.has(firstWord) || IRREGULAR_IMPERATIVES.includes(firstWord))
      );
    }),
  );
  expect(sentences).toEqual([]);
});

test('no description becomes an imperative', () => {
  const descriptionPattern =
    /^(opens|closes|shows|plans|changes|chooses|searches|turns|says|uses)\b/i;
  const changedDescriptions = argentine.filter(
    ([key, message]) =>
      descriptionPattern.test(english.get(key) ?? '') &&
      listWords(message)[0] !== listWords(spanish.get(key) ?? '')[0],
  );
  expect(changedDescriptions).toEqual([]);
});
