import { type BikeStation, estimateWalkingMinutes } from '@ochava/contract';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { Tag } from '@/core/components/tag';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import {
  describeClosure,
  describeCount,
  describeElectricBikes,
  describeSpokenProximity,
  describeStaleCounts,
  isWalkable,
} from '../data/bike-messages';
import {
  getOtherResource,
  getStationAvailability,
  type StationAvailability,
  type StationResource,
} from '../domain/station-availability';
import { getStationMarkerStyle } from './bike-styles';

const BADGE_SIZE = 38;

function CountBadge({ availability }: { readonly availability: StationAvailability }): ReactNode {
  const { colors } = useTheme();
  const {
    label,
    labelColor,
    color,
    strokeColor = color,
  } = getStationMarkerStyle(availability, colors);
  return (
    <View style={[styles.badge, { backgroundColor: color, borderColor: strokeColor }]}>
      <AppText
        variant={label.length > 2 ? 'caption' : 'secondary'}
        weight="bold"
        style={{ color: labelColor }}
      >
        {label}
      </AppText>
    </View>
  );
}

function ProximityTag({ distanceM }: { readonly distanceM: number }): ReactNode {
  const { formatDistance, formatDuration } = useFormatters();
  const { walkSpeed } = useTripOptions();
  return isWalkable(distanceM, walkSpeed) ? (
    <Tag icon={Footprints} text={formatDuration(estimateWalkingMinutes(distanceM, walkSpeed))} />
  ) : (
    <Tag text={formatDistance(distanceM)} />
  );
}

interface StationRowProps {
  readonly station: BikeStation;
  /** Distance from the rider, or null if the rider's location is unknown. */
  readonly distanceM: number | null;
  readonly resource: StationResource;
  readonly now: Date;
  readonly onPress: () => void;
}

export function StationRow({
  station,
  distanceM,
  resource,
  now,
  onPress,
}: StationRowProps): ReactNode {
  const formatters = useFormatters();
  const { walkSpeed } = useTripOptions();
  const isLargeText = useIsLargeText();
  const availability = getStationAvailability(station, resource, now);
  const isClosed = !station.isRenting && !station.isReturning;
  const counts = (isClosed ? [] : [resource, getOtherResource(resource)]).map((countedResource) =>
    describeCount(station, countedResource, formatters),
  );
  const closure = describeClosure(station, formatters);
  const electricCount = station.isRenting ? describeElectricBikes(station, formatters) : null;
  const age = describeStaleCounts(station, now, formatters);
  const proximity = distanceM !== null && describeSpokenProximity(distanceM, formatters, walkSpeed);

  return (
    <ListRow
      leading={!isLargeText && <CountBadge availability={availability} />}
      title={station.name}
      subtitle={counts.join(' · ')}
      trailing={distanceM !== null && <ProximityTag distanceM={distanceM} />}
      label={[station.name, closure, ...counts, electricCount, age, proximity]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      {closure !== null && <Tag icon={Ban} tone="danger" text={closure} />}
      {electricCount !== null && !isLargeText && (
        <Tag icon={Zap} tone="bike" text={electricCount} />
      )}
      {age !== null && <Tag icon={Clock} tone="warning" text={age} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: 2,
  },
});
