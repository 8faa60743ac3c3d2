import type { AppCore } from '@/core/app-core';

import { getCurrentLeg, type GuidanceState } from '../domain/guidance-state';
import { estimateFinalApproachPeriod } from '../domain/signal-loss';
import { formatUpdate } from './guidance-output';

const NOTIFICATION_ID = 'guidance-approach';
/** The time after the last evaluation in which the next fix can still move the notification. */
const MIN_DELAY_MS = 20_000;
const RESCHEDULING_TOLERANCE_MS = 5000;

/**
 * Returns the function that keeps a system notification scheduled for the estimated final approach.
 * Android pauses timers on a locked phone that gets no fixes, so no estimate could be spoken there.
 */
export function createApproachScheduler(
  core: AppCore,
): (state: GuidanceState | null) => Promise<void> {
  // The initial state is unknown, because a scheduled notification outlives the process.
  let scheduledMs: number | null = -Infinity;

  return async (state) => {
    const leg = state && getCurrentLeg(state);
    const period = state && estimateFinalApproachPeriod(state);
    if (!period || leg?.mode !== 'bus' || Date.now() > period.endMs) {
      if (scheduledMs === null) return;
      scheduledMs = null;
      await core.notificationService.cancelScheduledNotification(NOTIFICATION_ID);
      return;
    }

    const deliveryMs = Math.max(period.startMs, Date.now() + MIN_DELAY_MS);
    if (Math.abs(deliveryMs - (scheduledMs ?? 0)) < RESCHEDULING_TOLERANCE_MS) return;
    scheduledMs = deliveryMs;
    const body = formatUpdate(core, {
      state,
      announcements: [
        {
          kind: 'finalApproach',
          leg,
          isEstimated: true,
          isConditional: true,
          precedingStopName: null,
        },
      ],
    });
    const shouldVibrate = core.settingsStore.getState().vibrate;
    await core.notificationService.scheduleNotification(
      { id: NOTIFICATION_ID, title: state.destinationName, body, shouldVibrate },
      new Date(deliveryMs),
    );
  };
}
