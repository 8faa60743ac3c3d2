import type { ParkingZone } from '@ochava/contract';
import { addMinutes } from 'date-fns/addMinutes';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { Chip } from '@/core/components/chip';
import { SPACING } from '@/core/theme/tokens';

import type { ParkedCarActions } from '../data/parked-car-actions';
import { getPaymentStatus, type ParkingContext } from '../data/parking-messages';
import type { ParkedCar } from '../data/parking-store';
import { findParkingDeadline, REMINDER_LEAD_MIN } from '../domain/parking-deadline';

const PAYMENT_DURATIONS_MIN = [30, 60, 120, 180];

interface CarPaymentProps {
  readonly car: ParkedCar;
  readonly zone: ParkingZone | undefined;
  readonly context: ParkingContext;
  readonly actions: ParkedCarActions;
}

function ReminderBanner({ car, zone, context, actions }: CarPaymentProps): ReactNode {
  const { now, timeZone, formatters } = context;
  const { t, formatTimestamp } = formatters;
  if (car.reminderAt && new Date(car.reminderAt) > now) {
    return (
      <Banner
        tone="primary"
        icon={Bell}
        title={t('parking.car.reminder', { time: formatTimestamp(car.reminderAt, now) })}
        message={t('parking.car.reminderLead', { minutes: REMINDER_LEAD_MIN })}
        actionTitle={t('parking.car.cancelReminder')}
        onPress={() => void actions.cancelReminder(car)}
      />
    );
  }

  const deadline = findParkingDeadline({ ...car, zone, timeZone }, now);
  if (!deadline || deadline.time <= addMinutes(now, REMINDER_LEAD_MIN)) return null;
  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      title={t('parking.car.noReminder')}
      actionTitle={t('parking.car.setReminder')}
      onPress={() => void actions.setReminder(car)}
    />
  );
}

/** The time that the driver paid for, and the reminder. */
export function CarPayment(props: CarPaymentProps): ReactNode {
  const { car, zone, context, actions } = props;
  const { t, formatTimestamp, formatDuration, formatSpokenDuration } = context.formatters;
  const isFree = zone !== undefined && getPaymentStatus(zone, context).kind === 'free';
  const hasExpired = car.paidUntil !== null && new Date(car.paidUntil) <= context.now;
  if (isFree) return <ReminderBanner {...props} />;

  return (
    <>
      {car.paidUntil && (
        <Banner
          tone={hasExpired ? 'danger' : 'accent'}
          icon={Timer}
          title={t(hasExpired ? 'parking.car.expired' : 'parking.car.paidUntil', {
            time: formatTimestamp(car.paidUntil, context.now),
          })}
        />
      )}
      <ReminderBanner {...props} />
      <AppText role="heading" variant="caption" weight="semibold" color="textSecondary">
        {t('parking.car.paymentPrompt')}
      </AppText>
      <View style={styles.durations}>
        {PAYMENT_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            title={formatDuration(minutes)}
            label={t('parking.car.paidFor', { duration: formatSpokenDuration(minutes) })}
            onPress={() => void actions.recordPayment(car, minutes)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
