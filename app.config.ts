import type { ExpoConfig } from 'expo/config';

const APP_ID = 'pl.kroplik.app';
const COLORS = { background: '#F6F4EA', darkBackground: '#141710', primary: '#24452F' };
const LOCATION_USAGE_EN =
  'Kroplik uses your location to get the temperature and wind for an entry.';
const LOCATION_USAGE_PL = 'Kroplik używa lokalizacji, aby pobrać temperaturę i wiatr do wpisu.';
// expo-location links CoreMotion, so App Store Connect refuses a build without this text.
const MOTION_USAGE_EN = 'Kroplik does not read your motion activity.';
const MOTION_USAGE_PL = 'Kroplik nie odczytuje danych o Twoim ruchu.';

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}

// react-native.config.js links the Firebase libraries under the same condition.
const isCrashlyticsConfigured = Boolean(GOOGLE_SERVICES_JSON);

const crashlyticsPlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Kroplik',
  slug: 'kroplik',
  version: '1.0.0',
  scheme: 'kroplik',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: COLORS.background,
  locales: {
    en: {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_USAGE_EN,
        NSMotionUsageDescription: MOTION_USAGE_EN,
      },
    },
    pl: {
      ios: {
        NSLocationWhenInUseUsageDescription: LOCATION_USAGE_PL,
        NSMotionUsageDescription: MOTION_USAGE_PL,
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // 1C8F.1: data shared within an app group, here the widget's snapshot.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The server holds the records; a restored backup would replay a stale outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.background,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'com.android.vending.BILLING'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    '@react-native-community/datetimepicker',
    '@bacons/apple-targets',
    ['expo-localization', { supportedLocales: ['pl', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.background,
        dark: {
          image: './assets/images/splash-icon-dark.png',
          backgroundColor: COLORS.darkBackground,
        },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE_EN,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_USAGE_EN,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/adaptive-icon-monochrome.png', color: COLORS.primary },
    ],
    // 20,000 treatments take about 20 MB; Android's default limit is 6 MB.
    ['./plugins/withAsyncStorageSize', { sizeInMb: 256 }],
    './plugins/withAndroidWidget',
    ...(isCrashlyticsConfigured ? crashlyticsPlugins : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { isCrashlyticsConfigured },
};

export default config;
