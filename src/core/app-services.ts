import type { ComponentType, PropsWithChildren } from 'react';

import type { TransitApi } from './api/transit-api';
import type { CameraPreviewProps, CardScanner, OcrHostProps } from './device/card-scanner';
import type { HapticsService } from './device/haptics-service';
import type { LocationService } from './device/location-service';
import type { NetworkMonitor } from './device/network-monitor';
import type { NotificationService } from './device/notification-service';
import type { ScreenReader } from './device/screen-reader';
import type { Voice } from './device/voice';
import type { MapCanvasProps } from './map/map-canvas-props';
import type { BundleFiles } from './offline/bundle-files';
import type { KeyValueStorage } from './storage/key-value-storage';

/** The app's interfaces to the server and the device. The entry point implements them. */
export interface AppServices {
  readonly transitApi: TransitApi;
  readonly voice: Voice;
  readonly cardScanner: CardScanner;
  readonly locationService: LocationService;
  readonly notificationService: NotificationService;
  readonly hapticsService: HapticsService;
  readonly networkMonitor: NetworkMonitor;
  readonly screenReader: ScreenReader;
  readonly keyValueStorage: KeyValueStorage;
  readonly bundleFiles: BundleFiles;
  /** Returns a random UUID. */
  readonly generateId: () => string;
  /** Opens this app's page in the system settings. */
  readonly openSystemSettings: () => void;
  /** Opens the system's share sheet with `text`. */
  readonly shareText: (text: string) => void;
  readonly MapCanvas: ComponentType<MapCanvasProps>;
  readonly CameraPreview: ComponentType<CameraPreviewProps>;
  readonly OcrHost: ComponentType<OcrHostProps>;
  /** Provides `DisplayMetricsContext`. */
  readonly DisplayMetricsProvider: ComponentType<PropsWithChildren>;
}
