import { toWallClock } from '@ochava/contract';

/** Converts an instant to the value of a `datetime-local` input, in the city's `timeZone`. */
export function toInputTime(instant: string | null | undefined, timeZone: string): string {
  return instant ? toWallClock(new Date(instant), timeZone).toISOString().slice(0, 16) : '';
}
