import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type ParkingZone,
  type Point,
} from '@ochava/contract';

import { formatCompassPoint } from '@/features/guidance/data/stop-text';
import {
  createParkedCarActions,
  type ParkedCarActions,
} from '@/features/parking/data/parked-car-actions';
import { getParkingQuery } from '@/features/parking/data/parking-queries';
import type { ParkedCar } from '@/features/parking/data/parking-store';

import { findPreciseLocation, loadCachedData } from './load-data';
import { describeParkingAt, findPlaceAtLocation } from './nearby-replies';
import { addCaption, askConfirmation, joinSentences } from './questions';
import type { SpokenItem } from './reply-with-list';
import { askForPlace, resolvePlace } from './resolve-place';
import { formatSpokenTime } from './spoken-day';
import type { Continuation, ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

/** Within this distance, the error of two location fixes makes a direction meaningless. */
const AT_CAR_DISTANCE_M = 30;

type CarPosition = Point & { readonly name?: string };

function describeReminder(context: ReplyContext, { reminderAt }: ParkedCar): SpokenItem {
  const { t, formatters, getNow } = context;
  if (reminderAt === null || new Date(reminderAt) <= getNow())
    return {
      topic: 'alarm',
      title: t('parking.car.noReminder'),
      speech: t('voice.car.noReminder'),
    };
  return {
    topic: 'alarm',
    title: t('parking.car.reminder', { time: formatters.formatTimestamp(reminderAt, getNow()) }),
    speech: t('voice.car.reminder', { time: formatSpokenTime(context, reminderAt) }),
  };
}

function describePayment({ t, formatters, getNow }: ReplyContext, paidUntil: string): SpokenItem {
  const time = formatters.formatTimestamp(paidUntil, getNow());
  const isPaid = new Date(paidUntil) > getNow();
  const title = t(isPaid ? 'parking.car.paidUntil' : 'parking.car.expired', { time });
  return { topic: 'parking', title, speech: `${title}.` };
}

function describeWayToCar({ t, formatters }: ReplyContext, location: Point, car: Point): string {
  const distanceM = calculateDistanceMeters(location, car);
  if (distanceM <= AT_CAR_DISTANCE_M) return t('voice.car.isHere');
  return t('voice.car.distance', {
    distance: formatters.formatSpokenDistance(distanceM),
    direction: formatCompassPoint(calculateBearingDegrees(location, car), t),
  });
}

async function findAddress(context: ReplyContext, car: ParkedCar): Promise<string | undefined> {
  return car.name ?? (await findPlaceAtLocation(context, car))?.name;
}

function createCarRow({ t }: ReplyContext, details: readonly (string | undefined)[]): ReplyRow {
  const subtitle = details.filter(Boolean).join(' · ');
  return { topic: 'car', title: t('parking.car.title'), subtitle };
}

export async function replyWithParkedCar(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, parkingStore } = context;
  const { car } = parkingStore.getState();
  if (!car) return { speech: t('voice.car.none') };

  const [location, address] = await Promise.all([
    findPreciseLocation(context),
    findAddress(context, car),
  ]);
  const distanceM = location.isOk() ? calculateDistanceMeters(location.value, car) : null;
  const details = [
    ...(car.paidUntil === null ? [] : [describePayment(context, car.paidUntil)]),
    describeReminder(context, car),
  ];
  const row = createCarRow(context, [
    address,
    formatters.formatTimestamp(car.parkedAt, context.getNow()),
  ]);
  return {
    speech: joinSentences(
      address && t('voice.car.address', { address }),
      location.isOk() ? describeWayToCar(context, location.value, car) : location.error,
      t('voice.car.savedAt', { time: formatSpokenTime(context, car.parkedAt) }),
      ...details.map(({ speech }) => speech),
      distanceM !== null && distanceM > AT_CAR_DISTANCE_M && t('voice.car.howToReturn'),
    ),
    rows: [
      { ...row, ...(distanceM !== null && { value: formatters.formatDistance(distanceM) }) },
      ...details,
    ],
    href: '/parking',
    place: { lat: car.lat, lon: car.lon, name: row.title },
  };
}

function createCarActions(context: ReplyContext, zones: readonly ParkingZone[]): ParkedCarActions {
  const { core, formatters, city, trips, parkingStore: store } = context;
  const { permissions } = trips.alarmService;
  const { timeZone } = city;
  return createParkedCarActions({ core, formatters, timeZone, permissions, store, zones });
}

/** The position is saved even if the zones cannot be loaded. It then has no reminder. */
async function saveCar(context: ReplyContext, position: CarPosition): Promise<VoiceReply> {
  const { t, parkingStore } = context;
  const parking = await loadCachedData(context, getParkingQuery).catch(() => null);
  const isSaved = await createCarActions(context, parking?.zones ?? []).parkCar(position);
  const { car } = parkingStore.getState();
  if (!isSaved || !car) return { speech: t('errors.saveFailed') };

  const address = await findAddress(context, car);
  const caption = joinSentences(t('voice.car.saved'), !parking && t('voice.car.rateUnknown'));
  const details = [
    ...(parking ? [describeParkingAt(context, parking, car)] : []),
    describeReminder(context, car),
  ];
  return {
    speech: joinSentences(
      caption,
      address && t('voice.car.address', { address }),
      ...details.map(({ speech }) => speech),
    ),
    caption,
    rows: [createCarRow(context, [address]), ...details],
    href: '/parking',
  };
}

/** Asks first if a car is saved, because its position, payment and reminder are then lost. */
const saveOrReplaceCar: Continuation<CarPosition> = (context, position) => {
  const { t, parkingStore } = context;
  const { car } = parkingStore.getState();
  if (!car) return saveCar(context, position);
  const reply = askConfirmation(context, {
    kind: 'yes',
    prompt: t('voice.car.replacePrompt'),
    confirmTitle: t('savedPlaces.replace.confirm'),
    action: (nextContext) => saveCar(nextContext, position),
  });
  const time = formatSpokenTime(context, car.parkedAt);
  return addCaption(t('voice.car.savedAt', { time }), reply);
};

/** @param placeName - Null for the current location. */
export async function parkCar(
  context: ReplyContext,
  placeName: string | null,
): Promise<VoiceReply> {
  const request = { prompt: context.t('voice.car.prompt'), continueWithPlace: saveOrReplaceCar };
  if (placeName) return resolvePlace(context, request, placeName);
  const location = await findPreciseLocation(context);
  return location.isOk()
    ? saveOrReplaceCar(context, location.value)
    : askForPlace(context, request, location.error);
}

export function forgetCar(context: ReplyContext): VoiceReply {
  const { t, parkingStore } = context;
  if (!parkingStore.getState().car) return { speech: t('voice.car.none') };
  return askConfirmation(context, {
    kind: 'forgetCar',
    prompt: t('voice.car.forgetPrompt'),
    confirmTitle: t('parking.car.forget'),
    action: async () => {
      const isSaved = await createCarActions(context, []).forgetCar();
      return { speech: t(isSaved ? 'voice.car.forgotten' : 'errors.saveFailed') };
    },
  });
}
