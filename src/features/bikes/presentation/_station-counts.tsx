import type { BikeStation } from '@ochava/contract';
import Bike from 'lucide-react-native/icons/bike';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { IconCircle } from '@/core/components/icon-circle';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';

import { describeCount, describeElectricBikes } from '../data/bike-messages';
import { getStationAvailability, type StationResource } from '../domain/station-availability';

/**
 * Maximum number of segments in the bar. For a station with more docks, one segment represents
 * several docks.
 */
const MAX_SEGMENT_COUNT = 30;

const RESOURCE_STYLES = {
  bikes: { icon: Bike, tone: 'primary' },
  docks: { icon: SquareParking, tone: 'accent' },
} as const;

interface StationCountsProps {
  readonly station: BikeStation;
  readonly now: Date;
}

/**
 * Returns false if the count is stale or the station is closed for `resource`. Such a count is
 * drawn in gray.
 */
function isCountReliable({ station, now }: StationCountsProps, resource: StationResource): boolean {
  const { level, isStale } = getStationAvailability(station, resource, now);
  return level !== 'closed' && !isStale;
}

function ResourceCount(
  props: StationCountsProps & { readonly resource: StationResource },
): ReactNode {
  const { station, resource } = props;
  const { t } = useFormatters();
  const { icon, tone } = RESOURCE_STYLES[resource];
  const isReliable = isCountReliable(props, resource);
  return (
    <View style={styles.count}>
      <IconCircle icon={icon} tone={isReliable ? tone : 'neutral'} size={44} />
      <AppText
        variant="minutes"
        color={isReliable ? 'text' : 'textSecondary'}
        style={styles.countText}
      >
        {station[resource]}
        <AppText variant="secondary" color="textSecondary">
          {` ${t(`bikes.station.units.${resource}`, { count: station[resource] })}`}
        </AppText>
      </AppText>
    </View>
  );
}

function DockBar(props: StationCountsProps): ReactNode {
  const { colors } = useTheme();
  const { bikes, docks } = props.station;
  const segmentCount = Math.min(bikes + docks, MAX_SEGMENT_COUNT);
  if (segmentCount === 0) return null;

  const filledCount = Math.round((bikes / (bikes + docks)) * segmentCount);
  const filledColor = isCountReliable(props, 'bikes') ? colors.primary : colors.neutral;
  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? filledColor : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

export function StationCounts(props: StationCountsProps): ReactNode {
  const formatters = useFormatters();
  const bikeCount = describeCount(props.station, 'bikes', formatters);
  const dockCount = describeCount(props.station, 'docks', formatters);
  const electricCount = describeElectricBikes(props.station, formatters);
  const label = [bikeCount, electricCount, dockCount].filter(Boolean).join(', ');
  return (
    <AccessibleGroup label={label} style={styles.container}>
      <View style={styles.counts}>
        <ResourceCount {...props} resource="bikes" />
        <ResourceCount {...props} resource="docks" />
      </View>
      <DockBar {...props} />
      {electricCount !== null && (
        <View style={styles.counts}>
          <Tag
            isFilled
            icon={Zap}
            tone={isCountReliable(props, 'bikes') ? 'bike' : 'neutral'}
            text={electricCount}
          />
        </View>
      )}
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md + 2, paddingVertical: SPACING.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2, maxWidth: '100%' },
  countText: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 10, borderRadius: 4 },
});
