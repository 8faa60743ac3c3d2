import type { CardScanner, Photo, Size } from '@/core/device/card-scanner';
import type { PermissionStatus } from '@/core/device/permission-status';
import { calculateGuideCrop, OCR_IMAGE_SIZE } from '@/core/device/scanner/guide-crop';

import { createPhotoContext } from './draw-card-photo';

async function cropToDataUrl(photo: Photo, previewSize: Size): Promise<string> {
  const image = new Image();
  image.src = photo.uri;
  await image.decode();
  const { originX, originY, width, height } = calculateGuideCrop(photo, previewSize);
  const context = createPhotoContext({ width: OCR_IMAGE_SIZE, height: OCR_IMAGE_SIZE });
  context.drawImage(image, originX, originY, width, height, 0, 0, OCR_IMAGE_SIZE, OCR_IMAGE_SIZE);
  return context.canvas.toDataURL('image/jpeg');
}

export function createPreviewCardScanner(getPermission: () => PermissionStatus): CardScanner {
  return {
    getPermission: async () => getPermission(),
    requestPermission: async () => getPermission(),
    async readCard({ camera, recognizer, previewSize }) {
      return recognizer.recognizeImage(await cropToDataUrl(await camera.takePhoto(), previewSize));
    },
  };
}
