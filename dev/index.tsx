import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { createAppRuntime } from '@/app-runtime';
import { createHttpTransitApi } from '@/core/api/http-transit-api';
import { OchavaApp } from '@/ochava-app';

import { mountControlPanel } from './preview/control-panel';
import { createDevControls } from './preview/dev-controls';
import { PreviewMapCanvas } from './preview/map/preview-map-canvas';
import { createPhoneMetricsProvider, installPhoneFrame } from './preview/phone-frame';
import { createPreviewBundleFiles } from './preview/preview-bundle-files';
import { createPreviewDevices } from './preview/preview-devices';
import { readPreviewOptions } from './preview/preview-options';
import { PreviewCamera } from './preview/scanner/preview-camera';
import { createPreviewCardScanner } from './preview/scanner/preview-card-scanner';
import { PreviewOcrHost } from './preview/scanner/preview-ocr-host';
import { createSimulatedFetch } from './preview/simulated-fetch';

async function fetchApiBaseUrl(): Promise<string> {
  const response = await fetch('/preview-config.json');
  return z.object({ apiBaseUrl: z.url() }).parse(await response.json()).apiBaseUrl;
}

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  installPhoneFrame(options.fontScale);
  const apiBaseUrl = await fetchApiBaseUrl();
  const devices = createPreviewDevices();
  devices.networkMonitor.setMode(options.network);
  devices.voice.recognitionSupport = options.recognition;

  const httpOptions = {
    baseUrl: apiBaseUrl,
    fetchResponse: createSimulatedFetch(devices.networkMonitor),
  };
  const runtime = createAppRuntime({
    ...devices,
    transitApi: createHttpTransitApi(httpOptions),
    bundleFiles: createPreviewBundleFiles(httpOptions),
    cardScanner: createPreviewCardScanner(() => devices.camera.permission),
    keyValueStorage: AsyncStorage,
    generateId: () => crypto.randomUUID(),
    openSystemSettings: () =>
      window.alert('A phone opens its settings here. In the preview, use the control panel.'),
    shareText: (text) => window.alert(`A phone opens its share sheet here with:\n\n${text}`),
    MapCanvas: PreviewMapCanvas,
    CameraPreview: PreviewCamera,
    OcrHost: PreviewOcrHost,
    DisplayMetricsProvider: createPhoneMetricsProvider(options.fontScale),
  });

  const controls = createDevControls(devices, runtime);
  options.permissions.forEach(([name, status]) => controls.setPermission(name, status));
  window.devControls = controls;
  mountControlPanel({ controls, options, voice: devices.voice });

  registerRootComponent(() => <OchavaApp runtime={runtime} />);
}

void startPreview();
