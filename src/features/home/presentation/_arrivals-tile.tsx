import { calculateDistanceMeters } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/core/api/connectivity';
import { AppText } from '@/core/components/app-text';
import {
  describeStopDepartures,
  StopDepartureRows,
} from '@/core/components/arrival-row/stop-departures';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { Divider } from '@/core/components/divider';
import { LoadingState, SkeletonBlock } from '@/core/components/loading-state';
import { LocationNotice } from '@/core/components/location-notice';
import { Panel } from '@/core/components/panel';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getStopHref } from '@/core/navigation/hrefs';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, SPACING } from '@/core/theme/tokens';
import { formatProximity, listStopDetails } from '@/core/transit/stop-messages';

import { type HomeStop, useHomeArrivals } from '../data/use-home-arrivals';

/** The rows of all stops together. Each further stop gets one, and the first gets the rest. */
const TOTAL_ROW_COUNT = 3;

interface StopSectionProps extends HomeStop {
  readonly rowCount: number;
  /** Omitted for the first stop, which the tile's heading names. */
  readonly caption?: string;
}

function StopSection({ stop, label, departures, rowCount, caption }: StopSectionProps): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  if (!departures) return null;

  const description = describeStopDepartures(formatters, departures, rowCount);
  return (
    <Touchable
      label={caption === undefined ? description : `${label}. ${description}`}
      hint={formatters.t('arrivals.openStopHint')}
      onPress={() => router.navigate(getStopHref(stop))}
      style={styles.section}
    >
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      )}
      <StopDepartureRows departures={departures} rowCount={rowCount} />
    </Touchable>
  );
}

export function ArrivalsTile(): ReactNode {
  const formatters = useFormatters();
  const { walkSpeed } = useTripOptions();
  const { t } = formatters;
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { location, preciseLocation, permission } = useCurrentLocation();
  const { query, stops } = useHomeArrivals(location);
  const hasFailed = !useIsOnline() || query.isError;
  const [first] = stops;
  const isOutdated =
    first?.departures?.groups.length === 0 && first.departures.response.arrivals.length > 0;
  const isLoading = first !== undefined && !hasFailed && (!first.departures || isOutdated);

  const formatCaption = ({ stop, label }: HomeStop): string =>
    [
      label,
      preciseLocation
        ? formatProximity(formatters, calculateDistanceMeters(preciseLocation, stop), walkSpeed)
        : listStopDetails(formatters, stop)[0],
    ]
      .filter(Boolean)
      .join(' · ');
  const spokenSummary = first
    ? [first.label, ...listStopDetails(formatters, first.stop)]
    : [t('home.arrivalsPrompt')];

  return (
    <Panel style={styles.tile}>
      <Touchable
        label={[t('arrivals.title'), ...spokenSummary].join(', ')}
        hint={t('home.arrivalsHint')}
        hitSlop={{ top: SPACING.sm }}
        onPress={() => router.navigate('/arrivals')}
        style={styles.heading}
      >
        <View style={[styles.titles, !isLargeText && styles.inlineTitles]}>
          <AppText variant="headline" weight="bold">
            {t('arrivals.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {first ? formatCaption(first) : t('home.arrivalsPrompt')}
          </AppText>
        </View>
        <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
      </Touchable>
      {isLoading ? (
        <LoadingState>
          <SkeletonBlock height={30} />
          <SkeletonBlock height={30} />
        </LoadingState>
      ) : (
        stops.map((homeStop, index) => (
          <Fragment key={homeStop.stop.id}>
            {index > 0 && homeStop.departures && <Divider />}
            <StopSection
              {...homeStop}
              rowCount={index === 0 ? TOTAL_ROW_COUNT + 1 - stops.length : 1}
              caption={index === 0 ? undefined : formatCaption(homeStop)}
            />
          </Fragment>
        ))
      )}
      {first && (query.data || query.isFetched) && <ConnectionBanner query={query} />}
      {!first && permission === 'undetermined' && <LocationNotice />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: SPACING.xs,
    paddingTop: 0,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 44 },
  titles: { flex: 1 },
  inlineTitles: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flexShrink: 1 },
  section: { justifyContent: 'center', minHeight: 44 },
});
