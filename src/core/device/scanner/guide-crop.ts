import type { Size } from '../card-scanner';

/** Side in pixels of the square image that the recognizer is tuned for. */
export const OCR_IMAGE_SIZE = 960;

interface CropRectangle extends Size {
  readonly originX: number;
  readonly originY: number;
}

/**
 * The centred square of `photoSize` that spans the shorter side of the preview.
 *
 * Android rotates a photo by the accelerometer, whose reading is arbitrary while the phone is held
 * flat above a card. A centred square contains the guide frame under every such rotation.
 */
export function calculateGuideCrop(photoSize: Size, previewSize: Size): CropRectangle {
  const previewElongation =
    Math.max(previewSize.width, previewSize.height) /
    Math.min(previewSize.width, previewSize.height);
  const photoLongSide = Math.max(photoSize.width, photoSize.height);
  const side = Math.floor(
    Math.min(photoSize.width, photoSize.height, photoLongSide / previewElongation),
  );
  return {
    originX: Math.floor((photoSize.width - side) / 2),
    originY: Math.floor((photoSize.height - side) / 2),
    width: side,
    height: side,
  };
}
