import {ErrorResponse} from '../../../dev/testing/fakeServer';
import {
  buildNotification,
  runBackgroundFetch,
} from '../../../dev/testing/phoneSupport';
import {
  startTestRuntime,
  type TestOptions,
} from '../../../dev/testing/startTestRuntime';
import {api} from '../api/generatedApi';
import {MAX_BURST_COUNT} from './NotificationPresenter';

const notification = buildNotification();

const startAndFetch = async (options: TestOptions = {}) => {
  const testRuntime = await startTestRuntime({
    routes: {'GET /notifications': {results: [notification]}},
    ...options,
  });
  await runBackgroundFetch(testRuntime.controls);
  return testRuntime;
};

it('shows a missed notification with its button', async () => {
  const {controls} = await startAndFetch();

  expect(controls.listEvents('shownNotification')).toEqual([
    {title: notification.title, body: notification.body, button: 'Approve'},
  ]);
});

it('shows a notification once when it arrives live and in a fetch', async () => {
  const {controls, server} = await startAndFetch({routes: {}});
  server.routes['GET /notifications'] = {results: [notification]};

  server.sendLiveEvent({type: 'notification', notification});
  await runBackgroundFetch(controls);

  expect(controls.listEvents('shownNotification')).toHaveLength(1);
});

it('does not repeat a notification after a restart', async () => {
  const {runtime} = await startAndFetch();

  const {controls} = await startAndFetch({storage: runtime.device.storage});

  expect(controls.listEvents('shownNotification')).toEqual([]);
});

it('shows only the newest notifications of a backlog, oldest first', async () => {
  const results = Array.from({length: MAX_BURST_COUNT + 5}, (_, index) =>
    buildNotification({id: `id-${index}`, title: `Title ${index}`}),
  );
  const {controls} = await startAndFetch({
    routes: {'GET /notifications': {results}},
  });
  await runBackgroundFetch(controls);

  expect(controls.listEvents('shownNotification')).toMatchObject(
    results
      .slice(0, MAX_BURST_COUNT)
      .map(({title}) => ({title}))
      .reverse(),
  );
});

it('asks for the permission once', async () => {
  const {controls} = await startAndFetch({
    controlValues: {notificationPermission: 'denied'},
  });
  await runBackgroundFetch(controls);

  expect(controls.listEvents('notificationPermissionRequested')).toHaveLength(
    1,
  );
});

it('does not ask for the permission in the background', async () => {
  const {controls} = await startAndFetch({
    controlValues: {notificationPermission: 'denied', isForeground: false},
  });

  expect(controls.listEvents('notificationPermissionRequested')).toEqual([]);
});

it('asks for the permission after the first submission', async () => {
  const {controls, runtime} = await startAndFetch({
    controlValues: {notificationPermission: 'granted on request'},
    routes: {'POST /posts/post-1/submit': {}},
  });
  expect(controls.listEvents('notificationPermissionRequested')).toEqual([]);

  await runtime.store.dispatch(
    api.endpoints.submitPost.initiate({
      postId: 'post-1',
      reviewedRevisionRequest: {revision: 1},
    }),
  );
  await runBackgroundFetch(controls);

  expect(controls.listEvents('notificationPermissionRequested')).toHaveLength(
    1,
  );
});

it('shows a withheld notification once the permission is granted', async () => {
  const {controls} = await startAndFetch({
    controlValues: {notificationPermission: 'denied'},
  });
  expect(controls.listEvents('shownNotification')).toEqual([]);

  controls.setValue('notificationPermission', 'granted');
  await runBackgroundFetch(controls);

  expect(controls.listEvents('shownNotification')).toHaveLength(1);
});

it('registers the device once', async () => {
  const {controls, server} = await startAndFetch({
    routes: {'POST /devices': null},
  });
  await runBackgroundFetch(controls);

  expect(server.listRequests('POST /devices')).toMatchObject([
    {body: {token: expect.any(String), deviceName: 'Preview'}},
  ]);
});

it('repeats a failed registration with the same token', async () => {
  const {controls, server} = await startAndFetch({
    routes: {'POST /devices': new ErrorResponse(429, 'rate_limited')},
  });
  await runBackgroundFetch(controls);

  const [firstRequest, secondRequest] = server.listRequests('POST /devices');
  expect(secondRequest.body).toEqual(firstRequest.body);
});
