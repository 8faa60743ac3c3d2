import { getLocales, type Locale } from 'expo-localization';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import type { SpeechPriority } from '../speech-output';
import type { RecognitionRequest } from '../voice';
import { createExpoVoice } from './expo-voice';

const mockListeners = new Map<string, (event: unknown) => void>();
const mockPlayTone = jest.fn();

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: async () => undefined, play: mockPlayTone }),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (eventName: string, listener: () => void) => {
      mockListeners.set(eventName, listener);
      return { remove: () => mockListeners.delete(eventName) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    isRecognitionAvailable: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    setCategoryIOS: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const LOCALES = ['en-US', 'es-ES', 'es-MX', 'es-US'];
const isIos = Platform.OS === 'ios';

function setDeviceLocale(languageTag: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);
}

function setPermission(granted: boolean) {
  const response = { granted } as Awaited<ReturnType<typeof nativeModule.requestPermissionsAsync>>;
  nativeModule.getPermissionsAsync.mockResolvedValue(response);
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(response);
  nativeModule.requestPermissionsAsync.mockResolvedValue(response);
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue(response);
}

function buildUtterance(priority: SpeechPriority) {
  return { text: 'turn', language: 'es', rate: 1, priority } as const;
}

async function startRecognition(
  overrides: Partial<RecognitionRequest> = {},
  voice = createExpoVoice(),
) {
  const result = voice.recognizeSpeech({
    language: 'es',
    isOnlineAllowed: false,
    expectedPhrases: ['Casa'],
    signal: new AbortController().signal,
    onStart: jest.fn(),
    onPartialTranscript: jest.fn(),
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(500);
  return { voice, result };
}

function emitResult(isFinal: boolean, ...transcripts: string[]) {
  mockListeners.get('result')?.({
    isFinal,
    results: transcripts.map((transcript) => ({ transcript })),
  });
}

async function emitEnd() {
  mockListeners.get('end')?.(null);
  await jest.advanceTimersByTimeAsync(500);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockListeners.clear();
  setDeviceLocale('es-MX');
  setPermission(true);
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: LOCALES,
    installedLocales: LOCALES,
  });
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.isRecognitionAvailable.mockReturnValue(true);
});

afterEach(() => jest.clearAllTimers());

test('recognizes on the device, in the locale of the device', async () => {
  await startRecognition();

  expect(nativeModule.start.mock.calls).toMatchObject([
    [{ lang: 'es-MX', requiresOnDeviceRecognition: true, contextualStrings: ['Casa'] }],
  ]);
});

test('passes no expected phrases to an online recognizer', async () => {
  await startRecognition({ isOnlineAllowed: true });

  expect(nativeModule.start.mock.calls).toMatchObject([
    [{ requiresOnDeviceRecognition: false, contextualStrings: [] }],
  ]);
});

test('on iOS, a language other than that of the device counts as online', async () => {
  setDeviceLocale('en-US');

  expect(await createExpoVoice().getRecognitionSupport('es')).toBe(
    isIos ? 'onlineOnly' : 'onDevice',
  );
});

test('on Android, a supported language that is not installed can be downloaded', async () => {
  nativeModule.getSupportedLocales.mockResolvedValue({ locales: LOCALES, installedLocales: [] });

  expect(await createExpoVoice().getRecognitionSupport('es')).toBe(
    isIos ? 'onlineOnly' : 'downloadable',
  );
});

test.each([
  [true, 'onlineOnly'],
  [false, 'none'],
])(
  'with no locale list and isRecognitionAvailable %s, support is %s',
  async (isAvailable, support) => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    nativeModule.isRecognitionAvailable.mockReturnValue(isAvailable);

    expect(await createExpoVoice().getRecognitionSupport('es')).toBe(support);
  },
);

test('returns every alternative of the final result', async () => {
  const { result } = await startRecognition();

  emitResult(true, 'mi saldo', ' mi salto');
  await emitEnd();

  expect(await result).toEqual({ kind: 'recognized', transcripts: ['mi saldo', 'mi salto'] });
});

test.each([
  ['not-allowed', 'denied'],
  ['network', 'failed'],
  ['interrupted', 'noSpeech'],
])('the error "%s" discards a partial result and returns "%s"', async (error, kind) => {
  const { result } = await startRecognition();

  emitResult(false, 'cancela la alarma');
  mockListeners.get('error')?.({ error });
  await emitEnd();

  expect(await result).toEqual({ kind });
});

test('does not record without the permission', async () => {
  setPermission(false);

  const { result } = await startRecognition();

  expect(await result).toEqual({ kind: 'denied' });
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('does not request a permission that is granted', async () => {
  await startRecognition();

  expect(nativeModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test('plays one tone before the recording and one after it', async () => {
  await startRecognition();
  const toneCountWhileRecording = mockPlayTone.mock.calls.length;

  await emitEnd();

  expect([toneCountWhileRecording, mockPlayTone.mock.calls.length]).toEqual([1, 2]);
});

test('ends after a timeout when the module emits no event', async () => {
  const { result } = await startRecognition();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(nativeModule.stop).toHaveBeenCalled();
  expect(await result).toEqual({ kind: 'noSpeech' });
});

test('ends 3 s after an error that no end event follows', async () => {
  await startRecognition();

  mockListeners.get('error')?.({ error: 'not-allowed' });
  await jest.advanceTimersByTimeAsync(3000);

  expect(mockListeners.size).toBe(0);
});

test('aborts when the app goes to the background', async () => {
  await startRecognition();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  expect(nativeModule.abort).toHaveBeenCalled();
});

test('a new recording waits for the end event of an aborted one', async () => {
  const abortController = new AbortController();
  const { voice } = await startRecognition({ signal: abortController.signal });

  abortController.abort();
  await startRecognition({}, voice);
  const startCountBeforeEnd = nativeModule.start.mock.calls.length;
  await emitEnd();
  await jest.advanceTimersByTimeAsync(500);

  expect([startCountBeforeEnd, nativeModule.start.mock.calls.length]).toEqual([1, 2]);
});

test('a recording waits for guidance that is being spoken', async () => {
  const voice = createExpoVoice();
  void voice.speakUtterance(buildUtterance('guidance'));

  await startRecognition({}, voice);

  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('guidance waits for the end of a recording', async () => {
  const { voice } = await startRecognition();

  void voice.speakUtterance(buildUtterance('guidance'));
  const utteranceCountWhileRecording = jest.mocked(Speech.speak).mock.calls.length;
  await emitEnd();

  expect([utteranceCountWhileRecording, jest.mocked(Speech.speak).mock.calls.length]).toEqual([
    0, 1,
  ]);
});

test('an alarm aborts a recording', async () => {
  const { voice, result } = await startRecognition();

  void voice.speakUtterance(buildUtterance('alarm'));
  await emitEnd();

  expect(nativeModule.abort).toHaveBeenCalled();
  expect(await result).toEqual({ kind: 'aborted' });
});
