import type { ExpoConfig } from 'expo/config';

import palettes from './lib/theme/palettes.json';

const config: ExpoConfig = {
  name: 'Madang',
  slug: 'madang',
  scheme: 'madang',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ko: './locales/native/ko.json', en: './locales/native/en.json' },
  ios: { bundleIdentifier: 'app.madang', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.madang',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
  extra: { apiUrl: process.env.MADANG_API_URL, sentryDsn: process.env.MADANG_SENTRY_DSN },
};

export default config;
