import { router } from 'expo-router';

import type { AppRuntime } from '@/app-runtime';

import type { DevControls } from './dev-controls-type';
import { type PreviewDevices, setLocationToCityCenter } from './preview-devices';
import { createItineraryReplay } from './replay-itinerary';

const LISTENING_TIMEOUT_MS = 1000;

function submitTranscript({ voice }: PreviewDevices, runtime: AppRuntime, text: string): void {
  const { dialogue } = runtime.voice;
  const result = { kind: 'recognized', transcripts: [text] } as const;
  voice.submitResult(result);

  setTimeout(() => {
    if (!voice.queuedResults.includes(result)) return;
    if (dialogue.isOpen()) dialogue.startListening();
    else router.push('/voice');
  }, LISTENING_TIMEOUT_MS);
}

export function createDevControls(devices: PreviewDevices, runtime: AppRuntime): DevControls {
  const { voice, locationService, notificationService, networkMonitor, camera } = devices;
  const cancelInitialLocation = setLocationToCityCenter(devices, runtime.core);
  return {
    setLocation: (location) => {
      cancelInitialLocation();
      locationService.setLocation(location);
    },
    setNetworkMode: (mode) => {
      networkMonitor.setMode(mode);
      voice.isDownloadStalled = mode !== 'online';
    },
    setPermission: (name, status) => {
      if (name === 'camera') camera.permission = status;
      else if (name === 'notifications') notificationService.setPermission(status);
      else if (name === 'microphone') voice.microphonePermission = status;
      else locationService.setPermission(name, status);
      void runtime.core.locationStore.getState().refreshPermission();
      void runtime.trips.alarmService.permissions.refreshStatuses();
    },
    submitTranscript: (text) => submitTranscript(devices, runtime, text),
    submitSilence: () => voice.submitResult({ kind: 'noSpeech' }),
    getSpokenUtterances: () => voice.getSpokenTexts(),
    replayItinerary: createItineraryReplay(locationService, runtime),
  };
}
