import { millisecondsInDay } from 'date-fns/constants';

import {
  buildCityFile,
  createServicesWithBundle,
  publishBundle,
} from '../../../test/support/build-bundle';
import { createTestServices } from '../../../test/support/test-services';
import { createAppCore } from '../app-core';

const NEW_CITY_FILE = buildCityFile({ lastServiceDate: '2100-12-31' });

async function startApp(services) {
  const core = createAppCore(services);
  await core.bundleStore.hydration;
  return {
    ...core.bundleUpdater,
    transitApi: core.transitApi,
    getSavedHash: () => core.bundleStore.getState().bundle?.sha256,
  };
}

function countManifestRequests({ transitApi }) {
  return transitApi.calls.filter(({ method }) => method === 'getBundleManifest').length;
}

describe('revalidation', () => {
  test('sends no request within a day of the last one', async () => {
    const services = await createServicesWithBundle();
    jest.advanceTimersByTime(millisecondsInDay - 1000);

    await (await startApp(services)).updateIfDue();

    expect(countManifestRequests(services)).toBe(1);
  });

  test('confirms an unchanged bundle after a day without a download', async () => {
    const services = await createServicesWithBundle();
    jest.advanceTimersByTime(millisecondsInDay);

    await (await startApp(services)).updateIfDue();

    expect([countManifestRequests(services), services.bundleFiles.downloadCount]).toEqual([2, 1]);
  });

  test('replaces the file of a changed bundle', async () => {
    const services = await createServicesWithBundle();
    const { sha256 } = publishBundle(services, NEW_CITY_FILE);
    jest.advanceTimersByTime(millisecondsInDay);

    await (await startApp(services)).updateIfDue();

    expect([...services.bundleFiles.files.keys()]).toEqual([sha256]);
  });

  test('downloads a saved bundle again after its file was damaged', async () => {
    const services = await createServicesWithBundle();
    const app = await startApp(services);
    services.bundleFiles.files.set(app.getSavedHash(), Uint8Array.of(1));
    services.networkMonitor.setMode('unreachable');
    expect((await app.transitApi.getArrivals('4512')).error.kind).toBe('offline');
    services.networkMonitor.setMode('online');

    await app.updateIfDue();

    expect(services.bundleFiles.downloadCount).toBe(2);
  });
});

describe('a bundle over 10 MB on mobile data', () => {
  async function startWaitingApp() {
    const services = createTestServices();
    services.networkMonitor.hasWifi = false;
    const { sha256 } = publishBundle(services, NEW_CITY_FILE, { downloadByteCount: 10_000_001 });
    const app = await startApp(services);
    await app.updateIfDue();
    return { services, app, sha256 };
  }

  test('is not downloaded', async () => {
    const { services, app } = await startWaitingApp();

    expect(app.statusStore.getState().kind).toBe('waitingForWifi');
    expect(services.bundleFiles.downloadCount).toBe(0);
  });

  test('is downloaded when Wi-Fi connects', async () => {
    const { services, app, sha256 } = await startWaitingApp();
    services.networkMonitor.hasWifi = true;

    await app.updateIfDue();

    expect(app.getSavedHash()).toBe(sha256);
  });

  test('is downloaded on request', async () => {
    const { app, sha256 } = await startWaitingApp();

    await app.updateNow();

    expect(app.getSavedHash()).toBe(sha256);
  });
});

describe('a failed update', () => {
  const rejectDownload = () => Promise.reject(new Error('connection reset'));
  const stallDownload = (signal) => new Promise((_, reject) => (signal.onabort = reject));

  test.each([
    ['is interrupted', ({ bundleFiles }) => (bundleFiles.finishDownload = rejectDownload)],
    ['stalls', ({ bundleFiles }) => (bundleFiles.finishDownload = stallDownload)],
    ['is corrupt', ({ bundleFiles }) => (bundleFiles.serverBytes = NEW_CITY_FILE.with(999, 255))],
    ['is not a city file', (services) => publishBundle(services, new Uint8Array(100))],
    [
      'has a newer format',
      (services) => publishBundle(services, NEW_CITY_FILE, { formatVersion: 999 }),
    ],
    ['cannot be recorded', ({ keyValueStorage }) => (keyValueStorage.setItem = rejectDownload)],
  ])('keeps the previous bundle if the download %s', async (_description, causeFault) => {
    const services = await createServicesWithBundle();
    const app = await startApp(services);
    const previousHash = app.getSavedHash();
    publishBundle(services, NEW_CITY_FILE);
    causeFault(services);

    const update = app.updateNow();
    await jest.advanceTimersByTimeAsync(30_000);

    expect((await update).kind).not.toBe('idle');
    expect(app.getSavedHash()).toBe(previousHash);
    expect([...services.bundleFiles.files.keys()]).toEqual([previousHash]);
  });

  test('is repeated at growing intervals', async () => {
    const services = createTestServices();
    publishBundle(services);
    services.bundleFiles.finishDownload = rejectDownload;
    const app = await startApp(services);

    for (let elapsedS = 0; elapsedS < 100; elapsedS++) {
      await app.updateIfDue();
      jest.advanceTimersByTime(1000);
    }

    // The attempts start after 0, 10, 30 and 70 s.
    expect(services.bundleFiles.downloadCount).toBe(4);
  });
});
