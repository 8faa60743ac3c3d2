/** `window.devControls`. This file has no imports, so that browser tests can use the type. */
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
  /** Moves the location along the running trip. Rejects if guidance has not been started. */
  replayItinerary(speedFactor: number): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}
