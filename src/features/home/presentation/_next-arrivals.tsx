import type { Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/core/api/connectivity';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { AppText } from '@/core/components/app-text';
import { ArrivalTime } from '@/core/components/arrival-row/arrival-time';
import { LineBadge } from '@/core/components/line-badge';
import { LoadingState, SkeletonBlock } from '@/core/components/loading-state';
import { Tag } from '@/core/components/tag';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import type { ArrivalGroup } from '@/core/transit/arrival-groups';
import { describeArrivalGroup } from '@/core/transit/arrival-messages';
import { useArrivalGroups } from '@/features/arrivals/data/use-arrival-groups';

const ROW_COUNT = 2;

function NextArrivalRow({ group }: { readonly group: ArrivalGroup }): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const display = group.running[0]?.display;
  const [alert] = group.alerts;
  const SourceIcon = display?.isRealtime ? Radio : Clock;

  return (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      <LineBadge line={group.line} />
      <View style={!isLargeText && styles.headsign}>
        <AppText>{group.headsign}</AppText>
        {alert?.kind === 'cut' && (
          <Tag {...ALERT_KIND_STYLES.cut} text={t('transit.alertKinds.cut')} />
        )}
      </View>
      {display ? (
        <View style={styles.time}>
          <SourceIcon
            size={ICON_SIZES.inline}
            color={display.isRealtime ? colors.primary : colors.textSecondary}
          />
          <ArrivalTime display={display} />
        </View>
      ) : (
        <Tag
          tone="danger"
          text={t(
            group.missing?.kind === 'cancelled' ? 'transit.cancelled' : 'transit.notStopping',
          )}
        />
      )}
    </View>
  );
}

export function NextArrivals({ stop }: { readonly stop: Stop }): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime } = formatters;
  const router = useRouter();
  const { query, groups, isExpired } = useArrivalGroups(stop.id);
  const errorKey = useIsOnline() ? query.error?.messageKey : 'errors.offline';
  const nextGroups = groups.slice(0, ROW_COUNT);

  if (query.isPending || (isExpired && !errorKey)) {
    return (
      <LoadingState>
        <SkeletonBlock height={30} />
        <SkeletonBlock height={30} />
      </LoadingState>
    );
  }

  const updateText =
    nextGroups.length > 0 &&
    t('errors.lastUpdated', { time: formatClockTime(new Date(query.dataUpdatedAt)) });
  return (
    <>
      {nextGroups.length > 0 && (
        <Touchable
          label={nextGroups
            .map((group) =>
              describeArrivalGroup(formatters, { ...group, running: group.running.slice(0, 1) }),
            )
            .join(' ')}
          hint={t('arrivals.openStopHint')}
          hitSlop={SPACING.md}
          onPress={() => router.navigate(getStopHref(stop))}
          style={styles.rows}
        >
          {nextGroups.map((group) => (
            <NextArrivalRow key={group.key} group={group} />
          ))}
        </Touchable>
      )}
      {errorKey && (
        <Tag icon={WifiOff} text={[t(errorKey), updateText].filter(Boolean).join(' · ')} />
      )}
      {!errorKey && nextGroups.length === 0 && <Tag text={t('arrivals.noArrivalsMessage')} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { alignItems: 'flex-start', gap: SPACING.xs },
  headsign: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
