import {
  type Coordinate,
  PLACE_QUERY_MAX_LENGTH,
  placesResponseSchema,
  toCoordinate,
} from '@ochava/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { getResourceQuery } from '../core/queries.ts';
import { describeError } from '../i18n/describe-error.ts';
import { SearchField } from './search-field.tsx';

const SEARCH_DELAY_MS = 200;

interface PlaceSearchProps {
  readonly label: string;
  readonly onSelect: (coordinate: Coordinate, name: string) => void;
}

export function PlaceSearch({ label, onSelect }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = query.trim().slice(0, PLACE_QUERY_MAX_LENGTH);
  const [debouncedText] = useDebounce(searchText, SEARCH_DELAY_MS);
  const { data, error } = useQuery({
    ...getResourceQuery(
      `/places?${new URLSearchParams({ query: searchText })}`,
      placesResponseSchema,
    ),
    enabled: searchText !== '' && searchText === debouncedText,
  });
  const statusMessage = t(data ? 'common.noResults' : 'common.loading');
  return (
    <SearchField
      label={label}
      query={query}
      options={data?.places ?? []}
      emptyMessage={error ? describeError(t, error) : statusMessage}
      onQueryChange={setQuery}
      onSelect={(place) => onSelect(toCoordinate(place), place.name)}
    />
  );
}
