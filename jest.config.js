module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@react-navigation|@fortawesome/react-native|nativewind|@reduxjs|react-redux|immer|uuid|yaml))',
  ],
  // With an empty cache, a file's first test also pays for transforming React Native.
  testTimeout: 120000,
};
