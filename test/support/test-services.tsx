import { randomUUID } from 'node:crypto';

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { DisplayMetricsContext } from '@/core/device/display-metrics';
import type { MapCanvasProps } from '@/core/map/map-canvas-props';

import { FAKE_CITY } from '../../dev/fakes/fake-city';
import { FakeHapticsService } from '../../dev/fakes/fake-haptics-service';
import { FakeLocationService } from '../../dev/fakes/fake-location-service';
import { FakeNetwork } from '../../dev/fakes/fake-network';
import { FakeNotificationService } from '../../dev/fakes/fake-notification-service';
import type { FakeRecords } from '../../dev/fakes/fake-records';
import { FakeScreenReader } from '../../dev/fakes/fake-screen-reader';
import { createFakeTransitApi } from '../../dev/fakes/fake-transit-api';
import { FakeVoice } from '../../dev/fakes/fake-voice';
import { FakeCameraPreview, FakeCardScanner, FakeOcrHost } from '../fakes/fake-card-scanner';
import { MemoryBundleFiles } from '../fakes/memory-bundle-files';
import { MemoryStorage } from '../fakes/memory-storage';

/** The default test time, which is Wednesday 9:41 in the fake city. */
export const TEST_NOW = new Date('2026-03-04T15:41:00Z');

const DISPLAY_METRICS = {
  width: 390,
  height: 844,
  fontScale: 1,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function createDisplayMetricsProvider(overrides: Partial<typeof DISPLAY_METRICS> = {}) {
  const metrics = { ...DISPLAY_METRICS, ...overrides };
  return function FakeDisplayMetricsProvider({ children }: PropsWithChildren) {
    return <DisplayMetricsContext value={metrics}>{children}</DisplayMetricsContext>;
  };
}

function FakeMapCanvas(props: MapCanvasProps) {
  return <View testID="map" {...props} />;
}

/**
 * Creates a fake of every service. It also enables fake timers at `now`, to which the fake records
 * are relative.
 */
export function createTestServices({ now = TEST_NOW, keyValueStorage = new MemoryStorage() } = {}) {
  jest.useFakeTimers({ now });
  const networkMonitor = new FakeNetwork();
  return {
    transitApi: createFakeTransitApi(networkMonitor),
    voice: new FakeVoice(),
    cardScanner: new FakeCardScanner(),
    locationService: new FakeLocationService(FAKE_CITY.center),
    notificationService: new FakeNotificationService(),
    hapticsService: new FakeHapticsService(),
    networkMonitor,
    screenReader: new FakeScreenReader(),
    keyValueStorage,
    bundleFiles: new MemoryBundleFiles(),
    generateId: () => randomUUID(),
    openSystemSettings: jest.fn(),
    shareText: jest.fn(),
    MapCanvas: FakeMapCanvas,
    CameraPreview: FakeCameraPreview,
    OcrHost: FakeOcrHost,
    DisplayMetricsProvider: createDisplayMetricsProvider(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** `buildRecords` runs after the fake timers are enabled, so its times are relative to `TEST_NOW`. */
export function createServicesWithRecords(buildRecords: () => Partial<FakeRecords>) {
  const services = createTestServices();
  Object.assign(services.transitApi.records, buildRecords());
  return services;
}

/** Stores `state` as a previous run of the app would have. Call it before rendering. */
export function seedStore(services: TestServices, storeName: string, state: object) {
  services.keyValueStorage.items.set(`store/${storeName}`, JSON.stringify({ version: 1, state }));
}
