import { type ParkingZone, toCoordinate } from '@ochava/contract';
import { useRouter } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { getPlaceAtQuery } from '@/core/api/place-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import type { MapMarker, MapScene } from '@/core/map/map-canvas-props';
import { getPlanHref } from '@/core/navigation/hrefs';
import { LIGHT_COLORS } from '@/core/theme/colors';

import type { ParkedCarActions } from '../data/parked-car-actions';
import type { ParkingContext } from '../data/parking-messages';
import type { ParkedCar } from '../data/parking-store';
import { CarPayment } from './_car-payment';
import { ZoneRate } from './_zone-detail';

interface ParkedCarViewProps {
  readonly car: ParkedCar;
  readonly zone: ParkingZone | undefined;
  readonly isNearPaidParking: boolean;
  readonly scene: MapScene;
  readonly context: ParkingContext;
  readonly actions: ParkedCarActions;
  readonly onClose: () => void;
}

export function ParkedCarView({
  isNearPaidParking,
  scene,
  onClose,
  ...paymentProps
}: ParkedCarViewProps): ReactNode {
  const { car, zone, context, actions } = paymentProps;
  const { t, formatTimestamp } = context.formatters;
  const router = useRouter();
  const address = useApiQuery((transitApi) => getPlaceAtQuery(transitApi, car)).data?.name;
  const details = [car.name ?? address, zone?.name, formatTimestamp(car.parkedAt, context.now)];
  const destination = { lat: car.lat, lon: car.lon, name: t('parking.car.destination') };
  const marker: MapMarker = {
    id: 'car',
    coordinate: toCoordinate(car),
    icon: CarFront,
    color: LIGHT_COLORS.text,
    size: 'large',
  };

  return (
    <MapScreen
      map={{
        scene: { ...scene, markers: [marker] },
        focus: { key: 'car', coordinates: [marker.coordinate] },
      }}
      sheetRatio={0.66}
      header={
        <SheetHeader
          title={t('parking.car.title')}
          subtitle={details.filter(Boolean).join(' · ')}
          actions={
            <IconButton
              icon={X}
              variant="muted"
              label={t('parking.showAllZones')}
              onPress={onClose}
            />
          }
        />
      }
      footer={
        <Button
          icon={Footprints}
          title={t('parking.car.walkBack')}
          onPress={() => router.navigate(getPlanHref({ destination, mode: 'walk' }))}
        />
      }
    >
      {zone && <ZoneRate zone={zone} context={context} />}
      {!zone && isNearPaidParking && (
        <Banner tone="warning" icon={Info} title={t('parking.nearPaidParking')} />
      )}
      <CarPayment {...paymentProps} />
      <Button
        variant="secondary"
        size="small"
        title={t('parking.car.forget')}
        onPress={() => void actions.forgetCar()}
      />
    </MapScreen>
  );
}
