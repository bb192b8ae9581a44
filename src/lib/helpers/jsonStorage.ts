import type {KeyValueStorage} from '../../types/device/core';

export const readJson = async <Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Promise<Value> => {
  const json = await storage.getItem(key);
  return json === null ? defaultValue : JSON.parse(json);
};

export const writeJson = (
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> => storage.setItem(key, JSON.stringify(value));
