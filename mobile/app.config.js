const { version } = require('./package.json');
const colors = require('./src/constants/colors.json');

const APP_ID = 'app.postlark.console';

module.exports = {
  name: 'Postlark',
  slug: 'postlark',
  scheme: 'postlark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  // The offline cache holds recipients' addresses, which stay out of device backups.
  android: { package: APP_ID, allowBackup: false },
  plugins: [
    'expo-font',
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-splash-screen', { backgroundColor: colors.ink.light }],
  ],
};
