import { type AffectedSegment, type Coordinate, toCoordinate } from '@ochava/contract';
import { Construction, Info } from 'lucide-react';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '../core/queries.ts';
import { CityMap, MapFocus } from '../map/city-map.tsx';
import { Pin, StopLayer } from '../map/map-features.tsx';
import { AlertLayers, listSegmentCoordinates } from './alert-layers.tsx';
import { overrideDetour, setStreetEnds } from './alert-scope.ts';
import type { EditorProps } from './street-fields.tsx';

const NO_SEGMENTS: AffectedSegment[] = [];

export function AlertEditorMap({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const network = useNetwork();
  const { scope, preview, tool, selectedGroup, searchedCoordinate, updateScope } = editor;
  const segments = preview?.affectedSegments ?? NO_SEGMENTS;
  const drawnAlerts = useMemo(
    () => [{ mode: scope.mode, kind: scope.kind, affectedSegments: segments }],
    [scope.mode, scope.kind, segments],
  );
  const turnPoints = scope.mode === 'street' ? (selectedGroup?.detour.turnPoints ?? []) : [];
  const segmentCoordinates = useMemo(
    () => listSegmentCoordinates(network, segments),
    [network, segments],
  );

  /** The other corners of the former detour would force a zigzag, so only the moved one remains. */
  function moveDetour(coordinate: Coordinate): void {
    updateScope(overrideDetour(scope, selectedGroup?.directions ?? [], [coordinate]));
  }

  function getHint(): string | undefined {
    if (tool === 'streetEnd' && scope.streetEnds.length === 1) return t('alerts.hints.secondEnd');
    if (tool) return t(`alerts.hints.${tool}`);
    return turnPoints.length > 0 ? t('alerts.hints.dragDetour') : undefined;
  }

  return (
    <CityMap hint={getHint()} onPress={tool && editor.applyTool}>
      <MapFocus coordinates={searchedCoordinate ? [searchedCoordinate] : []} />
      <MapFocus coordinates={segmentCoordinates} />
      <AlertLayers alerts={drawnAlerts} />
      {tool === 'stop' && <StopLayer />}
      {scope.noticeStopIds
        .flatMap((stopId) => network.findStop(stopId) ?? [])
        .map((stop) => (
          <Pin key={stop.id} coordinate={toCoordinate(stop)} label={stop.name} tone="accent">
            <Info />
          </Pin>
        ))}
      {scope.streetEnds.map(
        (end, index) =>
          typeof end !== 'string' && (
            <Pin
              key={index}
              coordinate={end}
              label={t('alerts.closedStretch')}
              tone="neutral"
              onMove={(moved) =>
                updateScope(setStreetEnds(scope, scope.streetEnds.with(index, moved)))
              }
            >
              <Construction />
            </Pin>
          ),
      )}
      {turnPoints.map((point, index) => (
        <Pin key={index} coordinate={point} label={t('alerts.moveDetour')} onMove={moveDetour}>
          {index + 1}
        </Pin>
      ))}
      {scope.waypoints.map(
        (waypoint, index) =>
          typeof waypoint !== 'string' && (
            <Pin
              key={index}
              coordinate={waypoint}
              label={t('alerts.moveDetour')}
              onMove={(moved) => updateScope({ waypoints: scope.waypoints.with(index, moved) })}
            >
              {index + 1}
            </Pin>
          ),
      )}
    </CityMap>
  );
}
