import type { Arrival } from '@ochava/contract';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { useReminderOffer } from '@/features/reminders/data/use-reminder-offer';

import { type Alarm, type AlarmTarget, findStopAlarm, findVehicleAlarm } from '../domain/alarm';
import { type AlarmOutcome, useAlarmService } from './alarm-service';

interface AlarmToggle {
  readonly isSet: boolean;
  /** Sets or deletes the alarm, and shows the outcome in a toast. */
  readonly toggleAlarm: () => void;
}

export function useAlarmToggle(
  findAlarm: (alarms: readonly Alarm[]) => Alarm | undefined,
  setAlarm: () => Promise<AlarmOutcome>,
): AlarmToggle {
  const { showToast } = useAppCore();
  const { store, deleteAlarm } = useAlarmService();
  const alarm = useStore(store, ({ alarms }) => findAlarm(alarms));
  return {
    isSet: alarm !== undefined,
    toggleAlarm: () => void (alarm ? deleteAlarm(alarm) : setAlarm()).then(showToast),
  };
}

export function useStopAlarmToggle(stop: AlarmTarget): AlarmToggle {
  const { setStopAlarm } = useAlarmService();
  return useAlarmToggle(
    (alarms) => findStopAlarm(alarms, stop.id),
    () => setStopAlarm(stop),
  );
}

export function useVehicleAlarmToggle(stop: AlarmTarget, arrival: Arrival): AlarmToggle {
  const { setVehicleAlarm } = useAlarmService();
  const offerReminder = useReminderOffer();

  async function setAlarmAndOfferReminder(): Promise<AlarmOutcome> {
    const outcome = await setVehicleAlarm(stop, arrival);
    if (outcome.kind === 'error') return outcome;
    const reminderOutcome = await offerReminder(stop, arrival);
    if (!reminderOutcome) return outcome;
    return { ...reminderOutcome, message: `${outcome.message} ${reminderOutcome.message}` };
  }
  return useAlarmToggle((alarms) => findVehicleAlarm(alarms, arrival), setAlarmAndOfferReminder);
}
