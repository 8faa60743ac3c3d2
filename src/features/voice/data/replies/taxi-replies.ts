import type { TaxiRequest } from '@ochava/contract';
import type { Result } from 'neverthrow';

import { spellDigits } from '@/features/cards/domain/number-format';
import { findUnappliedOrder, replaceTaxiOrder } from '@/features/taxi/data/order-change';
import { describeTaxiStatus, describeUnconfirmedFailure } from '@/features/taxi/data/taxi-messages';
import {
  cancelTaxi,
  getOpenTaxiRequest,
  isFailureUnconfirmed,
  orderTaxi,
  refreshTaxiRequest,
  type TaxiError,
} from '@/features/taxi/data/taxi-requests';
import type { Pickup } from '@/features/taxi/data/taxi-store';
import { countDownEta } from '@/features/taxi/domain/taxi-countdown';
import { createTaxiFormSchema, formatPhone } from '@/features/taxi/domain/taxi-form';

import { parseDigits, parsePickupAnswer } from '../../domain/parse-answer';
import { describeMissingLocation, findLocation } from './load-data';
import { findPlaceAtLocation } from './nearby-replies';
import { askConfirmation, askQuestion, joinSentences } from './questions';
import { askForPlace, type PlaceRequest, resolvePlace } from './resolve-place';
import type { Answer, Question, ReplyContext, VoiceReply } from './voice-reply';

/** Offers to replace a request that lacks the changes of the rider's last order. */
function replyWithStatus(context: ReplyContext, speech: string): VoiceReply {
  const { t, taxiStore } = context;
  const order = findUnappliedOrder(taxiStore.getState());
  if (!order) return { speech, href: '/taxi' };

  const reply = askConfirmation(context, {
    kind: 'orderTaxi',
    prompt: t('taxi.unapplied.question'),
    confirmTitle: t('taxi.unapplied.replace'),
    action: async () => replyWithResult(context, await replaceTaxiOrder(context, order)),
  });
  return { ...reply, caption: speech, speech: joinSentences(speech, reply.speech) };
}

function replyWithResult(
  context: ReplyContext,
  result: Result<TaxiRequest, TaxiError>,
): VoiceReply {
  return result.match(
    (request) => replyWithStatus(context, describeTaxiStatus(request, context.formatters)),
    (error) => ({ speech: context.t(`taxi.errors.${error}`), href: '/taxi' }),
  );
}

function findPhone(
  { city, formatters }: ReplyContext,
  { transcripts }: Answer,
): string | undefined {
  const formSchema = createTaxiFormSchema([city.countryCode]);
  return transcripts
    .map((transcript) => parseDigits(transcript, formatters.language))
    .map((digits) => formSchema.safeParse({ phone: digits, note: '' }).data?.phone)
    .find(Boolean);
}

function createPickupRequest({ t }: ReplyContext, phone: string | null): PlaceRequest {
  return {
    prompt: t('voice.taxi.pickupPrompt'),
    continueWithPlace: (context, { name, lat, lon }) =>
      continueWithPickup(context, { name, lat, lon }, phone),
  };
}

/** Takes another phone number or pickup at the confirmation. Resolves to null for any other answer. */
async function correctOrder(
  context: ReplyContext,
  { pickup, phone }: { readonly pickup: Pickup; readonly phone: string },
  answer: Answer,
): Promise<VoiceReply | null> {
  const {
    transcripts: [transcript = ''],
    command,
  } = answer;
  const newPhone = findPhone(context, answer);
  if (newPhone) return confirmOrder(context, pickup, newPhone);
  if (!isPossibleValue(answer) && command.kind !== 'orderTaxi') return null;

  const pickupName = parsePickupAnswer(transcript, context.formatters.language);
  if (pickupName) return resolvePlace(context, createPickupRequest(context, phone), pickupName);
  const hasDigits = parseDigits(transcript, context.formatters.language) !== '';
  return hasDigits ? askForPhone(context, pickup, context.t('voice.taxi.invalidPhone')) : null;
}

/** A bare number or corner is also the command for the arrivals at that stop. */
function isPossibleValue({ command }: Answer): boolean {
  const { kind } = command.kind === 'partial' ? command.command : command;
  return kind === 'unknown' || kind === 'arrivals';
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
    resolveCorrection: (nextContext, answer) =>
      correctOrder(nextContext, { pickup, phone }, answer),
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
  const { t } = context;
  const resolveAnswer: Question['resolveAnswer'] = async (nextContext, answer) => {
    const phone = findPhone(nextContext, answer);
    if (phone) return confirmOrder(nextContext, pickup, phone);
    return isPossibleValue(answer)
      ? askForPhone(nextContext, pickup, t('voice.taxi.invalidPhone'))
      : null;
  };
  return askQuestion(
    { prompt: t('voice.taxi.phonePrompt'), options: [], resolveAnswer },
    explanation,
  );
}

function continueWithPickup(
  context: ReplyContext,
  pickup: Pickup,
  phone: string | null,
): VoiceReply {
  return phone ? confirmOrder(context, pickup, phone) : askForPhone(context, pickup);
}

export async function replyWithTaxiStatus(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, taxiStore } = context;
  const result = await refreshTaxiRequest(context);
  const { request, unansweredOrder } = taxiStore.getState();
  if (unansweredOrder) return { speech: t('taxi.errors.unconfirmed'), href: '/taxi' };
  if (!request) return { speech: t('voice.taxi.none') };
  if (isFailureUnconfirmed(taxiStore.getState()))
    return { speech: describeUnconfirmedFailure(formatters), href: '/taxi' };

  const speech = joinSentences(
    result.isErr() && `${t(result.error.messageKey)}. ${t('voice.taxi.lastKnownStatus')}`,
    describeTaxiStatus(countDownEta(request, context.getNow()), formatters),
  );
  return replyWithStatus(context, speech);
}

/** @param pickupName - Omit it for the current location. */
export async function requestTaxiOrder(
  context: ReplyContext,
  pickupName?: string | null,
): Promise<VoiceReply> {
  const { t, formatters, taxiStore } = context;
  const openRequest = getOpenTaxiRequest(taxiStore);
  if (openRequest) {
    const status = describeTaxiStatus(countDownEta(openRequest, context.getNow()), formatters);
    return { speech: joinSentences(t('taxi.errors.requestOpen'), status), href: '/taxi' };
  }

  const { phone } = taxiStore.getState();
  const request = createPickupRequest(context, phone);
  if (pickupName) return resolvePlace(context, request, pickupName);
  const location = await findLocation(context);
  if (!location) return askForPlace(context, request, describeMissingLocation(context));
  const place = await findPlaceAtLocation(context, location);
  return continueWithPickup(context, { ...location, name: place?.name }, phone);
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
