const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['__tests__/**', 'e2e/**', 'bench/**', 'jest.setup.js'];

/** From the top down. A directory imports only from itself and from the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['db', 'templates', 'api', 'adapters'],
  ['domain', 'locales'],
];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: `Imports point one way: ${LAYERS.map((directories) => directories.join(', ')).join(' → ')}.`,
  })),
  {
    target: [...toPaths(LAYERS.flat().filter((directory) => directory !== 'adapters')), './adapters/*.ts'],
    from: './adapters/device',
    message: 'Only entry points import the device adapters.',
  },
  {
    target: [...toPaths(LAYERS.flat()), './index.ts'],
    from: toPaths(['dev', '__tests__', 'e2e', 'bench', 'scripts']),
    message: 'The release must work without development code.',
  },
];

// Metro does not remove unused exports, so these index modules would be bundled whole.
const INDEX_MODULES = ['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: `Import from a subpath of ${name}.`,
}));

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'DisplayNames', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'output', 'server', 'drizzle', 'android', 'ios', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js', 'scripts/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': ['error', { paths: INDEX_MODULES }],
      'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: INDEX_MODULES,
          patterns: [
            { regex: '^(react|react-native|expo(-.+)?|drizzle-orm)(/|$)', message: 'domain/ holds pure rules.' },
          ],
        },
      ],
    },
  },
  {
    // These rules guard what Metro bundles, and this code runs in Node.
    files: ['dev/printing/**', 'dev/scripts/**', 'scripts/**', ...TEST_FILES],
    rules: {
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      'no-restricted-properties': 'off',
    },
  },
]);
