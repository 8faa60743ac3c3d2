import type { Step } from '@ochava/contract';

import { getCurrentLeg, type GuidanceState } from './guidance-state';
import {
  countRemainingStops,
  type GuidedBusLeg,
  type GuidedStreetLeg,
  hasBoarded,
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
  | { readonly kind: 'ride'; readonly leg: GuidedBusLeg; readonly stopCount: number }
  | { readonly kind: 'finalApproach'; readonly leg: GuidedBusLeg; readonly isEstimated: boolean }
  | { readonly kind: 'arrived' };

export function getInstruction(state: GuidanceState): Instruction {
  const leg = getCurrentLeg(state);
  if (!leg) return { kind: 'arrived' };

  const { alongM } = state.position;
  if (leg.mode !== 'bus') {
    const [turn] = listRemainingTurns(leg, alongM);
    return turn
      ? { kind: 'turn', leg, step: turn.step, distanceM: turn.alongM - alongM }
      : { kind: 'proceed', leg, distanceM: leg.lengthM - alongM };
  }

  if (state.isFinalApproachEstimated) return { kind: 'finalApproach', leg, isEstimated: true };
  if (!hasBoarded(leg, alongM)) return { kind: 'board', leg };
  const stopCount = countRemainingStops(leg, alongM);
  return stopCount === 1
    ? { kind: 'finalApproach', leg, isEstimated: false }
    : { kind: 'ride', leg, stopCount };
}
