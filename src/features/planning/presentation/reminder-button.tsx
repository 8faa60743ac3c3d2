import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNow } from '@/core/api/use-now';
import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { useReminderService } from '@/features/reminders/data/reminder-service';
import {
  canScheduleReminder,
  createTripReminder,
  listPendingReminders,
} from '@/features/reminders/domain/reminder';

import type { ItinerarySelection } from '../data/planning-store';

interface ReminderButtonProps extends ItinerarySelection {
  readonly isMainAction?: boolean;
}

/** Sets or removes the reminder of an itinerary. It renders nothing once it is time to leave. */
export function ReminderButton({ trip, itinerary, isMainAction }: ReminderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useAppCore();
  const { store, setReminder, deleteReminder } = useReminderService();
  const now = useNow();
  const reminder = createTripReminder(trip, itinerary);
  const isSet = useStore(store, ({ reminders }) =>
    listPendingReminders(reminders).some(({ id }) => id === reminder.id),
  );
  // A walk or a bike ride that starts "now" has no departure to wait for.
  const hasDeparture = reminder.boarding !== null || trip.time.kind !== 'now';
  if (!isSet && !(hasDeparture && canScheduleReminder(reminder, now))) return null;

  const unsetVariant = isMainAction ? 'primary' : 'tinted';
  return (
    <Button
      size={isMainAction ? 'medium' : 'small'}
      variant={isSet ? 'secondary' : unsetVariant}
      icon={isSet ? BellOff : BellPlus}
      title={t(isSet ? 'reminders.remove' : 'reminders.set')}
      onPress={() =>
        void (isSet ? deleteReminder(reminder.id) : setReminder(reminder)).then(showToast)
      }
    />
  );
}
