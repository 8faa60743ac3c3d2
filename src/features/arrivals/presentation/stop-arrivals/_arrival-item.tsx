import { getAlertText, isUnknownLine, type Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { ArrivalRow } from '@/core/components/arrival-row';
import { Banner } from '@/core/components/banner';
import { Chip } from '@/core/components/chip';
import { IconButton } from '@/core/components/icon-button';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref, getLineHref, getTimetableHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import type { ArrivalGroup, RunningArrival } from '@/core/transit/arrival-groups';
import { describeArrivalTime } from '@/core/transit/arrival-messages';
import { useVehicleAlarmToggle } from '@/features/alarms/data/use-alarm-toggles';

interface VehicleAlarmSwitchProps extends RunningArrival {
  readonly stop: Stop;
  /**
   * Shows the arrival time as a title, which distinguishes the vehicle from the line's other
   * vehicles.
   */
  readonly hasTitle?: boolean;
}

function VehicleAlarmSwitch({
  stop,
  arrival,
  display,
  hasTitle = false,
}: VehicleAlarmSwitchProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatDuration, formatClockTime } = formatters;
  const { isSet, toggleAlarm } = useVehicleAlarmToggle(stop, arrival);
  const switchProps = {
    role: 'switch',
    'aria-checked': isSet,
    icon: isSet ? BellRing : BellPlus,
    label: t('arrivals.setAlarm', {
      line: arrival.line.shortName,
      time: describeArrivalTime(formatters, display),
    }),
    onPress: () => void toggleAlarm(),
  } as const;

  if (!hasTitle) return <IconButton variant={isSet ? 'primary' : 'muted'} {...switchProps} />;
  const title =
    display.kind === 'countdown'
      ? formatDuration(display.minutes)
      : formatClockTime(arrival.arrivalTime);
  return <Chip title={title} isSelected={isSet} {...switchProps} />;
}

interface ArrivalItemProps {
  readonly stop: Stop;
  readonly group: ArrivalGroup;
  readonly isStarred: boolean;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
}

/** An arrival row that expands to the line's later vehicles, its alerts and a link to its route. */
export function ArrivalItem({
  stop,
  group,
  isStarred,
  isExpanded,
  onToggle,
}: ArrivalItemProps): ReactNode {
  const { t, language } = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  const {
    closure,
    running: [next, ...later],
  } = group;

  return (
    <View>
      {closure ? (
        <ArrivalRow
          group={group}
          isStarred={isStarred}
          hint={t('arrivals.openAlertHint')}
          onPress={() => router.navigate(getAlertHref(closure.alert.id))}
          action={
            next ? (
              <VehicleAlarmSwitch stop={stop} {...next} />
            ) : (
              <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
            )
          }
        />
      ) : (
        <ArrivalRow
          group={group}
          isStarred={isStarred}
          hint={t('arrivals.expandHint')}
          aria-expanded={isExpanded}
          onPress={onToggle}
          action={next && <VehicleAlarmSwitch stop={stop} {...next} />}
        />
      )}
      {isExpanded && (
        <View style={styles.details}>
          {group.alerts.map((alert) => (
            <Banner
              key={alert.id}
              {...ALERT_KIND_STYLES[alert.kind]}
              title={getAlertText(alert, language).title}
              onPress={() => router.navigate(getAlertHref(alert.id))}
            />
          ))}
          <View style={styles.chips}>
            {later.map((running) => (
              <VehicleAlarmSwitch
                key={`${running.arrival.tripId} ${running.arrival.scheduledTime}`}
                stop={stop}
                hasTitle
                {...running}
              />
            ))}
            {!isUnknownLine(group.line) && (
              <>
                <Chip
                  icon={CalendarClock}
                  title={t('timetable.title')}
                  label={t('timetable.openLine', { line: group.line.shortName })}
                  onPress={() =>
                    router.navigate(
                      getTimetableHref(stop, { lineId: group.line.id, headsign: group.headsign }),
                    )
                  }
                />
                <Chip
                  icon={Waypoints}
                  title={t('arrivals.viewLine')}
                  onPress={() => router.navigate(getLineHref(group.line.id, group.directionId))}
                />
              </>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
