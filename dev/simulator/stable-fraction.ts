import { hash } from 'node:crypto';

/** A number in [0, 1) that looks random and depends only on `key`. */
export function getStableFraction(key: string): number {
  return hash('sha256', key, 'buffer').readUInt32BE() / 2 ** 32;
}
