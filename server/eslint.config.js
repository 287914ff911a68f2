import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const NON_PRODUCT_PATTERNS = ['**/dev/**', '**/test/**', '**/bench/**'];
const ROUTES = '**/*.routes.js';
const SERVICES = '**/*.service.js';
const SQL_STATEMENTS = '**/db/statements.js';

/** A directory of src/ imports only from the layers after its own. docs/architecture.md lists them. */
const LAYERS = [
  ['realtime', 'jobs', 'adapters'],
  ['middleware'],
  ['modules/account', 'modules/moderation', 'modules/health'],
  ['modules/bookmarks', 'modules/cpd'],
  ['modules/posts'],
  ['modules/queries', 'modules/hub', 'modules/members'],
  ['modules/databank', 'modules/help-requests'],
  ['modules/categories', 'modules/conditions', 'modules/notifications', 'modules/search'],
  ['modules/auth'],
  ['modules/users', 'modules/audit', 'modules/rate-limits'],
  ['db', 'text'],
  ['common'],
];

const LAYER_ZONES = LAYERS.flatMap((directories, index) =>
  directories.map((directory) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...LAYERS.slice(index + 1).flat()],
    message: `src/${directory} may import only from the layers after it in eslint.config.js.`,
  })),
);

// A directory that LAYERS omits may import nothing, so that a new module must be given a layer.
const UNLISTED_ZONE = {
  target: 'src',
  from: 'src',
  message: 'Add this directory to LAYERS in eslint.config.js.',
};

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { zones, basePath: import.meta.dirname }] };
}

function restrictImports(files, layerPatterns) {
  const patterns = [...NON_PRODUCT_PATTERNS, ...layerPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['src/*/**'], rules: restrictPaths([UNLISTED_ZONE]) },
  { files: LAYER_ZONES.map(({ target }) => `${target}/**`), rules: restrictPaths(LAYER_ZONES) },
  // Imports run one way: routes -> services -> repositories. Routes and services hold no SQL.
  restrictImports(['src/**', 'scripts/**'], [ROUTES]),
  restrictImports(['src/routes.js'], []),
  restrictImports(['src/**/*.{routes,service}.js'], [ROUTES, SQL_STATEMENTS]),
  restrictImports(['src/**/*.repository.js', 'src/db/**'], [ROUTES, SERVICES]),
]);
