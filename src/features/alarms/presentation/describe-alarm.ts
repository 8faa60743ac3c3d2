import { calculateDistanceMeters, type Point } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import {
  type Alarm,
  getAlarmPoint,
  getMinutesToArrival,
  VEHICLE_ALARM_LEAD_MINUTES,
} from '../domain/alarm';

interface AlarmDescription {
  /** The time or distance to the target, such as "1.2 km away", or null without a location. */
  readonly status: string | null;
  /** The description of the condition that fires the alarm. */
  readonly trigger: string;
}

export function describeAlarm(
  alarm: Alarm,
  { now, location }: { readonly now: Date; readonly location: Point | null },
  {
    t,
    formatDistance,
    formatDuration,
  }: Pick<Formatters, 't' | 'formatDistance' | 'formatDuration'>,
): AlarmDescription {
  if (alarm.arrival) {
    const duration = formatDuration(getMinutesToArrival(alarm.arrival, now));
    return {
      status: t('alarms.row.vehicleStatus', { duration }),
      trigger: t('alarms.row.vehicle', { duration: formatDuration(VEHICLE_ALARM_LEAD_MINUTES) }),
    };
  }

  const distance =
    location && formatDistance(calculateDistanceMeters(location, getAlarmPoint(alarm)));
  return {
    status: distance && t('alarms.row.distance', { distance }),
    trigger: t(alarm.guidance ? 'alarms.row.guidanceRadius' : 'alarms.row.radius', {
      distance: formatDistance(alarm.radiusM),
    }),
  };
}
