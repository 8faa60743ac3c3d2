import { scaleWalkDurationS, type WalkSpeed } from '@ochava/contract';

import type { Formatters } from '@/core/i18n/formatters';

import type { TourPoint, TranslatedTour } from '../domain/translated-tour';

interface TourSummary {
  /** The visible summary, such as "6 places · 2.3 km · 30 min on foot". */
  readonly text: string;
  readonly spokenText: string;
}

export function getPlaceName({ name, number }: TourPoint, { t }: Pick<Formatters, 't'>): string {
  return name ?? t('tours.placeNumber', { number });
}

/** A tour without a street route states no length, because a straight line would understate it. */
export function getTourSummary(
  { places, route, mode }: TranslatedTour,
  walkSpeed: WalkSpeed,
  formatters: Formatters,
): TourSummary {
  const { t } = formatters;
  const placeCount = t('tours.placeCount', { count: places.length });
  const legs = route?.legs ?? [];
  const distanceM = legs.reduce((sum, leg) => sum + leg.distanceM, 0);
  if (distanceM === 0) return { text: placeCount, spokenText: placeCount };

  const durationS = legs.reduce((sum, leg) => sum + leg.durationS, 0);
  const minutes = Math.ceil(
    (mode === 'walk' ? scaleWalkDurationS(durationS, walkSpeed) : durationS) / 60,
  );
  return {
    text: [
      placeCount,
      formatters.formatDistance(distanceM),
      t(`tours.duration.${mode}`, { duration: formatters.formatDuration(minutes) }),
    ].join(' · '),
    spokenText: [
      placeCount,
      formatters.formatSpokenDistance(distanceM),
      t(`tours.duration.${mode}`, { duration: formatters.formatSpokenDuration(minutes) }),
    ].join(', '),
  };
}
