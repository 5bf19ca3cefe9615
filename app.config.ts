import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.crewfox';
const BACKGROUND_COLOR = '#191919';
const ACCENT_COLOR = '#EB5F1C';

/** Android's default of 6 MB cannot hold a workspace's offline cache. */
const ASYNC_STORAGE_SIZE_MB = '512';

// react-native.config.js links Firebase on the same condition.
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
const isCrashReportingEnabled = Boolean(androidFirebaseFile && iosFirebaseFile);

const crashReportingPlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const withAsyncStorageSize: ConfigPlugin = (expoConfig) =>
  withGradleProperties(expoConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Crewfox',
  slug: 'crewfox',
  scheme: 'crewfox',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Crewfox connects to your team’s server on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    // A restored backup would hold a team's cached content and replay a stale outbox.
    allowBackup: false,
    // Expo's template requests it for the developer menu; the debug manifest keeps it.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    // The interface is English. Android would mirror it on an Arabic or Hebrew device.
    ['expo-localization', { supportsRTL: false }],
    'expo-dev-client',
    [
      'expo-image-picker',
      {
        photosPermission: 'Crewfox uses your photos when you attach one or set your avatar.',
        cameraPermission: 'Crewfox uses the camera when you take a photo to share with your team.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ...(isCrashReportingEnabled ? crashReportingPlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { isCrashReportingEnabled },
};

export default withAsyncStorageSize(config);
