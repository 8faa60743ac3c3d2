import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../card-scanner';

const PHOTO_QUALITY = 0.8;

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
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={handleCameraReady}
      onMountError={onError}
    />
  );
}
