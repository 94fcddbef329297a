import type { ExpoConfig } from 'expo/config';

import palettes from './lib/theme/palettes.json';
import englishNative from './locales/native/en.json';

const purposes = englishNative.ios;
const cameraPermission = purposes.NSCameraUsageDescription;
const microphonePermission = purposes.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name: 'Madang',
  slug: 'madang',
  scheme: 'madang',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ko: './locales/native/ko.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: 'app.madang',
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: purposes.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: 'app.madang',
    versionCode: 2,
    allowBackup: false,
    // Sheets and the discard prompt handle back in JavaScript, so the system cannot preview its destination.
    predictiveBackGestureEnabled: false,
    googleServicesFile: process.env.MADANG_GOOGLE_SERVICES_FILE,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    // In order: a call on a locked phone, the beacon scan, geofences and the inbox poll.
    ['./plugins/with-background-modes', { modes: ['audio', 'bluetooth-central', 'location', 'processing'] }],
    'expo-router',
    // react-native-incall-manager finds the ringback tone by this file name.
    ['expo-asset', { assets: ['./assets/incallmanager_ringback.mp3'] }],
    ['expo-localization', { supportedLocales: ['ko', 'en'], supportsRTL: false }],
    'expo-background-task',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.primary, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      { photosPermission: purposes.NSPhotoLibraryUsageDescription, cameraPermission, microphonePermission },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    './plugins/with-beacon-scanning',
    [
      'react-native-ble-manager',
      { neverForLocation: false, bluetoothAlwaysPermission: purposes.NSBluetoothAlwaysUsageDescription },
    ],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: purposes.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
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
