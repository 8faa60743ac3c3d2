import { hash } from 'node:crypto';

/** Returns a pseudorandom number in [0, 1) that depends only on `key`. */
export function getStableFraction(key: string): number {
  return hash('sha256', key, 'buffer').readUInt32BE() / 2 ** 32;
}
