import { createWholeDirectionSegment } from '@ochava/contract';

import { buildAlert, buildArrival } from '../../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../../dev/fakes/fake-city';
import { buildDetour } from '../../../test/support/build-detour';
import { groupArrivals } from './arrival-groups';

const NOW = new Date('2026-03-04T15:41:00Z');
const { 107: LINE_107, 120: LINE_120 } = FAKE_LINES;

jest.useFakeTimers({ now: NOW });

/** Formats each group as "<line> <headsign>: <minutes of each running vehicle>". */
function formatGroups(arrivals, alerts = []) {
  return groupArrivals(arrivals, alerts, NOW).map(
    ({ line, headsign, running }) =>
      `${line.shortName} ${headsign}: ${running.map(({ display }) => display.minutes)}`,
  );
}

test('the arrivals of one line form one group, in order of time', () => {
  const arrivals = [14, 3, 26].map((minutes) => buildArrival(LINE_120, minutes));

  expect(formatGroups(arrivals)).toEqual(['120 South Terminal: 3,14,26']);
});

test('two headsigns of one line form two groups', () => {
  const arrivals = [buildArrival(LINE_120, 3), buildArrival(LINE_120, 5, { headsign: 'Depot' })];

  expect(formatGroups(arrivals)).toEqual(['120 South Terminal: 3', '120 Depot: 5']);
});

test('groups are sorted by their first running vehicle, ignoring a cancelled one', () => {
  const arrivals = [
    buildArrival(LINE_120, 1, { status: 'cancelled' }),
    buildArrival(LINE_120, 9),
    buildArrival(LINE_107, 5),
  ];

  expect(formatGroups(arrivals)).toEqual(['107 Oakwood: 5', '120 South Terminal: 9']);
});

test('a line whose arrivals have all departed has no group', () => {
  expect(formatGroups([buildArrival(LINE_120, -2)])).toEqual([]);
});

test('missing is the earliest cancelled or skipped arrival', () => {
  const arrivals = [
    buildArrival(LINE_120, 20, { status: 'skipped' }),
    buildArrival(LINE_120, 11, { status: 'cancelled' }),
  ];

  const [group] = groupArrivals(arrivals, [], NOW);

  expect(group.missing).toEqual({
    kind: 'cancelled',
    scheduledTime: new Date('2026-03-04T15:52:00Z'),
  });
});

test('a detour that closes the stop removes the countdowns of its line only', () => {
  const arrivals = [buildArrival(LINE_120, 3), buildArrival(LINE_107, 11)];

  expect(formatGroups(arrivals, [buildDetour()])).toEqual([
    '107 Oakwood: 11',
    '120 South Terminal: ',
  ]);
});

test('the closure of a group has the replacement stop', () => {
  const [group] = groupArrivals([buildArrival(LINE_120, 3)], [buildDetour()], NOW);

  expect(group.closure.replacement.name).toBe('Pine St & Market St');
});

test('a group lists a cut of its line', () => {
  const cut = buildAlert();

  const [group] = groupArrivals([buildArrival(LINE_120, 3)], [cut], NOW);

  expect(group.alerts).toEqual([cut]);
});

test('a group does not list the closure of another stop', () => {
  const segment = {
    ...createWholeDirectionSegment({ lineId: '120', directionId: 0 }),
    stopIds: ['4514'],
    closedStopIds: ['4514'],
  };
  const closure = buildAlert({ affectedSegments: [segment] });

  const [group] = groupArrivals([buildArrival(LINE_120, 3)], [closure], NOW);

  expect(group.alerts).toEqual([]);
});
