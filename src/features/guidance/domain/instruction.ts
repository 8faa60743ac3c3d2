import type { Step } from '@ochava/contract';

import {
  type Deviation,
  getCurrentLeg,
  getDeviation,
  type GuidanceState,
  isContinuedByNextLeg,
  isRideUnconfirmed,
} from './guidance-state';
import {
  countRemainingStops,
  type GuidedBusLeg,
  type GuidedLeg,
  type GuidedStreetLeg,
  hasBoarded,
  listRemainingStops,
  listRemainingTurns,
} from './guided-leg';

/**
 * The rider's next action. The guidance screen, the home banner and the repeat command render it.
 */
export type Instruction =
  | {
      readonly kind: 'turn';
      readonly leg: GuidedStreetLeg;
      readonly step: Step;
      readonly distanceM: number;
    }
  | { readonly kind: 'proceed'; readonly leg: GuidedStreetLeg; readonly distanceM: number }
  | { readonly kind: 'board'; readonly leg: GuidedBusLeg }
  | {
      readonly kind: 'ride';
      readonly leg: GuidedBusLeg;
      readonly stopCount: number;
      /** True if the rider may be on another vehicle or on none; the instruction then says "if". */
      readonly isConditional: boolean;
    }
  | { readonly kind: 'stayOnBoard'; readonly leg: GuidedBusLeg }
  | {
      readonly kind: 'finalApproach';
      readonly leg: GuidedBusLeg;
      readonly isEstimated: boolean;
      readonly isConditional: boolean;
      /** A stop that is still ahead, because it is too close to the rider's to warn after it. */
      readonly precedingStopName: string | null;
    }
  | { readonly kind: 'deviation'; readonly leg: GuidedLeg; readonly deviation: Deviation }
  | { readonly kind: 'arrived' };

/** Returns the instruction for the confirmed position, regardless of a deviation from it. */
export function getRouteInstruction(state: GuidanceState): Instruction {
  const leg = getCurrentLeg(state);
  if (!leg) return { kind: 'arrived' };

  const { alongM } = state.position;
  if (leg.mode !== 'bus') {
    const [turn] = listRemainingTurns(leg, alongM);
    return turn
      ? { kind: 'turn', leg, step: turn.step, distanceM: turn.alongM - alongM }
      : { kind: 'proceed', leg, distanceM: leg.lengthM - alongM };
  }

  const isEstimated = state.isFinalApproachEstimated;
  const isBoarded = hasBoarded(leg, alongM);
  if (!isBoarded && !isEstimated) return { kind: 'board', leg };
  if (isContinuedByNextLeg(state, state.position.legIndex)) return { kind: 'stayOnBoard', leg };

  const stopCount = countRemainingStops(leg, alongM);
  const isConditional = isRideUnconfirmed(state);
  if (stopCount > 1 && !isEstimated) return { kind: 'ride', leg, stopCount, isConditional };
  return {
    kind: 'finalApproach',
    leg,
    isEstimated,
    isConditional,
    precedingStopName: isEstimated ? null : (listRemainingStops(leg, alongM).at(-1)?.name ?? null),
  };
}

export function getInstruction(state: GuidanceState): Instruction {
  const leg = getCurrentLeg(state);
  const deviation = getDeviation(state);
  return leg && deviation ? { kind: 'deviation', leg, deviation } : getRouteInstruction(state);
}
