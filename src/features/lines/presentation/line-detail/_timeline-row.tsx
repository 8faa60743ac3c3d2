import type { Line, Stop, StopClosure } from '@ochava/contract';
import { useRouter } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Tag } from '@/core/components/tag';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getAlertHref, getStopHref } from '@/core/navigation/hrefs';
import type { Tone } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';
import { describeReplacementStop } from '@/core/transit/arrival-messages';
import { listStopDetails } from '@/core/transit/stop-messages';
import { useStopAlarmToggle } from '@/features/alarms/data/use-alarm-toggles';

import { isInsideCut, type TimelineEntry } from '../../domain/line-timeline';
import { TimelineRail } from './_timeline-rail';

const MAX_NAMED_CONNECTION_COUNT = 4;

interface TimelineRowProps {
  readonly line: Line;
  readonly cityLines: readonly Line[];
  readonly entry: TimelineEntry;
  readonly hasVehicle: boolean;
  readonly isSelected: boolean;
}

function describeClosure(formatters: Formatters, closure: StopClosure): string {
  const advice = describeReplacementStop(formatters, closure, formatters.formatDistance);
  return [formatters.t('lines.notServed'), advice].filter(Boolean).join(': ');
}

function getStopStatus(
  formatters: Formatters,
  { line, entry, hasVehicle }: TimelineRowProps,
): { readonly text: string; readonly tone: Tone } | null {
  const { t } = formatters;
  if (entry.closure) return { text: describeClosure(formatters, entry.closure), tone: 'warning' };
  if (entry.temporaryAlertId) return { text: t('lines.temporaryStop'), tone: 'warning' };
  if (isInsideCut(entry)) return { text: t('alerts.noService'), tone: 'danger' };
  if (!hasVehicle) return null;
  const vehicle = t(`transit.vehicles.${line.vehicleType}`);
  return { text: t('lines.vehicleApproaching', { vehicle }), tone: 'primary' };
}

function describeConnections(
  { t, formatList }: Formatters,
  { line, cityLines, entry }: TimelineRowProps,
): { readonly short: string; readonly spoken: string } | null {
  const names = cityLines
    .filter(({ id }) => id !== line.id && entry.stop.lineIds.includes(id))
    .map(({ shortName }) => shortName);
  const count = names.length;
  if (count === 0) return null;
  return {
    short:
      count > MAX_NAMED_CONNECTION_COUNT
        ? t('lines.connectionCount', { count })
        : t('lines.connections', { lines: names.join(', ') }),
    spoken: t('lines.spokenConnections', { count, lines: formatList(names) }),
  };
}

function StopAlarmSwitch({ stop }: { readonly stop: Stop }): ReactNode {
  const { t } = useFormatters();
  const { isSet, toggleAlarm } = useStopAlarmToggle(stop);
  return (
    <IconButton
      role="switch"
      aria-checked={isSet}
      label={t('lines.alarm', { stop: stop.name })}
      icon={isSet ? BellRing : BellPlus}
      variant={isSet ? 'primary' : 'muted'}
      onPress={toggleAlarm}
    />
  );
}

/** Opens the stop's arrivals, or the alert that closes the stop. */
export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactNode {
  const { line, entry, hasVehicle, isSelected } = props;
  const { stop, closure } = entry;
  const formatters = useFormatters();
  const { t } = formatters;
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const alertId = closure?.alert.id ?? entry.temporaryAlertId;
  const [codeText] = entry.temporaryAlertId ? [] : listStopDetails(formatters, stop);
  const connections = describeConnections(formatters, props);
  const status = getStopStatus(formatters, props);
  const spokenStatus = getStopStatus(
    { ...formatters, formatDistance: formatters.formatSpokenDistance },
    props,
  );

  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.primaryTint }]}>
      <Touchable
        label={[stop.name, codeText, spokenStatus?.text, connections?.spoken]
          .filter(Boolean)
          .join(', ')}
        hint={t(alertId ? 'arrivals.openAlertHint' : 'arrivals.openStopHint')}
        onPress={() => router.navigate(alertId ? getAlertHref(alertId) : getStopHref(stop))}
        style={styles.stop}
      >
        <TimelineRail line={line} entry={entry} hasVehicle={hasVehicle} />
        <View style={styles.texts}>
          <AppText
            variant={isLargeText ? 'secondary' : 'headline'}
            weight="semibold"
            color={closure ? 'textSecondary' : 'text'}
            style={closure && styles.closedName}
          >
            {stop.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[codeText, connections?.short].filter(Boolean).join(' · ')}
          </AppText>
          {status && <Tag {...status} />}
        </View>
      </Touchable>
      {!alertId && <StopAlarmSwitch stop={stop} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  stop: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 60 },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  closedName: { textDecorationLine: 'line-through' },
});
