import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const NON_PRODUCT_PATTERNS = ['**/dev/**', '**/test/**', '**/bench/**'];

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
  // Imports run one way: routes -> services -> repositories.
  restrictImports(['src/**', 'scripts/**'], []),
  restrictImports(['src/**/*.service.js'], ['**/*.routes.js']),
  restrictImports(['src/**/*.repository.js'], ['**/*.routes.js', '**/*.service.js']),
]);
