import {
  createDependencyZones,
  createLayerTable,
  type DependencyTable,
  type ImportZone,
  listSubdirectoryNames,
  validateDependencyTable,
} from './dependency-table.ts';

const REPOSITORY_URL = new URL('../../', import.meta.url);

const APP_FEATURE_DEPENDENCIES: DependencyTable = {
  alarms: ['reminders'],
  alerts: ['arrivals'],
  arrivals: ['alarms'],
  bikes: [],
  cards: ['recharge'],
  fares: [],
  guidance: ['alarms'],
  home: ['arrivals', 'cards', 'guidance', 'planning', 'saved-places', 'taxi'],
  lines: ['alarms', 'arrivals', 'timetable'],
  news: [],
  parking: ['alarms'],
  planning: ['bikes', 'cards', 'guidance', 'reminders', 'saved-places'],
  recharge: [],
  reminders: [],
  'saved-places': [],
  settings: ['alarms'],
  taxi: ['alarms'],
  timetable: ['arrivals'],
  tours: ['guidance'],
  'trip-monitor': ['alarms', 'guidance', 'reminders'],
  voice: [
    'alarms',
    'arrivals',
    'bikes',
    'cards',
    'guidance',
    'lines',
    'news',
    'parking',
    'planning',
    'recharge',
    'reminders',
    'saved-places',
    'taxi',
    'timetable',
    'tours',
    'trip-monitor',
  ],
};

const SERVER_FEATURE_DEPENDENCIES: DependencyTable = {
  alerts: ['realtime'],
  arrivals: [],
  bikes: [],
  cards: [],
  city: [],
  health: ['cards'],
  lines: [],
  news: [],
  parking: [],
  places: [],
  planning: [],
  realtime: [],
  recharge: [],
  session: [],
  staff: [],
  stops: [],
  taxi: [],
  tours: [],
};

/** Each directory of the engine may import only the directories before it. */
const ENGINE_LAYERS = [
  'common',
  'timetable',
  'streets',
  'transit',
  'search',
  'alerts',
  'planning',
  'city',
];

/** `src` and `server` may import `engine`, and all three may import `contract`. */
const WORKSPACE_ZONES: readonly ImportZone[] = [
  {
    target: ['./src', './index.tsx', './server', './engine', './contract'],
    from: ['./dev', './test'],
  },
  { target: ['./src', './index.tsx', './engine', './contract'], from: './server' },
  { target: ['./server', './engine', './contract'], from: './src' },
  { target: './contract', from: './engine' },
];

/** The staff console shares the app's theme, map style and wording. Nothing imports the console. */
const STAFF_ZONES: readonly ImportZone[] = [
  { target: './staff', from: ['./dev', './test', './server', './engine'] },
  { target: './staff', from: './src', except: ['./core/theme', './core/map', './core/i18n'] },
  { target: ['./src', './index.tsx', './server', './engine', './contract'], from: './staff' },
];

const SERVER_ZONES: readonly ImportZone[] = [
  { target: './server/src/core', from: './server/src', except: ['./core'] },
  { target: './server/src/city', from: './server/src', except: ['./core', './city'] },
  { target: './server/src/features', from: './server/src', except: ['./core', './features'] },
  {
    target: ['./server/src/application.ts', './server/src/main.ts'],
    from: './server/src/city',
    message: 'The running server loads no importer.',
  },
];

const APP_ZONES: readonly ImportZone[] = [
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/features', from: './src', except: ['./core', './features'] },
];

/** Returns the zones for `presentation → data → domain`. Presentation is private to its feature. */
function createFeatureLayerZones(featureName: string): ImportZone[] {
  const featureNames = Object.keys(APP_FEATURE_DEPENDENCIES);
  const directory = `./src/features/${featureName}`;
  return [
    {
      target: directory,
      from: featureNames
        .filter((name) => name !== featureName)
        .map((name) => `./src/features/${name}/presentation`),
    },
    { target: [`${directory}/domain`, `${directory}/data`], from: `${directory}/presentation` },
    {
      target: `${directory}/domain`,
      from: featureNames.map((name) => `./src/features/${name}/data`),
    },
  ];
}

function createValidatedZones(directory: string, table: DependencyTable): ImportZone[] {
  validateDependencyTable(table, listSubdirectoryNames(new URL(directory, REPOSITORY_URL)));
  return createDependencyZones(directory, table);
}

/** Returns every import restriction. Throws if a dependency table is cyclic or incomplete. */
export function createImportZones(): ImportZone[] {
  return [
    ...WORKSPACE_ZONES,
    ...createValidatedZones('./engine/src', createLayerTable(ENGINE_LAYERS)),
    ...STAFF_ZONES,
    ...SERVER_ZONES,
    ...createValidatedZones('./server/src/features', SERVER_FEATURE_DEPENDENCIES),
    ...APP_ZONES,
    ...createValidatedZones('./src/features', APP_FEATURE_DEPENDENCIES),
    ...Object.keys(APP_FEATURE_DEPENDENCIES).flatMap(createFeatureLayerZones),
  ];
}
