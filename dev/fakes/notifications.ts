import {createEmitter} from '../../src/lib/helpers/emitter';
import {readJson, writeJson} from '../../src/lib/helpers/jsonStorage';
import type {KeyValueStorage} from '../../src/types/device/core';
import type {
  NotificationPress,
  Notifications,
} from '../../src/types/device/phone';
import type {DeviceControls} from './DeviceControls';

const LAUNCH_PRESS_KEY = 'fake:launchPress';

export const createFakeNotifications = (
  controls: DeviceControls,
  storage: KeyValueStorage,
): Notifications => {
  const permission = controls.addSelect(
    'notificationPermission',
    'Notification permission',
    ['granted', 'granted on request', 'denied'],
  );
  const isColdStart = controls.addToggle(
    'isColdStart',
    'Deliver a notification press after a reload',
    false,
  );
  const presses = createEmitter<NotificationPress>();
  let drawerEntries: NotificationPress[] = [];

  /** Presses the newest notification whose title or body contains `text`. */
  const pressNotification = async (text: string, isButton: boolean) => {
    const pressedEntry = drawerEntries.find(({notification: {title, body}}) =>
      `${title} ${body}`.includes(text),
    );
    if (!pressedEntry) {
      return;
    }
    drawerEntries = drawerEntries.filter(entry => entry !== pressedEntry);
    const press = isButton ? pressedEntry : {...pressedEntry, action: null};
    if (isColdStart.getValue()) {
      await writeJson(storage, LAUNCH_PRESS_KEY, press);
    } else {
      presses.emit(press);
    }
  };

  const emitLaunchPress = async () => {
    const press = await readJson<NotificationPress | null>(
      storage,
      LAUNCH_PRESS_KEY,
      null,
    );
    if (press) {
      presses.emit(press);
      await storage.removeItem(LAUNCH_PRESS_KEY);
    }
  };

  controls.addAction(
    'notificationTap',
    'Tap the newest notification containing',
    text => pressNotification(text, false),
  );
  controls.addAction('notificationButton', 'Press its button instead', text =>
    pressNotification(text, true),
  );

  const hasPermission = async () => permission.getValue() === 'granted';

  return {
    hasPermission,
    requestPermission: () => {
      controls.recordEvent('notificationPermissionRequested', true);
      if (permission.getValue() === 'granted on request') {
        controls.setValue('notificationPermission', 'granted');
      }
      return hasPermission();
    },
    showNotification: async (notification, action, labels) => {
      drawerEntries.unshift({notification, action});
      controls.recordEvent('shownNotification', {
        title: notification.title,
        body: notification.body,
        button: action && labels.actions[action],
      });
    },
    clearNotifications: async () => {
      drawerEntries = [];
    },
    subscribe: listener => {
      emitLaunchPress();
      return presses.subscribe(listener);
    },
  };
};
