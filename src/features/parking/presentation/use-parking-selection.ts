import type { ParkingMeter, ParkingResponse, ParkingZone } from '@ochava/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useCurrentLocation } from '@/core/device/use-current-location';
import type { MapFeatureReference } from '@/core/map/map-canvas-props';

import { findZoneAt } from '../domain/zone-geometry';

interface ParkingSelection {
  /** The zone that the driver is in. */
  readonly currentZone: ParkingZone | undefined;
  readonly selectedZone: ParkingZone | undefined;
  readonly selectedMeter: ParkingMeter | undefined;
  readonly isPreselected: boolean;
  readonly selectZone: (zoneId: string) => void;
  readonly selectFeature: (feature: MapFeatureReference) => void;
  readonly clearSelection: () => void;
}

interface Choice {
  readonly zoneId?: string;
  readonly meter?: ParkingMeter;
}

/** Selects the zone that the driver is in until they, or the route's `id` parameter, choose. */
export function useParkingSelection({ zones, meters }: ParkingResponse): ParkingSelection {
  const { location } = useCurrentLocation();
  const linkedZoneId = useLocalSearchParams<{ id?: string }>().id;
  const [choice, setChoice] = useState<Choice | null>(
    linkedZoneId ? { zoneId: linkedZoneId } : null,
  );
  const currentZone = useMemo(
    () => (location ? findZoneAt(zones, location) : undefined),
    [zones, location],
  );

  function selectFeature({ kind, id }: MapFeatureReference): void {
    const meter = kind === 'point' && meters.find((candidate) => candidate.id === id);
    setChoice(meter ? { meter, zoneId: findZoneAt(zones, meter)?.id } : { zoneId: id });
  }

  return {
    currentZone,
    selectedZone: choice ? zones.find(({ id }) => id === choice.zoneId) : currentZone,
    selectedMeter: choice?.meter,
    isPreselected: choice === null || choice.zoneId === linkedZoneId,
    selectZone: (zoneId) => setChoice({ zoneId }),
    selectFeature,
    clearSelection: () => setChoice({}),
  };
}
