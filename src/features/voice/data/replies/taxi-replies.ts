import type { TaxiRequest } from '@ochava/contract';
import type { Result } from 'neverthrow';

import { spellDigits } from '@/features/cards/domain/number-format';
import { describeTaxiStatus } from '@/features/taxi/data/taxi-messages';
import {
  cancelTaxi,
  getOpenTaxiRequest,
  orderTaxi,
  refreshTaxiRequest,
  type TaxiError,
} from '@/features/taxi/data/taxi-requests';
import type { Pickup } from '@/features/taxi/data/taxi-store';
import { createTaxiFormSchema, formatPhone } from '@/features/taxi/domain/taxi-form';

import { parseDigits } from '../../domain/parse-answer';
import { describeMissingLocation, findLocation } from './load-data';
import { findPlaceAtLocation } from './nearby-replies';
import { askConfirmation, askQuestion, joinSentences } from './questions';
import { askForPlace } from './resolve-place';
import type { Question, ReplyContext, VoiceReply } from './voice-reply';

function replyWithResult(
  { t, formatters }: ReplyContext,
  result: Result<TaxiRequest, TaxiError>,
): VoiceReply {
  const speech = result.match(
    (request) => describeTaxiStatus(request, formatters),
    (error) => t(`taxi.errors.${error}`),
  );
  return { speech, href: '/taxi' };
}

function confirmOrder(context: ReplyContext, pickup: Pickup, phone: string): VoiceReply {
  const { t, city } = context;
  const pickupText = pickup.name
    ? t('voice.taxi.pickupAt', { name: pickup.name })
    : t('voice.taxi.pickupHere');
  const describeOrder = (phoneText: string): string =>
    `${pickupText}. ${t('taxi.phone')}: ${phoneText}.`;
  const nationalPhone = formatPhone(phone, city.countryCode);

  const reply = askConfirmation(context, {
    kind: 'orderTaxi',
    prompt: t('voice.taxi.confirmOrder'),
    confirmTitle: t('taxi.request'),
    action: async () => replyWithResult(context, await orderTaxi(context, { pickup, phone })),
  });
  return {
    ...reply,
    caption: describeOrder(nationalPhone),
    speech: joinSentences(
      describeOrder(spellDigits(nationalPhone.replace(/\D/g, ''))),
      reply.speech,
    ),
  };
}

function askForPhone(context: ReplyContext, pickup: Pickup, explanation?: string): VoiceReply {
  const { t, formatters, city } = context;
  const formSchema = createTaxiFormSchema([city.countryCode]);

  const resolveAnswer: Question['resolveAnswer'] = async (
    nextContext,
    { transcripts, command },
  ) => {
    const phone = transcripts
      .map((transcript) => parseDigits(transcript, formatters.language))
      .map((digits) => formSchema.safeParse({ phone: digits, note: '' }).data?.phone)
      .find(Boolean);
    if (phone) return confirmOrder(nextContext, pickup, phone);
    // A bare number is also the command for the arrivals at that stop.
    const isAnswer = command.kind === 'unknown' || command.kind === 'arrivals';
    return isAnswer ? askForPhone(nextContext, pickup, t('voice.taxi.invalidPhone')) : null;
  };
  return askQuestion(
    { prompt: t('voice.taxi.phonePrompt'), options: [], resolveAnswer },
    explanation,
  );
}

function continueWithPickup(context: ReplyContext, pickup: Pickup): VoiceReply {
  const { phone } = context.taxiStore.getState();
  return phone ? confirmOrder(context, pickup, phone) : askForPhone(context, pickup);
}

export async function replyWithTaxiStatus(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, taxiStore } = context;
  const result = await refreshTaxiRequest(context);
  const { request, unansweredOrder } = taxiStore.getState();
  if (unansweredOrder) return { speech: t('taxi.errors.unconfirmed'), href: '/taxi' };
  if (!request) return { speech: t('voice.taxi.none') };

  const speech = joinSentences(
    result.isErr() && `${t(result.error.messageKey)}. ${t('voice.taxi.lastKnownStatus')}`,
    describeTaxiStatus(request, formatters),
  );
  return { speech, href: '/taxi' };
}

export async function requestTaxiOrder(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, taxiStore } = context;
  const openRequest = getOpenTaxiRequest(taxiStore);
  if (openRequest) {
    const status = describeTaxiStatus(openRequest, formatters);
    return { speech: joinSentences(t('taxi.errors.requestOpen'), status), href: '/taxi' };
  }

  const location = await findLocation(context);
  if (!location) {
    const request = { prompt: t('voice.taxi.pickupPrompt'), continueWithPlace: continueWithPickup };
    return askForPlace(context, request, describeMissingLocation(context));
  }
  const place = await findPlaceAtLocation(context, location);
  return continueWithPickup(context, { ...location, name: place?.name });
}

export function requestTaxiCancellation(context: ReplyContext): VoiceReply {
  const { t, taxiStore } = context;
  if (!getOpenTaxiRequest(taxiStore)) return { speech: t('taxi.errors.nothingToCancel') };
  return askConfirmation(context, {
    kind: 'cancelTaxi',
    prompt: t('taxi.cancel.title'),
    confirmTitle: t('taxi.cancel.confirm'),
    action: async () => replyWithResult(context, await cancelTaxi(context)),
  });
}
