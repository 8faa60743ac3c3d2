import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../card-scanner';

const PHOTO_QUALITY = 0.8;
/** Without a size, Android uses the sensor's highest resolution. It picks the closest lower one. */
const ANDROID_PICTURE_SIZE = '1920x1440';

export function NativeCameraPreview({
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  function handleCameraReady(): void {
    const cameraView = cameraViewRef.current;
    if (cameraView === null) return;
    onReady({
      takePhoto: () => cameraView.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false }),
    });
  }

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={Platform.OS === 'android' ? ANDROID_PICTURE_SIZE : undefined}
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={handleCameraReady}
      onMountError={onError}
    />
  );
}
