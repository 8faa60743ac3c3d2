import { SPEECH_PRIORITIES, type SpeechOutput, type Utterance } from './speech-output';

interface SpeechEngine {
  /** Resolves when the utterance has ended, failed or been aborted. Never rejects. */
  playUtterance(utterance: Utterance, signal: AbortSignal): Promise<void>;
  /** Called when the queue becomes empty. */
  releaseAudio(): void;
}

interface QueueEntry {
  readonly utterance: Utterance;
  readonly resolve: () => void;
}

interface Playback {
  readonly entry: QueueEntry;
  readonly abortController: AbortController;
  readonly completion: Promise<void>;
}

function getPriorityRank({ utterance }: QueueEntry): number {
  return SPEECH_PRIORITIES.indexOf(utterance.priority);
}

/** An alarm interrupts any other utterance, which restarts after it. */
export function createSpeechQueue(engine: SpeechEngine): SpeechOutput {
  let queuedEntries: QueueEntry[] = [];
  let playback: Playback | null = null;

  function playNextEntry(): void {
    queuedEntries.sort((first, second) => getPriorityRank(first) - getPriorityRank(second));
    const entry = queuedEntries.shift();
    if (!entry) {
      playback = null;
      engine.releaseAudio();
      return;
    }

    const abortController = new AbortController();
    const completion = engine.playUtterance(entry.utterance, abortController.signal).then(() => {
      const isRequeued = queuedEntries.includes(entry);
      playNextEntry();
      if (!isRequeued) entry.resolve();
    });
    playback = { entry, abortController, completion };
  }

  function interruptForAlarm({ entry, abortController }: Playback): void {
    if (entry.utterance.priority === 'alarm' || abortController.signal.aborted) return;
    queuedEntries.unshift(entry);
    abortController.abort();
  }

  return {
    speakUtterance: (utterance) =>
      new Promise((resolve) => {
        queuedEntries.push({ utterance, resolve });
        if (!playback) playNextEntry();
        else if (utterance.priority === 'alarm') interruptForAlarm(playback);
      }),

    async waitUntilIdle() {
      while (playback) await playback.completion;
    },

    async stopSpeaking(priority) {
      const shouldStop = ({ utterance }: QueueEntry): boolean =>
        priority ? utterance.priority === priority : utterance.priority !== 'alarm';

      queuedEntries.filter(shouldStop).forEach((entry) => entry.resolve());
      queuedEntries = queuedEntries.filter((entry) => !shouldStop(entry));
      if (playback && shouldStop(playback.entry)) {
        playback.abortController.abort();
        await playback.completion;
      }
    },
  };
}
