import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { getLocalMinute, isOpenAtMinute } from '@ochava/contract';

import { createHoursParser } from './parse-hours.ts';

function parseWeeklyIntervals(hours: string) {
  return createHoursParser({ countryCode: 'AR' })(hours).weeklyIntervals;
}

/** Parses `hours` in a build of 2026-06-01. */
function parseSchedule(context: TestContext, hours: string, calendar = {}) {
  context.mock.timers.enable({ apis: ['Date'], now: new Date('2026-06-01T12:00:00Z') });
  return createHoursParser({ countryCode: 'AR', ...calendar })(hours);
}

function isOpenAt(schedule, localTime: string) {
  return isOpenAtMinute(schedule, getLocalMinute(new Date(`${localTime}Z`), 'UTC'));
}

/** Returns the intervals of `hours` in hours since Monday 00:00. */
function parseHourRanges(hours: string) {
  return parseWeeklyIntervals(hours)?.map(
    ({ startMinute, endMinute }) => `${startMinute / 60}-${endMinute / 60}`,
  );
}

test('a day with two time ranges gives two intervals', () => {
  assert.deepEqual(parseHourRanges('Tu 08:00-13:00,16:30-21:00'), ['32-37', '40.5-45']);
});

test('hours past midnight are one interval', () => {
  assert.deepEqual(parseHourRanges('Mo 20:00-02:00'), ['20-26']);
});

test('Sunday night continues on Monday morning', () => {
  assert.deepEqual(parseHourRanges('Su 20:00-02:00'), ['0-2', '164-168']);
});

test('24/7 covers the week', () => {
  assert.deepEqual(parseHourRanges('24/7'), ['0-168']);
});

test('blank hours are unknown', () => {
  assert.equal(parseWeeklyIntervals(''), null);
});

test('hours that are only a comment are unknown', () => {
  assert.equal(parseWeeklyIntervals('"on appointment"'), null);
});

test('a closed date in the week of the build does not close that weekday permanently', (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: new Date('2026-12-22T12:00:00Z') });

  assert.deepEqual(parseHourRanges('Fr 09:00-17:00; Dec 25 off'), ['105-113']);
});

for (const hours of [
  'Su 09:00-13:00; PH off',
  'Su,PH 09:00-13:00',
  'PH,Su 09:00-13:00',
  'Su 09:00-13:00, PH 10:00-12:00',
]) {
  test(`the usual week has no holiday in ${hours}`, () => {
    assert.deepEqual(parseHourRanges(hours), ['153-157']);
  });
}

for (const [hours, localTime, expectedIsOpen] of [
  ['Mo-Fr 09:00-17:00; PH off', '2026-07-08T10:00', true],
  ['Mo-Fr 09:00-17:00; PH off', '2026-07-09T10:00', false],
  ['Mo-Fr 09:00-17:00; PH off', '2027-05-25T10:00', false],
  ['Su,PH 09:00-13:00', '2026-07-09T10:00', true],
  ['Mo-Su 09:00-17:00; Dec-Feb 09:00-21:00', '2027-01-15T20:00', true],
  ['Mo-Su 09:00-17:00; Dec-Feb 09:00-21:00', '2027-03-01T20:00', false],
  ['Dec-Mar 20:00-02:00', '2027-01-15T01:00', true],
  ['Mo-Su,PH 08:00-02:00', '2026-07-09T01:00', true],
  ['Mo-Su 09:00-17:00; Su,PH off', '2026-07-09T10:00', false],
  ['Mo-Su 09:00-17:00; Su,PH off', '2026-07-08T10:00', true],
  ['24/7; Dec 25 off', '2026-12-25T12:00', false],
] as const) {
  test(`${hours} is ${expectedIsOpen ? 'open' : 'closed'} at ${localTime}`, (context) => {
    assert.equal(isOpenAt(parseSchedule(context, hours), localTime), expectedIsOpen);
  });
}

for (const [hours, expectedStates] of [
  ['Mo-Fr 09:00-17:00; PH off', [true, false]],
  ['Su,PH 09:00-13:00', [false, true]],
  ['PH,Sa-Su 09:00-13:00', [false, true]],
  ['Su 09:00-13:00, PH 09:00-11:00,12:00-13:00', [false, true]],
] as const) {
  test(`the city's own holidays replace the country's in ${hours}`, (context) => {
    const schedule = parseSchedule(context, hours, { holidays: ['2026-07-10', '2026-12-25'] });

    const states = ['2026-07-09T10:00', '2026-07-10T10:00'].map((time) => isOpenAt(schedule, time));

    assert.deepEqual(states, expectedStates);
  });
}

test("hours with PH are known until the end of the last year of the city's holidays", (context) => {
  const calendar = { countryCode: 'UY', holidays: ['2026-07-18'] };

  assert.equal(parseSchedule(context, '24/7; PH off', calendar).lastKnownDate, '2026-12-31');
});

test('refuses PH in a country whose holidays are not known', (context) => {
  context.mock.method(console, 'error', () => undefined);

  assert.throws(() => parseSchedule(context, '24/7; PH off', { countryCode: 'UY' }), /city\.json/);
});

test('hours with solar times are unknown', () => {
  assert.equal(parseWeeklyIntervals('sunrise-sunset'), null);
});

for (const [hours, expectedMessage] of Object.entries({
  'Mon-Fri 9-5': /"9-5" may use the 12-hour clock/,
  'Mo-Fr 9:00-5:30': /12-hour clock/,
  'Mo-Fr 9-12,2-6': /"2-6" may use the 12-hour clock/,
  'Mo-Fr 11-10': /12-hour clock/,
  'Mar 09:00-17:00': /write Tu for Tuesday/,
  'Mar 9-17': /write Tu for Tuesday/,
  'Lun 09:00-13:00; Mar-Vie 09:00-17:00': /write Tu for Tuesday/,
  'Do 09:00-13:00': /"do" is another weekday in other languages/,
  'Mo-Fr 08:00-12:00; Mo-Fr 16:00-20:00': /write "Mo-Fr 08:00-12:00,16:00-20:00"/,
  'Mo-Sa 08:00-12:00; Mo-Fr 16:00-20:00': /write "Mo-Sa 08:00-12:00, Mo-Fr 16:00-20:00"/,
  'Mo-Fr 08:00-12:00 Sa 09:00-12:00': /a separator is missing/,
})) {
  test(`refuses ${hours} as ambiguous`, () => {
    assert.throws(() => parseWeeklyIntervals(hours), expectedMessage);
  });
}

for (const [hours, expectedRanges] of Object.entries({
  'Mon 9am-5pm': ['9-17'],
  'Lun 8-20': ['8-20'],
  'Mo 08:00-02:00': ['8-26'],
  'Mo 10:00-10:30': ['10-10.5'],
  'Mo 09:00-17:00; Mar 24 off; Jan 1-3 off': ['9-17'],
  'Mo-Tu 09:00-17:00; Tu 09:00-13:00': ['9-17', '33-37'],
  'Mo-Tu 08:00-12:00, Mo 16:00-20:00': ['8-12', '16-20', '32-36'],
})) {
  test(`reads ${hours}`, () => assert.deepEqual(parseHourRanges(hours), expectedRanges));
}

test('evaluates the holidays of the US across the end of 2028', (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: new Date('2028-06-01T12:00:00Z') });

  const schedule = createHoursParser({ countryCode: 'US' })('Mo-Fr 09:00-17:00; PH off');

  const states = ['2029-01-01T10:00', '2029-01-02T10:00'].map((time) => isOpenAt(schedule, time));
  assert.deepEqual(states, [false, true]);
});
