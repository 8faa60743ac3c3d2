import type { ParkingZone, Point } from '@ochava/contract';
import { addMinutes } from 'date-fns/addMinutes';

import type { AppCore } from '@/core/app-core';
import type { Formatters } from '@/core/i18n/formatters';
import type { AlarmService } from '@/features/alarms/data/alarm-service';

import { findParkingDeadline, REMINDER_LEAD_MIN } from '../domain/parking-deadline';
import { findZoneAt } from '../domain/zone-geometry';
import type { ParkedCar, ParkingStore } from './parking-store';

const NOTIFICATION_ID = 'parking';

/** Each action resolves to whether its change was stored. */
export interface ParkedCarActions {
  /** Saves the position, and sets the reminder if the zone is free until a known time. */
  readonly parkCar: (position: Point & { readonly name?: string }) => Promise<boolean>;
  /** Records a payment that starts now, and sets the reminder for its end. */
  readonly recordPayment: (car: ParkedCar, durationMin: number) => Promise<boolean>;
  readonly setReminder: (car: ParkedCar) => Promise<boolean>;
  readonly cancelReminder: (car: ParkedCar) => Promise<boolean>;
  readonly forgetCar: () => Promise<boolean>;
}

interface ParkedCarDependencies {
  readonly core: AppCore;
  readonly formatters: Formatters;
  readonly timeZone: string;
  readonly permissions: AlarmService['permissions'];
  readonly store: ParkingStore;
  readonly zones: readonly ParkingZone[];
}

export function createParkedCarActions(dependencies: ParkedCarDependencies): ParkedCarActions {
  const { core, formatters, timeZone, permissions, store, zones } = dependencies;
  const { notificationService, serverClock, settingsStore, showToast } = core;
  const { t, formatClockTime } = formatters;

  async function saveWithoutReminder(car: ParkedCar | null): Promise<boolean> {
    const [isSaved] = await Promise.all([
      store.saveState({ car: car && { ...car, reminderAt: null } }),
      notificationService.cancelScheduledNotification(NOTIFICATION_ID),
    ]);
    return isSaved;
  }

  async function setReminder(car: ParkedCar): Promise<boolean> {
    const isSaved = await saveWithoutReminder(car);
    const zone = findZoneAt(zones, car);
    const deadline = findParkingDeadline({ ...car, zone, timeZone }, serverClock.getNow());
    if (!deadline) return isSaved;
    const reminderAt = addMinutes(deadline.time, -REMINDER_LEAD_MIN);
    const deliveryMs = Date.now() + reminderAt.getTime() - serverClock.getNow().getTime();
    if (deliveryMs <= Date.now()) return isSaved;

    const { notifications } = await permissions.requestNotificationPermissions();
    if (notifications !== 'granted') {
      showToast({ kind: 'error', message: t('parking.car.notificationsOff') });
      return isSaved;
    }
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
    return store.saveState({ car: { ...car, reminderAt: reminderAt.toISOString() } });
  }

  return {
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
