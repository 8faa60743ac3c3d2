import { type Itinerary, type Point, toCoordinate } from '@ochava/contract';
import Flag from 'lucide-react-native/icons/flag';

import type { MapScene } from '@/core/map/map-canvas-props';
import { type ColorScheme, THEMES } from '@/core/theme/theme';

import { buildItineraryScene } from '../itinerary-scene';

const ALTERNATIVE_LINE_WIDTH = 3;

/** Draws the first itinerary in full over thin lines of the others, or else only `destination`. */
export function buildPlanScene(
  [first, ...alternatives]: readonly Itinerary[],
  destination: Point | null,
  colorScheme: ColorScheme,
): MapScene {
  if (!first) {
    const { text: color, surface: iconColor } = THEMES[colorScheme].colors;
    const marker = { id: 'destination', icon: Flag, color, iconColor };
    return { markers: destination ? [{ ...marker, coordinate: toCoordinate(destination) }] : [] };
  }

  const scene = buildItineraryScene(first, colorScheme);
  const alternativeLines = alternatives.flatMap((itinerary, index) =>
    (buildItineraryScene(itinerary, colorScheme).lines ?? []).map((line) => ({
      ...line,
      id: `alternative-${index}-${line.id}`,
      width: ALTERNATIVE_LINE_WIDTH,
      hasCasing: false,
    })),
  );
  return { ...scene, lines: [...alternativeLines, ...(scene.lines ?? [])] };
}
