import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useCanNotify } from '@/features/alarms/data/use-can-notify';

import { useTaxiStore } from './taxi-store';

const NOTIFICATION_ID = 'taxi-arrival';

/** Keeps a notification scheduled for the expected arrival, since a locked phone does not poll. */
export function useArrivalNotification(): void {
  const { notificationService, serverClock, settingsStore } = useAppCore();
  const { t, formatClockTime } = useFormatters();
  const canNotify = useCanNotify();
  const { status, plate, expectedArrivalAt } = useStore(useTaxiStore()).request ?? {};

  useEffect(() => {
    const remainingMs = expectedArrivalAt
      ? Date.parse(expectedArrivalAt) - serverClock.getNow().getTime()
      : 0;
    if (status !== 'assigned' || !expectedArrivalAt || remainingMs <= 0) {
      void notificationService.cancelScheduledNotification(NOTIFICATION_ID);
      return;
    }
    if (!canNotify) return;
    void notificationService.scheduleNotification(
      {
        id: NOTIFICATION_ID,
        title: t('taxi.notification.title'),
        body: t('taxi.notification.body', { plate, time: formatClockTime(expectedArrivalAt) }),
        shouldVibrate: settingsStore.getState().vibrate,
        url: '/taxi',
      },
      new Date(Date.now() + remainingMs),
    );
  }, [
    status,
    plate,
    expectedArrivalAt,
    canNotify,
    notificationService,
    serverClock,
    settingsStore,
    t,
    formatClockTime,
  ]);
}
