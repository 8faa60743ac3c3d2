import { createWholeDirectionSegment } from '@ochava/contract';

import { buildAlert, buildBikeStation } from '../../../../dev/fakes/fake-builders';
import {
  BIKE_ITINERARY,
  buildBusLeg,
  buildItinerary,
  buildTrip,
  getInstant,
} from '../../../../test/guidance/grid-itinerary';
import { createBusRider, createRiderAfter } from '../../../../test/guidance/guided-rider';
import type { GuidedBusLeg } from './guided-leg';

const CUT = buildAlert({ start: getInstant(0) });

describe('disruptions', () => {
  test('announces a cancelled bus once across polls', () => {
    const rider = createBusRider(0);

    rider.receiveServiceData({ trips: [buildTrip({ status: 'cancelled' })] });
    rider.receiveServiceData({ trips: [buildTrip({ status: 'cancelled' })] });

    expect(rider.takeAnnouncedKinds()).toEqual(['cancelled']);
  });

  test('announces a boarding stop that the bus will skip', () => {
    const rider = createBusRider(0);

    rider.receiveServiceData({ trips: [buildTrip({ status: 'skipped' })] });

    expect(rider.takeAnnouncedKinds()).toEqual(['stopClosed']);
  });

  test('announces that the bus leaves from another platform', () => {
    const rider = createBusRider(0);
    const [{ stopId }] = buildTrip({}).stopTimes;
    const platformChange = {
      from: { stopId, name: 'Bay 1' },
      to: { stopId: 'bay-2', name: 'Bay 2' },
    };

    rider.receiveServiceData({ trips: [buildTrip({ stopId: 'bay-2', platformChange })] });

    expect(rider.takeAnnouncedKinds()).toEqual(['platformChanged']);
  });

  test('announces a missed bus 2 minutes after its predicted departure', () => {
    const rider = createBusRider(0);
    rider.receiveServiceData({ trips: [buildTrip()] });

    rider.waitSeconds(7.5 * 60);

    expect(rider.takeAnnouncedKinds()).toEqual(['missed']);
  });

  test('does not report a delayed bus as missed', () => {
    const rider = createBusRider(0);
    rider.receiveServiceData({ trips: [buildTrip({ arrivalTime: getInstant(20) })] });

    rider.waitSeconds(15 * 60);

    expect(rider.state.disruptions).toEqual([]);
  });

  test('does not report a missed bus while the location is uncertain', () => {
    const rider = createBusRider(0);

    rider.waitSeconds(15 * 60, { hasSignal: false });

    expect(rider.state.disruptions).toEqual([]);
  });

  test('clears a missed bus when the rider boards the next one', () => {
    const rider = createBusRider(0);
    rider.waitSeconds(15 * 60);

    rider.rideThrough([0, 200]);

    expect([rider.takeAnnouncedKinds(), rider.state.disruptions]).toEqual([
      ['missed', 'checkVehicle', 'ride'],
      [],
    ]);
  });

  test('announces an arriving bus once before boarding', () => {
    const rider = createBusRider(0);
    rider.receiveServiceData({
      trips: [buildTrip({ arrivalTime: getInstant(5.5) }, getInstant(4))],
    });

    rider.waitSeconds(80);

    expect(rider.takeAnnouncedKinds()).toEqual(['vehicleArriving']);
  });

  test('announces a new cut during the ride', () => {
    const rider = createBusRider(300);

    rider.receiveServiceData({ alerts: [CUT] });

    expect(rider.takeAnnouncedKinds()).toEqual(['cut']);
  });

  test('announces a cut on an alert that the plan already listed', () => {
    const ride = buildBusLeg({
      path: [
        [0, 0],
        [0, 800],
      ],
      stops: [],
      minutes: [2, 5],
      alertIds: [CUT.id],
    });
    const rider = createRiderAfter(buildItinerary([ride]), [0, 0]);

    rider.receiveServiceData({ alerts: [CUT] });

    expect(rider.takeAnnouncedKinds()).toEqual(['cut']);
  });

  test('announces an alighting stop that a cached alert closes', () => {
    const rider = createBusRider(300);
    const { lineId, directionId, toStopId } = rider.state.legs[1] as GuidedBusLeg;
    const segment = {
      ...createWholeDirectionSegment({ lineId, directionId }),
      closedStopIds: [toStopId],
    };
    const detour = { ...CUT, kind: 'detour' as const, affectedSegments: [segment] };

    rider.receiveServiceData({ alerts: null, cachedAlerts: [detour] });

    expect(rider.takeAnnouncedKinds()).toEqual(['stopClosed']);
  });

  test('keeps a disruption after a failed poll', () => {
    const rider = createBusRider(300);
    rider.receiveServiceData({ alerts: [CUT] });

    rider.receiveServiceData({ alerts: null });

    expect(rider.state.disruptions).toEqual([{ kind: 'cut', legIndex: 1 }]);
  });

  test.each([
    ['noDocks', { id: 'stadium', docks: 0 }],
    ['noDocks', { id: 'stadium', isReturning: false }],
    ['noBikes', { id: 'library', bikes: 0 }],
  ])('announces %s for the station %j', (expectedKind, station) => {
    const rider = createRiderAfter(BIKE_ITINERARY, [-100, 0]);

    rider.receiveServiceData({ stations: [buildBikeStation(station)] });

    expect(rider.takeAnnouncedKinds()).toEqual([expectedKind]);
  });

  test('ignores an empty pickup station once the rider has reached it', () => {
    const rider = createRiderAfter(BIKE_ITINERARY, [-100, 0], [0, 0]);

    rider.receiveServiceData({ stations: [buildBikeStation({ id: 'library', bikes: 0 })] });

    expect(rider.state.disruptions).toEqual([]);
  });
});

describe('a temporary boarding stop', () => {
  const { lineId, directionId, fromStopId, from } = createBusRider(0).state.legs.find(
    ({ mode }) => mode === 'bus',
  ) as GuidedBusLeg;
  const replacementStop = {
    ...from,
    closedStopId: 'closed',
    stopId: fromStopId,
    code: null,
    distanceM: 90,
  };
  const segment = {
    ...createWholeDirectionSegment({ lineId, directionId }),
    closedStopIds: ['closed'],
    replacementStops: [replacementStop],
  };
  const detour = {
    ...CUT,
    kind: 'detour' as const,
    lineIds: [lineId],
    affectedSegments: [segment],
  };

  test('is open while its detour is active', () => {
    const rider = createBusRider(0);
    const trips = [buildTrip({ stopId: 'closed', status: 'skipped' })];

    rider.receiveServiceData({ trips, alerts: [detour] });

    expect(rider.takeAnnouncedKinds()).toEqual([]);
  });

  test('is closed when its detour has ended', () => {
    const rider = createBusRider(0);

    rider.receiveServiceData({ trips: [buildTrip({ stopId: 'closed' })], alerts: [] });

    expect(rider.takeAnnouncedKinds()).toEqual(['stopClosed']);
  });
});
