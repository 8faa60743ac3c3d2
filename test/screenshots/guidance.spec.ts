import {
  createPolyline,
  getPointAlong,
  type Leg,
  type PlanMode,
  planResponseSchema,
} from '@ochava/contract';
import type { Page } from '@playwright/test';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settings';
import { createProximityAlarm, MAX_ACTIVE_ALARM_COUNT } from '@/features/alarms/domain/alarm';
import { createGuidance } from '@/features/guidance/domain/advance-guidance';
import { createDefaultGuidanceAlarms } from '@/features/guidance/domain/guidance-alarms';
import { getLeg, type GuidanceState } from '@/features/guidance/domain/guidance-state';
import { getFinalApproachStartM, type GuidedLeg } from '@/features/guidance/domain/guided-leg';

import { DEMO_CITY } from '../../dev/demo-city/city-profile.ts';
import { expect, waitForMapIdle } from '../browser/support/fixtures.ts';
import { captureState } from './support/capture-state.ts';

const DESTINATION = { name: 'Independence Park', lat: 41.4862, lon: -90.4962 };

interface Scene {
  /** The rider is on the first leg of this mode. */
  readonly mode: Leg['mode'];
  readonly getAlongM: (leg: GuidedLeg) => number;
  readonly getOverrides?: (state: GuidanceState, legIndex: number) => Partial<GuidanceState>;
  readonly locationError?: { readonly offsetDegrees?: number; readonly accuracyM?: number };
  readonly query?: string;
  readonly isMuted?: boolean;
  readonly isAlightingAlarmPending?: boolean;
  readonly settings?: Partial<Settings>;
  readonly isMapDragged?: boolean;
  /** The English and the Spanish name of a button to press before the screenshot. */
  readonly buttonNames?: readonly [string, string];
  readonly expectedTexts: readonly [RegExp, RegExp];
}

async function planItinerary(page: Page, apiBaseUrl: string, mode: PlanMode) {
  const data = { origin: DEMO_CITY.center, destination: DESTINATION, modes: [mode] };
  const response = await page.request.post(`${apiBaseUrl}/plan`, { data });
  const { itineraries } = planResponseSchema.parse(await response.json());
  const itinerary = itineraries.find(({ legs }) => legs.some((leg) => leg.mode === mode));
  if (!itinerary) throw new Error(`No ${mode} itinerary to ${DESTINATION.name}`);
  return itinerary;
}

/** Drags inside the top inset, where no variant covers the map, until the recenter button appears. */
async function dragMap(page: Page) {
  await waitForMapIdle(page);
  await page.mouse.move(200, 20);
  await page.mouse.down();
  await page.mouse.move(140, 20, { steps: 3 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: /my location|mi ubicación/ })).toBeVisible();
}

function createAlarmsAtLimit() {
  return Array.from({ length: MAX_ACTIVE_ALARM_COUNT }, (_value, index) =>
    createProximityAlarm(
      'stop',
      { id: `${index}`, name: 'Remote stop', lat: 0, lon: 0 },
      { radiusM: 100, now: new Date() },
    ),
  );
}

function captureGuidance(stateName: string, scene: Scene) {
  captureState(
    `guidance-${stateName}`,
    async ({ page, apiBaseUrl, seedStore, devControls, selectText }) => {
      const itinerary = await planItinerary(
        page,
        apiBaseUrl,
        scene.mode === 'bike' ? 'bike' : 'bus',
      );
      const { state } = createGuidance(itinerary, DESTINATION.name, Date.now());
      const legIndex = state.legs.findIndex(({ mode }) => mode === scene.mode);
      const leg = getLeg(state, legIndex);
      const alongM = scene.getAlongM(leg);
      const guidance = {
        ...state,
        position: { legIndex, alongM },
        ...scene.getOverrides?.(state, legIndex),
      };
      const alarms = scene.isAlightingAlarmPending
        ? createAlarmsAtLimit()
        : createDefaultGuidanceAlarms(guidance, { radiusM: 100, now: new Date() });
      await seedStore('guidance', {
        guidance,
        isMuted: scene.isMuted ?? false,
        isAlightingAlarmPending: scene.isAlightingAlarmPending,
      });
      await seedStore('settings', { ...DEFAULT_SETTINGS, ...scene.settings });
      await seedStore('alarms', { alarms, hasRequestedPermissions: true });

      // A failed poll keeps the seeded disruptions.
      await page.route(new RegExp(`^${apiBaseUrl}/(alerts|bikes/stations)`), (route) =>
        route.abort(),
      );
      await page.goto(`/guidance?${scene.query ?? ''}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      const { lat, lon } = getPointAlong(createPolyline(leg.geometry), alongM);
      const { offsetDegrees = 0, accuracyM } = scene.locationError ?? {};
      await devControls.setLocation({ lat, lon: lon + offsetDegrees, accuracyM });
      if (scene.isMapDragged) await dragMap(page);
      if (scene.buttonNames)
        await page
          .getByRole('button', { name: selectText(...scene.buttonNames), exact: true })
          .click();

      await expect(
        page
          .getByText(selectText(...scene.expectedTexts))
          .filter({ visible: true })
          .first(),
      ).toBeVisible();
    },
  );
}

const RIDE = {
  mode: 'bus',
  getAlongM: (leg: GuidedLeg) => getFinalApproachStartM(leg) - 150,
} as const;

captureGuidance('walk', {
  mode: 'walk',
  getAlongM: () => 0,
  expectedTexts: [/^Walk to/, /^Camina a/],
});
captureGuidance('pathway', {
  mode: 'walk',
  getAlongM: () => 0,
  getOverrides: ({ legs }) => {
    const pathway = {
      kind: 'enter',
      hasStairs: true,
      hasLift: false,
      toPlatformCode: '2',
    } as const;
    return {
      legs: legs.map((leg) => (leg.mode === 'walk' ? { ...leg, steps: [], pathway } : leg)),
    };
  },
  expectedTexts: [/^Go to platform 2/, /^Ve al andén 2/],
});
captureGuidance('board', {
  mode: 'bus',
  getAlongM: () => 0,
  expectedTexts: [/^Line \w+ to/, /^Línea \w+ a/],
});
captureGuidance('ride', { ...RIDE, expectedTexts: [/^Get off in/, /^Baja en/] });
captureGuidance('muted', { ...RIDE, isMuted: true, expectedTexts: [/^Get off in/, /^Baja en/] });
captureGuidance('recenter', {
  ...RIDE,
  isMapDragged: true,
  expectedTexts: [/^Get off in/, /^Baja en/],
});
captureGuidance('voice-off', {
  ...RIDE,
  settings: { voiceOn: false },
  expectedTexts: [/^The voice is off/, /^La voz está apagada/],
});
captureGuidance('final-approach', {
  mode: 'bus',
  getAlongM: getFinalApproachStartM,
  expectedTexts: [/^Next stop is yours/, /^La próxima es tu parada/],
});
captureGuidance('bike', {
  mode: 'bike',
  getAlongM: () => 200,
  expectedTexts: [/^Ride to/, /^Pedalea a/],
});
captureGuidance('arrived', {
  mode: 'bus',
  getAlongM: ({ lengthM }) => lengthM,
  getOverrides: ({ legs }) => ({ position: { legIndex: legs.length, alongM: 0 } }),
  expectedTexts: [/^You have arrived/, /^Llegaste/],
});
captureGuidance('location-uncertain', {
  ...RIDE,
  locationError: { accuracyM: 80 },
  expectedTexts: [/^Location uncertain/, /^Ubicación incierta/],
});
captureGuidance('off-route', {
  ...RIDE,
  getOverrides: (_state, legIndex) => ({
    isOffRoute: true,
    // A rider who was in a vehicle a moment ago is not rerouted yet.
    lastFastFixMs: Date.now(),
    position: { legIndex: legIndex + 1, alongM: 0 },
  }),
  locationError: { offsetDegrees: -0.001 },
  expectedTexts: [/off the route/, /fuera de la ruta/],
});
captureGuidance('line-cut', {
  ...RIDE,
  getOverrides: (_state, legIndex) => ({ disruptions: [{ kind: 'cut', legIndex }] }),
  expectedTexts: [/is cut/, /tiene un corte/],
});
captureGuidance('walking-speed', {
  ...RIDE,
  getOverrides: () => ({ deviation: 'walkingSpeed', isOnBoardUnconfirmed: true }),
  expectedTexts: [/at walking speed/, /a paso de peatón/],
});
captureGuidance('passed-stop', {
  mode: 'bus',
  getAlongM: ({ lengthM }) => lengthM,
  getOverrides: () => ({ deviation: 'passedStop', lastFastFixMs: Date.now() }),
  expectedTexts: [/^Use this route/, /^Usar esta ruta/],
});
captureGuidance('timetable-changed', {
  mode: 'bus',
  getAlongM: () => 0,
  getOverrides: (_state, legIndex) => ({ disruptions: [{ kind: 'timetableChanged', legIndex }] }),
  expectedTexts: [/^Use this route/, /^Usar esta ruta/],
});
captureGuidance('alarm-limit', {
  ...RIDE,
  isAlightingAlarmPending: true,
  expectedTexts: [/^No alarm for your stop/, /^Sin alarma para tu parada/],
});
captureGuidance('no-docks', {
  mode: 'bike',
  getAlongM: ({ lengthM }) => lengthM - 400,
  getOverrides: (_state, legIndex) => ({ disruptions: [{ kind: 'noDocks', legIndex }] }),
  expectedTexts: [/^No free docks/, /^No hay anclajes/],
});
captureGuidance('background-denied', {
  ...RIDE,
  query: 'permissions=backgroundLocation:denied',
  expectedTexts: [/only while the app is open/, /con la app abierta/],
});
captureGuidance('location-denied', {
  ...RIDE,
  query: 'permissions=location:denied',
  expectedTexts: [/^Location is off/, /^La ubicación está desactivada/],
});
captureGuidance('steps', {
  ...RIDE,
  buttonNames: ['All steps', 'Todos los pasos'],
  expectedTexts: [/^All steps/, /^Todos los pasos/],
});
captureGuidance('end-confirmation', {
  ...RIDE,
  buttonNames: ['End', 'Terminar'],
  expectedTexts: [/^Keep going/, /^Seguir el viaje/],
});

captureState('guidance-empty', async ({ page, selectText }) => {
  await page.goto('/guidance');
  await expect(
    page.getByText(selectText('No trip in progress', 'No hay un viaje en curso')),
  ).toBeVisible();
});

captureState('guidance-every-stop-setting', async ({ page, selectText }) => {
  await page.goto('/settings');
  await page
    .getByRole('switch', { name: selectText('Announce every stop', 'Anunciar cada parada') })
    .click();
});
