module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: './test/support/SkiaEnvironment.js',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  moduleNameMapper: {
    // Metro loads the source. In the compiled copy, Babel misses some gesture callbacks' worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    './test/support/mockNativeLibraries.js',
    './test/support/filterLibraryNotices.js',
  ],
  setupFilesAfterEnv: ['./test/support/setUpFakeClock.js'],
  // A global lookup is slow in Jest's sandbox, and the simulator's inner loops make many.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Uint8Array', 'DataView'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@shopify/react-native-skia|uilib-native|wix-react-native|@ant-design|@reduxjs|immer|react-redux|nanoevents))',
  ],
  fakeTimers: {enableGlobally: true},
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // Screen tests transform the whole app on first use when the cache is cold.
  testTimeout: 120000,
};
