const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Forbids the files to import from the named folders of this project. */
const keepOut = (files, folders) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\.?/)+(${[...folders, 'dev', 'test', 'bench'].join('|')})/`,
            message: 'Imports run screens → services → domain ← server, never into dev/ or test/.',
          },
        ],
      },
    ],
    'no-restricted-globals': [
      'error',
      { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'map-page/html.js', 'test-results']),
  expo,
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
  keepOut(['index.ts', 'src/**'], ['server']),
  keepOut(['src/services/**', 'src/theme/**'], ['server', 'screens']),
  keepOut(['domain/**'], ['src', 'server', 'map-page']),
  keepOut(['server/**'], ['src', 'map-page']),
  keepOut(['map-page/**'], ['src', 'server']),
]);
