import {
  type Coordinate,
  type Language,
  type Tour,
  tourDraftSchema,
  type TourMode,
} from '@ochava/contract';
import { z } from 'zod';

import {
  getEditableTranslations,
  listLanguages,
  omitBlankTranslations,
  type Translations,
} from '../core/translations.ts';

interface PointText {
  readonly name: string;
  readonly text: string;
}

interface TourPoint extends PointText {
  readonly coordinate: Coordinate;
  readonly translations: Translations<PointText>;
}

export interface TourFormValues {
  readonly title: string;
  readonly description: string;
  readonly translations: Translations<{ title: string; description: string }>;
  readonly mode: TourMode;
  readonly places: TourPoint[];
  readonly stopIds: string[];
}

type PointLists = Partial<Pick<Tour, 'pointNames' | 'pointTexts'>>;

function getPointText(lists: PointLists | undefined, index: number): PointText {
  return { name: lists?.pointNames?.[index] ?? '', text: lists?.pointTexts?.[index] ?? '' };
}

export function createTourFormValues(tour: Tour | undefined, language: Language): TourFormValues {
  const blankText = { title: '', description: '' };
  const translations = getEditableTranslations(
    tour && { ...tour.translations },
    blankText,
    language,
  );
  return {
    title: tour?.title ?? '',
    description: tour?.description ?? '',
    translations: Object.fromEntries(
      Object.entries(translations).map(([key, { title, description }]) => [
        key,
        { title, description },
      ]),
    ),
    mode: tour?.mode ?? 'walk',
    places: (tour?.points ?? []).map((coordinate, index) => ({
      coordinate,
      ...getPointText(tour, index),
      translations: Object.fromEntries(
        listLanguages(translations).map((key) => [
          key,
          getPointText(tour?.translations?.[key], index),
        ]),
      ),
    })),
    stopIds: tour?.stopIds ?? [],
  };
}

/** Returns undefined if no point has a value. A point without one takes its `fallbacks` entry. */
function createPointList(
  values: readonly (string | undefined)[],
  fallbacks: readonly string[] = [],
): string[] | undefined {
  if (!values.some((value) => value?.trim())) return undefined;
  return values.map((value, index) => value?.trim() || (fallbacks[index] ?? ''));
}

export const tourFormSchema = z
  .custom<TourFormValues>()
  .transform(({ places, ...values }): unknown => {
    const pointNames = createPointList(places.map(({ name }) => name));
    const pointTexts = createPointList(places.map(({ text }) => text));
    const translations = listLanguages(values.translations).map((language) => {
      const texts = places.map((place) => place.translations[language]);
      const translation = {
        ...values.translations[language],
        pointNames: createPointList(
          texts.map((item) => item?.name),
          pointNames,
        ),
        pointTexts: createPointList(
          texts.map((item) => item?.text),
          pointTexts,
        ),
      };
      return [language, translation];
    });
    return {
      ...values,
      points: places.map(({ coordinate }) => coordinate),
      pointNames,
      pointTexts,
      translations: omitBlankTranslations(Object.fromEntries(translations)),
    };
  })
  .pipe(tourDraftSchema);
