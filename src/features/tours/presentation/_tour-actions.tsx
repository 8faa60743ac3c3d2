import { toPoint } from '@ochava/contract';
import { getItem } from '@ochava/engine/common/get-item.ts';
import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { SPACING } from '@/core/theme/tokens';
import { useGuidanceService } from '@/features/guidance/data/guidance-service';
import { hasArrived } from '@/features/guidance/domain/guidance-state';

import { planTour } from '../data/plan-tour';
import type { TranslatedTour } from '../domain/translated-tour';

export function TourActions({ tour }: { readonly tour: TranslatedTour }): ReactNode {
  const { t } = useFormatters();
  const isLargeText = useIsLargeText();
  const core = useAppCore();
  const router = useRouter();
  const { store, startGuidance } = useGuidanceService();
  const [isStarting, setIsStarting] = useState(false);

  function planTripToStart(): void {
    const { coordinate, name = tour.title } = getItem(tour.places, 0);
    router.navigate(getPlanHref({ destination: { ...toPoint(coordinate), name } }));
  }

  async function confirmReplacement(): Promise<boolean> {
    const { guidance } = store.getState();
    if (!guidance || hasArrived(guidance)) return true;
    return core.requestConfirmation({
      title: t('tours.replace.title'),
      message: t('tours.replace.message', { destination: guidance.destinationName }),
      confirmTitle: t('tours.start'),
    });
  }

  async function startTour(): Promise<void> {
    const result = await planTour(core, tour);
    if (result.isErr()) {
      const isConfirmed = await core.requestConfirmation({
        ...t(`tours.errors.${result.error}`, { returnObjects: true }),
        confirmTitle: t('tours.planToStart'),
      });
      if (isConfirmed) planTripToStart();
      return;
    }
    if (!(await confirmReplacement())) return;

    const { places, planOptions } = result.value;
    const { itinerary, name } = getItem(places, 0);
    await startGuidance(itinerary, name, planOptions, places);
    router.navigate('/guidance');
  }

  if (!tour.route)
    return <Button icon={Route} title={t('tours.planToStart')} onPress={planTripToStart} />;
  return (
    <View style={styles.row}>
      <Button
        icon={Navigation}
        title={t('tours.start')}
        isBusy={isStarting}
        onPress={() => {
          setIsStarting(true);
          void startTour().finally(() => setIsStarting(false));
        }}
        style={styles.start}
      />
      {/* With large text it would wrap the main button. The first place's row has the same action. */}
      {!isLargeText && (
        <IconButton
          icon={Route}
          variant="muted"
          label={t('tours.planToStart')}
          onPress={planTripToStart}
          style={styles.plan}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  start: { flex: 1 },
  plan: { width: 56, height: 56 },
});
