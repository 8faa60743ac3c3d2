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

test('no headway is current when only the last departure remains', () => {
  expect(calculateHeadway(DEPARTURES, toInstant('08:00'))).toBeNull();
});

test('a break at night does not count toward the usual headway', () => {
  const hours = ['01', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
  const departures = buildDepartures(...hours.map((hour) => `${hour}:00`));

  expect(calculateHeadway(departures, toInstant('00:00'))).toEqual({
    minMinutes: 60,
    maxMinutes: 60,
    isCurrent: false,
  });
});

describe('a line that runs only at peak hours', () => {
  const departures = buildDepartures('07:00', '07:15', '07:30', '16:00', '16:20', '16:40');

  test('has the headway of the current peak', () => {
    expect(calculateHeadway(departures, toInstant('07:05'))).toEqual({
      minMinutes: 15,
      maxMinutes: 15,
      isCurrent: true,
    });
  });

  test('has no headway during its break', () => {
    expect(calculateHeadway(departures, toInstant('12:00'))).toBeNull();
  });

  test('has no headway for the whole day', () => {
    expect(calculateHeadway(departures, toInstant('05:00'))).toBeNull();
  });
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
