import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechOutput, Utterance } from './speech-output';
import { createSpeechQueue } from './speech-queue';

const ENGINE_START_TIMEOUT_MS = 5000;
/** Timeout per character, which is about twice the time to speak one at rate 1. */
const TIMEOUT_PER_CHARACTER_MS = 150;

/** expo-speech sets no iOS audio category, and the silent switch mutes the default one. */
export function activateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      mode: 'voicePrompt',
      categoryOptions: ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'],
    });
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(true);
  } catch (error) {
    // iOS refuses the activation during a phone call.
    console.warn('Audio session activation failed', error);
  }
}

/** Restores the volume of other apps. */
export function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch (error) {
    console.warn('Audio session deactivation failed', error);
  }
}

function playUtterance({ text, language, rate }: Utterance, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    // An engine that was shut down or interrupted calls no callback.
    const timeoutMs = ENGINE_START_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
    const timeoutId = setTimeout(stopPlayback, timeoutMs);

    function finishPlayback(): void {
      clearTimeout(timeoutId);
      resolve();
    }

    function stopPlayback(): void {
      Speech.stop().then(finishPlayback, finishPlayback);
    }

    signal.addEventListener('abort', stopPlayback);
    activateAudioSession();
    // `language` has no region subtag: with one, Android falls back to the device language.
    Speech.speak(text, {
      language,
      rate,
      onDone: finishPlayback,
      onStopped: finishPlayback,
      onError: finishPlayback,
    });
  });
}

export function createExpoSpeechOutput(): SpeechOutput {
  return createSpeechQueue({ playUtterance, releaseAudio: deactivateAudioSession });
}
