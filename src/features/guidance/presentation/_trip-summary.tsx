import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { QuantityText } from '@/core/components/quantity-text';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { getTravelledM, type GuidanceState, hasArrived } from '../domain/guidance-state';
import { getLegDurationMs, getTravelledRatio } from '../domain/guided-leg';
import { estimateArrivalTime, roundToMinutes } from '../domain/trip-estimate';

/** Renders one segment per leg, with a width proportional to the leg's duration. */
function ProgressBar({ state }: { readonly state: GuidanceState }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {state.legs.map((leg, legIndex) => {
        const percent = 100 * getTravelledRatio(leg, getTravelledM(state, legIndex));
        return (
          <View
            key={legIndex}
            style={[
              styles.segment,
              { flexGrow: Math.max(1, getLegDurationMs(leg)), backgroundColor: colors.divider },
            ]}
          >
            <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.primary }} />
          </View>
        );
      })}
    </View>
  );
}

function ArrivalSummary({ state }: { readonly state: GuidanceState }): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const isLargeText = useIsLargeText();
  const { tour, legs, destinationName } = state;
  const title = tour ? t('tours.finished') : destinationName;
  const distanceM = legs.reduce((totalM, leg) => totalM + leg.lengthM, 0);
  // The legs of a tour are only the way to its last place, so their length is not the tour's.
  const tourResult =
    tour &&
    t('tours.visitedPlaces', {
      visited: tour.places.filter(({ isSkipped }) => !isSkipped).length,
      count: tour.places.length,
    });
  const spokenResult =
    tourResult ?? t('guidance.travelled', { distance: formatSpokenDistance(distanceM) });

  return (
    <AccessibleGroup label={`${title}, ${spokenResult}`} style={styles.summary}>
      <View>
        {!isLargeText && <AppText variant="title">{title}</AppText>}
        <AppText variant="secondary" color="textSecondary">
          {tourResult ?? t('guidance.travelled', { distance: formatDistance(distanceM) })}
        </AppText>
      </View>
      <ProgressBar state={state} />
    </AccessibleGroup>
  );
}

export function TripSummary({
  state,
  now,
}: {
  readonly state: GuidanceState;
  readonly now: Date;
}): ReactNode {
  const { t, formatClockTime, formatSpokenDuration } = useFormatters();
  if (hasArrived(state)) return <ArrivalSummary state={state} />;

  const target = state.destinationName;
  const arrivalTime = estimateArrivalTime(state, now);
  const time = formatClockTime(arrivalTime);
  const minutes = roundToMinutes(arrivalTime.getTime() - now.getTime());
  return (
    <AccessibleGroup
      label={t('guidance.summary', { target, time, duration: formatSpokenDuration(minutes) })}
      style={styles.summary}
    >
      <View style={styles.figures}>
        <AppText variant="title">
          {time}
          <AppText variant="secondary" color="textSecondary">{` ${t('guidance.arrival')}`}</AppText>
        </AppText>
        <QuantityText value={minutes} unit={t('units.minuteSymbol')} />
      </View>
      <ProgressBar state={state} />
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingVertical: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { flexDirection: 'row', gap: 3 },
  segment: {
    flexBasis: SPACING.lg,
    flexShrink: 1,
    height: SPACING.sm,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
