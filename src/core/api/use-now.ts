import { useEffect, useState } from 'react';

import { useAppCore } from '../app-core';

const DEFAULT_INTERVAL_MS = 5000;

/** The server's current time, updated every `intervalMs` and whenever the clock offset changes. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const { serverClock } = useAppCore();
  const [now, setNow] = useState(serverClock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(serverClock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromOffset = serverClock.subscribeToOffset(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromOffset();
    };
  }, [serverClock, intervalMs]);

  return now;
}
