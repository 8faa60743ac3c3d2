import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Paragraphs } from '@/core/components/paragraphs';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useAnnounceText } from '@/core/speech/use-announce-text';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { useGuidanceService } from '../data/guidance-service';
import { skipTourPlace } from '../data/tour-navigation';
import { getFollowingPlace } from '../domain/continue-tour';
import { type GuidanceState, hasArrived } from '../domain/guidance-state';

interface TourPlaceProps {
  readonly state: GuidanceState;
}

/** Shows the number of the place that guidance leads to, with a button that leaves it out. */
function NextPlaceRow({ state }: TourPlaceProps): ReactNode {
  const { t } = useFormatters();
  const core = useAppCore();
  const guidanceService = useGuidanceService();
  const [isSkipping, setIsSkipping] = useState(false);
  const { tour, destinationName } = state;
  if (!tour || hasArrived(state)) return null;

  return (
    <View style={styles.nextRow}>
      <AppText variant="secondary" weight="semibold">
        {t('tours.nextPlace', { number: tour.visitedCount + 1, total: tour.places.length })}
      </AppText>
      {getFollowingPlace(state) && (
        <Button
          variant="secondary"
          size="small"
          icon={SkipForward}
          title={t('tours.skip')}
          label={t('tours.skipPlace', { name: destinationName })}
          isBusy={isSkipping}
          onPress={() => {
            setIsSkipping(true);
            void skipTourPlace(core, guidanceService).finally(() => setIsSkipping(false));
          }}
        />
      )}
    </View>
  );
}

/** Shows the place of a tour that the rider reached last. */
function VisitedPlaceCard({ state: { tour } }: TourPlaceProps): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const announceText = useAnnounceText();
  const place = tour?.places.slice(0, tour.visitedCount).findLast(({ isSkipped }) => !isSkipped);
  if (!tour || !place) return null;

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="caption" weight="semibold" color="textSecondary">
            {t('tours.progress', {
              number: tour.places.indexOf(place) + 1,
              total: tour.places.length,
            })}
          </AppText>
          <AppText role="heading" variant="headline" weight="bold">
            {place.name}
          </AppText>
        </View>
        {place.text !== '' && (
          <IconButton
            icon={Volume2}
            label={t('tours.readText')}
            onPress={() => announceText(place.text)}
          />
        )}
      </View>
      <Paragraphs text={place.text} />
    </View>
  );
}

export function TourPlaceCard({ state }: TourPlaceProps): ReactNode {
  return (
    <>
      <NextPlaceRow state={state} />
      <VisitedPlaceCard state={state} />
    </>
  );
}

const styles = StyleSheet.create({
  nextRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  card: { gap: SPACING.sm, padding: 14, borderRadius: RADII.banner },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
