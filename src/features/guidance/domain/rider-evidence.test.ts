import {
  BIKE_ITINERARY,
  buildBusLeg,
  buildItinerary,
  buildLeg,
  buildTrip,
  getInstant,
  type GridPosition,
  toGridPoint,
} from '../../../../test/guidance/grid-itinerary';
import {
  createBusRider,
  createRiderAfter,
  GuidedRider,
} from '../../../../test/guidance/guided-rider';
import { getInstruction } from './instruction';
import { getProblemKey, isWrongTurn } from './replanning';

function buildNorthwardRide(
  fromM: number,
  toM: number,
  minutes: [number, number],
  stopsM: number[] = [],
) {
  const stops = stopsM.map((northM): GridPosition => [0, northM]);
  return buildBusLeg({
    path: [
      [0, fromM],
      [0, toM],
    ],
    stops,
    minutes,
    tripId: `trip-${fromM}`,
  });
}

describe('a rider who stays on board', () => {
  test('is told so instead of the stop count of a later bus on the same street', () => {
    const itinerary = buildItinerary([
      buildNorthwardRide(0, 1000, [0, 4]),
      buildNorthwardRide(1000, 3000, [30, 38], [2000]),
    ]);
    const rider = createRiderAfter(itinerary, [0, 0], [0, 1000]);
    rider.waitSeconds(60);

    rider.rideThrough([0, 1500]);

    expect(rider.takeAnnouncedKinds()).toEqual(['passedStop']);
  });

  test.each([700, 40])('does not arrive by riding along a final walk of %i m', (walkM) => {
    const walk = buildLeg({
      path: [
        [0, 1000],
        [0, 1000 + walkM],
      ],
      minutes: [4, 13],
    });
    const rider = createRiderAfter(
      buildItinerary([buildNorthwardRide(0, 1000, [0, 4]), walk]),
      [0, 0],
      [0, 1000],
    );

    rider.rideThrough([0, 1800]);

    expect(rider.takeAnnouncedKinds()).toEqual(['passedStop']);
  });

  test('arrives by walking back to a destination that is the passed stop', () => {
    const itinerary = buildItinerary([buildNorthwardRide(0, 1000, [0, 4])]);
    const rider = createRiderAfter(itinerary, [0, 0], [0, 800]);
    rider.state = { ...rider.state, deviation: 'passedStop' };
    rider.rideThrough([0, 1400]);

    rider.walkThrough([0, 1000]);

    expect(rider.takeAnnouncedKinds().at(-1)).toBe('arrived');
  });

  test('needs a whole new route at the next station, not the pathway of the passed one', () => {
    const exit = buildLeg({
      path: [
        [0, 1000],
        [60, 1000],
      ],
      minutes: [4, 6],
      pathway: { kind: 'exit', hasStairs: false, hasLift: false },
    });
    const itinerary = buildItinerary([buildNorthwardRide(0, 1000, [0, 4]), exit]);
    const rider = createRiderAfter(itinerary, [0, 0], [0, 1800]);

    rider.waitSeconds(120);

    expect([getProblemKey(rider.state), isWrongTurn(rider.state)]).toEqual(['deviation 1', false]);
  });

  test('hears "Stay on board" and no alarm if the vehicle continues as the next trip', () => {
    const continuation = {
      ...buildNorthwardRide(1000, 3000, [4, 12], [2000]),
      staysOnBoard: true as const,
    };
    const rider = new GuidedRider(
      buildItinerary([buildNorthwardRide(0, 1000, [0, 4]), continuation]),
      [0, 0],
    );

    rider.rideThrough([0, 1500]);

    expect([rider.takeAnnouncedKinds(), rider.alarmEvents]).toEqual([
      ['board', 'stayOnBoard', 'ride'],
      [],
    ]);
  });
});

describe('a rider who has not boarded', () => {
  test('hears "Location uncertain" and then the missed bus while fixes are coarse', () => {
    const rider = createBusRider(0);
    rider.receiveServiceData({ trips: [buildTrip()] });

    for (let fixCount = 0; fixCount < 125; fixCount++) rider.reportFix([0, 40], 80);

    expect([rider.takeAnnouncedKinds(), rider.alarmEvents]).toEqual([
      ['locationUncertain', 'missed'],
      [],
    ]);
  });

  test('keeps the missed bus notice after walking 90 m along its street', () => {
    const rider = createBusRider(0);
    rider.waitSeconds(8 * 60);

    rider.walkThrough([0, 90]);

    expect([rider.takeAnnouncedKinds(), rider.state.disruptions]).toEqual([
      ['missed'],
      [{ kind: 'missed', legIndex: 1 }],
    ]);
  });

  test('has missed the bus as soon as it reports a position along the ride', () => {
    const rider = createBusRider(0);
    rider.waitSeconds(130);
    const vehiclePosition = { ...toGridPoint([0, 400]), bearing: 0, observedAt: getInstant(6) };
    rider.receiveServiceData({ trips: [{ ...buildTrip(), vehiclePosition }] });

    rider.waitSeconds(2);

    expect(rider.takeAnnouncedKinds()).toEqual(['missed']);
  });

  test('hears no stop count while walking along the line', () => {
    const rider = createBusRider(0);

    rider.walkThrough([0, 450]);

    expect(rider.takeAnnouncedKinds()).toEqual(['walkingSpeed']);
  });

  test('is told to get off a vehicle that goes the other way', () => {
    const rider = createBusRider(0);

    rider.rideThrough([0, -400]);

    expect(rider.takeAnnouncedKinds()).toEqual(['wrongVehicle']);
  });
});

test('a rider who gets off early and walks on hears no stop count', () => {
  const rider = createBusRider(400);

  rider.walkThrough([0, 900]);

  expect(rider.takeAnnouncedKinds().filter((kind) => kind !== 'ride')).toEqual(['walkingSpeed']);
  expect(getInstruction(rider.state)).toMatchObject({ deviation: 'walkingSpeed' });
});

test("a rider who crawls from the stop beside the vehicle's position hears no doubt", () => {
  const rider = createBusRider(0);
  rider.waitSeconds(120);

  for (let northM = 50; northM <= 250; northM += 50) {
    const observedAt = new Date(rider.state.lastAccurateFixMs).toISOString();
    const vehiclePosition = { ...toGridPoint([0, northM]), bearing: 0, observedAt };
    rider.receiveServiceData({ trips: [{ ...buildTrip(), vehiclePosition }] });
    rider.walkThrough([0, northM]);
  }

  expect(rider.takeAnnouncedKinds()).not.toContain('walkingSpeed');
});

test('a delay on board warns that the connection is at risk', () => {
  const itinerary = buildItinerary([
    buildNorthwardRide(0, 1000, [0, 4]),
    buildNorthwardRide(1000, 3000, [6, 14]),
  ]);
  const rider = createRiderAfter(itinerary, [0, 0], [0, 300]);

  rider.waitSeconds(5 * 60);

  expect(rider.takeAnnouncedKinds()).toEqual(['connectionAtRisk']);
});

describe('an alighting stop close behind another', () => {
  function createRiderBeforeStops(stopsM: number[], northM: number) {
    return createRiderAfter(
      buildItinerary([buildNorthwardRide(0, 1000, [0, 4], stopsM)]),
      [0, 0],
      [0, northM],
    );
  }

  test('counts as one stop with it at 4 m', () => {
    expect(getInstruction(createRiderBeforeStops([700, 996], 400).state)).toMatchObject({
      stopCount: 2,
    });
  });

  test('is announced at least 30 s ahead, naming the stop before it', () => {
    expect(getInstruction(createRiderBeforeStops([700, 940], 850).state)).toMatchObject({
      kind: 'finalApproach',
      precedingStopName: 'Stop 2',
    });
  });
});

test('a ride on an own bike ends without a dock', () => {
  const legs = BIKE_ITINERARY.legs
    .filter((leg) => leg.mode === 'bike')
    .map((leg) => ({ ...leg, fromStationId: null, toStationId: null }));
  const rider = new GuidedRider(buildItinerary(legs), [0, 0]);

  rider.rideThrough([0, 1000], [500, 1000]);

  expect(rider.takeAnnouncedKinds()).toEqual(['depart', 'turn', 'arrived']);
});
