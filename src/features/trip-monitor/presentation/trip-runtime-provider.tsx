import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { AlarmServiceContext } from '@/features/alarms/data/alarm-service';
import { GuidanceServiceContext } from '@/features/guidance/data/guidance-service';
import { ReminderServiceContext } from '@/features/reminders/data/reminder-service';

import type { TripRuntime } from '../data/trip-runtime';

/** Provides the alarm, guidance and reminder services, and runs them while the app is mounted. */
export function TripRuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ readonly runtime: TripRuntime }>): ReactNode {
  useEffect(() => runtime.tripMonitor.startForegroundMonitoring(), [runtime]);

  return (
    <AlarmServiceContext value={runtime.alarmService}>
      <GuidanceServiceContext value={runtime.guidanceService}>
        <ReminderServiceContext value={runtime.reminderService}>{children}</ReminderServiceContext>
      </GuidanceServiceContext>
    </AlarmServiceContext>
  );
}
