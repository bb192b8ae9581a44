import {AxiosError} from 'axios';
import {
  ErrorResponse,
  type FakeRequest,
  type FakeRoutes,
} from '../../../dev/testing/fakeServer';
import {
  startTestRuntime,
  TEST_TOKENS,
} from '../../../dev/testing/startTestRuntime';
import {clearSession, switchWorkspace} from '../services/session';
import {selectIsOnline} from '../store/connectivitySlice';

const RENEWED_TOKENS = {access: 'access-2', refresh: 'refresh-2'};
const UNAUTHORIZED = new ErrorResponse(401, 'not_authenticated');

const throwNetworkError = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

const startClient = async (routes: FakeRoutes) => {
  const {runtime, server} = await startTestRuntime({routes});
  return {
    ...runtime,
    server,
    listIdeas: () => runtime.apiClient.sendRequest({url: '/ideas'}),
  };
};

const startClientWithExpiredToken = (refreshResponse: unknown) =>
  startClient({
    'GET /ideas': ({headers}: FakeRequest) =>
      headers.Authorization === `Bearer ${RENEWED_TOKENS.access}`
        ? {results: []}
        : UNAUTHORIZED,
    'POST /auth/refresh': refreshResponse,
  });

it('sends the access token and the workspace', async () => {
  const {server, listIdeas} = await startClient({});

  await listIdeas();

  expect(server.listRequests('GET /ideas')[0].headers).toMatchObject({
    Authorization: `Bearer ${TEST_TOKENS.access}`,
    'X-Workspace-Id': 'workspace-1',
  });
});

it('refreshes once for concurrent requests and repeats each of them', async () => {
  const {server, listIdeas} = await startClientWithExpiredToken(RENEWED_TOKENS);

  const results = await Promise.all([listIdeas(), listIdeas(), listIdeas()]);

  expect(results).toEqual(Array(3).fill({data: {results: []}}));
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stores renewed tokens in the secure storage', async () => {
  const {device, listIdeas} = await startClientWithExpiredToken(RENEWED_TOKENS);

  await listIdeas();

  expect(await device.secureStorage.getItem('tokens')).toBe(
    JSON.stringify(RENEWED_TOKENS),
  );
});

it('signs out when the refresh token is refused', async () => {
  const {store, listIdeas} = await startClientWithExpiredToken(UNAUTHORIZED);

  await listIdeas();

  expect(store.getState().session.status).toBe('signedOut');
});

it('keeps the session when the refresh gets no response', async () => {
  const {store, listIdeas} =
    await startClientWithExpiredToken(throwNetworkError);

  const {error} = await listIdeas();

  expect(error?.code).toBe('network_error');
  expect(store.getState().session.status).toBe('signedIn');
});

it('discards tokens that arrive after a sign-out', async () => {
  const client = await startClientWithExpiredToken(async () => {
    await client.store.dispatch(clearSession());
    return RENEWED_TOKENS;
  });

  await client.listIdeas();

  expect(await client.device.secureStorage.getItem('tokens')).toBeNull();
});

it('repeats a request in its original workspace after a switch', async () => {
  const client = await startClientWithExpiredToken(() => {
    client.store.dispatch(switchWorkspace('workspace-2'));
    return RENEWED_TOKENS;
  });

  await client.listIdeas();

  expect(
    client.server.listRequests('GET /ideas')[1].headers['X-Workspace-Id'],
  ).toBe('workspace-1');
});

it('counts as offline from a network error until the next response', async () => {
  const {store, server, listIdeas} = await startClient({
    'GET /ideas': throwNetworkError,
  });

  await listIdeas();
  expect(selectIsOnline(store.getState())).toBe(false);

  server.routes['GET /ideas'] = {results: []};
  await listIdeas();
  expect(selectIsOnline(store.getState())).toBe(true);
});

it.each([
  {
    cause: 'a gateway error page',
    fields: {response: {status: 502, data: '<html>'}},
  },
  {
    cause: 'a read timeout',
    fields: {code: AxiosError.ETIMEDOUT, config: {method: 'get'}},
  },
])('counts as offline after $cause', async ({fields}) => {
  const {store, listIdeas} = await startClient({
    'GET /ideas': () => Promise.reject(Object.assign(new AxiosError(), fields)),
  });

  await listIdeas();

  expect(selectIsOnline(store.getState())).toBe(false);
});
