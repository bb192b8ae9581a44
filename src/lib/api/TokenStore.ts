import type {KeyValueStorage} from '../../types/device/core';
import type {TokenPair} from './generatedApi';

const STORAGE_KEY = 'tokens';

/** Holds the session's tokens in memory and in the secure storage, never in the Redux store. */
export class TokenStore {
  private tokens: TokenPair | null = null;

  constructor(private readonly secureStorage: KeyValueStorage) {}

  getTokens(): TokenPair | null {
    return this.tokens;
  }

  async loadTokens(): Promise<void> {
    const json = await this.secureStorage.getItem(STORAGE_KEY);
    this.tokens = json === null ? null : JSON.parse(json);
  }

  async saveTokens(tokens: TokenPair): Promise<void> {
    this.tokens = tokens;
    await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.secureStorage.removeItem(STORAGE_KEY);
  }
}
