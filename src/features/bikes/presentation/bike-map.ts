import {
  type BikeStation,
  calculateBearingDegrees,
  calculateDistanceMeters,
  findNearest,
  getPointAlong,
  type Point,
  toCoordinate,
} from '@ochava/contract';
import Bike from 'lucide-react-native/icons/bike';
import { useMemo } from 'react';

import type {
  MapFeatureReference,
  MapFocus,
  MapMarker,
  MapScene,
} from '@/core/map/map-canvas-props';
import type { ThemeColors } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';

import { listMarkerMinZooms } from '../domain/marker-zooms';
import type { MeasuredPath } from '../domain/measured-path';
import {
  getStationAvailability,
  sortUsableFirst,
  type StationResource,
} from '../domain/station-availability';
import { getPathLineStyle, getStationMarkerStyle } from './bike-styles';
import type { BikeNetwork } from './use-bike-network';
import type { BikeSelection } from './use-bike-selection';

const OVERVIEW_STATION_COUNT = 8;
const OVERVIEW_ZOOM = 14;
const SELECTION_ZOOM = 14.5;
/** Maximum distance from the selected station at which the camera also includes the rider. */
const NEARBY_RIDER_DISTANCE_M = 800;
/** A cluster hides the availability of its stations, so only a very large system clusters. */
const MIN_CLUSTERED_STATION_COUNT = 300;

export function findFeature(
  { stations, paths }: Pick<BikeNetwork, 'stations' | 'paths'>,
  feature: MapFeatureReference | null,
): { readonly station?: BikeStation; readonly path?: MeasuredPath } {
  if (!feature) return {};
  return feature.kind === 'point'
    ? { station: stations.find(({ id }) => id === feature.id) }
    : { path: paths.find(({ id }) => id === feature.id) };
}

function createDirectionMarker({ id, polyline }: MeasuredPath, colors: ThemeColors): MapMarker {
  const middle = getPointAlong(polyline, polyline.lengthM / 2);
  const pointAhead = getPointAlong(polyline, polyline.lengthM / 2 + 1);
  return {
    id,
    coordinate: toCoordinate(middle),
    icon: Bike,
    color: colors.bike,
    iconColor: colors.surface,
    bearing: calculateBearingDegrees(middle, pointAhead),
  };
}

interface BikeSceneOptions {
  readonly resource: StationResource;
  readonly isPathLayerVisible: boolean;
  readonly selectedFeature: MapFeatureReference | null;
}

export function useBikeScene(
  { stations, paths, now }: BikeNetwork,
  { resource, isPathLayerVisible, selectedFeature }: BikeSceneOptions,
): MapScene {
  const { colors } = useTheme();
  const { path: selectedPath } = findFeature({ stations, paths }, selectedFeature);

  // Of two overlapping markers, the earlier one is drawn in full.
  const sortedStations = useMemo(() => sortUsableFirst(stations, resource), [stations, resource]);
  const minZooms = useMemo(() => listMarkerMinZooms(sortedStations), [sortedStations]);
  const points = useMemo(
    () =>
      sortedStations.map((station, index) => ({
        minZoom: minZooms[index],
        isDotBelowMinZoom: true,
        id: station.id,
        coordinate: toCoordinate(station),
        ...getStationMarkerStyle(getStationAvailability(station, resource, now), colors),
      })),
    [sortedStations, minZooms, resource, now, colors],
  );
  const lines = useMemo(
    () =>
      paths
        .filter((path) => isPathLayerVisible || path === selectedPath)
        .map(({ id, kind, geometry }) => ({
          id,
          coordinates: geometry,
          hasCasing: false,
          isPressable: true,
          ...getPathLineStyle(kind, colors),
        })),
    [paths, isPathLayerVisible, selectedPath, colors],
  );
  const markers = useMemo(
    () => (selectedPath?.isOneWay ? [createDirectionMarker(selectedPath, colors)] : []),
    [selectedPath, colors],
  );
  const clusterStyle = useMemo(
    () => ({ color: colors.bike, labelColor: colors.surface }),
    [colors],
  );

  return {
    points,
    lines,
    markers,
    clusterStyle: stations.length >= MIN_CLUSTERED_STATION_COUNT ? clusterStyle : undefined,
    selection: selectedFeature,
  };
}

interface BikeFocusOptions {
  readonly selection: BikeSelection;
  /** Null if the rider's location is unknown or outside the city. */
  readonly riderLocation: Point | null;
  readonly cityCenter: Point;
}

export function getBikeFocus(
  network: BikeNetwork,
  { selection, riderLocation, cityCenter }: BikeFocusOptions,
): MapFocus {
  const { station, path } = findFeature(network, selection.feature);
  const selectionFocus = { key: `selection ${selection.revision}`, zoom: SELECTION_ZOOM };
  if (path) return { ...selectionFocus, coordinates: path.geometry };
  if (station) {
    const isRiderNear =
      riderLocation && calculateDistanceMeters(riderLocation, station) <= NEARBY_RIDER_DISTANCE_M;
    const points = isRiderNear ? [station, riderLocation] : [station];
    return { ...selectionFocus, coordinates: points.map(toCoordinate) };
  }

  const origin = riderLocation ?? cityCenter;
  const nearestStations = findNearest(network.stations, origin, {
    maxCount: OVERVIEW_STATION_COUNT,
  });
  return {
    key: `overview ${riderLocation !== null} ${nearestStations.length > 0}`,
    coordinates: [origin, ...nearestStations].map(toCoordinate),
    zoom: OVERVIEW_ZOOM,
  };
}
