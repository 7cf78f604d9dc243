const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const layout = require('./eslint.layout');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'map-page/html.js', 'test-results']),
  expo,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name=/^(useDeferredValue|(use|start)Transition)$/]',
          message: 'FlashList mutates its state during render, so an interrupted render breaks it.',
        },
      ],
    },
  },
  layout,
]);
