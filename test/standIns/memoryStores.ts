import { md5Of } from '../../server/dataset/pack';
import type { FileStore } from '../../src/services/files/FileStore';
import type { RecordStore } from '../../src/services/Services';

/** Make a method fail with `jest.spyOn`. */
export function memoryRecords(entries: Record<string, string> = {}) {
  const texts = new Map(Object.entries(entries));
  const records: RecordStore = {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
  };
  return { ...records, texts };
}

export function memoryFiles() {
  const texts = new Map<string, string>();
  const files: FileStore = {
    list: async () => [...texts.keys()],
    readText: async (name) => texts.get(name) ?? null,
    writeText: async (name, text) => void texts.set(name, text),
    md5: async (name) => (texts.has(name) ? md5Of(texts.get(name)!) : null),
    remove: async (name) => void texts.delete(name),
    download: () => Promise.reject(new Error('The stand-in API writes its files itself')),
    freeBytes: async () => 1e9,
  };
  return { ...files, texts };
}
