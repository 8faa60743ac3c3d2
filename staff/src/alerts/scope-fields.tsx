import { alertDraftSchema, type DirectionId } from '@ochava/contract';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemovableChip } from '../components/badges.tsx';
import { Banner } from '../components/banner.tsx';
import { FieldGroup, SegmentedControl, SelectField } from '../components/fields.tsx';
import { LinePicker, StopPicker } from '../components/network-pickers.tsx';
import { PlaceSearch } from '../components/place-search.tsx';
import { useNetwork } from '../core/queries.ts';
import { formatStopName } from '../core/stop-name.ts';
import { ALERT_MODES, createScope } from './alert-scope.ts';
import { LocationChips } from './location-chips.tsx';
import { type EditorProps, StreetFields, ToolButton } from './street-fields.tsx';

const NOTICE_EFFECTS = alertDraftSchema.shape.noticeEffect.unwrap().options;
const WHOLE_DIRECTION = { fromStopId: null, toStopId: null };
const WHOLE_LINE = { ...WHOLE_DIRECTION, directionId: null };

function LinesField({ editor: { scope, updateScope } }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { mode, allLines } = scope;
  const isOptional = (mode === 'stop' || mode === 'notice') && !allLines;
  return (
    <FieldGroup
      names={['lineIds', 'allLines', 'excludedLineIds']}
      label={t('alerts.lines')}
      hint={isOptional ? t(`alerts.optionalLines.${mode}`) : undefined}
    >
      {(mode === 'cut' || allLines) && (
        <label className="choice">
          <input
            type="checkbox"
            checked={allLines}
            onChange={() =>
              updateScope({ ...WHOLE_LINE, allLines: !allLines, lineIds: [], excludedLineIds: [] })
            }
          />
          {t(allLines ? 'alerts.allLinesExcept' : 'alerts.allLines')}
        </label>
      )}
      <LinePicker
        ids={allLines ? scope.excludedLineIds : scope.lineIds}
        onChange={(ids) =>
          updateScope(allLines ? { excludedLineIds: ids } : { ...WHOLE_LINE, lineIds: ids })
        }
      />
    </FieldGroup>
  );
}

/** The direction and, for a cut, the segment. Both are worded by the first selected line. */
function SegmentFields({ editor: { scope, updateScope } }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { findLine, findStop } = useNetwork();
  const { lineIds, directionId, mode } = scope;
  const line = findLine(lineIds[0] ?? '');
  if (!line || (lineIds.length > 1 && directionId === null && mode !== 'cut')) return null;

  const direction = line.directions.find((item) => item.directionId === directionId);
  const stopOptions = [...new Set((direction ?? line).stopIds)]
    .flatMap((stopId) => findStop(stopId) ?? [])
    .map((stop) => ({ value: stop.id, label: formatStopName(stop) }));
  const hasSegment = mode === 'cut' || scope.fromStopId !== null || scope.toStopId !== null;
  return (
    <>
      {(lineIds.length === 1 || directionId !== null) && (
        <SelectField<DirectionId | null>
          name="directionId"
          label={t('alerts.direction')}
          options={[
            { value: null, label: t('alerts.bothDirections') },
            ...line.directions.map(({ directionId: value, headsign }) => ({
              value,
              label: t('alerts.toHeadsign', { headsign }),
            })),
          ]}
          value={directionId}
          onChange={(value) => updateScope({ ...WHOLE_DIRECTION, directionId: value })}
        />
      )}
      {hasSegment && (
        <div className="columns">
          {(['fromStopId', 'toStopId'] as const).map((name) => (
            <SelectField<string | null>
              key={name}
              name={name}
              label={t(`alerts.${name}.label`)}
              options={[{ value: null, label: t(`alerts.${name}.none`) }, ...stopOptions]}
              value={findStop(scope[name] ?? '')?.id ?? null}
              onChange={(stopId) => updateScope({ [name]: stopId })}
            />
          ))}
        </div>
      )}
    </>
  );
}

function WaypointsField({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { scope, updateScope } = editor;
  return (
    <FieldGroup names={['waypoints', 'detourShape']} label={t('alerts.waypoints')}>
      {editor.tool === 'waypoint' && (
        <PlaceSearch label={t('alerts.searchCorner')} onSelect={editor.applySearchResult} />
      )}
      {scope.detourShape && (
        <RemovableChip
          name={t('alerts.drawnPath')}
          onRemove={() => updateScope({ detourShape: null })}
        />
      )}
      <LocationChips
        locations={scope.waypoints}
        onChange={(waypoints) => updateScope({ waypoints })}
      />
    </FieldGroup>
  );
}

function StopsField({ editor: { scope, updateScope } }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const name = scope.mode === 'notice' ? 'noticeStopIds' : 'closedStopIds';
  return (
    <FieldGroup names={[name]} label={t(`alerts.${name}`)}>
      <StopPicker ids={scope[name]} onChange={(ids) => updateScope({ [name]: ids })} />
    </FieldGroup>
  );
}

function ClosedStopsSummary({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const { scope, preview, updateScope } = editor;
  const closedStops = preview?.closedStops ?? [];
  if (closedStops.length === 0 && scope.temporaryStops.length === 0) return null;

  const distancesM = closedStops.flatMap(({ replacements }) => replacements[0]?.distanceM ?? []);
  const values = { count: closedStops.length, distanceM: Math.round(Math.max(...distancesM)) };
  return (
    <FieldGroup names={['temporaryStops']} label={t('alerts.replacements')}>
      <Banner tone="warning">
        <strong>{t('alerts.closingStops', values)}</strong> ·{' '}
        {distancesM.length === closedStops.length && distancesM.length > 0
          ? t('alerts.replacementDistance', values)
          : t('alerts.missingReplacement')}
      </Banner>
      <div className="row">
        {scope.temporaryStops.map((stop, index) => (
          <RemovableChip
            key={index}
            name={typeof stop === 'string' ? stop : stop.name}
            onRemove={() =>
              updateScope({ temporaryStops: scope.temporaryStops.toSpliced(index, 1) })
            }
          />
        ))}
        <ToolButton editor={editor} tool="temporaryStop">
          <Plus /> {t('alerts.temporaryStop')}
        </ToolButton>
      </div>
    </FieldGroup>
  );
}

/** The fields that say what an alert covers. */
export function ScopeFields({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { scope, updateScope } = editor;
  const { mode } = scope;
  return (
    <>
      <SegmentedControl
        label={t('alerts.mode')}
        options={ALERT_MODES.map((value) => ({ value, label: t(`alerts.modes.${value}`) }))}
        value={mode}
        onChange={(value) => updateScope(createScope(value))}
      />
      {mode === 'notice' && (
        <SelectField
          name="noticeEffect"
          label={t('alerts.noticeEffect')}
          options={NOTICE_EFFECTS.map((value) => ({ value, label: t(`noticeEffects.${value}`) }))}
          value={scope.noticeEffect}
          onChange={(noticeEffect) => updateScope({ noticeEffect })}
        />
      )}
      {(mode === 'stop' || mode === 'notice' || scope.closedStopIds.length > 0) && (
        <StopsField editor={editor} />
      )}
      {mode === 'street' ? <StreetFields editor={editor} /> : <LinesField editor={editor} />}
      <SegmentFields editor={editor} />
      {mode === 'detour' && scope.lineIds.length > 0 && <WaypointsField editor={editor} />}
      <ClosedStopsSummary editor={editor} />
    </>
  );
}
