import type { Line } from '@ochava/contract';

/** Returns the line's long name, or its headsigns if the long name is empty. */
export function getLineTitle({ longName, directions }: Line): string {
  return longName || [...new Set(directions.map(({ headsign }) => headsign))].join(' – ');
}
