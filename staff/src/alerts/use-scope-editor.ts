import { type AlertPreview, type Coordinate, findNearest, toPoint } from '@ochava/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchAddress, useNetwork } from '../core/queries.ts';
import {
  addStreetEnd,
  type AlertScope,
  type DetourGroup,
  groupDetours,
  overrideDetour,
  toggleId,
} from './alert-scope.ts';

const STOP_PRESS_RADIUS_M = 60;

/** What a press on the map, or a search result, adds to the alert. */
export type MapTool = 'streetEnd' | 'waypoint' | 'detourPoint' | 'temporaryStop' | 'stop';

/** The state that the alert form's panel and map share. */
export interface ScopeEditor {
  readonly scope: AlertScope;
  readonly preview: AlertPreview | undefined;
  readonly updateScope: (changes: Partial<AlertScope>) => void;
  readonly tool: MapTool | undefined;
  /** Selects a tool for one position. Undefined restores the default tool of the mode. */
  readonly selectTool: (tool: MapTool | undefined) => void;
  readonly applyTool: (coordinate: Coordinate) => void;
  /** Applies the tool to a search result, and brings it into view. */
  readonly applySearchResult: (coordinate: Coordinate, name: string) => void;
  readonly searchedCoordinate: Coordinate | undefined;
  readonly detourGroups: readonly DetourGroup[];
  readonly selectedGroup: DetourGroup | undefined;
  readonly selectGroup: (group: DetourGroup) => void;
}

function getDefaultTool({
  mode,
  streetEnds,
  lineIds,
  detourShape,
}: AlertScope): MapTool | undefined {
  if (mode === 'street') return streetEnds.length < 2 ? 'streetEnd' : undefined;
  if (mode === 'detour') return lineIds.length > 0 && !detourShape ? 'waypoint' : undefined;
  return mode === 'cut' ? undefined : 'stop';
}

interface ScopeEditorOptions {
  readonly scope: AlertScope;
  readonly preview: AlertPreview | undefined;
  readonly getScope: () => AlertScope;
  readonly setScope: (scope: AlertScope) => void;
}

export function useScopeEditor(options: ScopeEditorOptions): ScopeEditor {
  const { scope, preview, getScope, setScope } = options;
  const { t } = useTranslation();
  const { stops } = useNetwork();
  const [selectedTool, selectTool] = useState<MapTool>();
  const [searchedCoordinate, setSearchedCoordinate] = useState<Coordinate>();
  const [selectedDirectionKey, setSelectedDirectionKey] = useState<string>();

  const tool = selectedTool ?? getDefaultTool(scope);
  const detourGroups = groupDetours(preview?.directions ?? []);
  const listKeys = ({ directions }: DetourGroup): string[] =>
    directions.map(({ lineId, directionId }) => `${directionId} ${lineId}`);
  const selectedGroup =
    detourGroups.find((group) => listKeys(group).includes(selectedDirectionKey ?? '')) ??
    detourGroups[0];

  function updateScope(changes: Partial<AlertScope>): void {
    selectTool(undefined);
    setScope({ ...getScope(), ...changes });
  }

  async function addTemporaryStop(coordinate: Coordinate, placeName?: string): Promise<void> {
    selectTool(undefined);
    const name = placeName ?? (await fetchAddress(coordinate)) ?? t('alerts.temporaryStop');
    updateScope({
      temporaryStops: [...getScope().temporaryStops, { ...toPoint(coordinate), name }],
    });
  }

  function toggleNearestStop(coordinate: Coordinate): void {
    const [stop] = findNearest(stops, toPoint(coordinate), { radiusM: STOP_PRESS_RADIUS_M });
    const field = scope.mode === 'notice' ? 'noticeStopIds' : 'closedStopIds';
    if (stop) updateScope({ [field]: toggleId(scope[field], stop.id) });
  }

  function applyTool(coordinate: Coordinate, placeName?: string): void {
    switch (tool) {
      case 'streetEnd':
        return updateScope(addStreetEnd(scope, coordinate));
      case 'waypoint':
        return updateScope({ waypoints: [...scope.waypoints, coordinate] });
      case 'detourPoint':
        return updateScope(overrideDetour(scope, selectedGroup?.directions ?? [], [coordinate]));
      case 'temporaryStop':
        return void addTemporaryStop(coordinate, placeName);
      case 'stop':
        return toggleNearestStop(coordinate);
    }
  }

  return {
    scope,
    preview,
    updateScope,
    tool,
    selectTool,
    applyTool,
    applySearchResult: (coordinate, name) => {
      setSearchedCoordinate(coordinate);
      applyTool(coordinate, name);
    },
    searchedCoordinate,
    detourGroups,
    selectedGroup,
    selectGroup: (group) => setSelectedDirectionKey(listKeys(group)[0]),
  };
}
