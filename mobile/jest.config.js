const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyStyles.js' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/react-native-reanimated/plugin/'],
  testTimeout: 60_000,
};
