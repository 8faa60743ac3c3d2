import { useCallback } from 'react';

import { useAppCore } from '@/core/app-core';

import { useSettingsStore } from './settings-store';
import { announceText } from './speak-text';

/** Returns a stable function that announces a reply to the rider's action. */
export function useAnnounceText(): (text: string) => void {
  const core = useAppCore();
  const settingsStore = useSettingsStore();
  return useCallback(
    (text) => announceText({ core, settingsStore }, text, 'reply'),
    [core, settingsStore],
  );
}
