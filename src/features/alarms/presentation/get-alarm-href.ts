import type { Href } from 'expo-router';

import { getPlanHref, getStopHref } from '@/core/navigation/hrefs';

import { type Alarm, getAlarmPoint } from '../domain/alarm';

export function getAlarmHref(alarm: Alarm): Href {
  if (alarm.guidance && alarm.status === 'active') return '/guidance';
  return alarm.type === 'destination'
    ? getPlanHref({ destination: { ...getAlarmPoint(alarm), name: alarm.targetName } })
    : getStopHref({ id: alarm.arrival?.stopId ?? alarm.targetId });
}
