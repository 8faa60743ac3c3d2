import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import { formatAlarmTarget } from '../data/alarm-messages';
import type { Alarm } from '../domain/alarm';
import { getAlarmHref } from './get-alarm-href';

export function EndedAlarmRow({
  alarm,
  now,
}: {
  readonly alarm: Alarm;
  readonly now: Date;
}): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const router = useRouter();
  const hasFired = alarm.status === 'fired';
  const departureTime = alarm.status === 'departed' ? alarm.arrival?.arrivalTime : null;
  const time = formatTimestamp(departureTime ?? alarm.endedAt ?? alarm.createdAt, now);
  return (
    <ListRow
      icon={hasFired ? Check : BellOff}
      tone={hasFired ? 'neutral' : 'danger'}
      title={formatAlarmTarget(alarm, t)}
      subtitle={t(`alarms.row.${alarm.status === 'active' ? 'fired' : alarm.status}`, { time })}
      hint={t(alarm.type === 'destination' ? 'alarms.row.planTripHint' : 'alarms.row.openStopHint')}
      onPress={() => router.navigate(getAlarmHref(alarm))}
    />
  );
}
