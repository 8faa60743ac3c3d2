import { getAdjacentTimes } from './trip-timing';

const toInstant = (time: string) => `2026-03-04T${time}:00.000Z`;

test('"Later" starts too late to catch the first bus by skipping the wait at its stop', () => {
  const legs = [
    { mode: 'walk', start: toInstant('09:56'), end: toInstant('10:01') },
    { mode: 'bus', start: toInstant('10:02'), end: toInstant('10:18') },
  ];

  expect(getAdjacentTimes({ kind: 'now' }, [{ legs }]).later.instant).toBe(toInstant('09:58'));
});
