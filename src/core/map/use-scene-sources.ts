import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { MapFeatureReference, MapScene } from './map-canvas-props';
import type { MapPalette } from './map-palette';
import {
  convertLines,
  convertPoints,
  convertPolygonLabels,
  convertPolygons,
  convertSelectedPoint,
  convertUserLocation,
} from './scene-features';
import {
  createClusterLayers,
  createLineLayers,
  createPointLayers,
  createPolygonLabelLayers,
  createPolygonLayers,
  createUserLocationLayers,
  type SceneLayer,
} from './scene-layers';

const FINGER_RADIUS = 22;

/** Clusters end at zoom 13, so a map that opens on the nearest points shows each of them. */
export const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 48, clusterMaxZoom: 12 } as const;

/** A GeoJSON source with the layers that draw it. */
export interface SceneSource {
  readonly id: string;
  readonly data: FeatureCollection;
  readonly layers: readonly SceneLayer[];
  readonly isClustered?: boolean;
  /** Hit-test radius in points. It is omitted if the source has no pressable features. */
  readonly pressRadius?: number;
}

function getSelectedId({ selection }: MapScene, kind: MapFeatureReference['kind']): string {
  return selection?.kind === kind ? selection.id : '';
}

/** The sources of `scene` from bottom to top. Each keeps its identity until its own input changes. */
export function useSceneSources(scene: MapScene, palette: MapPalette): readonly SceneSource[] {
  const { polygons, lines, points, clusterStyle, userLocation } = scene;
  const selectedPolygonId = getSelectedId(scene, 'polygon');
  const selectedLineId = getSelectedId(scene, 'line');
  const selectedPointId = getSelectedId(scene, 'point');

  const polygonSource = useMemo(
    () => ({
      id: 'polygons',
      data: convertPolygons(polygons),
      layers: createPolygonLayers(selectedPolygonId),
      pressRadius: 1,
    }),
    [polygons, selectedPolygonId],
  );
  const polygonLabelSource = useMemo(
    () => ({
      id: 'polygon-labels',
      data: convertPolygonLabels(polygons),
      layers: createPolygonLabelLayers(palette),
    }),
    [polygons, palette],
  );
  const lineSource = useMemo(
    () => ({
      id: 'lines',
      data: convertLines(lines),
      layers: createLineLayers(palette, selectedLineId),
      pressRadius: FINGER_RADIUS / 2,
    }),
    [lines, palette, selectedLineId],
  );
  // All three point sources always exist, because a native source cannot start or stop clustering.
  const pointSources = useMemo(() => {
    const singlePoints = clusterStyle ? [] : points;
    return {
      plain: {
        id: 'points',
        data: convertPoints(
          singlePoints?.filter(({ label }) => !label),
          palette,
        ),
        layers: createPointLayers('point', palette),
        pressRadius: FINGER_RADIUS,
      },
      labelled: {
        id: 'labelled-points',
        data: convertPoints(
          singlePoints?.filter(({ label }) => label),
          palette,
        ),
        layers: createPointLayers('labelled-point', palette),
        pressRadius: FINGER_RADIUS,
      },
      clustered: {
        id: 'clustered-points',
        data: convertPoints(clusterStyle ? points : [], palette),
        layers: [
          ...createPointLayers('clustered-point', palette),
          ...createClusterLayers(
            palette,
            clusterStyle ?? { color: palette.label, labelColor: palette.casing },
          ),
        ],
        isClustered: true,
        pressRadius: FINGER_RADIUS,
      },
    };
  }, [points, palette, clusterStyle]);
  const selectedPointSource = useMemo(() => {
    const point = points?.find(({ id }) => id === selectedPointId);
    return {
      id: 'selected-point',
      data: convertSelectedPoint(point, palette),
      layers: createPointLayers('selected-point', palette),
      pressRadius: 1,
    };
  }, [points, palette, selectedPointId]);
  const userLocationSource = useMemo(
    () => ({
      id: 'user-location',
      data: convertUserLocation(userLocation),
      layers: createUserLocationLayers(palette),
    }),
    [userLocation, palette],
  );

  return useMemo(
    () => [
      polygonSource,
      lineSource,
      pointSources.plain,
      polygonLabelSource,
      // The location's halo is wider than a labelled point, so it stays visible below one.
      userLocationSource,
      pointSources.labelled,
      pointSources.clustered,
      selectedPointSource,
    ],
    [
      polygonSource,
      lineSource,
      pointSources,
      polygonLabelSource,
      userLocationSource,
      selectedPointSource,
    ],
  );
}
