import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';

import { memoize } from '@formatjs/fast-memoize';
import type { BundleManifest } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';

import { createAppRuntime } from '@/app-runtime';

import { createTestServices, type TestServices } from './test-services';

/** A trip from 200 m north of stop A to 200 m north of stop E, which is 4 km to the east. */
export const BUNDLE_TRIP = {
  origin: { lat: 0.0018, lon: 0 },
  destination: { lat: 0.0018, lon: 0.036 },
};

const runCityScript = memoize((lastServiceDate: string) =>
  execFileSync(process.execPath, [require.resolve('./print-city-file.ts'), lastServiceDate]),
);

export function buildCityFile({ lastServiceDate = '2099-12-31' } = {}): Uint8Array {
  return new Uint8Array(runCityScript(lastServiceDate));
}

/** Makes the fake server offer `bytes` as its bundle. */
export function publishBundle(
  services: TestServices,
  bytes = buildCityFile(),
  overrides: Partial<BundleManifest> = {},
): BundleManifest {
  services.bundleFiles.serverBytes = bytes;
  return (services.transitApi.records.bundleManifest = {
    formatVersion: CITY_FORMAT_VERSION,
    sha256: hash('sha256', bytes),
    byteCount: bytes.length,
    downloadByteCount: bytes.length,
    lastServiceDate: '2099-12-31',
    ...overrides,
  });
}

/** Creates the services of a device on which an earlier run saved `bytes` as the bundle. */
export async function createServicesWithBundle(bytes = buildCityFile()): Promise<TestServices> {
  const services = createTestServices();
  publishBundle(services, bytes);
  await createAppRuntime(services).core.bundleUpdater.updateNow();
  services.bundleFiles.readCount = 0;
  return services;
}
