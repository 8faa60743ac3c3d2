import type { Language } from '@ochava/contract';

import type { SpeechOutput } from './speech-output';

/**
 * - `onDevice`: no audio leaves the phone.
 * - `downloadable`: online only, until the language's model is downloaded.
 * - `onlineOnly`: the system's recognizer may send the audio to its vendor.
 */
export type RecognitionSupport = 'onDevice' | 'downloadable' | 'onlineOnly' | 'none';

export interface RecognitionRequest {
  readonly language: Language;
  /** Whether the rider has consented to online recognition. */
  readonly isOnlineAllowed: boolean;
  /** Words that the recognizer should prefer, such as the labels of favorites. */
  readonly expectedPhrases: readonly string[];
  readonly signal: AbortSignal;
  /** Called with the start tone, once the permission is granted. */
  readonly onStart: () => void;
  readonly onPartialTranscript: (text: string) => void;
}

export type RecognitionResult =
  /** `transcripts` has at least one entry, the most likely first. */
  | { readonly kind: 'recognized'; readonly transcripts: readonly string[] }
  /**
   * Another attempt can succeed after `noSpeech`; after `denied` or `failed` it probably cannot.
   */
  | { readonly kind: 'noSpeech' | 'denied' | 'failed' }
  | { readonly kind: 'aborted' };

export interface Voice extends SpeechOutput {
  /** Resolves to the device's recognition support for `language`. Never rejects. */
  getRecognitionSupport(language: Language): Promise<RecognitionSupport>;
  /** Resolves to whether the system accepted the request; the download may finish later. */
  downloadRecognitionModel(language: Language): Promise<boolean>;
  /** Requests the permission, then records one sentence between two tones. Never rejects. */
  recognizeSpeech(request: RecognitionRequest): Promise<RecognitionResult>;
}
