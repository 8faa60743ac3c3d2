import { useEffect } from 'react';

import type {
  Camera,
  CameraPreviewProps,
  CardReading,
  CardRecognizer,
  CardScanner,
  OcrHostProps,
} from '@/core/device/card-scanner';
import type { PermissionStatus } from '@/core/device/permission-status';

const NO_NUMBER: CardReading = { status: 'no-number' };
const CAMERA: Camera = {
  takePhoto: async () => ({ uri: 'file:///card.jpg', width: 3, height: 4 }),
};
const RECOGNIZER: CardRecognizer = { recognizeImage: async () => NO_NUMBER };

export class FakeCardScanner implements CardScanner {
  permission: PermissionStatus = 'granted';
  /** One entry is consumed per capture; an `Error` rejects it. Later captures see no number. */
  readings: (CardReading | Error)[] = [];
  captureCount = 0;

  getPermission = async () => this.permission;

  requestPermission = async () => this.permission;

  readCard = async () => {
    this.captureCount += 1;
    const reading = this.readings.shift() ?? NO_NUMBER;
    if (reading instanceof Error) throw reading;
    return reading;
  };
}

export function FakeCameraPreview({ onReady }: CameraPreviewProps) {
  useEffect(() => onReady(CAMERA), [onReady]);
  return null;
}

export function FakeOcrHost({ onReady }: OcrHostProps) {
  useEffect(() => onReady(RECOGNIZER), [onReady]);
  return null;
}
