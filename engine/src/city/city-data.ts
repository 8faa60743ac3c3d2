import type { BikePath, City, Fare, ParkingResponse, RechargePoint } from '@ochava/contract';

import type { Gazetteer } from '../search/gazetteer.ts';
import type { StreetGraph } from '../streets/street-graph.ts';
import type { TimetableData } from '../timetable/timetable-data.ts';
import type { StopConnections } from '../transit/find-footpaths.ts';

export type StoredRechargePoint = Omit<RechargePoint, 'openNow'>;

/**
 * Everything that the importers compile for a city, except the basemap. Each property is a section
 * of the city file. A change to any of these types needs a new `CITY_FORMAT_VERSION`.
 */
export interface CityData extends StopConnections {
  readonly city: City;
  readonly fares: readonly Fare[];
  /** `YYYY-MM-DD`. */
  readonly lastServiceDate: string;
  readonly timetable: TimetableData;
  readonly streetGraph: StreetGraph;
  readonly gazetteer: Gazetteer;
  readonly bikePaths: readonly BikePath[];
  readonly rechargePoints: readonly StoredRechargePoint[];
  readonly parking: ParkingResponse;
}
