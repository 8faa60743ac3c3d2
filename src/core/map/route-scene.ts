import {
  type AlertEffect,
  type Coordinate,
  createPolyline,
  findAffectedPaths,
  isServiceCut,
  listDetourShapes,
  PATH_TOLERANCE_M,
  projectOntoPolyline,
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

/** One direction of a line: each detour dashed in place of its segment, and each cut dotted. */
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

function isCoveredBy(line: MapLine, other: MapLine): boolean {
  const path = createPolyline(other.coordinates);
  return line.coordinates.every(
    (coordinate) => projectOntoPolyline(path, toPoint(coordinate)).offsetM <= PATH_TOLERANCE_M,
  );
}

/** Of consecutive dashed or dotted lines along one street, keeps the longest: together they look solid. */
export function removeRepeatedPatterns(lines: readonly MapLine[]): MapLine[] {
  const patterned: MapLine[] = [];
  for (const line of lines.filter(({ pattern }) => pattern)) {
    const previous = patterned.at(-1);
    if (previous && isCoveredBy(line, previous)) continue;
    if (previous && isCoveredBy(previous, line)) patterned.pop();
    patterned.push(line);
  }
  return [...lines.filter(({ pattern }) => !pattern), ...patterned];
}

/** The stops along each cut segment. A point's id is its stop's. */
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

/** A cross on each closed stop and a sign on each replacement. A marker's id is its stop's. */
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
