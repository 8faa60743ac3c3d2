import {
  type AlertEffect,
  type Coordinate,
  createPolyline,
  findAffectedPaths,
  getPointAlong,
  isServiceCut,
  listDetourShapes,
  PATH_TOLERANCE_M,
  projectOntoPolyline,
  slicePolyline,
  spliceDetours,
  toCoordinate,
  toPoint,
} from '@ochava/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';

import type { StopLookup } from '../api/use-stop-lookup';
import type { MapLine, MapMarker, MapPoint } from './map-canvas-props';
import type { MapPalette } from './map-palette';

interface AlertSceneInput {
  readonly effects: readonly AlertEffect[];
  readonly getStop: StopLookup;
  readonly palette: MapPalette;
}

interface RouteSceneInput extends AlertSceneInput {
  /** Prefixes the ids of the lines. */
  readonly id: string;
  readonly shape: readonly Coordinate[];
  readonly color: string;
}

/**
 * Returns the map lines of one direction of a line. A dashed detour replaces its segment, and a cut
 * segment is dotted.
 */
export function createRouteLines(input: RouteSceneInput): MapLine[] {
  const { id, shape, color, effects, getStop, palette } = input;
  const sections = spliceDetours(shape, listDetourShapes(effects)).map(
    ({ isDetour, coordinates }): Omit<MapLine, 'id'> =>
      isDetour ? { coordinates, color: palette.detour, pattern: 'dashed' } : { coordinates, color },
  );
  const cuts = effects
    .filter(isServiceCut)
    .flatMap(({ segment }) => findAffectedPaths(shape, segment, getStop))
    .flatMap((coordinates): Omit<MapLine, 'id'>[] => [
      { coordinates, color: palette.casing },
      { coordinates, color: palette.cut, pattern: 'dotted' },
    ]);
  return [...sections, ...cuts].map((line, index) => ({ ...line, id: `${id} ${index}` }));
}

/** The parts of `line` before and after the stretch that it shares with `other`. */
function subtractLine(line: MapLine, other: MapLine): MapLine[] {
  const path = createPolyline(line.coordinates);
  const otherPath = createPolyline(other.coordinates);
  const endsM = [0, otherPath.lengthM].map(
    (alongM) => projectOntoPolyline(path, getPointAlong(otherPath, alongM)).alongM,
  );
  const shared = { fromM: Math.min(...endsM), toM: Math.max(...endsM) };
  const isShared = slicePolyline(path, shared).every(
    (coordinate) => projectOntoPolyline(otherPath, toPoint(coordinate)).offsetM <= PATH_TOLERANCE_M,
  );
  if (!isShared) return [line];

  return [
    { fromM: 0, toM: shared.fromM },
    { fromM: shared.toM, toM: path.lengthM },
  ]
    .filter(({ fromM, toM }) => toM - fromM > PATH_TOLERANCE_M)
    .map((range) => ({ ...line, coordinates: slicePolyline(path, range) }));
}

/**
 * Removes the overlap between consecutive dashed or dotted lines, because overlapping patterns look
 * like a solid line.
 */
export function removeRepeatedPatterns(lines: readonly MapLine[]): MapLine[] {
  const patterned = lines.filter(({ pattern }) => pattern);
  return [
    ...lines.filter(({ pattern }) => !pattern),
    ...patterned.flatMap((line, index) => {
      const previous = patterned[index - 1];
      return previous ? subtractLine(line, previous) : line;
    }),
  ];
}

/** Returns a point for each stop of each cut segment. A point's id is the stop id. */
export function createCutStopPoints({ effects, getStop, palette }: AlertSceneInput): MapPoint[] {
  return effects
    .filter(isServiceCut)
    .flatMap(({ segment }) => segment.stopIds.flatMap((stopId) => getStop(stopId) ?? []))
    .map((stop) => ({
      id: stop.id,
      coordinate: toCoordinate(stop),
      color: palette.casing,
      strokeColor: palette.cut,
    }));
}

/**
 * Returns a marker for each closed stop and each replacement stop. A marker's id is the stop id.
 */
export function createClosureMarkers({ effects, getStop, palette }: AlertSceneInput): MapMarker[] {
  const iconColor = palette.casing;
  const closedStopMarkers = effects
    .flatMap(({ segment }) => segment.closedStopIds.flatMap((stopId) => getStop(stopId) ?? []))
    .map((stop): MapMarker => {
      const coordinate = toCoordinate(stop);
      return { id: stop.id, coordinate, icon: X, color: palette.cut, iconColor, size: 'small' };
    });
  const replacementMarkers = effects
    .flatMap(({ segment }) => segment.replacementStops)
    .map((stop): MapMarker => {
      const coordinate = toCoordinate(stop);
      return { id: stop.stopId, coordinate, icon: Signpost, color: palette.detour, iconColor };
    });
  const markers = [...closedStopMarkers, ...replacementMarkers];
  return [...new Map(markers.map((marker) => [marker.id, marker])).values()];
}
