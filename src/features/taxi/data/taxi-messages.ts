import type { TaxiRequest } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

/** "AB 123" as "A B 1 2 3", so that speech reads no word or quantity into it. */
export function formatSpokenPlate(plate: string): string {
  return [...plate.replace(/[\s-]/g, '')].join(' ');
}

/** "Your taxi is on its way. It arrives in 4 minutes. Plate A B 1 2 3." */
export function describeTaxiStatus(
  { status, plate, etaMin }: TaxiRequest,
  { t, formatSpokenDuration }: Formatters,
): string {
  const sentences: string[] = [t(`taxi.status.${status}.title`)];
  if (status === 'assigned' && etaMin !== null) {
    const duration = formatSpokenDuration(etaMin);
    sentences.push(etaMin === 0 ? t('taxi.spoken.arriving') : t('taxi.spoken.eta', { duration }));
  }
  if (plate !== null && (status === 'assigned' || status === 'arrived'))
    sentences.push(t('taxi.spoken.plate', { plate: formatSpokenPlate(plate) }));
  if (status === 'failed') sentences.push(t('taxi.spoken.requestAgain'));
  return `${sentences.join('. ')}.`;
}
