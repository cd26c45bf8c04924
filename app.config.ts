import type { ExpoConfig } from 'expo/config';

import { androidConfigPath, hasFirebaseConfig, iosConfigPath } from './firebase.config.js';

const APPLICATION_ID = 'app.tercet';
const BACKGROUND_COLOR = '#0A3649';
const ACCENT_COLOR = '#08717A';

const firebasePlugins: ExpoConfig['plugins'] = [
  // `pod install` aborts when static frameworks are combined with Swift Package Manager.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Tercet',
  slug: 'tercet',
  scheme: 'tercet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: 'automatic',
    googleServicesFile: hasFirebaseConfig ? iosConfigPath : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: hasFirebaseConfig ? androidConfigPath : undefined,
    // A restored backup would replay another device's queue of pending changes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later may deliver a local reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './src/assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-notifications',
      { icon: './src/assets/notification-icon.png', color: ACCENT_COLOR, defaultChannel: 'alerts' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Tercet uses the camera to attach photos to your tasks, events and notes.',
        photosPermission: 'Tercet attaches the photos you choose to your tasks, events and notes.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(hasFirebaseConfig ? firebasePlugins : []),
  ],
  extra: { hasFirebaseConfig },
};

export default config;
