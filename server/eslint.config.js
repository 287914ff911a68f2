import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const NON_PRODUCT_PATTERNS = ['**/dev/**', '**/test/**', '**/bench/**'];
const ROUTES = '**/*.routes.js';
const SERVICES = '**/*.service.js';
const SQL_STATEMENTS = '**/db/statements.js';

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
  // Imports run one way: routes -> services -> repositories. Routes and services hold no SQL.
  restrictImports(['src/**', 'scripts/**'], [ROUTES]),
  restrictImports(['src/routes.js'], []),
  restrictImports(['src/**/*.{routes,service}.js'], [ROUTES, SQL_STATEMENTS]),
  restrictImports(['src/**/*.repository.js', 'src/db/**'], [ROUTES, SERVICES]),
]);
