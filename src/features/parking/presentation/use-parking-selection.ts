import type { ParkingMeter, ParkingResponse, ParkingZone, Point } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useKeyedState } from '@/core/components/map-screen/use-keyed-state';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';

import { findZoneAt } from '../domain/zone-geometry';

interface ParkingSelection {
  /** The zone that contains `location`. */
  readonly currentZone: ParkingZone | undefined;
  readonly selectedZone: ParkingZone | undefined;
  readonly selectedMeter: ParkingMeter | undefined;
  readonly isPreselected: boolean;
  readonly selectZone: (zoneId: string) => void;
  readonly selectFeature: (feature: MapFeatureReference) => void;
  readonly clearSelection: () => void;
  /** True if the route names a zone. */
  readonly isLinked: boolean;
}

interface ManualSelection {
  readonly zoneId?: string;
  readonly meter?: ParkingMeter;
}

/**
 * Selects the zone at `location`, unless the user or the route's `id` parameter selects
 * another.
 */
export function useParkingSelection(
  { zones, meters }: ParkingResponse,
  location: Point | null,
  searchedPlaceId = '',
): ParkingSelection {
  const linkedZoneId = useLocalSearchParams<{ id?: string }>().id;
  const [selection, setSelection] = useKeyedState<ManualSelection | null>(
    linkedZoneId && !searchedPlaceId ? { zoneId: linkedZoneId } : null,
    searchedPlaceId,
  );
  const currentZone = useMemo(
    () => (location ? findZoneAt(zones, location) : undefined),
    [zones, location],
  );

  function selectFeature({ kind, id }: MapFeatureReference): void {
    const meter = kind === 'point' && meters.find((candidate) => candidate.id === id);
    setSelection(meter ? { meter, zoneId: findZoneAt(zones, meter)?.id } : { zoneId: id });
  }

  return {
    currentZone,
    selectedZone: selection ? zones.find(({ id }) => id === selection.zoneId) : currentZone,
    selectedMeter: selection?.meter,
    isPreselected: selection === null || selection.zoneId === linkedZoneId,
    selectZone: (zoneId) => setSelection({ zoneId }),
    selectFeature,
    clearSelection: () => setSelection({}),
    isLinked: linkedZoneId !== undefined,
  };
}
