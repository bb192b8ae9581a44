import type {Socket, Transport} from '../../types/device/core';
import type {Notification} from '../api/generatedApi';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type LiveEvent =
  | {type: 'ready'}
  | {type: 'changed'; resource: string; ids: string[]}
  | {type: 'notification'; notification: Notification};

interface LiveConnectionOptions {
  url: string;
  openSocket: Transport['openSocket'];
  getAccessToken: () => string | undefined;
  onEvent: (event: LiveEvent) => void;
  onDisconnect: () => void;
  /** The server refused the token or the workspace, or revoked the connection. */
  onRefusal: () => void;
}

/** A WebSocket to one workspace that reconnects with exponential backoff. */
export class LiveConnection {
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  connect(workspaceId: string): void {
    this.disconnect();
    this.failureCount = 0;
    this.openSocket(workspaceId);
  }

  disconnect(): void {
    // First, because a listener may call connect(), whose socket must be closed too.
    this.options.onDisconnect();
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
    this.socket = null;
  }

  private openSocket(workspaceId: string): void {
    const {url, openSocket, getAccessToken, onEvent, onDisconnect, onRefusal} =
      this.options;
    // onDisconnect can call connect again, which leaves a socket open.
    this.socket?.close();
    this.socket = openSocket(url, {
      onOpen: () =>
        this.socket?.send(
          JSON.stringify({token: getAccessToken(), workspaceId}),
        ),
      onMessage: text => {
        this.failureCount = 0;
        onEvent(JSON.parse(text));
      },
      onClose: code => {
        this.socket = null;
        this.scheduleReconnect(workspaceId);
        onDisconnect();
        if (code === UNAUTHENTICATED_CLOSE_CODE) {
          onRefusal();
        }
      },
    });
  }

  private scheduleReconnect(workspaceId: string): void {
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    // Jitter spreads the reconnects of all clients after a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.openSocket(workspaceId),
      delayMs,
    );
  }
}
