import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { IconCircle } from '@/core/components/icon-circle';
import { Panel } from '@/core/components/panel';
import { Tag } from '@/core/components/tag';
import { Touchable } from '@/core/components/touchable';
import { VEHICLE_ICONS } from '@/core/components/vehicle-icons';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';

import { formatAlarmTarget } from '../data/alarm-messages';
import { useAlarmService } from '../data/alarm-service';
import type { Alarm } from '../domain/alarm';
import { describeAlarm } from './describe-alarm';
import { getAlarmHref } from './get-alarm-href';

function AlarmIcon({ alarm }: { readonly alarm: Alarm }): ReactNode {
  if (alarm.arrival) return <IconCircle icon={VEHICLE_ICONS[alarm.arrival.line.vehicleType]} />;
  return alarm.type === 'destination' ? (
    <IconCircle icon={Flag} tone="bike" />
  ) : (
    <IconCircle icon={Signpost} tone="accent" />
  );
}

export function ActiveAlarmCard({
  alarm,
  now,
}: {
  readonly alarm: Alarm;
  readonly now: Date;
}): ReactNode {
  const formatters = useFormatters();
  const { t, formatSpokenDistance, formatSpokenDuration } = formatters;
  const { colors } = useTheme();
  const { showToast } = useAppCore();
  const { deleteAlarm } = useAlarmService();
  const { preciseLocation: location } = useCurrentLocation();
  const isLargeText = useIsLargeText();
  const router = useRouter();
  const [isSwiping, setIsSwiping] = useState(false);

  const target = formatAlarmTarget(alarm, t);
  const visible = describeAlarm(alarm, { now, location }, formatters);
  const spoken = describeAlarm(
    alarm,
    { now, location },
    { t, formatDistance: formatSpokenDistance, formatDuration: formatSpokenDuration },
  );
  const handleDelete = (): void => void deleteAlarm(alarm).then(showToast);

  return (
    <Swipeable
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleDelete}
      renderRightActions={() => (
        <View aria-hidden style={[styles.swipeAction, { backgroundColor: colors.danger }]}>
          <Trash size={ICON_SIZES.medium} color={colors.surface} />
        </View>
      )}
    >
      <Panel style={isLargeText ? styles.column : styles.row}>
        <Touchable
          label={[target, spoken.status, alarm.arrival && alarm.targetName, spoken.trigger]
            .filter(Boolean)
            .join('. ')}
          hint={t(alarm.guidance ? 'alarms.row.openTripHint' : 'alarms.row.openStopHint')}
          disabled={isSwiping}
          onPress={() => router.navigate(getAlarmHref(alarm))}
          style={[styles.row, !isLargeText && styles.content]}
        >
          {!isLargeText && <AlarmIcon alarm={alarm} />}
          <View style={styles.texts}>
            <AppText variant="headline">{target}</AppText>
            {visible.status !== null && (
              <AppText variant="secondary" weight="semibold" color="primary">
                {visible.status}
              </AppText>
            )}
            {alarm.arrival && <Tag icon={Signpost} text={alarm.targetName} />}
            <Tag icon={BellRing} text={visible.trigger} />
          </View>
        </Touchable>
        <IconButton
          icon={Trash}
          variant="muted"
          label={t('alarms.row.delete', { target })}
          pressGroup="delete"
          onPress={handleDelete}
        />
      </Panel>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.md },
  content: { flex: 1 },
  texts: { flex: 1, gap: 2 },
  swipeAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // The margin keeps this background colour from showing at the card's antialiased corners.
    margin: 1,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
  },
});
