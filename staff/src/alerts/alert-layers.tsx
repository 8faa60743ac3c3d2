import {
  type AffectedSegment,
  type Coordinate,
  findAffectedPaths,
  toCoordinate,
} from '@ochava/contract';
import { BusFront, X } from 'lucide-react';
import { type ReactElement, useMemo } from 'react';

import { MAP_PALETTES } from '@/core/map/map-palette';
import { getLineColors } from '@/core/theme/line-colors';
import { useTheme } from '@/core/theme/theme';

import { type Network, useNetwork } from '../core/queries.ts';
import { PathLayer, Pin } from '../map/map-features.tsx';
import { type AlertScope, getSegmentKind } from './alert-scope.ts';

function getUsualShape({ findLine }: Network, segment: AffectedSegment): Coordinate[] {
  const directions = findLine(segment.lineId)?.directions;
  return directions?.find(({ directionId }) => directionId === segment.directionId)?.shape ?? [];
}

function getAffectedPaths(network: Network, segment: AffectedSegment): Coordinate[][] {
  return findAffectedPaths(getUsualShape(network, segment), segment, network.findStop);
}

/** Returns the coordinates that a map must show for `segments`. */
export function listSegmentCoordinates(
  network: Network,
  segments: readonly AffectedSegment[],
): Coordinate[] {
  return segments.flatMap((segment) => [
    ...(segment.shape ?? getAffectedPaths(network, segment).flat()),
    ...segment.closedStopIds.flatMap((id) => network.findStop(id) ?? []).map(toCoordinate),
    ...segment.replacementStops.map(toCoordinate),
  ]);
}

interface DrawnAlert extends Pick<AlertScope, 'mode' | 'kind'> {
  readonly affectedSegments: readonly AffectedSegment[];
}

/** Draws the lines of `alerts`, their affected parts, their detours and their stops. */
export function AlertLayers({ alerts }: { readonly alerts: readonly DrawnAlert[] }): ReactElement {
  const segments = useMemo(
    () => alerts.flatMap(({ affectedSegments }) => affectedSegments),
    [alerts],
  );
  const network = useNetwork();
  const { colorScheme, colors } = useTheme();
  const paths = useMemo(() => {
    const palette = MAP_PALETTES[colorScheme];
    const getColor = ({ lineId }: AffectedSegment): string =>
      getLineColors(network.findLine(lineId)?.color ?? colors.neutral, colorScheme).fill;
    return {
      usual: segments.map((item) => ({
        shape: getUsualShape(network, item),
        color: getColor(item),
      })),
      affected: alerts.flatMap((alert) =>
        alert.affectedSegments.flatMap((segment) => {
          const kindColor = getSegmentKind(alert, segment) === 'cut' ? palette.cut : palette.detour;
          const color = segment.shape ? palette.inactive : kindColor;
          return getAffectedPaths(network, segment).map((shape) => ({ shape, color }));
        }),
      ),
      detours: segments.flatMap((item) =>
        item.shape ? { shape: item.shape, color: palette.detour } : [],
      ),
    };
  }, [alerts, segments, network, colorScheme, colors]);
  const closedStops = [...new Set(segments.flatMap(({ closedStopIds }) => closedStopIds))].flatMap(
    (stopId) => network.findStop(stopId) ?? [],
  );
  const replacementsById = new Map(
    segments.flatMap(({ replacementStops }) => replacementStops).map((stop) => [stop.stopId, stop]),
  );
  return (
    <>
      <PathLayer id="usual" paths={paths.usual} />
      <PathLayer id="affected" paths={paths.affected} />
      <PathLayer id="detours" paths={paths.detours} isDashed />
      {[...replacementsById].map(([stopId, stop]) => (
        <Pin
          key={stopId}
          coordinate={toCoordinate(stop)}
          label={stop.name}
          tone={stop.code === null ? 'warning' : 'primary'}
        >
          {stop.code === null ? 'T' : <BusFront />}
        </Pin>
      ))}
      {closedStops.map((stop) => (
        <Pin key={stop.id} coordinate={toCoordinate(stop)} label={stop.name} tone="danger">
          <X />
        </Pin>
      ))}
    </>
  );
}
