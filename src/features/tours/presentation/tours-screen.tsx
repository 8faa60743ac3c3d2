import { useRouter } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { CardListScreen } from '@/core/components/card-list-screen';
import { EmptyState } from '@/core/components/empty-state';
import { SkeletonBlock } from '@/core/components/loading-state';
import { TouchablePanel } from '@/core/components/panel';
import { Tag } from '@/core/components/tag';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTripOptions } from '@/core/settings/use-trip-options';
import { RADII, SPACING } from '@/core/theme/tokens';

import { getTourSummary } from '../data/tour-messages';
import { useTours } from '../data/use-tours';
import type { TranslatedTour } from '../domain/translated-tour';
import { TourCover } from './_tour-cover';
import { getTourGradient } from './tour-colors';

const MODE_STYLES = {
  walk: { icon: Footprints, tone: 'accent' },
  bike: { icon: Bike, tone: 'bike' },
} as const;

function TourCard({
  tour,
  index,
}: {
  readonly tour: TranslatedTour;
  readonly index: number;
}): ReactNode {
  const router = useRouter();
  const summary = getTourSummary(tour, useTripOptions().walkSpeed, useFormatters());
  return (
    <TouchablePanel
      label={`${tour.title}, ${summary.spokenText}`}
      onPress={() => router.navigate({ pathname: '/tours/[id]', params: { id: tour.id } })}
      style={styles.card}
    >
      <TourCover tour={tour} gradient={getTourGradient(index)} />
      <View style={styles.texts}>
        <AppText variant="headline" weight="bold">
          {tour.title}
        </AppText>
        {tour.description !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {tour.description.replace(/\s+/g, ' ')}
          </AppText>
        )}
        <Tag {...MODE_STYLES[tour.mode]} text={summary.text} />
      </View>
    </TouchablePanel>
  );
}

export function ToursScreen(): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const { query, tours } = useTours();
  return (
    <CardListScreen
      title={t('tours.title')}
      query={query}
      items={tours}
      renderItem={({ item, index }) => <TourCard tour={item} index={index} />}
      skeleton={[0, 1].map((index) => (
        <SkeletonBlock key={index} height={290} radius={RADII.card} />
      ))}
      emptyState={
        <EmptyState
          icon={Landmark}
          tone="bike"
          title={t('tours.empty.title')}
          message={t('tours.empty.message')}
          action={{ title: t('tours.empty.action'), onPress: () => router.navigate('/plan') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  texts: { gap: 6, padding: SPACING.lg },
});
