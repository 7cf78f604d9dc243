const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const layout = require('./eslint.layout');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'map-page/html.js', 'test-results']),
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
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'react-native-paper',
          importNames: ['Text', 'Button', 'IconButton'],
          message: 'Import it from shared/ui, where it costs less to render.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    // The transitions in these files render no mounted list.
    ignores: ['**/{BelowFold.tsx,DeferredMount.tsx,PlantMap.tsx,useHeaderActions.ts}'],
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
  {
    files: ['test/browser/**/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'page',
          property: 'getByTestId',
          message: 'It also matches covered screens, before the top one has mounted. Use getOnTop.',
        },
      ],
    },
  },
  layout,
]);
