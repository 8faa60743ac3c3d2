import type { Itinerary } from '@ochava/contract';

import { type GuidanceState, hasArrived } from './guidance-state';

/** An itinerary that starts later than this gets a reminder instead of guidance. */
const MAX_LEAD_TIME_MS = 60 * 60_000;
/** Displayed times omit seconds, and a vehicle stands at its stop for a moment. */
export const DEPARTURE_TOLERANCE_MS = 60_000;

export type GuidanceStartStatus =
  'ready' | 'alreadyRunning' | 'departed' | 'tooEarly' | 'replacesTrip';

interface StartRequest {
  readonly itinerary: Itinerary;
  readonly guidance: GuidanceState | null;
  readonly now: Date;
}

/** Returns whether the first vehicle's departure time or, without one, the arrival time has passed. */
export function hasDeparted({ legs }: Itinerary, now: Date): boolean {
  const deadline = legs.find(({ mode }) => mode === 'bus')?.start ?? legs.at(-1)?.end;
  return deadline !== undefined && Date.parse(deadline) + DEPARTURE_TOLERANCE_MS < now.getTime();
}

function isTooEarly({ legs: [firstLeg] }: Itinerary, now: Date): boolean {
  return firstLeg !== undefined && Date.parse(firstLeg.start) - now.getTime() > MAX_LEAD_TIME_MS;
}

/** An itinerary's id omits its walks, so every walk has one id, and the destination is compared too. */
function isSameTrip(guidance: GuidanceState, { id, legs }: Itinerary): boolean {
  const guidedEnd = guidance.legs.at(-1)?.to;
  const end = legs.at(-1)?.to;
  return guidance.itineraryId === id && guidedEnd?.lat === end?.lat && guidedEnd?.lon === end?.lon;
}

/** Decides what a request to start guidance does, for the itinerary screen and the voice command. */
export function getGuidanceStartStatus({
  itinerary,
  guidance,
  now,
}: StartRequest): GuidanceStartStatus {
  const isRunning = guidance !== null && !hasArrived(guidance);
  if (isRunning && isSameTrip(guidance, itinerary)) return 'alreadyRunning';
  if (hasDeparted(itinerary, now)) return 'departed';
  if (isTooEarly(itinerary, now)) return 'tooEarly';
  return isRunning ? 'replacesTrip' : 'ready';
}
