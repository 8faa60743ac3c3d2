import OpeningHours from 'opening_hours';

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const TIME = String.raw`(\d{1,2})(?:[:.h]\d\d)?h?\s*([ap]\.?m\.?)?`;
/** The lookbehind excludes ranges of dates, weeks and nth weekdays, such as `Dec 1-5`. */
const TIME_RANGE_PATTERN = new RegExp(
  String.raw`(?<![\d:.[]|(?:${MONTH}|week)\s*)${TIME}\s*[-–]\s*${TIME}`,
  'gi',
);
/** `Mar` is March if it has a day of the month before its hours, or if another month is named. */
const BARE_MAR_PATTERN = /\bMar\b(?!\s+\d{1,2}(-\d{1,2})?:?\s+(\d|off|closed))/i;
const OTHER_MONTH_PATTERN = new RegExp(String.raw`\b(?!Mar)${MONTH}`, 'i');
const WEEKLY_RULE_PATTERN = /^((?:(?:Mo|Tu|We|Th|Fr|Sa|Su)[-,]?)*) ?(\d\d:\d\d-[\d:,-]+)$/;
/** No business opens this early with the hour written as on a 12-hour clock. */
const EARLY_HOUR_PATTERN = /^[1-5]$/;

function findTwelveHourProblem(hours: string): string | undefined {
  for (const match of hours.matchAll(TIME_RANGE_PATTERN)) {
    const [range, start = '', startMeridiem, end = '', endMeridiem] = match;
    if (startMeridiem || Number(start) > 12) continue;
    const [startMinute = 0, endMinute = 0] = range.split(/[-–]/).map(parseClockMinute);
    const isEndEarlier = !endMeridiem && !end.startsWith('0') && endMinute <= startMinute;
    if (isEndEarlier || EARLY_HOUR_PATTERN.test(start)) {
      return `"${range.trim()}" may use the 12-hour clock; write 24-hour times with two digits, such as 09:00-17:00`;
    }
  }
  return undefined;
}

function parseClockMinute(time: string): number {
  const [hour = 0, minute = 0] = (time.match(/\d+/g) ?? []).map(Number);
  return hour * 60 + minute;
}

function findMarchProblem(hours: string): string | undefined {
  return BARE_MAR_PATTERN.test(hours) && !OTHER_MONTH_PATTERN.test(hours)
    ? '"Mar" may be a weekday or a month; write Tu for Tuesday, or Mar 01-31 for March'
    : undefined;
}

function listWeekIntervals(rule: string): [Date, Date, ...unknown[]][] {
  return new OpeningHours(rule).getOpenIntervals(new Date(2024, 0, 1), new Date(2024, 0, 8));
}

function haveOverlap(leftRule: string, rightRule: string): boolean {
  const rightIntervals = listWeekIntervals(rightRule);
  return listWeekIntervals(leftRule).some(([start, end]) =>
    rightIntervals.some(([otherStart, otherEnd]) => start < otherEnd && otherStart < end),
  );
}

/** After `;` a rule replaces the earlier hours of its days, which a split shift does not intend. */
function findReplacedRuleProblem(normalizedHours: string): string | undefined {
  const rules = normalizedHours.split('; ').flatMap((rule) => {
    const [, days, times] = WEEKLY_RULE_PATTERN.exec(rule) ?? [];
    return times === undefined ? [] : [{ rule, days, times }];
  });
  for (const [index, first] of rules.entries()) {
    for (const second of rules.slice(index + 1)) {
      const haveCommonDay = haveOverlap(`${first.days} 12:00-13:00`, `${second.days} 12:00-13:00`);
      const haveSameDays = first.days === second.days;
      if (!haveCommonDay || (!haveSameDays && haveOverlap(first.times, second.times))) continue;
      const combinedRule = haveSameDays
        ? `${first.rule},${second.times}`
        : `${first.rule}, ${second.rule}`;
      return `"${second.rule}" replaces "${first.rule}"; to keep both write "${combinedRule}", or else name each day once`;
    }
  }
  return undefined;
}

/** Returns the problem of text that the parser would read in a way that its author may not mean. */
export function findTextAmbiguity(hours: string): string | undefined {
  const withoutComments = hours.replaceAll(/"[^"]*"/g, '');
  return findMarchProblem(withoutComments) ?? findTwelveHourProblem(withoutComments);
}

/** Like `findTextAmbiguity`, for the problems that show once the text is parsed. */
export function findRuleAmbiguity(openingHours: OpeningHours): string | undefined {
  const warnings = openingHours.getWarnings().join();
  const weekday = /Note that ("[^"]+") can also mean/.exec(warnings)?.[1];
  if (weekday) {
    return `${weekday} is another weekday in other languages; write Mo, Tu, We, Th, Fr, Sa or Su`;
  }
  if (warnings.includes('Rules can be separated by')) {
    return 'a separator is missing; write "," between times and ";" between days, as in Mo-Fr 08:00-12:00,16:00-20:00; Sa 09:00-13:00';
  }
  return findReplacedRuleProblem(openingHours.prettifyValue());
}
