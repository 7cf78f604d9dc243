/** Packages that ship ES modules, TypeScript, Flow or JSX, which Jest has to compile. */
const UNCOMPILED_PACKAGES = [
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

const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
const TYPESCRIPT_PARSER = { syntax: 'typescript', tsx: true };

/** Jest reloads every module for each test file, so the code under test imports on first use. */
const LAZY_IMPORTS = { patterns: ['.'] };

/** SWC replaces the presets' Babel, which is several times slower on a cold cache. */
function createTransformOptions(inlinedEnv = {}) {
  function createTransform(parser, { lazy = LAZY_IMPORTS, reactCompiler = false } = {}) {
    const transform = {
      react: { runtime: 'automatic' },
      reactCompiler,
      useDefineForClassFields: false,
      optimizer: { simplify: false, globals: { envs: inlinedEnv } },
    };
    const jsc = { target: 'es2022', parser, transform };
    return ['@swc/jest', { jsc, module: { type: 'commonjs', lazy } }];
  }

  return {
    transform: {
      '/node_modules/@?react-native/.*\\.js$': createTransform(FLOW_PARSER),
      '^(?!.*/node_modules/).*/(test|__tests__)/.*\\.tsx?$': createTransform(TYPESCRIPT_PARSER, {
        lazy: false,
      }),
      '^(?!.*/node_modules/).*/src/.*\\.tsx?$': createTransform(TYPESCRIPT_PARSER, {
        reactCompiler: true,
      }),
      '\\.(m?js|tsx?)$': createTransform(TYPESCRIPT_PARSER),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

function createAppProject({ displayName, platform, otherPlatform }) {
  return {
    ...createTransformOptions({ EXPO_OS: JSON.stringify(platform) }),
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    // Metro uses these sources too. The CommonJS builds load every component.
    moduleNameMapper: {
      '^(react-native-(paper|svg|gesture-handler))$': '<rootDir>/node_modules/$1/src',
    },
    // A global is slow to read in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/seed.ts', '<rootDir>/test/setup/native.ts'],
  };
}

const nodeOptions = {
  ...createTransformOptions(),
  testEnvironment: 'node',
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['<rootDir>/test/setup/seed.ts'],
};

module.exports = {
  maxWorkers: '100%',
  // With a cold cache, a worker's first test also compiles the app and its libraries.
  testTimeout: 180_000,
  projects: [
    createAppProject({ displayName: 'app', platform: 'ios', otherPlatform: 'android' }),
    createAppProject({ displayName: 'android', platform: 'android', otherPlatform: 'ios' }),
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/(domain|server|map-page|dev)/**/*.test.ts'],
    },
    {
      ...nodeOptions,
      displayName: 'data',
      globalSetup: '<rootDir>/test/data/globalSetup.ts',
      testMatch: ['<rootDir>/test/data/**/*.test.ts'],
    },
  ],
};
