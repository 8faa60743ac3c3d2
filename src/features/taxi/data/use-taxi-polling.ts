import type { TaxiRequest } from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import type { RefreshableQuery } from '@/core/components/connection-banner';
import { useFormatters } from '@/core/i18n/use-formatters';
import { announceText, speakText } from '@/core/speech/speak-text';

import { findUnappliedOrder } from './order-change';
import { describeTaxiStatus, formatVehicle } from './taxi-messages';
import { failTimedOutRequest, refreshTaxiRequest } from './taxi-requests';
import { useTaxiStore } from './taxi-store';

const POLL_INTERVAL_MS = 10_000;

/** Polls the taxi request and announces each change of status. All callers share one query. */
export function useTaxiPolling(): RefreshableQuery {
  const core = useAppCore();
  const formatters = useFormatters();
  const taxiStore = useTaxiStore();
  const { request: storedRequest, unansweredOrder } = useStore(taxiStore);
  const id = (storedRequest ?? unansweredOrder)?.id;

  async function announceStatus(request: TaxiRequest): Promise<void> {
    const { t } = formatters;
    const warning = findUnappliedOrder(taxiStore.getState()) && t('taxi.unapplied.spoken');
    const speech = [describeTaxiStatus(request, formatters), warning].filter(Boolean).join(' ');
    // A screen reader would also read the toast, with the plate as a word.
    if (await core.screenReader.isEnabled()) {
      announceText(core, speech, 'alarm');
    } else {
      const parts = [t(`taxi.status.${request.status}.title`), formatVehicle(request, formatters)];
      core.showToast({ kind: 'alarm', message: parts.filter(Boolean).join(' · ') });
      void speakText(core, speech, 'alarm');
    }
    if (!core.settingsStore.getState().vibrate) return;
    if (request.status === 'arrived') core.hapticsService.playAlarm();
    else if (request.status === 'assigned') core.hapticsService.playSuccess();
    else core.hapticsService.playError();
  }

  async function pollStatus(): Promise<null> {
    const result = await refreshTaxiRequest({ core, taxiStore });
    const changedRequest = result.isOk()
      ? result.value
      : await failTimedOutRequest({ core, taxiStore });
    if (changedRequest) await announceStatus(changedRequest);
    if (result.isErr()) throw result.error;
    return null;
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
