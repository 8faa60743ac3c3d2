import type { Place } from '@ochava/contract';
import { splitIntoWords } from '@ochava/engine/search/search-words.ts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createRequiredContext } from '../../required-context';
import type { Tone } from '../../theme/colors';
import { ListGroup } from '../list-group';
import { ListRow } from '../list-row';

/** A saved place or a favorite stop. */
export interface PinnedPlace {
  /** The rider's label. `place.name` is the address or the stop's name. */
  readonly title: string;
  readonly subtitle: string;
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly place: Place;
}

const [PinnedPlacesContext, useAllPinnedPlaces] =
  createRequiredContext<readonly PinnedPlace[]>('PinnedPlacesContext');
export { PinnedPlacesContext };

/** Returns the pinned places in which each word of `query` starts a word. */
export function usePinnedPlaces(query: string): PinnedPlace[] {
  const queryWords = splitIntoWords(query);
  return useAllPinnedPlaces().filter(({ title, subtitle }) => {
    const words = splitIntoWords(`${title} ${subtitle}`);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}

interface PinnedPlacesProps {
  readonly query?: string;
  readonly onSelect: (pinnedPlace: PinnedPlace) => void;
}

export function PinnedPlaces({ query = '', onSelect }: PinnedPlacesProps): ReactNode {
  const pinnedPlaces = usePinnedPlaces(query);
  if (pinnedPlaces.length === 0) return null;
  return (
    <ListGroup>
      {pinnedPlaces.map((pinnedPlace) => {
        const { place, ...rowProps } = pinnedPlace;
        return <ListRow key={place.id} {...rowProps} onPress={() => onSelect(pinnedPlace)} />;
      })}
    </ListGroup>
  );
}
