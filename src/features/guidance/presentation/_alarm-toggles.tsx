import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, RADII, SPACING } from '@/core/theme/tokens';
import { useAlarmToggle } from '@/features/alarms/data/use-alarm-toggles';
import {
  findGuidanceAlarm,
  GUIDANCE_ALARM_ROLES,
  type GuidanceAlarmRole,
} from '@/features/alarms/domain/alarm';

import { useGuidanceService } from '../data/guidance-service';
import { hasAlarmTarget } from '../domain/guidance-alarms';
import type { GuidanceState } from '../domain/guidance-state';

function AlarmToggle({
  alarmRole,
  hasTarget,
}: {
  readonly alarmRole: GuidanceAlarmRole;
  readonly hasTarget: boolean;
}): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { setGuidanceAlarm } = useGuidanceService();
  const { isSet, toggleAlarm } = useAlarmToggle(
    (alarms) => findGuidanceAlarm(alarms, alarmRole),
    () => setGuidanceAlarm(alarmRole),
  );
  const name = t(`guidance.alarms.${alarmRole}`);
  const tone = isSet ? 'primary' : 'neutral';
  const Icon = isSet ? BellRing : BellOff;

  return (
    <Touchable
      role="switch"
      label={t('guidance.alarms.label', { name })}
      hint={t('guidance.alarms.hint')}
      aria-checked={isSet}
      disabled={!hasTarget}
      onPress={toggleAlarm}
      style={[
        styles.toggle,
        isLargeText ? styles.wideToggle : styles.tile,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon size={ICON_SIZES.medium} color={colors[tone]} />
      <AppText variant="caption" weight="semibold" color={tone} align="center">
        {name}
      </AppText>
    </Touchable>
  );
}

export function AlarmToggles({ state }: { readonly state: GuidanceState }): ReactNode {
  const { t } = useFormatters();
  const isLargeText = useIsLargeText();
  const hasBusLeg = state.legs.some(({ mode }) => mode === 'bus');
  const alarmRoles = GUIDANCE_ALARM_ROLES.filter(
    (alarmRole) => hasBusLeg || alarmRole === 'destination',
  );

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
        {t('alarms.title')}
      </AppText>
      <View style={[styles.group, !isLargeText && styles.row]}>
        {alarmRoles.map((alarmRole) => (
          <AlarmToggle
            key={alarmRole}
            alarmRole={alarmRole}
            hasTarget={hasAlarmTarget(state, alarmRole)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  toggle: { alignItems: 'center', paddingVertical: SPACING.md, borderRadius: RADII.banner },
  tile: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  wideToggle: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
