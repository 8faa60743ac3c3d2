import type { TaxiRequest, TaxiStatus } from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import type { RefreshableQuery } from '@/core/components/connection-banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { announceText, speakText } from '@/core/speech/speak-text';

import { findUnappliedOrder } from './order-change';
import { describeTaxiStatus, describeUnconfirmedFailure, formatVehicle } from './taxi-messages';
import { failTimedOutRequest, refreshTaxiRequest } from './taxi-requests';
import { useTaxiStore } from './taxi-store';

const POLL_INTERVAL_MS = 10_000;

/** Polls the taxi request and announces each change of status. All callers share one query. */
export function useTaxiPolling(): RefreshableQuery {
  const core = useAppCore();
  const formatters = useFormatters();
  const { t } = formatters;
  const taxiStore = useTaxiStore();
  const { request: storedRequest, unansweredOrder } = useStore(taxiStore);
  const isTaxiScreenOpen = usePathname() === '/taxi';
  const id = (storedRequest ?? unansweredOrder)?.id;

  async function announceChange(
    status: TaxiStatus,
    message: string,
    speech: string,
  ): Promise<void> {
    // A screen reader would also read the toast, with the plate as a word.
    if (await core.screenReader.isEnabled()) {
      announceText(core, speech, 'alarm');
    } else {
      // The Taxi screen shows the same text, and a toast would cover its plate and buttons.
      if (!isTaxiScreenOpen) core.showToast({ kind: 'alarm', message });
      void speakText(core, speech, 'alarm');
    }
    if (!core.settingsStore.getState().vibrate) return;
    if (status === 'arrived') core.hapticsService.playAlarm();
    else if (status === 'assigned') core.hapticsService.playSuccess();
    else core.hapticsService.playError();
  }

  function announceStatus(request: TaxiRequest): Promise<void> {
    const visibleParts = [
      t(`taxi.status.${request.status}.title`),
      formatVehicle(request, formatters),
    ];
    const spokenParts = [describeTaxiStatus(request, formatters)];
    if (findUnappliedOrder(taxiStore.getState())) {
      visibleParts.push(t('taxi.unapplied.title'));
      spokenParts.push(t('taxi.unapplied.spoken'));
    }
    const message = visibleParts.filter(Boolean).join(' · ');
    return announceChange(request.status, message, spokenParts.join(' '));
  }

  async function pollStatus(): Promise<null> {
    const result = await refreshTaxiRequest({ core, taxiStore });
    if (result.isOk()) {
      if (result.value) await announceStatus(result.value);
      return null;
    }
    if (await failTimedOutRequest({ core, taxiStore })) {
      const title = t('taxi.status.unconfirmed.title');
      await announceChange('failed', title, describeUnconfirmedFailure(formatters));
    }
    throw result.error;
  }

  const { error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['taxi-status', id],
    queryFn: pollStatus,
    enabled: id !== undefined,
    // Initial data delays the first poll by one interval, so that it cannot race with a new order.
    initialData: unansweredOrder ? null : undefined,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return { error, dataUpdatedAt, refetch };
}
