import type { TransitNetwork } from '@ochava/engine/alerts/transit-network.ts';
import type { PlaceIndex } from '@ochava/engine/search/place-index.ts';
import type { StreetRouter } from '@ochava/engine/streets/street-router.ts';
import type { Selectable } from 'kysely';

import type { Tables } from '../../core/database/tables.ts';

export type AlertRecord = Selectable<Tables['alerts']>;
export type AlertContent = Pick<AlertRecord, 'draft' | 'impact'>;
export type StoredDraft = AlertRecord['draft'];
export type AlertImpact = AlertRecord['impact'];

/** The parts of the built city from which an alert's impact is derived. */
export interface AlertGeography {
  readonly network: TransitNetwork;
  readonly streetRouter: StreetRouter;
  readonly placeIndex: PlaceIndex;
}
