import type { Href } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLanguage } from '@/core/i18n/create-i18n';
import { createRequiredContext } from '@/core/required-context';
import { speakText } from '@/core/speech/speak-text';
import { waitForDuration } from '@/core/wait-for-duration';

import { listenForSpeech } from './listen-for-speech';
import { replyToTranscripts } from './replies/reply-to-transcripts';
import { runReplyAction } from './replies/run-reply-action';
import type { ReplyAction, VoiceReply } from './replies/voice-reply';
import type { VoiceDependencies } from './voice-dependencies';

/**
 * Delay before listening, so that the microphone does not capture a screen reader reading the
 * title.
 */
const SCREEN_READER_DELAY_MS = 2000;
const READING_TIME_PER_CHARACTER_MS = 70;
const NAVIGATION_DELAY_MS = 600;
/** Number of consecutive rejected inputs after which listening no longer restarts automatically. */
const MAX_REJECTED_INPUT_COUNT = 2;

export type ListeningProblem = 'noSpeech' | 'denied' | 'failed' | 'downloading';
type RecognitionChoice = 'download' | 'online' | 'keyboard';

export interface DialogueState {
  readonly status: 'idle' | 'choosing' | 'listening' | 'working' | 'replying';
  readonly isTyping: boolean;
  /** The latest final or partial transcript. */
  readonly transcript: string;
  readonly reply: VoiceReply | null;
  readonly problem: ListeningProblem | null;
  readonly canDownloadModel: boolean;
  /** Whether the system's online recognizer is in use. */
  readonly isOnline: boolean;
}

const INITIAL_STATE: DialogueState = {
  status: 'idle',
  isTyping: false,
  transcript: '',
  reply: null,
  problem: null,
  canDownloadModel: false,
  isOnline: false,
};

/** Each method cancels the listening, speech and navigation of the call before it. */
export interface VoiceDialogue {
  readonly store: StoreApi<DialogueState>;
  readonly isOpen: () => boolean;
  /** Starts listening. `onNavigate` receives the screen of each reply, after the reply was read. */
  readonly openDialogue: (onNavigate: (href: Href) => void) => void;
  readonly closeDialogue: () => void;
  readonly startListening: () => void;
  readonly stopListening: () => void;
  readonly startTyping: () => void;
  readonly submitText: (text: string) => void;
  /** Runs `action` as if the rider had said `transcript`. */
  readonly submitAction: (transcript: string, action: ReplyAction) => void;
  readonly chooseRecognition: (choice: RecognitionChoice) => void;
}

export function createVoiceDialogue(dependencies: VoiceDependencies): VoiceDialogue {
  const { core, voiceStore } = dependencies;
  const { voice, i18n, screenReader } = core;
  const { selectionStore } = dependencies.planningStore;
  const store = createStore(() => INITIAL_STATE);
  let turnController = new AbortController();
  let navigateTo: ((href: Href) => void) | null = null;
  let lastReply: VoiceReply | null = null;
  let isLastReplyRecent = false;
  let selectionAtLastReply = selectionStore.getState();
  let rejectedInputCount = 0;

  function startTurn(change: Partial<DialogueState>): AbortSignal {
    turnController.abort();
    turnController = new AbortController();
    rejectedInputCount = 0;
    void voice.stopSpeaking('reply');
    store.setState({ status: 'idle', problem: null, ...change });
    return turnController.signal;
  }

  /** A screen reader reports no end of an announcement, so its duration is estimated. */
  async function speakReplyText(text: string): Promise<void> {
    if (text === '') return;
    if (core.settingsStore.getState().voiceOn) return speakText(core, text, 'reply');
    screenReader.announceText(text);
    await waitForDuration(text.length * READING_TIME_PER_CHARACTER_MS);
  }

  function reportProblem(problem: ListeningProblem): Promise<void> {
    store.setState({ status: 'idle', problem, isTyping: problem !== 'noSpeech' });
    const { title, message } = i18n.t(`voice.problems.${problem}`, { returnObjects: true });
    return speakReplyText(`${title}. ${message}`);
  }

  async function deliverReply(action: ReplyAction, signal: AbortSignal): Promise<void> {
    store.setState({ status: 'working', reply: null });
    const reply = await runReplyAction(dependencies, action);
    if (signal.aborted) return;
    rejectedInputCount = reply.isInputRejected ? rejectedInputCount + 1 : 0;
    if (reply.question || !reply.isInputRejected) {
      lastReply = reply;
      isLastReplyRecent = true;
      selectionAtLastReply = selectionStore.getState();
    }

    store.setState({ status: 'replying', reply });
    await speakReplyText(reply.speech);
    if (reply.href) await waitForDuration(NAVIGATION_DELAY_MS);
    if (signal.aborted) return;

    store.setState({ status: 'idle' });
    const expectsAnswer =
      (reply.question || reply.isInputRejected) && rejectedInputCount < MAX_REJECTED_INPUT_COUNT;
    if (reply.href) navigateTo?.(reply.href);
    else if (expectsAnswer && !store.getState().isTyping) await listenAndReply(signal);
  }

  function replyToInput(transcripts: readonly string[], signal: AbortSignal): Promise<void> {
    const history = {
      question: store.getState().reply?.question,
      lastReply,
      isLastReplyRecent,
      hasNewerSelection: selectionStore.getState() !== selectionAtLastReply,
    };
    store.setState({ transcript: transcripts[0] });
    return deliverReply((context) => replyToTranscripts(context, transcripts, history), signal);
  }

  async function listenAndReply(signal: AbortSignal): Promise<void> {
    const support = await voice.getRecognitionSupport(getLanguage(i18n));
    if (signal.aborted) return;
    if (support === 'none') return reportProblem('failed');
    const isOnlineAllowed = support !== 'onDevice';
    if (isOnlineAllowed && voiceStore.getState().onlineRecognition !== 'allowed') {
      store.setState({ status: 'choosing', canDownloadModel: support === 'downloadable' });
      return speakReplyText(`${i18n.t('voice.choice.message')} ${i18n.t('voice.choice.prompt')}`);
    }

    store.setState({ status: 'listening', isOnline: isOnlineAllowed });
    const result = await listenForSpeech(dependencies, {
      isOnlineAllowed,
      signal,
      onPartialTranscript: (transcript) => store.setState({ transcript }),
    });
    if (signal.aborted) return;
    if (result.kind === 'recognized') await replyToInput(result.transcripts, signal);
    else if (result.kind === 'aborted') store.setState({ status: 'idle' });
    else await reportProblem(result.kind);
  }

  async function beginFirstTurn(signal: AbortSignal): Promise<void> {
    const prefersTyping =
      voiceStore.getState().onlineRecognition === 'declined' &&
      (await voice.getRecognitionSupport(getLanguage(i18n))) !== 'onDevice';
    if (prefersTyping) return store.setState({ isTyping: true });
    if (await screenReader.isEnabled()) await waitForDuration(SCREEN_READER_DELAY_MS);
    await listenAndReply(signal);
  }

  async function downloadAndListen(signal: AbortSignal): Promise<void> {
    const language = getLanguage(i18n);
    void reportProblem('downloading');
    const isAccepted = await voice.downloadRecognitionModel(language);
    const isInstalled = (await voice.getRecognitionSupport(language)) === 'onDevice';
    if (signal.aborted) return;
    if (!isAccepted) await reportProblem('failed');
    else if (isInstalled) startListening();
  }

  function startListening(): void {
    const keepsQuestion = store.getState().reply?.question !== undefined;
    const change = keepsQuestion ? {} : { transcript: '', reply: null };
    void listenAndReply(startTurn({ ...change, isTyping: false }));
  }

  function chooseRecognition(choice: RecognitionChoice): void {
    if (choice === 'download') return void downloadAndListen(startTurn({}));
    void voiceStore.saveState({ onlineRecognition: choice === 'online' ? 'allowed' : 'declined' });
    if (choice === 'online') startListening();
    else startTurn({ isTyping: true, isOnline: false });
  }

  return {
    store,
    isOpen: () => navigateTo !== null,
    openDialogue: (onNavigate) => {
      navigateTo = onNavigate;
      void beginFirstTurn(startTurn(INITIAL_STATE));
    },
    closeDialogue: () => {
      navigateTo = null;
      isLastReplyRecent = false;
      // "Repeat" in a later dialogue must not reopen this question.
      if (lastReply?.question) lastReply = null;
      startTurn(INITIAL_STATE);
    },
    startListening,
    stopListening: () => void startTurn({}),
    startTyping: () => void startTurn({ isTyping: true }),
    submitText: (text) => void replyToInput([text], startTurn({})),
    submitAction: (transcript, action) => void deliverReply(action, startTurn({ transcript })),
    chooseRecognition,
  };
}

export const [VoiceDialogueContext, useVoiceDialogue] =
  createRequiredContext<VoiceDialogue>('VoiceDialogueContext');
