import {configure} from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));

// With an empty cache, a `findBy` query also waits while a lazily imported module is transformed.
configure({asyncUtilTimeout: 10_000});
