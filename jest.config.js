const UNCOMPILED_PACKAGES =
  '@?react-native|@notifee|@react-navigation|@fortawesome/react-native|react-redux|immer|uuid|yaml';

// Omits NativeWind's preset, which applies no class under Jest. The profile is that of a release.
const createBabelTransform = presetOptions => [
  'babel-jest',
  {
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        {unstable_transformProfile: 'hermes-stable', ...presetOptions},
      ],
    ],
  },
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testPathIgnorePatterns: ['<rootDir>/dev/benchmark'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transform: {
    // With lazy imports, a test transforms and loads only the parts of a library that it uses.
    'node_modules/.+\\.(js|ts|tsx)$': createBabelTransform({
      lazyImportExportTransform: true,
    }),
    '^.+\\.(js|ts|tsx)$': createBabelTransform({}),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES}))`,
    '/(lib/commonjs|Renderer/implementations)/.+\\.js$',
  ],
  // With an empty cache, a file's first test also pays for transforming React Native.
  testTimeout: 120000,
};
