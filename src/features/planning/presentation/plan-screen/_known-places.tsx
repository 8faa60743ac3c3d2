import type { Place } from '@ochava/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { ListGroup } from '@/core/components/list-group';
import { SuggestedPlaces } from '@/core/components/place-picker';
import { PlaceRow } from '@/core/components/place-picker/place-row';
import { SectionHeading } from '@/core/components/section-heading';

import { usePlanningStore } from '../../data/planning-store';

/** Lists the rider's recent places, followed by the city's suggested places. */
export function KnownPlaces({
  onSelect,
}: {
  readonly onSelect: (place: Place) => void;
}): ReactNode {
  const { t } = useTranslation();
  const planningStore = usePlanningStore();
  const recentPlaces = useStore(planningStore, (state) => state.recentPlaces);

  return (
    <>
      {recentPlaces.length > 0 && (
        <>
          <SectionHeading title={t('planning.recentPlaces')} />
          <ListGroup>
            {recentPlaces.map((place) => (
              <PlaceRow key={place.id} place={place} onSelect={onSelect} />
            ))}
          </ListGroup>
          <Button
            variant="secondary"
            size="small"
            title={t('planning.clearRecentPlaces')}
            onPress={planningStore.clearRecentPlaces}
          />
        </>
      )}
      <SuggestedPlaces onSelect={onSelect} />
    </>
  );
}
