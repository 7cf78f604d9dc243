import {
  decodeRecord,
  encodeRecord,
  getRecordKey,
  isSavedKey,
  type SavedRecord,
  type StoredRecord,
} from '../../../domain/saved/record';
import type { Services } from '../Services';

/** A record that has been encoded, and decoded again as the next launch would. */
export interface PreparedRecord extends StoredRecord {
  content: SavedRecord;
  text: string;
}

/** The I/O of saved items. Each method logs a failure and rejects with a message for the user. */
export interface SavedRecords {
  readAll(): Promise<StoredRecord[]>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Throws if the next launch could not open `record`, so that it never counts as saved. */
export function prepareRecord(record: SavedRecord): PreparedRecord {
  const text = encodeRecord(record);
  const { content, ...stored } = decodeRecord(getRecordKey(record.item.id), text);
  if (typeof content === 'string') {
    throw new Error(`Not saved: this ${record.item.kind} is not valid.`);
  }
  return { ...stored, content, text };
}

export function createSavedRecords({
  records,
  logger,
}: Pick<Services, 'records' | 'logger'>): SavedRecords {
  const createFailureHandler = (operation: string, userMessage: string) => (cause: unknown) => {
    logger.logError(operation, cause);
    throw new Error(userMessage, { cause });
  };

  async function readRecord(key: string): Promise<StoredRecord> {
    try {
      return decodeRecord(key, (await records.getItem(key)) ?? '');
    } catch (error) {
      logger.logError(`Reading ${key}`, error);
      return { key, sizeBytes: 0, content: 'inaccessible' };
    }
  }

  return {
    async readAll() {
      const message = 'Your saved items could not be read. Try again.';
      const keys = await records
        .getAllKeys()
        .catch(createFailureHandler('Listing saved records', message));
      return Promise.all(keys.filter(isSavedKey).map(readRecord));
    },
    write(key, text) {
      const message = 'Not saved. Check that this device has free space, then try again.';
      return records.setItem(key, text).catch(createFailureHandler(`Writing ${key}`, message));
    },
    remove(key) {
      const message = 'Not deleted. Try again.';
      return records.removeItem(key).catch(createFailureHandler(`Deleting ${key}`, message));
    },
  };
}
