import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/app-providers';
import { createAppRuntime } from '@/app-runtime';
import type { MapCanvasProps } from '@/core/map/map-canvas-props';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/core/press-store';

import type { NetworkMode } from '../../dev/fakes/fake-network';
import type { FakeRecords } from '../../dev/fakes/fake-records';
import { createServicesWithRecords, createTestServices, type TestServices } from './test-services';

/**
 * Length of the longest chain in which a render starts a query whose result causes another render.
 */
const SETTLE_ROUND_COUNT = 5;

/** Advances the fake timers, then lets the requests and renders that follow finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/**
 * Starts the whole app on fakes and opens `path`. Unmount it and pass the same services to restart
 * it.
 */
export async function renderApp(path = '/', services = createTestServices()) {
  const runtime = createAppRuntime(services);
  await runtime.hydration;
  const { getPathname, getSearchParams, unmount } = await renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return { services, runtime, getPathname, getSearchParams, unmount };
}

export function renderWithRecords(path: string, buildRecords: () => Partial<FakeRecords>) {
  return renderApp(path, createServicesWithRecords(buildRecords));
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

/** Presses a control, after the double-press guard has released it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  if (screen.queryByRole(role, { name, disabled: true }))
    await advanceTime(DOUBLE_PRESS_INTERVAL_MS);
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(fieldLabel: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTime(0);
}

export async function setNetworkMode(services: TestServices, mode: NetworkMode) {
  await act(() => services.networkMonitor.setMode(mode));
  await advanceTime(0);
}

/** Returns the props of the visible map. */
export function getMapProps() {
  return screen.getByTestId('map').props as MapCanvasProps;
}
