import type { ParkingMeter, ParkingResponse, ParkingZone } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useCurrentLocation } from '@/core/device/use-current-location';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';

import { findZoneAt } from '../domain/zone-geometry';

interface ParkingSelection {
  /** The zone that contains the current location. */
  readonly currentZone: ParkingZone | undefined;
  readonly selectedZone: ParkingZone | undefined;
  readonly selectedMeter: ParkingMeter | undefined;
  readonly isPreselected: boolean;
  readonly selectZone: (zoneId: string) => void;
  readonly selectFeature: (feature: MapFeatureReference) => void;
  readonly clearSelection: () => void;
}

interface ManualSelection {
  readonly zoneId?: string;
  readonly meter?: ParkingMeter;
}

/**
 * Selects the zone at the current location, unless the user or the route's `id` parameter selects
 * another.
 */
export function useParkingSelection({ zones, meters }: ParkingResponse): ParkingSelection {
  const { location } = useCurrentLocation();
  const linkedZoneId = useLocalSearchParams<{ id?: string }>().id;
  const [selection, setSelection] = useState<ManualSelection | null>(
    linkedZoneId ? { zoneId: linkedZoneId } : null,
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
  };
}
