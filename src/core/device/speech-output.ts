import type { Language } from '@ochava/contract';

/** Speech priorities in descending order. A `reply` responds to the rider's last action. */
export const SPEECH_PRIORITIES = ['alarm', 'reply', 'guidance'] as const;
export type SpeechPriority = (typeof SPEECH_PRIORITIES)[number];

export interface Utterance {
  readonly text: string;
  readonly language: Language;
  /** Multiplier of the normal speed, from 0.5 to 2. */
  readonly rate: number;
  readonly priority: SpeechPriority;
}

/** The app's one speech queue: one utterance at a time, in order of priority. */
export interface SpeechOutput {
  /** Resolves when the utterance has ended, failed or been stopped. Never rejects. */
  speakUtterance(utterance: Utterance): Promise<void>;
  /**
   * Stops and dequeues the utterances of `priority`, or all but alarms if it is omitted.
   * Await it before recording, because the end of speech deactivates the iOS audio session.
   */
  stopSpeaking(priority?: SpeechPriority): Promise<void>;
  /** Resolves when no utterance is playing or queued. */
  waitUntilIdle(): Promise<void>;
}
