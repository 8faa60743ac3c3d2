import {
  type AffectedSegment,
  alertDraftSchema,
  type Coordinate,
  type DetourOverride,
  isStopSegment,
  type ParsedAlertDraft,
  type PreviewDetour,
  type PreviewDirection,
} from '@ochava/contract';

export const ALERT_MODES = ['street', 'detour', 'cut', 'stop', 'notice'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

const KINDS_BY_MODE = {
  street: 'detour',
  detour: 'detour',
  cut: 'cut',
  stop: 'cut',
  notice: 'notice',
} as const;

const draftScopeSchema = alertDraftSchema.strip().omit({
  title: true,
  body: true,
  translations: true,
  start: true,
  end: true,
  activePeriods: true,
  recurrence: true,
});
type DraftScope = ReturnType<typeof draftScopeSchema.parse>;

/** A coordinate, or the name of a corner in a draft that was published through the API. */
export type DraftLocation = ParsedAlertDraft['waypoints'][number];

/** The fields of a draft that say what it covers, while the editor is choosing them. */
export interface AlertScope extends Omit<DraftScope, 'closedStreet'> {
  readonly mode: AlertMode;
  /** The ends of `closedStreet` that have been chosen so far. */
  readonly streetEnds: readonly DraftLocation[];
}

export function getAlertMode(draft: DraftScope): AlertMode {
  if (draft.closedStreet) return 'street';
  const { kind, closedStopIds, fromStopId, toStopId, allLines } = draft;
  const closesOnlyStops = closedStopIds.length > 0 && !fromStopId && !toStopId && !allLines;
  return kind === 'cut' && closesOnlyStops ? 'stop' : kind;
}

/** The detour of a closed street reaches riders as a cut on each segment that has no way round. */
export function getSegmentKind(
  { mode, kind }: Pick<AlertScope, 'mode' | 'kind'>,
  segment: AffectedSegment,
): AlertScope['kind'] {
  return mode === 'street' && !segment.shape && !isStopSegment(segment) ? 'cut' : kind;
}

export function readScope(draft: Partial<DraftScope>): AlertScope {
  const draftScope = draftScopeSchema.parse(draft);
  const { closedStreet, ...fields } = draftScope;
  return { ...fields, mode: getAlertMode(draftScope), streetEnds: closedStreet ?? [] };
}

export function createScope(mode: AlertMode): AlertScope {
  return { ...readScope({ kind: KINDS_BY_MODE[mode] }), mode };
}

/** The result fails `alertDraftSchema` until a closed street has both of its ends. */
export function toDraftFields({ mode, streetEnds, ...fields }: AlertScope): object {
  return { ...fields, closedStreet: mode === 'street' ? streetEnds : null };
}

/** Returns the draft field that the editor must fill in before `scope` covers anything. */
export function findMissingField(scope: AlertScope): keyof DraftScope | undefined {
  const { mode, streetEnds, closedStopIds, lineIds, allLines } = scope;
  if (mode === 'street') return streetEnds.length === 2 ? undefined : 'closedStreet';
  if (mode === 'notice' || closedStopIds.length > 0) return undefined;
  if (mode === 'stop') return 'closedStopIds';
  return allLines || lineIds.length > 0 ? undefined : 'lineIds';
}

/** Sets the ends of the closed street, and discards the choices that were made for the former ones. */
export function setStreetEnds(scope: AlertScope, streetEnds: readonly DraftLocation[]): AlertScope {
  return { ...createScope('street'), kind: scope.kind, streetEnds };
}

/** Adds an end of the closed street. A third one starts a new stretch. */
export function addStreetEnd(scope: AlertScope, end: Coordinate): AlertScope {
  return setStreetEnds(scope, scope.streetEnds.length === 1 ? [...scope.streetEnds, end] : [end]);
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** The lines and directions that take the same detour. */
export interface DetourGroup {
  readonly detour: PreviewDetour;
  readonly directions: readonly PreviewDirection[];
}

export function groupDetours(directions: readonly PreviewDirection[]): DetourGroup[] {
  const entries = directions
    .filter(({ outcome }) => outcome === 'detour')
    .flatMap((direction) => direction.detours.map((detour) => ({ detour, direction })));
  const groups = Map.groupBy(entries, ({ detour }) =>
    JSON.stringify([detour.streetNames, detour.turnPoints]),
  );
  return [...groups.values()].flatMap((group) =>
    group[0]
      ? { detour: group[0].detour, directions: group.map(({ direction }) => direction) }
      : [],
  );
}

/** Routes the detour of each of `directions` through `waypoints`. */
export function overrideDetour(
  scope: AlertScope,
  directions: readonly PreviewDirection[],
  waypoints: Coordinate[],
): AlertScope {
  const overrides: DetourOverride[] = [
    ...scope.detourOverrides,
    ...directions.map(({ lineId, directionId }) => ({ lineId, directionId, waypoints })),
  ];
  const latestOverrides = new Map(
    overrides.map((override) => [`${override.directionId} ${override.lineId}`, override]),
  );
  return { ...scope, detourOverrides: [...latestOverrides.values()] };
}
