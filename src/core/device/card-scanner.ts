import type { PermissionStatus } from './permission-status';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Photo extends Size {
  readonly uri: string;
}

export interface Camera {
  readonly takePhoto: () => Promise<Photo>;
}

/** The preview fills its parent and crops the camera's image around the centre. */
export interface CameraPreviewProps {
  readonly isTorchOn: boolean;
  readonly onReady: (camera: Camera) => void;
  readonly onError: () => void;
}

/**
 * The recognition result for one image. `partial` is a row of digits that is cut off or unreadable.
 */
export type CardReading =
  | { readonly status: 'recognized'; readonly number: string }
  | { readonly status: 'partial' | 'too-dark' | 'no-number' };

export interface CardRecognizer {
  readonly recognizeImage: (imageDataUrl: string) => Promise<CardReading>;
}

/** The OCR host runs the recognition page and has no visible output. */
export interface OcrHostProps {
  readonly onReady: (recognizer: CardRecognizer) => void;
  readonly onError: () => void;
}

export interface CaptureOptions {
  readonly camera: Camera;
  readonly recognizer: CardRecognizer;
  /**
   * Size of the camera preview in points. The guide frame is centred in the preview and spans its
   * shorter side.
   */
  readonly previewSize: Size;
}

export interface CardScanner {
  readonly getPermission: () => Promise<PermissionStatus>;
  readonly requestPermission: () => Promise<PermissionStatus>;
  /**
   * Takes one photo, reads the square around the guide frame and deletes the photo.
   * Rejects if the camera or the recognizer fails.
   */
  readonly readCard: (options: CaptureOptions) => Promise<CardReading>;
}
