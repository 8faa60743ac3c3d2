import type { ParkingZone, Point } from '@ochava/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { useStore } from 'zustand';

import { useCity } from '@/core/api/city-context';
import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useAlarmService } from '@/features/alarms/data/alarm-service';

import { findParkingDeadline, REMINDER_LEAD_MIN } from '../domain/parking-deadline';
import { findZoneAt } from '../domain/zone-geometry';
import { type ParkedCar, useParkingStore } from './parking-store';

const NOTIFICATION_ID = 'parking';

export interface ParkedCarActions {
  /** Saves the position, and sets the reminder if the zone is free until a known time. */
  readonly parkCar: (position: Point & { readonly name?: string }) => Promise<void>;
  /** Records a payment that starts now, and sets the reminder for its end. */
  readonly recordPayment: (car: ParkedCar, durationMin: number) => Promise<void>;
  readonly setReminder: (car: ParkedCar) => Promise<void>;
  readonly cancelReminder: (car: ParkedCar) => Promise<void>;
  readonly forgetCar: () => Promise<void>;
}

export function useParkedCar(
  zones: readonly ParkingZone[],
): ParkedCarActions & { readonly car: ParkedCar | null } {
  const { notificationService, serverClock, settingsStore, showToast } = useAppCore();
  const { t, formatClockTime } = useFormatters();
  const { timeZone } = useCity();
  const { permissions } = useAlarmService();
  const store = useParkingStore();

  async function saveWithoutReminder(car: ParkedCar | null): Promise<void> {
    await Promise.all([
      store.saveState({ car: car && { ...car, reminderAt: null } }),
      notificationService.cancelScheduledNotification(NOTIFICATION_ID),
    ]);
  }

  async function setReminder(car: ParkedCar): Promise<void> {
    await saveWithoutReminder(car);
    const zone = findZoneAt(zones, car);
    const deadline = findParkingDeadline({ ...car, zone, timeZone }, serverClock.getNow());
    if (!deadline) return;
    const reminderAt = addMinutes(deadline.time, -REMINDER_LEAD_MIN);
    const deliveryMs = Date.now() + reminderAt.getTime() - serverClock.getNow().getTime();
    if (deliveryMs <= Date.now()) return;

    const { notifications } = await permissions.requestNotificationPermissions();
    if (notifications !== 'granted')
      return showToast({ kind: 'error', message: t('parking.car.notificationsOff') });
    await notificationService.scheduleNotification(
      {
        id: NOTIFICATION_ID,
        title: zone?.name ?? t('parking.title'),
        body: t(`parking.car.${deadline.kind}`, { time: formatClockTime(deadline.time) }),
        shouldVibrate: settingsStore.getState().vibrate,
        url: '/parking',
      },
      new Date(deliveryMs),
    );
    await store.saveState({ car: { ...car, reminderAt: reminderAt.toISOString() } });
  }

  return {
    car: useStore(store).car,
    parkCar: ({ lat, lon, name }) =>
      setReminder({
        lat,
        lon,
        name: name ?? null,
        parkedAt: serverClock.getNow().toISOString(),
        paidUntil: null,
        reminderAt: null,
      }),
    recordPayment: (car, durationMin) =>
      setReminder({
        ...car,
        paidUntil: addMinutes(serverClock.getNow(), durationMin).toISOString(),
      }),
    setReminder,
    cancelReminder: saveWithoutReminder,
    forgetCar: () => saveWithoutReminder(null),
  };
}
