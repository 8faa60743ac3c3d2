import { applyBoxBlur, calculateMean, createRaster, getValue, type Raster } from './raster.ts';

// Two floors under the local standard deviation keep sensor noise and faint artwork from counting
// as ink: one in luminance levels, and one relative to the mean over the image.
const NOISE_DEVIATION = 8;
const ARTWORK_DEVIATION_RATIO = 0.9;

/** 1 for light ink on a dark card, -1 for dark ink on a light card. */
export type Polarity = 1 | -1;

/** Each pixel's distance from the mean of its surroundings, in standard deviations. */
export function calculateLocalContrast(luminance: Raster, windowRadius: number): Raster {
  const denoised = applyBoxBlur(luminance, 1);
  const means = applyBoxBlur(denoised, windowRadius);
  const squares = createRaster(denoised, (index) => getValue(denoised, index) ** 2);
  const meanSquares = applyBoxBlur(squares, windowRadius);
  const deviations = createRaster(denoised, (index) =>
    Math.sqrt(Math.max(0, getValue(meanSquares, index) - getValue(means, index) ** 2)),
  );
  const minDeviation = Math.max(
    NOISE_DEVIATION,
    ARTWORK_DEVIATION_RATIO * calculateMean(deviations),
  );
  return createRaster(
    denoised,
    (index) =>
      (getValue(denoised, index) - getValue(means, index)) /
      Math.max(getValue(deviations, index), minDeviation),
  );
}

/** Niblack's binarization: ink is what exceeds `threshold` in the direction of `polarity`. */
export function createInkMask(contrast: Raster, polarity: Polarity, threshold: number): Raster {
  return createRaster(contrast, (index) =>
    getValue(contrast, index) * polarity > threshold ? 1 : 0,
  );
}
