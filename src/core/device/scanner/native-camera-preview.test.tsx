import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeCameraPreview } from './native-camera-preview';

const PHOTO = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };
const mockTakePicture = jest.fn(async () => PHOTO);

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

async function renderPreview(isTorchOn = false) {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  await render(<NativeCameraPreview isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

test('provides no camera before the native view is ready', async () => {
  const { onReady } = await renderPreview();

  expect(onReady).not.toHaveBeenCalled();
});

test('takes photos without a shutter sound', async () => {
  const { onReady } = await renderPreview();
  await fireEvent(screen.getByTestId('camera'), 'cameraReady');

  expect(await onReady.mock.lastCall[0].takePhoto()).toEqual(PHOTO);
  expect(mockTakePicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

test('turns the torch on', async () => {
  await renderPreview(true);

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('reports a camera that cannot start', async () => {
  const { onError } = await renderPreview();

  await fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('limits the picture size on Android only', async () => {
  await renderPreview();

  expect(screen.getByTestId('camera').props.pictureSize).toBe(
    Platform.OS === 'android' ? '1920x1440' : undefined,
  );
});
