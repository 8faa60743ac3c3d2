import { getLegMinutes } from './itinerary-facts';

test.each([
  ['09:43:05', '09:44:45'],
  ['09:43:50', '09:45:30'],
])('a walk of 100 s from %s takes 2 minutes', (start, end) => {
  const walk = { mode: 'walk', start: `2026-03-04T${start}Z`, end: `2026-03-04T${end}Z` };

  expect(getLegMinutes(walk)).toBe(2);
});

test('a ride from 9:43:05 to 9:44:45 takes the 1 minute between its clock times', () => {
  const ride = { mode: 'bus', start: '2026-03-04T09:43:05Z', end: '2026-03-04T09:44:45Z' };

  expect(getLegMinutes(ride)).toBe(1);
});
