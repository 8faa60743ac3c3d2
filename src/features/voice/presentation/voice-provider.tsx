import type { PropsWithChildren, ReactNode } from 'react';

import { VoiceSearchContext } from '@/core/components/voice-search';

import { VoiceDialogueContext } from '../data/voice-dialogue';
import type { VoiceRuntime } from '../data/voice-runtime';

interface VoiceProviderProps extends PropsWithChildren {
  readonly runtime: VoiceRuntime;
}

export function VoiceProvider({ runtime, children }: VoiceProviderProps): ReactNode {
  return (
    <VoiceDialogueContext value={runtime.dialogue}>
      <VoiceSearchContext value={runtime.listenForQuery}>{children}</VoiceSearchContext>
    </VoiceDialogueContext>
  );
}
