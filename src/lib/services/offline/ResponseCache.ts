import type {KeyValueStorage} from '../../../types/device/core';
import {readJson, writeJson} from '../../helpers/jsonStorage';

const INDEX_KEY = 'responses.v1';

/** Lengths are those of the JSON text. */
const CACHE_LIMITS = {
  maxEntryCount: 600,
  maxEntryLength: 500_000,
  maxTotalLength: 3_000_000,
};

const getStorageKey = (key: string): string => `${INDEX_KEY}.${key}`;

/**
 * Stores API responses on the device, and evicts the least recently used. No method rejects: the
 * server has every value, so a storage failure is only a cache miss.
 */
export class ResponseCache {
  /** The length of each entry, least recently used first. */
  private lengthsByKey = new Map<string, number>();
  private lastOperation = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly limits = CACHE_LIMITS,
  ) {
    this.enqueueOperation(async () => {
      this.lengthsByKey = new Map(await readJson(storage, INDEX_KEY, []));
    });
  }

  async readEntry<Value>(key: string): Promise<Value | null> {
    await this.lastOperation;
    this.markUsed(key);
    return readJson<Value | null>(this.storage, getStorageKey(key), null).catch(
      () => null,
    );
  }

  markUsed(key: string): void {
    const length = this.lengthsByKey.get(key);
    if (length !== undefined) {
      this.lengthsByKey.delete(key);
      this.lengthsByKey.set(key, length);
    }
  }

  writeEntry(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    if (json.length > this.limits.maxEntryLength) {
      return this.removeEntry(key);
    }
    return this.enqueueOperation(async () => {
      this.lengthsByKey.set(key, json.length);
      this.markUsed(key);
      while (this.isOverLimit()) {
        const [oldestKey] = this.lengthsByKey.keys();
        await this.deleteValue(oldestKey);
      }
      // The index comes first, so that an interruption leaves no value that it does not list.
      await this.writeIndex();
      await this.storage.setItem(getStorageKey(key), json);
    });
  }

  removeEntry(key: string): Promise<void> {
    return this.retainEntries(otherKey => otherKey !== key);
  }

  retainEntries(shouldRetain: (key: string) => boolean): Promise<void> {
    return this.enqueueOperation(async () => {
      for (const key of [...this.lengthsByKey.keys()]) {
        if (!shouldRetain(key)) {
          await this.deleteValue(key);
        }
      }
      await this.writeIndex();
    });
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch(() => undefined);
    return this.lastOperation;
  }

  private isOverLimit(): boolean {
    const lengths = [...this.lengthsByKey.values()];
    const totalLength = lengths.reduce((sum, length) => sum + length, 0);
    return (
      lengths.length > this.limits.maxEntryCount ||
      totalLength > this.limits.maxTotalLength
    );
  }

  private async deleteValue(key: string): Promise<void> {
    await this.storage.removeItem(getStorageKey(key));
    this.lengthsByKey.delete(key);
  }

  private writeIndex(): Promise<void> {
    return writeJson(this.storage, INDEX_KEY, [...this.lengthsByKey]);
  }
}
