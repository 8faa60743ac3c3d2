import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { MapFeatureReference } from '@/core/map/map-canvas-props';

/** The station (a point) or path (a line) that was selected last. */
export interface BikeSelection {
  readonly feature: MapFeatureReference | null;
  /** False once its details are closed. The feature is kept so that the camera stays in place. */
  readonly isOpen: boolean;
  /** Increases with each selection, so that selecting a feature again returns the camera to it. */
  readonly revision: number;
}

interface BikeSelectionState {
  readonly selection: BikeSelection;
  readonly selectFeature: (feature: MapFeatureReference) => void;
  readonly closeSelection: () => void;
}

export function useBikeSelection(initialStationId: string | undefined): BikeSelectionState {
  const [selection, setSelection] = useState<BikeSelection>({
    feature: initialStationId === undefined ? null : { kind: 'point', id: initialStationId },
    isOpen: initialStationId !== undefined,
    revision: 0,
  });

  const selectFeature = useCallback((feature: MapFeatureReference) => {
    Keyboard.dismiss();
    setSelection(({ revision }) => ({ feature, isOpen: true, revision: revision + 1 }));
  }, []);
  const closeSelection = useCallback(
    () => setSelection((current) => ({ ...current, isOpen: false })),
    [],
  );

  return { selection, selectFeature, closeSelection };
}
