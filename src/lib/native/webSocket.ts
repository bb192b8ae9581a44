import type {Transport} from '../../types/device/core';

export const openWebSocket: Transport['openSocket'] = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = handlers.onOpen;
  socket.onmessage = event => handlers.onMessage(event.data);
  socket.onclose = event => handlers.onClose(event.code);

  return {
    send: text => socket.send(text),
    close: () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
