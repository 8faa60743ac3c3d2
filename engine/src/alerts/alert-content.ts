import type { Alert, ParsedAlertDraft } from '@ochava/contract';

import type { PlaceIndex } from '../search/place-index.ts';
import type { StreetRouter } from '../streets/street-router.ts';
import type { LineNetwork } from './line-network.ts';

/** The fields that an editor wrote, with their defaults applied. */
export type StoredDraft = ParsedAlertDraft & { readonly start: string };

/** The effects that `deriveImpact` calculates from a draft. */
export type AlertImpact = Pick<Alert, 'lineIds' | 'temporaryStops' | 'affectedSegments'>;

export interface AlertContent {
  readonly draft: StoredDraft;
  readonly impact: AlertImpact;
}

/** One version of a published alert. */
export interface StoredAlert extends AlertContent {
  readonly id: string;
  readonly version: number;
}

/** The parts of the built city from which an alert's impact is derived. */
export interface AlertGeography {
  readonly network: LineNetwork;
  readonly streetRouter: StreetRouter;
  readonly placeIndex: PlaceIndex;
}
