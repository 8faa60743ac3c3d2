import {
  type Alert,
  type AlertOccurrence,
  findNextOccurrence,
  type Notice,
  type ServiceMessage,
} from '@ochava/contract';
import { millisecondsInWeek } from 'date-fns/constants';

import type { Formatters } from '../i18n/formatters';
import { describeNoticeEffect } from './notice-messages';

/**
 * Returns "Cut" or "Detour", "Stop closed" for a cut that affects only single stops, or the effect
 * of a notice.
 */
export function describeAlertKind(formatters: Formatters, alert: Alert | Notice): string {
  if ('effect' in alert) return describeNoticeEffect(formatters, alert);
  const { t } = formatters;
  const { kind, affectedSegments } = alert;
  const isStopClosure =
    kind === 'cut' &&
    affectedSegments.length > 0 &&
    affectedSegments.every(({ stopIds }) => stopIds.length === 1);
  return isStopClosure ? t('alerts.stopClosed') : t(`transit.alertKinds.${kind}`);
}

export interface PeriodOptions {
  readonly now: Date;
  readonly style?: 'short' | 'spoken';
}

/**
 * Formats an occurrence, as in "Today 7:00 – Friday 18:00". A start more than a week ago is
 * omitted.
 */
export function describeOccurrence(
  formatters: Formatters,
  { start, end }: AlertOccurrence,
  { now, style = 'short' }: PeriodOptions,
): string {
  const { t, formatDay, formatClockTime, formatDayAndTime, formatTimeInSentence } = formatters;
  if (!end) {
    // A feed's alert without a start has the Unix epoch as its start.
    if (start.getTime() === 0) return t('alerts.period.untilFurtherNotice');
    const time = formatTimeInSentence(start, now);
    return start > now ? t('alerts.period.from', { time }) : t('alerts.period.since', { time });
  }
  if (now.getTime() - start.getTime() > millisecondsInWeek) {
    return t('alerts.period.until', { time: formatTimeInSentence(end, now) });
  }
  const isOneDay = formatDay(start, now) === formatDay(end, now);
  if (style === 'spoken') {
    return t('alerts.period.spokenRange', {
      start: formatters.formatDayAndTimeInSentence(start, now),
      end: isOneDay
        ? formatTimeInSentence(end, start)
        : formatters.formatDayAndTimeInSentence(end, now),
    });
  }
  return t('alerts.period.shortRange', {
    start: formatDayAndTime(start, now),
    end: isOneDay ? formatClockTime(end) : formatDayAndTime(end, now),
  });
}

/** Formats the current or next occurrence of `alert`. */
export function describeAlertPeriod(
  formatters: Formatters,
  alert: ServiceMessage,
  options: PeriodOptions,
): string {
  const occurrence = findNextOccurrence(alert, options.now);
  return occurrence
    ? describeOccurrence(formatters, occurrence, options)
    : formatters.t('alerts.ended.title');
}
