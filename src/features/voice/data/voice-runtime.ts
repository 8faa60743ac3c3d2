import type { VoiceSearch } from '@/core/components/voice-search';

import type { VoiceDependencies } from './voice-dependencies';
import { createVoiceDialogue, type VoiceDialogue } from './voice-dialogue';
import { createVoiceSearch } from './voice-search';

export interface VoiceRuntime {
  readonly dialogue: VoiceDialogue;
  readonly listenForQuery: VoiceSearch;
}

export function createVoiceRuntime(dependencies: VoiceDependencies): VoiceRuntime {
  return {
    dialogue: createVoiceDialogue(dependencies),
    listenForQuery: createVoiceSearch(dependencies),
  };
}
