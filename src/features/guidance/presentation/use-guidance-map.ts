import { type Coordinate, createPolyline, slicePolyline, toCoordinate } from '@ochava/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';

import { getLegIcon, getLegLineStyle } from '@/core/components/leg-styles';
import { useCurrentLocation } from '@/core/device/use-current-location';
import type {
  MapCanvasProps,
  MapFocus,
  MapLine,
  MapMarker,
  MapPoint,
} from '@/core/map/map-canvas-props';
import { getLineColors } from '@/core/theme/line-colors';
import { type ColorScheme, THEMES, useTheme } from '@/core/theme/theme';

import {
  getCurrentLeg,
  getDestination,
  getDeviation,
  type GuidanceState,
  type RouteOffer,
  type RoutePosition,
} from '../domain/guidance-state';
import { getLegPolyline, type GuidedLeg } from '../domain/guided-leg';
import { getNextOnwardStop } from '../domain/vehicle-deviations';

const TRAVELLED_COLORS = { light: '#A9B5AE', dark: '#56635C' };
/** Distance ahead of the rider that the camera includes, by leg mode. */
const LOOKAHEAD_M = { walk: 250, bike: 450, bus: 700 };
const CAMERA_MOVES_PER_LOOKAHEAD = 5;
const MAX_ZOOM = 16.5;

function buildRouteLines(
  legs: readonly GuidedLeg[],
  position: RoutePosition,
  colorScheme: ColorScheme,
): MapLine[] {
  return legs.flatMap((leg, legIndex) => {
    const line = {
      id: `leg-${legIndex}`,
      coordinates: leg.geometry,
      ...getLegLineStyle(leg, colorScheme),
    };
    const travelledLine = {
      ...line,
      id: `travelled-${legIndex}`,
      color: TRAVELLED_COLORS[colorScheme],
    };
    if (legIndex !== position.legIndex) return legIndex < position.legIndex ? travelledLine : line;

    const polyline = createPolyline(leg.geometry);
    return [
      {
        ...travelledLine,
        coordinates: slicePolyline(polyline, { fromM: 0, toM: position.alongM }),
      },
      {
        ...line,
        coordinates: slicePolyline(polyline, { fromM: position.alongM, toM: leg.lengthM }),
      },
    ];
  });
}

function buildStopPoints(legs: readonly GuidedLeg[], colorScheme: ColorScheme): MapPoint[] {
  return legs.flatMap((leg, legIndex) =>
    leg.intermediateStops.map((stop, stopIndex) => ({
      id: `stop-${legIndex}-${stopIndex}`,
      coordinate: toCoordinate(stop),
      color: THEMES[colorScheme].colors.surface,
      strokeColor: getLegLineStyle(leg, colorScheme).color,
    })),
  );
}

/** Builds a marker with the next leg's icon at each leg boundary, and a flag at the destination. */
function buildLegEndMarkers(legs: readonly GuidedLeg[], colorScheme: ColorScheme): MapMarker[] {
  const { colors } = THEMES[colorScheme];
  return legs.map((leg, legIndex) => {
    const marker = { id: `leg-end-${legIndex}`, coordinate: toCoordinate(leg.to) };
    const nextLeg = legs[legIndex + 1];
    if (!nextLeg) return { ...marker, icon: Flag, color: colors.text, iconColor: colors.surface };

    const ridingLeg = nextLeg.mode === 'walk' ? leg : nextLeg;
    const { fill, onFill } = getLineColors(
      getLegLineStyle(ridingLeg, colorScheme).color,
      colorScheme,
    );
    return { ...marker, icon: getLegIcon(nextLeg), color: fill, iconColor: onFill };
  });
}

/** Frames the rest of the offered route, so that none of its markers is under a map button. */
function getOfferFocus({ legs, position }: RouteOffer): MapFocus {
  const coordinates = legs.slice(position.legIndex).flatMap((leg, index) =>
    slicePolyline(getLegPolyline(leg), {
      fromM: index === 0 ? Math.min(position.alongM, leg.lengthM) : 0,
      toM: leg.lengthM,
    }),
  );
  return { key: `offer ${position.alongM} ${legs.at(-1)?.end}`, coordinates, zoom: MAX_ZOOM };
}

function getRouteFocus(state: GuidanceState, riderCoordinate: Coordinate | null): MapFocus {
  const leg = getCurrentLeg(state);
  if (!leg)
    return { key: 'arrived', coordinates: [toCoordinate(getDestination(state))], zoom: MAX_ZOOM };

  const { legIndex, alongM } = state.position;
  const lookaheadM = LOOKAHEAD_M[leg.mode];
  const cameraMoveIndex = Math.floor((alongM * CAMERA_MOVES_PER_LOOKAHEAD) / lookaheadM);
  const coordinates = slicePolyline(createPolyline(leg.geometry), {
    fromM: alongM,
    toM: alongM + lookaheadM,
  });
  if (getDeviation(state) && riderCoordinate) {
    const nextStop = state.deviation === 'passedStop' && getNextOnwardStop(state);
    if (nextStop) coordinates.push(toCoordinate(nextStop));
    return {
      key: `off route ${riderCoordinate.join()}`,
      coordinates: [riderCoordinate, ...coordinates],
      zoom: MAX_ZOOM,
    };
  }
  return { key: `${legIndex} ${cameraMoveIndex}`, coordinates, zoom: MAX_ZOOM };
}

interface GuidanceMap {
  readonly map: Omit<MapCanvasProps, 'padding'>;
  /** Resumes following the trip. It is null while the camera already follows it. */
  readonly recenterMap: (() => void) | null;
}

/** The camera follows the trip until the rider moves the map, and again after `recenterMap`. */
export function useGuidanceMap(state: GuidanceState): GuidanceMap {
  const { colorScheme } = useTheme();
  const { location } = useCurrentLocation();
  const [pausedFocus, setPausedFocus] = useState<MapFocus | null>(null);
  const [recenterCount, setRecenterCount] = useState(0);
  // While a route is offered, the map previews it.
  const offer = state.replanning?.offer;
  const legs = offer?.legs ?? state.legs;
  const { legIndex, alongM } = state.position;

  const lines = useMemo(
    () => buildRouteLines(legs, { legIndex, alongM }, colorScheme),
    [legs, legIndex, alongM, colorScheme],
  );
  const points = useMemo(() => buildStopPoints(legs, colorScheme), [legs, colorScheme]);
  const markers = useMemo(() => buildLegEndMarkers(legs, colorScheme), [legs, colorScheme]);
  const routeFocus = offer
    ? getOfferFocus(offer)
    : getRouteFocus(state, location && toCoordinate(location));
  const focus = pausedFocus ?? { ...routeFocus, key: `${routeFocus.key} ${recenterCount}` };

  function recenterMap(): void {
    setPausedFocus(null);
    setRecenterCount(recenterCount + 1);
  }

  return {
    map: { scene: { lines, points, markers }, focus, onCameraIdle: () => setPausedFocus(focus) },
    recenterMap: pausedFocus && recenterMap,
  };
}
