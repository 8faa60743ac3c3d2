import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppCore } from '../app-core';

const DEFAULT_INTERVAL_MS = 5000;

/**
 * Returns the server's current time. It updates every `intervalMs` while the app is in the foreground,
 * when the app returns to the foreground, and when the clock offset changes.
 */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { serverClock } = useAppCore();
  const [now, setNow] = useState(serverClock.getNow);

  useEffect(() => {
    function updateNow(): void {
      if (focusManager.isFocused()) setNow(serverClock.getNow());
    }
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    const unsubscribeFromOffset = serverClock.subscribeToOffset(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
      unsubscribeFromOffset();
    };
  }, [serverClock, intervalMs]);

  return now;
}
