import { calculateDistanceMeters, type Point } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import {
  type Alarm,
  getAlarmPoint,
  getMinutesToArrival,
  VEHICLE_ALARM_LEAD_MINUTES,
} from '../domain/alarm';

interface AlarmDescription {
  /** How far the target is: "Arrives in 6 min" or "1.2 km away". Null without a location. */
  readonly status: string | null;
  /** When the alarm rings. */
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
