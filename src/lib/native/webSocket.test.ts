import {openWebSocket} from './webSocket';

const openSocket = () => {
  const nativeSocket = {close: jest.fn()} as unknown as WebSocket;
  globalThis.WebSocket = jest.fn(
    () => nativeSocket,
  ) as unknown as typeof WebSocket;
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = openWebSocket('wss://api.example/live', handlers);
  return {nativeSocket, handlers, socket};
};

it('reports the text of a message', () => {
  const {nativeSocket, handlers} = openSocket();

  nativeSocket.onmessage?.({data: '{"type":"ready"}'} as MessageEvent);

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('reports the code of a refused connection', () => {
  const {nativeSocket, handlers} = openSocket();

  nativeSocket.onclose?.({code: 4401} as CloseEvent);

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

it('does not report a close that the caller requested', () => {
  const {nativeSocket, handlers, socket} = openSocket();

  socket.close();
  nativeSocket.onclose?.({code: 1000} as CloseEvent);

  expect(handlers.onClose).not.toHaveBeenCalled();
});
