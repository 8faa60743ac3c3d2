import { isTaxiStatusOpen } from '@ochava/contract';
import { useRouter } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '@/core/api/use-now';
import { Banner } from '@/core/components/banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { describeTaxiStatus, formatVehicle } from '@/features/taxi/data/taxi-messages';
import { useTaxiStore } from '@/features/taxi/data/taxi-store';
import { countDownEta } from '@/features/taxi/domain/taxi-countdown';

export function TaxiRequestBanner(): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  const now = useNow();
  const storedRequest = useStore(useTaxiStore(), (state) => state.request);
  const request = storedRequest && countDownEta(storedRequest, now);
  // An arrived request has ended, but the passenger still needs its plate.
  if (!request || !(isTaxiStatusOpen(request.status) || request.status === 'arrived')) return null;

  return (
    <Banner
      tone="primary"
      icon={CarTaxiFront}
      title={formatters.t(`taxi.status.${request.status}.title`)}
      message={
        formatVehicle(request, formatters) ??
        formatters.t('taxi.requestedAt', { time: formatters.formatClockTime(request.createdAt) })
      }
      label={describeTaxiStatus(request, formatters)}
      onPress={() => router.navigate('/taxi')}
    />
  );
}
