import { md5Of } from '../../server/dataset/pack';
import type { FileStore } from '../../src/services/files/FileStore';
import type { RecordStore } from '../../src/services/files/RecordStore';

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
  const binaries = new Map<string, Uint8Array>();
  const files: FileStore = {
    list: async () => [...texts.keys(), ...binaries.keys()],
    readText: async (name) => texts.get(name) ?? null,
    writeText: async (name, text) => void texts.set(name, text),
    readBytes: async (name) => binaries.get(name)?.slice() ?? null,
    writeBytes: async (name, bytes) => void binaries.set(name, bytes.slice()),
    async md5(name) {
      const bytes = binaries.get(name);
      const content = bytes ? Buffer.from(bytes) : texts.get(name);
      return content === undefined ? null : md5Of(content);
    },
    async remove(name) {
      texts.delete(name);
      binaries.delete(name);
    },
    download: () => Promise.reject(new Error('The stand-in API writes its files itself')),
    freeBytes: async () => 1e9,
  };
  return { ...files, texts, binaries };
}
