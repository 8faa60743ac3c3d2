import { createI18n } from './create-i18n';

test.each([
  ['1:05', 'Sal a la 1:05'],
  ['2:05', 'Sal a las 2:05'],
  ['11:05', 'Sal a las 11:05'],
])('the Spanish article agrees with the time %s', (time, expectedText) => {
  expect(createI18n('es').t('reminders.leaveAt', { time })).toBe(expectedText);
});

test('a value that ends with a period adds no second one to its sentence', () => {
  expect(createI18n('en').t('planning.missedArrival.message', { time: '9 a.m.' })).toMatch(
    / 9 a\.m\.$/,
  );
});
