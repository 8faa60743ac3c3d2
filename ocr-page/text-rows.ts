import type { Box } from './connected-components.ts';

const MIN_CHARACTER_SIZE = 16;
const MAX_CHARACTER_SIZE = 110;
const MIN_CHARACTER_COUNT = 7;
/** Bounds the search, which is cubic, on a patterned background. */
const MAX_CANDIDATE_COUNT = 250;

// These are fractions or multiples of the character size.
const SIZE_TOLERANCE = 0.2;
const ALIGNMENT_TOLERANCE = 0.15;
const MAX_CHARACTER_DISTANCE = 3.5;

interface Character {
  readonly x: number;
  readonly y: number;
  /** The longer side of the bounding box, which is near a digit's height at any rotation. */
  readonly size: number;
}

export interface TextRow {
  readonly centerX: number;
  readonly centerY: number;
  /** Clockwise radians from the x axis, within a quarter turn. The text may be upside down. */
  readonly angle: number;
  /** Distance in pixels between the centres of the first and the last character. */
  readonly length: number;
  readonly characterSize: number;
  readonly characterCount: number;
}

function calculateDistance(from: Character, to: Character): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/**
 * Returns the `candidates` on the segment from `first` to `last`, in order, up to the first wide
 * gap.
 */
function collectRun(
  candidates: readonly Character[],
  first: Character,
  last: Character,
): Character[] {
  const length = calculateDistance(first, last);
  const [directionX, directionY] = [(last.x - first.x) / length, (last.y - first.y) / length];
  const aligned = candidates
    .filter(({ x, y }) => {
      const along = (x - first.x) * directionX + (y - first.y) * directionY;
      const across = (y - first.y) * directionX - (x - first.x) * directionY;
      return (
        along > -1 && along < length + 1 && Math.abs(across) < first.size * ALIGNMENT_TOLERANCE
      );
    })
    .sort((left, right) => calculateDistance(first, left) - calculateDistance(first, right));
  const gapIndex = aligned.findIndex(
    (character, index) =>
      calculateDistance(aligned[index - 1] ?? first, character) >
      first.size * MAX_CHARACTER_DISTANCE,
  );
  return gapIndex === -1 ? aligned : aligned.slice(0, gapIndex);
}

function findLongestRun(characters: readonly Character[], first: Character): Character[] {
  const similar = characters.filter(
    ({ size }) => Math.abs(size - first.size) <= first.size * SIZE_TOLERANCE,
  );
  return similar
    .filter((last) => last !== first)
    .map((last) => collectRun(similar, first, last))
    .reduce((longest, run) => (run.length > longest.length ? run : longest), []);
}

function createTextRow(run: readonly Character[], first: Character): TextRow {
  const last = run[run.length - 1] ?? first;
  return {
    centerX: (first.x + last.x) / 2,
    centerY: (first.y + last.y) / 2,
    angle: Math.atan((last.y - first.y) / (last.x - first.x)),
    length: calculateDistance(first, last),
    characterSize: run.reduce((sum, { size }) => sum + size, 0) / run.length,
    characterCount: run.length,
  };
}

/** Finds straight rows of equally sized `boxes` at any angle. A box belongs to at most one row. */
export function findTextRows(boxes: readonly Box[]): TextRow[] {
  const characters = boxes
    .map(({ left, top, width, height }) => ({
      x: left + width / 2,
      y: top + height / 2,
      size: Math.max(width, height),
    }))
    .filter(({ size }) => size >= MIN_CHARACTER_SIZE && size <= MAX_CHARACTER_SIZE)
    .sort((left, right) => right.size - left.size)
    .slice(0, MAX_CANDIDATE_COUNT);
  const runs = characters
    .map((first) => ({ first, run: findLongestRun(characters, first) }))
    .filter(({ run }) => run.length >= MIN_CHARACTER_COUNT)
    .sort((left, right) => right.run.length - left.run.length);

  const rows: TextRow[] = [];
  const assigned = new Set<Character>();
  for (const { first, run } of runs) {
    if (run.some((character) => assigned.has(character))) continue;
    for (const character of run) assigned.add(character);
    rows.push(createTextRow(run, first));
  }
  return rows;
}
