import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { CardScanner, Photo, Size } from '../card-scanner';
import { toPermissionDecision, toPermissionStatus } from '../expo-permission';
import { calculateGuideCrop, OCR_IMAGE_SIZE } from './guide-crop';

const JPEG_QUALITY = 0.85;

async function cropToDataUrl(photo: Photo, previewSize: Size): Promise<string> {
  const context = ImageManipulator.manipulate(photo.uri);
  let image: ImageRef | undefined;
  try {
    image = await context
      .crop(calculateGuideCrop(photo, previewSize))
      .resize({ width: OCR_IMAGE_SIZE })
      .renderAsync();
    const { uri, base64 } = await image.saveAsync({
      base64: true,
      compress: JPEG_QUALITY,
      format: SaveFormat.JPEG,
    });
    new File(uri).delete();
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    // Each object holds a native bitmap of tens of megabytes, and a scan takes a photo every second.
    image?.release();
    context.release();
  }
}

export function createNativeCardScanner(): CardScanner {
  return {
    getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      toPermissionDecision(await Camera.requestCameraPermissionsAsync()),
    async readCard({ camera, recognizer, previewSize }) {
      const photo = await camera.takePhoto();
      const imageDataUrl = await cropToDataUrl(photo, previewSize).finally(() => {
        new File(photo.uri).delete();
      });
      return recognizer.recognizeImage(imageDataUrl);
    },
  };
}
