import type { BikeLeg, BusLeg, Itinerary } from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import Radio from 'lucide-react-native/icons/radio';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '@/core/api/use-api-query';
import { useNow } from '@/core/api/use-now';
import { AppText } from '@/core/components/app-text';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import { TEXT_VARIANTS } from '@/core/theme/typography';
import { getBikeStationsQuery } from '@/features/bikes/data/bike-queries';
import { describeStaleCounts } from '@/features/bikes/presentation/bike-messages';

import { formatBikePathShare } from '../../data/itinerary-messages';

function SummaryText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

function BusDeparture({ leg }: { readonly leg: BusLeg }): ReactNode {
  const { t, formatDuration, formatClockTime } = useFormatters();
  const { colors } = useTheme();
  const lineHeight = TEXT_VARIANTS.secondary.lineHeight * useDisplayMetrics().fontScale;
  const minutes = differenceInMinutes(leg.start, useNow(), { roundingMethod: 'ceil' });
  const stopText = t('planning.fromStop', { stop: leg.from.name });
  if (!leg.realtime || minutes < 0 || minutes >= 60)
    return <SummaryText>{`${formatClockTime(leg.start)} ${stopText}`}</SummaryText>;

  return (
    <View style={styles.realtimeRow}>
      <View style={[styles.realtimeIcon, { height: lineHeight }]}>
        <Radio size={ICON_SIZES.inline} color={colors.primary} />
      </View>
      <SummaryText>
        <AppText variant="secondary" weight="semibold" color="primary">
          {minutes === 0
            ? t('transit.arriving')
            : t('planning.departsIn', { duration: formatDuration(minutes) })}
        </AppText>
        {` ${stopText}`}
      </SummaryText>
    </View>
  );
}

function BikeDeparture({ leg }: { readonly leg: BikeLeg }): ReactNode {
  const formatters = useFormatters();
  const now = useNow();
  const station = useApiQuery(getBikeStationsQuery).data?.find(
    ({ id }) => id === leg.fromStationId,
  );
  const parts = [
    station &&
      formatters.t('bikes.station.bikes', { count: station.isRenting ? station.bikes : 0 }),
    station && describeStaleCounts(station, now, formatters),
    formatBikePathShare(formatters, leg),
  ];
  return <SummaryText>{parts.filter(Boolean).join(' · ')}</SummaryText>;
}

/**
 * Shows the first bus departure, otherwise the bike availability, otherwise the walking distance.
 */
export function DepartureSummary({
  itinerary: { legs },
}: {
  readonly itinerary: Itinerary;
}): ReactNode {
  const { t, formatDistance } = useFormatters();
  const busLeg = legs.find((leg) => leg.mode === 'bus');
  if (busLeg) return <BusDeparture leg={busLeg} />;
  const bikeLeg = legs.find((leg) => leg.mode === 'bike');
  if (bikeLeg) return <BikeDeparture leg={bikeLeg} />;

  const distanceM = legs.reduce((totalM, leg) => totalM + leg.distanceM, 0);
  return (
    <SummaryText>{t('planning.walkDistance', { distance: formatDistance(distanceM) })}</SummaryText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  realtimeRow: { flexDirection: 'row', gap: SPACING.xs },
  realtimeIcon: { justifyContent: 'center' },
});
