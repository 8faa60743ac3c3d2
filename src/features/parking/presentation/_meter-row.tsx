import { calculateDistanceMeters, findNearest, type ParkingMeter } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ParkingMeterIcon from 'lucide-react-native/icons/parking-meter';
import { type ReactNode, useMemo } from 'react';

import { getPlaceAtQuery } from '@/core/api/place-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { ListRow } from '@/core/components/list-row';
import { useCurrentLocation } from '@/core/device/use-current-location';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';

const NEAREST_METER_RADIUS_M = 2000;

interface MeterLinkProps {
  readonly meter: ParkingMeter;
  readonly title: string;
}

function MeterLink({ meter, title }: MeterLinkProps): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const router = useRouter();
  const { location } = useCurrentLocation();
  const address = useApiQuery((transitApi) => getPlaceAtQuery(transitApi, meter)).data?.name;
  const distanceM = location && calculateDistanceMeters(location, meter);
  const destination = { ...meter, name: address ?? t('parking.meter') };

  return (
    <ListRow
      icon={ParkingMeterIcon}
      tone="neutral"
      title={title}
      subtitle={[distanceM && formatDistance(distanceM), address].filter(Boolean).join(' · ')}
      label={[title, distanceM && formatSpokenDistance(distanceM), address]
        .filter(Boolean)
        .join(', ')}
      hint={t('parking.walkToMeter')}
      onPress={() => router.navigate(getPlanHref({ destination, mode: 'walk' }))}
    />
  );
}

interface MeterRowProps {
  readonly meters: readonly ParkingMeter[];
  readonly selectedMeter: ParkingMeter | undefined;
}

/** The selected meter, otherwise the one of `meters` that is nearest to the driver. */
export function MeterRow({ meters, selectedMeter }: MeterRowProps): ReactNode {
  const { t } = useFormatters();
  const { location } = useCurrentLocation();
  const nearestMeter = useMemo(
    () =>
      location &&
      findNearest(meters, location, { maxCount: 1, radiusM: NEAREST_METER_RADIUS_M })[0],
    [meters, location],
  );
  if (selectedMeter) return <MeterLink meter={selectedMeter} title={t('parking.meter')} />;
  return nearestMeter && <MeterLink meter={nearestMeter} title={t('parking.nearestMeter')} />;
}
