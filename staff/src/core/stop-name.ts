import type { Stop } from '@ochava/contract';

/** Adds the number on the sign, because the stops of one corner share their name. */
export function formatStopName({ name, code, isCodeInternal }: Stop): string {
  return isCodeInternal ? name : `${name} (${code})`;
}
