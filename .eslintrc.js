/** For each app directory, the other project directories that it may import. */
const ALLOWED_IMPORTS = {
  helpers: [],
  video: ['helpers'],
  scopes: ['helpers'],
  camera: ['helpers'],
  services: ['helpers', 'camera', 'video', 'scopes'],
  platform: ['helpers', 'camera', 'video', 'scopes', 'services'],
  store: ['helpers', 'camera', 'video', 'scopes', 'services'],
  components: ['helpers', 'camera', 'services', 'store'],
  views: [
    'helpers',
    'camera',
    'video',
    'scopes',
    'services',
    'store',
    'components',
  ],
  navigation: ['helpers', 'services', 'store', 'components', 'views'],
};
const APP_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const ALL_DIRECTORIES = [...APP_DIRECTORIES, 'dev', 'test', 'bench', 'scripts'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@sayem314/react-native-keep-awake',
  'camera-io',
  'react-native-ble-plx',
  'react-native-haptic-feedback',
  'react-native-nitro-modules',
  'react-native-orientation-locker',
  'react-native-permissions',
  'react-native-tcp-socket',
  'react-native-wifi-reborn',
];
const NAVIGATION_LIBRARIES = ['react-native-navigation'];
const UI_LIBRARIES = ['react', 'react-*', '@reduxjs/*', 'redux*', '@shopify/*'];

const restrictLibraries = (directories, patterns) => ({
  files: directories.map(directory => `${directory}/**/*.{ts,tsx}`),
  excludedFiles: TEST_FILES,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const createImportZone = directory => ({
  target: directory,
  from: ALL_DIRECTORIES.filter(
    other => other !== directory && !ALLOWED_IMPORTS[directory].includes(other),
  ),
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['build/', '**/generated/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXExpressionContainer > Literal[value=" "], JSXText[value=/^ +$/]',
        message: 'A space outside Text is an error on a phone.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      // These directories read and write bit fields and packed pixels.
      files: ['camera/osmo/**', 'video/**', 'scopes/**', 'test/**', 'bench/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: APP_DIRECTORIES.map(directory => `${directory}/**/*.{ts,tsx}`),
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {zones: APP_DIRECTORIES.map(createImportZone)},
        ],
        // tsc knows the browser's and Node's globals for dev/; Hermes has none of these.
        'no-restricted-globals': [
          'error',
          'Buffer',
          'TextDecoder',
          'document',
          'window',
        ],
      },
    },
    restrictLibraries(APP_DIRECTORIES, [
      ...DEVICE_LIBRARIES,
      ...NAVIGATION_LIBRARIES,
    ]),
    restrictLibraries(['platform'], NAVIGATION_LIBRARIES),
    restrictLibraries(['navigation'], DEVICE_LIBRARIES),
    restrictLibraries(['camera'], [...DEVICE_LIBRARIES, ...UI_LIBRARIES]),
  ],
};
