import { createPolyline, type Tour } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import { getNumberedPoints } from '../domain/tour-points';

interface TourSummary {
  /** The visible summary, such as "6 places · about 2.3 km". */
  readonly text: string;
  readonly spokenText: string;
}

export function getTourSummary(tour: Tour, formatters: Formatters): TourSummary {
  const { t, formatDistance, formatSpokenDistance } = formatters;
  const places = t('tours.placeCount', { count: getNumberedPoints(tour).length });
  const { lengthM } = createPolyline(tour.points);
  if (lengthM === 0) return { text: places, spokenText: places };
  return {
    text: `${places} · ${t('tours.approximateLength', { distance: formatDistance(lengthM) })}`,
    spokenText: `${places}, ${t('tours.approximateLength', { distance: formatSpokenDistance(lengthM) })}`,
  };
}
