import type { Place } from '@ochava/contract';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlaceSearchQuery } from '../../api/place-queries';
import { useApiQuery } from '../../api/use-api-query';
import { useCurrentLocation } from '../../device/use-current-location';
import { EmptyState } from '../empty-state';
import { ListGroup } from '../list-group';
import { QueryContent } from '../query-content';
import { PlaceRow } from './place-row';

const DEBOUNCE_DELAY_MS = 200;

interface PlaceResultsProps {
  readonly query: string;
  /** True if results are listed above these, in which case an empty search shows nothing. */
  readonly hasOtherResults: boolean;
  readonly onSelect: (place: Place) => void;
}

export function PlaceResults({ query, hasOtherResults, onSelect }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useCurrentLocation();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const searchQuery = useApiQuery((transitApi) =>
    getPlaceSearchQuery(transitApi, debouncedQuery, location),
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <QueryContent isCompact query={searchQuery}>
      {(places) =>
        places.length === 0 ? (
          !hasOtherResults && (
            <EmptyState
              isCompact
              icon={Search}
              title={t('places.noMatchTitle')}
              message={t('places.noMatchMessage')}
            />
          )
        ) : (
          <ListGroup>
            {places.map((place) => (
              <PlaceRow key={place.id} place={place} onSelect={onSelect} />
            ))}
          </ListGroup>
        )
      }
    </QueryContent>
  );
}
