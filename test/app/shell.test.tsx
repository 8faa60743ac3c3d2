import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { errAsync } from 'neverthrow';

import { ApiError } from '@/core/errors/api-error';

import { buildAlert } from '../../dev/fakes/fake-builders';
import { buildCard } from '../support/build-card';
import { advanceTime, pressControl, renderApp, setNetworkMode } from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

describe('navigation', () => {
  test('the not-found screen links to Home', async () => {
    const app = await renderApp('/no-such-screen');

    await pressControl('Go to Home');

    expect(app.getPathname()).toBe('/');
  });

  test('Back on a deep-linked stop opens Home', async () => {
    const app = await renderApp('/stops/4512');

    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  test.each([
    [/^Arrivals/, '/arrivals'],
    ['Plan trip', '/plan'],
    [/^My cards/, '/cards'],
    ['Bikes', '/bikes'],
    ['Alerts', '/alerts'],
    ['Lines', '/lines'],
    ['Recharge points', '/recharge'],
    ['Taxi', '/taxi'],
    ['Parking', '/parking'],
    ['Tours', '/tours'],
    ['Fares', '/fares'],
    ['News', '/news'],
  ])('the Home tile %s opens %s', async (tileName, expectedPath) => {
    const app = await renderApp();

    await pressControl(tileName);

    expect(app.getPathname()).toBe(expectedPath);
    expect(screen.queryByText('Page not found')).not.toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('a first start without a connection continues when the connection returns', async () => {
    const services = createTestServices();
    services.networkMonitor.setMode('unreachable');
    await renderApp('/', services);
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await setNetworkMode(services, 'online');

    expect(screen.getByRole('heading', { name: 'Ochava' })).toBeOnTheScreen();
  });

  test('a screen that throws on its cached data recovers on retry', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices();
    const { records } = services.transitApi;
    Object.assign(records, { alerts: 'not a list' });
    await renderApp('/', services);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    records.alerts = [];

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Ochava' })).toBeOnTheScreen();
    consoleSpy.mockRestore();
  });
});

describe('reference data', () => {
  test.each([
    [23, 0],
    [25, 1],
  ])(
    'a start %d hours after the last download fetches the stops %d times',
    async (hours, expectedCount) => {
      const { services, unmount } = await renderApp();
      await unmount();
      jest.setSystemTime(Date.now() + hours * 3_600_000);
      services.transitApi.calls.length = 0;

      await renderApp('/', services);

      expect(services.transitApi.calls.filter(({ method }) => method === 'getStops')).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('a failed first load', () => {
  /** The first request for the lines fails, and the second never settles. */
  async function renderFailedLines() {
    const services = createTestServices();
    const getLines = jest
      .fn()
      .mockReturnValueOnce(errAsync(new ApiError('refused', { message: 'HTTP status 503' })))
      .mockReturnValue(new Promise(() => undefined));
    services.transitApi.getLines = getLines;
    await renderApp('/lines', services);
    return getLines;
  }

  test('stays on screen while the start-up prefetch repeats the request', async () => {
    const getLines = await renderFailedLines();

    await advanceTime(2000);

    expect(getLines).toHaveBeenCalledTimes(2);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the skeleton during a retry', async () => {
    await renderFailedLines();

    await pressControl('Retry');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('every route', () => {
  const SAMPLE_PARAMETERS = {
    alerts: 'alert-1',
    cards: buildCard().id,
    lines: '120',
    news: 'night-service',
    stops: '4512',
    tours: 'old-port',
  };
  const paths = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /^[^_+].*\.tsx$/.test(file))
    .map((file) =>
      `/${file.replace(/\/?(index)?\.tsx$/, '')}`.replace(
        /(\w+)\/\[\w+\]/,
        (_, name) => `${name}/${SAMPLE_PARAMETERS[name]}`,
      ),
    );

  async function renderRoute(path: string) {
    const services = createTestServices();
    services.transitApi.records.alerts = [buildAlert()];
    seedStore(services, 'cards', { cards: [buildCard()] });
    await renderApp(path, services);
    return services;
  }

  function listControls() {
    return screen.root.queryAll(
      ({ props }) => (props.onClick || props.onChangeText) && !props['aria-hidden'],
    );
  }

  test.each(paths)('%s has no control without a label and a role', async (path) => {
    await renderRoute(path);

    const incompleteControls = listControls()
      .map(({ type, props }) => ({
        label: props.accessibilityLabel ?? props['aria-label'],
        role: type === 'TextInput' ? 'textbox' : props.role,
      }))
      .filter(({ label, role }) => !label || !role);

    expect(listControls()).not.toHaveLength(0);
    expect(incompleteControls).toEqual([]);
  });

  // The microphone would record the screen reader, so Voice moves no focus while it listens.
  test.each(paths.filter((path) => path !== '/voice'))(
    "%s moves the screen reader's focus to a heading",
    async (path) => {
      const { screenReader } = await renderRoute(path);

      await advanceTime(500);

      expect(screenReader.focusedElements.at(-1).props.role).toBe('heading');
    },
  );
});
