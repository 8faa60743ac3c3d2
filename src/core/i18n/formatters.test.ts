import { createI18n } from './create-i18n';
import * as englishMessages from './en';
import * as spanishMessages from './es';
import { createFormatters } from './formatters';

const CITY = { timeZone: 'America/Argentina/Cordoba', currency: 'ARS', countryCode: 'AR' };
const WEDNESDAY_NOON = new Date('2026-03-04T15:00:00Z');

const createEnglish = () => createFormatters(createI18n('en'), CITY);
const createSpanish = () => createFormatters(createI18n('es'), CITY);

// The formats run on the polyfills here, as they do on Hermes.
beforeAll(() => {
  ['Locale', 'PluralRules', 'NumberFormat'].forEach((name) => Reflect.deleteProperty(Intl, name));
  jest.requireActual('./intl-polyfills');
});

test.each([
  ['2026-03-05T02:59:00Z', 'Today 23:59'],
  ['2026-03-05T03:00:00Z', 'Tomorrow 0:00'],
  ['2026-03-03T12:05:00Z', 'Yesterday 9:05'],
  ['2026-03-06T21:00:00Z', 'Friday 18:00'],
  ['2026-03-11T15:00:00Z', 'March 11 12:00'],
  ['2025-12-31T15:00:00Z', 'December 31, 2025 12:00'],
])("%s is %s in the city's zone", (instant, expectedText) => {
  expect(createEnglish().formatDayAndTime(instant, WEDNESDAY_NOON)).toBe(expectedText);
});

test.each([
  ['2026-03-04T21:00:00Z', 'las 18:00'],
  ['2026-03-05T04:05:00Z', 'mañana a la 1:05'],
  ['2026-03-06T21:00:00Z', 'el viernes a las 18:00'],
  ['2026-03-11T15:00:00Z', 'el 11 de marzo a las 12:00'],
])('%s follows a Spanish preposition as "%s"', (instant, expectedText) => {
  expect(createSpanish().formatTimeInSentence(instant, WEDNESDAY_NOON)).toBe(expectedText);
});

test.each([
  [8450, '$8,450'],
  [24.5, '$24.50'],
  [-1.5, '-$1.50'],
])('the amount %d shows as %s', (amount, expectedText) => {
  expect(createEnglish().formatMoney(amount)).toBe(expectedText);
});

test.each([
  ['AR', 'ARS', '$\u00a01.580,50'],
  ['MX', 'MXN', '$1,580.50'],
  ['US', 'USD', '$1,580.50'],
  ['ES', 'EUR', '1580,50\u00a0€'],
])('a Spanish amount follows the convention of %s', (countryCode, currency, expectedText) => {
  const { formatMoney } = createFormatters(createI18n('es'), { ...CITY, countryCode, currency });

  expect(formatMoney(1580.5)).toBe(expectedText);
});

test('a negative amount is spoken with its sign and its currency', () => {
  expect(createSpanish().formatSpokenMoney(-1.5)).toBe('menos 1,50 pesos argentinos');
});

test.each([
  [176, '180\u00a0m'],
  [997, '1\u00a0km'],
  [1240, '1,2\u00a0km'],
])('%d meters show as %s in Spanish', (distanceM, expectedText) => {
  expect(createSpanish().formatDistance(distanceM)).toBe(expectedText);
});

test('a duration can wrap only between its hours and its minutes', () => {
  expect(createEnglish().formatDuration(65)).toBe('1\u00a0h 5\u00a0min');
});

test.each([
  [1, '1 minute'],
  [65, '1 hour 5 minutes'],
  [120, '2 hours'],
])('%d minutes are spoken as %s', (minutes, expectedText) => {
  expect(createEnglish().formatSpokenDuration(minutes)).toBe(expectedText);
});

test('no Spanish message uses a variable that the English one lacks', () => {
  const listVariables = (messages, path = '') =>
    typeof messages === 'string'
      ? (messages.match(/{{\w+}}/g) ?? []).map((variable) => `${path} ${variable}`)
      : Object.entries(messages).flatMap(([key, value]) => listVariables(value, `${path}.${key}`));
  const englishVariables = listVariables(englishMessages);

  expect(
    listVariables(spanishMessages).filter((variable) => !englishVariables.includes(variable)),
  ).toEqual([]);
});
