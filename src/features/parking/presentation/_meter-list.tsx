import {
  calculateDistanceMeters,
  findNearest,
  type ParkingMeter,
  type Point,
} from '@ochava/contract';
import { useRouter } from 'expo-router';
import ParkingMeterIcon from 'lucide-react-native/icons/parking-meter';
import { type ReactNode, useMemo, useState } from 'react';

import { getPlaceAtQuery } from '@/core/api/place-queries';
import { useApiQuery } from '@/core/api/use-api-query';
import { Button } from '@/core/components/button';
import { DividedRows } from '@/core/components/divider';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';

const PAGE_SIZE = 10;

interface MeterLinkProps {
  readonly meter: ParkingMeter;
  readonly title: string;
  readonly location: Point | null;
}

function MeterLink({ meter, title, location }: MeterLinkProps): ReactNode {
  const { t, formatDistance, formatSpokenDistance } = useFormatters();
  const router = useRouter();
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

interface MeterListProps {
  readonly meters: readonly ParkingMeter[];
  readonly selectedMeter: ParkingMeter | undefined;
  /** The rider's location or the searched address. */
  readonly location: Point | null;
}

/**
 * Shows the selected or nearest meter, and further meters in pages, because each row sends a
 * reverse geocoding request.
 */
export function MeterList({ meters, selectedMeter, location }: MeterListProps): ReactNode {
  const { t } = useFormatters();
  const [rowCount, setRowCount] = useState(1);
  const origin = selectedMeter ?? location;
  const sortedMeters = useMemo(
    () => (origin ? findNearest(meters, origin) : meters),
    [meters, origin],
  );
  const isNearestFirst = !selectedMeter && location !== null;

  return (
    <>
      <DividedRows>
        {sortedMeters.slice(0, rowCount).map((meter, rowIndex) => (
          <MeterLink
            key={meter.id}
            meter={meter}
            location={location}
            title={t(isNearestFirst && rowIndex === 0 ? 'parking.nearestMeter' : 'parking.meter')}
          />
        ))}
      </DividedRows>
      {rowCount < meters.length && (
        <Button
          variant="secondary"
          size="small"
          title={t('parking.showMoreMeters')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
