import type { AlertPreview, Language, PreviewDirection, PreviewStop } from '@ochava/contract';
import type { TFunction } from 'i18next';

import type { Network } from '../core/queries.ts';
import { formatStopName } from '../core/stop-name.ts';
import { type AlertScope, groupDetours } from './alert-scope.ts';

/** More closed stops than this are counted instead of named. */
const MAX_NAMED_STOP_COUNT = 4;
/** More lines than this are counted instead of named in a title. */
const MAX_TITLE_LINE_COUNT = 5;

export interface AlertText {
  readonly title: string;
  readonly body: string;
}

interface SuggestionContext {
  readonly t: TFunction;
  readonly language: Language;
  readonly network: Pick<Network, 'findLine' | 'findStop'>;
  readonly scope: AlertScope;
  readonly preview: AlertPreview;
}

/** The interpolation values of a message about one or more lines. */
type LineValues = { lines: string; count: number };

function getListValues({ language }: SuggestionContext, names: readonly string[]): LineValues {
  const distinctNames = [...new Set(names)];
  return {
    lines: new Intl.ListFormat(language).format(distinctNames),
    count: distinctNames.length,
  };
}

function getLineName({ network }: SuggestionContext, lineId: string): string {
  return network.findLine(lineId)?.shortName ?? lineId;
}

function getLineValues(context: SuggestionContext, lineIds: readonly string[]): LineValues {
  return getListValues(
    context,
    lineIds.map((lineId) => getLineName(context, lineId)),
  );
}

/**
 * Names a line with its headsign if `directions` lacks one of its directions. A closed street
 * already implies the directions that pass it, so only those count.
 */
function getDirectionValues(
  context: SuggestionContext,
  directions: readonly PreviewDirection[],
): LineValues {
  const { t, network, scope, preview } = context;
  const names = directions.map(({ lineId, headsign }) => {
    const countDirections = (items: readonly PreviewDirection[]): number =>
      new Set(items.filter((item) => item.lineId === lineId).map((item) => item.directionId)).size;
    const totalCount =
      scope.mode === 'street'
        ? countDirections(preview.directions)
        : network.findLine(lineId)?.directions.length;
    const line = getLineName(context, lineId);
    return countDirections(directions) === totalCount
      ? line
      : t('suggestion.lineToHeadsign', { line, headsign });
  });
  return getListValues(context, names);
}

function describeDetours(context: SuggestionContext): string[] {
  const { t, language, preview } = context;
  const directionsByStreets = Map.groupBy(groupDetours(preview.directions), ({ detour }) =>
    new Intl.ListFormat(language).format(detour.streetNames),
  );
  return [...directionsByStreets].map(([streets, groups]) =>
    t(streets ? 'suggestion.takesStreets' : 'suggestion.isDiverted', {
      ...getDirectionValues(
        context,
        groups.flatMap(({ directions }) => directions),
      ),
      streets,
    }),
  );
}

function describeCuts(context: SuggestionContext): string[] {
  const { t, network, scope, preview } = context;
  if (scope.allLines && scope.excludedLineIds.length === 0) return [t('suggestion.noLineRuns')];

  const cutDirections = preview.directions.filter(({ outcome }) => outcome === 'cut');
  if (cutDirections.length === 0) return [];
  const values = getDirectionValues(context, cutDirections);
  if (scope.mode === 'street') return [t('suggestion.cutAtStreet', values)];
  if (!scope.fromStopId && !scope.toStopId) return [t('suggestion.cut', values)];
  const from = network.findStop(scope.fromStopId ?? '')?.name ?? t('suggestion.lineStart');
  const to = network.findStop(scope.toStopId ?? '')?.name ?? t('suggestion.lineEnd');
  return [t('suggestion.cutSegment', { ...values, from, to })];
}

function describeClosedStop(context: SuggestionContext, stop: PreviewStop): string {
  const { t, language, network } = context;
  const usualStop = network.findStop(stop.id);
  const stopName = usualStop ? formatStopName(usualStop) : stop.name;
  const closure = usualStop?.lineIds.every((lineId) => stop.lineIds.includes(lineId))
    ? t('suggestion.stopIsClosed', { stop: stopName })
    : t('suggestion.stopIsSkipped', { ...getLineValues(context, stop.lineIds), stop: stopName });
  const names = new Set(stop.replacements.map(({ name }) => name));
  const replacements = new Intl.ListFormat(language, { type: 'disjunction' }).format(names);
  return names.size > 0
    ? t('suggestion.boardAt', { closure, replacements, count: names.size })
    : `${closure}.`;
}

function describeClosedStops(context: SuggestionContext): string[] {
  const { closedStops } = context.preview;
  return closedStops.length > MAX_NAMED_STOP_COUNT
    ? [context.t('suggestion.closedStopCount', { count: closedStops.length })]
    : closedStops.map((stop) => describeClosedStop(context, stop));
}

function describeClosedStreet({ t, preview }: SuggestionContext): string[] {
  const { name: street, fromStreetName: from, toStreetName: to } = preview.closedStreet ?? {};
  if (!street) return [];
  return [
    t(from && to ? 'suggestion.closedBetween' : 'suggestion.partlyClosed', { street, from, to }),
  ];
}

function suggestTitle(context: SuggestionContext): string {
  const { t, scope, preview } = context;
  const street = preview.closedStreet?.name;
  if (street) return t('suggestion.streetTitle', { street });
  if (scope.mode === 'stop') {
    const { closedStops } = preview;
    return t('suggestion.stopTitle', { count: closedStops.length, stop: closedStops[0]?.name });
  }
  const values = getLineValues(context, preview.lineIds);
  if (values.count > MAX_TITLE_LINE_COUNT) {
    return t(
      scope.kind === 'cut' ? 'suggestion.manyCutsTitle' : 'suggestion.manyDetoursTitle',
      values,
    );
  }
  return t(scope.kind === 'cut' ? 'suggestion.cutTitle' : 'suggestion.detourTitle', values);
}

/** Words the effects of a cut or a detour for riders. */
export function suggestAlertText(context: SuggestionContext): AlertText {
  const sentences = [describeClosedStreet, describeDetours, describeCuts, describeClosedStops];
  return {
    title: suggestTitle(context),
    body: sentences.flatMap((describe) => describe(context)).join(' '),
  };
}
