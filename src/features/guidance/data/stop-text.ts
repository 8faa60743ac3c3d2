import { calculateBearingDegrees, getPointAlong } from '@ochava/contract';
import type { TFunction } from 'i18next';

import { getPlatformName } from '@/core/transit/service-change-messages';

import { getLegPolyline, type GuidedBusLeg } from '../domain/guided-leg';

/** The length of route from which the direction of the traffic at a stop is measured. */
const TRAFFIC_DIRECTION_DISTANCE_M = 40;

export function formatCompassPoint(bearing: number, t: TFunction): string | undefined {
  const compassPoints = t('guidance.compassPoints', { returnObjects: true });
  return compassPoints[Math.round((bearing / 360) * compassPoints.length) % compassPoints.length];
}

/** Returns the stop's number, and its platform, description or side of the street. */
export function listBoardingStopDetails(leg: GuidedBusLeg, t: TFunction): string[] {
  const { boardingSign, from } = leg;
  const polyline = getLegPolyline(leg);
  const bearing = calculateBearingDegrees(
    polyline.start,
    getPointAlong(polyline, TRAFFIC_DIRECTION_DISTANCE_M),
  );
  const side = t('guidance.stop.side', { direction: formatCompassPoint(bearing, t) });
  const newPlatform = leg.boardingStopTime?.platformChange?.to;
  if (newPlatform) return [getPlatformName(t, newPlatform)];
  const platform = from.platformCode && t('guidance.stop.platform', { code: from.platformCode });
  const isOnStreet = ['bus', 'trolleybus'].includes(leg.line.vehicleType);
  return [
    boardingSign?.code && t('guidance.stop.code', { code: boardingSign.code }),
    platform ?? boardingSign?.description ?? (isOnStreet ? side : null),
  ].flatMap((detail) => detail ?? []);
}

export function formatAlightingStop({ to, alightingSign }: GuidedBusLeg, t: TFunction): string {
  const code = alightingSign?.code && t('guidance.stop.code', { code: alightingSign.code });
  return [to.name, code, alightingSign?.description].filter(Boolean).join(', ');
}
