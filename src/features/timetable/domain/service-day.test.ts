import { calculateHeadway, groupByHour } from './service-day';

const toInstant = (time: string) => new Date(`2026-03-04T${time}:00Z`);
const buildDepartures = (...times: string[]) =>
  times.map((time) => ({ departureTime: toInstant(time).toISOString() }));
const DEPARTURES = buildDepartures('06:00', '07:00', '07:10', '07:24', '07:32', '07:42', '09:00');

test('during service, the headway covers the coming hour', () => {
  expect(calculateHeadway(DEPARTURES.slice(0, -1), toInstant('07:05'))).toEqual({
    minMinutes: 8,
    maxMinutes: 14,
    isCurrent: true,
  });
});

test('outside service, the headway omits the extremes of the day', () => {
  expect(calculateHeadway(DEPARTURES, toInstant('05:00'))).toEqual({
    minMinutes: 10,
    maxMinutes: 60,
    isCurrent: false,
  });
});

test('two departures have no headway', () => {
  expect(calculateHeadway(buildDepartures('06:00', '18:00'), toInstant('07:00'))).toBeNull();
});

test('the same clock hour on both sides of midnight forms two rows', () => {
  const departures = [
    { departureTime: '2026-03-04T00:10:00Z' },
    { departureTime: '2026-03-05T00:20:00Z' },
  ];

  expect(groupByHour(departures, '2026-03-04', 'UTC')).toMatchObject([
    { hour: 0, isAfterMidnight: false },
    { hour: 0, isAfterMidnight: true },
  ]);
});
