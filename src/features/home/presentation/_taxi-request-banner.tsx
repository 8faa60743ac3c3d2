import { isTaxiStatusOpen, type TaxiRequest } from '@ochava/contract';
import { useRouter } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/core/components/banner';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { describeTaxiStatus, getVehiclePlate } from '@/features/taxi/data/taxi-messages';
import { useTaxiStore } from '@/features/taxi/data/taxi-store';

function formatRequestDetails(
  request: TaxiRequest,
  { t, formatClockTime, formatDuration }: Formatters,
): string {
  const { status, etaMin, createdAt } = request;
  const plate = getVehiclePlate(request);
  if (plate === null) return t('taxi.requestedAt', { time: formatClockTime(createdAt) });
  if (status === 'arrived' || etaMin === null) return plate;
  return `${plate} · ${etaMin === 0 ? t('transit.arriving') : formatDuration(etaMin)}`;
}

export function TaxiRequestBanner(): ReactNode {
  const formatters = useFormatters();
  const router = useRouter();
  const request = useStore(useTaxiStore(), (state) => state.request);
  // An arrived request has ended, but the passenger still needs its plate.
  if (!request || !(isTaxiStatusOpen(request.status) || request.status === 'arrived')) return null;

  return (
    <Banner
      tone="primary"
      icon={CarTaxiFront}
      title={formatters.t(`taxi.status.${request.status}.title`)}
      message={formatRequestDetails(request, formatters)}
      label={describeTaxiStatus(request, formatters)}
      onPress={() => router.navigate('/taxi')}
    />
  );
}
