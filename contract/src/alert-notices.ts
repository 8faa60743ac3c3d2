import { isAlertActiveBetween } from './alert-period.ts';
import type { Notice, NoticeSelector } from './alerts.ts';
import type { DirectionId } from './lines.ts';

/** A stop, a line or a ride. A field that is absent matches every value of a selector. */
export interface NoticeSubject {
  readonly lineIds: readonly string[];
  readonly directionId?: DirectionId;
  readonly stopIds?: readonly string[];
  readonly tripId?: string;
  readonly serviceDate?: string;
}

function isEqualOrAbsent<Value>(left: Value | undefined, right: Value | undefined): boolean {
  return left === undefined || right === undefined || left === right;
}

function isSubjectSelected(
  notice: Notice,
  selector: NoticeSelector,
  subject: NoticeSubject,
): boolean {
  const { lineId, stopId } = selector;
  const selectedLineIds = lineId === undefined ? notice.lineIds : [lineId];
  const hasLine = selectedLineIds.some((id) => subject.lineIds.includes(id));
  // A selector of a stop alone concerns a whole line only if that line serves the stop.
  const needsLine = lineId !== undefined || (stopId !== undefined && !subject.stopIds);
  return (
    (!needsLine || hasLine) &&
    (stopId === undefined || !subject.stopIds || subject.stopIds.includes(stopId)) &&
    isEqualOrAbsent(selector.directionId, subject.directionId) &&
    isEqualOrAbsent(selector.tripId, subject.tripId) &&
    isEqualOrAbsent(selector.serviceDate, subject.serviceDate)
  );
}

/** Returns true if any selector of `notice` matches `subject`, regardless of its periods. */
export function isNoticeAbout(notice: Notice, subject: NoticeSubject): boolean {
  return notice.selectors.some((selector) => isSubjectSelected(notice, selector, subject));
}

export function isNetworkNotice({ selectors }: Notice): boolean {
  return selectors.some(({ lineId, stopId }) => lineId === undefined && stopId === undefined);
}

/** Returns the notices about `subject` that apply at any instant from `start` to `end`. */
export function selectNotices(
  notices: readonly Notice[],
  subject: NoticeSubject,
  { start, end = start }: { readonly start: Date; readonly end?: Date },
): Notice[] {
  return notices.filter(
    (notice) => isNoticeAbout(notice, subject) && isAlertActiveBetween(notice, start, end),
  );
}
