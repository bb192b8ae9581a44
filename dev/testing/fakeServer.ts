import {AxiosError, type AxiosAdapter, type AxiosResponse} from 'axios';
import type {ErrorBody} from '../../src/lib/api/generatedApi';
import type {LiveEvent} from '../../src/lib/services/LiveConnection';
import type {SocketHandlers, Transport} from '../../src/types/device/core';

export interface FakeRequest {
  /** Method and path, such as `GET /brands`. */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** Maps a route to a response body, an ErrorResponse, or a function of the FakeRequest that returns either. */
export type FakeRoutes = Record<string, unknown>;

export class ErrorResponse {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: ErrorBody['code'],
    details: ErrorBody['details'] = {},
  ) {
    this.body = {code, details, message: code, fields: []};
  }
}

interface FakeSocket {
  handlers: SocketHandlers;
  sentMessages: unknown[];
  isClosed: boolean;
}

/** Answers the app's HTTP requests from `routes`, and records them. An unknown route gets a 404. */
export class FakeServer implements Transport {
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];

  constructor(readonly routes: FakeRoutes) {}

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  sendLiveEvent(event: LiveEvent): void {
    this.sockets.at(-1)?.handlers.onMessage(JSON.stringify(event));
  }

  openSocket: Transport['openSocket'] = (_url, handlers) => {
    const socket: FakeSocket = {handlers, sentMessages: [], isClosed: false};
    this.sockets.push(socket);
    return {
      send: text => socket.sentMessages.push(JSON.parse(text)),
      close: () => {
        socket.isClosed = true;
      },
    };
  };

  httpAdapter: AxiosAdapter = async config => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const handler =
      request.route in this.routes
        ? this.routes[request.route]
        : new ErrorResponse(404, 'not_found');
    const result = await (typeof handler === 'function'
      ? handler(request)
      : handler);
    const response: AxiosResponse = {
      config,
      headers: {},
      status: 200,
      statusText: '',
      data: JSON.stringify(result),
    };
    if (result instanceof ErrorResponse) {
      const errorResponse = {
        ...response,
        status: result.status,
        data: result.body,
      };
      throw new AxiosError(
        result.body.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        errorResponse,
      );
    }
    return response;
  };
}
