import type { RiderKind } from '../riders/rider-kinds.ts';

/** `window.devControls`. This file imports nothing from the app, so that browser tests can use the type. */
export interface DevControls {
  setLocation(location: { lat: number; lon: number; accuracyM?: number }): void;
  setNetworkMode(mode: 'online' | 'slow' | 'unreachable' | 'refusing'): void;
  setPermission(
    name: 'location' | 'backgroundLocation' | 'notifications' | 'camera' | 'microphone',
    status: 'granted' | 'denied' | 'undetermined',
  ): void;
  /** Submits `text` as recognized speech. Opens Voice if no recording starts within one second. */
  submitTranscript(text: string): void;
  /** Ends the current or next recording without a transcript. */
  submitSilence(): void;
  getSpokenUtterances(): string[];
  /** Moves the location as a rider of `riderKind` does. Rejects if guidance has not been started. */
  replayItinerary(speedFactor: number, riderKind?: RiderKind): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
