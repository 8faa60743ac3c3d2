import type { StoredDraft } from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';

type Field = keyof StoredDraft;

const SEGMENT_FIELDS: readonly Field[] = ['fromStopId', 'toStopId'];
const PATH_FIELDS: readonly Field[] = ['detourShape', 'waypoints'];
const DETOUR_FIELDS: readonly Field[] = [...PATH_FIELDS, 'detourOverrides'];

const FORBIDDEN_FIELDS_BY_KIND: Readonly<Record<StoredDraft['kind'], readonly Field[]>> = {
  cut: [...DETOUR_FIELDS, 'noticeStopIds'],
  detour: ['noticeStopIds'],
  notice: [...DETOUR_FIELDS, ...SEGMENT_FIELDS, 'closedStreet', 'closedStopIds', 'temporaryStops'],
};

/** Each field excludes the fields that it replaces or from which the server derives them. */
const EXCLUSIONS: readonly (readonly [Field, readonly Field[]])[] = [
  ['closedStreet', ['lineIds', 'allLines', ...PATH_FIELDS, ...SEGMENT_FIELDS]],
  ['allLines', ['lineIds', ...PATH_FIELDS, ...SEGMENT_FIELDS]],
  ['detourShape', ['waypoints', ...SEGMENT_FIELDS]],
  ['waypoints', SEGMENT_FIELDS],
];

/** Each field has an effect only with one of the listed fields. */
const REQUIREMENTS: readonly (readonly [Field, readonly Field[]])[] = [
  ['detourOverrides', ['closedStreet']],
  ['cutLineIds', ['closedStreet']],
  ['excludedLineIds', ['closedStreet', 'allLines']],
];

const SCOPE_FIELDS: readonly Field[] = ['lineIds', 'allLines', 'closedStreet', 'closedStopIds'];

/** @throws {AlertDraftError} If the fields that select what `draft` covers contradict each other. */
export function assertConsistentScope(draft: StoredDraft): void {
  const isSet = (field: Field): boolean => {
    const value = draft[field];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  };
  const rejectField = (field: Field | undefined, problem: string): void => {
    if (field) throw new AlertDraftError(field, 'conflictingFields', problem);
  };

  if (draft.kind !== 'notice' && !SCOPE_FIELDS.some(isSet)) {
    throw new AlertDraftError(
      'lineIds',
      'missingScope',
      'must name a line unless closedStreet, closedStopIds or allLines is set',
    );
  }
  rejectField(
    FORBIDDEN_FIELDS_BY_KIND[draft.kind].find(isSet),
    `must be omitted if kind is "${draft.kind}"`,
  );
  for (const [field, excludedFields] of EXCLUSIONS) {
    if (isSet(field)) rejectField(excludedFields.find(isSet), `must be omitted if ${field} is set`);
  }
  for (const [field, requiredFields] of REQUIREMENTS) {
    if (isSet(field) && !requiredFields.some(isSet))
      rejectField(field, `requires ${requiredFields.join(' or ')}`);
  }
}
