import type { Href } from 'expo-router';

import { createAppRuntime } from '@/app-runtime';

import { createTestServices } from '../support/test-services';

/** Fake time that suffices for one reply and the navigation after it. */
export const TURN_DURATION_MS = 1000;

/** Runs the app's voice dialogue on fakes, with no React tree. */
export async function createVoiceRider(services = createTestServices()) {
  const runtime = createAppRuntime(services);
  await runtime.hydration;
  const { dialogue } = runtime.voice;
  const openedHrefs: Href[] = [];

  async function openVoice() {
    dialogue.openDialogue((href) => {
      openedHrefs.push(href);
      dialogue.closeDialogue();
    });
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Submits `transcripts` and resolves to the concatenated utterances of the reply. */
  async function saySentence(...transcripts: string[]) {
    const utteranceCount = services.voice.utterances.length;
    if (!dialogue.isOpen()) await openVoice();
    else if (!services.voice.isListening) dialogue.startListening();
    services.voice.submitTranscripts(...transcripts);
    await jest.advanceTimersByTimeAsync(TURN_DURATION_MS);
    return services.voice.getSpokenTexts().slice(utteranceCount).join(' ');
  }

  return { services, runtime, dialogue, openedHrefs, openVoice, saySentence };
}

/** Says `transcripts` in order. `reply` is the reply to the last one. */
export async function runDialogue(transcripts: readonly string[], services = createTestServices()) {
  const rider = await createVoiceRider(services);
  let reply = '';
  for (const transcript of transcripts) reply = await rider.saySentence(transcript);
  return { ...rider, reply };
}
