import type { Arrival, Stop } from '@ochava/contract';

import { isApproximateFix } from '@/core/device/location-store';
import { describeReminderOffer } from '@/features/reminders/data/reminder-messages';
import {
  canScheduleReminder,
  createArrivalReminder,
  createTripReminder,
} from '@/features/reminders/domain/reminder';

import type { TripValues } from '../../domain/voice-command';
import { replyWithItinerary } from './itinerary-replies';
import { addCaption, askConfirmation, joinSentences } from './questions';
import { planTrip } from './trip-replies';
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

/** Adds the offer of a reminder to `alarmReply`, if the rider is far enough from `stop` to need one. */
export async function addReminderOffer(
  context: ReplyContext,
  alarmReply: VoiceReply,
  { stop, arrival }: { readonly stop: Stop; readonly arrival: Arrival },
): Promise<VoiceReply> {
  const { t, formatters, core, trips } = context;
  const location = await core.locationService.getCurrentLocation();
  if (!location || isApproximateFix(location)) return alarmReply;
  const { walkSpeed } = core.tripOptionsStore.getState();
  const reminder = createArrivalReminder(stop, arrival, { location, walkSpeed });
  if (!reminder || !canScheduleReminder(reminder, context.getNow())) return alarmReply;

  const caption = joinSentences(
    alarmReply.speech,
    describeReminderOffer(formatters, reminder, arrival),
  );
  const setOfferedReminder = async (): Promise<VoiceReply> => ({
    ...alarmReply,
    speech: (await trips.reminderService.setReminder(reminder)).message,
  });
  const offer = askConfirmation(context, {
    kind: 'remindToLeave',
    prompt: t('reminders.offer.title'),
    confirmTitle: t('reminders.set'),
    action: setOfferedReminder,
    declineAction: () => ({ ...alarmReply, speech: `${t('reminders.offer.decline')}.` }),
    resolveCorrection: async (_context, { command }) =>
      command.kind === 'remindToLeave' && !command.destination ? setOfferedReminder() : null,
  });
  return addCaption(caption, offer);
}
