import type { ParkingZone } from '@ochava/contract';

import { findParkingDeadline } from './parking-deadline';

/** Paid from 9:00 to 20:00 on Monday and Tuesday. 2026-03-02 is a Monday. */
const ZONE: ParkingZone = {
  id: 'A',
  name: 'A',
  polygon: [],
  ratePerHour: 2,
  hours: '',
  weeklyIntervals: [
    { startMinute: 540, endMinute: 1200 },
    { startMinute: 1980, endMinute: 2640 },
  ],
};

function findDeadline(now: string, paidUntil: string | null, zone = ZONE) {
  const deadline = findParkingDeadline({ zone, paidUntil, timeZone: 'UTC' }, new Date(now));
  return deadline && `${deadline.kind} ${deadline.time.toISOString().slice(0, 16)}`;
}

test('in free hours, the deadline is the start of the paid hours', () => {
  expect(findDeadline('2026-03-02T07:00Z', null)).toBe('paidHoursStart 2026-03-02T09:00');
});

test('in paid hours, the deadline is the end of the payment', () => {
  expect(findDeadline('2026-03-02T10:00Z', '2026-03-02T11:00Z')).toBe(
    'paymentEnds 2026-03-02T11:00',
  );
});

test('a payment that outlasts the paid hours lasts until they start again', () => {
  expect(findDeadline('2026-03-02T19:30Z', '2026-03-02T20:30Z')).toBe(
    'paidHoursStart 2026-03-03T09:00',
  );
});

test('a payment that has ended gives no deadline', () => {
  expect(findDeadline('2026-03-02T12:00Z', '2026-03-02T11:00Z')).toBeNull();
});

test('a holiday moves the deadline to the next paid day', () => {
  const zone = {
    ...ZONE,
    exceptions: [{ dates: ['2026-03-02'], intervals: [] }],
    lastKnownDate: '2027-12-31',
  };
  expect(findDeadline('2026-03-02T10:00Z', null, zone)).toBe('paidHoursStart 2026-03-03T09:00');
});
