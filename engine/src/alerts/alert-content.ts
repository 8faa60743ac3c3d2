import type { AffectedSegment, Alert, AlertPreview, ParsedAlertDraft } from '@ochava/contract';

import type { PlaceIndex } from '../search/place-index.ts';
import type { StreetRouter } from '../streets/street-router.ts';
import type { AlertRouter } from './alert-router.ts';
import type { LineNetwork } from './line-network.ts';
import type { TimetableBinding } from './timetable-binding.ts';

/** The fields that an editor wrote, with their defaults applied and every time as an instant. */
export type StoredDraft = ParsedAlertDraft & { readonly start: string };

/** The effects that `deriveImpact` calculates from a draft. */
export interface AlertImpact extends Pick<
  Alert,
  'lineIds' | 'temporaryStops' | 'affectedSegments'
> {
  /** The segments that a detour alert cuts, because they have no way round its closed street. */
  readonly cutSegments?: AffectedSegment[];
  /** The stops that a notice is about. */
  readonly noticeStopIds?: string[];
}

/** An impact, with the details that only the preview shows. */
export interface AlertDerivation extends Pick<AlertPreview, 'directions' | 'closedStreet'> {
  readonly impact: AlertImpact;
}

export interface AlertContent {
  readonly draft: StoredDraft;
  /** `binding` is absent from a row that release 1.0.0 wrote, until a server has inferred it. */
  readonly impact: AlertImpact & { readonly binding?: TimetableBinding };
}

/** One version of a published alert, with the ids of the timetable in which it was saved. */
export interface StoredAlert extends AlertContent {
  readonly id: string;
  readonly version: number;
}

/** A stored alert with the ids of the current timetable. */
export interface ResolvedAlert extends StoredAlert {
  /** If this is set, the alert does not fit the timetable, and `impact` is empty. */
  readonly unresolvedReason: string | null;
}

/** The parts of the built city from which an alert's impact is derived. */
export interface AlertGeography {
  readonly network: LineNetwork;
  /** Used only to snap points, which needs no search. */
  readonly streetRouter: StreetRouter;
  readonly router: AlertRouter;
  readonly placeIndex: PlaceIndex;
  readonly timeZone: string;
  /** Changes whenever a line or a stop of `network` does. */
  readonly timetableHash: string;
}
