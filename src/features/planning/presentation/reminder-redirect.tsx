import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { getStopHref } from '@/core/navigation/hrefs';
import { useReminderService } from '@/features/reminders/data/reminder-service';

import { usePlanningStore } from '../data/planning-store';

/** Opens the itinerary or the stop of the reminder `id`, or Plan trip if the reminder has expired. */
export function ReminderRedirect(): null {
  const { id } = useLocalSearchParams();
  const router = useRouter();
  const { store } = useReminderService();
  const { selectionStore } = usePlanningStore();

  useFocusEffect(
    useCallback(() => {
      const reminder = store.getState().reminders.find((candidate) => candidate.id === id);
      if (reminder?.selection) {
        selectionStore.setState(reminder.selection, true);
        router.replace('/plan/itinerary');
      } else {
        router.replace(
          reminder?.boarding ? getStopHref({ id: reminder.boarding.stopId }) : '/plan',
        );
      }
    }, [id, router, store, selectionStore]),
  );
  return null;
}
