import { buildArrival, getInstantIn } from '../../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../../dev/fakes/fake-city';
import { getArrivalDisplay } from './arrival-display';

const NOW = new Date('2026-03-04T15:41:00Z');

jest.useFakeTimers({ now: NOW });

function getDisplayIn(minutes, overrides = {}) {
  return getArrivalDisplay(buildArrival(FAKE_LINES[120], minutes, overrides), NOW);
}

test.each([
  [-1, { kind: 'departed' }],
  [-0.5, { kind: 'arriving' }],
  [0, { kind: 'arriving' }],
  [0.1, { kind: 'countdown', minutes: 1 }],
  [1, { kind: 'countdown', minutes: 1 }],
  [1.1, { kind: 'countdown', minutes: 2 }],
  [59, { kind: 'countdown', minutes: 59 }],
  [59.1, { kind: 'clockTime' }],
  [60, { kind: 'clockTime', time: new Date('2026-03-04T16:41:00Z') }],
])('an arrival in %d minutes is displayed as %j', (minutes, expectedDisplay) => {
  expect(getDisplayIn(minutes)).toMatchObject(expectedDisplay);
});

test('a prediction observed 119 s ago counts down to the predicted time', () => {
  const overrides = { scheduledTime: getInstantIn(4), observedAt: getInstantIn(-119 / 60) };

  expect(getDisplayIn(8, overrides)).toEqual({ kind: 'countdown', minutes: 8, isRealtime: true });
});

test('a prediction observed 121 s ago counts down to the scheduled time', () => {
  const overrides = { scheduledTime: getInstantIn(4), observedAt: getInstantIn(-121 / 60) };

  expect(getDisplayIn(8, overrides)).toEqual({ kind: 'countdown', minutes: 4, isRealtime: false });
});

test.each(['cancelled', 'skipped'])(
  'a %s arrival has its scheduled time and no countdown',
  (status) => {
    expect(getDisplayIn(11, { status })).toEqual({
      kind: status,
      scheduledTime: new Date('2026-03-04T15:52:00Z'),
    });
  },
);

test('a cancelled arrival whose time has passed is departed', () => {
  expect(getDisplayIn(-2, { status: 'cancelled' })).toEqual({ kind: 'departed' });
});
