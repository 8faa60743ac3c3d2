import type { Formatters } from '@/core/i18n/formatters';

/** Returns "Leave now" or "Leave in 4 min". */
export function formatTimeToLeave({ t, formatDuration }: Formatters, minutes: number): string {
  return minutes === 0
    ? t('planning.leaveNow')
    : t('planning.leaveIn', { duration: formatDuration(minutes) });
}
