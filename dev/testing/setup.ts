import {configure} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';

// The mocks that these two libraries ship load several hundred files in each test file.
jest.mock('react-native-reanimated', () => ({
  View: require('react-native').View,
  useReducedMotion: () => true,
  useSharedValue: () => ({set: () => {}}),
  withRepeat: () => {},
  withTiming: () => {},
}));
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: ({children}: PropsWithChildren) => children,
  GestureHandlerRootView: require('react-native').View,
  usePanGesture: () => {},
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));
// react-native-modal uses InteractionManager, which logs a deprecation warning.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// With an empty cache, a `findBy` query also waits while a lazily imported module is transformed.
configure({asyncUtilTimeout: 10_000});

// The store notifies its subscribers in an animation frame, which must not outlive the test file.
afterAll(async () => {
  jest.useRealTimers();
  await new Promise(requestAnimationFrame);
});
