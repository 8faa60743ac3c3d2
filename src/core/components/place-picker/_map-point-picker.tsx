import { type Place, type Point, toCoordinate, toPoint } from '@ochava/contract';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCity } from '../../api/city-context';
import { getPlaceAtQuery } from '../../api/place-queries';
import { useApiQuery } from '../../api/use-api-query';
import { useCurrentLocation } from '../../device/use-current-location';
import { Button } from '../button';
import { MapScreen } from '../map-screen';
import { CenterPin } from '../map-screen/center-pin';
import { SheetHeader } from '../map-screen/sheet-header';

interface MapPointPickerProps {
  readonly onSelect: (place: Place) => void;
  readonly onCancel: () => void;
}

export function MapPointPicker({ onSelect, onCancel }: MapPointPickerProps): ReactNode {
  const { t } = useTranslation();
  const { center } = useCity();
  const { location } = useCurrentLocation();
  const [{ lat, lon }, setPoint] = useState<Point>(location ?? center);
  const nearestPlace = useApiQuery((transitApi) => getPlaceAtQuery(transitApi, { lat, lon })).data;
  const place: Place = {
    id: `point ${lat} ${lon}`,
    kind: 'address',
    category: null,
    name: nearestPlace?.name ?? t('places.pointOnMap'),
    detail: nearestPlace?.detail ?? null,
    lat,
    lon,
  };

  return (
    <MapScreen
      map={{
        scene: {},
        focus: { key: 'initial', coordinates: [toCoordinate(place)] },
        onCameraIdle: (coordinate) => setPoint(toPoint(coordinate)),
      }}
      centerOverlay={<CenterPin />}
      onBack={onCancel}
      onLocate={setPoint}
      header={<SheetHeader title={place.name} subtitle={t('places.moveMap')} />}
      footer={<Button icon={Check} title={t('places.usePoint')} onPress={() => onSelect(place)} />}
    />
  );
}
