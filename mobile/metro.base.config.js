const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const RUN_AT_IMPORT = [
  // These set things up before the first render, such as keeping the splash screen.
  'expo',
  './App',
  // Every component uses these, and looking them up at each use would only add code.
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
];

/** Metro's settings, for the release and the development entry. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: {
      experimentalImportSupport: true,
      // A module runs when it is first used, so the app starts without those that its first screen can spare.
      inlineRequires: true,
      nonInlinedRequires: RUN_AT_IMPORT,
    },
  });
  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    // The default of 14 would make every size on a phone smaller than in a browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
