import { useRouter } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { EmptyState } from '@/core/components/empty-state';
import { ListGroup } from '@/core/components/list-group';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useReminderService } from '@/features/reminders/data/reminder-service';
import { listPendingReminders } from '@/features/reminders/domain/reminder';

import { useAlarmService } from '../data/alarm-service';
import { usePermissionNotice } from '../data/use-permission-notice';
import { listActiveAlarms, listEndedAlarms, MAX_ACTIVE_ALARM_COUNT } from '../domain/alarm';
import { ActiveAlarmCard } from './_active-alarm-card';
import { EndedAlarmRow } from './_ended-alarm-row';
import { ReminderRow } from './_reminder-row';

export function AlarmsScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const now = useNow();
  const permissionNotice = usePermissionNotice();
  const { alarms } = useStore(useAlarmService().store);
  const activeAlarms = listActiveAlarms(alarms);
  const reminders = listPendingReminders(useStore(useReminderService().store).reminders);
  const endedAlarms = listEndedAlarms(alarms);

  return (
    <Screen title={t('alarms.title')}>
      {permissionNotice && <Banner {...permissionNotice} />}

      {reminders.length > 0 && (
        <>
          <SectionHeading title={t('reminders.heading')} />
          <ListGroup>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} now={now} />
            ))}
          </ListGroup>
        </>
      )}

      {activeAlarms.length === 0 ? (
        <EmptyState
          icon={AlarmClock}
          title={t(reminders.length > 0 ? 'alarms.empty.titleWithReminders' : 'alarms.empty.title')}
          message={t('alarms.empty.message')}
          action={{
            title: t('alarms.empty.action'),
            icon: Search,
            onPress: () => router.navigate('/arrivals'),
          }}
          isCompact={endedAlarms.length > 0 || reminders.length > 0}
        />
      ) : (
        <SectionHeading
          title={t('alarms.activeHeading', {
            activeCount: activeAlarms.length,
            maxCount: MAX_ACTIVE_ALARM_COUNT,
          })}
        />
      )}
      {activeAlarms.map((alarm) => (
        <ActiveAlarmCard key={alarm.id} alarm={alarm} now={now} />
      ))}

      {endedAlarms.length > 0 && (
        <>
          <SectionHeading title={t('alarms.endedHeading')} />
          <ListGroup>
            {endedAlarms.map((alarm) => (
              <EndedAlarmRow key={alarm.id} alarm={alarm} now={now} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
