import type { Place } from '@ochava/contract';
import { usePreventRemove } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSuggestedPlacesQuery } from '../../api/place-queries';
import { useApiQuery } from '../../api/use-api-query';
import { useCurrentLocation } from '../../device/use-current-location';
import { BackButton } from '../back-button';
import { ListGroup } from '../list-group';
import { ListRow } from '../list-row';
import { Screen } from '../screen';
import { SearchField } from '../search-field';
import { SectionHeading } from '../section-heading';
import { MapPointPicker } from './_map-point-picker';
import { PlaceResults } from './_place-results';
import { type PinnedPlace, PinnedPlaces, usePinnedPlaces } from './pinned-places';
import { PlaceRow } from './place-row';

export function SuggestedPlaces({ onSelect }: Pick<PlacePickerProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const places = useApiQuery(getSuggestedPlacesQuery).data;
  if (!places?.length) return null;
  return (
    <>
      <SectionHeading title={t('places.suggested')} />
      <ListGroup>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} onSelect={onSelect} />
        ))}
      </ListGroup>
    </>
  );
}

interface PlacePickerProps extends PropsWithChildren {
  readonly title: string;
  readonly onSelect: (place: Place) => void;
  /** Receives a saved place or a favorite stop. By default, its place is passed to `onSelect`. */
  readonly onSelectPinned?: (pinnedPlace: PinnedPlace) => void;
  /** If set, a current-location row is shown, unless the location permission is denied. */
  readonly onSelectCurrentLocation?: () => void;
  /** If omitted, the back action leaves the screen. */
  readonly onCancel?: () => void;
}

/**
 * Chooses a place by search or on the map. A screen renders it in place of its own content; the system's
 * back action then cancels it. Pinned places lead the list, and the children show until the rider types.
 */
export function PlacePicker({
  title,
  onSelect,
  onSelectPinned = ({ place }) => onSelect(place),
  onSelectCurrentLocation,
  onCancel,
  children,
}: PlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const { permission } = useCurrentLocation();
  const [query, setQuery] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const hasPinnedMatch = usePinnedPlaces(query).length > 0;
  const closeMap = (): void => setIsMapOpen(false);
  usePreventRemove(isMapOpen || onCancel !== undefined, () =>
    isMapOpen ? closeMap() : onCancel?.(),
  );

  if (isMapOpen) return <MapPointPicker onSelect={onSelect} onCancel={closeMap} />;
  return (
    <Screen title={title} leading={<BackButton onPress={onCancel} />}>
      <SearchField
        autoFocus
        label={t('places.searchLabel')}
        value={query}
        onChangeText={setQuery}
      />
      <PinnedPlaces query={query} onSelect={onSelectPinned} />
      {query.trim() === '' ? (
        <>
          <ListGroup>
            {onSelectCurrentLocation && permission !== 'denied' && (
              <ListRow
                icon={LocateFixed}
                tone="accent"
                title={t('places.currentLocation')}
                onPress={onSelectCurrentLocation}
              />
            )}
            <ListRow
              icon={MapIcon}
              title={t('places.chooseOnMap')}
              onPress={() => setIsMapOpen(true)}
            />
          </ListGroup>
          {children}
        </>
      ) : (
        <PlaceResults hasOtherResults={hasPinnedMatch} query={query.trim()} onSelect={onSelect} />
      )}
    </Screen>
  );
}
