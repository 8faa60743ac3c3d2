import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import endTone from '../../../../assets/sounds/listening-end.wav';
import startTone from '../../../../assets/sounds/listening-start.wav';
import { waitForDuration } from '../../wait-for-duration';
import { activateAudioSession } from '../expo-speech-output';

const TONE_ASSETS = { start: startTone, end: endTone };
/** Time to wait for a tone: its duration of 180 ms plus the time to load it. */
const PLAYBACK_DURATION_MS = 300;

type ToneName = keyof typeof TONE_ASSETS;

/** Returns a function that plays a tone and resolves after it. Each tone loads on its first use. */
export function createTonePlayer(): (toneName: ToneName) => Promise<void> {
  const players: Partial<Record<ToneName, AudioPlayer>> = {};

  return async (toneName) => {
    // By default the end of a tone deactivates the iOS audio session, and with it the recording.
    players[toneName] ??= createAudioPlayer(TONE_ASSETS[toneName], {
      keepAudioSessionActive: true,
    });
    activateAudioSession();
    // The zero tolerances make iOS seek to the exact start.
    await players[toneName].seekTo(0, 0, 0);
    players[toneName].play();
    await waitForDuration(PLAYBACK_DURATION_MS);
  };
}
