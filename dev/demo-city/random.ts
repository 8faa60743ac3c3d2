import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

const SEED = 4512;

/** Returns a number in [minimum, maximum). */
export type DrawNumber = (minimum: number, maximum: number) => number;

/** Every generator yields the same sequence, so a change to one file leaves the others as they are. */
export function createRandomGenerator(): DrawNumber {
  const generator = mersenne(SEED);
  return (minimum, maximum) => minimum + uniformFloat64(generator) * (maximum - minimum);
}
