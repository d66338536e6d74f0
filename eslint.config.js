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

const LAYERS_WITH_ROUTE_TYPES = ['screens', 'features'];

const LAYER_ZONES = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: LAYERS_WITH_ROUTE_TYPES.includes(layer) ? ['./routeTypes.ts'] : [],
  })),
);

/** The only hooks that a shared component may use. */
const HOOKS_WITHOUT_STORE_ACCESS = [
  './useAnnouncement.ts',
  './useDeviceViews.ts',
  './useIsLargeText.ts',
  './useServices.ts',
];
const STORE_MESSAGE = 'A shared component takes its data as props, not from the store.';

/** A file in `target` must not import a file in `from`. */
const IMPORT_ZONES = [
  ...LAYER_ZONES,
  { target: './src', from: './src/App.tsx' },
  { target: './src/theme', from: './src', except: ['./theme'] },
  { target: './src/domain', from: './src/theme' },
  { target: './src/components', from: './src/state', message: STORE_MESSAGE },
  {
    target: './src/components',
    from: './src/hooks',
    except: HOOKS_WITHOUT_STORE_ACCESS,
    message: STORE_MESSAGE,
  },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './bench', './scripts'],
  },
  {
    target: [
      './src/*.{ts,tsx}',
      './src/!(services)/**/*',
      './src/services/*.ts',
      './{bench,dev,scripts}/**/*',
      './test/{builders,fakes}/*.ts',
    ],
    from: './src/services/native',
    message: 'Only index.ts and the tests of an adapter import src/services/native.',
  },
];

const DEVICE_MESSAGE = 'Only src/services/native imports a device library.';
const DEVICE_LIBRARIES = {
  group: [
    'expo',
    'expo-*',
    '!expo-status-bar',
    'react-native-mmkv',
    'react-native-nitro-modules',
    'react-native-device-activity',
    '@react-native-community/datetimepicker',
    '**/modules/**',
  ],
  message: DEVICE_MESSAGE,
};
const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'NativeModules', 'Vibration'],
  message: DEVICE_MESSAGE,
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
      curly: ['error', 'multi-line'],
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
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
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
        { selector: 'ImportExpression', message: 'A dynamic import bypasses the import rules.' },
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
      'no-restricted-imports': [
        'error',
        { paths: [DATE_FNS_INDEX, DEVICE_APIS], patterns: [DEVICE_LIBRARIES] },
      ],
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
