import type { CaptureOptions } from '../card-scanner';
import { createNativeCardScanner } from './native-card-scanner';

const mockFileUris = new Set<string>();
const mockImage = {
  release: jest.fn(),
  saveAsync: jest.fn(async () => {
    mockFileUris.add('file:///cache/crop.jpg');
    return { uri: 'file:///cache/crop.jpg', base64: 'AAAA' };
  }),
};
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ delete: () => mockFileUris.delete(uri) })),
}));

function createOptions() {
  return {
    camera: {
      takePhoto: async () => {
        mockFileUris.add('file:///cache/photo.jpg');
        return { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };
      },
    },
    recognizer: { recognizeImage: jest.fn().mockResolvedValue({ status: 'partial' }) },
    previewSize: { width: 400, height: 800 },
  } satisfies CaptureOptions;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

test('reads the permission without prompting', async () => {
  expect(await createNativeCardScanner().getPermission()).toBe('undetermined');
});

test('returns the result of the permission request', async () => {
  expect(await createNativeCardScanner().requestPermission()).toBe('denied');
});

test('recognizes the square around the guide frame', async () => {
  const options = createOptions();

  const reading = await createNativeCardScanner().readCard(options);

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 1000,
    width: 2000,
    height: 2000,
  });
  expect(options.recognizer.recognizeImage).toHaveBeenCalledWith('data:image/jpeg;base64,AAAA');
  expect(reading).toEqual({ status: 'partial' });
});

test('deletes the photo and its crop', async () => {
  await createNativeCardScanner().readCard(createOptions());

  expect([...mockFileUris]).toEqual([]);
});

test('deletes the photo when cropping fails', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('out of memory'));

  await expect(createNativeCardScanner().readCard(createOptions())).rejects.toThrow(
    'out of memory',
  );

  expect([...mockFileUris]).toEqual([]);
});

test('deletes the photo and its crop when recognition fails', async () => {
  const options = createOptions();
  options.recognizer.recognizeImage.mockRejectedValue(new Error('no response'));

  await expect(createNativeCardScanner().readCard(options)).rejects.toThrow('no response');

  expect([...mockFileUris]).toEqual([]);
});

test('releases the native bitmaps', async () => {
  await createNativeCardScanner().readCard(createOptions());

  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});
