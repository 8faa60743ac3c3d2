import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { getLineRow } from '../support/stop-screens';

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

async function changeAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(() => DeviceEventEmitter.emit('appState:change', state));
  await advanceTime(0);
}

/** No timer runs while the system suspends the app. */
async function suspendApp(minutes: number) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await changeAppState('active');
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
});

describe('in the background', () => {
  test('the app sends no request', async () => {
    const { services } = await renderApp('/stops/4512');
    await advanceTime(2000);
    await changeAppState('background');
    services.transitApi.calls.length = 0;

    await advanceTime(120_000);

    expect(services.transitApi.calls).toEqual([]);
  });
});

describe('after the background', () => {
  test('a countdown is correct at once, before any response', async () => {
    const { services } = await renderApp('/stops/4512');
    await setNetworkMode(services, 'slow');

    await suspendApp(1);

    expect(getLineRow('120')).toHaveAccessibleName(/^Line 120 to South Terminal, in 2 minutes/);
  });

  test('the arrivals refresh at once', async () => {
    const { services } = await renderApp('/stops/4512');
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 9)];

    await suspendApp(1);

    expect(getLineRow('120')).toHaveAccessibleName(/in 8 minutes/);
  });

  test.each(['/', '/stops/4512'])(
    '%s shows a spinner while it replaces departed arrivals',
    async (path) => {
      const { services } = await renderApp(path);
      await setNetworkMode(services, 'slow');

      await suspendApp(180);

      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
      expect(screen.queryByText(/Nothing leaves/)).not.toBeOnTheScreen();
    },
  );

  test('a location from an hour ago is not used', async () => {
    const { services } = await renderApp('/stops/4512');
    services.locationService.setLocation(null);

    await suspendApp(60);

    expect(getMapProps().scene.userLocation).toBeNull();
  });

  test('an app that Android mounts again in the same process polls', async () => {
    const { services, unmount } = await renderApp();
    await changeAppState('background');
    await unmount();
    await changeAppState('active');
    await renderApp('/stops/4512', services);
    services.transitApi.calls.length = 0;

    await advanceTime(30_000);

    expect(services.transitApi.calls.map(({ method }) => method)).toContain('getArrivals');
  });
});

describe('navigation', () => {
  test('a double tap opens a screen once', async () => {
    const app = await renderApp();
    const tile = screen.getByRole('button', { name: 'Plan trip' });
    await fireEvent.press(tile);
    await fireEvent.press(tile);
    await advanceTime(0);

    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  test("VoiceOver's escape gesture leaves a screen", async () => {
    const app = await renderApp('/plan');

    await fireEvent(screen.getByRole('heading', { name: 'Plan trip' }), 'accessibilityEscape');
    await advanceTime(0);

    expect(app.getPathname()).toBe('/');
  });

  testOnAndroid("the back button closes a map screen's detail first", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/bikes');
    await act(() =>
      getMapProps().onFeaturePress({ kind: 'point', id: getMapProps().scene.points[0].id }),
    );

    await act(() => addListenerSpy.mock.lastCall[1]());

    expect(screen.getByRole('heading', { name: 'Bikes' })).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  test('expands while the keyboard is open', async () => {
    const openKeyboard = (selector) => selector({ height: 300, isVisible: true });

    await jest.mocked(useKeyboardState).withImplementation(openKeyboard, async () => {
      await renderApp('/arrivals');
    });

    expect(screen.getByRole('button', { name: 'Collapse panel' })).toBeOnTheScreen();
  });

  test('can be lowered during a search, to show the matches on the map', async () => {
    await renderApp('/arrivals');
    await typeText('Stop, address or place', 'market');

    await pressControl('Collapse panel');

    expect(screen.getByRole('button', { name: 'Expand panel' })).toBeOnTheScreen();
  });
});

test.each(['/arrivals', '/settings'])(
  'each control of %s has a hint that names no gesture',
  async (path) => {
    await renderApp(path);

    const hints = screen.root
      .queryAll(({ props }) => props.onClick || props.onChangeText)
      // The microphone would record its own hint.
      .filter(({ props }) => props.accessibilityLabel !== 'Search by voice')
      .map(({ props }) => props.accessibilityHint);

    expect(hints).not.toHaveLength(0);
    expect(hints.filter((hint) => !hint || /double tap/i.test(hint))).toEqual([]);
  },
);

testOnAndroid('a unit beside a large number sets no line height of its own', async () => {
  await renderApp('/stops/4512');

  const [unitText] = screen.getAllByText('min');

  expect(StyleSheet.flatten(unitText.props.style)).not.toHaveProperty('lineHeight');
});
