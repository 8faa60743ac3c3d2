import {
  findNearest,
  getLocalMinute,
  groupPlatforms,
  type ParkingResponse,
  type Place,
  type Point,
} from '@ochava/contract';

import { getStopsQuery } from '@/core/api/city-queries';
import { getPlaceAtQuery } from '@/core/api/place-queries';
import { getStopHref } from '@/core/navigation/hrefs';
import { listStopDetails } from '@/core/transit/stop-messages';
import { getBikeStationsQuery } from '@/features/bikes/data/bike-queries';
import {
  findNearestUsableStation,
  isStationStale,
  type StationResource,
} from '@/features/bikes/domain/station-availability';
import {
  describeParkingZone,
  formatCurrentRate,
  getPaymentStatus,
} from '@/features/parking/data/parking-messages';
import { getParkingQuery } from '@/features/parking/data/parking-queries';
import { findZoneAt, isNearPaidParking } from '@/features/parking/domain/zone-geometry';
import { getRechargePointsQuery } from '@/features/recharge/data/recharge-queries';
import { findNearestOpenPoint } from '@/features/recharge/domain/nearby-points';

import type { NearestTarget } from '../../domain/voice-command';
import { findRunningGuidance } from './guidance-replies';
import {
  addOutdatedNotice,
  describeMissingLocation,
  findLocation,
  findPreciseLocation,
  loadCachedData,
  loadCurrentData,
} from './load-data';
import { joinSentences } from './questions';
import type { SpokenItem } from './reply-with-list';
import { askForPlace, resolvePlace } from './resolve-place';
import type { Continuation, ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

/** Resolves to the place at `location`, or to null if there is none or the request fails. */
export function findPlaceAtLocation(context: ReplyContext, location: Point): Promise<Place | null> {
  return loadCachedData(context, (api) => getPlaceAtQuery(api, location)).catch(() => null);
}

async function replyWithNearestStop(context: ReplyContext, location: Point): Promise<VoiceReply> {
  const { t, formatters } = context;
  const [stop] = findNearest(
    groupPlatforms(await loadCachedData(context, getStopsQuery)),
    location,
    { maxCount: 1 },
  );
  if (!stop) return { speech: t('voice.stop.notFound.here') };

  const { name, code, distanceM } = stop;
  const distance = formatters.formatSpokenDistance(distanceM);
  const subtitle = listStopDetails(formatters, stop).join(' · ');
  return {
    speech: t(stop.isCodeInternal ? 'voice.nearest.unnumberedStop' : 'voice.nearest.stop', {
      name,
      code,
      distance,
    }),
    rows: [{ topic: 'stop', title: name, subtitle, value: formatters.formatDistance(distanceM) }],
    href: getStopHref(stop),
    stop,
  };
}

async function replyWithNearestStation(
  context: ReplyContext,
  location: Point,
  resource: StationResource,
): Promise<VoiceReply> {
  const { t, formatters, getNow } = context;
  const stations = await loadCurrentData(context, getBikeStationsQuery);
  const station = findNearestUsableStation(stations.data, location, resource);
  if (!station)
    return addOutdatedNotice(stations, {
      speech: t(`voice.nearest.none.${resource}`),
      href: '/bikes',
    });

  const { id, name, distanceM, updatedAt } = station;
  const subtitle = t(`bikes.station.${resource}`, { count: station[resource] });
  const distance = formatters.formatSpokenDistance(distanceM);
  const time = formatters.formatTimestamp(updatedAt, getNow());
  const isStale = !stations.outdatedNotice && isStationStale(station, getNow());
  return addOutdatedNotice(stations, {
    speech: joinSentences(
      t('voice.nearest.station', { name, distance, availability: subtitle }),
      isStale && `${t('errors.lastUpdated', { time })}.`,
    ),
    rows: [{ topic: 'bike', title: name, subtitle, value: formatters.formatDistance(distanceM) }],
    href: { pathname: '/bikes', params: { stationId: id, resource } },
    place: station,
  });
}

async function replyWithRechargePoint(context: ReplyContext, location: Point): Promise<VoiceReply> {
  const { t, formatters, city, getNow } = context;
  const points = await loadCurrentData(context, getRechargePointsQuery);
  const localMinute = getLocalMinute(getNow(), city.timeZone);
  const openPoint = findNearestOpenPoint(points.data, location, localMinute);
  const point = openPoint ?? findNearest(points.data, location, { maxCount: 1 })[0];
  if (!point) return { speech: t('recharge.empty.message') };

  const { id, name, distanceM } = point;
  const distance = formatters.formatSpokenDistance(distanceM);
  const subtitle = t(openPoint ? 'recharge.openNow' : 'recharge.noneOpen.title');
  return addOutdatedNotice(points, {
    speech: t(`voice.nearest.${openPoint ? 'openPoint' : 'closedPoint'}`, { name, distance }),
    rows: [
      { topic: 'recharge', title: name, subtitle, value: formatters.formatDistance(distanceM) },
    ],
    href: { pathname: '/recharge', params: { id } },
    place: point,
  });
}

/** Describes the rate that applies at `location` now, or says that no zone contains it. */
export function describeParkingAt(
  { t, formatters, city, getNow }: ReplyContext,
  parking: ParkingResponse,
  location: Point,
): SpokenItem {
  const zone = findZoneAt(parking.zones, location);
  if (!zone) {
    const speech = isNearPaidParking(parking, location)
      ? `${t('parking.nearPaidParking')}.`
      : t(parking.zones.length > 0 ? 'voice.parking.outsideZones' : 'parking.empty.message');
    return { topic: 'parking', title: t('parking.title'), subtitle: speech, speech };
  }

  const parkingContext = { formatters, now: getNow(), timeZone: city.timeZone };
  return {
    topic: 'parking',
    title: zone.name,
    subtitle: getPaymentStatus(zone, parkingContext).text,
    value: formatCurrentRate(zone, parkingContext),
    speech: describeParkingZone(zone, parkingContext),
  };
}

async function replyWithParkingRate(context: ReplyContext, location: Point): Promise<VoiceReply> {
  const parking = await loadCurrentData(context, getParkingQuery);
  const item = describeParkingAt(context, parking.data, location);
  return addOutdatedNotice(parking, { speech: item.speech, rows: [item], href: '/parking' });
}

/** Describes `location` by its place and its nearest stop; while offline, by the stop only. */
async function replyWithPosition(context: ReplyContext, location: Point): Promise<VoiceReply> {
  const [place, { speech, rows = [] }] = await Promise.all([
    findPlaceAtLocation(context, location),
    replyWithNearestStop(context, location),
  ]);
  const href = findRunningGuidance(context) ? '/guidance' : '/arrivals';
  if (!place) return { speech, rows, href };

  const placeRow: ReplyRow = { topic: 'location', title: place.name, subtitle: place.detail ?? '' };
  return {
    speech: joinSentences(context.t('voice.location.near', { name: place.name }), speech),
    rows: [placeRow, ...rows],
    href,
  };
}

const NEARBY_REPLIES: Readonly<
  Record<NearestTarget | 'parkingRate' | 'whereAmI', Continuation<Point>>
> = {
  stop: replyWithNearestStop,
  bike: (context, location) => replyWithNearestStation(context, location, 'bikes'),
  dock: (context, location) => replyWithNearestStation(context, location, 'docks'),
  recharge: replyWithRechargePoint,
  parkingRate: replyWithParkingRate,
  whereAmI: replyWithPosition,
};

/** Answers a question about the surroundings of `placeName`, or of the rider if it is absent. */
export async function replyAboutNearby(
  context: ReplyContext,
  subject: keyof typeof NEARBY_REPLIES,
  placeName?: string | null,
): Promise<VoiceReply> {
  const continueWithPlace: Continuation<Place> = async (nextContext, place) => {
    const reply = await NEARBY_REPLIES[subject](nextContext, place);
    const introduction = context.t('voice.nearest.around', { name: place.name });
    const caption = reply.rows ? introduction : undefined;
    return { ...reply, caption, speech: joinSentences(introduction, reply.speech) };
  };
  const request = { prompt: context.t('savedPlaces.pick.other'), continueWithPlace };
  if (placeName) return resolvePlace(context, request, placeName);

  if (subject === 'parkingRate') {
    const location = await findPreciseLocation(context);
    return location.isOk()
      ? replyWithParkingRate(context, location.value)
      : askForPlace(context, request, location.error);
  }

  const location = await findLocation(context);
  return location
    ? NEARBY_REPLIES[subject](context, location)
    : { speech: describeMissingLocation(context) };
}
