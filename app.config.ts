import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties, withInfoPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#0A7343';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const DEVELOPMENT_API_BASE_URL = 'http://localhost:3000';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Ochava uses the camera to read the number on your transit card. Photos stay on this phone and are deleted at once.',
    NSLocationWhenInUseUsageDescription:
      'Ochava uses your location to show nearby stops and guide your trip.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Ochava uses your location in the background only while an alarm or guidance is on, to warn you with the screen locked.',
    NSMicrophoneUsageDescription: 'Ochava uses the microphone to hear your voice commands.',
    NSSpeechRecognitionUsageDescription:
      'Ochava uses speech recognition to understand your voice commands.',
  },
  es: {
    NSCameraUsageDescription:
      'Ochava usa la cámara para leer el número de tu tarjeta de transporte. Las fotos no salen del teléfono y se borran de inmediato.',
    NSLocationWhenInUseUsageDescription:
      'Ochava usa tu ubicación para mostrar paradas cercanas y guiar tu viaje.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Ochava usa tu ubicación en segundo plano solo mientras hay una alarma o una guía activa, para avisarte con la pantalla bloqueada.',
    NSMicrophoneUsageDescription: 'Ochava usa el micrófono para escuchar tus comandos de voz.',
    NSSpeechRecognitionUsageDescription:
      'Ochava usa el reconocimiento de voz para entender tus comandos.',
  },
};

const GRADLE_PROPERTIES = {
  // The default of 6 MB does not hold the offline data of a large city.
  AsyncStorage_db_size_in_MB: '64',
  // Together with `barcodeScannerEnabled`, this keeps Google ML Kit out of the build.
  'expo.camera.document-scanner-enabled': 'false',
};

function readApiBaseUrl(): string {
  const apiBaseUrl = process.env.API_BASE_URL;
  // The Expo CLI sets this whenever it bundles for release, also inside an Xcode or Gradle build.
  if (process.env.NODE_ENV !== 'production') return apiBaseUrl ?? DEVELOPMENT_API_BASE_URL;
  if (apiBaseUrl && URL.parse(apiBaseUrl)?.protocol === 'https:') return apiBaseUrl;
  throw new Error(
    `API_BASE_URL is ${apiBaseUrl ? `"${apiBaseUrl}"` : 'not set'}; a release build needs the https:// address of the server`,
  );
}

const withOchavaGradleProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(
        (item) => !(item.type === 'property' && item.key in GRADLE_PROPERTIES),
      ),
      ...Object.entries(GRADLE_PROPERTIES).map(
        ([key, value]) => ({ type: 'property', key, value }) as const,
      ),
    ];
    return gradleConfig;
  });

/** Replaces the list, because expo-task-manager adds `fetch`, which the app does not use. */
const withBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });

const appConfig: ExpoConfig = {
  name: 'Ochava',
  slug: 'ochava',
  version: '1.0.0',
  scheme: 'ochava',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  extra: { apiBaseUrl: readApiBaseUrl() },
  ios: {
    bundleIdentifier: 'app.ochava',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: 'app.ochava',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, color: BRAND_COLOR, icon: NOTIFICATION_ICON },
    ],
    ['expo-router', { sitemap: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 96,
        backgroundColor: '#F2F4F2',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0C110E' },
      },
    ],
  ],
};

export default withBackgroundModes(withOchavaGradleProperties(appConfig));
