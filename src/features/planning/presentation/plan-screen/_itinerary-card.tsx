import type { Itinerary } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAlertsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { ALERT_KIND_STYLES } from '@/core/components/alert-kind-styles';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Panel } from '@/core/components/panel';
import { QuantityText } from '@/core/components/quantity-text';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { describeItinerary, formatFare } from '../../data/itinerary-messages';
import { findMainAlert, getItineraryTimes } from '../../domain/itinerary-facts';
import { LegAlertBanner } from '../leg-alert-banner';
import { DepartureSummary } from './_departure-summary';
import { LegBar } from '../leg-bar';

interface ItineraryCardProps {
  readonly itinerary: Itinerary;
  readonly onPress: () => void;
}

export function ItineraryCard({ itinerary, onPress }: ItineraryCardProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime } = formatters;
  const rowStyle = !useIsLargeText() && styles.row;
  const mainAlert = findMainAlert(itinerary, useApiQuery(getAlertsQuery).data ?? []);
  const { start, end } = getItineraryTimes(itinerary);

  return (
    <Panel style={styles.stack}>
      <Touchable
        label={describeItinerary(formatters, itinerary)}
        hint={t('planning.openHint')}
        hitSlop={SPACING.lg}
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
            <DepartureSummary itinerary={itinerary} />
          </View>
          <AppText variant="secondary" weight="semibold">
            {formatFare(formatters, itinerary.fare)}
          </AppText>
        </View>
      </Touchable>
      {mainAlert && <LegAlertBanner {...mainAlert} />}
      {!mainAlert && itinerary.hasCut && (
        <Banner {...ALERT_KIND_STYLES.cut} title={t('planning.alerts.unnamedCut')} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  header: { alignItems: 'baseline', marginTop: -SPACING.xs },
  departure: { flexShrink: 1 },
});
