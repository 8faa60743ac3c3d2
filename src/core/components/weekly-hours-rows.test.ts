import { buildWeeklyHoursRows } from './weekly-hours-rows';

const [MONDAY, TUESDAY, FRIDAY, SUNDAY] = [0, 1, 4, 6];

function createInterval(dayIndex: number, startHour: number, endHour: number) {
  return {
    startMinute: (dayIndex * 24 + startHour) * 60,
    endMinute: (dayIndex * 24 + endHour) * 60,
  };
}

/** Formats each row as "<first day index>-<last day index>: <ranges in hours>". */
function formatRows(...intervals: ReturnType<typeof createInterval>[]) {
  return buildWeeklyHoursRows(intervals).map(({ firstDayIndex, lastDayIndex, ranges }) => {
    const hours = ranges.map(([start, end]) => `${start / 60}-${end / 60}`).join(' ');
    return `${firstDayIndex}-${lastDayIndex}: ${hours || 'closed'}`;
  });
}

test('groups consecutive days with the same hours', () => {
  expect(formatRows(createInterval(MONDAY, 9, 17), createInterval(TUESDAY, 9, 17))).toEqual([
    '0-1: 9-17',
    '2-6: closed',
  ]);
});

test('lists both ranges of a day with a midday break', () => {
  expect(formatRows(createInterval(MONDAY, 8, 12), createInterval(MONDAY, 16, 20))).toEqual([
    '0-0: 8-12 16-20',
    '1-6: closed',
  ]);
});

test('lists hours past midnight under the day on which they start', () => {
  expect(formatRows(createInterval(FRIDAY, 20, 26))).toEqual([
    '0-3: closed',
    '4-4: 20-26',
    '5-6: closed',
  ]);
});

test('lists a Sunday night under Sunday', () => {
  expect(formatRows(createInterval(MONDAY, 0, 2), createInterval(SUNDAY, 20, 24))).toEqual([
    '0-5: closed',
    '6-6: 20-26',
  ]);
});

test('splits an interval of several days at each midnight', () => {
  expect(formatRows(createInterval(MONDAY, 6, 82))).toEqual([
    '0-0: 6-24',
    '1-2: 0-24',
    '3-3: 0-10',
    '4-6: closed',
  ]);
});

test('has one row for a place that never closes', () => {
  expect(formatRows(createInterval(MONDAY, 0, 168))).toEqual(['0-6: 0-24']);
});
