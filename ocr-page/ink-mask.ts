import {
  applyBoxBlur,
  calculateMean,
  createRaster,
  getValue,
  type Raster,
  subsampleRaster,
} from './raster.ts';

/** Local statistics vary slowly, so they are computed on a grid of this pitch in pixels. */
const SAMPLE_STEP = 3;

// Two floors under the local standard deviation keep sensor noise and faint artwork from counting
// as ink: one in luminance levels, and one relative to the mean over the image.
const NOISE_DEVIATION = 8;
const ARTWORK_DEVIATION_RATIO = 0.9;

/** The polarity is 1 for light ink on a dark card, and -1 for dark ink on a light card. */
export type Polarity = 1 | -1;

/** Returns each pixel's difference from the local mean, in standard deviations. */
export function calculateLocalContrast(luminance: Raster, windowRadius: number): Raster {
  const denoised = applyBoxBlur(luminance, 1);
  const samples = subsampleRaster(denoised, SAMPLE_STEP);
  const sampleRadius = Math.round(windowRadius / SAMPLE_STEP);
  const means = applyBoxBlur(samples, sampleRadius);
  const squares = createRaster(samples, (index) => getValue(samples, index) ** 2);
  const meanSquares = applyBoxBlur(squares, sampleRadius);
  const deviations = createRaster(samples, (index) =>
    Math.sqrt(Math.max(0, getValue(meanSquares, index) - getValue(means, index) ** 2)),
  );
  const minDeviation = Math.max(
    NOISE_DEVIATION,
    ARTWORK_DEVIATION_RATIO * calculateMean(deviations),
  );
  const { width, height } = denoised;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sampleIndex = Math.floor(y / SAMPLE_STEP) * samples.width + Math.floor(x / SAMPLE_STEP);
      const difference = getValue(denoised, y * width + x) - getValue(means, sampleIndex);
      values[y * width + x] =
        difference / Math.max(getValue(deviations, sampleIndex), minDeviation);
    }
  }
  return { width, height, values };
}

/** Niblack's binarization: ink is what exceeds `threshold` in the direction of `polarity`. */
export function createInkMask(contrast: Raster, polarity: Polarity, threshold: number): Raster {
  return createRaster(contrast, (index) =>
    getValue(contrast, index) * polarity > threshold ? 1 : 0,
  );
}
