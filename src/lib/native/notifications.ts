import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type EventDetail,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import palette from '../../styles/palette.json';
import type {
  NotificationAction,
  NotificationLabels,
  Notifications,
} from '../../types/device/phone';
import type {Notification} from '../api/generatedApi';

const CHANNEL_ID = 'updates';
// Notifee's name for a tap on the notification itself, the main activity and the system sound.
const DEFAULT = 'default';

const isAuthorized = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, Notifee parses texts as HTML, and they quote posts and clients' comments. */
const formatText = (text: string): string =>
  Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;

/** Each call does nothing on the other platform. Repeating it applies a change of language. */
const registerLabels = async ({channelName, actions}: NotificationLabels) => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: DEFAULT,
  });
  await notifee.setNotificationCategories(
    Object.entries(actions).map(([id, title]) => ({
      id,
      actions: [{id, title, foreground: true, authenticationRequired: true}],
    })),
  );
};

export const notifications: Notifications = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),

  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),

  showNotification: async (notification, action, labels) => {
    const {id, title, body} = notification;
    await registerLabels(labels);
    await notifee.displayNotification({
      id,
      title: formatText(title),
      body: formatText(body),
      data: {notification: JSON.stringify(notification)},
      ios: {sound: DEFAULT, ...(action && {categoryId: action})},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palette.light.primary,
        pressAction: {id: DEFAULT, launchActivity: DEFAULT},
        ...(body && {
          style: {type: AndroidStyle.BIGTEXT, text: formatText(body)},
        }),
        ...(action && {
          actions: [
            {
              title: labels.actions[action],
              pressAction: {id: action, launchActivity: DEFAULT},
            },
          ],
        }),
      },
    });
  },

  clearNotifications: () => notifee.cancelAllNotifications(),

  subscribe: listener => {
    // A press that launches the app arrives both as an event and as the initial notification.
    const pressedIds = new Set<string>();

    const handlePress = async (detail: EventDetail | null) => {
      const json = detail?.notification?.data?.notification;
      if (typeof json !== 'string') {
        return;
      }
      const notification: Notification = JSON.parse(json);
      if (pressedIds.has(notification.id)) {
        return;
      }
      pressedIds.add(notification.id);
      const actionId = detail?.pressAction?.id ?? DEFAULT;
      listener({
        notification,
        action: actionId === DEFAULT ? null : (actionId as NotificationAction),
      });
      // Android leaves a notification in the drawer after a press on its button.
      await notifee.cancelNotification(notification.id);
    };

    const handleEvent = async ({type, detail}: Event) => {
      if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
        await handlePress(detail);
      }
    };

    notifee.onBackgroundEvent(handleEvent);
    notifee.getInitialNotification().then(handlePress);
    return notifee.onForegroundEvent(handleEvent);
  },
};
