import {
  type Arrival,
  isUnknownLine,
  type LineSummary,
  type StopRequest,
  type WheelchairAccess,
} from '@ochava/contract';

import type { Formatters } from '../i18n/formatters';
import { capitalizeText } from '../i18n/time-formatters';

type Translate = Formatters['t'];

/** Something that a rider should know before using a stop or a vehicle. */
export interface BoardingFact {
  readonly kind: 'platform' | 'request' | 'unknown' | WheelchairAccess;
  readonly text: string;
}

interface BoardingDetails {
  readonly platformCode?: string;
  readonly pickupRequest?: StopRequest;
  readonly dropOffRequest?: StopRequest;
  readonly stopAccess?: WheelchairAccess;
  /** `unknown` states that the feed says nothing, which matters on a step-free trip. */
  readonly vehicleAccess?: WheelchairAccess | 'unknown';
}

/** Returns "line 120" for a bus, and names any other vehicle, as in "metro line M1". */
export function formatVehicleLine(
  t: Translate,
  { shortName: line, vehicleType }: LineSummary,
): string {
  if (vehicleType === 'bus') return t('transit.busLine', { line });
  return t('transit.vehicleLine', { line, vehicle: t(`transit.vehicles.${vehicleType}`) });
}

/** Lists the facts that the feed states. It states none for a regular stop of unknown access. */
export function listBoardingFacts(t: Translate, details: BoardingDetails): BoardingFact[] {
  const { platformCode, pickupRequest, dropOffRequest, stopAccess, vehicleAccess } = details;
  const facts: (BoardingFact | undefined)[] = [
    platformCode
      ? { kind: 'platform', text: t('transit.platform', { code: platformCode }) }
      : undefined,
    pickupRequest && { kind: 'request', text: t(`transit.pickupRequests.${pickupRequest}`) },
    dropOffRequest && { kind: 'request', text: t(`transit.dropOffRequests.${dropOffRequest}`) },
    stopAccess && { kind: stopAccess, text: t(`transit.stopAccess.${stopAccess}`) },
    vehicleAccess && { kind: vehicleAccess, text: t(`transit.vehicleAccess.${vehicleAccess}`) },
  ];
  return facts.filter((fact) => fact !== undefined);
}

/** Returns "Line 120 to Downtown" or "Metro line M1 to Airport". */
export function formatLineToHeadsign(t: Translate, line: LineSummary, headsign: string): string {
  if (isUnknownLine(line)) return t('transit.unknownLineToHeadsign', { headsign });
  return capitalizeText(
    t('transit.vehicleLineToHeadsign', { line: formatVehicleLine(t, line), headsign }),
  );
}

export function listArrivalFacts(t: Translate, arrival: Arrival | undefined): BoardingFact[] {
  if (!arrival) return [];
  const { platformCode, pickupRequest, wheelchairAccess } = arrival;
  return listBoardingFacts(t, { platformCode, pickupRequest, vehicleAccess: wheelchairAccess });
}
