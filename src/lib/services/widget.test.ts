import {runBackgroundFetch} from '../../../dev/testing/phoneSupport';
import {startTestRuntime} from '../../../dev/testing/startTestRuntime';
import {clearSession} from './session';

const UPCOMING_POSTS = {
  results: [
    {
      id: 'post-1',
      scheduledAt: '2027-01-11T08:00:00Z',
      timezone: 'Europe/Berlin',
      brandName: 'Nordlicht',
      network: 'instagram',
      firstLine: 'One page is enough.',
    },
  ],
};

const startWithWidget = async () => {
  const testRuntime = await startTestRuntime({
    routes: {'GET /upcoming-posts': UPCOMING_POSTS},
  });
  await runBackgroundFetch(testRuntime.controls);
  const getContent = () =>
    testRuntime.controls.listEvents('widgetContent').at(-1);
  return {...testRuntime, getContent};
};

it('hands each post’s time, channel, first line and link to the widget', async () => {
  const {getContent} = await startWithWidget();

  expect(getContent()).toHaveProperty('posts', [
    {
      timestampMs: Date.UTC(2027, 0, 11, 8),
      timeLabel: 'Mon, 11 Jan · 09:00',
      channelLabel: 'Instagram · Nordlicht',
      firstLine: 'One page is enough.',
      url: 'weekvoice://posts/post-1?workspaceId=workspace-1',
    },
  ]);
});

it('keeps the content while offline', async () => {
  const {controls, getContent} = await startWithWidget();

  controls.setValue('isOnline', false);
  await runBackgroundFetch(controls);

  expect(getContent()).toHaveProperty('posts.length', 1);
});

it('clears the content at sign-out', async () => {
  const {runtime, getContent} = await startWithWidget();

  await runtime.store.dispatch(clearSession());

  expect(getContent()).toBeNull();
});

it('discards a response that arrives after sign-out', async () => {
  const {runtime, server, controls, getContent} = await startWithWidget();
  server.routes['GET /upcoming-posts'] = async () => {
    await runtime.store.dispatch(clearSession());
    return UPCOMING_POSTS;
  };

  await runBackgroundFetch(controls);

  expect(getContent()).toBeNull();
});
