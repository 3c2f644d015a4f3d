// A layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['controls'],
  ['hooks'],
  ['context'],
  ['controllers'],
  ['store', 'api'],
  ['core'],
  ['themes', 'utils'],
];
const FEATURES = require('node:fs').readdirSync(`${__dirname}/src/features`);

// Node and Chromium have these, so neither Jest nor the preview would notice their use.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'formatToParts' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/]' +
  '[object.arguments.length=0][property.name!="next"]';

const getLayerPath = name => `./src/${name}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getLayerPath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getLayerPath),
}));
const featureZones = FEATURES.map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const entryPointZones = [
  {
    target: [...LAYERS.flat().map(getLayerPath), './App.js', './dev'],
    from: './src/services',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2021: true },
  ignorePatterns: ['build/', 'server/', 'vendor/', 'src/api/schema.d.ts'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {
      node: { extensions: ['.js', '.android.js', '.ios.js'] },
    },
  },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'no-undef': 'error',
    'import/default': 'error',
    'import/named': 'error',
    'import/namespace': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    // The resolver does not read the "exports" field of these packages.
    'import/no-unresolved': ['error', { ignore: ['/static$', '^d3-', '^qr'] }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...layerZones, ...featureZones, ...entryPointZones],
      },
    ],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.js', './index.js'],
      rules: {
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector: ITERATOR_HELPER_SELECTOR,
            message: 'Hermes has no iterator helpers.',
          },
        ],
      },
      globals: { atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
    },
    {
      files: ['benchmarks/**', 'dev/**', 'scripts/**', 'test/**'],
      env: { browser: true, jest: true, node: true },
    },
  ],
};
