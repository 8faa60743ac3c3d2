import '@/core/i18n/intl-polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Share } from 'react-native';

import { createAppRuntime } from '@/app-runtime';
import { createHttpTransitApi } from '@/core/api/http-transit-api';
import { getApiBaseUrl } from '@/core/app-config';
import { createExpoHapticsService } from '@/core/device/expo-haptics-service';
import {
  createExpoLocationService,
  defineBackgroundLocationTask,
} from '@/core/device/expo-location-service';
import { createExpoNetworkMonitor } from '@/core/device/expo-network-monitor';
import { createExpoNotificationService } from '@/core/device/expo-notification-service';
import { NativeDisplayMetricsProvider } from '@/core/device/native-display-metrics-provider';
import { createNativeScreenReader } from '@/core/device/native-screen-reader';
import { createExpoVoice } from '@/core/device/recognition/expo-voice';
import { NativeCameraPreview } from '@/core/device/scanner/native-camera-preview';
import { createNativeCardScanner } from '@/core/device/scanner/native-card-scanner';
import { NativeOcrHost } from '@/core/device/scanner/native-ocr-host';
import { NativeMapCanvas } from '@/core/map/native-map-canvas';
import { createExpoBundleFiles } from '@/core/offline/expo-bundle-files';
import { OchavaApp } from '@/ochava-app';

void preventAutoHideAsync();

const runtime = createAppRuntime({
  transitApi: createHttpTransitApi({ baseUrl: getApiBaseUrl(), fetchResponse: fetch }),
  voice: createExpoVoice(),
  cardScanner: createNativeCardScanner(),
  locationService: createExpoLocationService(),
  notificationService: createExpoNotificationService(),
  hapticsService: createExpoHapticsService(),
  networkMonitor: createExpoNetworkMonitor(),
  screenReader: createNativeScreenReader(),
  keyValueStorage: AsyncStorage,
  bundleFiles: createExpoBundleFiles(getApiBaseUrl()),
  generateId: randomUUID,
  openSystemSettings: () => void openSettings(),
  shareText: (message) => void Share.share({ message }),
  MapCanvas: NativeMapCanvas,
  CameraPreview: NativeCameraPreview,
  OcrHost: NativeOcrHost,
  DisplayMetricsProvider: NativeDisplayMetricsProvider,
});

// At module scope, because the system can start the task without mounting any component.
defineBackgroundLocationTask(runtime.trips.tripMonitor.handleBackgroundFixes);

registerRootComponent(() => <OchavaApp runtime={runtime} />);
