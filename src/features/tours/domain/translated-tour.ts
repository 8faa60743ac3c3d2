import { type Coordinate, type Language, listTourPlaceIndexes, type Tour } from '@ochava/contract';

export interface TourPoint {
  /** The displayed number, starting at 1. */
  readonly number: number;
  readonly coordinate: Coordinate;
  readonly name: string | undefined;
  /** Empty for a point without a text. */
  readonly text: string;
}

/** A tour in the rider's language. */
export interface TranslatedTour extends Pick<
  Tour,
  'id' | 'title' | 'description' | 'route' | 'stopIds'
> {
  readonly mode: NonNullable<Tour['mode']>;
  readonly places: readonly TourPoint[];
  /** The street route; empty if the tour has none. */
  readonly path: readonly Coordinate[];
  /** The editor's points and `path`. */
  readonly extent: readonly Coordinate[];
}

/** A text that the translation lacks or leaves empty keeps its untranslated form. */
export function translateTour(tour: Tour, language: Language): TranslatedTour {
  const translation = tour.translations?.[language];
  const placeIndexes = listTourPlaceIndexes(tour);
  const path = tour.route?.legs.flatMap(({ geometry }) => geometry) ?? [];
  const places = tour.points
    .map((coordinate, index) => ({
      coordinate,
      name: translation?.pointNames?.[index] ?? tour.pointNames[index],
      text: translation?.pointTexts?.[index] || (tour.pointTexts?.[index] ?? ''),
    }))
    .filter((_, index) => placeIndexes.includes(index));
  return {
    ...tour,
    title: translation?.title ?? tour.title,
    description: translation?.description || tour.description,
    mode: tour.mode ?? 'walk',
    places: places.map((place, index) => ({ ...place, number: index + 1 })),
    path,
    extent: [...tour.points, ...path],
  };
}
