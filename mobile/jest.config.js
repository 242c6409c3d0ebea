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

const project = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${tests}`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyStyles.js' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/react-native-reanimated/plugin/'],
});

module.exports = {
  projects: [project('ios', '*.test.js?(x)'), project('android', 'releaseEntry.test.jsx')],
  // With a cold cache, the first test to draw a screen also waits for Babel.
  testTimeout: 300_000,
};
