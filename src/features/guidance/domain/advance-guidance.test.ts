import {
  BIKE_ITINERARY,
  buildBusLeg,
  buildItinerary,
  buildLeg,
  BUS_ITINERARY,
} from '../../../../test/guidance/grid-itinerary';
import {
  createBusRider,
  createRiderAfter,
  createWalkerAfter,
  GuidedRider,
} from '../../../../test/guidance/guided-rider';
import { getInstruction } from './instruction';

describe('progress', () => {
  test('announces each step of a bus trip once', () => {
    const rider = new GuidedRider(BUS_ITINERARY, [-200, -100]);

    rider.walkThrough([0, -100], [0, 0]);
    rider.waitSeconds(120);
    rider.rideThrough([0, 1600]);
    rider.walkThrough([400, 1600]);

    expect(rider.takeAnnouncedKinds().join(' ')).toBe(
      'depart boardNext turn board ride ride ride finalApproach alight depart arrived',
    );
  });

  test('announces each step of a bike trip once', () => {
    const rider = new GuidedRider(BIKE_ITINERARY, [-100, 0]);

    rider.walkThrough([0, 0]);
    rider.rideThrough([0, 1000], [500, 1000]);
    rider.walkThrough([500, 1100]);

    expect(rider.takeAnnouncedKinds().join(' ')).toBe('depart depart turn dock depart arrived');
  });

  test('starts with the boarding instruction when the origin is at the stop', () => {
    const walk = buildLeg({
      path: [
        [-10, 0],
        [0, 0],
      ],
      minutes: [0, 1],
    });
    const ride = buildBusLeg({
      path: [
        [0, 0],
        [0, 800],
      ],
      stops: [[0, 400]],
      minutes: [2, 5],
    });

    const rider = new GuidedRider(buildItinerary([walk, ride]), [-10, 0]);

    expect(rider.takeAnnouncedKinds()).toEqual(['board']);
  });

  test('does not start the final approach while the bus is at the previous stop', () => {
    const rider = createBusRider(1200);

    rider.waitSeconds(20);

    expect(getInstruction(rider.state)).toMatchObject({ kind: 'ride', stopCount: 2 });
  });

  test('announces the final approach of a one-stop ride after boarding', () => {
    const ride = buildBusLeg({
      path: [
        [0, 0],
        [0, 400],
      ],
      stops: [],
      minutes: [1, 2],
    });
    const rider = new GuidedRider(buildItinerary([ride]), [0, 0]);

    rider.rideThrough([0, 200]);

    expect(rider.takeAnnouncedKinds()).toEqual(['board', 'finalApproach']);
  });

  test('matches the outbound pass of a street that the bus travels in both directions', () => {
    const ride = buildBusLeg({
      path: [
        [0, 0],
        [0, 1000],
        [8, 1000],
        [8, 200],
      ],
      stops: [
        [5, 500],
        [0, 1000],
        [8, 500],
      ],
      minutes: [0, 6],
    });

    const rider = createRiderAfter(buildItinerary([ride]), [8, 0], [8, 300]);

    expect(getInstruction(rider.state)).toMatchObject({ kind: 'ride', stopCount: 4 });
  });

  test('ignores one outlier that lies on the route ahead', () => {
    const rider = createBusRider(300);

    rider.reportFix([0, 1400]);
    rider.reportFix([0, 310]);

    expect(rider.state.position.alongM).toBeCloseTo(310);
  });

  test('does not detect boarding when the rider walks to the stop against the direction of the bus', () => {
    const rider = createWalkerAfter([-200, 300], [0, 300], [0, 0]);

    expect(getInstruction(rider.state).kind).toBe('board');
  });

  test('matches the bus leg after a signal loss that began on the walk', () => {
    const rider = createWalkerAfter([-100, -100]);
    rider.waitSeconds(300, { hasSignal: false });

    rider.reportFix([0, 500]);
    rider.rideThrough([0, 700]);

    expect(getInstruction(rider.state)).toMatchObject({ kind: 'ride', stopCount: 3 });
  });
});

describe('uncertain location', () => {
  test('never advances on fixes with an accuracy worse than 50 m', () => {
    const rider = createBusRider(300);

    rider.reportFix([0, 320], 51);
    rider.reportFix([0, 340], 51);

    expect(rider.state.position.alongM).toBeCloseTo(300);
  });

  test('advances on a fix with an accuracy of exactly 50 m', () => {
    const rider = createBusRider(300);

    rider.reportFix([0, 320], 50);

    expect(rider.state.position.alongM).toBeCloseTo(320);
  });

  test('is announced once for consecutive inaccurate fixes', () => {
    const rider = createBusRider(0);

    [80, 120, 60].forEach((accuracyM) => rider.reportFix([0, 0], accuracyM));

    expect(rider.takeAnnouncedKinds()).toEqual(['locationUncertain']);
  });

  test('is announced again after a recovery', () => {
    const rider = createBusRider(0);

    [80, 10, 80].forEach((accuracyM) => rider.reportFix([0, 0], accuracyM));

    expect(rider.takeAnnouncedKinds()).toEqual(['locationUncertain', 'locationUncertain']);
  });

  test('is announced once when fixes stop', () => {
    const rider = createBusRider(0);

    rider.waitSeconds(90, { hasSignal: false });

    expect(rider.takeAnnouncedKinds()).toEqual(['locationUncertain']);
  });
});

describe('final approach without a signal', () => {
  function createRiderWithEstimate() {
    const rider = createBusRider(1000);
    rider.waitSeconds(60, { hasSignal: false });
    return rider;
  }

  test('is estimated from the scheduled speed', () => {
    expect(createRiderWithEstimate().announcements.at(-1)).toMatchObject({
      kind: 'finalApproach',
      isEstimated: true,
    });
  });

  test('leaves the position unchanged', () => {
    expect(createRiderWithEstimate().state.position.alongM).toBeCloseTo(1000);
  });

  test('is not repeated when fixes confirm it', () => {
    const rider = createRiderWithEstimate();
    rider.takeAnnouncedKinds();

    rider.reportFix([0, 1400]);
    rider.rideThrough([0, 1500]);

    expect(rider.takeAnnouncedKinds()).toEqual([]);
  });

  test('is corrected when fixes show that the bus was slower', () => {
    const rider = createRiderWithEstimate();
    rider.takeAnnouncedKinds();

    rider.rideThrough([0, 1100]);

    expect(rider.takeAnnouncedKinds()).toEqual(['estimateCorrection', 'ride']);
  });

  test('is reset when the next bus leg starts', () => {
    const itinerary = buildItinerary([
      buildBusLeg({
        path: [
          [0, 0],
          [0, 1000],
        ],
        stops: [[0, 700]],
        minutes: [0, 4],
      }),
      buildBusLeg({
        path: [
          [0, 1000],
          [2000, 1000],
        ],
        stops: [[1000, 1000]],
        minutes: [5, 9],
      }),
    ]);
    const rider = createRiderAfter(itinerary, [0, 0], [0, 600]);
    rider.waitSeconds(240, { hasSignal: false });

    rider.reportFix([55, 1000]);
    rider.rideThrough([120, 1000]);

    expect(getInstruction(rider.state).kind).not.toBe('finalApproach');
  });

  test('is followed by a count of 1 stop after a correction', () => {
    const rider = createRiderWithEstimate();

    rider.rideThrough([0, 1300]);

    expect(rider.announcements.at(-1)).toMatchObject({ kind: 'ride', stopCount: 1 });
  });
});

describe('off the route', () => {
  test('announces offRoute and backOnRoute once each', () => {
    const rider = createWalkerAfter([-150, -100]);

    rider.walkThrough([-150, -200], [-150, -100]);

    expect(rider.takeAnnouncedKinds()).toEqual(['offRoute', 'backOnRoute']);
  });

  test('announces offRoute when the rider walks the route backward', () => {
    const rider = createWalkerAfter([-50, -100]);

    rider.walkThrough([-200, -100]);
    rider.waitSeconds(20);

    expect(rider.takeAnnouncedKinds()).toEqual(['offRoute']);
  });
});
