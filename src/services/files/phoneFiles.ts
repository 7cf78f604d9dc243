import { Directory, File, Paths } from 'expo-file-system';
import { messageOf } from '../../../domain/util/errors';
import { HttpStatusError, type FileStore } from './FileStore';

/** expo-file-system gives an error status only in its message, with a colon on Android. */
const STATUS_IN_MESSAGE = /response has status:? (\d{3})/;

/** Files in the documents folder, which the system never clears, so the app stays usable offline. */
export function createPhoneFiles(): FileStore {
  const folder = new Directory(Paths.document, 'data');
  const fileNamed = (name: string): File => new File(folder, name);

  function existing(name: string): File | null {
    const file = fileNamed(name);
    return file.exists ? file : null;
  }

  function writable(name: string): File {
    folder.create({ idempotent: true });
    return fileNamed(name);
  }

  return {
    list: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
    readText: async (name) => existing(name)?.text() ?? null,
    writeText: async (name, text) => writable(name).write(text),
    readBytes: async (name) => existing(name)?.bytes() ?? null,
    writeBytes: async (name, bytes) => writable(name).write(bytes),
    md5: async (name) => existing(name)?.md5 ?? null,
    remove: async (name) => existing(name)?.delete(),
    async download(url, name, { signal, onBytes }) {
      try {
        await File.downloadFileAsync(url, writable(name), {
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
        });
      } catch (cause) {
        const status = STATUS_IN_MESSAGE.exec(messageOf(cause))?.[1];
        throw status ? new HttpStatusError(url, Number(status), { cause }) : cause;
      }
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
