import type { Arrival } from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Formatters } from '@/core/i18n/formatters';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { formatVehicleLine } from '@/core/transit/boarding-messages';

import type { Reminder } from '../domain/reminder';

export interface ReminderMessage {
  readonly title: string;
  readonly body: string;
}

/** Returns a title such as "Leave at 7:52 for Work". Times are relative to the day of `now`. */
export function describeReminder(
  { t, formatClockTime, formatDay }: Formatters,
  { leaveAt, status, boarding, selection }: Reminder,
  now: Date,
): ReminderMessage {
  const destination = selection?.trip.destination ?? 'currentLocation';
  const day = formatDay(leaveAt, now);
  const values = {
    context: destination === 'currentLocation' ? undefined : 'named',
    destination: destination === 'currentLocation' ? '' : destination.name,
    time: formatClockTime(leaveAt),
  };
  const leaveText = t('reminders.leaveAt', values);
  const title = day === formatDay(now, now) ? leaveText : `${day}: ${leaveText}`;
  if (!boarding) return { title, body: t('reminders.withoutVehicle') };

  const vehicle = {
    line: formatVehicleLine(t, boarding.line),
    stop: boarding.stopName,
    time: formatClockTime(boarding.time),
  };
  return status === 'cancelled'
    ? {
        title: t('reminders.cancelledTitle'),
        body: capitalizeText(t('reminders.cancelled', vehicle)),
      }
    : { title, body: capitalizeText(t('reminders.boarding', vehicle)) };
}

/** States the walk to the stop of `arrival`, and the time to leave. */
export function describeReminderOffer(
  { t, formatDuration, formatClockTime }: Formatters,
  { leaveAt }: Reminder,
  { arrivalTime }: Arrival,
): string {
  return t('reminders.offer.message', {
    duration: formatDuration(differenceInMinutes(arrivalTime, leaveAt)),
    time: formatClockTime(leaveAt),
  });
}
