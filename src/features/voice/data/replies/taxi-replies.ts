import type { TaxiRequest } from '@ochava/contract';
import type { Result } from 'neverthrow';

import { spellDigits } from '@/features/cards/domain/number-format';
import {
  findUnappliedOrder,
  keepFirstOrder,
  replaceTaxiOrder,
} from '@/features/taxi/data/order-change';
import {
  describeTaxiStatus,
  describeUnconfirmedFailure,
  formatVehicle,
} from '@/features/taxi/data/taxi-messages';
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
import { isPossibleValue } from '../../domain/voice-command';
import { findPreciseLocation } from './load-data';
import { findPlaceAtLocation } from './nearby-replies';
import { askConfirmation, askQuestion, joinSentences } from './questions';
import { askForPlace, type PlaceRequest, resolvePlace } from './resolve-place';
import type { Answer, Question, ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

function spellPhone(phone: string): string {
  return spellDigits(phone.replace(/\D/g, ''));
}

/** Adds the city's taxi phone number, if it has one, to the description of a failure. */
function replyWithFailure({ t, city }: ReplyContext, failure: string): VoiceReply {
  const { taxiPhone } = city;
  if (!taxiPhone) return { speech: failure, href: '/taxi' };
  return {
    speech: joinSentences(failure, t('voice.taxi.phone', { phone: spellPhone(taxiPhone) })),
    caption: failure,
    rows: [{ topic: 'taxi', title: taxiPhone, subtitle: t('voice.taxi.phoneLabel') }],
    href: '/taxi',
  };
}

/** Offers to replace a request that lacks the changes of the rider's last order. */
function replyWithRequest(
  context: ReplyContext,
  request: TaxiRequest,
  introduction?: string,
): VoiceReply {
  const { t, formatters, taxiStore } = context;
  const current = countDownEta(request, context.getNow());
  const speech = joinSentences(introduction, describeTaxiStatus(current, formatters));
  if (request.status === 'failed') return replyWithFailure(context, speech);

  const row: ReplyRow = {
    topic: 'taxi',
    title: t(`taxi.status.${request.status}.title`),
    subtitle: formatVehicle(current, formatters) ?? undefined,
  };
  const statusReply: VoiceReply = { speech, caption: introduction, rows: [row], href: '/taxi' };
  const order = findUnappliedOrder(taxiStore.getState());
  if (!order) return statusReply;

  const reply = askConfirmation(context, {
    kind: 'orderTaxi',
    prompt: t('taxi.unapplied.question'),
    confirmTitle: t('taxi.unapplied.replace'),
    action: async () => replyWithResult(context, await replaceTaxiOrder(context, order)),
    declineAction: async () => {
      await keepFirstOrder(taxiStore);
      return { speech: `${t('taxi.unapplied.title')}.`, href: '/taxi' };
    },
  });
  return { ...reply, caption: `${row.title}.`, speech: joinSentences(speech, reply.speech) };
}

function replyWithResult(
  context: ReplyContext,
  result: Result<TaxiRequest, TaxiError>,
): VoiceReply {
  return result.match(
    (request) => replyWithRequest(context, request),
    (error) => replyWithFailure(context, context.t(`taxi.errors.${error}`)),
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
  if (!isPossibleValue(command) && command.kind !== 'orderTaxi') return null;

  const pickupName = parsePickupAnswer(transcript, context.formatters.language);
  if (pickupName) return resolvePlace(context, createPickupRequest(context, phone), pickupName);
  const hasDigits = parseDigits(transcript, context.formatters.language) !== '';
  return hasDigits ? askForPhone(context, pickup, context.t('voice.taxi.invalidPhone')) : null;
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
    speech: joinSentences(describeOrder(spellPhone(nationalPhone)), reply.speech),
  };
}

function askForPhone(context: ReplyContext, pickup: Pickup, explanation?: string): VoiceReply {
  const { t } = context;
  const resolveAnswer: Question['resolveAnswer'] = async (nextContext, answer) => {
    const phone = findPhone(nextContext, answer);
    if (phone) return confirmOrder(nextContext, pickup, phone);
    return isPossibleValue(answer.command)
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

/** Reads the request's status from the server. Resolves to a warning if that fails. */
async function refreshRequest(context: ReplyContext): Promise<string | undefined> {
  const { t } = context;
  const result = await refreshTaxiRequest(context);
  return result.isErr()
    ? `${t(result.error.messageKey)}. ${t('voice.taxi.lastKnownStatus')}`
    : undefined;
}

export async function replyWithTaxiStatus(context: ReplyContext): Promise<VoiceReply> {
  const { t, taxiStore } = context;
  const warning = await refreshRequest(context);
  const { request, unansweredOrder } = taxiStore.getState();
  if (unansweredOrder) return replyWithFailure(context, t('taxi.errors.unconfirmed'));
  if (isFailureUnconfirmed(taxiStore.getState()))
    return replyWithFailure(context, describeUnconfirmedFailure(context.formatters));
  return request ? replyWithRequest(context, request, warning) : { speech: t('voice.taxi.none') };
}

/** @param pickupName - Omit it for the current location. */
export async function requestTaxiOrder(
  context: ReplyContext,
  pickupName?: string | null,
): Promise<VoiceReply> {
  const { t, taxiStore } = context;
  const warning = await refreshRequest(context);
  const openRequest = getOpenTaxiRequest(taxiStore);
  if (openRequest) {
    const introduction = joinSentences(t('taxi.errors.requestOpen'), warning);
    return replyWithRequest(context, openRequest, introduction);
  }

  const { phone } = taxiStore.getState();
  const request = createPickupRequest(context, phone);
  if (pickupName) return resolvePlace(context, request, pickupName);
  const location = await findPreciseLocation(context);
  if (location.isErr()) return askForPlace(context, request, location.error);
  const place = await findPlaceAtLocation(context, location.value);
  return continueWithPickup(context, { ...location.value, name: place?.name }, phone);
}

export async function requestTaxiCancellation(context: ReplyContext): Promise<VoiceReply> {
  const { t, taxiStore } = context;
  if (!getOpenTaxiRequest(taxiStore)) await refreshTaxiRequest(context);
  if (taxiStore.getState().unansweredOrder || isFailureUnconfirmed(taxiStore.getState()))
    return replyWithFailure(context, t('voice.taxi.unconfirmedOrder'));
  if (!getOpenTaxiRequest(taxiStore)) return { speech: t('taxi.errors.nothingToCancel') };
  return askConfirmation(context, {
    kind: 'cancelTaxi',
    prompt: t('taxi.cancel.title'),
    confirmTitle: t('taxi.cancel.confirm'),
    action: async () => replyWithResult(context, await cancelTaxi(context)),
  });
}
