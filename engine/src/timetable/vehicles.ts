import type { Vehicle, VehiclePosition } from '@ochava/contract';

import type { Timetable } from './timetable.ts';
import {
  formatObservedAt,
  isFresh,
  type RealtimeSnapshot,
  type VehicleObservation,
} from './timetable-realtime.ts';

interface VehicleState {
  readonly timetable: Timetable;
  readonly realtime: RealtimeSnapshot;
  readonly nowMs: number;
}

export function toVehiclePosition(vehicle: VehicleObservation): VehiclePosition {
  const { lat, lon, bearing } = vehicle;
  return { lat, lon, bearing, observedAt: formatObservedAt(vehicle) };
}

/** Lists a line's vehicles that are fresh at `nowMs`. Returns undefined if `lineId` is unknown. */
export function findLineVehicles(
  { timetable, realtime, nowMs }: VehicleState,
  lineId: string,
): Vehicle[] | undefined {
  const lineIndex = timetable.findLineIndex(lineId);
  if (lineIndex === undefined) return undefined;

  return realtime.vehicles.flatMap((vehicle) => {
    const pattern = timetable.getTripPattern(vehicle.tripIndex);
    if (timetable.getPatternLineIndex(pattern) !== lineIndex || !isFresh(vehicle, nowMs)) return [];
    return {
      vehicleId: vehicle.vehicleId,
      tripId: timetable.getTripId(vehicle.tripIndex),
      directionId: timetable.getPatternDirection(pattern),
      position: toVehiclePosition(vehicle),
    };
  });
}
