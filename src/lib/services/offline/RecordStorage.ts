import type {KeyValueStorage} from '../../../types/device/core';
import type {LocalMediaFile, MediaFiles} from '../../../types/device/media';
import type {OfflineRecord} from '../../store/offlineRecords';
import {readJson, writeJson} from '../../helpers/jsonStorage';

// Part of every key, so that the data of another version is neither read nor overwritten.
const FORMAT_VERSION = 1;

const listFiles = (record: OfflineRecord): LocalMediaFile[] => {
  const content = record.kind === 'form' ? record.values : record;
  return 'files' in content ? content.files : [];
};

const listIds = (entities: {id: string}[]): string[] =>
  entities.map(entity => entity.id);

const listRemoved = <Entity extends {id: string}>(
  previous: Entity[],
  current: Entity[],
): Entity[] => {
  const currentIds = new Set(listIds(current));
  return previous.filter(entity => !currentIds.has(entity.id));
};

/**
 * Stores one account's records. Each has its own key, because Android cannot read a value of more
 * than 2 MB, and so that a keystroke writes only the record that it changed.
 */
export class RecordStorage {
  private readonly indexKey: string;
  /** Null until loading has succeeded. */
  private storedRecords: OfflineRecord[] | null = null;

  constructor(
    accountId: string,
    private readonly storage: KeyValueStorage,
    private readonly mediaFiles: MediaFiles,
  ) {
    this.indexKey = `records.v${FORMAT_VERSION}.${accountId}`;
  }

  async loadRecords(): Promise<OfflineRecord[]> {
    const ids = await readJson<string[]>(this.storage, this.indexKey, []);
    const records = await Promise.all(
      ids.map(id =>
        readJson<OfflineRecord | null>(this.storage, this.getKey(id), null),
      ),
    );
    this.storedRecords = records.filter(record => record !== null);
    return this.storedRecords;
  }

  /**
   * Writes what differs from the previous call, which must have finished. The order of the steps
   * ensures that an interruption leaves no reference to a missing record or file.
   */
  async saveRecords(records: OfflineRecord[]): Promise<void> {
    const previousRecords = this.storedRecords;
    if (previousRecords === null) {
      throw new Error(`key=${this.indexKey} is unread and must not be written`);
    }
    for (const record of records) {
      if (!previousRecords.includes(record)) {
        await writeJson(this.storage, this.getKey(record.id), record);
      }
    }
    if (listIds(records).join() !== listIds(previousRecords).join()) {
      await this.writeIndex(listIds(records));
    }
    this.storedRecords = records;

    const unusedFiles = listRemoved(
      previousRecords.flatMap(listFiles),
      records.flatMap(listFiles),
    );
    await Promise.allSettled([
      ...listRemoved(previousRecords, records).map(record =>
        this.storage.removeItem(this.getKey(record.id)),
      ),
      ...unusedFiles.map(file => this.mediaFiles.deleteFile(file)),
    ]);
  }

  private getKey(recordId: string): string {
    return `${this.indexKey}.${recordId}`;
  }

  private writeIndex(ids: string[]): Promise<void> {
    return ids.length > 0
      ? writeJson(this.storage, this.indexKey, ids)
      : this.storage.removeItem(this.indexKey);
  }
}
