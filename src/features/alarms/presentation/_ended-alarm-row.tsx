import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';

import { formatAlarmTarget } from '../data/alarm-messages';
import type { Alarm } from '../domain/alarm';

export function EndedAlarmRow({
  alarm,
  now,
}: {
  readonly alarm: Alarm;
  readonly now: Date;
}): ReactNode {
  const { t, formatTimestamp } = useFormatters();
  const hasFired = alarm.status === 'fired';
  const time = formatTimestamp(alarm.endedAt ?? alarm.createdAt, now);
  return (
    <ListRow
      icon={hasFired ? Check : BellOff}
      tone={hasFired ? 'neutral' : 'danger'}
      title={formatAlarmTarget(alarm, t)}
      subtitle={t(hasFired ? 'alarms.row.fired' : 'alarms.row.cancelled', { time })}
    />
  );
}
