import {Platform} from 'react-native';
import type {PhoneDevice} from '../../types/device/phone';
import {backgroundFetch} from './backgroundFetch';
import {biometrics} from './biometrics';
import {listIdeas, removeIdea} from './ideaFiles';
import {notifications} from './notifications';
import {subscribeToShares} from './shares';
import NativeReminders from './specs/NativeReminders';
import NativeWidget from './specs/NativeWidget';

export const createNativePhone = (): PhoneDevice => ({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  notifications,
  biometrics,
  backgroundFetch,
  widget: {
    setContent: content =>
      NativeWidget.setContent(content && JSON.stringify(content)),
  },
  incomingIdeas: {listIdeas, removeIdea, subscribeToShares},
  reminders: NativeReminders ?? null,
});
