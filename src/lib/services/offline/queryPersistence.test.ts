import {buildUser, buildWorkspace} from '../../../../dev/testing/builders';
import {buildPost} from '../../../../dev/testing/postBuilders';
import {
  advanceTime,
  startQueueRuntime,
} from '../../../../dev/testing/startQueueRuntime';
import type {
  TestOptions,
  TestRuntime,
} from '../../../../dev/testing/startTestRuntime';
import {api} from '../../api/generatedApi';
import {clearSession, switchWorkspace} from '../session';
import {FALLBACK_DELAY_MS} from './queryPersistence';

const POST = buildPost();
const POST_ROUTE = 'GET /posts/post-1';
const WEEK = {startDate: '2027-01-11', endDate: '2027-01-17'};
const OFFLINE = {isOnline: false};

const startWithLoadedWeek = async (options: TestOptions = {}) => {
  const app = await startQueueRuntime({
    routes: {'GET /posts': {results: [POST]}, [POST_ROUTE]: POST},
    ...options,
  });
  await app.dispatch(api.endpoints.listPosts.initiate(WEEK));
  await advanceTime(100);
  return app;
};

const loadPost = async ({runtime: {store}}: TestRuntime, durationMs = 0) => {
  const {initiate, select} = api.endpoints.getPost;
  store.dispatch(initiate({postId: POST.id}));
  await advanceTime(durationMs);
  return select({postId: POST.id})(store.getState()).data;
};

beforeEach(() => jest.useFakeTimers());

it('restores the user after a restart while offline', async () => {
  const {storage} = await startWithLoadedWeek();

  const {runtime} = await startQueueRuntime({storage, controlValues: OFFLINE});

  expect(runtime.store.getState().session.user?.id).toBe('user-1');
});

it('has the full text of a post of the week that was never opened', async () => {
  const {storage} = await startWithLoadedWeek();

  const app = await startQueueRuntime({storage, controlValues: OFFLINE});

  expect(await loadPost(app)).toEqual(POST);
});

it('does not prefetch an unchanged post again', async () => {
  const {storage} = await startWithLoadedWeek();

  const {server} = await startWithLoadedWeek({storage});

  expect(server.listRequests(POST_ROUTE)).toEqual([]);
});

it('shows the stored post while the server does not answer', async () => {
  const app = await startWithLoadedWeek();
  app.server.routes[POST_ROUTE] = () => new Promise(() => undefined);

  expect(await loadPost(app, FALLBACK_DELAY_MS)).toEqual(POST);
});

it('does not show a stored post that the server has deleted', async () => {
  const app = await startWithLoadedWeek();
  delete app.server.routes[POST_ROUTE];

  expect(await loadPost(app, FALLBACK_DELAY_MS)).toBeUndefined();
});

it('does not show the stored post of another workspace', async () => {
  const app = await startWithLoadedWeek({
    user: buildUser({
      workspaces: [buildWorkspace(), buildWorkspace({id: 'workspace-2'})],
    }),
  });
  await app.setOnline(false);

  app.dispatch(switchWorkspace('workspace-2'));

  expect(await loadPost(app)).toBeUndefined();
});

it('removes the stored responses at sign-out', async () => {
  const {storage, dispatch} = await startWithLoadedWeek();
  await dispatch(clearSession());
  await advanceTime();

  const app = await startQueueRuntime({storage});
  await app.setOnline(false);

  expect(await loadPost(app)).toBeUndefined();
});
