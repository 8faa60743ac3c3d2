import type { BikeStation, WithDistance } from '@ochava/contract';

import {
  type Disruption,
  getCurrentLeg,
  getDeviation,
  type GuidanceState,
  isContinuedByNextLeg,
  isOnBoard,
  isRideUnconfirmed,
  type TourPlace,
} from './guidance-state';
import {
  type GuidedBikeLeg,
  type GuidedBusLeg,
  type GuidedLeg,
  type GuidedStreetLeg,
  isPublicBikeLeg,
  listRemainingStops,
  listRemainingTurns,
} from './guided-leg';
import { getInstruction, getRouteInstruction, type Instruction } from './instruction';
import { getContinuousTrack } from './motion';

const TURN_NOTICE_DISTANCE_M = { walk: 35, bike: 80 };
const LEG_START_DISTANCE_M = 25;
const AT_STOP_DISTANCE_M = 110;
/** Remaining stop counts up to this value are all announced. Above it, only its multiples are. */
const STOP_COUNT_INTERVAL = 5;

export type Announcement =
  | Instruction
  | { readonly kind: 'depart'; readonly leg: GuidedStreetLeg }
  | { readonly kind: 'boardNext'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'vehicleArriving'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'checkVehicle'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'alight'; readonly leg: GuidedBusLeg; readonly isConditional: boolean }
  | { readonly kind: 'nextStop'; readonly stopName: string }
  | {
      readonly kind: 'bikeTimeEnding';
      readonly remainingMinutes: number;
      readonly station: WithDistance<BikeStation> | null;
    }
  | { readonly kind: 'start' }
  | { readonly kind: 'tourPlace'; readonly place: TourPlace; readonly isLast: boolean }
  | { readonly kind: 'rerouted' }
  /** The result in `state.replanning`. */
  | { readonly kind: 'replanning' }
  | { readonly kind: 'dock'; readonly leg: GuidedBikeLeg }
  | { readonly kind: 'locationUncertain' }
  | { readonly kind: 'backOnRoute' }
  | { readonly kind: 'estimateCorrection' }
  | { readonly kind: 'disruption'; readonly disruption: Disruption };

export interface GuidanceUpdate {
  readonly state: GuidanceState;
  readonly announcements: readonly Announcement[];
}

/** Lists the turns whose notice distance the rider has reached since `previousAlongM`. */
function listTurnAnnouncements(
  leg: GuidedStreetLeg,
  previousAlongM: number,
  alongM: number,
): Announcement[] {
  const noticeM = TURN_NOTICE_DISTANCE_M[leg.mode];
  return listRemainingTurns(leg, Math.max(alongM, previousAlongM + noticeM))
    .filter((turn) => turn.alongM <= alongM + noticeM)
    .map((turn) => ({ kind: 'turn', leg, step: turn.step, distanceM: turn.alongM - alongM }));
}

export function listLegStartAnnouncements(state: GuidanceState): Announcement[] {
  const leg = getCurrentLeg(state);
  if (!leg || leg.mode === 'bus') return [getRouteInstruction(state)];

  const announcements: Announcement[] = [
    { kind: 'depart', leg },
    ...listTurnAnnouncements(leg, -Infinity, state.position.alongM),
  ];
  const nextLeg = state.legs[state.position.legIndex + 1];
  if (nextLeg?.mode === 'bus') announcements.push({ kind: 'boardNext', leg: nextLeg });
  return announcements;
}

function listLegEndAnnouncements(state: GuidanceState, leg: GuidedLeg): Announcement[] {
  if (leg.mode === 'bike') return isPublicBikeLeg(leg) ? [{ kind: 'dock', leg }] : [];
  if (leg.mode !== 'bus' || !isOnBoard(state)) return [];
  if (isContinuedByNextLeg(state, state.position.legIndex)) return [];
  const wasSignalLost = state.isLocationUncertain || getContinuousTrack(state.track).length === 1;
  const wasAtStop = leg.lengthM - state.position.alongM <= AT_STOP_DISTANCE_M;
  const isConditional = isRideUnconfirmed(state) || !wasAtStop || wasSignalLost;
  return [{ kind: 'alight', leg, isConditional }];
}

function listStopCountAnnouncements(
  previous: Instruction,
  current: Extract<Instruction, { kind: 'ride' }>,
  alongM: number,
): Announcement[] {
  const { stopCount, leg } = current;
  if (previous.kind === 'ride' && previous.stopCount === stopCount) return [];

  const [nextStop] = listRemainingStops(leg, alongM);
  const isSpokenCount =
    previous.kind !== 'ride' ||
    stopCount < STOP_COUNT_INTERVAL ||
    stopCount % STOP_COUNT_INTERVAL === 0;
  return [
    ...(nextStop && !current.isConditional
      ? [{ kind: 'nextStop', stopName: nextStop.name } as const]
      : []),
    ...(isSpokenCount ? [current] : []),
  ];
}

function listRideAnnouncements(previousState: GuidanceState, state: GuidanceState): Announcement[] {
  const previous = getRouteInstruction(previousState);
  const current = getRouteInstruction(state);
  if (previous.kind === 'finalApproach') {
    if (current.kind === 'finalApproach') return [];
    return [{ kind: 'estimateCorrection' }, current];
  }
  if (current.kind === 'finalApproach' && state.estimatedLegIndex === state.position.legIndex) {
    // The final approach is announced once per leg, so after a correction the count continues.
    return [{ kind: 'ride', leg: current.leg, stopCount: 1, isConditional: current.isConditional }];
  }
  if (current.kind !== 'ride') return previous.kind === current.kind ? [] : [current];
  if (getDeviation(state) !== null) return [];
  return listStopCountAnnouncements(previous, current, state.position.alongM);
}

/** Lists the announcements for the progress from `previous` to `current`. */
export function listProgressAnnouncements(
  previous: GuidanceState,
  current: GuidanceState,
): Announcement[] {
  const previousLeg = getCurrentLeg(previous);
  if (!previousLeg) return [];

  if (current.position.legIndex !== previous.position.legIndex) {
    // After a signal loss the position can be far along the new leg, where "alight" would be wrong.
    const isAtLegStart = current.position.alongM === 0;
    const legEndAnnouncements = isAtLegStart ? listLegEndAnnouncements(previous, previousLeg) : [];
    return [...legEndAnnouncements, ...listLegStartAnnouncements(current)];
  }
  return previousLeg.mode === 'bus'
    ? listRideAnnouncements(previous, current)
    : listTurnAnnouncements(previousLeg, previous.position.alongM, current.position.alongM);
}

/** Lists the warnings, the current instruction and, last because it is a question, the offer. */
export function listStatusAnnouncements(state: GuidanceState): Announcement[] {
  const announcements: Announcement[] = [];
  const [disruption] = state.disruptions;
  const isDeviating = getDeviation(state) !== null;
  if (state.isLocationUncertain) announcements.push({ kind: 'locationUncertain' });
  if (disruption && !isDeviating) announcements.push({ kind: 'disruption', disruption });

  // Near the start of a leg, the initial heading is announced again.
  const isAtLegStart = state.position.alongM < LEG_START_DISTANCE_M && !isDeviating;
  announcements.push(
    ...(isAtLegStart ? listLegStartAnnouncements(state) : [getInstruction(state)]),
  );
  if (state.replanning?.status === 'offered') announcements.push({ kind: 'replanning' });
  return announcements;
}
