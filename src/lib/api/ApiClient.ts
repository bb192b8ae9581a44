import axios, {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type {TokenStore} from './TokenStore';
import type {ApiError, ErrorCode} from './apiError';
import type {ErrorBody, TokenPair} from './generatedApi';

export const API_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 45_000;
// These endpoints answer only after the AI has, retries included.
const AI_URL_PATTERN = /\/(rewrite|accept|split)$/;
const AI_REQUEST_TIMEOUT_MS = 180_000;
const GATEWAY_STATUSES = [502, 503, 504];

export type ApiRequest = Pick<
  AxiosRequestConfig,
  | 'url'
  | 'method'
  | 'params'
  | 'responseType'
  | 'signal'
  | 'timeout'
  | 'onUploadProgress'
> & {
  body?: unknown;
  /** An `X-Workspace-Id` here replaces the current workspace's. */
  headers?: Record<string, string | undefined>;
};

type ApiResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

interface ApiClientOptions {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  tokenStore: TokenStore;
  getWorkspaceId: () => string | null;
  onReachabilityChange: (isReachable: boolean) => void;
  onSessionExpired: () => void;
}

const isUnauthorized = (error: unknown): boolean =>
  isAxiosError(error) && error.response?.status === 401;

/** A reverse proxy answers with its own page while the server behind it is down. */
const isGatewayError = ({response}: AxiosError): boolean =>
  response !== undefined && GATEWAY_STATUSES.includes(response.status);

const getFallbackCode = (error: AxiosError): ErrorCode => {
  if (error.code === AxiosError.ERR_NETWORK || isGatewayError(error)) {
    return 'network_error';
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  // A reverse proxy refuses an oversized body with its own page.
  return error.response?.status === 413 ? 'request_too_large' : 'unexpected';
};

const convertError = (
  error: AxiosError<Partial<ErrorBody> | undefined>,
): ApiError => {
  const body = error.response?.data;
  return {
    status: error.response?.status ?? null,
    code: body?.code ?? getFallbackCode(error),
    details: body?.details ?? {},
    fields: body?.fields ?? [],
  };
};

/** Sends authenticated requests, and renews an expired access token without the caller noticing. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      adapter: options.httpAdapter,
      baseURL: options.apiUrl + API_PATH,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      // Sends status=a&status=b instead of status[]=a&status[]=b.
      paramsSerializer: {indexes: null},
    });
  }

  async sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    // Read once, so that a retry after a workspace switch still goes to the original workspace.
    const headers = {
      'X-Workspace-Id': this.options.getWorkspaceId() ?? undefined,
      ...request.headers,
    };
    try {
      const data = await this.sendWithRefresh<Data>({...request, headers});
      this.options.onReachabilityChange(true);
      return {data};
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      const apiError = convertError(error);
      // A write can time out on a healthy server, while it waits for the AI or uploads a file.
      const isReadTimeout =
        apiError.code === 'timeout' && error.config?.method === 'get';
      if (apiError.code === 'network_error' || isReadTimeout) {
        this.options.onReachabilityChange(false);
      } else if (error.response) {
        this.options.onReachabilityChange(true);
      }
      return {error: apiError};
    }
  }

  private async sendWithRefresh<Data>(request: ApiRequest): Promise<Data> {
    const {tokenStore} = this.options;
    const tokens = tokenStore.getTokens();
    try {
      return await this.sendOnce(request, tokens);
    } catch (error) {
      if (!isUnauthorized(error) || tokens === null) {
        throw error;
      }
    }
    if (tokenStore.getTokens() === tokens) {
      this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return this.sendOnce(request, tokenStore.getTokens());
  }

  private async sendOnce<Data>(
    {body, headers, ...config}: ApiRequest,
    tokens: TokenPair | null,
  ): Promise<Data> {
    const response = await this.http.request<Data>({
      timeout: AI_URL_PATTERN.test(config.url ?? '')
        ? AI_REQUEST_TIMEOUT_MS
        : REQUEST_TIMEOUT_MS,
      ...config,
      data: body,
      headers: {
        ...headers,
        // On a phone, axios would otherwise label the body as URL-encoded.
        ...(body instanceof FormData && {
          'Content-Type': 'multipart/form-data',
        }),
        Authorization: tokens ? `Bearer ${tokens.access}` : undefined,
      },
    });
    return response.data;
  }

  private async refreshTokens(expiredTokens: TokenPair): Promise<void> {
    const {tokenStore, onSessionExpired} = this.options;
    // False once the user has signed out while the refresh was in flight.
    const isSameSession = () => tokenStore.getTokens() === expiredTokens;
    try {
      const response = await this.http.post<TokenPair>('/auth/refresh', {
        refresh: expiredTokens.refresh,
      });
      if (isSameSession()) {
        await tokenStore.saveTokens(response.data);
      }
    } catch (error) {
      if (isUnauthorized(error) && isSameSession()) {
        onSessionExpired();
      }
      throw error;
    }
  }
}
