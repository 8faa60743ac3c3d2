import type { Point, Step } from '@ochava/contract';

import { calculateTurnDegrees } from './street-graph.ts';

/**
 * A section below this length, such as a crosswalk or the link of a staggered junction, gets no
 * step. Stairs always get one.
 */
const MIN_STEP_DISTANCE_M = 20;
const MAX_STRAIGHT_DEGREES = 25;
const MAX_SLIGHT_TURN_DEGREES = 55;
const MIN_U_TURN_DEGREES = 160;

/** A part of a route that follows one street. */
export interface RouteSection {
  readonly start: Point;
  readonly streetName: string | null;
  readonly startBearing: number;
  readonly endBearing: number;
  readonly distanceM: number;
  readonly hasStairs: boolean;
}

export function getManeuver(fromBearing: number, toBearing: number): Step['maneuver'] {
  const turnDegrees = calculateTurnDegrees(fromBearing, toBearing);
  const isRight = turnDegrees > 0;
  if (Math.abs(turnDegrees) <= MAX_STRAIGHT_DEGREES) return 'straight';
  if (Math.abs(turnDegrees) <= MAX_SLIGHT_TURN_DEGREES) {
    return isRight ? 'slightRight' : 'slightLeft';
  }
  if (Math.abs(turnDegrees) >= MIN_U_TURN_DEGREES) return 'uTurn';
  return isRight ? 'right' : 'left';
}

function isContinuation(previous: RouteSection, next: RouteSection): boolean {
  if (previous.hasStairs !== next.hasStairs) return false;
  const turnDegrees = Math.abs(calculateTurnDegrees(previous.endBearing, next.startBearing));
  if (next.streetName === previous.streetName) return turnDegrees <= MAX_SLIGHT_TURN_DEGREES;
  return next.streetName === null && turnDegrees <= MAX_STRAIGHT_DEGREES;
}

function joinContinuations(sections: readonly RouteSection[]): RouteSection[] {
  const joinedSections: RouteSection[] = [];
  for (const section of sections) {
    const previous = joinedSections.at(-1);
    if (previous && isContinuation(previous, section)) {
      const distanceM = previous.distanceM + section.distanceM;
      joinedSections.splice(-1, 1, { ...previous, endBearing: section.endBearing, distanceM });
    } else {
      joinedSections.push(section);
    }
  }
  return joinedSections;
}

function canAbsorb(previous: RouteSection, next: RouteSection): boolean {
  if (previous.hasStairs !== next.hasStairs) return false;
  return Math.min(previous.distanceM, next.distanceM) < MIN_STEP_DISTANCE_M;
}

/** A short section joins the one before it or, at the start of the route, the one after it. */
function absorbShortSections(sections: readonly RouteSection[]): RouteSection[] {
  const keptSections: RouteSection[] = [];
  for (const section of sections) {
    const previous = keptSections.at(-1);
    if (!previous || !canAbsorb(previous, section)) {
      keptSections.push(section);
      continue;
    }
    const longerSection = previous.distanceM >= section.distanceM ? previous : section;
    const distanceM = previous.distanceM + section.distanceM;
    keptSections.splice(-1, 1, { ...longerSection, start: previous.start, distanceM });
  }
  return keptSections;
}

/** The first and last step include the distance between the street and the route's end points. */
export function buildSteps(
  sections: readonly RouteSection[],
  ends: { readonly start: Point; readonly startOffsetM: number; readonly endOffsetM: number },
): Step[] {
  const stepSections = joinContinuations(absorbShortSections(joinContinuations(sections)));
  return stepSections.map((section, index) => {
    const previous = stepSections[index - 1];
    const { lat, lon } = previous ? section.start : ends.start;
    const startOffsetM = previous ? 0 : ends.startOffsetM;
    const endOffsetM = index === stepSections.length - 1 ? ends.endOffsetM : 0;
    return {
      maneuver: previous ? getManeuver(previous.endBearing, section.startBearing) : 'depart',
      streetName: section.streetName,
      bearing: section.startBearing,
      distanceM: Math.round(startOffsetM + section.distanceM + endOffsetM),
      ...(section.hasStairs && { hasStairs: true }),
      lat,
      lon,
    };
  });
}
