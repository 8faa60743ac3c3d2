import type { Step } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import type { GuidanceState } from '../domain/guidance-state';
import {
  getPathway,
  getRemainingDurationMs,
  type GuidedBusLeg,
  type GuidedLeg,
} from '../domain/guided-leg';
import { getInstruction } from '../domain/instruction';
import { getDepartureCountdown, roundToMinutes } from '../domain/trip-estimate';
import { formatDeviation, getLegTargetName, getLineValues } from './announcement-text';
import { listBoardingStopDetails } from './stop-text';

/** The three lines of the instruction card. */
interface InstructionText {
  readonly heading: string;
  readonly title: string;
  readonly detail: string;
  /** A self-contained form of the instruction, set if `title` is incomplete without `detail`. */
  readonly summary?: string;
}

export function formatTurn(step: Step, { t }: Formatters): string {
  const maneuver = t(`guidance.maneuvers.${step.maneuver}`);
  if (step.hasStairs) return t('guidance.instruction.stairs', { maneuver });
  const street = step.streetName;
  return street ? t('guidance.instruction.turnOntoStreet', { maneuver, street }) : maneuver;
}

export function formatLegTitle(leg: GuidedLeg, state: GuidanceState, { t }: Formatters): string {
  return leg.mode === 'bus'
    ? formatLineToHeadsign(t, leg.line, leg.headsign)
    : t(`guidance.legTitle.${leg.mode}`, { target: getLegTargetName(leg, state) });
}

/** Returns the instruction for a walk inside a station, and null for any other leg. */
export function formatPathwayTitle(leg: GuidedLeg, { t }: Formatters): string | null {
  const pathway = getPathway(leg);
  if (!pathway) return null;
  return pathway.toPlatformCode
    ? t('planning.pathways.toPlatform', { code: pathway.toPlatformCode })
    : t(`planning.pathways.${pathway.kind}`);
}

function formatBoarding(
  leg: GuidedBusLeg,
  now: Date,
  { t, formatDuration }: Formatters,
): Omit<InstructionText, 'heading'> {
  const { minutes, isRealtime } = getDepartureCountdown(leg, now);
  const stopName = [leg.from.name, ...listBoardingStopDetails(leg, t)].join(', ');
  if (minutes === null) {
    const vehicle = t(`transit.vehicles.${leg.line.vehicleType}`);
    return { title: t('guidance.instruction.wait', { vehicle }), detail: stopName };
  }
  return {
    title:
      minutes > 0
        ? t('guidance.instruction.boardIn', { duration: formatDuration(minutes) })
        : t('guidance.instruction.boardNow'),
    detail: `${stopName} · ${t(isRealtime ? 'transit.realtime' : 'transit.scheduled')}`,
  };
}

export function formatInstruction(
  state: GuidanceState,
  now: Date,
  formatters: Formatters,
): InstructionText {
  const { t, formatDistance, formatDuration } = formatters;
  const instruction = getInstruction(state);
  if (instruction.kind === 'arrived') {
    return {
      heading: t('guidance.instruction.tripComplete'),
      title: t('guidance.instruction.arrived'),
      detail: state.destinationName,
    };
  }

  const { leg } = instruction;
  const isConditional = 'isConditional' in instruction && instruction.isConditional;
  const heading = isConditional
    ? t('guidance.instruction.ifOnBoard', getLineValues(instruction.leg))
    : formatLegTitle(leg, state, formatters);
  const duration = formatDuration(
    roundToMinutes(getRemainingDurationMs(leg, state.position.alongM)),
  );
  const target = getLegTargetName(leg, state);

  switch (instruction.kind) {
    case 'turn': {
      const maneuver = t(`guidance.maneuvers.${instruction.step.maneuver}`);
      const distance = formatDistance(instruction.distanceM);
      return {
        heading,
        title: t('guidance.instruction.turnDistance', { distance }),
        detail: formatTurn(instruction.step, formatters),
        summary: t('guidance.instruction.turn', { maneuver, distance }),
      };
    }
    case 'proceed':
      return {
        heading,
        title:
          formatPathwayTitle(leg, formatters) ??
          t('guidance.instruction.proceed', {
            distance: formatDistance(instruction.distanceM),
          }),
        detail: t('guidance.instruction.remainingTime', { duration }),
      };
    case 'board':
      return { heading, ...formatBoarding(instruction.leg, now, formatters) };
    case 'deviation': {
      const text = formatDeviation(instruction.deviation, leg, state, t);
      return { ...text, summary: text.heading };
    }
    case 'stayOnBoard':
      return {
        heading,
        title: t('guidance.instruction.stayOnBoard'),
        detail: `${target} · ${duration}`,
      };
    case 'ride':
      return {
        heading,
        title: t('guidance.instruction.ride', { count: instruction.stopCount }),
        detail: `${target} · ${duration}`,
      };
    case 'finalApproach':
      return {
        heading,
        title: t(
          instruction.precedingStopName
            ? 'guidance.instruction.finalApproachAfterStop'
            : 'guidance.instruction.finalApproach',
        ),
        detail: `${target} · ${instruction.isEstimated ? t('guidance.instruction.estimated') : duration}`,
      };
  }
}
