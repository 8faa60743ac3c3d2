import { calculateDistanceMeters } from '@ochava/contract';

import { findLocation } from './load-data';
import { joinSentences } from './questions';
import { formatSpokenTime } from './spoken-day';
import type { ReplyContext, VoiceReply } from './voice-reply';

export async function replyWithParkedCar(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, parkingStore } = context;
  const { car } = parkingStore.getState();
  if (!car)
    return { speech: t('voice.car.none', { button: t('parking.car.park') }), href: '/parking' };

  const location = await findLocation(context);
  const now = context.getNow();
  const describePayment = (paidUntil: string): string =>
    t(new Date(paidUntil) > now ? 'parking.car.paidUntil' : 'parking.car.expired', {
      time: formatters.formatTimestamp(paidUntil, now),
    });
  const reminderText =
    car.reminderAt !== null && new Date(car.reminderAt) > now
      ? t('parking.car.reminder', { time: formatters.formatTimestamp(car.reminderAt, now) })
      : t('parking.car.noReminder');
  return {
    speech: joinSentences(
      t('voice.car.saved', { time: formatSpokenTime(context, car.parkedAt) }),
      car.name !== null && `${car.name}.`,
      location !== null &&
        t('voice.car.distance', {
          distance: formatters.formatSpokenDistance(calculateDistanceMeters(location, car)),
        }),
      car.paidUntil !== null && `${describePayment(car.paidUntil)}.`,
      `${reminderText}.`,
    ),
    href: '/parking',
  };
}
