import type { Itinerary } from '@ochava/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { describeItineraryChange } from '../../data/change-messages';
import { describeItinerary, formatFare } from '../../data/itinerary-messages';
import type { ItinerarySelection } from '../../data/planning-store';
import { canStartDespite, type ItineraryChange } from '../../domain/itinerary-change';
import { getItineraryTimes } from '../../domain/itinerary-facts';
import { LegBar } from '../leg-bar';

interface ReplacementCardProps {
  readonly itinerary: Itinerary;
  readonly label: string;
}

function ReplacementCard({ itinerary, label }: ReplacementCardProps): ReactNode {
  const formatters = useFormatters();
  const { t, formatClockTime, formatDuration } = formatters;
  const { colors } = useTheme();
  const { start, end } = getItineraryTimes(itinerary);
  return (
    <AccessibleGroup label={label} style={[styles.card, { borderColor: colors.primary }]}>
      <View style={styles.cardHeader}>
        <AppText variant="headline">
          <AppText variant="headline" color="primary">
            {t('itinerary.replacement.title')}
          </AppText>
          {` · ${formatClockTime(start)} – ${formatClockTime(end)}`}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {`${formatDuration(itinerary.durationMin)} · ${formatFare(formatters, itinerary.fare)}`}
        </AppText>
      </View>
      <LegBar legs={itinerary.legs} />
    </AccessibleGroup>
  );
}

interface ChangeNoticeProps {
  readonly change: ItineraryChange;
  readonly replacement: ItinerarySelection | null;
  readonly isSearching: boolean;
}

/** Shows what changed and the replacement, and announces each change to the screen reader once. */
export function ChangeNotice({ change, replacement, isSearching }: ChangeNoticeProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const { screenReader } = useAppCore();
  const title = describeItineraryChange(formatters, change);
  const outcome = replacement
    ? t('itinerary.replacement.spoken', {
        description: describeItinerary(formatters, replacement.itinerary, replacement.trip.options),
      })
    : t(isSearching ? 'itinerary.replacement.searching' : 'itinerary.replacement.none');

  const announceChange = useEffectEvent(() => screenReader.announceText(`${title}. ${outcome}`));
  useEffect(() => {
    if (!isSearching) announceChange();
  }, [change.kind, change.leg?.tripId, isSearching]);

  return (
    <>
      <Banner
        tone={canStartDespite(change) && change.kind !== 'cut' ? 'warning' : 'danger'}
        icon={TriangleAlert}
        title={title}
        message={replacement ? undefined : outcome}
      />
      {replacement && <ReplacementCard itinerary={replacement.itinerary} label={outcome} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderWidth: 1.5, borderRadius: RADII.banner },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
