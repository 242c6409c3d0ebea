import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// A folder may import only from the lines above its own.
const APP_LAYERS = [
  ['constants', 'locales'],
  ['utils'],
  ['features'],
  ['store', 'context'],
  ['services'],
  ['components'],
  ['screens'],
  ['navigation'],
];
const SERVER_LAYERS = [
  ['common'],
  ['database'],
  ['http', 'mail'],
  ['accounts'],
  ['sessions', 'keys', 'billing', 'domains', 'usage'],
  ['sends'],
  ['delivery', 'returns'],
  ['emails', 'auth', 'pages', 'admin'],
];

const layerZones = (root, layers) =>
  layers.flatMap((layer, depth) =>
    layer.map((folder) => ({
      target: `${root}/${folder}`,
      from: root,
      except: [folder, ...layers.slice(0, depth).flat()],
      message: `${folder} may import only from the layers above it in eslint.config.js.`,
    })),
  );

const APP_SOURCE = ['mobile/src', 'mobile/index.js', 'mobile/App.jsx', 'mobile/i18n.js'];

const zones = [
  ...layerZones('mobile/src', APP_LAYERS),
  ...layerZones('server/src', SERVER_LAYERS),
  {
    target: [...APP_SOURCE, 'server/src', 'contract/src'],
    from: ['dev', 'test', 'bench', 'mobile/test', 'server/test', 'contract/test'],
    message: 'Stand-ins are handed in by an entry point; the source never imports them.',
  },
  { target: APP_SOURCE, from: 'server' },
  { target: 'server/src', from: 'mobile' },
  { target: 'contract/src', from: ['mobile', 'server'] },
];

const APP_FILES = ['mobile/**/*.{js,jsx}', 'dev/mobile/**/*.{js,jsx}'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'mobile/android/', 'mobile/ios/']),
  { files: ['**/*.{js,jsx}'], extends: [js.configs.recommended] },
  { files: APP_FILES, extends: [expo] },
  {
    files: ['mobile/*.config.js', 'mobile/plugins/*.js', 'dev/mobile/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.js'],
    ignores: APP_FILES,
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.nodeBuiltin },
  },
  // Callbacks handed to Playwright run in the page.
  { files: ['test/browser/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['server/src/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
  },
  {
    files: ['**/*.{js,jsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
]);
