import { getOpeningStatus, type HoursSchedule } from '@ochava/contract';
import { millisecondsInHour } from 'date-fns/constants';

import { getDayOffset } from '@/core/i18n/day-offset';
import type { Formatters } from '@/core/i18n/formatters';
import type { Tone } from '@/core/theme/colors';

const CLOSING_SOON_MS = millisecondsInHour / 2;
/** Maximum time until a change for which the text omits the day, as in "Closes at 2:00". */
const CLOCK_TIME_LIMIT_MS = 12 * millisecondsInHour;

export interface OpeningSummary {
  readonly tone: Tone;
  /** The current status, such as "Open". */
  readonly status: string;
  /** The next change of status, such as "Closes at 20:00". */
  readonly nextChange?: string;
}

interface SummaryContext {
  readonly formatters: Formatters;
  readonly now: Date;
  readonly timeZone: string;
}

function formatStatusChange(
  change: 'opens' | 'closes',
  changeTime: Date,
  { formatters: { t, formatClockTime, formatTimestamp }, now, timeZone }: SummaryContext,
): string {
  const dayOffset = getDayOffset(changeTime, now, timeZone);
  if (dayOffset === 0 || changeTime.getTime() - now.getTime() <= CLOCK_TIME_LIMIT_MS) {
    return t(`hours.${change}At`, { time: formatClockTime(changeTime) });
  }
  const dayAndTime = formatTimestamp(changeTime, now);
  return t(dayOffset === 1 ? `hours.${change}Tomorrow` : `hours.${change}On`, { dayAndTime });
}

export function getOpeningSummary(
  schedule: HoursSchedule,
  context: SummaryContext,
): OpeningSummary {
  const { formatters, now, timeZone } = context;
  const { t } = formatters;
  const status = getOpeningStatus(schedule, now, timeZone);
  if (status === null) return { tone: 'neutral', status: t('hours.unknown') };

  const { isOpen, nextChange: changeTime } = status;
  if (typeof changeTime === 'string') {
    return isOpen
      ? { tone: 'primary', status: t(changeTime === 'never' ? 'hours.alwaysOpen' : 'hours.open') }
      : { tone: 'danger', status: t('hours.closed') };
  }

  const remainingMs = changeTime.getTime() - now.getTime();
  const nextChange = formatStatusChange(isOpen ? 'closes' : 'opens', changeTime, context);

  if (!isOpen) return { tone: 'danger', status: t('hours.closed'), nextChange };
  return remainingMs <= CLOSING_SOON_MS
    ? { tone: 'warning', status: t('hours.closingSoon'), nextChange }
    : { tone: 'primary', status: t('hours.open'), nextChange };
}
