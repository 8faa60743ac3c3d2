import type { TaxiRequest } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

/**
 * Returns the plate of an assigned or arrived taxi, otherwise null. A cancelled request still has a
 * plate.
 */
export function getVehiclePlate({ status, plate }: TaxiRequest): string | null {
  return status === 'assigned' || status === 'arrived' ? plate : null;
}

/**
 * Returns the spoken description, such as "It arrives in 4 minutes. Plate A B 1 2 3." The plate's
 * characters are separated, so that speech synthesis does not read them as a word.
 */
export function describeVehicle(
  { plate, etaMin }: { readonly plate: string; readonly etaMin: number | null },
  { t, formatSpokenDuration }: Formatters,
): string {
  const plateText = t('taxi.spoken.plate', { plate: [...plate.replace(/[\s-]/g, '')].join(' ') });
  if (etaMin === null) return plateText;
  if (etaMin < 0) return `${t('taxi.overdue')}. ${plateText}`;
  const duration = formatSpokenDuration(etaMin);
  const etaText = etaMin === 0 ? t('taxi.spoken.arriving') : t('taxi.spoken.eta', { duration });
  return `${etaText} ${plateText}`;
}

/** Returns the spoken status, such as "Your taxi is here. Plate A B 1 2 3." */
export function describeTaxiStatus(request: TaxiRequest, formatters: Formatters): string {
  const { t } = formatters;
  const title = `${t(`taxi.status.${request.status}.title`)}.`;
  if (request.status === 'failed') return `${title} ${t('taxi.spoken.requestAgain')}`;
  const plate = getVehiclePlate(request);
  return plate === null ? title : `${title} ${describeVehicle({ ...request, plate }, formatters)}`;
}

/** Returns the spoken status of a request that timed out while the server was unreachable. */
export function describeUnconfirmedFailure({ t }: Formatters): string {
  return `${t('taxi.status.unconfirmed.title')}. ${t('taxi.status.unconfirmed.message')}`;
}

/** Returns the visible plate and estimate, such as "AB 123 · 4 min", or null without a taxi. */
export function formatVehicle(
  request: TaxiRequest,
  { t, formatDuration }: Formatters,
): string | null {
  const { status, etaMin } = request;
  const plate = getVehiclePlate(request);
  if (plate === null || status === 'arrived' || etaMin === null) return plate;
  if (etaMin < 0) return `${plate} · ${t('taxi.overdue')}`;
  return `${plate} · ${etaMin === 0 ? t('transit.arriving') : formatDuration(etaMin)}`;
}
