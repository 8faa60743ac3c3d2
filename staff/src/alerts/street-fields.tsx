import { Check, Move, Plus, Undo2 } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge, LineBadges, RemovableChip } from '../components/badges.tsx';
import { Banner } from '../components/banner.tsx';
import { FieldGroup } from '../components/fields.tsx';
import { PlaceSearch } from '../components/place-search.tsx';
import { setStreetEnds, toggleId } from './alert-scope.ts';
import { LocationChips } from './location-chips.tsx';
import type { MapTool, ScopeEditor } from './use-scope-editor.ts';

export interface EditorProps {
  readonly editor: ScopeEditor;
}

function listLineIds(directions: readonly { readonly lineId: string }[]): string[] {
  return [...new Set(directions.map(({ lineId }) => lineId))];
}

interface ToolButtonProps extends EditorProps {
  readonly tool: MapTool;
  readonly children: ReactNode;
}

/** Selects `tool` for the next press on the map, and offers a search in place of that press. */
export function ToolButton({ editor, tool, children }: ToolButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSelected = editor.tool === tool;
  return (
    <>
      <button
        type="button"
        className="chip"
        aria-pressed={isSelected}
        onClick={() => editor.selectTool(isSelected ? undefined : tool)}
      >
        {children}
      </button>
      {isSelected && (
        <PlaceSearch label={t('alerts.searchCorner')} onSelect={editor.applySearchResult} />
      )}
    </>
  );
}

function StretchField({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { scope, preview, updateScope } = editor;
  const { name: street, fromStreetName: from, toStreetName: to } = preview?.closedStreet ?? {};
  return (
    <FieldGroup names={['closedStreet']} label={t('alerts.closedStretch')}>
      {scope.streetEnds.length < 2 && (
        <PlaceSearch
          label={t(
            scope.streetEnds.length === 0 ? 'alerts.searchFirstEnd' : 'alerts.searchSecondEnd',
          )}
          onSelect={editor.applySearchResult}
        />
      )}
      {street ? (
        <RemovableChip
          name={from && to ? t('alerts.stretch', { street, from, to }) : street}
          onRemove={() => updateScope(setStreetEnds(scope, []))}
        />
      ) : (
        <LocationChips
          locations={scope.streetEnds}
          onChange={(streetEnds) => updateScope(setStreetEnds(scope, streetEnds))}
        />
      )}
    </FieldGroup>
  );
}

function PassingLinesField({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { scope, preview, updateScope } = editor;
  const directions = preview?.directions ?? [];
  const lineIds = listLineIds(directions);
  const blockedLineIds = listLineIds(
    directions.filter(({ outcome }) => outcome === 'noWayRound' || outcome === 'cut'),
  );
  if (!preview) return null;
  if (lineIds.length === 0) return <Banner tone="neutral">{t('errors.noLineOnStreet')}</Banner>;
  return (
    <FieldGroup
      names={['excludedLineIds', 'cutLineIds']}
      label={t('alerts.passingLines', { count: lineIds.length })}
    >
      <div className="row">
        {lineIds.map((lineId) => {
          const isIncluded = !scope.excludedLineIds.includes(lineId);
          return (
            <button
              key={lineId}
              type="button"
              className="chip"
              aria-pressed={isIncluded}
              onClick={() =>
                updateScope({
                  excludedLineIds: toggleId(scope.excludedLineIds, lineId),
                  cutLineIds: scope.cutLineIds.filter((id) => id !== lineId),
                  detourOverrides: scope.detourOverrides.filter((item) => item.lineId !== lineId),
                })
              }
            >
              {isIncluded ? <Check /> : <Plus />} <LineBadge lineId={lineId} />
            </button>
          );
        })}
      </div>
      {scope.kind === 'detour' && blockedLineIds.length > 0 && (
        <Banner tone="warning">
          <strong>{t('alerts.noWayRound', { count: blockedLineIds.length })}</strong>
          {blockedLineIds.map((lineId) => (
            <label key={lineId} className="choice">
              <input
                type="checkbox"
                checked={scope.cutLineIds.includes(lineId)}
                onChange={() => updateScope({ cutLineIds: toggleId(scope.cutLineIds, lineId) })}
              />
              {t('alerts.publishAsCut')} <LineBadge lineId={lineId} />
            </label>
          ))}
        </Banner>
      )}
    </FieldGroup>
  );
}

function DetoursField({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { scope, detourGroups, selectedGroup, updateScope } = editor;
  if (detourGroups.length === 0 && scope.detourOverrides.length === 0) return null;
  return (
    <FieldGroup
      names={['detourOverrides']}
      label={t('alerts.detours', { count: detourGroups.length })}
    >
      {detourGroups.map((group, index) => (
        <label key={index} className="choice">
          <input
            type="radio"
            name="detour"
            hidden={detourGroups.length === 1}
            checked={group === selectedGroup}
            onChange={() => editor.selectGroup(group)}
          />
          <span className="row">
            <LineBadges lineIds={listLineIds(group.directions)} />
            {group.detour.streetNames.join(' › ')}
          </span>
        </label>
      ))}
      <div className="row">
        <ToolButton editor={editor} tool="detourPoint">
          <Move /> {t('alerts.moveDetour')}
        </ToolButton>
        {scope.detourOverrides.length > 0 && (
          <button
            type="button"
            className="chip"
            onClick={() => updateScope({ detourOverrides: [] })}
          >
            <Undo2 /> {t('alerts.resetDetours')}
          </button>
        )}
      </div>
    </FieldGroup>
  );
}

export function StreetFields({ editor }: EditorProps): ReactElement {
  return (
    <>
      <StretchField editor={editor} />
      <PassingLinesField editor={editor} />
      <DetoursField editor={editor} />
    </>
  );
}
