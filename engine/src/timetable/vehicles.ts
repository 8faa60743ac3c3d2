import type { Vehicle, VehiclePosition } from '@ochava/contract';

import { findAddedService } from './added-service.ts';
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

function listVehicles({ timetable, realtime, nowMs }: VehicleState, lineIndex: number): Vehicle[] {
  return realtime.vehicles.flatMap((vehicle) => {
    const pattern = timetable.getTripPattern(vehicle.tripIndex);
    if (timetable.getPatternLineIndex(pattern) !== lineIndex || !isFresh(vehicle, nowMs)) return [];
    return {
      vehicleId: vehicle.vehicleId,
      tripId: vehicle.tripId,
      directionId: timetable.getPatternDirection(pattern),
      position: toVehiclePosition(vehicle),
    };
  });
}

/** Lists a line's vehicles that are fresh at `nowMs`. Returns undefined if `lineId` is unknown. */
export function findLineVehicles(state: VehicleState, lineId: string): Vehicle[] | undefined {
  const lineIndex = state.timetable.findLineIndex(lineId);
  if (lineIndex === undefined) return undefined;

  const scheduledVehicles = listVehicles(state, lineIndex);
  const addedService = findAddedService(state);
  if (!addedService) return scheduledVehicles;
  const addedVehicles = listVehicles({ ...state, ...addedService }, lineIndex).filter(
    ({ tripId }) => !scheduledVehicles.some((vehicle) => vehicle.tripId === tripId),
  );
  return [...scheduledVehicles, ...addedVehicles];
}
