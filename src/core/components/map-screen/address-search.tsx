import { type Place, toCoordinate } from '@ochava/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapMarker } from '../../map/map-canvas-props';
import { LIGHT_COLORS } from '../../theme/colors';
import { Chip } from '../chip';
import { PlacePicker, SuggestedPlaces } from '../place-picker';

interface AddressSearch {
  /** The place that replaces the rider's location as the origin of the screen's list. */
  readonly place: Place | null;
  readonly markers: readonly MapMarker[];
  /** Opens the search or, with a `place`, clears it. */
  readonly chip: ReactNode;
  /** The open search, which the screen renders in place of its own content. */
  readonly picker: ReactNode;
}

/** @param onChange - Called when the rider chooses or clears the place. */
export function useAddressSearch(onChange?: () => void): AddressSearch {
  const { t } = useTranslation();
  const [place, setPlace] = useState<Place | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const markers = useMemo(
    () =>
      place
        ? [
            {
              id: 'address',
              coordinate: toCoordinate(place),
              icon: MapPin,
              color: LIGHT_COLORS.danger,
            },
          ]
        : [],
    [place],
  );

  function selectPlace(nextPlace: Place | null): void {
    setPlace(nextPlace);
    setIsPickerOpen(false);
    onChange?.();
  }

  const chip = place ? (
    <Chip
      icon={X}
      title={place.name}
      label={t('places.clearAddress', { name: place.name })}
      onPress={() => selectPlace(null)}
      style={styles.chip}
    />
  ) : (
    <Chip
      icon={Search}
      title={t('places.searchByAddress')}
      onPress={() => setIsPickerOpen(true)}
      style={styles.chip}
    />
  );
  const picker = isPickerOpen && (
    <PlacePicker
      title={t('places.searchByAddress')}
      onSelect={selectPlace}
      onCancel={() => setIsPickerOpen(false)}
    >
      <SuggestedPlaces onSelect={selectPlace} />
    </PlacePicker>
  );
  return { place, markers, chip, picker };
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
