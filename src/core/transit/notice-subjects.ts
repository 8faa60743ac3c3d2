import type { BusLeg, NoticeSubject, Stop } from '@ochava/contract';

export function getStopSubject({ id, lineIds }: Pick<Stop, 'id' | 'lineIds'>): NoticeSubject {
  return { lineIds, stopIds: [id] };
}

/** A notice about a stop concerns a ride only where the rider boards or alights. */
export function getRideSubject(leg: BusLeg): NoticeSubject {
  const { lineId, directionId, fromStopId, toStopId, tripId, serviceDate } = leg;
  return { lineIds: [lineId], directionId, stopIds: [fromStopId, toStopId], tripId, serviceDate };
}
