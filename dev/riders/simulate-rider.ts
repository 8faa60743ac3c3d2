import {
  type Coordinate,
  createPolyline,
  type Line,
  projectOntoPolyline,
  slicePolyline,
  toCoordinate,
} from '@ochava/contract';

import { getLegDurationMs, type GuidedLeg } from '@/features/guidance/domain/guided-leg';

import {
  type GenerateNumber,
  interpolateDistances,
  listUnplannedStopDistances,
  locateDistances,
  simulateVehicle,
  simulateWalk,
  type TruePosition,
} from './movement';
import type { RiderKind } from './rider-kinds';

const FINAL_WAIT_SECONDS = 120;
const OTHER_BUS_WAIT_SECONDS = { min: 30, max: 240 };
const MISSED_BUS_WAIT_SECONDS = 420;
const ALIGHTING_SECONDS = 8;
const EARLIER_BUS_LEAD_MS = 600_000;
const UNPLANNED_RIDE_M = { min: 400, max: 900 };
const UNPLANNED_WALK_M = { min: 300, max: 500 };

/** The accuracy that a phone reports while its rider waits without a signal. */
export const COARSE_ACCURACY_M = 80;

export interface Journey {
  readonly startMs: number;
  /** One position per second from `startMs`. */
  readonly positions: readonly TruePosition[];
}

interface Scenario {
  readonly legs: readonly GuidedLeg[];
  readonly lines: readonly Line[];
  readonly startMs: number;
  readonly generateNumber: GenerateNumber;
}

/** Follows the plan up to the end of `lastLegIndex`. A delayed rider takes a later bus. */
function followPlan(
  { legs, startMs, generateNumber }: Scenario,
  lastLegIndex: number,
  earlyLegIndex = -1,
): TruePosition[] {
  let positions: TruePosition[] = [];
  for (const [legIndex, leg] of legs.slice(0, lastLegIndex + 1).entries()) {
    if (leg.mode !== 'bus') {
      const distancesM = interpolateDistances(0, leg.lengthM, getLegDurationMs(leg) / 1000);
      const label = { legIndex, activity: 'onPlannedStreet' } as const;
      positions = positions.concat(locateDistances(leg.geometry, distancesM, label));
      continue;
    }
    const plannedSeconds = (Date.parse(leg.start) - startMs) / 1000 - positions.length;
    const isTransfer = positions.some(({ activity }) => activity === 'onPlannedLine');
    const minWaitSeconds = isTransfer ? OTHER_BUS_WAIT_SECONDS.min : -Infinity;
    const isPlannedBus = legIndex !== earlyLegIndex && plannedSeconds >= minWaitSeconds;
    const waitSeconds = isPlannedBus
      ? plannedSeconds
      : generateNumber(OTHER_BUS_WAIT_SECONDS.min, OTHER_BUS_WAIT_SECONDS.max);
    const rideM = simulateVehicle(leg, [...leg.stopDistancesM, leg.lengthM], generateNumber);
    positions = positions.concat(
      locateDistances(
        leg.geometry,
        interpolateDistances(0, 0, leg.staysOnBoard ? 0 : waitSeconds),
        {
          legIndex,
          activity: 'waiting',
        },
      ),
      locateDistances(leg.geometry, rideM, { legIndex, activity: 'onPlannedLine' }),
    );
  }
  return positions;
}

function appendHalt(positions: readonly TruePosition[], seconds: number): TruePosition[] {
  const last = positions.at(-1);
  return last ? [...positions, ...Array.from({ length: seconds }, () => last)] : [];
}

/** Returns the line's shape after the ride, or before it in reverse; null if it is too short. */
function findUnplannedPath(
  leg: GuidedLeg,
  lines: readonly Line[],
  side: 'after' | 'before',
): Coordinate[] | null {
  const direction = lines
    .find(({ id }) => id === leg.lineId)
    ?.directions.find(({ directionId }) => directionId === leg.directionId);
  if (!direction) return null;

  const shape = createPolyline(side === 'after' ? direction.shape : [...direction.shape].reverse());
  const { alongM, offsetM } = projectOntoPolyline(shape, side === 'after' ? leg.to : leg.from);
  if (offsetM > 50 || shape.lengthM - alongM < UNPLANNED_RIDE_M.min) return null;
  return slicePolyline(shape, { fromM: alongM, toM: alongM + UNPLANNED_RIDE_M.max });
}

function leaveInVehicle(
  scenario: Scenario,
  [legIndex, leg]: readonly [number, GuidedLeg],
  activity: 'ridingPastStop' | 'ridingAway',
): TruePosition[] | null {
  const isPastStop = activity === 'ridingPastStop';
  const path = findUnplannedPath(leg, scenario.lines, isPastStop ? 'after' : 'before');
  if (!path) return null;
  const distancesM = simulateVehicle(
    leg,
    listUnplannedStopDistances(path),
    scenario.generateNumber,
  );
  return [
    ...(isPastStop ? followPlan(scenario, legIndex) : waitForBus(scenario, legIndex)),
    ...locateDistances(path, distancesM, { legIndex, activity }),
  ];
}

/** Follows the plan until the departure of the ride `legIndex`. */
function waitForBus(scenario: Scenario, legIndex: number): TruePosition[] {
  return followPlan(scenario, legIndex).filter(
    (position) => position.legIndex < legIndex || position.activity === 'waiting',
  );
}

/** Alights up to three stops early, then walks along the line or straight to the planned stop. */
function alightEarly(
  scenario: Scenario,
  [legIndex, leg]: readonly [number, GuidedLeg],
): TruePosition[] | null {
  const { generateNumber } = scenario;
  const stopsM = leg.stopDistancesM
    .filter((stopM) => stopM > UNPLANNED_WALK_M.min && stopM < leg.lengthM - UNPLANNED_WALK_M.min)
    .slice(-3);
  const stopM = stopsM[Math.floor(generateNumber(0, stopsM.length))];
  if (stopM === undefined) return null;

  const ride = followPlan(scenario, legIndex).filter(
    (position) => position.legIndex < legIndex || position.alongM <= stopM + 0.01,
  );
  const rest = slicePolyline(createPolyline(leg.geometry), { fromM: stopM, toM: leg.lengthM });
  const path = generateNumber(0, 1) < 0.5 ? rest : [...rest.slice(0, 1), toCoordinate(leg.to)];
  return [
    ...appendHalt(ride, ALIGHTING_SECONDS),
    ...simulateWalk(path, UNPLANNED_WALK_M.max, { legIndex, activity: 'walkingAway' }),
  ];
}

function simulatePositions(kind: RiderKind, scenario: Scenario): TruePosition[] | null {
  const { legs, generateNumber } = scenario;
  const rides = [...legs.entries()].filter(([, { mode }]) => mode === 'bus');
  const [firstRide] = rides;
  const anyRide = rides[Math.floor(generateNumber(0, rides.length))];
  if (kind === 'followsPlan' || kind === 'takesEarlierBus') {
    const earlyLegIndex = kind === 'takesEarlierBus' ? firstRide?.[0] : undefined;
    return appendHalt(followPlan(scenario, legs.length - 1, earlyLegIndex), FINAL_WAIT_SECONDS);
  }
  if (!firstRide || !anyRide) return null;

  const [legIndex, { geometry, lengthM }] = firstRide;
  const walkAlongLine = (maxM: number): TruePosition[] =>
    simulateWalk(geometry, maxM, { legIndex, activity: 'walkingAway' });
  const missBus = (): TruePosition[] =>
    appendHalt(waitForBus(scenario, legIndex), MISSED_BUS_WAIT_SECONDS);

  switch (kind) {
    case 'staysOnBoard':
      return leaveInVehicle(scenario, anyRide, 'ridingPastStop');
    case 'getsOffEarly':
      return alightEarly(scenario, anyRide);
    case 'missesBus':
      return appendHalt([...missBus(), ...walkAlongLine(90)], FINAL_WAIT_SECONDS);
    case 'takesOppositeDirection':
      return leaveInVehicle(scenario, firstRide, 'ridingAway');
    case 'walksAlongLine':
      if (lengthM < UNPLANNED_WALK_M.min) return null;
      return [...waitForBus(scenario, legIndex), ...walkAlongLine(UNPLANNED_WALK_M.max)];
    case 'losesSignalWhileWaiting':
      return missBus().map((position) =>
        position.activity === 'waiting'
          ? { ...position, activity: 'waitingWithoutSignal' }
          : position,
      );
  }
}

/** Returns null if the trip does not allow that behaviour, such as staying on at a terminus. */
export function simulateRider(kind: RiderKind, scenario: Scenario): Journey | null {
  const startMs = scenario.startMs - (kind === 'takesEarlierBus' ? EARLIER_BUS_LEAD_MS : 0);
  const positions = simulatePositions(kind, { ...scenario, startMs });
  return positions && { startMs, positions };
}
