/** Packages that ship ES modules or JSX, which Jest has to compile. */
const uncompiled = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@rapideditor',
  'd3-',
  'internmap',
  'polylabel',
  'tinyqueue',
];
const transformIgnorePatterns = [`/node_modules/(?!${uncompiled.join('|')})`];

const onNode = {
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': 'babel-jest' },
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/test/setup/seed.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      transformIgnorePatterns: [...transformIgnorePatterns, '/plugin/', '/babel-preset'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/seed.ts', '<rootDir>/test/setup/native.ts'],
    },
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/(domain|server|map-page|dev)/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'data',
      globalSetup: '<rootDir>/test/data/globalSetup.ts',
      testMatch: ['<rootDir>/test/data/**/*.test.ts'],
    },
  ],
};
