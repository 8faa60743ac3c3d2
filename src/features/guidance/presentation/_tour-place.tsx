import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Paragraphs } from '@/core/components/paragraphs';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useAnnounceText } from '@/core/speech/use-announce-text';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import type { GuidanceState } from '../domain/guidance-state';

/** Shows the place of a tour that the rider reached last. */
export function TourPlaceCard({ state: { tour } }: { readonly state: GuidanceState }): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const announceText = useAnnounceText();
  const place = tour?.places[tour.visitedCount - 1];
  if (!tour || !place) return null;

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="caption" weight="semibold" color="textSecondary">
            {t('tours.progress', { number: tour.visitedCount, total: tour.places.length })}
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

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14, borderRadius: RADII.banner },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1 },
});
