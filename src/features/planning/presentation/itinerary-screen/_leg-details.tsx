import type { BikeLeg, BusLeg, WalkLeg } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAlertsQuery, getStopsQuery } from '@/core/api/city-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { AppText } from '@/core/components/app-text';
import { LineBadge } from '@/core/components/line-badge';
import { NoticeBanners } from '@/core/components/notice-banners';
import { RealtimeTag } from '@/core/components/realtime-tag';
import { Tag } from '@/core/components/tag';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getLineHref, getStopHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, SPACING } from '@/core/theme/tokens';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';
import { getRideInterval, getRideSubject } from '@/core/transit/notice-subjects';
import { countRideStops, listDistinctStops } from '@/core/transit/ride-stops';
import type { StationResource } from '@/features/bikes/domain/station-availability';

import { describeLeg, formatBikePathShare, formatPathway } from '../../data/itinerary-messages';
import { useStationCount } from '../../data/use-station-count';
import { findLegAlerts, getLegMinutes } from '../../domain/itinerary-facts';
import { LegAlertBanner } from '../leg-alert-banner';
import { Disclosure } from './_disclosure';

interface StationAvailabilityProps {
  readonly leg: BikeLeg;
  readonly resource: StationResource;
}

/** Shows a station's available bikes or docks. Pressing it opens the station. */
export function StationAvailability({ leg, resource }: StationAvailabilityProps): ReactNode {
  const router = useRouter();
  const stationCount = useStationCount(leg, resource);
  if (!stationCount) return null;

  const { station, textParts, tone } = stationCount;
  const icon = resource === 'bikes' ? Bike : SquareParking;
  return (
    <Touchable
      label={[station.name, ...textParts].join(', ')}
      hitSlop={9}
      onPress={() => router.navigate({ pathname: '/bikes', params: { stationId: station.id } })}
      style={styles.station}
    >
      <Tag isFilled icon={icon} tone={tone} text={textParts.join(' · ')} />
    </Touchable>
  );
}

export function StreetLegDetails({ leg }: { readonly leg: WalkLeg | BikeLeg }): ReactNode {
  const formatters = useFormatters();
  const { t, formatDistance, formatDuration } = formatters;
  const duration = formatDuration(getLegMinutes(leg));
  const walkParts =
    leg.mode === 'walk' && leg.pathway
      ? [formatPathway(formatters, leg.pathway), duration]
      : [t('planning.walkFor', { duration }), formatDistance(leg.distanceM)];
  const summaryParts =
    leg.mode === 'bike'
      ? [
          t(leg.fromStationId === null ? 'itinerary.ownBikeFor' : 'planning.bikeFor', { duration }),
          formatDistance(leg.distanceM),
          formatBikePathShare(formatters, leg),
        ]
      : walkParts;
  const steps = leg.steps.map(({ maneuver, streetName: street, distanceM, hasStairs }) => {
    const turn = t(`guidance.maneuvers.${maneuver}`);
    const maneuverText = hasStairs ? t('guidance.instruction.stairs', { maneuver: turn }) : turn;
    return {
      text: street ? t('planning.stepOnStreet', { maneuver: maneuverText, street }) : maneuverText,
      value: formatDistance(distanceM),
    };
  });
  return (
    <>
      {leg.steps.some(({ hasStairs }) => hasStairs) && (
        <Tag icon={TriangleAlert} tone="warning" text={t('itinerary.stairs')} />
      )}
      <Disclosure
        summary={summaryParts.join(' · ')}
        label={describeLeg(formatters, leg)}
        items={steps}
      />
    </>
  );
}

interface BusLegDetailsProps {
  readonly leg: BusLeg;
  readonly laterDepartures: readonly string[];
  readonly hasCut: boolean;
  /** The ride can no longer be taken as planned, so its time is neither realtime nor scheduled. */
  readonly isChanged: boolean;
}

export function BusLegDetails({
  leg,
  laterDepartures,
  hasCut,
  isChanged,
}: BusLegDetailsProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDuration, formatList } = formatters;
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const boardingStop = useApiQuery(getStopsQuery).data?.find(({ id }) => id === leg.fromStopId);
  // A cut that only closes a stop along the way does not interrupt the ride.
  const legAlerts = findLegAlerts(leg, useApiQuery(getAlertsQuery).data ?? []).filter(
    ({ alert }) => hasCut || alert.kind !== 'cut',
  );
  const { line, headsign } = leg;

  return (
    <>
      {leg.staysOnBoard && (
        <View style={styles.station}>
          <Tag isFilled icon={Armchair} tone="primary" text={t('planning.staysOnBoard')} />
        </View>
      )}
      <Touchable
        label={formatLineToHeadsign(t, line, headsign)}
        hint={boardingStop && t('arrivals.openStopHint')}
        onPress={() =>
          router.navigate(
            boardingStop ? getStopHref(boardingStop) : getLineHref(line.id, leg.directionId),
          )
        }
        style={isLargeText ? styles.stackedLine : styles.line}
      >
        <LineBadge line={line} />
        <View style={!isLargeText && styles.fill}>
          <AppText variant="secondary" weight="semibold">
            {headsign}
          </AppText>
          {isChanged ? (
            <Tag icon={TriangleAlert} tone="danger" text={t('itinerary.changedLeg')} />
          ) : (
            <RealtimeTag isRealtime={leg.realtime} />
          )}
          {leg.isAdded && <Tag icon={CirclePlus} text={t('alerts.addedTrip')} />}
        </View>
        {!isLargeText && <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />}
      </Touchable>
      {!isChanged && laterDepartures.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('planning.laterDepartures', {
            times: formatList(laterDepartures.map(formatClockTime)),
          })}
        </AppText>
      )}
      {legAlerts.map((legAlert) => (
        <LegAlertBanner key={legAlert.alert.id} {...legAlert} />
      ))}
      <NoticeBanners subject={getRideSubject(leg)} interval={getRideInterval(leg)} />
      <Disclosure
        summary={t('planning.rideFor', {
          count: countRideStops(leg),
          duration: formatDuration(getLegMinutes(leg)),
        })}
        label={
          isChanged
            ? `${t('itinerary.changedLeg')}. ${describeLeg(formatters, { ...leg, realtime: false })}`
            : describeLeg(formatters, leg)
        }
        items={listDistinctStops(leg).map(({ name, arrivalTime }) => ({
          text: name,
          value: formatClockTime(arrivalTime),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  station: { alignSelf: 'flex-start', maxWidth: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_TARGET },
  stackedLine: { alignItems: 'flex-start', gap: SPACING.xs },
  fill: { flex: 1 },
});
