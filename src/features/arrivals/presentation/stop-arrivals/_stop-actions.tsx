import type { Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/core/components/chip';
import { getPlanHref, getTimetableHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';
import { useStopAlarmToggle } from '@/features/alarms/data/use-alarm-toggles';

export function StopActions({ stop }: { readonly stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSet, toggleAlarm } = useStopAlarmToggle(stop);
  return (
    <View style={styles.actions}>
      {!stop.hasNoBoarding && (
        <Chip
          icon={CalendarClock}
          title={t('timetable.title')}
          onPress={() => router.navigate(getTimetableHref(stop))}
        />
      )}
      <Chip
        icon={Route}
        title={t('arrivals.planTripHere')}
        onPress={() => router.navigate(getPlanHref({ destination: stop }))}
      />
      <Chip
        role="switch"
        icon={isSet ? BellRing : BellPlus}
        title={t('arrivals.stopAlarm')}
        hint={t('arrivals.stopAlarmHint')}
        isSelected={isSet}
        onPress={() => void toggleAlarm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
