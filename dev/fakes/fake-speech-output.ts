import type { SpeechOutput, Utterance } from '@/core/device/speech-output';

/** Records each utterance and completes it immediately. */
export class FakeSpeechOutput implements SpeechOutput {
  /** The array is replaced on every change, so it serves as a `useSyncExternalStore` snapshot. */
  utterances: readonly Utterance[] = [];
  private readonly utteranceListeners = new Set<() => void>();

  async speakUtterance(utterance: Utterance): Promise<void> {
    this.utterances = [...this.utterances, utterance];
    this.utteranceListeners.forEach((listener) => listener());
  }

  async stopSpeaking(): Promise<void> {}

  async waitUntilIdle(): Promise<void> {}

  getSpokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }

  subscribeToUtterances(listener: () => void): () => void {
    this.utteranceListeners.add(listener);
    return () => this.utteranceListeners.delete(listener);
  }
}
