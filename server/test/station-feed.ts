import { createPoint } from '../../engine/test/plan-test-trip.ts';
import { type GtfsFiles, STOP_TIMES_HEADER } from './gtfs-files.ts';

export const PATHWAYS_HEADER =
  'from_stop_id,to_stop_id,pathway_mode,is_bidirectional,traversal_time';

function formatPoint(eastM: number, northM: number): string {
  const { lat, lon } = createPoint(eastM, northM);
  return `${lat},${lon}`;
}

/**
 * Line M runs from platform 1 of Central to the street stop East, and line N from the street stop
 * West to platform 2. Both platforms are 90 m from the nearest street of the test grid.
 */
export const STATION_FEED: GtfsFiles = {
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    daily,1,1,1,1,1,1,1,20200101,20991231`,
  'routes.txt': 'route_id,route_short_name,route_type\nM,M,1\nN,N,1',
  'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code,wheelchair_boarding
    STN,Central,${formatPoint(3100, 90)},1,,,1
    PF_1,,${formatPoint(3100, 90)},0,STN,1,
    PF_2,PF_2,${formatPoint(3105, 90)},0,STN,2,
    STAIRS,Main entrance,${formatPoint(3100, 0)},2,STN,,
    LIFT,Lift entrance,${formatPoint(3200, 90)},2,STN,,
    HALL,,,,3,STN,,
    West,West,${formatPoint(200, 0)},,,,
    East,East,${formatPoint(7000, 0)},,,,`,
  'pathways.txt': `${PATHWAYS_HEADER}
    STAIRS,HALL,2,1,200
    LIFT,HALL,5,1,300
    HALL,PF_1,1,1,40
    HALL,PF_2,1,1,200`,
  'trips.txt': 'route_id,service_id,trip_id\nM,daily,M1\nM,daily,M2\nM,daily,M3\nN,daily,N1',
  'stop_times.txt': `${STOP_TIMES_HEADER}
    N1,07:50,07:50,West,1
    N1,08:00,08:00,PF_2,2
    M1,08:04,08:04,PF_1,1
    M1,08:14,08:14,East,2
    M2,08:06,08:06,PF_1,1
    M2,08:16,08:16,East,2
    M3,08:20,08:20,PF_1,1
    M3,08:30,08:30,East,2`,
};
