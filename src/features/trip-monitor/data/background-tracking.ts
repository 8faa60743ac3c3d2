import type { AppCore } from '@/core/app-core';

/** Returns a function that starts or stops the background updates, one native call at a time. */
export function createTrackingSwitch({
  i18n,
  locationService,
}: AppCore): (shouldTrack: boolean) => Promise<void> {
  // The initial state is unknown, because background updates continue after the process exits.
  let isTracking: boolean | null = null;
  let lastChange = Promise.resolve();

  async function applyTracking(shouldTrack: boolean): Promise<void> {
    if (shouldTrack === isTracking) return;
    if (shouldTrack) {
      const hasStarted = await locationService.startBackgroundTracking(
        i18n.t('alarms.tracking', { returnObjects: true }),
      );
      if (hasStarted) isTracking = true;
    } else {
      await locationService.stopBackgroundTracking();
      isTracking = false;
    }
  }

  return (shouldTrack) => {
    lastChange = lastChange.then(() => applyTracking(shouldTrack)).catch(console.warn);
    return lastChange;
  };
}
