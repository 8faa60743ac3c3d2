import { calculateDistanceMeters, type Point, type Stop } from '@ochava/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import {
  describeStopDepartures,
  StopDepartureRows,
  type StopDepartures,
} from '@/core/components/arrival-row/stop-departures';
import { ICON_BUTTON_SIZE } from '@/core/components/icon-button';
import { Touchable } from '@/core/components/touchable';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { SPACING } from '@/core/theme/tokens';
import { formatProximity, listStopDetails } from '@/core/transit/stop-messages';

const ROW_COUNT = 3;

interface StopCardProps {
  readonly stop: Stop;
  /** The rider's name for the stop. */
  readonly label?: string;
  /** Undefined while they are unknown. */
  readonly departures: StopDepartures | undefined;
  /** The searched place, from which the distance is measured instead of from the rider. */
  readonly place?: Point | null;
  /** A separate icon button beside the title. */
  readonly action?: ReactNode;
}

/** Returns null if there is no `place` and the rider's location is unknown. */
function useDistanceTexts(
  stop: Stop,
  place: StopCardProps['place'],
): { readonly short: string; readonly spoken: string } | null {
  const formatters = useFormatters();
  const { t, formatDistance, formatSpokenDistance } = formatters;
  const { walkSpeed } = useTripOptions();
  const location = useStore(useAppCore().locationStore, (state) => state.location);
  const origin = place ?? location;
  if (!origin) return null;

  const distanceM = calculateDistanceMeters(origin, stop);
  const spoken = formatSpokenDistance(distanceM);
  if (!place) return { short: formatProximity(formatters, distanceM, walkSpeed), spoken };
  return {
    short: t('arrivals.distanceFromPlace', { distance: formatDistance(distanceM) }),
    spoken: t('arrivals.distanceFromPlace', { distance: spoken }),
  };
}

/** A stop with the next departures of its first lines, as one control that opens the stop. */
export function StopCard({
  stop,
  label = stop.name,
  departures,
  place,
  action,
}: StopCardProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const router = useRouter();
  const distance = useDistanceTexts(stop, place);
  const details = [label !== stop.name && stop.name, ...listStopDetails(formatters, stop)];
  const count = (departures?.groups.length ?? 0) - ROW_COUNT;
  const moreText = count > 0 && t('arrivals.moreLines', { count });
  const spokenParts = [
    [label, ...details, distance?.spoken].filter(Boolean).join(', ') + '.',
    departures && describeStopDepartures(formatters, departures, ROW_COUNT),
    moreText,
  ];

  return (
    <View>
      <Touchable
        label={spokenParts.filter(Boolean).join(' ')}
        hint={t('arrivals.openStopHint')}
        onPress={() => {
          Keyboard.dismiss();
          router.navigate(getStopHref(stop));
        }}
        style={styles.card}
      >
        <View style={[styles.header, action !== undefined && styles.headerWithAction]}>
          <AppText variant="headline" weight="bold">
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[...details, distance?.short].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {departures && <StopDepartureRows departures={departures} rowCount={ROW_COUNT} />}
        {moreText !== false && (
          <AppText variant="caption" weight="semibold" color="primary">
            {moreText}
          </AppText>
        )}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.sm },
  header: { justifyContent: 'center', minHeight: ICON_BUTTON_SIZE },
  headerWithAction: { paddingRight: ICON_BUTTON_SIZE + SPACING.sm },
  action: { position: 'absolute', top: SPACING.sm, right: 0 },
});
