import { findNearest, type ParkingZone, type Point } from '@ochava/contract';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { type PropsWithChildren, type ReactElement, type ReactNode, useMemo } from 'react';

import { AppText } from '@/core/components/app-text';
import { ListRow } from '@/core/components/list-row';
import { SheetList } from '@/core/components/map-screen/sheet-list';

import {
  describeParkingZone,
  formatCurrentRate,
  getPaymentStatus,
  type ParkingContext,
} from '../data/parking-messages';
import type { RateTier } from '../domain/rate-tiers';
import { calculateZoneCenter } from '../domain/zone-geometry';
import { PaymentTag } from './_payment-tag';
import { getRateStyle } from './rate-styles';

interface RowProps {
  readonly tiers: readonly RateTier[];
  readonly context: ParkingContext;
  readonly onSelect: (zoneId: string) => void;
}

function ZoneRow({
  zone,
  tiers,
  context,
  onSelect,
}: RowProps & { readonly zone: ParkingZone }): ReactNode {
  return (
    <ListRow
      icon={SquareParking}
      tone={getRateStyle(tiers, zone.ratePerHour).tone}
      title={zone.name}
      trailing={
        <AppText variant="headline" weight="bold">
          {formatCurrentRate(zone, context)}
        </AppText>
      }
      label={describeParkingZone(zone, context)}
      onPress={() => onSelect(zone.id)}
    >
      <PaymentTag status={getPaymentStatus(zone, context)} />
    </ListRow>
  );
}

interface ZoneListProps extends RowProps, PropsWithChildren {
  readonly zones: readonly ParkingZone[];
  readonly origin: Point;
  readonly footer: ReactElement | undefined;
}

/** Lists the zones, nearest first. `children` is rendered as the list header. */
export function ZoneList({
  zones,
  origin,
  footer,
  children,
  ...rowProps
}: ZoneListProps): ReactNode {
  const sortedZones = useMemo(() => {
    const locatedZones = zones.map((zone) => ({ ...zone, ...calculateZoneCenter(zone) }));
    return findNearest(locatedZones, origin);
  }, [zones, origin]);

  return (
    <SheetList
      data={sortedZones}
      ListFooterComponent={footer}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ZoneRow zone={item} {...rowProps} />}
    >
      {children}
    </SheetList>
  );
}
