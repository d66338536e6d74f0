const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'state',
  'services',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: higherLayer === 'navigation' ? ['./routeTypes.ts'] : [],
  })),
);

const DEVICE_LIBRARIES = {
  group: [
    'expo',
    'expo-*',
    '!expo-status-bar',
    'react-native-mmkv',
    'react-native-device-activity',
    '@react-native-community/datetimepicker',
    '**/modules/**',
  ],
  message: 'Only src/services/native imports a device library.',
};
const DATE_FNS_INDEX = {
  name: 'date-fns',
  message: 'Import by subpath (date-fns/addDays): the index bundles every function.',
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Daymark makes no network request.';

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'targets', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: [DATE_FNS_INDEX] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/theme', from: './src', except: ['./theme'] },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
            {
              target: [
                './src/*.tsx',
                './src/!(services)/**/*',
                './src/services/*.ts',
                './dev/**/*',
              ],
              from: './src/services/native',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(sendHttpRequest|expo.fetch)$/]', message: NETWORK_MESSAGE },
        {
          selector:
            "CallExpression[callee.property.name='takePictureAsync']:not(:has(Property[key.name='pictureRef'][value.value=true]))",
          message: 'takePictureAsync writes a file unless pictureRef is true.',
        },
        {
          selector: 'MemberExpression[property.name=/^(savePictureAsync|recordAsync)$/]',
          message: 'Camera frames are never written to disk.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [DATE_FNS_INDEX], patterns: [DEVICE_LIBRARIES] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX], patterns: [DEVICE_LIBRARIES, { group: ['react', 'react-*'] }] },
      ],
    },
  },
]);
