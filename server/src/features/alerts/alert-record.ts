import type { Selectable } from 'kysely';

import type { Tables } from '../../core/database/tables.ts';
import type { StreetRouter } from '../../routing/street/street-router.ts';
import type { PlaceIndex } from '../places/place-index.ts';
import type { TransitNetwork } from './transit-network.ts';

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
