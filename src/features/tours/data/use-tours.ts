import type { Tour } from '@ochava/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { useFormatters } from '@/core/i18n/use-formatters';

import { type TranslatedTour, translateTour } from '../domain/translated-tour';
import { getToursQuery } from './tour-queries';

export function useTours(): { query: UseQueryResult<Tour[]>; tours: TranslatedTour[] } {
  const { language } = useFormatters();
  const query = useApiQuery(getToursQuery);
  const tours = useMemo(
    () => (query.data ?? []).map((tour) => translateTour(tour, language)),
    [query.data, language],
  );
  return { query, tours };
}
