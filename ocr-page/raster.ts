/** One number per pixel, row by row: a luminance image, or a mask of 0 and 1. */
export interface Raster {
  readonly width: number;
  readonly height: number;
  readonly values: Float32Array;
}

/** Returns 0 outside the raster. */
export function getValue({ values }: Raster, index: number): number {
  return values[index] ?? 0;
}

export function createRaster(
  { width, height }: Pick<Raster, 'width' | 'height'>,
  calculateValue: (index: number) => number,
): Raster {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = calculateValue(index);
  return { width, height, values };
}

export function convertToLuminance(image: ImageData): Raster {
  const { data } = image;
  const getChannel = (index: number, channel: number): number => data[index * 4 + channel] ?? 0;
  return createRaster(
    image,
    (index) =>
      0.299 * getChannel(index, 0) + 0.587 * getChannel(index, 1) + 0.114 * getChannel(index, 2),
  );
}

/** Keeps every `step`-th pixel of every `step`-th row. */
export function subsampleRaster(raster: Raster, step: number): Raster {
  const width = Math.ceil(raster.width / step);
  return createRaster({ width, height: Math.ceil(raster.height / step) }, (index) =>
    getValue(raster, (Math.floor(index / width) * raster.width + (index % width)) * step),
  );
}

export function calculateMean({ values }: Raster): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** Transposing lets a second call blur the columns and restore the orientation. */
function blurRowsAndTranspose(raster: Raster, radius: number): Raster {
  const { width, height } = raster;
  const values = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    let windowSum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) windowSum += getValue(raster, y * width + x + radius);
      if (x - radius > 0) windowSum -= getValue(raster, y * width + x - radius - 1);
      const windowLength = Math.min(x + radius, width - 1) - Math.max(x - radius, 0) + 1;
      if (x >= 0) values[x * height + y] = windowSum / windowLength;
    }
  }
  return { width: height, height: width, values };
}

/** Replaces each value with the mean of the square within `radius` pixels of it. */
export function applyBoxBlur(raster: Raster, radius: number): Raster {
  return blurRowsAndTranspose(blurRowsAndTranspose(raster, radius), radius);
}
