import { DEMO_LINE_ID } from './city-profile.ts';
import type { Vector } from './geometry.ts';

/** Terminals, and the points that lines pass between them. */
export const WAYPOINTS = {
  'North Hills': [-2650, 2400],
  'South Terminal': [-100, -2870],
  University: [-880, 2080],
  'College Hill': [-360, 2900],
  'Aquatic Center': [560, 2700],
  Eastbank: [2600, 2350],
  'Old Mill': [3300, 700],
  Stadium: [3250, -400],
  Docklands: [2950, -1700],
  'City Zoo': [1100, -1900],
  Southside: [1000, -2400],
  Oakwood: [-2600, -2320],
  Westfield: [-3200, -910],
  'General Hospital': [-3150, 400],
  'Union Station': [-1700, -220],
  Observatory: [-1360, 2600],
  'Ferry Landing': [740, -560],
  'West Gate': [-3200, 1030],
  Fairgrounds: [-1280, -2600],
  'Central North': [-140, 660],
  'Central South': [130, -610],
  'Founders Square': [0, 0],
  'Northgate Mall': [-1200, 910],
  'Clock Tower': [1400, 298],
  'Pioneers Monument': [790, 900],
  'Opera House': [-530, -40],
  'Poets Square': [400, 600],
  'Cathedral Square': [-400, -600],
  'Science Museum': [330, 1430],
  'Carver Square': [-450, -1500],
  'Weavers Square': [1750, -300],
  'Westfield Common': [-2400, -150],
  'Millrace Park': [2800, 750],
  'Scholars Square': [-860, 1400],
} as const satisfies Record<string, Vector>;

export type WaypointName = keyof typeof WAYPOINTS;

export interface LineDefinition {
  readonly id: string;
  /** The default is `id`. */
  readonly shortName?: string;
  readonly color: string;
  readonly dayHeadwayMin: number;
  /** The waypoints from the first terminal to the last, in direction 0. */
  readonly waypointNames: readonly WaypointName[];
}

/** These waypoints lead a line south on Central Avenue, past the stop `DEMO_STOP_ID`. */
const CENTRAL_CORRIDOR = ['Central North', 'Founders Square', 'Central South'] as const;

export const LINE_DEFINITIONS: readonly LineDefinition[] = [
  defineLine(DEMO_LINE_ID, 'D7263D', 8, ['North Hills', ...CENTRAL_CORRIDOR, 'South Terminal']),
  defineLine('101', '1565C0', 10, ['University', ...CENTRAL_CORRIDOR, 'Docklands']),
  defineLine('107', 'F2A900', 12, ['Eastbank', ...CENTRAL_CORRIDOR, 'Oakwood']),
  defineLine('115', '00796B', 12, ['College Hill', ...CENTRAL_CORRIDOR, 'City Zoo']),
  defineLine('133', '7B3FB5', 15, ['Aquatic Center', ...CENTRAL_CORRIDOR, 'Westfield']),
  defineLine('102', 'C94A08', 10, ['General Hospital', 'Founders Square', 'Stadium']),
  defineLine('103', '2E7D32', 12, ['Union Station', 'Founders Square', 'Clock Tower', 'Eastbank']),
  defineLine('106', 'C2185B', 15, ['Oakwood', 'Opera House', 'Clock Tower', 'Old Mill']),
  defineLine('110', '4FC3F7', 12, ['West Gate', 'Northgate Mall', 'Millrace Park', 'Stadium']),
  defineLine('112', '6D4C41', 15, ['Westfield', 'Cathedral Square', 'Weavers Square', 'Old Mill']),
  defineLine('116', '3949AB', 12, ['Observatory', 'Fairgrounds']),
  defineLine('121', '7CB342', 15, [
    'Aquatic Center',
    'Pioneers Monument',
    'Ferry Landing',
    'Southside',
  ]),
  defineLine('122', 'F06292', 15, [
    'North Hills',
    'Opera House',
    'Cathedral Square',
    'Ferry Landing',
  ]),
  defineLine('125', '00695C', 20, ['North Hills', 'General Hospital', 'Oakwood', 'South Terminal']),
  defineLine('127', 'FF8F00', 20, ['West Gate', 'University', 'Eastbank']),
  defineLine('128', '5C6BC0', 20, ['Eastbank', 'Millrace Park', 'Docklands', 'South Terminal']),
  defineLine('130', '0B7285', 12, [
    'University',
    'Scholars Square',
    'Opera House',
    'Carver Square',
    'South Terminal',
  ]),
  defineLine('131', 'AD1457', 20, [
    'General Hospital',
    'Northgate Mall',
    'Poets Square',
    'Ferry Landing',
  ]),
  defineLine('135', 'C0CA33', 20, ['Oakwood', 'Carver Square', 'City Zoo', 'Stadium']),
  defineLine('138', '8E24AA', 15, ['College Hill', 'Science Museum', 'Poets Square', 'Southside']),
  defineLine('140', 'BF360C', 20, [
    'Observatory',
    'Scholars Square',
    'Science Museum',
    'Clock Tower',
    'Docklands',
  ]),
  {
    ...defineLine('142', '64D8CB', 20, ['Fairgrounds', 'Westfield Common', 'North Hills']),
    shortName: '142N 144',
  },
  defineLine('145', '546E7A', 20, ['Union Station', 'Carver Square', 'Southside']),
  defineLine('K', '1B1B1F', 10, ['Union Station', 'Poets Square', 'Weavers Square', 'Docklands']),
];

function defineLine(
  id: string,
  color: string,
  dayHeadwayMin: number,
  waypointNames: readonly WaypointName[],
): LineDefinition {
  return { id, color, dayHeadwayMin, waypointNames };
}
