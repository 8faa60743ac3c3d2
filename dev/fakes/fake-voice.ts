import type { PermissionStatus } from '@/core/device/permission-status';
import type {
  RecognitionRequest,
  RecognitionResult,
  RecognitionSupport,
  Voice,
} from '@/core/device/voice';

import { FakeSpeechOutput } from './fake-speech-output';

/**
 * Listens until a result is submitted. A result that is submitted earlier answers the next request.
 */
export class FakeVoice extends FakeSpeechOutput implements Voice {
  microphonePermission: PermissionStatus = 'granted';
  recognitionSupport: RecognitionSupport = 'onDevice';
  /** If true, a model download is accepted but never completes. */
  isDownloadStalled = false;
  readonly recognitionRequests: RecognitionRequest[] = [];
  readonly queuedResults: RecognitionResult[] = [];
  private resolveRequest: ((result: RecognitionResult) => void) | null = null;

  get isListening(): boolean {
    return this.resolveRequest !== null;
  }

  submitResult(result: RecognitionResult): void {
    if (this.resolveRequest) this.resolveRequest(result);
    else this.queuedResults.push(result);
    this.resolveRequest = null;
  }

  submitTranscripts(...transcripts: string[]): void {
    this.submitResult({ kind: 'recognized', transcripts });
  }

  async getRecognitionSupport(): Promise<RecognitionSupport> {
    return this.recognitionSupport;
  }

  async downloadRecognitionModel(): Promise<boolean> {
    if (!this.isDownloadStalled) this.recognitionSupport = 'onDevice';
    return true;
  }

  async recognizeSpeech(request: RecognitionRequest): Promise<RecognitionResult> {
    if (request.signal.aborted) return { kind: 'aborted' };
    const queuedResult = this.queuedResults.shift();
    if (this.microphonePermission === 'denied') return { kind: 'denied' };
    this.recognitionRequests.push(request);
    request.onStart();
    if (queuedResult) return queuedResult;

    return new Promise((resolve) => {
      this.resolveRequest = resolve;
      request.signal.addEventListener('abort', () => {
        if (this.resolveRequest === resolve) this.submitResult({ kind: 'aborted' });
      });
    });
  }
}
