import type { Itinerary } from '@ochava/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { QuantityText } from '@/core/components/quantity-text';
import { Tag } from '@/core/components/tag';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { TripOptions } from '@/core/settings/trip-options';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { describePassedTime } from '../../data/change-messages';
import { describeItinerary, formatFare } from '../../data/itinerary-messages';
import { findMainAlert, getItineraryTimes } from '../../domain/itinerary-facts';
import { LegAlertBanner } from '../leg-alert-banner';
import { LegBar } from '../leg-bar';
import { DepartureSummary } from './_departure-summary';

interface ItineraryCardProps {
  readonly itinerary: Itinerary;
  readonly options: TripOptions;
  /** True for the itinerary that the map draws in full. */
  readonly isHighlighted: boolean;
  readonly onPress: () => void;
}

export function ItineraryCard({
  itinerary,
  options,
  isHighlighted,
  onPress,
}: ItineraryCardProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDay } = formatters;
  const now = useNow();
  const { colors } = useTheme();
  const rowStyle = !useIsLargeText() && styles.row;
  const mainAlert = findMainAlert(itinerary, useApiQuery(getAlertsQuery).data ?? []);
  const isAccessUnconfirmed =
    options.stepFree &&
    itinerary.legs.some((leg) => leg.mode === 'bus' && leg.wheelchairAccess === undefined);
  const { start, end } = getItineraryTimes(itinerary);
  const passedTimeText = describePassedTime(formatters, itinerary, now);
  const day = formatDay(start, now);
  const label = [
    passedTimeText,
    day !== formatDay(now, now) && day,
    describeItinerary(formatters, itinerary, options),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <View
      style={[
        styles.card,
        styles.stack,
        { borderColor: isHighlighted ? colors.primary : colors.divider },
      ]}
    >
      <Touchable
        label={label}
        hint={t('planning.openHint')}
        hitSlop={SPACING.md}
        onPress={onPress}
        style={styles.stack}
      >
        <View style={[rowStyle, styles.header]}>
          <AppText variant="headline">{`${formatClockTime(start)} – ${formatClockTime(end)}`}</AppText>
          <QuantityText value={itinerary.durationMin} unit={t('units.minuteSymbol')} />
        </View>
        <LegBar legs={itinerary.legs} />
        <View style={rowStyle}>
          <View style={styles.departure}>
            {passedTimeText ? (
              <Tag icon={ClockAlert} tone="warning" text={passedTimeText} />
            ) : (
              <DepartureSummary itinerary={itinerary} />
            )}
          </View>
          <AppText variant="secondary" weight="semibold">
            {formatFare(formatters, itinerary.fare)}
          </AppText>
        </View>
        {isAccessUnconfirmed && (
          <Tag icon={Accessibility} text={t('transit.vehicleAccess.unknown')} />
        )}
      </Touchable>
      {mainAlert && <LegAlertBanner {...mainAlert} />}
      {!mainAlert && itinerary.hasCut && (
        <Banner {...ALERT_KIND_STYLES.cut} title={t('planning.alerts.unnamedCut')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1.5,
  },
  stack: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  header: { alignItems: 'baseline' },
  departure: { flexShrink: 1 },
});
