import { getDayOffset } from '@/core/i18n/day-offset';

import type { ReplyContext } from './voice-reply';

/** Returns "yesterday", "today", "tomorrow" or "on Friday". */
export function formatSpokenDay(
  { t, formatters, city, getNow }: ReplyContext,
  instant: Date | string,
): string {
  const day = formatters.formatDayInSentence(instant, getNow());
  return Math.abs(getDayOffset(new Date(instant), getNow(), city.timeZone)) > 1
    ? t('voice.onDay', { day })
    : day;
}

/** Returns "tomorrow at 8:00". */
export function formatSpokenTime(context: ReplyContext, instant: Date | string): string {
  const time = context.formatters.formatClockTime(instant);
  return context.t('voice.dayAndTime', { day: formatSpokenDay(context, instant), time });
}
