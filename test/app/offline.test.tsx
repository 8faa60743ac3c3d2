import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { buildCityFile, createServicesWithBundle, publishBundle } from '../support/build-bundle';
import { advanceTime, pressControl, renderApp, setNetworkMode } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { createVoiceRider } from '../voice/voice-rider';

const SERVER_ROW = { name: /^Line 120 to South Terminal/ };
const BUNDLE_ROW = { name: /^Line N1 .*in \d+ minutes.*scheduled/ };

/** Visits Home once, and opens `path` at the same time on the next day in the network `mode`. */
async function restartNextDay(path: string, mode, services) {
  const firstRun = await renderApp('/', services);
  await advanceTime(2000);
  await firstRun.unmount();
  jest.setSystemTime(Date.now() + millisecondsInDay);
  services.networkMonitor.setMode(mode);
  return renderApp(path, services);
}

describe('arrivals from the bundle', () => {
  test('are scheduled, under a banner with the day of the bundle', async () => {
    const services = createTestServices();
    publishBundle(services);

    await restartNextDay('/stops/4512', 'unreachable', services);

    expect(screen.getByRole('button', BUNDLE_ROW)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'No connection. Timetable saved yesterday 9:41. Retry' }),
    ).toBeOnTheScreen();
  });

  test("are replaced by a slow server's response", async () => {
    const services = await createServicesWithBundle();
    await renderApp('/settings', services).then(async ({ unmount }) => {
      await advanceTime(2000);
      await unmount();
    });
    Object.assign(services.networkMonitor, { mode: 'slow', slowDelayMs: 5000 });
    await renderApp('/stops/4512', services);
    await advanceTime(2000);
    expect(screen.getByRole('button', BUNDLE_ROW)).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.getByRole('button', SERVER_ROW)).toBeOnTheScreen();
    expect(screen.queryByText('This is taking too long')).not.toBeOnTheScreen();
  });

  test('are replaced by a notice when the timetable has expired', async () => {
    const services = await createServicesWithBundle(
      buildCityFile({ lastServiceDate: '2026-03-04' }),
    );

    await restartNextDay('/stops/4512', 'unreachable', services);

    expect(screen.getByText('The saved timetable has expired')).toBeOnTheScreen();
  });

  test('are spoken with their source', async () => {
    const services = await createServicesWithBundle();
    await (await restartNextDay('/settings', 'unreachable', services)).unmount();
    const { saySentence } = await createVoiceRider(services);

    expect(await saySentence('next bus at stop 4512')).toMatch(
      /^No connection\. Timetable saved yesterday 9:41\. .*N1.*scheduled/,
    );
  });
});

describe('recovery without a press', () => {
  test.each(['slow', 'refusing'] as const)(
    'the first start continues after a %s server',
    async (mode) => {
      const services = createTestServices();
      services.networkMonitor.setMode(mode);
      await renderApp('/', services);
      await advanceTime(16_000);
      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

      await setNetworkMode(services, 'online');
      await advanceTime(30_000);

      expect(screen.getByRole('heading', { name: 'Ochava' })).toBeOnTheScreen();
    },
  );

  test('a list that does not poll loads after a refusing server', async () => {
    const services = createTestServices();
    await (await renderApp('/settings', services)).unmount();
    services.networkMonitor.setMode('refusing');
    await renderApp('/fares', services);
    await advanceTime(2000);
    expect(screen.getByText('The server is not available')).toBeOnTheScreen();

    await setNetworkMode(services, 'online');
    await advanceTime(15_000);

    expect(screen.queryByText('The server is not available')).not.toBeOnTheScreen();
  });
});

describe('the connection banner', () => {
  test("dates the last update by the server's clock", async () => {
    const services = createTestServices();
    services.transitApi.clock.offsetMs = 2 * millisecondsInHour;
    await renderApp('/stops/4512', services);

    await setNetworkMode(services, 'unreachable');

    expect(screen.getByText('Last updated 11:41')).toBeOnTheScreen();
  });

  test('shows progress while a retry is pending', async () => {
    const { services } = await renderApp('/stops/4512');
    await setNetworkMode(services, 'slow');
    await advanceTime(40_000);

    await pressControl(/Retry$/);

    expect(screen.getByRole('button', { name: /Retry$/, busy: true })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the time, size and last day of the bundle', async () => {
    await renderApp('/settings', await createServicesWithBundle());

    expect(
      screen.getByLabelText(/Saved 9:41, 0\.1 MB, Valid until December 31, 2099$/),
    ).toBeOnTheScreen();
  });

  test('shows the progress of a download that "Update now" starts', async () => {
    const { services } = await renderApp('/settings');
    publishBundle(services);
    services.bundleFiles.finishDownload = () => new Promise(() => {});

    await pressControl('Update now');

    expect(screen.getByText('Downloading… 50%')).toBeOnTheScreen();
  });
});
