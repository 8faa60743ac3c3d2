import { createVehicleAlarm, listActiveAlarms } from '@/features/alarms/domain/alarm';

import { buildArrival, getInstantIn } from '../../../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../../../dev/fakes/fake-city';
import {
  buildBusLeg,
  buildItinerary,
  buildLeg,
  type GridPosition,
} from '../../../../test/guidance/grid-itinerary';
import {
  createBusRider,
  createRiderAfter,
  GuidedRider,
} from '../../../../test/guidance/guided-rider';
import { evaluateAlarms } from './evaluate-alarms';

describe('guidance alarms', () => {
  function listFiredTargets(rider: GuidedRider) {
    return rider.alarmEvents.map(({ alarm }) => alarm.targetName);
  }

  describe('on a route that passes within 300 m of the alighting stop ten stops early', () => {
    const outboundStops = [500, 900, 1300, 1700, 2100, 2500].map((northM): GridPosition => [
      0,
      northM,
    ]);
    const inboundStops = [2100, 1700, 1300, 900].map((northM): GridPosition => [150, northM]);
    const loopItinerary = buildItinerary([
      buildBusLeg({
        path: [
          [0, 0],
          [0, 2500],
          [150, 2500],
          [150, 500],
        ],
        stops: [...outboundStops, ...inboundStops],
        minutes: [0, 15],
      }),
      buildLeg({
        path: [
          [150, 500],
          [700, 500],
        ],
        minutes: [15, 22],
      }),
    ]);

    test('gives no "Next stop is yours" on the early pass', () => {
      const rider = new GuidedRider(loopItinerary, [0, 0]);

      rider.rideThrough([0, 2500], [150, 2500], [150, 900]);

      expect(rider.takeAnnouncedKinds()).not.toContain('finalApproach');
    });

    test('fires no alighting alarm on the early pass', () => {
      const rider = createRiderAfter(loopItinerary, [0, 0], [0, 2500], [150, 2500], [150, 900]);

      expect(listFiredTargets(rider)).toEqual([]);
    });

    test('fires the alighting alarm on the final approach', () => {
      const rider = createRiderAfter(loopItinerary, [0, 0], [0, 2500], [150, 2500], [150, 790]);

      expect(listFiredTargets(rider)).toEqual(['Harbor']);
    });
  });

  test('fires the alighting alarm on an estimated final approach', () => {
    const rider = createBusRider(1000);

    rider.waitSeconds(60, { hasSignal: false });

    expect(listFiredTargets(rider)).toEqual(['Harbor']);
  });

  test('sets the alighting alarm again when a fix refutes the estimate that fired it', () => {
    const rider = createBusRider(1000);
    rider.waitSeconds(60, { hasSignal: false });

    rider.rideThrough([0, 1400]);

    expect(listFiredTargets(rider)).toEqual(['Harbor', 'Harbor']);
  });

  test('fires no alighting alarm for a rider who walks along the whole line', () => {
    const rider = createBusRider(0);

    rider.walkThrough([0, 1600]);

    expect(listFiredTargets(rider)).toEqual([]);
  });

  test('fires one alighting alarm for each ride of a trip with a transfer', () => {
    const itinerary = buildItinerary([
      buildBusLeg({
        path: [
          [0, 0],
          [0, 1000],
        ],
        stops: [],
        minutes: [0, 4],
      }),
      buildBusLeg({
        path: [
          [0, 1000],
          [1000, 1000],
        ],
        stops: [],
        minutes: [5, 9],
        toName: 'Zoo',
        toStopId: 'zoo',
      }),
      buildLeg({
        path: [
          [1000, 1000],
          [1000, 1500],
        ],
        minutes: [9, 15],
      }),
    ]);

    const rider = createRiderAfter(itinerary, [0, 0], [0, 1000]);
    rider.waitSeconds(100);

    rider.rideThrough([1000, 1000]);

    expect(listFiredTargets(rider)).toEqual(['Harbor', 'Zoo']);
  });

  test('leaves no alarm active after the arrival', () => {
    const rider = createBusRider(1600);

    rider.walkThrough([400, 1600]);

    expect(listActiveAlarms(rider.alarms)).toEqual([]);
  });

  test('sets no destination alarm for a destination inside the radius', () => {
    const walk = buildLeg({
      path: [
        [0, 0],
        [0, 200],
      ],
      minutes: [0, 3],
    });

    expect(new GuidedRider(buildItinerary([walk]), [0, 0]).alarms).toEqual([]);
  });
});

test('a vehicle alarm whose vehicle left unnoticed ends as departed, not as fired', () => {
  const options = { radiusM: 300, now: new Date() };
  const alarm = createVehicleAlarm(FAKE_STOPS.market, buildArrival(FAKE_LINES[120], 5), options);
  const now = new Date(getInstantIn(10));

  const { alarms } = evaluateAlarms([alarm], null, { fix: null, now, deviceNowMs: now.getTime() });

  expect(alarms).toMatchObject([{ status: 'departed' }]);
});
