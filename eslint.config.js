const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A directory imports only from its own layer and the layers after it. */
const LAYERS = [
  ['dev', 'e2e', 'test'],
  ['app'],
  ['components'],
  ['hooks', 'context', 'services'],
  ['api'],
  ['store'],
  ['utils'],
  ['constants', 'i18n'],
];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

// Jest runs on Node, which hides that the phone's engine lacks these.
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto' },
];

const WRITE_MESSAGE = 'Declare the write in api/writes/, and pass it to useAction.';
const REQUEST_IMPORTS = [
  { group: ['@tanstack/react-query'], importNames: ['useMutation'], message: WRITE_MESSAGE },
  { group: ['**/api/http/client'], importNames: ['apiClient'], message: WRITE_MESSAGE },
];

// Metro does not tree-shake, so the index module would add all of date-fns to each bundle.
const INDEX_IMPORTS = [{ name: 'date-fns', message: 'Import each function from date-fns/NAME.' }];

const TEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['**/*.config.js', 'scripts/**', 'e2e/**', 'bench/**'];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', 'android', 'ios', '**/.expo', 'api/generated/schema.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: INDEX_IMPORTS }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: [...TEST_FILES, ...NODE_FILES],
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: INDEX_IMPORTS, patterns: REQUEST_IMPORTS }],
    },
  },
  // Nothing imports a test file, so it is in no cycle. The rule would rebuild its graph for each one.
  { files: ['**/*.test.js'], rules: { 'import/no-cycle': 'off' } },
  { settings: { 'import/cache': { lifetime: 'Infinity' } } },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
