import { useCallback } from 'react';

import { useAppCore } from '../app-core';
import { announceText } from './speak-text';

/** Returns a stable function that announces a reply to the rider's action. */
export function useAnnounceText(): (text: string) => void {
  const core = useAppCore();
  return useCallback((text) => announceText(core, text, 'reply'), [core]);
}
