import type { ParkingZone } from '@ochava/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { CityTimeNote } from '@/core/components/city-time-note';
import { WeeklyHours } from '@/core/components/weekly-hours';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import {
  describeParkingZone,
  getPaymentStatus,
  type ParkingContext,
} from '../data/parking-messages';
import { PaymentTag } from './_payment-tag';

interface ZoneDetailProps {
  readonly zone: ParkingZone;
  readonly context: ParkingContext;
}

export function ZoneDetail({ zone, context }: ZoneDetailProps): ReactNode {
  const { t, formatMoney } = context.formatters;
  const { colors } = useTheme();

  return (
    <>
      <AccessibleGroup label={describeParkingZone(zone, context)} style={styles.rate}>
        <AppText variant="instruction">
          {formatMoney(zone.ratePerHour)}
          <AppText variant="secondary" color="textSecondary">{` ${t('parking.perHour')}`}</AppText>
        </AppText>
        <PaymentTag status={getPaymentStatus(zone, context)} isFilled />
      </AccessibleGroup>
      {zone.weeklyIntervals && zone.ratePerHour > 0 && (
        <View style={[styles.hours, { backgroundColor: colors.background }]}>
          <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
            {t('parking.paidHours')}
          </AppText>
          <WeeklyHours intervals={zone.weeklyIntervals} closedText={t('parking.noCharge')} />
          <CityTimeNote />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  hours: { gap: SPACING.sm, padding: 14, borderRadius: RADII.banner },
});
