import { calculateDistanceMeters, type Place, type PlaceType } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import Drama from 'lucide-react-native/icons/drama';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '../../app-core';
import { useFormatters } from '../../i18n/use-formatters';
import type { Tone } from '../../theme/colors';
import { labelInexactPlace } from '../../transit/place-messages';
import { ListRow } from '../list-row';

interface PlaceStyle {
  readonly icon: LucideIcon;
  readonly tone: Tone;
}

const PLACE_STYLES: Readonly<Record<NonNullable<Place['category']> | Place['kind'], PlaceStyle>> = {
  stop: { icon: Signpost, tone: 'primary' },
  place: { icon: MapPin, tone: 'accent' },
  street: { icon: MapPin, tone: 'neutral' },
  address: { icon: MapPin, tone: 'neutral' },
  intersection: { icon: MapPin, tone: 'neutral' },
  landmark: { icon: Landmark, tone: 'bike' },
  park: { icon: Trees, tone: 'primary' },
  health: { icon: Hospital, tone: 'danger' },
  education: { icon: GraduationCap, tone: 'accent' },
  culture: { icon: Drama, tone: 'bike' },
  sport: { icon: Volleyball, tone: 'primary' },
  shopping: { icon: ShoppingBag, tone: 'warning' },
  food: { icon: Utensils, tone: 'warning' },
  lodging: { icon: BedDouble, tone: 'bike' },
  transport: { icon: TrainFront, tone: 'accent' },
  government: { icon: Building, tone: 'accent' },
  district: { icon: MapIcon, tone: 'neutral' },
};

/** The types that their category's icon would misrepresent. */
const TYPE_STYLES: ReadonlyMap<string | undefined, PlaceStyle> = new Map<PlaceType, PlaceStyle>([
  ['airport', { icon: Plane, tone: 'accent' }],
  ['bus_station', { icon: BusFront, tone: 'accent' }],
  ['ferry_terminal', { icon: Ship, tone: 'accent' }],
  ['pharmacy', { icon: Pill, tone: 'danger' }],
  ['bank', { icon: Banknote, tone: 'primary' }],
  ['atm', { icon: Banknote, tone: 'primary' }],
  ['fuel', { icon: Fuel, tone: 'warning' }],
  ['toilets', { icon: Toilet, tone: 'accent' }],
]);

interface PlaceRowProps {
  readonly place: Place;
  readonly onSelect: (place: Place) => void;
}

export function PlaceRow({ place: result, onSelect }: PlaceRowProps): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const place = labelInexactPlace(t, result);
  const location = useStore(useAppCore().locationStore, (state) => state.location);
  const detail =
    place.kind === 'stop' && place.detail
      ? t('transit.stopCode', { code: place.detail })
      : place.detail;
  const distanceM = location && calculateDistanceMeters(location, place);

  return (
    <ListRow
      {...(TYPE_STYLES.get(place.type) ?? PLACE_STYLES[place.category ?? place.kind])}
      title={place.name}
      subtitle={[detail, distanceM && formatDistance(distanceM)].filter(Boolean).join(' · ')}
      label={[place.name, detail, distanceM && formatSpokenDistance(distanceM)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(place)}
    />
  );
}
