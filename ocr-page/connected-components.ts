import type { Raster } from './raster.ts';

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface Component extends Box {
  /** Indexes into the mask in which the component was found. */
  readonly pixelIndexes: readonly number[];
}

/** Flood-fills from `startIndex` and clears the visited pixels in `mask`. */
function extractComponent({ values, width, height }: Raster, startIndex: number): Component {
  const pixelIndexes: number[] = [];
  function visitPixel(index: number): void {
    if (values[index] !== 1) return;
    values[index] = 0;
    pixelIndexes.push(index);
  }

  let [left, top, right, bottom] = [width, height, 0, 0];
  visitPixel(startIndex);
  for (const index of pixelIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    if (y > 0) visitPixel(index - width);
    if (y < height - 1) visitPixel(index + width);
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1, pixelIndexes };
}

/** Returns the 4-connected regions of `mask` that have the value 1. */
export function findComponents(mask: Raster): Component[] {
  const unvisited = { ...mask, values: mask.values.slice() };
  const components: Component[] = [];
  for (let index = 0; index < unvisited.values.length; index++) {
    if (unvisited.values[index] === 1) components.push(extractComponent(unvisited, index));
  }
  return components;
}

export function isTouchingBorder({ left, top, width, height }: Box, raster: Raster): boolean {
  return left === 0 || top === 0 || left + width === raster.width || top + height === raster.height;
}
