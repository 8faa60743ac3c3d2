import { getComingWeek, getLocalMinute, type ParkingZone } from '@ochava/contract';
import { useRouter } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { CityTimeNote } from '@/core/components/city-time-note';
import { IconButton } from '@/core/components/icon-button';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { WeeklyHours } from '@/core/components/weekly-hours';
import { useFormatters } from '@/core/i18n/use-formatters';
import { getPlanHref } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import {
  describeParkingZone,
  getPaymentStatus,
  type ParkingContext,
} from '../data/parking-messages';
import { findZonePoint } from '../domain/zone-geometry';
import { PaymentTag } from './_payment-tag';

interface ZoneHeaderProps extends PropsWithChildren {
  readonly zone: ParkingZone;
  /** Says that the rider or the searched address is in the zone. */
  readonly presenceText: string | false;
  readonly meterCount: number;
  readonly onClose: () => void;
}

export function ZoneHeader({
  zone,
  presenceText,
  meterCount,
  onClose,
  children,
}: ZoneHeaderProps): ReactNode {
  const { t } = useFormatters();
  const subtitleParts = [
    presenceText,
    meterCount > 0 && t('parking.meterCount', { count: meterCount }),
  ];
  return (
    <SheetHeader
      title={zone.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ') || undefined}
      actions={
        <IconButton icon={X} variant="muted" label={t('parking.showAllZones')} onPress={onClose} />
      }
    >
      {children}
    </SheetHeader>
  );
}

interface ZoneDetailProps {
  readonly zone: ParkingZone;
  readonly context: ParkingContext;
}

/** Leads with what applies now, so the rate of a zone that is free now comes second. */
export function ZoneRate({ zone, context }: ZoneDetailProps): ReactNode {
  const { t, formatMoney } = context.formatters;
  const status = getPaymentStatus(zone, context);
  const rate = formatMoney(zone.ratePerHour);
  return (
    <AccessibleGroup label={describeParkingZone(zone, context)} style={styles.rate}>
      {status.kind === 'free' ? (
        <View style={styles.freeRate}>
          <AppText variant="instruction" color="primary">
            {t('parking.noCharge')}
          </AppText>
          {zone.ratePerHour > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {t('parking.laterRate', { rate })}
            </AppText>
          )}
        </View>
      ) : (
        <AppText variant="instruction">
          {rate}
          <AppText variant="secondary" color="textSecondary">{` ${t('parking.perHour')}`}</AppText>
        </AppText>
      )}
      <PaymentTag status={status} isFilled />
    </AccessibleGroup>
  );
}

export function ZoneHours({ zone, context }: ZoneDetailProps): ReactNode {
  const { t } = context.formatters;
  const { colors } = useTheme();
  const week = getComingWeek(zone, getLocalMinute(context.now, context.timeZone));
  if (!week || zone.ratePerHour === 0) return null;

  return (
    <View style={[styles.hours, { backgroundColor: colors.background }]}>
      <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
        {t('parking.paidHours')}
      </AppText>
      <WeeklyHours week={week} closedText={t('parking.noCharge')} />
      <CityTimeNote />
    </View>
  );
}

interface PlanTripButtonProps {
  readonly zone: ParkingZone;
  readonly zones: readonly ParkingZone[];
}

export function PlanTripButton({ zone, zones }: PlanTripButtonProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();

  function planTrip(): void {
    const destination = { ...findZonePoint(zones, zone), name: zone.name };
    router.navigate(getPlanHref({ destination }));
  }

  return <Button icon={Route} title={t('parking.planTrip')} onPress={planTrip} />;
}

const styles = StyleSheet.create({
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  freeRate: { flexShrink: 1 },
  hours: { gap: SPACING.sm, padding: 14, borderRadius: RADII.banner },
});
