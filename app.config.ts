import type { ExpoConfig } from 'expo/config';

import { androidConfigPath, hasFirebaseConfig, iosConfigPath } from './firebase.config.js';

const APPLICATION_ID = 'app.tercet';
/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#0A3649';
const ACCENT_COLOR = '#08717A';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const firebasePlugins: ExpoConfig['plugins'] = [
  // `pod install` aborts when static frameworks are combined with Swift Package Manager.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** What the server stores for an account, as Apple names it. */
const accountDataTypes = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];

// Crashlytics declares its data in a manifest of its own.
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: accountDataTypes.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // Apple does not reliably read these reasons from the manifests of statically linked libraries.
  NSPrivacyAccessedAPITypes: Object.entries({
    UserDefaults: ['CA92.1'],
    FileTimestamp: ['C617.1', '3B52.1'],
    DiskSpace: ['E174.1', '85F4.1'],
    SystemBootTime: ['35F9.1'],
  }).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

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
    buildNumber: String(BUILD_NUMBER),
    userInterfaceStyle: 'automatic',
    googleServicesFile: hasFirebaseConfig ? iosConfigPath : undefined,
    config: { usesNonExemptEncryption: false },
    // A development build reaches the bundler and the server over HTTP. Android needs no setting:
    // only its debug manifest allows cleartext traffic.
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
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
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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
    // The app is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(hasFirebaseConfig ? firebasePlugins : []),
  ],
  extra: { hasFirebaseConfig },
};

export default config;
