const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const layout = require('./eslint.layout');

const APP_FILES = ['src/App.tsx', 'src/{screens,services,theme}/**'];

const UNCHECKED_INDEX_IN_CALLBACK = {
  selector: ':function :function MemberExpression[optional=false][object.property.type=Literal]',
  message: 'React Compiler reads `items[0].key` during render, even if the callback never runs.',
};

const TRANSITION_IMPORT = {
  selector: 'ImportSpecifier[imported.name=/^(useDeferredValue|(use|start)Transition)$/]',
  message: 'FlashList mutates its state during render, so an interrupted render breaks it.',
};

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
    files: APP_FILES,
    rules: {
      'no-restricted-syntax': ['error', UNCHECKED_INDEX_IN_CALLBACK],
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
    files: APP_FILES,
    // The transitions in these files render no mounted list.
    ignores: [
      '**/{BelowFold,DeferredMount,OutlookScreen,PlantMap,RetirementSummary}.tsx',
      '**/useHeaderActions.ts',
    ],
    rules: { 'no-restricted-syntax': ['error', UNCHECKED_INDEX_IN_CALLBACK, TRANSITION_IMPORT] },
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
