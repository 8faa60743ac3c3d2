import {
  isTaxiStatusOpen,
  type TaxiRequest,
  type TaxiStatus,
  toCoordinate,
} from '@ochava/contract';
import { useKeepAwake } from 'expo-keep-awake';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { useNow } from '@/core/api/use-now';
import { ConnectionBanner } from '@/core/components/connection-banner';
import { DividedRows } from '@/core/components/divider';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { MapScreen } from '@/core/components/map-screen';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { MapMarker } from '@/core/map/map-canvas-props';
import { LIGHT_COLORS } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { useCanNotify } from '@/features/alarms/data/use-can-notify';

import { getVehiclePlate } from '../../data/taxi-messages';
import type { OrderDetails } from '../../data/taxi-requests';
import type { Pickup } from '../../data/taxi-store';
import { useTaxiPolling } from '../../data/use-taxi-polling';
import { countDownEta } from '../../domain/taxi-countdown';
import { formatPhone } from '../../domain/taxi-form';
import { CallButton } from '../_call-button';
import { usePickupName } from '../use-pickup-name';
import { type StatusActionHandlers, StatusActions } from './_status-actions';
import { StatusSteps } from './_status-steps';
import { UnappliedOrderActions, UnappliedOrderBanner } from './_unapplied-order';
import { VehicleCard } from './_vehicle-card';

const STATUS_ICONS = {
  assigned: { icon: CarTaxiFront, tone: 'warning' },
  arrived: { icon: CarTaxiFront, tone: 'primary' },
  cancelled: { icon: Ban, tone: 'neutral' },
  failed: { icon: SearchX, tone: 'danger' },
  unconfirmed: { icon: CloudOff, tone: 'warning' },
} as const;

function StatusIcon({ status }: { readonly status: TaxiStatus | 'unconfirmed' }): ReactNode {
  const { colors } = useTheme();
  if (useIsLargeText()) return null;
  return status === 'searching' ? (
    <ActivityIndicator aria-hidden size="large" color={colors.primary} />
  ) : (
    <IconCircle {...STATUS_ICONS[status]} size={48} />
  );
}

/** Keeps the screen on, because polling stops when the screen locks. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface TaxiStatusViewProps extends StatusActionHandlers {
  readonly request: TaxiRequest;
  readonly pickup: Pickup;
  /** True if `request` timed out only on the device. */
  readonly isUnconfirmed: boolean;
  readonly unappliedOrder: OrderDetails | null;
  /** Called before `unappliedOrder` replaces the request. */
  readonly onReplace: (order: OrderDetails) => void;
}

export function TaxiStatusView({
  request,
  pickup,
  isUnconfirmed,
  unappliedOrder,
  onReplace,
  ...handlers
}: TaxiStatusViewProps): ReactNode {
  const { t, formatClockTime } = useFormatters();
  const { countryCode } = useCity();
  const statusQuery = useTaxiPolling();
  const { displayName } = usePickupName(pickup);
  const { status, note, etaMin, expectedArrivalAt } = countDownEta(request, useNow());
  const isNotificationPending = useCanNotify() && status === 'assigned' && (etaMin ?? 0) > 0;
  const plate = getVehiclePlate(request);
  const shownStatus = isUnconfirmed ? 'unconfirmed' : status;
  // At large text, the plate and minutes fit without scrolling only directly under the title.
  const isVehicleFirst = useIsLargeText() && plate !== null && !unappliedOrder;
  const vehicleCard = plate !== null && <VehicleCard plate={plate} etaMin={etaMin} />;
  const isOverdue = status === 'assigned' && (etaMin ?? 0) < 0;
  const pickupDetail = note || t('taxi.requestedAt', { time: formatClockTime(request.createdAt) });

  const marker: MapMarker = {
    id: 'pickup',
    coordinate: toCoordinate(pickup),
    size: 'large',
    ...(status === 'arrived'
      ? { icon: CarTaxiFront, color: LIGHT_COLORS.favorite, iconColor: LIGHT_COLORS.text }
      : { icon: MapPin, color: LIGHT_COLORS.danger }),
  };

  return (
    <MapScreen
      map={{
        scene: { markers: [marker] },
        focus: { key: status, coordinates: [marker.coordinate] },
      }}
      sheetRatio={0.68}
      header={
        <SheetHeader
          title={t(`taxi.status.${shownStatus}.title`)}
          subtitle={
            unappliedOrder || isVehicleFirst ? undefined : t(`taxi.status.${shownStatus}.message`)
          }
          actions={<StatusIcon status={shownStatus} />}
        />
      }
      footer={
        unappliedOrder ? (
          <UnappliedOrderActions order={unappliedOrder} onReplace={onReplace} />
        ) : (
          <StatusActions status={status} {...handlers} />
        )
      }
    >
      {isTaxiStatusOpen(status) && <KeepAwake />}
      {isVehicleFirst && vehicleCard}
      <ConnectionBanner query={statusQuery} />
      {unappliedOrder && <UnappliedOrderBanner order={unappliedOrder} />}
      <StatusSteps status={status} />
      {!isVehicleFirst && vehicleCard}
      {(status === 'failed' || isOverdue) && <CallButton />}
      <DividedRows>
        <ListRow
          icon={MapPin}
          tone="danger"
          title={displayName}
          subtitle={pickupDetail}
          label={`${t('taxi.pickup')}: ${displayName}. ${pickupDetail}`}
        />
        {isNotificationPending && expectedArrivalAt && (
          <ListRow
            icon={Bell}
            title={t('taxi.notification.notice', { time: formatClockTime(expectedArrivalAt) })}
            subtitle={t('taxi.notification.hint')}
          />
        )}
        {isTaxiStatusOpen(status) && (
          <ListRow
            icon={Phone}
            tone="accent"
            title={formatPhone(request.phone, countryCode)}
            subtitle={t('taxi.phone')}
          />
        )}
      </DividedRows>
    </MapScreen>
  );
}
