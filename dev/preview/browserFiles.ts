import { md5 } from 'hash-wasm';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { HttpStatusError, type FileStore } from '../../src/services/files/FileStore';

/** Stands in for the phone's file system with IndexedDB. */
export function createBrowserFiles(): FileStore {
  const store = createStore('wattglobe', 'files');
  const read = (name: string): Promise<Uint8Array | undefined> => get(name, store);

  return {
    list: () => keys(store),
    async readText(name) {
      const bytes = await read(name);
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    writeText: (name, text) => set(name, new TextEncoder().encode(text), store),
    readBytes: async (name) => (await read(name)) ?? null,
    writeBytes: (name, bytes) => set(name, bytes, store),
    async md5(name) {
      const bytes = await read(name);
      return bytes ? md5(bytes) : null;
    },
    remove: (name) => del(name, store),
    async download(url, name, { signal, onBytes }) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new HttpStatusError(url, response.status);
      let savedBytes = 0;
      const counter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, output) {
          onBytes((savedBytes += chunk.length));
          output.enqueue(chunk);
        },
      });
      const bytes = await new Response(response.body?.pipeThrough(counter)).arrayBuffer();
      await set(name, new Uint8Array(bytes), store);
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
