import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribeToKeyboard = (listener: () => void) => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const getKeyboardHeight = (): number =>
  Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

/** Unlike KeyboardAvoidingView, it also knows of a keyboard that opened before the caller mounted. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
