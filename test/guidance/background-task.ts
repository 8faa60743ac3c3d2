import type { Point } from '@ochava/contract';

import { createAppRuntime } from '@/app-runtime';

import { FAKE_CITY } from '../../dev/fakes/fake-city';
import type { TestServices } from '../support/test-services';

/**
 * Simulates a headless start, with a new runtime that shares only the storage and has no React
 * tree.
 */
export function startBackgroundTask(services: TestServices) {
  const { handleBackgroundFixes } = createAppRuntime(services).trips.tripMonitor;
  const deliverFix = (point: Point, accuracyM = 10) =>
    handleBackgroundFixes([{ ...point, accuracyM, timestampMs: Date.now() }]);

  async function deliverStationaryFixes(minutes: number) {
    for (let elapsedMs = 0; elapsedMs < minutes * 60_000; elapsedMs += 5000) {
      jest.advanceTimersByTime(5000);
      services.notificationService.deliverDueNotifications();
      await deliverFix(FAKE_CITY.center);
    }
  }

  return { deliverFix, deliverStationaryFixes };
}
