import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A7343';

const config: ExpoConfig = {
  name: 'Ochava',
  slug: 'ochava',
  version: '1.0.0',
  scheme: 'ochava',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.ochava' },
  android: {
    package: 'app.ochava',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 96,
        backgroundColor: '#F2F4F2',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0C110E' },
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
