import {
  type ActivePeriod,
  type AlertSchedule,
  findNextOccurrence,
  type ParsedAlertDraft,
  resolveEditorTime,
} from '@ochava/contract';

import type {
  AlertContent,
  AlertDerivation,
  AlertGeography,
  StoredDraft,
} from './alert-content.ts';
import { AlertDraftError } from './alert-draft-error.ts';
import { deriveImpact } from './derive-impact.ts';
import { assertConsistentScope } from './draft-scope.ts';
import { createTimetableBinding } from './timetable-binding.ts';

export function getDraftSchedule(
  { start, end, activePeriods, recurrence }: StoredDraft,
  timeZone: string,
): AlertSchedule {
  return {
    start,
    end,
    activePeriods,
    ...(recurrence && { recurrence: { ...recurrence, timeZone } }),
  };
}

function resolvePeriod(
  { start, end }: ActivePeriod,
  timeZone: string,
  endField: string,
): ActivePeriod {
  const period = {
    start: resolveEditorTime(start, timeZone),
    end: end && resolveEditorTime(end, timeZone),
  };
  if (period.end === null || Date.parse(period.end) >= Date.parse(period.start)) return period;
  throw new AlertDraftError(endField, 'endBeforeStart', `${end} is before start ${start}`);
}

/** Converts every time of `input` to an instant. An omitted `start` becomes the current time. */
function resolveDraftTimes(input: ParsedAlertDraft, timeZone: string): StoredDraft {
  const { start = new Date().toISOString(), end } = input;
  return {
    ...input,
    ...resolvePeriod({ start, end }, timeZone, 'end'),
    activePeriods: input.activePeriods.map((period, index) =>
      resolvePeriod(period, timeZone, `activePeriods.${index}.end`),
    ),
  };
}

/** @throws {AlertDraftError} If `draft` never applies from `time` on. */
export function assertOccursAfter(draft: StoredDraft, time: Date, timeZone: string): void {
  if (findNextOccurrence(getDraftSchedule(draft, timeZone), time)) return;
  const { start, end, recurrence } = draft;
  if (!findNextOccurrence({ start, end, activePeriods: [] }, time)) {
    throw new AlertDraftError(
      'end',
      'noOccurrence',
      `must be after start and in the future, but is ${end}`,
    );
  }
  throw new AlertDraftError(
    recurrence ? 'recurrence' : 'activePeriods',
    'noOccurrence',
    'has no current or future occurrence between start and end',
  );
}

/**
 * Validates an editor's draft and derives its effects, including the lines that have no way round.
 *
 * @throws {AlertDraftError} If the draft violates a rule.
 */
export async function evaluateDraft(
  input: ParsedAlertDraft,
  geography: AlertGeography,
): Promise<AlertDerivation & { draft: StoredDraft }> {
  const draft = resolveDraftTimes(input, geography.timeZone);
  assertConsistentScope(draft);
  return { draft, ...(await deriveImpact(draft, geography)) };
}

/** @throws {AlertDraftError} If a line has no way round, or if no line is affected. */
export function assertPublishable(
  { directions, closedStreet, impact }: AlertDerivation,
  { network }: AlertGeography,
): void {
  const blockedNames = directions
    .filter(({ outcome }) => outcome === 'noWayRound')
    .map(({ lineId }) => network.getLine(lineId)?.shortName);
  if (blockedNames.length > 0) {
    const names = [...new Set(blockedNames)].join(', ');
    throw new AlertDraftError(
      'cutLineIds',
      'noWayRound',
      `no way round closedStreet exists for line ${names}; add it to cutLineIds or excludedLineIds`,
    );
  }
  if (closedStreet && impact.lineIds.length === 0) {
    throw new AlertDraftError(
      'closedStreet',
      'noLineOnStreet',
      'affects no line; publish a notice instead',
    );
  }
}

/**
 * Converts an editor's draft to the content that is stored.
 *
 * @throws {AlertDraftError} If the draft violates a rule.
 */
export async function prepareAlert(
  input: ParsedAlertDraft,
  geography: AlertGeography,
): Promise<AlertContent> {
  const { draft, ...derivation } = await evaluateDraft(input, geography);
  assertPublishable(derivation, geography);
  return {
    draft,
    impact: {
      ...derivation.impact,
      binding: createTimetableBinding(draft, derivation.impact, geography),
    },
  };
}
