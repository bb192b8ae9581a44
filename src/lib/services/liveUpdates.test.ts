import {
  startTestRuntime,
  TEST_TOKENS,
} from '../../../dev/testing/startTestRuntime';
import type {Notification} from '../api/generatedApi';
import {COALESCING_DELAY_MS} from './TagInvalidator';
import {clearSession} from './session';

const ABNORMAL_CLOSE_CODE = 1006;

jest.useFakeTimers();

const startConnectedRuntime = async () => {
  const testRuntime = await startTestRuntime();
  testRuntime.server.requests.length = 0;
  const countBrandRefetches = async () => {
    await jest.advanceTimersByTimeAsync(2 * COALESCING_DELAY_MS);
    return testRuntime.server.listRequests('GET /brands').length;
  };
  return {
    ...testRuntime,
    socket: testRuntime.server.sockets[0],
    countBrandRefetches,
  };
};

it('authenticates with the first message', async () => {
  const {socket} = await startConnectedRuntime();

  socket.handlers.onOpen();

  expect(socket.sentMessages).toEqual([
    {token: TEST_TOKENS.access, workspaceId: 'workspace-1'},
  ]);
});

it('refetches once for a burst of changes', async () => {
  const {server, countBrandRefetches} = await startConnectedRuntime();

  for (let count = 0; count < 20; count++) {
    server.sendLiveEvent({type: 'changed', resource: 'brands', ids: []});
  }

  expect(await countBrandRefetches()).toBe(1);
});

it('does not refetch a query for a change of another resource', async () => {
  const {server, countBrandRefetches} = await startConnectedRuntime();

  server.sendLiveEvent({type: 'changed', resource: 'posts', ids: []});

  expect(await countBrandRefetches()).toBe(0);
});

it('reconnects after a lost connection and refetches', async () => {
  const {server, socket, countBrandRefetches} = await startConnectedRuntime();

  socket.handlers.onClose(ABNORMAL_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(1000);
  server.sendLiveEvent({type: 'ready'});

  expect(server.sockets).toHaveLength(2);
  expect(await countBrandRefetches()).toBe(1);
});

it.each(['isOnline', 'isForeground'])(
  'refetches when %s becomes true again',
  async controlName => {
    const {controls, countBrandRefetches} = await startConnectedRuntime();

    controls.setValue(controlName, false);
    controls.setValue(controlName, true);

    expect(await countBrandRefetches()).toBe(1);
  },
);

it('does not reconnect after a sign-out', async () => {
  const {runtime, server, socket} = await startConnectedRuntime();

  socket.handlers.onClose(ABNORMAL_CLOSE_CODE);
  await runtime.store.dispatch(clearSession());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets).toHaveLength(1);
});

it('passes notifications to subscribers', async () => {
  const {runtime, server} = await startConnectedRuntime();
  const listener = jest.fn();
  const notification = {id: 'notification-1'} as Notification;
  runtime.subscribeToNotifications(listener);

  server.sendLiveEvent({type: 'notification', notification});

  expect(listener).toHaveBeenCalledWith(notification);
});

it('keeps one socket open after the network returns', async () => {
  const {controls, server} = await startConnectedRuntime();

  controls.setValue('isOnline', false);
  controls.setValue('isOnline', true);

  expect(server.sockets.filter(({isClosed}) => !isClosed)).toHaveLength(1);
});

it('has one open socket after the connection returns', async () => {
  const {server, controls} = await startTestRuntime();
  controls.setValue('isOnline', false);

  controls.setValue('isOnline', true);

  expect(server.sockets.filter(socket => !socket.isClosed)).toHaveLength(1);
});
