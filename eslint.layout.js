const { readdirSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIR = path.dirname(require.resolve('./package.json'));

/** The subdirectories of each key, lowest layer first. A layer imports only the layers before it. */
const LAYERS = {
  domain: [
    'util',
    'model',
    'dataset',
    'format',
    'emissions',
    'timeline',
    'query',
    'citation',
    'export',
    'map',
    'owners',
    'outlook',
    'search',
    'grid',
    'saved',
    'rankings',
  ],
  server: ['dataset', 'grid', 'routes'],
  'server/dataset': [
    'util',
    'geo',
    'table',
    'registries',
    'read',
    'companies',
    'plants',
    'co2',
    'checks',
  ],
  src: ['theme', 'services', 'screens'],
  'src/screens/shared': [
    'ui',
    'navigation',
    'charts',
    'share',
    'plant',
    'saved',
    'grid',
    'rankings',
    'area',
  ],
};

/** The top-level directories that each shipped directory must not import. */
const FORBIDDEN_IMPORTS = {
  'index.ts': ['server'],
  src: ['server'],
  domain: ['src', 'server', 'map-page'],
  server: ['src', 'map-page'],
  'map-page': ['src', 'server'],
};

function listEntries(directory) {
  return readdirSync(path.join(PROJECT_DIR, directory)).filter((name) => name !== '__tests__');
}

/** Lets `directory/name` import only itself and `allowedNames` from `directory`. */
function createZone(directory, name, allowedNames) {
  const except = [...new Set([name, ...allowedNames])];
  return {
    target: `${directory}/${name}`,
    from: directory,
    except,
    message: `In ${directory}/, ${name} may import only: ${except.join(', ')}.`,
  };
}

const isDirectoryName = (name) => path.extname(name) === '';

const layerZones = Object.entries(LAYERS).flatMap(([directory, layers]) => {
  const entries = listEntries(directory);
  const fileNames = entries.filter((name) => !isDirectoryName(name));
  return entries.filter(isDirectoryName).map((name) => {
    if (!layers.includes(name)) throw new Error(`Add ${directory}/${name} to LAYERS`);
    return createZone(directory, name, [...layers.slice(0, layers.indexOf(name)), ...fileNames]);
  });
});

const routeZones = listEntries('src/screens')
  .filter(isDirectoryName)
  .map((name) => createZone('src/screens', name, ['shared']));

const runtimeZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, 'dev', 'test', 'bench'],
  message: 'Imports run screens → services → domain ← server, never into dev/, test/ or bench/.',
}));

const uiZone = {
  target: 'src/screens/shared/ui',
  from: ['domain', 'src/services'],
  message: 'ui/ imports neither domain nor services.',
};

module.exports = [
  {
    files: ['index.ts', '{src,domain,server,map-page}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: PROJECT_DIR, zones: [...layerZones, ...routeZones, ...runtimeZones, uiZone] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'domain/ has no React and no I/O.' }] },
      ],
    },
  },
];
