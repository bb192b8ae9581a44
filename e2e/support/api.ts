import {randomUUID} from 'node:crypto';
import type {
  Brand,
  Channel,
  NewBrandRequest,
  TokenPair,
} from '../../src/lib/api/generatedApi';
import type {Language, Network} from '../../src/types/domain';
import {API_URL} from './environment';
import {readSignInCode} from './standIns';

/** Calls the API as one user. Every method but `sendRequest` throws on an error status. */
export class Api {
  constructor(private readonly headers: Record<string, string> = {}) {}

  forWorkspace(workspaceId: string): Api {
    return new Api({...this.headers, 'X-Workspace-Id': workspaceId});
  }

  sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    const isMultipart = body instanceof FormData;
    return fetch(API_URL + path, {
      method,
      headers: isMultipart
        ? this.headers
        : {...this.headers, 'Content-Type': 'application/json'},
      body: isMultipart ? body : JSON.stringify(body),
    });
  }

  get<Result>(path: string): Promise<Result> {
    return this.requestJson('GET', path);
  }

  post<Result>(path: string, body?: unknown): Promise<Result> {
    return this.requestJson('POST', path, body);
  }

  put<Result>(path: string, body: unknown): Promise<Result> {
    return this.requestJson('PUT', path, body);
  }

  patch<Result>(path: string, body: unknown): Promise<Result> {
    return this.requestJson('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.requestJson('DELETE', path);
  }

  /** The default brand has no holidays and no automatic generation, so no test depends on the date. */
  createBrand(overrides: Partial<NewBrandRequest> = {}): Promise<Brand> {
    return this.post('/brands', {
      name: 'Nordlicht',
      language: 'en',
      timezone: 'Europe/Berlin',
      postingDays: [0, 2],
      topics: ['Pricing', 'Strategy workshops'],
      holidayCountry: '',
      generatesAutomatically: false,
      ...overrides,
    });
  }

  createChannel(
    brandId: string,
    network: Network = 'linkedin_profile',
  ): Promise<Channel> {
    return this.post('/channels', {brandId, network});
  }

  private async requestJson<Result>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Result> {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned status=${response.status}: ${text}`,
      );
    }
    return JSON.parse(text || 'null');
  }
}

export interface Account {
  email: string;
  tokens: TokenPair;
  api: Api;
}

export const generateEmail = (): string =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

/** Signs in through the API, which creates the account unless `email` already has one. */
export const createAccount = async ({
  email = generateEmail(),
  locale = 'en',
}: {email?: string; locale?: Language} = {}): Promise<Account> => {
  const publicApi = new Api();
  await publicApi.post('/auth/code', {email, locale});
  const tokens = await publicApi.post<TokenPair>('/auth/verify', {
    email,
    locale,
    code: await readSignInCode(email),
  });
  return {
    email,
    tokens,
    api: new Api({Authorization: `Bearer ${tokens.access}`}),
  };
};
