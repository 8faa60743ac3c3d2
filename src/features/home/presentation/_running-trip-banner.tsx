import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components/banner';
import { useRunningTrip } from '@/features/guidance/data/use-running-trip';

export function RunningTripBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const trip = useRunningTrip();
  if (!trip) return null;

  return (
    <Banner
      tone="primary"
      icon={Navigation}
      title={t('home.runningTrip', { destination: trip.destinationName })}
      message={trip.instructionText}
      onPress={() => router.navigate('/guidance')}
    />
  );
}
