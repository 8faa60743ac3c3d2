import { createI18n } from '@/core/i18n/create-i18n';
import { createFormatters } from '@/core/i18n/formatters';

import { getOpeningSummary } from './opening-summary';

const CITY = { timeZone: 'America/Chicago', currency: 'USD', countryCode: 'US' };
const WEDNESDAY_START_MINUTE = 2 * 24 * 60;
const WEDNESDAY_9_TO_20 = [
  { startMinute: WEDNESDAY_START_MINUTE + 9 * 60, endMinute: WEDNESDAY_START_MINUTE + 20 * 60 },
];

function formatSummary(weeklyIntervals, localTime) {
  const { status, nextChange } = getOpeningSummary(
    { weeklyIntervals },
    {
      formatters: createFormatters(createI18n('en'), CITY),
      now: new Date(`${localTime}-06:00`),
      timeZone: CITY.timeZone,
    },
  );
  return [status, nextChange].filter(Boolean).join(', ');
}

test.each([
  ['2026-03-03T23:00', 'Closed, Opens at 9:00'],
  ['2026-03-04T19:29', 'Open, Closes at 20:00'],
  ['2026-03-04T19:30', 'Closing soon, Closes at 20:00'],
  ['2026-03-04T19:59', 'Closing soon, Closes at 20:00'],
  ['2026-03-05T00:30', 'Closed, Opens Wednesday 9:00'],
])('at %s, the hours Wednesday 9:00-20:00 read "%s"', (localTime, expectedText) => {
  expect(formatSummary(WEDNESDAY_9_TO_20, localTime)).toBe(expectedText);
});

test.each([
  [null, 'Hours unknown'],
  [[], 'Closed'],
])('weeklyIntervals %j reads "%s"', (weeklyIntervals, expectedText) => {
  expect(formatSummary(weeklyIntervals, '2026-03-04T12:00')).toBe(expectedText);
});
