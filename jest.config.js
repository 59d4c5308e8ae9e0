const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|uuid|immer|react-redux|@reduxjs)/)',
  ],
};

// The preset resolves modules for iOS. Screen tests run a second time, resolved for Android.
module.exports = {
  // A file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/*Screen.test.tsx'],
    },
  ],
};
