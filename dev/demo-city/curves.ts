import { getCyclicItem, getLeftNormal, translatePosition, type Vector } from './geometry.ts';

const SAMPLES_PER_SPAN = 12;

/**
 * Returns a closed Catmull-Rom spline through `controlPoints`, without repeating the first point.
 */
export function createSmoothRing(controlPoints: readonly Vector[]): Vector[] {
  return controlPoints.flatMap((_, index) => sampleSpan(controlPoints, index));
}

/** Returns an open Catmull-Rom spline through `controlPoints`. */
export function createSmoothPath(controlPoints: readonly Vector[]): Vector[] {
  const lastPoint = getCyclicItem(controlPoints, -1);
  const paddedPoints = [getCyclicItem(controlPoints, 0), ...controlPoints, lastPoint];
  const samples = controlPoints.slice(1).flatMap((_, index) => sampleSpan(paddedPoints, index + 1));
  return [...samples, lastPoint];
}

/** Returns a path parallel to `path`. A positive offset moves it to the left. */
export function offsetPath(
  path: readonly Vector[],
  getOffsetM: (pointIndex: number) => number,
): Vector[] {
  return path.map((position, index) => {
    const chord = { from: path[index - 1] ?? position, to: path[index + 1] ?? position };
    return translatePosition(position, getLeftNormal(chord), getOffsetM(index));
  });
}

function sampleSpan(controlPoints: readonly Vector[], startIndex: number): Vector[] {
  const interpolateAxis = (axis: 0 | 1, fraction: number): number => {
    const previous = getCyclicItem(controlPoints, startIndex - 1)[axis];
    const start = getCyclicItem(controlPoints, startIndex)[axis];
    const end = getCyclicItem(controlPoints, startIndex + 1)[axis];
    const next = getCyclicItem(controlPoints, startIndex + 2)[axis];
    const linearTerm = (end - previous) * fraction;
    const quadraticTerm = (2 * previous - 5 * start + 4 * end - next) * fraction ** 2;
    const cubicTerm = (3 * (start - end) + next - previous) * fraction ** 3;
    return start + (linearTerm + quadraticTerm + cubicTerm) / 2;
  };
  return Array.from({ length: SAMPLES_PER_SPAN }, (_, sampleIndex) => {
    const fraction = sampleIndex / SAMPLES_PER_SPAN;
    return [interpolateAxis(0, fraction), interpolateAxis(1, fraction)];
  });
}
