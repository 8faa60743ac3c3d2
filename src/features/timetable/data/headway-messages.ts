import type { Formatters } from '@/core/i18n/formatters';

import type { Headway } from '../domain/service-day';

interface HeadwayTexts {
  /** "Now every" */
  readonly title: string;
  /** "8–14 min" */
  readonly value: string;
  /** "Now every 8 to 14 minutes" */
  readonly spoken: string;
}

export function describeHeadway(
  { t }: Formatters,
  { minMinutes, maxMinutes, isCurrent }: Headway,
): HeadwayTexts {
  const title = t(isCurrent ? 'timetable.currentHeadway' : 'timetable.usualHeadway');
  const shortMax = t('units.short.minutes', { count: maxMinutes });
  const max = t('units.spoken.minutes', { count: maxMinutes });
  if (minMinutes === maxMinutes) return { title, value: shortMax, spoken: `${title} ${max}` };
  return {
    title,
    value: `${minMinutes}–${shortMax}`,
    spoken: `${title} ${t('timetable.spoken.range', { min: minMinutes, max })}`,
  };
}
