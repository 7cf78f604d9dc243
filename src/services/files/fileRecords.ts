import type { FileStore } from './FileStore';
import type { RecordStore } from './RecordStore';

const FILE_PREFIX = 'record-';

/** A key's slashes would be path separators, so they are stored as dots. A key must have no dot. */
const toFileName = (key: string): string => FILE_PREFIX + key.replaceAll('/', '.');
const toKey = (fileName: string): string => fileName.slice(FILE_PREFIX.length).replaceAll('.', '/');

/** Stores each record as one of `files`. */
export function createFileRecords(files: FileStore): RecordStore {
  return {
    getAllKeys: async () =>
      (await files.list()).filter((name) => name.startsWith(FILE_PREFIX)).map(toKey),
    getItem: (key) => files.readText(toFileName(key)),
    setItem: (key, value) => files.writeText(toFileName(key), value),
    removeItem: (key) => files.remove(toFileName(key)),
  };
}
