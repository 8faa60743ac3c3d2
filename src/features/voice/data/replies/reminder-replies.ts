import { createTripReminder } from '@/features/reminders/domain/reminder';

import type { TripValues } from '../../domain/voice-command';
import { planTrip, replyWithItinerary } from './trip-replies';
import type { ReplyContext, VoiceReply } from './voice-reply';

/** Sets a reminder for the selected itinerary or, with a destination, for a new plan. */
export async function remindToLeave(
  context: ReplyContext,
  values: TripValues,
): Promise<VoiceReply> {
  const { planningStore, trips } = context;
  const selection = planningStore.selectionStore.getState();
  if (selection && !values.destination) {
    const { kind, message } = await trips.reminderService.setReminder(
      createTripReminder(selection.trip, selection.itinerary),
    );
    return { speech: message, ...(kind === 'success' && { href: '/alarms' }) };
  }

  return planTrip(
    context,
    { ...values, time: values.time ?? { isDeadline: true } },
    (nextContext, trip) =>
      replyWithItinerary(nextContext, trip, {
        concludeReply: async (itinerary) =>
          (await trips.reminderService.setReminder(createTripReminder(trip, itinerary))).message,
      }),
  );
}
