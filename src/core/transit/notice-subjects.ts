import type { BusLeg, NoticeSubject, StopOrStation } from '@ochava/contract';

import type { NoticeInterval } from '../api/use-notices';

export function getStopSubject({
  id,
  lineIds,
  platforms = [],
}: Pick<StopOrStation, 'id' | 'lineIds' | 'platforms'>): NoticeSubject {
  return { lineIds, stopIds: [id, ...platforms.map((platform) => platform.id)] };
}

/** A notice about a stop concerns a ride only where the rider boards or alights. */
export function getRideSubject(leg: BusLeg): NoticeSubject {
  const { lineId, directionId, fromStopId, toStopId, tripId, serviceDate } = leg;
  return { lineIds: [lineId], directionId, stopIds: [fromStopId, toStopId], tripId, serviceDate };
}

export function getRideInterval({ start, end }: BusLeg): NoticeInterval {
  return { start: new Date(start), end: new Date(end) };
}
