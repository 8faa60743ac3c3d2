import { type Disruption, getCurrentLeg, type GuidanceState } from './guidance-state';
import {
  type GuidedBikeLeg,
  type GuidedBusLeg,
  type GuidedLeg,
  type GuidedStreetLeg,
  listRemainingTurns,
} from './guided-leg';
import { getInstruction, type Instruction } from './instruction';

const TURN_NOTICE_DISTANCE_M = { walk: 35, bike: 80 };
const LEG_START_DISTANCE_M = 25;
/** Remaining stop counts up to this value are all announced. Above it, only its multiples are. */
const STOP_COUNT_INTERVAL = 5;

export type Announcement =
  | Instruction
  | { readonly kind: 'depart'; readonly leg: GuidedStreetLeg }
  | { readonly kind: 'boardNext'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'vehicleArriving'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'alight'; readonly leg: GuidedBusLeg }
  | { readonly kind: 'dock'; readonly leg: GuidedBikeLeg }
  | { readonly kind: 'locationUncertain' }
  | { readonly kind: 'offRoute' }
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
  if (!leg || leg.mode === 'bus') return [getInstruction(state)];

  const announcements: Announcement[] = [
    { kind: 'depart', leg },
    ...listTurnAnnouncements(leg, -Infinity, state.position.alongM),
  ];
  const nextLeg = state.legs[state.position.legIndex + 1];
  if (nextLeg?.mode === 'bus') announcements.push({ kind: 'boardNext', leg: nextLeg });
  return announcements;
}

function listLegEndAnnouncements(leg: GuidedLeg): Announcement[] {
  if (leg.mode === 'walk') return [];
  return [leg.mode === 'bus' ? { kind: 'alight', leg } : { kind: 'dock', leg }];
}

function listRideAnnouncements(previousState: GuidanceState, state: GuidanceState): Announcement[] {
  const previous = getInstruction(previousState);
  const current = getInstruction(state);
  if (previous.kind === 'finalApproach') {
    return current.kind === 'finalApproach' ? [] : [{ kind: 'estimateCorrection' }, current];
  }
  if (current.kind === 'finalApproach' && state.estimatedLegIndex === state.position.legIndex) {
    // The final approach is announced once per leg, so after a correction the count continues.
    return [{ kind: 'ride', leg: current.leg, stopCount: 1 }];
  }
  if (previous.kind === 'ride' && current.kind === 'ride') {
    const { stopCount } = current;
    const isSpokenCount = stopCount < STOP_COUNT_INTERVAL || stopCount % STOP_COUNT_INTERVAL === 0;
    return stopCount !== previous.stopCount && isSpokenCount ? [current] : [];
  }
  return previous.kind === current.kind ? [] : [current];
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
    const legEndAnnouncements = isAtLegStart ? listLegEndAnnouncements(previousLeg) : [];
    return [...legEndAnnouncements, ...listLegStartAnnouncements(current)];
  }
  return previousLeg.mode === 'bus'
    ? listRideAnnouncements(previous, current)
    : listTurnAnnouncements(previousLeg, previous.position.alongM, current.position.alongM);
}

/** Lists the location, off-route and disruption warnings, followed by the current instruction. */
export function listStatusAnnouncements(state: GuidanceState): Announcement[] {
  const announcements: Announcement[] = [];
  const [disruption] = state.disruptions;
  if (state.isLocationUncertain) announcements.push({ kind: 'locationUncertain' });
  if (state.isOffRoute) announcements.push({ kind: 'offRoute' });
  else if (disruption) announcements.push({ kind: 'disruption', disruption });

  // Near the start of a leg, the initial heading is announced again.
  const isAtLegStart = state.position.alongM < LEG_START_DISTANCE_M;
  return [
    ...announcements,
    ...(isAtLegStart ? listLegStartAnnouncements(state) : [getInstruction(state)]),
  ];
}
