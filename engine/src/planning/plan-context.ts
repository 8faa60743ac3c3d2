import type { Alert, BikeStation } from '@ochava/contract';

import type { Steps } from '../common/steps.ts';
import type { StreetRouter } from '../streets/street-router.ts';
import type { Timetable } from '../timetable/timetable.ts';
import type { WalkableStopGraph } from '../transit/find-footpaths.ts';
import type { TransitNetwork } from '../transit/network.ts';
import type { TransferTable } from '../transit/transfer-table.ts';
import type { Walker } from '../transit/walker.ts';
import type { Tariff } from './fare.ts';
import type { StationRouter } from './station-router.ts';

/** The state of the city that one request is answered from. */
export interface PlanContext {
  readonly nowMs: number;
  readonly timetable: Timetable;
  readonly streetRouter: StreetRouter;
  readonly tariff: Tariff;
  readonly alerts: readonly Alert[];
  readonly walker: Walker;
  readonly stopGraph: WalkableStopGraph;
  readonly transfers: TransferTable;
  /** The stations are in the same order as the positions in `stationRouter`. */
  readonly stations: readonly BikeStation[];
  readonly stationRouter: StationRouter;
  readonly getNetwork: (timeMs: number) => Steps<TransitNetwork>;
}
