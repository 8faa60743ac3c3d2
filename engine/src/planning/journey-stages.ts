import { type Alert, evaluateRide } from '@ochava/contract';

import { getItem } from '../common/get-item.ts';
import type { TransitNetwork } from '../transit/network.ts';
import {
  getAlightingStop,
  getAlightingTime,
  getBoardingStop,
  getBoardingTime,
  type Journey,
  type Ride,
} from '../transit/ride.ts';
import type { TransferTable } from '../transit/transfer-table.ts';
import type { BusStage, Stage, StreetStage } from './candidate.ts';
import { createSegmentStage } from './station-access.ts';
import { type Access, listStreetStages, reverseStages, type StopAccesses } from './stop-access.ts';

interface JourneyContext {
  readonly alerts: readonly Alert[];
  readonly network: TransitNetwork;
  readonly transfers: TransferTable;
  readonly sources: StopAccesses;
  readonly targets: StopAccesses;
}

function createBusStage({ alerts, network }: JourneyContext, ride: Ride): BusStage {
  const { patternIndex } = ride.route;
  const { timetable } = ride.trip.instance;
  const start = network.toDate(getBoardingTime(ride));
  const evaluation = evaluateRide(alerts, {
    lineId: timetable.getPatternLine(patternIndex).summary.id,
    directionId: timetable.getPatternDirection(patternIndex),
    stopIds: timetable
      .listPatternStops(patternIndex)
      .slice(ride.boardingPosition, ride.alightingPosition + 1)
      .map(({ id }) => id),
    start,
    end: network.toDate(getAlightingTime(ride)),
  });
  const durationS = getAlightingTime(ride) - getBoardingTime(ride);
  return { mode: 'bus', network, ride, startMs: start.getTime(), durationS, evaluation };
}

function createTransferStages(transfers: TransferTable, from: Ride, to: Ride): StreetStage[] {
  if (to.staysOnBoard) return [];
  const boardingNode = to.route.getNode(to.boardingPosition);
  const [transfer] = transfers.listTransfers(
    from.route.getNode(from.alightingPosition),
    (toNode) => toNode === boardingNode,
  );
  return (transfer?.segments ?? [])
    .filter(({ durationS }) => durationS > 0)
    .map((segment) => createSegmentStage(transfers, segment));
}

function listPathStages(transfers: TransferTable, { stationPath }: Access): StreetStage[] {
  return stationPath ? [createSegmentStage(transfers, stationPath)] : [];
}

/** Returns the stages of `journey`, including its access, transfers and egress. */
export function listJourneyStages(context: JourneyContext, journey: Journey): Stage[] {
  const { transfers, sources, targets } = context;
  const access = sources.get(getBoardingStop(getItem(journey, 0)));
  const egress = targets.get(getAlightingStop(getItem(journey, journey.length - 1)));
  const transitStages = journey.flatMap((ride, index) => {
    const previousRide = journey[index - 1];
    const transferStages = previousRide ? createTransferStages(transfers, previousRide, ride) : [];
    return [...transferStages, createBusStage(context, ride)];
  });
  return [
    ...(access ? [...listStreetStages(access), ...listPathStages(transfers, access)] : []),
    ...transitStages,
    ...(egress
      ? [...listPathStages(transfers, egress), ...reverseStages(listStreetStages(egress))]
      : []),
  ];
}
