import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppCore } from '@/core/app-core';
import { useGuidanceService } from '@/features/guidance/data/guidance-service';
import { useRunningTrip } from '@/features/guidance/data/use-running-trip';

import type { ItinerarySelection } from '../../data/planning-store';

export interface GuidanceStarter {
  readonly isStarting: boolean;
  /** Asks first if another trip is running. */
  readonly startGuidance: () => void;
}

export function useStartGuidance({ trip, itinerary }: ItinerarySelection): GuidanceStarter {
  const { t } = useTranslation();
  const { requestConfirmation } = useAppCore();
  const router = useRouter();
  const guidanceService = useGuidanceService();
  const runningTrip = useRunningTrip();
  const [isStarting, setIsStarting] = useState(false);

  async function confirmReplacement(): Promise<boolean> {
    if (!runningTrip) return true;
    return requestConfirmation({
      title: t('itinerary.start.replaceTitle'),
      message: t('itinerary.start.replaceMessage', { destination: runningTrip.destinationName }),
      confirmTitle: t('itinerary.start.replace'),
      cancelTitle: t('itinerary.start.keep'),
    });
  }

  async function startGuidance(): Promise<void> {
    if (!(await confirmReplacement())) return;
    setIsStarting(true);
    const name = trip.destination === 'currentLocation' ? null : trip.destination.name;
    await guidanceService
      .startGuidance(itinerary, name, trip.options)
      .finally(() => setIsStarting(false));
    router.navigate('/guidance');
  }

  return { isStarting, startGuidance: () => void startGuidance() };
}
