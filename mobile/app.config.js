const { version } = require('./package.json');
const colors = require('./src/constants/colors.json');

const APP_ID = 'app.postlark.console';

// Crash reports are on for each platform whose file from the Firebase console is named here.
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const crashReportPlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

module.exports = {
  name: 'Postlark',
  slug: 'postlark',
  scheme: 'postlark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache holds recipients' addresses, which stay out of device backups.
    allowBackup: false,
    // expo-screen-capture asks for these to detect screenshots. The app only blocks them.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.READ_MEDIA_IMAGES'],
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
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-splash-screen', { backgroundColor: colors.ink.light }],
    // Firebase’s Swift package can only be linked this way.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...crashReportPlugins,
  ],
};
