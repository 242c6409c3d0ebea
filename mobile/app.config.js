const { version } = require('./package.json');
const withIosSourceMap = require('./plugins/withIosSourceMap');
const colors = require('./src/constants/colors.json');

const APP_ID = 'app.postlark.console';
// The stores want a higher one with each upload.
const BUILD_NUMBER = 1;

// Crash reports are on for each platform whose file from the Firebase console is named here.
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const crashReportPlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

// Asked for by Expo's template or by libraries, for features that the app leaves unused.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Postlark',
  slug: 'postlark',
  // The web pages' "Open the app" links to it.
  scheme: 'postlark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: colors.brand.light,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    // Only the system's own HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.brand.light,
    },
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache holds recipients' addresses, which stay out of device backups.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  locales: {
    fr: {
      ios: {
        NSFaceIDUsageDescription:
          'Postlark utilise Face ID pour vérifier que c’est bien vous qui créez une clé d’API.',
      },
    },
  },
  plugins: [
    'expo-font',
    'expo-secure-store',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Postlark uses Face ID to check that it’s you before it creates an API key.' },
    ],
    // Or a phone set to Arabic or Hebrew would mirror the English screens.
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.ink.light },
    ],
    // Firebase’s Swift package can only be linked this way.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    withIosSourceMap,
    ...crashReportPlugins,
  ],
};
