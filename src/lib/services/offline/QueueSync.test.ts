import {buildUser, buildWorkspace} from '../../../../dev/testing/builders';
import {
  ErrorResponse,
  type FakeRequest,
} from '../../../../dev/testing/fakeServer';
import {
  buildIdeaItem,
  buildPostEditItem,
} from '../../../../dev/testing/offlineBuilders';
import {
  advanceTime,
  startQueueRuntime,
} from '../../../../dev/testing/startQueueRuntime';
import {editorOpened} from '../../store/offlineSlice';
import {refetchUser} from '../session';
import {MAX_ATTEMPT_COUNT, RETRY_DELAY_MS} from './QueueSync';

const ROUTE = 'POST /ideas';
const FIRST = buildIdeaItem({id: 'first'});
const SECOND = buildIdeaItem({id: 'second'});
const SERVER_ERROR = new ErrorResponse(500, 'invalid_input');

const startWithFailingFirstItem = (response: ErrorResponse) =>
  startQueueRuntime({
    routes: {
      [ROUTE]: ({body}: FakeRequest) =>
        (body as {id: string}).id === FIRST.id ? response : {},
    },
  });

beforeEach(() => jest.useFakeTimers());

it('sends each item once and in order after a reconnect', async () => {
  const app = await startQueueRuntime();
  await app.setOnline(false);
  await app.addItems(FIRST, SECOND);

  await app.setOnline(true);

  expect(app.listBodies(ROUTE)).toMatchObject([{id: 'first'}, {id: 'second'}]);
  expect(app.listItems()).toEqual([]);
});

it('sends an item to the workspace that it was written in', async () => {
  const app = await startQueueRuntime();

  await app.addItems(buildIdeaItem({workspaceId: 'workspace-2'}));

  expect(app.server.listRequests(ROUTE)[0].headers).toMatchObject({
    'X-Workspace-Id': 'workspace-2',
  });
});

it('keeps a rejected item and sends the next', async () => {
  const app = await startWithFailingFirstItem(
    new ErrorResponse(400, 'invalid_input'),
  );

  await app.addItems(FIRST, SECOND);

  expect(app.listItems()).toMatchObject([
    {id: 'first', error: {code: 'invalid_input'}},
  ]);
});

it('keeps the order through a server error', async () => {
  const app = await startWithFailingFirstItem(SERVER_ERROR);
  await app.addItems(FIRST, SECOND);
  app.server.routes[ROUTE] = {};

  await advanceTime(RETRY_DELAY_MS);

  expect(app.listBodies(ROUTE)).toMatchObject([
    {id: 'first'},
    {id: 'first'},
    {id: 'second'},
  ]);
});

it('skips an item whose every attempt ends in a server error', async () => {
  const app = await startWithFailingFirstItem(SERVER_ERROR);
  await app.addItems(FIRST, SECOND);

  await advanceTime(RETRY_DELAY_MS * MAX_ATTEMPT_COUNT);

  expect(app.listItems()).toMatchObject([{id: 'first', error: {status: 500}}]);
});

it('does not reject an item for a rate limit', async () => {
  const app = await startWithFailingFirstItem(
    new ErrorResponse(429, 'rate_limited'),
  );
  await app.addItems(FIRST);

  await advanceTime(RETRY_DELAY_MS * MAX_ATTEMPT_COUNT);

  expect(app.listItems()).toEqual([FIRST]);
});

it('sends an item that got a 402 once the plan is active', async () => {
  const app = await startQueueRuntime({
    user: buildUser({workspaces: [buildWorkspace({plan: 'expired'})]}),
    routes: {[ROUTE]: new ErrorResponse(402, 'plan_expired')},
  });
  await app.addItems(FIRST);
  expect(app.listItems()).toEqual([FIRST]);

  Object.assign(app.server.routes, {[ROUTE]: {}, 'GET /me': buildUser()});
  app.dispatch(refetchUser());
  await advanceTime();

  expect(app.listItems()).toEqual([]);
});

it('sends the items of other workspaces after a 402', async () => {
  const app = await startWithFailingFirstItem(
    new ErrorResponse(402, 'plan_expired'),
  );

  await app.addItems(FIRST, {...SECOND, workspaceId: 'workspace-2'});

  expect(app.listItems()).toEqual([FIRST]);
});

it('sends an item that got a 401 after the next sign-in', async () => {
  const refusal = new ErrorResponse(401, 'not_authenticated');
  const expiredApp = await startQueueRuntime({
    routes: {[ROUTE]: refusal, 'POST /auth/refresh': refusal},
  });
  await expiredApp.addItems(FIRST);
  expect(expiredApp.runtime.store.getState().session.status).toBe('signedOut');

  const app = await startQueueRuntime({storage: expiredApp.storage});

  expect(app.listBodies(ROUTE)).toMatchObject([{id: 'first'}]);
});

it('leaves a post to the editor that has it open', async () => {
  const app = await startQueueRuntime();
  app.dispatch(editorOpened('post-1'));

  await app.addItems(buildPostEditItem());

  expect(app.server.listRequests('GET /posts/post-1')).toEqual([]);
});
