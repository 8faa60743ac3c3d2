import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
/** Captures the weekdays before `PH`, those after it, and the rest of the rule. */
const HOLIDAY_RULE_PATTERN = new RegExp(
  String.raw`((?:${WEEKDAY}[,-] ?)*)PH((?:[,-] ?${WEEKDAY})*) ([^;]*?)(?=;|, ?[A-Z]|$)`,
  'g',
);

/** Rewrites each `PH` rule for `holidays` (`YYYY-MM-DD`). */
export function replaceHolidaySelectors(hours: string, holidays: readonly string[]): string {
  const dates = holidays.map((date) => format(parseISO(date), 'yyyy MMM dd')).join(',');
  return hours.replaceAll(HOLIDAY_RULE_PATTERN, (_rule, before, after, times) => {
    const weekdays = `${before}${after}`.split(/[, ]/).filter(Boolean).join(',');
    if (!weekdays) return `${dates} ${times}`;
    // The last rule restores the previous night's hours past midnight, which the dated rule clears.
    return `${weekdays} ${times}; ${dates} ${times}, ${weekdays} ${times}`;
  });
}
