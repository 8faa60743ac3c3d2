import type { BikeLeg, BusLeg, Itinerary } from '@ochava/contract';
import Radio from 'lucide-react-native/icons/radio';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { AppText } from '@/core/components/app-text';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { capitalizeText } from '@/core/i18n/time-formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import { TEXT_VARIANTS } from '@/core/theme/typography';

import { formatTimeToLeave } from '../../data/departure-messages';
import { formatBikePathShare } from '../../data/itinerary-messages';
import { useStationCount } from '../../data/use-station-count';
import { getMinutesToLeave } from '../../domain/trip-timing';

function SummaryText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

interface BusDepartureProps {
  readonly itinerary: Itinerary;
  readonly leg: BusLeg;
}

function BusDeparture({ itinerary, leg }: BusDepartureProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatTimestamp } = formatters;
  const { colors } = useTheme();
  const lineHeight = TEXT_VARIANTS.secondary.lineHeight * useDisplayMetrics().fontScale;
  const now = useNow();
  const minutes = getMinutesToLeave(itinerary, now);
  if (minutes >= 60) {
    const time = capitalizeText(formatTimestamp(leg.start, now));
    return (
      <SummaryText>{`${time} ${t('planning.fromStop', { stop: leg.from.name })}`}</SummaryText>
    );
  }

  return (
    <View style={styles.realtimeRow}>
      {leg.realtime && (
        <View style={[styles.realtimeIcon, { height: lineHeight }]}>
          <Radio size={ICON_SIZES.inline} color={colors.primary} />
        </View>
      )}
      <SummaryText>
        <AppText variant="secondary" weight="semibold" color={leg.realtime ? 'primary' : 'text'}>
          {formatTimeToLeave(formatters, minutes)}
        </AppText>
        {` · ${t('planning.lineAt', { line: leg.line.shortName, time: formatClockTime(leg.start) })}`}
      </SummaryText>
    </View>
  );
}

function BikeDeparture({ leg }: { readonly leg: BikeLeg }): ReactNode {
  const formatters = useFormatters();
  const stationCount = useStationCount(leg, 'bikes');
  const parts = [
    leg.fromStationId === null && formatters.t('planning.modes.ownBike'),
    ...(stationCount?.textParts ?? []),
    formatBikePathShare(formatters, leg),
  ];
  return <SummaryText>{parts.filter(Boolean).join(' · ')}</SummaryText>;
}

/**
 * Shows the first bus departure, otherwise the bike availability, otherwise the walking distance.
 */
export function DepartureSummary({ itinerary }: { readonly itinerary: Itinerary }): ReactNode {
  const { t, formatDistance } = useFormatters();
  const { legs } = itinerary;
  const busLeg = legs.find((leg) => leg.mode === 'bus');
  if (busLeg) return <BusDeparture itinerary={itinerary} leg={busLeg} />;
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
