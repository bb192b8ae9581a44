import type {Notification} from '../../lib/api/generatedApi';
import type {Unsubscribe} from './core';

export type NotificationAction = 'approve' | 'reconnect' | 'post_anyway';

export interface NotificationLabels {
  /** The name of the notification channel in Android's settings. */
  channelName: string;
  actions: Record<NotificationAction, string>;
}

export interface NotificationPress {
  notification: Notification;
  /** Null for a tap on the notification itself. */
  action: NotificationAction | null;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  showNotification: (
    notification: Notification,
    action: NotificationAction | null,
    labels: NotificationLabels,
  ) => Promise<void>;
  clearNotifications: () => Promise<void>;
  /** Reports each press once, including the one that launched the app. */
  subscribe: (listener: (press: NotificationPress) => void) => Unsubscribe;
}

/** `unavailable` means that the phone has neither biometrics nor a usable passcode. */
export type BiometricOutcome =
  'confirmed' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  confirmIdentity: (labels: {
    prompt: string;
    cancel: string;
    usePasscode: string;
  }) => Promise<BiometricOutcome>;
}

export interface BackgroundFetch {
  isAvailable: () => Promise<boolean>;
  /** The system runs `task` at most every 15 minutes. Call it while the bundle is loading. */
  registerTask: (task: () => Promise<void>) => void;
}

/** NextPostWidget.kt and WidgetContent.swift decode this format. */
export interface WidgetContent {
  heading: string;
  emptyMessage: string;
  /** Earliest first. The widget shows the first post whose `timestampMs` is in the future. */
  posts: {
    timestampMs: number;
    timeLabel: string;
    channelLabel: string;
    firstLine: string;
    url: string;
  }[];
}

export interface IncomingIdea {
  id: string;
  text: string;
  origin: 'share' | 'assistant';
}

/** Ideas from other apps and the assistant. They persist on the phone until they are removed. */
export interface IncomingIdeas {
  /** Returns the oldest idea first. */
  listIdeas: () => Promise<IncomingIdea[]>;
  removeIdea: (id: string) => Promise<void>;
  /** Calls `listener` once a share that opened the app has been stored. */
  subscribeToShares: (listener: () => void) => Unsubscribe;
}

export interface ReminderList {
  id: string;
  title: string;
}

export interface Reminders {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  getLists: () => Promise<ReminderList[]>;
  /** Returns no reminders without the permission, or when the list has been deleted. */
  getIncompleteReminders: (
    listId: string,
  ) => Promise<{id: string; title: string; notes: string}[]>;
}

export interface PhoneDevice {
  platform: 'ios' | 'android';
  notifications: Notifications;
  biometrics: Biometrics;
  backgroundFetch: BackgroundFetch;
  widget: {setContent: (content: WidgetContent | null) => void};
  incomingIdeas: IncomingIdeas;
  /** Null on Android, which has no system reminders store. */
  reminders: Reminders | null;
}
