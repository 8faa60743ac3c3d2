import { type Alert, createWholeDirectionSegment } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { buildAlert, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_STOPS } from '../../dev/fakes/fake-city';
import { buildDetour } from '../support/build-detour';
import { buildFavorite } from '../support/build-favorite';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
} from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

const MINUTES_PER_DAY = 1440;

function createServices(buildAlerts: () => Alert[]) {
  const services = createTestServices();
  services.transitApi.records.alerts = buildAlerts();
  return services;
}

function listCardLabels() {
  return screen
    .queryAllByRole('button', { name: /^(Cut|Detour|Stop closed),/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe('the list of alerts', () => {
  test('labels each alert with its kind, lines, title and period', async () => {
    const buildAlerts = () => [
      buildDetour({ lineIds: ['120', '107'], end: getInstantIn(2 * MINUTES_PER_DAY) }),
    ];

    await renderApp('/alerts', createServices(buildAlerts));

    expect(listCardLabels()).toEqual([
      'Detour, Lines 107 and 120. Roadworks on Central Avenue. From today 8:41 until Friday 9:41. 1 stop is not served',
    ]);
  });

  test("puts the lines of the rider's favorite stops first", async () => {
    const services = createServices(() => [
      buildAlert(),
      buildAlert({ id: 'other', lineIds: ['107'] }),
    ]);
    seedStore(services, 'favorite-stops', {
      favorites: [buildFavorite(FAKE_STOPS.oakwood.code, 'Home')],
    });

    await renderApp('/alerts', services);

    expect(listCardLabels()).toEqual([
      expect.stringContaining('Line 107'),
      expect.stringContaining('Line 120'),
    ]);
  });

  test('lists upcoming alerts in a separate section', async () => {
    await renderApp(
      '/alerts',
      createServices(() => [buildDetour({ start: getInstantIn(60) }), buildAlert()]),
    );

    const expectedTexts = [
      'Active now',
      'Water main repair on Central Avenue',
      'Upcoming',
      'Roadworks on Central Avenue',
    ];
    const elements = screen.getAllByText(new RegExp(expectedTexts.join('|')));
    expectedTexts.forEach((text, index) => expect(elements[index]).toHaveTextContent(text));
  });

  test('filters by line', async () => {
    await renderApp(
      '/alerts',
      createServices(() => [buildDetour(), buildAlert({ lineIds: ['107'] })]),
    );

    await pressControl('Line 107', 'radio');

    expect(listCardLabels()).toEqual([expect.stringContaining('Line 107')]);
  });

  test('says that a filtered line has no alerts', async () => {
    await renderApp(
      '/alerts?lineId=107',
      createServices(() => [buildDetour()]),
    );

    expect(screen.getByText('No alerts on line 107')).toBeOnTheScreen();
  });

  test('clears an empty filter', async () => {
    await renderApp(
      '/alerts?lineId=107',
      createServices(() => [buildDetour()]),
    );

    await pressControl('Show all alerts');

    expect(listCardLabels()).toEqual([expect.stringContaining('Line 120')]);
  });

  test('shows the empty state when there are no alerts', async () => {
    await renderApp('/alerts');

    expect(screen.getByText(/Every line is running its usual route/)).toBeOnTheScreen();
  });

  test.each([
    ['/alerts', 'None is saved on this phone, but there may be new ones.'],
    ['/alerts?lineId=107', 'None is saved for line 107, but there may be new ones.'],
  ])(
    'an empty list at %s does not claim normal service while offline',
    async (path, expectedMessage) => {
      const { services } = await renderApp(path);

      await setNetworkMode(services, 'unreachable');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test('shows a new alert within 30 seconds', async () => {
    const { services } = await renderApp('/alerts');

    services.transitApi.records.alerts = [buildAlert()];
    await advanceTime(30_000);

    expect(listCardLabels()).toHaveLength(1);
  });

  test('labels a cut of single stops "Stop closed"', async () => {
    const segment = {
      ...createWholeDirectionSegment({ lineId: '120', directionId: 0 }),
      stopIds: ['4512'],
      closedStopIds: ['4512'],
    };

    await renderApp(
      '/alerts',
      createServices(() => [buildAlert({ affectedSegments: [segment] })]),
    );

    expect(listCardLabels()).toEqual([expect.stringMatching(/^Stop closed, Line 120/)]);
  });
});

describe('an offline restart with one open-ended alert and one ended alert in the cache', () => {
  async function restartOffline(path: string) {
    const services = createServices(() => [buildAlert(), buildDetour({ end: getInstantIn(1) })]);
    const { unmount } = await renderApp('/alerts', services);
    await setNetworkMode(services, 'unreachable');
    await advanceTime(61_000);
    await unmount();
    await renderApp(path, services);
  }

  test('Home counts 1 active alert', async () => {
    await restartOffline('/');

    expect(screen.getByRole('button', { name: /^1 active alert/ })).toBeOnTheScreen();
  });

  test('the list contains only the open-ended alert', async () => {
    await restartOffline('/alerts');

    expect(listCardLabels()).toEqual([expect.stringContaining('Since 8:41, until further notice')]);
  });
});

describe("an alert's detail", () => {
  test('draws the detour dashed in place of its segment', async () => {
    await renderApp(
      '/alerts/detour',
      createServices(() => [buildDetour()]),
    );

    expect(getMapProps().scene.lines?.map(({ pattern }) => pattern)).toEqual([
      undefined,
      undefined,
      'dashed',
    ]);
  });

  test('lists the closed stop and its replacement stop', async () => {
    await renderApp(
      '/alerts/detour',
      createServices(() => [buildDetour()]),
    );

    expect(
      screen.getByLabelText('Central Ave & Market St, Stop 4512 is not served'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Pine St & Market St, Use this temporary stop, 2 minutes/),
    ).toBeOnTheScreen();
  });

  test('plans a walk to the replacement stop', async () => {
    const app = await renderApp(
      '/alerts/detour',
      createServices(() => [buildDetour()]),
    );

    await pressControl(/^Walk to Pine St & Market St/);

    expect(app.getSearchParams()).toMatchObject({ toName: 'Pine St & Market St', mode: 'walk' });
  });

  test('shows the usual path for a detour with no shape', async () => {
    await renderApp(
      '/alerts/detour',
      createServices(() => [buildDetour({ affectedSegments: [] })]),
    );

    expect(getMapProps().scene.lines?.map(({ pattern }) => pattern)).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('draws a cut of both directions of one street once', async () => {
    await renderApp(
      '/alerts/alert-1',
      createServices(() => [buildAlert()]),
    );

    expect(getMapProps().scene.lines?.filter(({ pattern }) => pattern === 'dotted')).toHaveLength(
      1,
    );
  });

  test('opens an affected direction of a line', async () => {
    const app = await renderApp(
      '/alerts/alert-1',
      createServices(() => [buildAlert()]),
    );

    await pressControl('Line 120 to North Hills. No service on the whole route');

    expect([app.getPathname(), app.getSearchParams().direction]).toEqual(['/lines/120', '1']);
  });

  test('lists the next periods of a recurring alert', async () => {
    const createPeriod = (day: number) => ({
      start: `2026-03-0${day}T18:00:00Z`,
      end: `2026-03-0${day}T20:00:00Z`,
    });

    await renderApp(
      '/alerts/alert-1',
      createServices(() => [buildAlert({ activePeriods: [4, 5].map(createPeriod) })]),
    );

    expect(
      screen.getByText('Upcoming: Today 12:00 – 14:00 Also Tomorrow 12:00 – 14:00'),
    ).toBeOnTheScreen();
  });

  test('shows "This alert has ended" after the server stops listing the alert', async () => {
    const { services } = await renderApp(
      '/alerts/alert-1',
      createServices(() => [buildAlert()]),
    );

    services.transitApi.records.alerts = [];
    await advanceTime(30_000);

    expect(screen.getByText('This alert has ended')).toBeOnTheScreen();
  });

  test('shows a connection error, not the ended state, for an uncached alert while offline', async () => {
    const { services, unmount } = await renderApp('/alerts');
    await setNetworkMode(services, 'unreachable');
    await unmount();

    await renderApp('/alerts/newer', services);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('This alert has ended')).toBeNull();
  });
});
