import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {buildNotification} from '../../../dev/testing/phoneSupport';
import {notifications} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const notification = buildNotification();
const LABELS = {
  channelName: 'Posts',
  actions: {
    approve: 'Approve',
    reconnect: 'Reconnect',
    post_anyway: 'Post anyway',
  },
};

const buildDetail = (actionId: string) => ({
  notification: {data: {notification: JSON.stringify(notification)}},
  pressAction: {id: actionId},
});

const subscribeToPresses = async (launchActionId?: string) => {
  library.getInitialNotification.mockResolvedValue(
    launchActionId ? buildDetail(launchActionId) : null,
  );
  const listener = jest.fn();
  notifications.subscribe(listener);
  await library.getInitialNotification.mock.results[0].value;
  const [emitEvent] = library.onBackgroundEvent.mock.calls[0];
  return {listener, emitEvent};
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])(
  'maps authorizationStatus=%d to %s',
  async (authorizationStatus, isGranted) => {
    library.requestPermission.mockResolvedValue({authorizationStatus});

    expect(await notifications.requestPermission()).toBe(isGranted);
  },
);

it('makes the button open the app on both platforms', async () => {
  await notifications.showNotification(notification, 'approve', LABELS);

  expect(library.setNotificationCategories.mock.calls[0][0][0]).toMatchObject({
    id: 'approve',
    actions: [{id: 'approve', foreground: true}],
  });
  expect(library.displayNotification.mock.calls[0][0]).toMatchObject({
    ios: {categoryId: 'approve'},
    android: {
      actions: [{pressAction: {id: 'approve', launchActivity: 'default'}}],
    },
  });
});

it.each([
  ['android', 'Q&amp;A &lt;b><br>Today'],
  ['ios', 'Q&A <b>\nToday'],
] as const)('shows markup as text on %s', async (platform, expectedBody) => {
  Platform.OS = platform;

  await notifications.showNotification(
    {...notification, body: 'Q&A <b>\nToday'},
    null,
    LABELS,
  );

  expect(library.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

it('reports a tap without an action', async () => {
  const {listener, emitEvent} = await subscribeToPresses();

  await emitEvent({type: EventType.PRESS, detail: buildDetail('default')});

  expect(listener.mock.calls).toEqual([[{notification, action: null}]]);
});

it('reports the press that launched the app', async () => {
  const {listener} = await subscribeToPresses('approve');

  expect(listener.mock.calls).toEqual([[{notification, action: 'approve'}]]);
});

it('ignores the event that repeats the launching press', async () => {
  const {listener, emitEvent} = await subscribeToPresses('approve');

  await emitEvent({
    type: EventType.ACTION_PRESS,
    detail: buildDetail('approve'),
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal', async () => {
  const {listener, emitEvent} = await subscribeToPresses();

  await emitEvent({type: EventType.DISMISSED, detail: buildDetail('default')});

  expect(listener).not.toHaveBeenCalled();
});
