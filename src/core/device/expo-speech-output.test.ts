import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createExpoSpeechOutput } from './expo-speech-output';
import type { SpeechPriority, Utterance } from './speech-output';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => undefined) }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn(), setAudioSessionActiveIOS: jest.fn() },
}));

const speakMock = jest.mocked(Speech.speak);
const audioSessionMock = jest.mocked(ExpoSpeechRecognitionModule);

function buildUtterance(text: string, priority: SpeechPriority = 'guidance'): Utterance {
  return { text, priority, language: 'es', rate: 1.5 };
}

function queueUtterances(...utterances: Utterance[]) {
  const output = createExpoSpeechOutput();
  utterances.forEach((utterance) => void output.speakUtterance(utterance));
  return output;
}

function getStartedTexts() {
  return speakMock.mock.calls.map(([text]) => text);
}

async function finishUtterances(count: number) {
  for (let index = 0; index < count; index++) {
    await jest.advanceTimersByTimeAsync(0);
    (speakMock.mock.lastCall?.[1]?.onDone as () => void)();
    await jest.advanceTimersByTimeAsync(0);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('passes the rate and a language without a region', () => {
  queueUtterances(buildUtterance('hola'));

  expect(speakMock).toHaveBeenCalledWith(
    'hola',
    expect.objectContaining({ language: 'es', rate: 1.5 }),
  );
});

test('plays one utterance at a time', () => {
  queueUtterances(buildUtterance('first'), buildUtterance('second'));

  expect(getStartedTexts()).toEqual(['first']);
});

test('plays a reply before queued guidance', async () => {
  queueUtterances(
    buildUtterance('first'),
    buildUtterance('second'),
    buildUtterance('reply', 'reply'),
  );

  await finishUtterances(2);

  expect(getStartedTexts()).toEqual(['first', 'reply', 'second']);
});

test('interrupts guidance for an alarm, then restarts it', async () => {
  queueUtterances(buildUtterance('turn'), buildUtterance('alarm', 'alarm'));

  await finishUtterances(1);

  expect(getStartedTexts()).toEqual(['turn', 'alarm', 'turn']);
});

test('stopSpeaking keeps only the alarms', async () => {
  const output = queueUtterances(
    buildUtterance('first', 'alarm'),
    buildUtterance('turn'),
    buildUtterance('second', 'alarm'),
  );

  await output.stopSpeaking();
  await finishUtterances(2);

  expect(getStartedTexts()).toEqual(['first', 'second']);
});

test('continues after a timeout when the engine calls no callback', async () => {
  queueUtterances(buildUtterance('first'), buildUtterance('second'));

  await jest.advanceTimersByTimeAsync(6000);

  expect(getStartedTexts()).toEqual(['first', 'second']);
});

test('selects the audio category that ignores the silent switch, on iOS only', () => {
  queueUtterances(buildUtterance('turn'));

  const categories = audioSessionMock.setCategoryIOS.mock.calls.map(([{ category }]) => category);
  expect(categories).toEqual(Platform.OS === 'ios' ? ['playback'] : []);
});

test('deactivates the iOS audio session only when the queue is empty', async () => {
  queueUtterances(buildUtterance('first'), buildUtterance('second'));

  await finishUtterances(2);

  const activeStates = audioSessionMock.setAudioSessionActiveIOS.mock.calls.map(
    ([isActive]) => isActive,
  );
  expect(activeStates).toEqual(Platform.OS === 'ios' ? [true, true, false] : []);
});
