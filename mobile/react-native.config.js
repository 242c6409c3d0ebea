const app = require('./app.config');

// Crashlytics' iOS build step fails without a Google services file, so a platform that has none leaves it out.
const unlinked = app.platforms.filter((platform) => !app[platform].googleServicesFile);

module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: Object.fromEntries(unlinked.map((platform) => [platform, null])),
    },
  },
};
