import type { TFunction } from 'i18next';

import type { SpeechFormatters } from '@/features/alarms/data/alarm-messages';

import type { GuidanceState, RouteOffer } from '../domain/guidance-state';
import { getLegDurationMs, type GuidedLeg } from '../domain/guided-leg';
import { applyOffer } from '../domain/replanning';
import { estimateArrivalTime, roundToMinutes } from '../domain/trip-estimate';

export interface OfferFormatters extends SpeechFormatters {
  /** Absent if the city's time zone has not been loaded. */
  readonly formatClockTime?: (instant: Date | string) => string;
}

export function estimateOfferArrival(state: GuidanceState, offer: RouteOffer, now: Date): Date {
  return estimateArrivalTime(applyOffer(state, offer, Date.now()), now);
}

export function getLegMinutes(leg: GuidedLeg): number {
  return roundToMinutes(getLegDurationMs(leg));
}

/** Lists the new legs that define the offer: its rides or, without any, its walks. */
export function listMainLegs({ legs, firstNewLegIndex }: RouteOffer): GuidedLeg[] {
  const newLegs = legs.slice(firstNewLegIndex);
  const rides = newLegs.filter(({ mode }) => mode !== 'walk');
  return rides.length > 0 ? rides : newLegs.filter((leg) => leg.mode === 'walk' && !leg.pathway);
}

/** Returns the stop at which a rider on board must alight, if the offer changes it. */
export function formatOfferExit(
  state: GuidanceState,
  offer: RouteOffer,
  t: TFunction,
): string | null {
  const ride = offer.legs[offer.position.legIndex];
  const isNewExit =
    offer.position.legIndex < offer.firstNewLegIndex &&
    state.deviation !== 'passedStop' &&
    ride?.toStopId !== state.legs[offer.position.legIndex]?.toStopId;
  return isNewExit ? t('guidance.offer.exit', { stop: ride?.to.name }) : null;
}

/** Returns "at 10:37", or "in 12 minutes" without the city's time zone. */
function formatTime(time: Date, now: Date, formatters: OfferFormatters): string {
  const { t, formatClockTime, formatSpokenDuration } = formatters;
  if (formatClockTime) return t('guidance.offer.atTime', { time: formatClockTime(time) });
  const minutes = roundToMinutes(time.getTime() - now.getTime());
  return t('guidance.offer.inDuration', { duration: formatSpokenDuration(minutes) });
}

export function listOfferSentences(
  state: GuidanceState,
  offer: RouteOffer,
  now: Date,
  formatters: OfferFormatters,
): string[] {
  const { t, formatSpokenDuration } = formatters;
  const exit = formatOfferExit(state, offer, t);
  const legSentences = listMainLegs(offer).map((leg) =>
    t(`guidance.offer.spoken.${leg.mode}`, {
      line: leg.line?.shortName,
      origin: leg.from.name,
      target: leg.to.name ?? state.destinationName,
      time: formatTime(new Date(leg.start), now, formatters),
      duration: formatSpokenDuration(getLegMinutes(leg)),
    }),
  );
  const time = formatTime(estimateOfferArrival(state, offer, now), now, formatters);
  return [
    t(
      state.deviation === 'walkingSpeed'
        ? 'guidance.offer.spoken.ifOnFoot'
        : 'guidance.offer.spoken.intro',
    ),
    ...(exit ? [`${exit}.`] : []),
    ...legSentences,
    t('guidance.offer.spoken.arrival', { time }),
    t('guidance.offer.spoken.question'),
  ];
}
