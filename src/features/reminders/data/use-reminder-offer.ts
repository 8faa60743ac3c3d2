import type { Arrival } from '@ochava/contract';

import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { NamedPoint } from '@/core/navigation/hrefs';

import { canScheduleReminder, createArrivalReminder } from '../domain/reminder';
import { describeReminderOffer } from './reminder-messages';
import { type ReminderService, useReminderService } from './reminder-service';

/**
 * Returns a function that asks whether to set a reminder to leave for `arrival`, if the rider is
 * far enough from `stop` to need one. It resolves to the outcome, or to null without a reminder.
 */
export function useReminderOffer(): (
  stop: NamedPoint,
  arrival: Arrival,
) => Promise<Awaited<ReturnType<ReminderService['setReminder']>> | null> {
  const formatters = useFormatters();
  const { t } = formatters;
  const { locationStore, tripOptionsStore, serverClock, requestConfirmation } = useAppCore();
  const { setReminder } = useReminderService();

  return async (stop, arrival) => {
    const { location, isApproximate } = locationStore.getState();
    if (!location || isApproximate) return null;
    const { walkSpeed } = tripOptionsStore.getState();
    const reminder = createArrivalReminder(stop, arrival, { location, walkSpeed });
    if (!reminder || !canScheduleReminder(reminder, serverClock.getNow())) return null;

    const isConfirmed = await requestConfirmation({
      title: t('reminders.offer.title'),
      message: describeReminderOffer(formatters, reminder, arrival),
      confirmTitle: t('reminders.set'),
      cancelTitle: t('reminders.offer.decline'),
    });
    return isConfirmed ? setReminder(reminder) : null;
  };
}
